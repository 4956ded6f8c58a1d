<h2>{{ t("blank_ballot.write_number") }}</h2>
{% if poll.config.min is not none %}
  <p>{{ t("blank_ballot.at_least", number=poll.config.min) }}</p>
{% endif %}
{% if poll.config.max is not none %}
  <p>{{ t("blank_ballot.at_most", number=poll.config.max) }}</p>
{% endif %}
<table class="marks">
  <tr><td class="mark"><span class="checkbox wide"></span></td><td><bdi>{{ poll.config.unit }}</bdi></td></tr>
</table>
