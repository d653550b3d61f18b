{% extends "base.html" %}
{% from "icons.html" import draw_icon %}
{% block title %}Link not available{% endblock %}
{% block main %}
<div class="state">
  <span class="tile">{{ draw_icon("link") }}</span>
  <h1>This link is not available</h1>
  <p>It may be incomplete or turned off, or what it showed is gone. Ask for a new one.</p>
</div>
{% endblock %}
