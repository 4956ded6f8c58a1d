{% extends "rendering/templates/print.html" %}

{% block title %}{{ title }}{% endblock %}
{% block label %}{{ localizer.format_date(announcement.published_at) }}{% endblock %}
{% block styles %}{{ include_style("announcements/templates/notice.css") }}{% endblock %}

{% block content %}
<h1 dir="auto">{{ title }}</h1>
<div class="notice-body">{{ body }}</div>
{% if images %}
<div class="notice-images">
  {% for image in images %}
  <img src="{{ image.data_url }}" alt="{{ image.description }}">
  {% endfor %}
</div>
{% endif %}
{% if announcement.edited_at %}
<p class="caption">{{ t("notice.edited", time=localizer.format_datetime(announcement.edited_at)) }}</p>
{% endif %}
<section class="card notice-link">
  {{ qr_code }}
  <div>
    <h2>{{ t("notice.acknowledge" if announcement.requires_ack else "notice.reply") }}</h2>
    <p>{{ t("notice.scan") }}</p>
    {% if attachment_names %}
    {% set names = localizer.format_list(attachment_names | map("isolate_direction") | list) %}
    <p class="caption">{{ t("notice.attachments", names=names) }}</p>
    {% endif %}
  </div>
</section>
{% endblock %}
