{% extends "rendering/templates/print.html" %}

{% block title %}{{ poll.question }}{% endblock %}
{% block label %}{{ t("poll_record.label") }}{% endblock %}
{% block styles %}{{ include_style("polls/record/templates/record.css") }}{% endblock %}

{% block content %}
{% import "polls/record/templates/macros.html" as record with context %}
<h1><bdi>{{ poll.question }}</bdi></h1>
{% if poll.description %}{{ convert_to_html(poll.description, poll.text_format) }}{% endif %}
{% for option in poll.options if option.description %}
  <p class="caption user-text"><strong>{{ record.format_label(option.id) }}</strong> · {{ option.description }}</p>
{% endfor %}
{% if localizer.language in poll.late_translation_times %}
  <p class="caption">{{ t("poll_record.late_translation", date=localizer.format_date(poll.late_translation_times[localizer.language])) }}</p>
{% endif %}
{% if poll.original %}
  <section class="card">
    <p class="caption">{{ t("poll_record.original") }}</p>
    <p class="user-text"><strong>{{ poll.original.question }}</strong></p>
    {% if poll.original.description %}{{ convert_to_html(poll.original.description, poll.text_format) }}{% endif %}
    {% for option in poll.original.options if option.label %}
      <div><bdi>{{ option.label }}</bdi> <span class="caption">({{ record.format_label(option.id) }})</span></div>
    {% endfor %}
  </section>
{% endif %}
{% if poll.meeting_vote %}{{ record.render_previous_wording(poll.meeting_vote) }}{% endif %}
{% for addendum in poll.addenda %}
  {{ record.render_statement(t("poll_record.addendum"), addendum) }}
{% endfor %}

<h2>{{ t("poll_record.result") }}</h2>
{% include "polls/record/templates/result.html" %}

{% if text_answers.items %}
  <h2>{{ t("poll_record.answers") }}</h2>
  <ul>
    {% for answer in text_answers.items %}<li class="user-text">{{ answer.text }}</li>{% endfor %}
  </ul>
{% endif %}
{% if text_answers.next_cursor %}<p class="caption">{{ t("poll_record.more_answers") }}</p>{% endif %}
{% if text_answers.has_hidden_texts %}<p class="caption">{{ t("poll_record.hidden_answers") }}</p>{% endif %}

{% if poll.outcome %}{{ record.render_statement(t("poll_record.outcome"), poll.outcome) }}{% endif %}
<div class="signatures">
  <div>{{ t("poll_record.organizer_signature") }}</div>
  <div>{{ t("poll_record.witness_signature") }}</div>
  <div>{{ t("poll_record.signature_date") }}</div>
</div>
{% endblock %}
