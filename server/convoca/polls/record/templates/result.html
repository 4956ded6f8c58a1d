{# The rules, turnout and count of `poll`, a closed PollDetail. A page that includes it needs record.css. #}
{% set results, tally = poll.results, poll.results.tally %}
{% import "polls/record/templates/macros.html" as record with context %}

{% if results.ballot_count == 0 %}
  <p class="verdict">{{ t("poll_record.no_votes") }}</p>
{% elif results.quorum_reached is false %}
  <p class="verdict">{{ t("poll_record.no_quorum") }}</p>
{% endif %}
{% include "polls/record/templates/kinds/" ~ poll.kind ~ ".html" %}

<div class="fact-columns">
  <dl class="facts">
    {% if poll.meeting_vote %}
      {{ record.render_number_fact("present", results.eligible_count - poll.meeting_vote.proxy_count) }}
      {{ record.render_number_fact("by_proxy", poll.meeting_vote.proxy_count) }}
    {% else %}
      {{ record.render_number_fact("eligible", results.eligible_count) }}
    {% endif %}
    {{ record.render_number_fact("cast", results.ballot_count + results.spoiled_count) }}
    {% if poll.paper_ballots %}
      {{ record.render_number_fact("app_ballots", results.ballot_count - results.paper_count) }}
      {{ record.render_number_fact("valid_papers", results.paper_count) }}
      {{ record.render_number_fact("spoiled_papers", results.spoiled_count) }}
      {{ record.render_number_fact("issued_papers", poll.issued_paper_count) }}
    {% endif %}
    {{ record.render_quorum(poll.required_ballot_count or poll.quorum_count, results.quorum_reached) }}
  </dl>
  <dl class="facts">
    {{ record.render_fact("electorate", t("poll_record.electorate_" ~ poll.electorate)) }}
    {% if poll.meeting_vote and poll.meeting_vote.is_show_of_hands %}
      {{ record.render_fact("voting", t("poll_record.show_of_hands")) }}
    {% else %}
      {{ record.render_fact("voting", t("poll_record.anonymous" if poll.anonymous else "poll_record.named")) }}
    {% endif %}
    {{ record.render_fact("opened", localizer.format_datetime(poll.opens_at)) }}
    {{ record.render_fact("closed", localizer.format_datetime(poll.closes_at)) }}
    {% if poll.ended_early %}{{ record.render_fact("closed_by", record.format_user(poll.ended_by)) }}{% endif %}
    {% if poll.tellers %}
      {{ record.render_fact("entered_by", record.format_user(poll.tellers.entered_by)) }}
      {{ record.render_fact("confirmed_by", record.format_user(poll.tellers.confirmed_by)) }}
    {% endif %}
  </dl>
</div>
{% if poll.live_results %}<p class="caption">{{ t("poll_record.live_results") }}</p>{% endif %}
{% if poll.tellers and poll.tellers.is_self_confirmed %}<p>{{ t("poll_record.self_confirmed") }}</p>{% endif %}
