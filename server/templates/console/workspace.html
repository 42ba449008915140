{% extends "console/shell.html" %}
{% import "controls.html" as controls %}
{% import "console/parts.html" as parts %}
{% block title %}Workspace{% endblock %}
{% block navigation %}{% call parts::navigation("/console/workspace") %}{% endcall %}{% endblock %}
{% block page %}
<div class="heading">
  <div><h1>Workspace</h1><p class="lead">{{ session.workspace.domain }} · {{ session.workspace.plan }}</p></div>
</div>
{% call controls::form_error(errors) %}{% endcall %}
{% if session.workspace.mobile_enabled %}
<div class="card setting hero">
  {% call parts::icon_circle("phone-portrait", "primary") %}{% endcall %}
  <p class="row-text"><strong>Mobile access is on</strong> <span class="hint">Members can sign in to the app.</span></p>
  {% call parts::confirmation("Turn off…", "Everyone is blocked from the app at once, alerts stop, and phones delete their copy of this workspace. The console keeps working.", "/console/workspace/mobile-access", "Turn off mobile access", name = "mobileEnabled", value = "false") %}{% endcall %}
</div>
{% else %}
<form class="card setting" method="post" action="/console/workspace/mobile-access">
  {% call parts::icon_circle("phone-portrait", "warning") %}{% endcall %}
  <p class="row-text"><strong>Mobile access is off</strong> <span class="hint">Nobody can use the app in this workspace.</span></p>
  <button name="mobileEnabled" value="true">Turn on mobile access</button>
</form>
{% endif %}
<section>
  <h2 class="section-label">Details</h2>
  <form class="card" method="post" action="/console/workspace">
    {% call controls::input("name", "Name", details.name, errors) %}{% endcall %}
    <div class="columns">
      {% call controls::select("timeZone", "Time zone", self.list_time_zones(), errors, hint = "For routines and working hours.") %}{% endcall %}
      {% call controls::input("currency", "Currency", details.currency, errors, hint = "A three-letter code, suggested for new amounts.") %}{% endcall %}
    </div>
    <div class="actions"><button>Save details</button></div>
  </form>
</section>
<section>
  <h2 class="section-label">Automatic escalation</h2>
  <form class="card" method="post" action="/console/workspace/escalation">
    {% call controls::input("escalationDelayHours", "Hours past the deadline", escalation_delay_hours, errors, kind = "number", hint = "An approval this late goes to its owner’s manager, or to an admin.") %}{% endcall %}
    <div class="actions"><button>Save delay</button></div>
  </form>
</section>
{% endblock %}
