{# Base of the public pages. #}
{% extends "rendering/templates/document.html" %}

{% block head %}
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Convoca">
  <meta property="og:title" content="{{ self.title() }}">
  {{ include_style("rendering/templates/link.css") }}
{% endblock %}

{% block body %}
{% block header %}
<header class="brand">{% include "rendering/templates/logo.svg" %} Convoca</header>
{% endblock %}
<main>
  <h1>{{ self.title() }}</h1>
  {% block content %}{% endblock %}
</main>
<footer>
  <nav aria-label="{{ t('page.language') }}">
    {% for language, name in language_names.items() %}
    <a href="?language={{ language }}" hreflang="{{ language }}"
      {%- if language == localizer.language %} aria-current="true"{% endif %}>{{ name }}</a>
    {% endfor %}
  </nav>
  <nav aria-label="{{ t('page.about') }}">
    {% for name in ["privacy", "terms", "contact"] %}
    <a href="/about/{{ name }}?language={{ localizer.language }}">{{ t("page." ~ name) }}</a>
    {% endfor %}
  </nav>
</footer>
{% block scripts %}{% endblock %}
{% endblock %}
