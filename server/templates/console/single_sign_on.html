{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Single sign-on{% endblock %}
{% block navigation %}{% call parts::navigation("/console/single-sign-on") %}{% endcall %}{% endblock %}
{% block page %}
<div class="heading">
  <div><h1>Single sign-on</h1><p class="lead">Let the people you invite sign in with your company’s OpenID Connect provider.</p></div>
</div>
{% call controls::form_error(errors) %}{% endcall %}
{% if has_provider %}
<div class="card setting hero">
  {% call parts::icon_circle("key", "primary") %}{% endcall %}
  <p class="row-text"><strong>Single sign-on is on</strong> <span class="hint">Passwords keep working too.</span></p>
  {% call parts::confirmation("Turn off…", "People who have no password must set one with “Forgot your password?” before they can sign in again.", "/console/single-sign-on/removal", "Turn off single sign-on") %}{% endcall %}
</div>
{% endif %}
<section>
  <h2 class="section-label">1 · At your provider</h2>
  <div class="card stack">
    <p>Register a web application with this redirect address, and allow the scopes openid, email and profile.</p>
    <code class="copyable">{{ callback_url }}</code>
  </div>
</section>
<section>
  <h2 class="section-label">2 · Here</h2>
  <form class="card" method="post" action="/console/single-sign-on">
    {% call controls::input("issuer", "Issuer address", issuer, errors, kind = "url", hint = "We check it when you save.") %}{% endcall %}
    {% decl secret_hint %}
    {% if has_provider %}{% let secret_hint = "Leave empty to keep the saved one." %}{% else %}{% let secret_hint = "It is never shown again." %}{% endif %}
    <div class="columns">
      {% call controls::input("clientId", "Client ID", client_id, errors) %}{% endcall %}
      {% call controls::input("clientSecret", "Client secret", "", errors, kind = "password", autocomplete = "new-password", required = !has_provider, hint = secret_hint) %}{% endcall %}
    </div>
    <div class="actions"><button>Save</button></div>
  </form>
</section>
{% endblock %}
