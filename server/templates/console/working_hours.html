{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Working hours{% endblock %}
{% block navigation %}{% call parts::navigation("/console/working-hours") %}{% endcall %}{% endblock %}
{% block page %}
<div class="heading">
  <div><h1>Working hours</h1><p class="lead">When the clock runs for service requests. Open requests keep their due times.</p></div>
</div>
{% call controls::form_error(errors) %}{% endcall %}
<form class="card" method="post" action="/console/working-hours">
  <fieldset>
    <legend>Count time</legend>
    <label class="choice"><input type="radio" name="isEnabled" value="false"{% if !form.is_enabled %} checked{% endif %}>Around the clock</label>
    <label class="choice"><input type="radio" name="isEnabled" value="true" id="working-hours-enabled"{% if form.is_enabled %} checked{% endif %}>Only in working hours</label>
  </fieldset>
  <div class="stack working-hours">
    {% call controls::choice_group("weekdays", "Working days", "checkbox", form.list_weekdays(), errors) %}{% endcall %}
    <div class="columns">
      {% call controls::input("startTime", "Start", form.start_time, errors, kind = "time", required = false, hint = format!("In {} time.", self.session.workspace.time_zone)) %}{% endcall %}
      {% call controls::input("endTime", "End", form.end_time, errors, kind = "time", required = false, hint = "Midnight is the end of the day.") %}{% endcall %}
    </div>
    <div class="field">
      <label for="holidays">Holidays</label>
      <textarea {% call controls::field_state("holidays", errors) %}{% endcall %} rows="5">{{ form.holidays }}</textarea>
      {% call controls::field_description("holidays", errors, "One date a line, like 2027-12-25.") %}{% endcall %}
    </div>
  </div>
  <div class="actions"><button>Save</button></div>
</form>
{% endblock %}
