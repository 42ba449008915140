{# Form controls. `errors` is a `pages::FormErrors`, and `name` is the field's camelCase name. #}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/assets/icons.svg#{{ name }}"></use></svg>
{%- endmacro %}

{% macro form_error(errors) %}
{% if let Some(message) = errors.get_summary() %}
<p class="notice tone-error" role="alert">{% call icon("alert-circle") %}{% endcall %}{{ message }}</p>
{% endif %}
{% endmacro %}

{% macro field_state(name, errors) -%}
id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-description"
{%- if errors.get_message(name).is_some() %} aria-invalid="true"{% endif %}
{%- endmacro %}

{% macro field_description(name, errors, hint) %}
{% if let Some(message) = errors.get_message(name) %}
<p class="field-error" id="{{ name }}-description">{% call icon("alert-circle") %}{% endcall %}{{ message }}</p>
{% else %}
<p class="hint" id="{{ name }}-description"{% if hint.is_empty() %} hidden{% endif %}>{{ hint }}</p>
{% endif %}
{% endmacro %}

{% macro input(name, label, value, errors, kind = "text", autocomplete = "off", hint = "", required = true, list = "") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input {% call field_state(name, errors) %}{% endcall %} type="{{ kind }}" value="{{ value }}" autocomplete="{{ autocomplete }}"
    {%- if required %} required{% endif %}{% if !list.is_empty() %} list="{{ list }}"{% endif %}>
  {% call field_description(name, errors, hint) %}{% endcall %}
</div>
{% endmacro %}

{# `choices` have a `value`, a `label`, a `hint` and `is_selected`. #}
{% macro options(choices) %}
{% for choice in choices %}<option value="{{ choice.value }}"{% if choice.is_selected %} selected{% endif %}>{{ choice.label }}</option>{% endfor %}
{% endmacro %}

{% macro select(name, label, choices, errors, hint = "") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <select {% call field_state(name, errors) %}{% endcall %}>{% call options(choices) %}{% endcall %}</select>
  {% call field_description(name, errors, hint) %}{% endcall %}
</div>
{% endmacro %}

{# `kind` is "radio" or "checkbox". #}
{% macro choice_group(name, label, kind, choices, errors, hint = "") %}
<fieldset aria-describedby="{{ name }}-description">
  <legend>{{ label }}</legend>
  {% call field_description(name, errors, hint) %}{% endcall %}
  <div class="choices choices-{{ name }}">
    {% for choice in choices %}
    <label class="choice">
      <input type="{{ kind }}" name="{{ name }}" value="{{ choice.value }}"{% if choice.is_selected %} checked{% endif %}>
      <span>{{ choice.label }}{% if !choice.hint.is_empty() %} <span class="hint">{{ choice.hint }}</span>{% endif %}</span>
    </label>
    {% endfor %}
  </div>
</fieldset>
{% endmacro %}
