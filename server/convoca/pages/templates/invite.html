{% extends "pages/templates/open_app.html" %}

{% block title %}{{ t("invite_link.title") }}{% endblock %}
{% block introduction %}{{ t("invite_link.introduction") }}{% endblock %}
{% block hint %}{{ t("invite_link.hint") }}{% endblock %}

{% block code %}
<div>
  <p class="code" dir="ltr" translate="no">{{ grouped_code }}</p>
  <p class="caption centered">{{ t("invite_link.server", host=settings.public_host | isolate_direction) }}</p>
</div>
{% endblock %}
