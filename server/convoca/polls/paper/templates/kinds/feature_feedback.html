<h2>{{ t("blank_ballot.mark_some_rows") }}</h2>
{{ fields.render_options([t("blank_ballot.for"), t("blank_ballot.against")]) }}
