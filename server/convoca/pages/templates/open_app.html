{# Base of the pages that someone without the app can receive a link to. #}
{% extends "rendering/templates/link.html" %}

{% block header %}
<header>{% include "pages/templates/skyline.svg" %}</header>
{% endblock %}

{% block content %}
<p>{% block introduction required %}{% endblock %}</p>
<a class="button" href="{{ app_link }}">{{ t("links.open_app") }}</a>
<section class="card steps">
  <h2>{{ t("links.newcomer") }}</h2>
  <div class="step">
    <div>
      <h3>{{ t("links.get_app") }}</h3>
      {% if not (settings.ios_app_url or settings.android_app_url) %}
      <p class="caption">{{ t("links.ask_for_app") }}</p>
      {% endif %}
    </div>
  </div>
  {% if settings.ios_app_url or settings.android_app_url %}
  <div class="button-row">
    {% for name, url in [("iPhone", settings.ios_app_url), ("Android", settings.android_app_url)] if url %}
    <a class="button tonal" href="{{ url }}">{{ name }}</a>
    {% endfor %}
  </div>
  {% endif %}
  <div class="step">
    <div>
      <h3>{{ t("links.open_again") }}</h3>
      <p class="caption">{% block hint required %}{% endblock %}</p>
    </div>
  </div>
  {% block code %}{% endblock %}
</section>
{% endblock %}
