{% extends "layout.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<h1>{{ heading }}</h1>
<p class="lead">{{ message }}</p>
{% endblock %}
