{% extends "layout.html" %}
{% block title %}Single sign-on{% endblock %}
{% block head %}<meta http-equiv="refresh" content="0; url={{ provider_url }}">{% endblock %}
{% block content %}
<h1>Single sign-on</h1>
<p class="lead">Taking you to your company’s sign-in page.</p>
<a class="button" href="{{ provider_url }}">Continue</a>
{% endblock %}
