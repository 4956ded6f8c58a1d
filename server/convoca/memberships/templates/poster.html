{% extends "rendering/templates/print.html" %}

{% block title %}{{ community_name }}{% endblock %}
{% block styles %}{{ include_style("memberships/templates/poster.css") }}{% endblock %}

{% block body %}
<main class="poster{{ ' compact' if localizers | length > 2 }}">
  <p class="wordmark" dir="ltr">{% include "rendering/templates/logo.svg" %} Convoca</p>
  <h1 class="{{ 'long' if community_name | length > 24 }}" dir="auto">{{ community_name }}</h1>
  {{ qr_code }}
  <p class="code" dir="ltr">{{ grouped_code }}</p>
  <p class="link" dir="ltr">{{ link }}</p>
  {% for section_localizer in localizers %}
  <section lang="{{ section_localizer.language }}" dir="{{ section_localizer.direction }}">
    <h2>{{ section_localizer.translate("poster.heading") }}</h2>
    <p>{{ section_localizer.translate("poster.instructions") }}</p>
    <p class="caption">
      {{ section_localizer.translate("poster.expiry", time=section_localizer.format_datetime(expires_at)) }}
    </p>
  </section>
  {% endfor %}
</main>
{% endblock %}
