{% extends "rendering/templates/print.html" %}

{% block title %}{{ poll.question }}{% endblock %}
{% block label %}{{ t("blank_ballot.label") }}{% endblock %}
{% block styles %}{{ include_style("polls/paper/templates/blank_ballot.css") }}{% endblock %}

{% block content %}
<h1 class="user-text">{{ poll.question }}</h1>
{{ description }}
{% for addendum in poll.addenda %}
  <section class="card">
    <p class="caption">{{ t("blank_ballot.addendum", date=localizer.format_date(addendum.published_at)) }}</p>
    <p class="user-text">{{ addendum.text }}</p>
  </section>
{% endfor %}
{% import "polls/paper/templates/fields.html" as fields with context %}
{% include "polls/paper/templates/kinds/" ~ poll.kind ~ ".html" %}
<p class="card caption">{{ t("blank_ballot.privacy") }}</p>
{# Between the boxes, the descriptions would spread a voter's marks over several sheets. #}
{% for option in poll.options if option.description %}
  <section class="option-description">
    {{ fields.render_option(option) }}
    <p class="caption user-text">{{ option.description }}</p>
  </section>
{% endfor %}
{% endblock %}
