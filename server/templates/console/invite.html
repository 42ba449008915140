{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Invite a person{% endblock %}
{% block navigation %}{% call parts::navigation("/console/people") %}{% endcall %}{% endblock %}
{% block page %}
{% call parts::back_link("/console/people", "People") %}{% endcall %}
<div class="heading">
  <div>
    <h1>Invite a person</h1>
    <p class="lead">{% if can_send_mail %}We mail them a link that works once.{% else %}You get a link to send them, which works once.{% endif %}</p>
  </div>
</div>
{% call controls::form_error(errors) %}{% endcall %}
<form class="card" method="post">
  <div class="columns">
    {% call controls::input("name", "Name", input.name, errors) %}{% endcall %}
    {% call controls::input("email", "Email", input.email, errors, kind = "email") %}{% endcall %}
  </div>
  {% call parts::position_fields(fields, errors) %}{% endcall %}
  <div class="actions"><button>{% if can_send_mail %}Send invitation{% else %}Create link{% endif %}</button></div>
</form>
{% endblock %}
