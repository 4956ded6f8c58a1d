{% macro format_estimate(value) %}{{ localizer.format_number(value) }} <bdi>{{ poll.config.unit }}</bdi>{% endmacro %}
{% if tally.median is not none %}
  <p class="verdict">{{ t("poll_record.median") }} {{ format_estimate(tally.median) }}</p>
{% endif %}
{{ record.render_method("method_numeric_estimate", at_least=poll.config.min, at_most=poll.config.max) }}
{% if tally.histogram %}
  <dl class="facts">
    {{ record.render_fact("lowest_answer", format_estimate(tally.minimum)) }}
    {{ record.render_fact("highest_answer", format_estimate(tally.maximum)) }}
  </dl>
  {% call record.render_table(["answers"]) %}
    {% for bin in tally.histogram %}
      {{ record.render_row(localizer.format_number(bin.start) ~ " – " ~ format_estimate(bin.end), [bin.count]) }}
    {% endfor %}
  {% endcall %}
{% endif %}
