{% extends "rendering/templates/print.html" %}

{% block title %}{{ t("unacknowledged_list.title") }}{% endblock %}
{% block label %}{{ self.title() }}{% endblock %}

{% block content %}
<h1><bdi>{{ announcement_title }}</bdi></h1>
{% if recipients %}
{% set has_sub_communities = recipients | selectattr("sub_community_ids") | list %}
<p>{{ t("unacknowledged_list.summary", count=recipients | length) }}</p>
<p class="caption">{{ t("unacknowledged_list.warning") }}</p>
<table>
  <thead>
    <tr>
      <th class="narrow"></th>
      <th>{{ t("unacknowledged_list.name") }}</th>
      {% if has_sub_communities %}
      <th>{{ t("unacknowledged_list.sub_communities") }}</th>
      {% endif %}
      <th class="handwritten">{{ t("unacknowledged_list.notes") }}</th>
    </tr>
  </thead>
  <tbody>
    {% for recipient in recipients %}
    <tr>
      <td><span class="checkbox"></span></td>
      <td>
        <bdi>{{ recipient.display_name }}</bdi>
        {% if recipient.name_tag %}<bdi class="caption">#{{ recipient.name_tag }}</bdi>{% endif %}
      </td>
      {% if has_sub_communities %}
      <td class="caption">
        {% for id in recipient.sub_community_ids if id in community_names_by_id %}
        <bdi>{{ community_names_by_id[id] }}</bdi>{{ "" if loop.last else " ·" }}
        {% endfor %}
      </td>
      {% endif %}
      <td></td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}
<p>{{ t("unacknowledged_list.empty") }}</p>
{% endif %}
{% endblock %}
