{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Needs attention{% endblock %}
{% block navigation %}{% call parts::navigation("/console") %}{% endcall %}{% endblock %}
{% block page %}
{% let work_count = approval_titles.len() + request_titles.len() %}
<div class="heading">
  <div><h1>Needs attention</h1><p class="lead">What only an admin can put right.</p></div>
</div>
<dl class="tiles">
  {% call parts::tile(work_count, "Stuck work", "error") %}{% endcall %}
  {% call parts::tile(people_without_manager.len(), "Without a manager", "warning") %}{% endcall %}
  {% call parts::tile(self.count_failing_deliveries(), "Failing deliveries", "error") %}{% endcall %}
</dl>
{% if !session.workspace.mobile_enabled || is_only_person %}
<section>
  <h2 class="section-label">Set up</h2>
  <ul class="rows">
    {% if !session.workspace.mobile_enabled %}
    <li>
      <a class="row" href="/console/workspace">
        {% call parts::icon_circle("phone-portrait", "warning") %}{% endcall %}
        <span class="row-text"><strong>Mobile access is off</strong> <span class="hint">Nobody can use the app until you turn it on.</span></span>
        {% call controls::icon("chevron-forward") %}{% endcall %}
      </a>
    </li>
    {% endif %}
    {% if is_only_person %}
    <li>
      <a class="row" href="/console/people">
        {% call parts::icon_circle("people", "primary") %}{% endcall %}
        <span class="row-text"><strong>Bring in your colleagues</strong> <span class="hint">Invite them one by one, or import a spreadsheet.</span></span>
        {% call controls::icon("chevron-forward") %}{% endcall %}
      </a>
    </li>
    {% endif %}
  </ul>
</section>
{% else if work_count == 0 && people_without_manager.is_empty() && failing_deliveries.is_empty() %}
{% call parts::empty_state("checkmark-done", "Nothing needs you right now.", "Stuck work, people without a manager and failing deliveries will show up here.") %}{% endcall %}
{% endif %}
{% call parts::title_list("Approvals that nobody can decide", approval_titles, "shield-checkmark", "error", hint = "Give someone the approver role, then reassign these in the app.") %}{% endcall %}
{% call parts::title_list("Requests that nobody can handle", request_titles, "ticket", "error", hint = "Add someone to the team that handles them.") %}{% endcall %}
{% if !failing_deliveries.is_empty() %}
<section>
  <h2 class="section-label">Deliveries that keep failing</h2>
  <p class="hint">They are retried for a day. Pass the error to the person who runs this server.</p>
  <ul class="rows">
    {% for failure in failing_deliveries %}
    <li class="row">
      {% call parts::icon_circle("notifications-off", "error") %}{% endcall %}
      <span class="row-text">
        <strong>{% match failure.channel %}{% when Channel::Push %}Push alerts{% when Channel::Mail %}Mail{% endmatch %}: {{ failure.delivery_count }} waiting since {{ session.format_time(failure.oldest_created_at) }}</strong>
        <span class="hint">{{ failure.last_error }}</span>
      </span>
    </li>
    {% endfor %}
  </ul>
</section>
{% endif %}
{% if !people_without_manager.is_empty() %}
<section>
  <h2 class="section-label">People without a manager</h2>
  <p class="hint">Their blockers and late work go to every admin.</p>
  <ul class="rows">
    {% for person in people_without_manager.iter().take(VISIBLE_ROW_COUNT) %}
    {% call parts::person_row(person) %}{% endcall %}
    {% endfor %}
    {% if people_without_manager.len() > VISIBLE_ROW_COUNT %}
    <li class="row hint">And {{ people_without_manager.len() - VISIBLE_ROW_COUNT }} more. An import sets many managers at once.</li>
    {% endif %}
  </ul>
</section>
{% endif %}
{% endblock %}
