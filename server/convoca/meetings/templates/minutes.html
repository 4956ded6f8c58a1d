{% extends "rendering/templates/print.html" %}

{% block title %}{{ minutes.title }}{% endblock %}
{% block label %}{{ t("minutes.label" if minutes.finalized_at else "minutes.draft_label") }}{% endblock %}
{% block styles %}
  {{ include_style("polls/record/templates/record.css") }}
  {{ include_style("meetings/templates/minutes.css") }}
{% endblock %}

{% macro render_fact(key, value) %}
  <dt>{{ t("minutes." ~ key) }}</dt>
  <dd><bdi>{{ value }}</bdi></dd>
{% endmacro %}

{% block content %}
{% import "polls/record/templates/macros.html" as record with context %}
{% set attendance = minutes.attendance %}
<h1><bdi>{{ minutes.title }}</bdi></h1>
<div class="fact-columns">
  <dl class="facts">
    {{ record.render_number_fact("eligible", attendance.eligible_count) }}
    {{ record.render_number_fact("present", attendance.present_count) }}
    {{ record.render_number_fact("by_proxy", attendance.proxy_count) }}
    {{ record.render_quorum(minutes.quorum_count, attendance.quorum_reached) }}
  </dl>
  <dl class="facts">
    {{ render_fact("started", localizer.format_datetime(minutes.started_at)) }}
    {{ render_fact("ended", localizer.format_datetime(minutes.ended_at)) }}
    {% if minutes.location %}{{ render_fact("location", minutes.location) }}{% endif %}
    {{ render_fact("chair", record.format_user(minutes.chair)) }}
    {{ record.render_fact("electorate", t("poll_record.electorate_" ~ minutes.electorate)) }}
  </dl>
</div>

{% for item in minutes.items %}
  <h2>{{ loop.index }}. <bdi>{{ item.title }}</bdi></h2>
  {% if item.body %}<p class="caption user-text">{{ item.body }}</p>{% endif %}
  {% for note in item.notes %}<p class="user-text">{{ note.text }}</p>{% endfor %}
  {% for poll in item.polls %}
    <section class="vote">
      {% if poll.meeting_vote.motion_id %}<p class="caption">{{ t("minutes.amendment") }}</p>{% endif %}
      <h3><bdi>{{ poll.question }}</bdi></h3>
      {% if poll.description %}{{ convert_to_html(poll.description, poll.text_format) }}{% endif %}
      {{ record.render_previous_wording(poll.meeting_vote) }}
      {% for addendum in poll.addenda %}
        {{ record.render_statement(t("poll_record.addendum"), addendum) }}
      {% endfor %}
      {% if poll.results %}
        {% include "polls/record/templates/result.html" %}
      {% else %}
        <p class="verdict">{{ t("minutes." ~ (poll.status if poll.eligible_count else "not_held")) }}</p>
      {% endif %}
    </section>
  {% endfor %}
{% endfor %}

{% if minutes.finalized_at %}
  <p class="caption finalization">{{ t("minutes.finalized", time=localizer.format_datetime(minutes.finalized_at)) }}</p>
{% endif %}
{% for correction in minutes.corrections %}
  {{ record.render_statement(t("minutes.correction"), correction) }}
{% endfor %}
<div class="signatures">
  <div>{{ t("minutes.chair_signature") }}</div>
  <div>{{ t("minutes.secretary_signature") }}</div>
  <div>{{ t("poll_record.signature_date") }}</div>
</div>

{% if attendees %}
  <h2 class="page-break">{{ t("minutes.attendance") }}</h2>
  <p class="caption">{{ t("minutes.attendance_notice") }}</p>
  <table class="counts">
    {% for attendee in attendees %}
      <tr>
        <td><bdi>{{ format_voter_name(attendee) }}</bdi></td>
        {% set role = "partly_represented" if attendee.role == "voter" and attendee.holder else attendee.role %}
        {% set holder_name = format_voter_name(attendee.holder) if attendee.holder else "" %}
        <td>{{ t("minutes.role_" ~ role, name=holder_name | isolate_direction) }}</td>
      </tr>
    {% endfor %}
  </table>
{% endif %}
{% endblock %}
