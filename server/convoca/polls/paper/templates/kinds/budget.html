<h2>{{ t("blank_ballot.allocate", number=poll.config.total) }}</h2>
{{ fields.render_options(box_class="wide") }}
