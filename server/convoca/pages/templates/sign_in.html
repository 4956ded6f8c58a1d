{% extends "rendering/templates/link.html" %}

{% block title %}{{ t("sign_in_link.title") }}{% endblock %}

{% block content %}
<p>{{ t("sign_in_link.introduction") }}</p>
<a class="button" id="app-link" href="{{ app_link }}" hidden>{{ t("links.open_app") }}</a>
<section class="card">
  <h2>{{ t("sign_in_link.computer") }}</h2>
  <p>{{ t("sign_in_link.enter_code") }}</p>
  <p class="code" id="code" dir="ltr" translate="no" hidden></p>
  <p class="caption">{{ t("sign_in_link.warning") }}</p>
</section>
{% endblock %}

{% block scripts %}{{ include_script("pages/templates/sign_in.js") }}{% endblock %}
