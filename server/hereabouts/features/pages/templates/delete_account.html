{% extends "base.html" %}

{% macro describe_field() %}{% if message %} aria-invalid="true" aria-describedby="error"{% endif %}{% endmacro %}
{% macro draw_error() %}{% if message %}<p id="error" class="error" role="alert">{{ message }}</p>{% endif %}{% endmacro %}

{% block title %}Delete your account{% endblock %}

{% block main %}
{% if step == "email" %}
<h1>Delete your account</h1>
<p>This removes your profile, places, photos, saves, messages and any purchase, and can’t be undone. To keep a copy, export your data in the app’s Settings first. The <a href="{{ root_path }}/privacy">Privacy Policy</a> says what stays.</p>
<form method="post" action="{{ root_path }}/delete-account">
  <label for="email">Your account’s email address</label>
  <input id="email" name="email" type="email" autocomplete="email" required value="{{ email }}"{{ describe_field() }}>
  {{ draw_error() }}
  <button class="button primary">Email me a code</button>
</form>
{% elif step == "code" %}
<h1>Enter your code</h1>
<p>We sent six digits to <strong>{{ email }}</strong>. They work for 10 minutes.</p>
<form method="post" action="{{ root_path }}/delete-account/confirmation">
  <input name="email" type="hidden" value="{{ email }}">
  <label for="code">Code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required{{ describe_field() }}>
  {{ draw_error() }}
  <button class="button danger">Delete my account for good</button>
</form>
<a class="button" href="{{ root_path }}/delete-account">Start again</a>
{% elif step == "missing" %}
<h1>There is nothing to delete</h1>
<p>No account uses <strong>{{ email }}</strong>.</p>
<a class="button" href="{{ root_path }}/delete-account">Try another address</a>
{% elif step == "suspended" %}
<h1>This account is suspended</h1>
<p>Nobody can see it. To have its data deleted, write to us{% if contact_email %} at <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>{% endif %}.</p>
{% else %}
<h1>Your account is deleted</h1>
<p>The account of <strong>{{ email }}</strong> is gone, and it is signed out on every phone.</p>
{% endif %}
{% endblock %}
