{{ record.render_leaders(tally.winner_ids) }}
{{ record.render_method("method_feature_feedback") }}
{% call record.render_table(["up", "down", "net_score"]) %}
  {% for option in tally.options %}
    {{ record.render_option_row(option.option_id, [option.up_count, option.down_count, option.net_score]) }}
  {% endfor %}
{% endcall %}
