{% call record.render_decision() %}{{ t("poll_record.passed" if tally.passed else "poll_record.not_passed") }}{% endcall %}
{{ record.render_method(tally.threshold ~ "_of_" ~ tally.threshold_base) }}
{% call record.render_table(["votes"]) %}
  {{ record.render_row(t("poll_record.yes"), [tally.yes_count]) }}
  {{ record.render_row(t("poll_record.no"), [tally.no_count]) }}
  {% if poll.kind == "yes_no_abstain" %}{{ record.render_row(t("poll_record.abstain"), [tally.abstain_count]) }}{% endif %}
{% endcall %}
