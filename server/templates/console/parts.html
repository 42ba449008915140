{% import "controls.html" as controls %}

{% macro navigation_link(path, icon_name, label, current_path) %}
<a href="{{ path }}"{% if path == current_path %} aria-current="page"{% endif %}>{% call controls::icon(icon_name) %}{% endcall %}{{ label }}</a>
{% endmacro %}

{% macro navigation(current_path) %}
{% call navigation_link("/console", "alert-circle", "Needs attention", current_path) %}{% endcall %}
{% call navigation_link("/console/people", "people", "People", current_path) %}{% endcall %}
{% call navigation_link("/console/request-types", "ticket", "Request types", current_path) %}{% endcall %}
{% call navigation_link("/console/workspace", "business", "Workspace", current_path) %}{% endcall %}
{% call navigation_link("/console/working-hours", "time", "Working hours", current_path) %}{% endcall %}
{% call navigation_link("/console/single-sign-on", "key", "Single sign-on", current_path) %}{% endcall %}
{% endmacro %}

{% macro back_link(path, label) %}
<a class="back-link" href="{{ path }}">{% call controls::icon("chevron-back") %}{% endcall %}{{ label }}</a>
{% endmacro %}

{% macro icon_circle(icon_name, tone) %}
<span class="circle tone-{{ tone }}">{% call controls::icon(icon_name) %}{% endcall %}</span>
{% endmacro %}

{% macro tile(count, label, tone) %}
<div class="tile{% if count > 0 %} tone-{{ tone }}{% endif %}"><dt>{{ label }}</dt><dd>{{ count }}</dd></div>
{% endmacro %}

{% macro empty_state(icon_name, heading, hint) %}
<div class="empty">
  {% call icon_circle(icon_name, "primary") %}{% endcall %}
  <h2>{{ heading }}</h2>
  <p class="lead">{{ hint }}</p>
</div>
{% endmacro %}

{# Shows nothing for no `titles`. #}
{% macro title_list(heading, titles, icon_name, tone, hint = "") %}
{% if !titles.is_empty() %}
<section>
  <h2 class="section-label">{{ heading }}</h2>
  {% if !hint.is_empty() %}<p class="hint">{{ hint }}</p>{% endif %}
  <ul class="rows">
    {% for title in titles.iter().take(25) %}
    <li class="row">{% call icon_circle(icon_name, tone) %}{% endcall %}<strong class="row-text">{{ title }}</strong></li>
    {% endfor %}
    {% if titles.len() > 25 %}<li class="row hint">And {{ titles.len() - 25 }} more</li>{% endif %}
  </ul>
</section>
{% endif %}
{% endmacro %}

{# The caller's content goes before the chevron. #}
{% macro person_row(person) %}
<li>
  <a class="row person" href="{{ labels::build_person_path(person) }}">
    <span class="circle tone-info" aria-hidden="true">{{ labels::build_initials(person.name) }}</span>
    <span class="row-text"><strong>{{ person.name }}</strong> <span class="hint">{{ person.email }}</span></span>
    {{ caller() }}
    <span class="role"><span class="chip">{{ labels::get_role_label(person.position.role) }}</span></span>
    {% call controls::icon("chevron-forward") %}{% endcall %}
  </a>
</li>
{% endmacro %}

{# A button that first explains what it does. #}
{% macro confirmation(label, explanation, action, confirm_label, name = "", value = "") %}
<details class="confirmation">
  <summary class="button secondary"><span class="while-closed">{{ label }}</span><span class="while-open">Cancel</span></summary>
  <form method="post" action="{{ action }}">
    <p>{{ explanation }}</p>
    <div class="actions"><button class="destructive"{% if !name.is_empty() %} name="{{ name }}" value="{{ value }}"{% endif %}>{{ confirm_label }}</button></div>
  </form>
</details>
{% endmacro %}

{% macro position_fields(fields, errors) %}
{% call controls::choice_group("role", "Role", "radio", fields.roles, errors) %}{% endcall %}
<div class="columns">
  {% call controls::input("team", "Team", fields.team, errors, required = false, list = "teams", hint = "Optional. A team sees each other’s tasks.") %}{% endcall %}
  {% call controls::select("managerEmail", "Manager", fields.managers, errors, hint = "Hears about blockers and late work.") %}{% endcall %}
</div>
<datalist id="teams">{% for team in fields.known_teams %}<option value="{{ team }}"></option>{% endfor %}</datalist>
{% endmacro %}
