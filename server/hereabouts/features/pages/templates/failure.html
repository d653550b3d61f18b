{% extends "base.html" %}
{% block title %}Something went wrong{% endblock %}
{% block main %}
<div class="state">
  <h1>Something went wrong</h1>
  <p>The problem is on our side. Try again in a moment.</p>
</div>
{% endblock %}
