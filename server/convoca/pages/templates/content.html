{% extends "pages/templates/open_app.html" %}

{% block title %}{{ t("content_link." ~ title_key) }}{% endblock %}
{% block introduction %}{{ t("content_link.introduction") }}{% endblock %}
{% block hint %}{{ t("content_link.hint") }}{% endblock %}
