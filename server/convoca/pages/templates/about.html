{% extends "rendering/templates/link.html" %}

{% block title %}{{ t("about." ~ page) }}{% endblock %}

{% block content %}
<p>
  <bdi>{{ settings.public_host }}</bdi>
  {% if settings.server_name %}
  <br>{{ t("about.operator", name=settings.server_name | isolate_direction) }}
  {% endif %}
</p>
<article dir="auto">{{ text }}</article>
<section class="card">
  <h2>{{ t("about.write_to_operator") }}</h2>
  {% if settings.contact_email %}
  <a class="button tonal" dir="ltr" href="mailto:{{ settings.contact_email }}">{{ settings.contact_email }}</a>
  {% else %}
  <p>{{ t("about.ask_organizers") }}</p>
  {% endif %}
</section>
{% endblock %}
