{{ record.render_winners(tally.winner_ids, tally.tied_ids, tally.seat_count) }}
{{ record.render_method("method_single_choice") }}
{% include "polls/record/templates/plurality_counts.html" %}
