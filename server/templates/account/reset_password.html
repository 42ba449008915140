{% extends "layout.html" %}
{% import "controls.html" as controls %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
<h1>Choose a new password</h1>
<p class="lead">For {{ email }}. Saving it signs you out on every device.</p>
<form method="post">
  {% call controls::form_error(errors) %}{% endcall %}
  <input hidden autocomplete="username" value="{{ email }}">
  {% call controls::input("password", "New password", "", errors, kind = "password", autocomplete = "new-password", hint = hint) %}{% endcall %}
  <button>Save password</button>
</form>
{% endblock %}
