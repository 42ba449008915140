{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Import people{% endblock %}
{% block navigation %}{% call parts::navigation("/console/people") %}{% endcall %}{% endblock %}
{% block page %}
{% call parts::back_link("/console/people", "People") %}{% endcall %}
<div class="heading">
  <div><h1>Import people</h1><p class="lead">Invite and update many people from a spreadsheet. You see the changes before they apply.</p></div>
</div>
{% if !row_errors.is_empty() %}
<p class="notice tone-error" role="alert">{% call controls::icon("alert-circle") %}{% endcall %}Nothing was imported. Fix {% if row_errors.len() == 1 %}this problem{% else %}these {{ row_errors.len() }} problems{% endif %} and upload the file again.</p>
<ul class="rows">
  {% for error in row_errors.iter().take(VISIBLE_ROW_COUNT) %}
  <li class="row">
    <span class="chip tone-error">Row {{ error.row_number }}</span>
    <span class="row-text">
      {% if let Some(column) = error.column %}<strong>{{ column.get_label() }}{% if !error.value.is_empty() %}: {{ error.value|truncate(80) }}{% endif %}</strong>{% endif %}
      <span class="hint">{{ error.message }}</span>
    </span>
  </li>
  {% endfor %}
  {% if row_errors.len() > VISIBLE_ROW_COUNT %}<li class="row hint">And {{ row_errors.len() - VISIBLE_ROW_COUNT }} more</li>{% endif %}
</ul>
{% endif %}
<form class="card" method="post" action="/console/people/import" enctype="multipart/form-data">
  <div class="field">
    <label for="file">CSV file</label>
    <input {% call controls::field_state("file", errors) %}{% endcall %} type="file" accept=".csv,.tsv,.txt,text/csv" required>
    {% call controls::field_description("file", errors, "Saved as CSV UTF-8. Up to 10,000 people and 5 MB.") %}{% endcall %}
  </div>
  <div class="actions"><button>Preview import</button></div>
</form>
<section>
  <h2 class="section-label">Columns, in any order</h2>
  <dl class="card facts">
    <div><dt>Name</dt><dd>Required. People who are already here keep their name.</dd></div>
    <div><dt>Email</dt><dd>Required. A new address is invited, and a known one is updated.</dd></div>
    <div><dt>Role</dt><dd>Member, approver, manager, auditor or admin. Empty keeps the role, or makes a new person a member.</dd></div>
    <div><dt>Team</dt><dd>Empty means no team.</dd></div>
    <div><dt>Manager’s email</dt><dd>Someone in the workspace or in the file. Empty means no manager.</dd></div>
  </dl>
</section>
{% endblock %}
