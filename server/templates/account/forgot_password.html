{% extends "layout.html" %}
{% import "controls.html" as controls %}
{% block title %}Reset your password{% endblock %}
{% block content %}
<h1>Reset your password</h1>
<p class="lead">Enter your email, and we’ll send you a link to choose a new password.</p>
<form method="post">
  {% call controls::form_error(errors) %}{% endcall %}
  {% call controls::input("email", "Email", email, errors, kind = "email", autocomplete = "email") %}{% endcall %}
  <button>Send link</button>
</form>
{% endblock %}
