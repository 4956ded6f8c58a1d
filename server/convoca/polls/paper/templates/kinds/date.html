<h2>{{ t("blank_ballot.mark_each_row") }}</h2>
{{ fields.render_options([t("blank_ballot.yes"), t("blank_ballot.maybe"), t("blank_ballot.no")]) }}
