{{ record.render_leaders(tally.winner_ids) }}
{{ record.render_method("method_scoring") }}
{% call record.render_table(["points", "mean"]) %}
  {% for option in tally.options %}
    {{ record.render_option_row(option.option_id, [option.total, option.mean and option.mean | round(2)]) }}
  {% endfor %}
{% endcall %}
