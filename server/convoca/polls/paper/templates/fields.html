{# One row per option, with a box under each of `headings`, or with a single box. #}
{% macro render_options(headings=[], box_class="") %}
<table class="marks{{ ' compact' if poll.options | length > 10 }}">
  {% if headings %}
    <thead><tr><td></td>{% for heading in headings %}<th class="mark">{{ heading }}</th>{% endfor %}</tr></thead>
  {% endif %}
  {% for option in poll.options %}
    <tr>
      {% if not headings %}<td class="mark"><span class="checkbox {{ box_class }}"></span></td>{% endif %}
      <td><strong>{{ wording.render_option_label(loop.index0) }}</strong></td>
      {% for _ in headings %}<td class="mark"><span class="checkbox"></span></td>{% endfor %}
    </tr>
  {% endfor %}
</table>
{% endmacro %}

{% macro render_choices(keys) %}
<table class="marks">
  {% for key in keys %}
    <tr><td class="mark"><span class="checkbox"></span></td><td><strong>{{ t("blank_ballot." ~ key) }}</strong></td></tr>
  {% endfor %}
</table>
{% endmacro %}

{% macro render_seats() %}
  {% if poll.config.seat_count > 1 %}
    <p>{{ t("blank_ballot.seats", number=poll.config.seat_count) }}</p>
  {% endif %}
{% endmacro %}
