{{ record.render_winners(tally.winner_ids, tally.tied_ids, tally.seat_count) }}
{{ record.render_method("method_approval", seats=tally.seat_count if tally.seat_count > 1 else none) }}
{% include "polls/record/templates/plurality_counts.html" %}
