{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Request types{% endblock %}
{% block navigation %}{% call parts::navigation("/console/request-types") %}{% endcall %}{% endblock %}
{% block page %}
<div class="heading">
  <div><h1>Request types</h1><p class="lead">What people can ask for, who handles it and how fast.</p></div>
  <a class="button" href="/console/request-types/new">{% call controls::icon("add") %}{% endcall %}New type</a>
</div>
{% if request_types.is_empty() %}
{% call parts::empty_state("ticket", "No request types yet.", "Add one, such as IT support or a repair, and people can ask for it in the app.") %}{% endcall %}
{% else %}
<ul class="rows">
  {% for request_type in request_types %}
  <li>
    <a class="row" href="/console/request-types/{{ request_type.id }}">
      {% call parts::icon_circle("ticket", "primary") %}{% endcall %}
      <span class="row-text">
        <strong>{{ request_type.name }}</strong>
        <span class="hint">{{ request_type.assigned_team.as_deref().unwrap_or("The admins") }} · {{ request_type.field_schema.len() }} field{{ request_type.field_schema.len()|pluralize }}</span>
      </span>
      {% if request_type.is_archived %}<span class="chip">Archived</span>{% else %}<span class="chip tone-info">{{ request_type.sla_hours }} h</span>{% endif %}
      {% call controls::icon("chevron-forward") %}{% endcall %}
    </a>
  </li>
  {% endfor %}
</ul>
{% endif %}
{% endblock %}
