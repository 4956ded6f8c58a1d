{% set ROUNDS_PER_TABLE = 6 %}

{# `totals_name` and `remainder_name` are attributes of each of `rounds`. #}
{% macro render_rounds(rounds, totals_name, remainder_name, winner_ids) %}
  {% for table_rounds in rounds | batch(ROUNDS_PER_TABLE) %}
    {% set offset = loop.index0 * ROUNDS_PER_TABLE %}
    <table class="counts rounds">
      <thead>
        <tr>
          <th></th>
          {% for _ in table_rounds %}
            <th class="number">{{ t("poll_record.round", number=offset + loop.index) }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for option in poll.options %}
          <tr class="{{ 'winner' if option.id in winner_ids else '' }}">
            <th>{{ record.format_label(option.id) }}</th>
            {% for totals in table_rounds | map(attribute=totals_name) %}
              <td class="number">{{ localizer.format_number(totals[option.id]) if option.id in totals else "–" }}</td>
            {% endfor %}
          </tr>
        {% endfor %}
        {{ record.render_row(t("poll_record." ~ remainder_name), table_rounds | map(attribute=remainder_name)) }}
      </tbody>
    </table>
  {% endfor %}
{% endmacro %}

{% macro render_tie_break(tie_break, drawn_id) %}
  {% if tie_break.round_number %}
    {{ record.format_sentence("tie_by_round", tie_break.tied_ids, round=tie_break.round_number) }}
  {% else %}
    {{ record.format_sentence("tie_by_lot", tie_break.tied_ids) }}
    <bdi class="lot-value" dir="ltr">({{ tie_break.tied_ids | sort(case_sensitive=true) | join(":") }} → {{ drawn_id }})</bdi>
  {% endif %}
{% endmacro %}

{% if tally.stv %}
  {% set stv = tally.stv %}
  {% set unopposed_ids = stv.winner_ids | reject("in", stv.stages | sum("elected_ids", [])) | list %}
  {{ record.render_winners(stv.winner_ids, [], poll.config.seat_count) }}
  {{ record.render_method("method_stv", seats=poll.config.seat_count, quota=stv.quota) }}
  {{ render_rounds(stv.stages, "vote_totals", "non_transferable_total", stv.winner_ids) }}
  <ol class="round-notes">
    {% for stage in stv.stages %}
      {% set transfer = stage.transfer %}
      <li>
        {% if transfer %}
          {{ record.format_sentence(transfer.reason, [transfer.option_id], number=localizer.format_number(transfer.votes)) }}
          {{ render_tie_break(transfer.tie_break, transfer.option_id) if transfer.tie_break else "" }}
        {% else %}
          {{ t("poll_record.first_choices") }}
        {% endif %}
        {{ record.format_sentence("reached_quota", stage.elected_ids) if stage.elected_ids else "" }}
        {{ record.format_sentence("unopposed", unopposed_ids) if loop.last and unopposed_ids else "" }}
      </li>
    {% endfor %}
  </ol>
{% else %}
  {{ record.render_leaders([tally.winner_id]) }}
  {{ record.render_method("method_ranked") }}
  {{ render_rounds(tally.rounds, "vote_counts", "exhausted_count", [tally.winner_id]) }}
  <ol class="round-notes">
    {% for round in tally.rounds if round.eliminated_id %}
      <li>
        {{ record.format_sentence("exclusion", [round.eliminated_id]) }}
        {{ render_tie_break(round.tie_break, round.eliminated_id) if round.tie_break else "" }}
      </li>
    {% endfor %}
  </ol>
{% endif %}

{% set steps = tally.stv.stages[1:] | map(attribute="transfer") if tally.stv else tally.rounds %}
{% set lots = steps | map(attribute="tie_break") | select | rejectattr("round_number") | list %}
<dl class="facts caption">
  {% if not lots %}{{ record.render_fact("lots", t("poll_record.no_lot")) }}{% endif %}
  <dt>{{ t("poll_record.seed") }}</dt>
  <dd><bdi class="lot-value" dir="ltr">{{ poll.lot.seed }}</bdi></dd>
  <dt>{{ t("poll_record.seed_hash") }}</dt>
  <dd><bdi class="lot-value" dir="ltr">{{ poll.lot.seed_hash }}</bdi></dd>
</dl>
