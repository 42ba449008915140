{% extends "layout.html" %}
{% import "controls.html" as controls %}
{% block title %}Sign in{% endblock %}
{% block content %}
<h1>Countersign console</h1>
<p class="lead">People, request types and settings, for admins.</p>
{% call controls::form_error(errors) %}{% endcall %}
<form method="post" action="/console/sign-in">
  {% call controls::input("domain", "Workspace", domain, errors) %}{% endcall %}
  {% call controls::input("email", "Email", email, errors, kind = "email", autocomplete = "username") %}{% endcall %}
  {% call controls::input("password", "Password", "", errors, kind = "password", autocomplete = "current-password") %}{% endcall %}
  <button>Sign in</button>
  <button class="secondary" formaction="/console/sso/start" formnovalidate>{% call controls::icon("key") %}{% endcall %}Continue with SSO</button>
  <a class="button quiet" href="/forgot-password">Forgot your password?</a>
</form>
{% endblock %}
