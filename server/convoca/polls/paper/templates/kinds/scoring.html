<h2>{{ t("blank_ballot.score") }}</h2>
{{ fields.render_options(range(6)) }}
