{% extends "layout.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block head %}<link rel="stylesheet" href="/assets/console.css">{% endblock %}
{% block body %}
<div class="shell">
  <header class="sidebar">
    <div class="brand">
      <img src="/assets/mark.svg" alt="" width="36" height="36">
      <p><strong>Countersign</strong> <span class="hint">{{ session.workspace.name }}</span></p>
    </div>
    <nav aria-label="Console">{% block navigation %}{% endblock %}</nav>
    <form class="account" method="post" action="/console/sign-out">
      <span class="hint">{{ session.user_name }}</span>
      <button class="secondary">{% call controls::icon("log-out") %}{% endcall %}Sign out</button>
    </form>
  </header>
  <main>
    {% if let Some(notice) = session.notice %}
    <p class="notice tone-primary" role="status">{% call controls::icon("checkmark-circle") %}{% endcall %}{{ notice.get_message() }}</p>
    {% endif %}
    {% block page %}{% endblock %}
  </main>
</div>
{% endblock %}
