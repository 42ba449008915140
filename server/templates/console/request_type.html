{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}{% if is_new %}New{% else %}Edit{% endif %} request type{% endblock %}
{% block navigation %}{% call parts::navigation("/console/request-types") %}{% endcall %}{% endblock %}
{% block page %}
{% call parts::back_link("/console/request-types", "Request types") %}{% endcall %}
<div class="heading">
  <div>
    <h1>{% if is_new %}New{% else %}Edit{% endif %} request type</h1>
    <p class="lead">Changes apply to new requests. Earlier ones keep their fields and due times.</p>
  </div>
</div>
{% call controls::form_error(errors) %}{% endcall %}
<form method="post">
  {# Enter presses a form's first button, which would otherwise be one of a field's. #}
  <button hidden>Save</button>
  <div class="card stack">
    {% call controls::input("name", "Name", draft.name, errors) %}{% endcall %}
    <div class="columns">
      {% call controls::input("slaHours", "Hours to resolve", draft.sla_hours, errors, kind = "number", hint = "The service level (SLA).") %}{% endcall %}
      {% call controls::select("assignedTeam", "Handled by", teams, errors) %}{% endcall %}
    </div>
    {% if !is_new %}
    <label class="choice">
      <input type="checkbox" name="isArchived" value="true"{% if draft.is_archived %} checked{% endif %}>
      <span>Archived <span class="hint">Nobody can make a new request of this type.</span></span>
    </label>
    {% endif %}
  </div>
  <section>
    <h2 class="section-label">Fields</h2>
    <p class="hint">Every request has a title. Add what else the team needs to know.</p>
    {% for field in draft.fields %}
    <div class="card stack request-field" role="group" aria-label="Field {{ loop.index }}">
      <input type="hidden" name="fieldKeys" value="{{ field.key }}">
      <div class="columns">
        <div class="field">
          <label for="label-{{ loop.index }}">Label</label>
          <input id="label-{{ loop.index }}" name="fieldLabels" value="{{ field.label }}" required{% if draft.focused_index.as_ref() == Some(loop.index0) %} autofocus{% endif %}>
        </div>
        <div class="field">
          <label for="type-{{ loop.index }}">Kind</label>
          <select id="type-{{ loop.index }}" name="fieldTypes">{% call controls::options(request_type_form::list_field_types(field)) %}{% endcall %}</select>
        </div>
      </div>
      <div class="field field-options">
        <label for="options-{{ loop.index }}">Options, one a line</label>
        <textarea id="options-{{ loop.index }}" name="fieldOptions" rows="4">{{ field.options|join("\n") }}</textarea>
      </div>
      <div class="actions">
        <label class="choice"><input type="checkbox" name="requiredIndexes" value="{{ loop.index0 }}"{% if field.required %} checked{% endif %}>Required</label>
        {% if !loop.first %}<button class="secondary" name="moveUpIndex" value="{{ loop.index0 }}" formnovalidate>Move up</button>{% endif %}
        <button class="secondary" name="removeIndex" value="{{ loop.index0 }}" formnovalidate>Remove</button>
      </div>
    </div>
    {% endfor %}
  </section>
  <div class="actions">
    <button>Save</button>
    <button class="secondary" name="addField" value="true" formnovalidate>{% call controls::icon("add") %}{% endcall %}Add a field</button>
  </div>
</form>
{% endblock %}
