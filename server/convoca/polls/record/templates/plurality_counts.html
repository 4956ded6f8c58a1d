{% call record.render_table(["votes"]) %}
  {% for option_id, vote_count in tally.vote_counts | dictsort(by="value", reverse=true) %}
    {% set is_winner = option_id in tally.winner_ids and option_id not in tally.tied_ids %}
    {{ record.render_row(record.format_label(option_id), [vote_count], is_winner) }}
  {% endfor %}
{% endcall %}
