<h2>{{ t("blank_ballot.mark_one") }}</h2>
{{ fields.render_choices(["yes", "no", "abstain"]) }}
