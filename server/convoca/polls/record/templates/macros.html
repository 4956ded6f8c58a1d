{# Import with context: the macros read `poll`. A `key` names a text of [poll_record]. #}

{% macro format_label(option_id) -%}
  {% set option = poll.options | selectattr("id", "eq", option_id) | first %}
  {% if option.starts_at -%}
    {{ localizer.format_datetime(option.starts_at) }} – {{ localizer.format_time(option.ends_at) }}
  {%- elif option.date -%}
    {{ localizer.format_date(option.date) }}
  {%- else -%}
    <bdi>{{ option.label }}</bdi>
  {%- endif %}
{%- endmacro %}

{% macro format_user(user) -%}
  <bdi>{{ user.display_name if user else t("members.deleted") }}</bdi>
{%- endmacro %}

{# The text at `key`, with the options' labels in place of {names}. #}
{% macro format_sentence(key, option_ids) -%}
  {% set labels = poll.options | selectattr("id", "in", option_ids) | map(attribute="label") %}
  {{- t("poll_record." ~ key, names=localizer.format_list(labels | map("isolate_direction") | list), **kwargs) }}
{%- endmacro %}

{% macro render_fact(key, value) %}
  <dt>{{ t("poll_record." ~ key) }}</dt>
  <dd>{{ value }}</dd>
{% endmacro %}

{% macro render_number_fact(key, number) %}{{ render_fact(key, localizer.format_number(number)) }}{% endmacro %}

{% macro render_quorum(required_count, is_reached) %}
  {% if required_count %}
    {% set key = "quorum_reached" if is_reached else "quorum_missed" %}
    {{ render_fact("quorum", t("poll_record." ~ key, number=localizer.format_number(required_count))) }}
  {% else %}
    {{ render_fact("quorum", t("poll_record.quorum_none")) }}
  {% endif %}
{% endmacro %}

{% macro render_previous_wording(meeting_vote) %}
  {% set wording = meeting_vote.previous_wording %}
  {% if wording %}
    <div class="caption">
      <p>{{ t("poll_record.replaced_wording" if meeting_vote.motion_id else "poll_record.first_wording") }} <bdi>{{ wording.question }}</bdi></p>
      {% if wording.description %}{{ convert_to_html(wording.description, wording.text_format) }}{% endif %}
    </div>
  {% endif %}
{% endmacro %}

{% macro render_statement(title, statement) %}
  <section class="card">
    <p class="caption">{{ title }} · {{ format_user(statement.author) }} · {{ localizer.format_datetime(statement.published_at) }}</p>
    <p class="user-text">{{ statement.text }}</p>
  </section>
{% endmacro %}

{# Each keyword argument is the key of a rule, and its number. #}
{% macro render_method(key) %}
  <p class="caption">
    {{ t("poll_record." ~ key) }}
    {% for rule_key, number in kwargs.items() if number is not none %}
      · {{ t("poll_record." ~ rule_key, number=localizer.format_number(number)) }}
    {% endfor %}
  </p>
{% endmacro %}

{# Without ballots or a quorum, result.html states that instead. #}
{% macro render_decision() %}
  {% if poll.results.ballot_count > 0 and poll.results.quorum_reached is not false %}
    <div class="verdict">{{ caller() }}</div>
  {% endif %}
{% endmacro %}

{% macro render_winners(winner_ids, tied_ids, seat_count=1) %}
  {% set elected_ids = winner_ids | reject("in", tied_ids) | list %}
  {% call render_decision() %}
    {% for key, option_ids in [("elected" if seat_count > 1 else "winner", elected_ids), ("tied", tied_ids)] if option_ids %}
      <p>
        {{ t("poll_record." ~ key) }}
        {% for option_id in option_ids %}{{ format_label(option_id) }}{{ "" if loop.last else " · " }}{% endfor %}
      </p>
    {% else %}
      {{ t("poll_record.no_winner") }}
    {% endfor %}
    {% if seat_count > 1 and elected_ids | length < seat_count %}
      <p>{{ t("poll_record.seats_filled", filled=elected_ids | length, total=seat_count) }}</p>
    {% endif %}
  {% endcall %}
{% endmacro %}

{# For a count that picks one option, so that several `leader_ids` are a tie. #}
{% macro render_leaders(leader_ids) %}{{ render_winners(leader_ids, leader_ids if leader_ids | length > 1 else []) }}{% endmacro %}

{% macro render_table(heading_keys) %}
  <table class="counts">
    <thead>
      <tr><th></th>{% for key in heading_keys %} <th class="number">{{ t("poll_record." ~ key) }}</th>{% endfor %}</tr>
    </thead>
    <tbody>{{ caller() }}</tbody>
  </table>
{% endmacro %}

{% macro render_row(heading, numbers, is_winner=false) %}
  <tr class="{{ 'winner' if is_winner else '' }}">
    <th>{{ heading }}</th>
    {% for number in numbers %}
      <td class="number">{{ "–" if number is none else localizer.format_number(number) }}</td>
    {% endfor %}
  </tr>
{% endmacro %}

{% macro render_option_row(option_id, numbers) %}
  {{ render_row(format_label(option_id), numbers, option_id in poll.results.tally.winner_ids) }}
{% endmacro %}
