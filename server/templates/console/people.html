{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}People{% endblock %}
{% block navigation %}{% call parts::navigation("/console/people") %}{% endcall %}{% endblock %}
{% block page %}
<div class="heading">
  <div><h1>People</h1><p class="lead">Who is in {{ session.workspace.name }}, and what they may do.</p></div>
  <div class="actions">
    <a class="button secondary" href="/console/people/import">{% call controls::icon("cloud-upload") %}{% endcall %}Import</a>
    <a class="button" href="/console/invitations/new">{% call controls::icon("add") %}{% endcall %}Invite</a>
  </div>
</div>
<div class="toolbar">
  <nav class="tabs" aria-label="Status">
    {% for tab in tabs %}
    <a href="{{ tab.path }}"{% if tab.is_current %} aria-current="page"{% endif %}>{{ tab.label }} {{ tab.person_count }}</a>
    {% endfor %}
  </nav>
  <form class="search" role="search" action="/console/people">
    <input type="hidden" name="status" value="{{ status_name }}">
    <input type="search" name="query" value="{{ parameters.query }}" placeholder="Name, email or team" aria-label="Name, email or team" maxlength="200">
    <button class="secondary" aria-label="Search">{% call controls::icon("search") %}{% endcall %}</button>
  </form>
</div>
{% if people.is_empty() %}
{% if !parameters.query.is_empty() %}
{% call parts::empty_state("search", "Nobody matches.", "Try another spelling, or another tab.") %}{% endcall %}
{% else if parameters.status == PersonStatus::Invited %}
{% call parts::empty_state("mail-open", "No open invitations.", "People you invite stay here until they accept.") %}{% endcall %}
{% else %}
{% call parts::empty_state("people", "Nobody here.", "People you deactivate keep their name in history, and can be reactivated.") %}{% endcall %}
{% endif %}
{% else %}
{% if expired_invitation_count > 0 %}
<form class="card setting" method="post" action="/console/invitations/renewal">
  <p class="row-text"><strong>{{ expired_invitation_count }} {{ expired_invitation_count|pluralize("invitation has", "invitations have") }} expired</strong> <span class="hint">Renewing gives each a new link.</span></p>
  <button class="secondary">Renew expired</button>
</form>
{% endif %}
{% if can_export_links %}
<form class="card setting" method="post" action="/console/invitations/links">
  <p class="row-text"><strong>This server sends no mail</strong> <span class="hint">Send each person their own link yourself.</span></p>
  <button class="secondary">Download all links</button>
</form>
{% endif %}
<ul class="rows">
  {% for person in people %}
  {% call parts::person_row(person) %}
  <span class="row-text wide-only">
    <span>{{ person.position.team.as_deref().unwrap_or("No team") }}</span>
    <span class="hint">{% if let Some(manager) = roster.find_manager(person) %}Reports to {{ manager.name }}{% else %}No manager{% endif %}</span>
  </span>
  {% endcall %}
  {% endfor %}
</ul>
{% endif %}
{% if previous_path.is_some() || next_path.is_some() %}
<nav class="actions" aria-label="Pages">
  {% if let Some(path) = previous_path %}<a class="button secondary" href="{{ path }}">Previous</a>{% endif %}
  {% if let Some(path) = next_path %}<a class="button secondary" href="{{ path }}">Next</a>{% endif %}
</nav>
{% endif %}
{% endblock %}
