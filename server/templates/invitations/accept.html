{% extends "layout.html" %}
{% import "controls.html" as controls %}
{% block title %}Join {{ workspace.name }}{% endblock %}
{% block content %}
<h1>Join {{ workspace.name }}</h1>
<p class="lead">This invitation is for <strong>{{ invitation.email }}</strong>.</p>
{% call controls::form_error(errors) %}{% endcall %}
{% match account_status %}
{% when AccountStatus::Missing %}
<form method="post">
  <input hidden readonly autocomplete="username" value="{{ invitation.email }}">
  {% call controls::input("name", "Your name", person_name, errors, autocomplete = "name") %}{% endcall %}
  {% call controls::input("password", "Choose a password", "", errors, kind = "password", autocomplete = "new-password", hint = password_hint) %}{% endcall %}
  <button>Accept invitation</button>
</form>
{% if has_sso_provider %}
<p class="hint">Rather use your company sign-in? Open the Countersign app, enter <strong>{{ workspace.domain }}</strong> and choose Continue with SSO. That accepts this invitation too.</p>
{% endif %}
{% when AccountStatus::Verified %}
<form method="post">
  <input hidden readonly autocomplete="username" value="{{ invitation.email }}">
  {% call controls::input("password", "Your current password", "", errors, kind = "password", autocomplete = "current-password", hint = "You already have a Countersign account. This adds the workspace to it.") %}{% endcall %}
  <button>Accept invitation</button>
  <a class="button quiet" href="/forgot-password">Forgot your password?</a>
</form>
{% when AccountStatus::Unverified %}
<p class="notice tone-warning">{% call controls::icon("shield-checkmark") %}{% endcall %}This address already has an account, and nobody has confirmed that it’s yours.</p>
{% if can_send_mail %}
<p>Confirm it by setting a new password from a link that we mail you. Then open this invitation again.</p>
<a class="button" href="/forgot-password">Confirm my email</a>
{% else %}
<p>Confirming it takes an email, and this server sends none. Ask the person who runs it to set up mail, or ask to be invited under another address.</p>
{% endif %}
{% endmatch %}
{% endblock %}
