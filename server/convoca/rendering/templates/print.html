{# Base of the pages that the app prints. #}
{% extends "rendering/templates/document.html" %}

{% block head %}
  {{ include_style("rendering/templates/print.css") }}
  {% block styles %}{% endblock %}
{% endblock %}

{% block body %}
<header class="masthead">
  <bdi>{{ community_name }}</bdi>
  <span>{% block label %}{% endblock %}</span>
</header>
<main>
  {% block content %}{% endblock %}
</main>
{% block colophon %}
<footer class="colophon">
  {% include "rendering/templates/logo.svg" %}
  <span>
    {{ t("page.printed", time=localizer.format_datetime(get_current_time())) }}
    · <bdi>{{ localizer.time_zone | replace("_", " ") }}</bdi>
  </span>
</footer>
{% endblock %}
{% endblock %}
