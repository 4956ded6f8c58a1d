<h2>{{ t("blank_ballot.write_answer") }}</h2>
{% for _ in range(10) %}<div class="writing-line"></div>{% endfor %}
