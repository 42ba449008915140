{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Check the import{% endblock %}
{% block navigation %}{% call parts::navigation("/console/people") %}{% endcall %}{% endblock %}
{% block page %}
{% call parts::back_link("/console/people/import", "Choose another file") %}{% endcall %}
<div class="heading">
  <div><h1>Check the import</h1><p class="lead">Nothing has changed yet. It applies to every row or to none.</p></div>
</div>
<dl class="tiles">
  {% call parts::tile(invitation_count, "To invite", "primary") %}{% endcall %}
  {% call parts::tile(changes.len() - invitation_count, "To update", "info") %}{% endcall %}
  {% call parts::tile(sheet.rows.len() - changes.len(), "Unchanged", "neutral") %}{% endcall %}
</dl>
{% if !sheet.ignored_headers.is_empty() %}
<p class="notice tone-warning">{% call controls::icon("warning") %}{% endcall %}These columns are left out: {{ sheet.ignored_headers|join(", ")|truncate(300) }}</p>
{% endif %}
{% if changes.is_empty() %}
{% call parts::empty_state("checkmark-done", "Nothing to change.", "Everyone in this file is already set up this way, or deactivated.") %}{% endcall %}
{% else %}
<form class="card setting" method="post" action="/console/people/import/confirmation" enctype="multipart/form-data">
  <input type="hidden" name="encodedFile" value="{{ encoded_file }}">
  <p class="row-text hint">
    {% if invitation_count > 0 %}{% if can_send_mail %}Each new person is mailed an invitation.{% else %}You can download the new people’s links afterwards.{% endif %}{% endif %}
    Open approvals of anyone who may no longer decide go to their manager or another approver. Deactivated people stay as they are.
  </p>
  <button>Import {{ changes.len() }} {{ changes.len()|pluralize("person", "people") }}</button>
</form>
<ul class="rows">
  {% for change in changes.iter().take(VISIBLE_ROW_COUNT) %}
  <li class="row">
    <span class="row-text">
      <strong>{{ labels::describe_person(change.after) }}</strong>
      <span class="hint">{{ labels::describe_position(change.after.position) }}</span>
      {% if let Some(before) = change.before %}<span class="hint">Was: {{ labels::describe_position(before.position) }}</span>{% endif %}
    </span>
    {% if change.before.is_some() %}<span class="chip tone-info">Update</span>{% else %}<span class="chip tone-primary">Invite</span>{% endif %}
  </li>
  {% endfor %}
  {% if changes.len() > VISIBLE_ROW_COUNT %}<li class="row hint">And {{ changes.len() - VISIBLE_ROW_COUNT }} more</li>{% endif %}
</ul>
{% endif %}
{% endblock %}
