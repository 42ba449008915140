{% extends "layout.html" %}
{% block title %}You’re in{% endblock %}
{% block content %}
<h1>You’re in</h1>
<p class="lead">Welcome to {{ workspace.name }}. Sign in to the Countersign app on your phone with these and your password.</p>
<dl class="card facts">
  <div><dt>Workspace</dt><dd>{{ workspace.domain }}</dd></div>
  <div><dt>Email</dt><dd>{{ email }}</dd></div>
</dl>
{% if !workspace.mobile_enabled %}
<p class="hint">The app opens this workspace once an admin turns on mobile access.</p>
{% endif %}
{% if is_admin %}
<a class="button" href="/console/sign-in?domain={{ workspace.domain|urlencode }}">Open the console</a>
{% endif %}
{% endblock %}
