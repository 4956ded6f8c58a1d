<h2>{{ t("blank_ballot.mark_accepted") }}</h2>
{{ fields.render_seats() }}
{{ fields.render_options() }}
