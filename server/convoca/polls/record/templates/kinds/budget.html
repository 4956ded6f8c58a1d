{{ record.render_method("method_budget", points_per_voter=poll.config.total) }}
{% call record.render_table(["points"]) %}
  {% for option_id, points in tally.points | dictsort(by="value", reverse=true) %}
    {{ record.render_option_row(option_id, [points]) }}
  {% endfor %}
{% endcall %}
