<!doctype html>
<html lang="{{ localizer.language }}" dir="{{ localizer.direction }}">
<head>
  <meta charset="utf-8">
  {# The phone prints the HTML without the response's headers. #}
  <meta http-equiv="Content-Security-Policy" content="{{ content_security_policy }}">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>{% block title required %}{% endblock %}</title>
  <link rel="icon" href="data:,">
  {% block head %}{% endblock %}
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
