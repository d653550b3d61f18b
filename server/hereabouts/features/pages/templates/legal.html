{% extends "base.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block main %}
<h1>{{ document.title }}</h1>
<p class="lead">{{ document.summary }}</p>
{% for section in document.sections %}
<section>
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</section>
{% endfor %}
{% endblock %}
