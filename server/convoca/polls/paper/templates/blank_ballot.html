{% extends "rendering/templates/print.html" %}
{# Here and in the included templates, `t` renders a text in all of the ballot's languages. #}
{% set t = wording.translate %}

{% block title %}{{ original_question }}{% endblock %}
{% block label %}{{ t("blank_ballot.label") }}{% endblock %}
{% block styles %}{{ include_style("polls/paper/templates/blank_ballot.css") }}{% endblock %}
{# Its time would single out a paper that was printed for one late voter. #}
{% block colophon %}{% endblock %}

{% block content %}
{% set details %}
  <div class="descriptions">{{ wording.render_description(poll.text_format) }}</div>
  {% for addendum in poll.addenda %}
    <section class="card">
      <p class="caption">{{ t("blank_ballot.addendum", date=addendum.published_at) }}</p>
      <p class="user-text">{{ addendum.text }}</p>
    </section>
  {% endfor %}
{% endset %}
<h1 class="user-text">{{ wording.render_question() }}</h1>
{% if not wording.is_translated %}{{ details }}{% endif %}
{% import "polls/paper/templates/fields.html" as fields with context %}
{% include "polls/paper/templates/kinds/" ~ poll.kind ~ ".html" %}
<p class="card caption">{{ t("blank_ballot.privacy") }}</p>
{# Above or between the boxes, these texts would spread a voter's marks over several sheets. #}
{% if wording.is_translated %}{{ details }}{% endif %}
{% for index in range(poll.options | length) if wording.render_option_description(index) %}
  <section class="option-description">
    <strong>{{ wording.render_option_label(index) }}</strong>
    <p class="caption user-text">{{ wording.render_option_description(index) }}</p>
  </section>
{% endfor %}
{% endblock %}
