{% extends "rendering/templates/link.html" %}

{% block title %}{{ t("invalid_link.title") }}{% endblock %}

{% block content %}
<p>{{ t("invalid_link.message") }}</p>
{% endblock %}
