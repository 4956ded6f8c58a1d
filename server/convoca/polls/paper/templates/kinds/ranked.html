<h2>{{ t("blank_ballot.rank") }}</h2>
{{ fields.render_seats() }}
{{ fields.render_options() }}
