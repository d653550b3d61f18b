<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex, nofollow">
<meta name="referrer" content="no-referrer">
<title>{% block title %}{% endblock %} · Hereabouts</title>
<link rel="icon" href="{{ root_path }}/static/icon.png">
<link rel="stylesheet" href="{{ root_path }}/static/page.css">
{% block head %}{% endblock %}
</head>
<body>
<header>
  <span class="brand"><img src="{{ root_path }}/static/icon.png" alt="">Hereabouts</span>
  {% if app_store_url or play_store_url %}
  <a class="chip" href="#stores">Get the app</a>
  {% endif %}
</header>
<main>
{% block main %}{% endblock %}
</main>
<footer>
  {% if app_store_url or play_store_url %}
  <section id="stores" aria-labelledby="stores-heading">
    <h2 id="stores-heading">Don’t have the app yet?</h2>
    <p>{% block install_hint %}Hereabouts is free to join and has no ads.{% endblock %}</p>
    <div class="actions">
      {% if app_store_url %}<a class="button" href="{{ app_store_url }}">App Store</a>{% endif %}
      {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Google Play</a>{% endif %}
    </div>
  </section>
  {% endif %}
  <nav aria-label="About Hereabouts">
    <a href="{{ root_path }}/terms">Terms</a>
    <a href="{{ root_path }}/privacy">Privacy</a>
    <a href="{{ root_path }}/delete-account">Delete account</a>
    {% if contact_email %}<a href="mailto:{{ contact_email }}">Contact</a>{% endif %}
  </nav>
</footer>
</body>
</html>
