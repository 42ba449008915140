{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}{{ person.name }}{% endblock %}
{% block navigation %}{% call parts::navigation("/console/people") %}{% endcall %}{% endblock %}
{% block page %}
{% call parts::back_link("/console/people", "People") %}{% endcall %}
<div class="heading">
  <span class="circle large tone-info" aria-hidden="true">{{ labels::build_initials(person.name) }}</span>
  <div><h1>{{ person.name }}</h1><p class="lead">{{ person.email }}</p></div>
</div>
{% call controls::form_error(errors) %}{% endcall %}
{% if person.status == PersonStatus::Deactivated %}
<form class="card setting" method="post" action="/console/people/{{ person.id }}/reactivation">
  {% call parts::icon_circle("person-remove", "error") %}{% endcall %}
  <p class="row-text"><strong>Deactivated</strong> <span class="hint">They can’t sign in to this workspace. Their name stays in history. Their role was {{ labels::get_role_label(person.position.role) }}.</span></p>
  <button>Reactivate</button>
</form>
{% else %}
<form class="card" method="post" action="/console/people/{{ person.id }}">
  {% if open_approval_count > 0 %}
  <p class="notice tone-info">{% call controls::icon("shield-checkmark") %}{% endcall %}They hold {{ open_approval_count }} open approval{{ open_approval_count|pluralize }}. If they may no longer decide, these go to their manager or another approver.</p>
  {% endif %}
  {% call parts::position_fields(fields, errors) %}{% endcall %}
  {% call controls::choice_group("permissions", "Extra permissions", "checkbox", permissions, errors, hint = "On top of those that the role gives.") %}{% endcall %}
  <div class="actions"><button>Save</button></div>
</form>
<section>
  <h2 class="section-label">Access</h2>
  <div class="rows">
    <div class="row setting">
      {% call parts::icon_circle("shield-checkmark", "primary") %}{% endcall %}
      <p class="row-text">
        <strong>Two-step verification is {% if has_mfa %}on{% else %}off{% endif %}</strong>
        <span class="hint">
          {% if !has_mfa %}They can turn it on in the app’s settings.
          {% else if has_other_workspace %}Their account is in another workspace too, so only the person who runs this server can reset it.
          {% else %}Reset it if they lost their phone and their recovery codes.{% endif %}
        </span>
      </p>
      {% if has_mfa && !has_other_workspace %}
      {% call parts::confirmation("Reset…", "Their password alone will then sign them in. Make sure that it’s really them asking.", format!("/console/people/{}/mfa-reset", self.person.id), "Reset two-step verification") %}{% endcall %}
      {% endif %}
    </div>
    <div class="row setting">
      {% call parts::icon_circle("person-remove", "error") %}{% endcall %}
      <p class="row-text"><strong>Leaving?</strong> <span class="hint">See their open work and choose who takes it over.</span></p>
      <a class="button destructive" href="/console/people/{{ person.id }}/deactivation">Deactivate…</a>
    </div>
  </div>
</section>
{% endif %}
{% endblock %}
