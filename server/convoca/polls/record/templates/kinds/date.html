{{ record.render_leaders(tally.winner_ids) }}
{{ record.render_method("method_date") }}
{% call record.render_table(["yes", "maybe", "no"]) %}
  {% for slot in tally.slots %}
    {{ record.render_option_row(slot.option_id, [slot.yes_count, slot.maybe_count, slot.no_count]) }}
  {% endfor %}
{% endcall %}
