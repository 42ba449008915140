{% extends "layout.html" %}
{% import "controls.html" as controls %}
{% block title %}Enter your code{% endblock %}
{% block content %}
<h1>Enter your code</h1>
<p class="lead">Open your authenticator app, or use a recovery code.</p>
{% call controls::form_error(errors) %}{% endcall %}
<form method="post" action="/console/sign-in/code">
  <input type="hidden" name="mfaToken" value="{{ mfa_token }}">
  {% call controls::input("code", "Code", "", errors, autocomplete = "one-time-code") %}{% endcall %}
  <button>Verify</button>
  <a class="button quiet" href="/console/sign-in">Back to sign-in</a>
</form>
{% endblock %}
