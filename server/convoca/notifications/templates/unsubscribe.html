{# `state` is "subscribed", "unsubscribed" or "invalid". #}
{% extends "rendering/templates/link.html" %}

{% block title %}{{ t("unsubscribe." ~ state ~ "_title") }}{% endblock %}

{% block content %}
<p>{{ t("unsubscribe." ~ state ~ "_message") }}</p>
{% if state == "subscribed" %}
<form method="post">
  <button class="button" name="List-Unsubscribe" value="One-Click">{{ t("unsubscribe.submit") }}</button>
</form>
{% endif %}
{% endblock %}
