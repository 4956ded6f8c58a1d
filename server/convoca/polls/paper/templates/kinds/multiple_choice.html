<h2>{{ t("blank_ballot.mark_up_to", number=poll.config.max) }}</h2>
{{ fields.render_seats() }}
{{ fields.render_options() }}
