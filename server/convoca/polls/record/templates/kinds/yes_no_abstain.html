{% include "polls/record/templates/kinds/yes_no.html" %}
