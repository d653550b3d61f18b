{% extends "base.html" %}
{% from "icons.html" import draw_icon %}
{% set inviter = content.inviter %}
{% set places = content.places %}
{% set is_single_place = content.target_type in ("place", "meetup") %}
{% set cover_key = places | map(attribute="photo_key") | select | first | default(none) %}
{% set description = inviter.display_name ~ " " ~ text.predicate ~ ". " ~ text.summary %}

{% macro build_photo_path(key, size) %}{{ root_path }}{{ link_path }}/photos/{{ key }}?size={{ size }}{% endmacro %}
{% macro build_directions_url(place) %}{{ directions_url }}{{ "%.6f,%.6f" | format(place.lat, place.lng) }}{% endmacro %}

{% macro draw_place_row(place) %}
<li class="row">
  {% if place.photo_key %}
  <img class="thumbnail" src="{{ build_photo_path(place.photo_key, 'small') }}" alt="" loading="lazy">
  {% else %}
  <span class="thumbnail tile">{{ draw_icon("marker") }}</span>
  {% endif %}
  <div>
    <strong dir="auto">{{ place.title }}</strong>
    <p>{{ formats.CATEGORY_LABELS[place.category] }} · {{ "stay " ~ formats.format_duration(place.stay_min) if place.stay_min else place.city_name }}</p>
  </div>
  <a class="round" href="{{ build_directions_url(place) }}" aria-label="Directions to {{ place.title }}">{{ draw_icon("directions") }}</a>
</li>
{% endmacro %}

{% block title %}{{ text.title }}{% endblock %}

{% block head %}
<meta name="description" content="{{ description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Hereabouts">
<meta property="og:title" content="{{ text.title }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ url }}">
{% if cover_key or inviter.photo_key %}
{# WhatsApp shows no preview image above 600 kB. #}
<meta property="og:image" content="{{ url }}/photos/{{ cover_key or inviter.photo_key }}?size=medium">
{% else %}
<meta property="og:image" content="{{ public_url }}/static/icon.png">
{% endif %}
<meta name="twitter:card" content="{{ 'summary_large_image' if cover_key else 'summary' }}">
{% endblock %}

{% block main %}
<div class="cover{{ '' if cover_key else ' plain' }}">
  {% if cover_key %}<img class="photo" src="{{ build_photo_path(cover_key, 'large') }}" alt="">{% endif %}
  <p class="inviter">
    {% if inviter.photo_key %}
    <img class="avatar" src="{{ build_photo_path(inviter.photo_key, 'small') }}" alt="">
    {% else %}
    <svg class="avatar" viewBox="0 0 32 32" aria-hidden="true"><circle cx="16" cy="16" r="16" fill="{{ inviter.color }}"/><text x="16" y="21">{{ inviter.display_name[:1] | upper }}</text></svg>
    {% endif %}
    <span><bdi>{{ inviter.display_name }}</bdi> {{ text.predicate }}</span>
  </p>
  <div class="caption">
    <h1 dir="auto">{{ text.title }}</h1>
    {% if not is_single_place %}<p>{{ text.summary }}</p>{% endif %}
  </div>
</div>

{% if text.notice %}<p class="notice">{{ text.notice }}</p>{% endif %}

{% if is_single_place %}
{% set place = places[0] %}
<ul>
  {% if content.schedule %}
  {% set date, hours = formats.format_schedule(content.schedule, city_name=place.city_name, now=now) %}
  <li class="row">
    <span class="tile violet">{{ draw_icon("calendar") }}</span>
    <div><strong><time datetime="{{ content.schedule.starts_at.isoformat() }}">{{ date }}</time></strong><p>{{ hours }}</p></div>
  </li>
  {% endif %}
  <li class="row">
    <span class="tile">{{ draw_icon("marker") }}</span>
    <div><strong dir="auto">{{ place.title if content.schedule else formats.CATEGORY_LABELS[place.category] }}</strong><p>{{ place.city_name }}</p></div>
  </li>
</ul>
<div class="actions">
  {% if content.schedule and not text.notice %}
  <a class="button primary" href="{{ root_path }}{{ link_path }}/meetup.ics">{{ draw_icon("calendar") }}Add to calendar</a>
  {% endif %}
  <a class="button{{ '' if content.schedule else ' primary' }}" href="{{ build_directions_url(place) }}">{{ draw_icon("directions") }}Directions</a>
</div>
{% endif %}

<section class="card">
  <h2>{{ text.prompt }}</h2>
  <p>Hereabouts is free to join and has no ads.</p>
  {# A universal link does not open the app from a page of its own domain. #}
  <a class="button branded" href="hereabouts:/{{ link_path }}">Open in Hereabouts</a>
</section>

{% if content.target_type == "plan" %}
{% for day_number, stops in places | groupby("day_number") %}
<section>
  <h2>Day {{ day_number }}</h2>
  <ol>{% for stop in stops %}{{ draw_place_row(stop) }}{% endfor %}</ol>
</section>
{% endfor %}
{% elif places and not is_single_place %}
<section>
  <h2>{{ "Most voted" if content.target_type == "list" else "Most loved" }}</h2>
  <ol>{% for place in places %}{{ draw_place_row(place) }}{% endfor %}</ol>
  {% if content.place_count > places | length %}
  <p>And {{ formats.format_count(content.place_count - places | length, "more place") }} in the app.</p>
  {% endif %}
</section>
{% endif %}
{% endblock %}

{% block install_hint %}Install it, then open this link again.{% endblock %}
