{{ record.render_method("method_likert") }}
{% call record.render_table(["answers"]) %}
  {% for key in ["strongly_disagree", "disagree", "neutral", "agree", "strongly_agree"] %}
    {{ record.render_row(t("poll_record." ~ key), [tally.distribution[loop.index0]]) }}
  {% endfor %}
{% endcall %}
