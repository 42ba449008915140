<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Countersign</title>
    <link rel="icon" href="/assets/mark.svg">
    <link rel="stylesheet" href="/assets/base.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}
    <main class="standalone">
      <img src="/assets/mark.svg" alt="Countersign" width="56" height="56">
      {% block content %}{% endblock %}
    </main>
    {% endblock %}
  </body>
</html>
