{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}{{ invitation.name }}{% endblock %}
{% block navigation %}{% call parts::navigation("/console/people") %}{% endcall %}{% endblock %}
{% block page %}
{% call parts::back_link("/console/people?status=invited", "Invited people") %}{% endcall %}
<div class="heading">
  <span class="circle large tone-info" aria-hidden="true">{{ labels::build_initials(invitation.name) }}</span>
  <div><h1>{{ invitation.name }}</h1><p class="lead">{{ invitation.email }}</p></div>
</div>
{% if is_expired %}
<p class="notice tone-warning">{% call controls::icon("time") %}{% endcall %}This invitation has expired. Make a new link below.</p>
{% else if let Some(link) = link %}
<section class="card stack">
  <div><h2>Send them this link</h2><p class="hint">Anyone who has it can join as them, so send it privately. Click it to select it.</p></div>
  <code class="copyable">{{ link }}</code>
</section>
{% else %}
<p class="notice tone-info">{% call controls::icon("mail-open") %}{% endcall %}Their link goes by mail. They are a member once they accept.</p>
{% endif %}
<dl class="card facts">
  <div><dt>Role</dt><dd>{{ labels::get_role_label(invitation.role) }}</dd></div>
  <div><dt>Team</dt><dd>{{ invitation.team.as_deref().unwrap_or("None") }}</dd></div>
  <div><dt>Manager</dt><dd>{{ invitation.manager_email.as_deref().unwrap_or("None") }}</dd></div>
  <div><dt>{% if is_expired %}Expired{% else %}Expires{% endif %}</dt><dd>{{ session.format_time(invitation.expires_at) }}</dd></div>
</dl>
<div class="rows">
  <form class="row setting" method="post" action="/console/invitations/{{ invitation.id }}/renewal">
    <p class="row-text"><strong>Link lost or expired?</strong> <span class="hint">A new link ends the old one.</span></p>
    <button class="secondary">{% if link.is_some() %}Make a new link{% else %}Mail a new link{% endif %}</button>
  </form>
  <div class="row setting">
    <p class="row-text"><strong>Not joining after all?</strong> <span class="hint">You can invite them again later.</span></p>
    {% call parts::confirmation("Revoke…", "Their link stops working, and anyone who was to report to them has no manager.", format!("/console/invitations/{}/revocation", self.invitation.id), "Revoke invitation") %}{% endcall %}
  </div>
</div>
{% endblock %}
