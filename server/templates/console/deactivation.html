{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Deactivate {{ person.name }}{% endblock %}
{% block navigation %}{% call parts::navigation("/console/people") %}{% endcall %}{% endblock %}
{% block page %}
{% call parts::back_link(format!("/console/people/{}", self.person.id), "Back") %}{% endcall %}
<div class="heading">
  <div><h1>Deactivate {{ person.name }}</h1><p class="lead">They are signed out everywhere in this workspace at once. Their name stays in history.</p></div>
</div>
{% if is_last_admin %}
<p class="notice tone-error" role="alert">{% call controls::icon("alert-circle") %}{% endcall %}{{ people::describe_last_admin(person) }}</p>
{% else %}
{% call controls::form_error(errors) %}{% endcall %}
<dl class="tiles">
  {% call parts::tile(open_work.approvals.len(), "Approvals", "info") %}{% endcall %}
  {% call parts::tile(open_work.tasks.len(), "Tasks", "info") %}{% endcall %}
  {% call parts::tile(open_work.requests.len(), "Requests", "info") %}{% endcall %}
  {% call parts::tile(open_work.routines.len(), "Routines", "info") %}{% endcall %}
  {% call parts::tile(open_work.direct_reports.len(), "Direct reports", "info") %}{% endcall %}
</dl>
{% call parts::title_list("Approvals", open_work.approvals, "shield-checkmark", "info") %}{% endcall %}
{% call parts::title_list("Tasks", open_work.tasks, "checkbox", "info") %}{% endcall %}
{% call parts::title_list("Requests", open_work.requests, "ticket", "info") %}{% endcall %}
{% call parts::title_list("Routines", open_work.routines, "repeat", "info") %}{% endcall %}
{% call parts::title_list("Direct reports", open_work.direct_reports, "person", "info") %}{% endcall %}
<form class="card" method="post">
  {% call controls::select("successorId", "Who takes over", successors, errors, hint = "An approval that they may not decide, such as one they asked for, goes to another approver.") %}{% endcall %}
  <div class="actions">
    <button class="destructive">Hand over and deactivate</button>
    <a class="button secondary" href="/console/people/{{ person.id }}">Cancel</a>
  </div>
</form>
{% endif %}
{% endblock %}
