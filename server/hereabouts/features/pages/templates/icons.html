{% macro draw_icon(name) %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
{%- if name == "calendar" -%}
<rect x="3" y="5" width="18" height="16" rx="3"/><path d="M3 10h18M8 3v4M16 3v4M8 14h.01M12 14h.01M16 14h.01M8 17.5h.01M12 17.5h.01"/>
{%- elif name == "marker" -%}
<path d="M12 21.5s7-7 7-12a7 7 0 0 0-14 0c0 5 7 12 7 12z"/><circle cx="12" cy="9.5" r="2.5"/>
{%- elif name == "directions" -%}
<path d="M20.5 3.5 3.5 11l9 .5.5 9z"/>
{%- elif name == "link" -%}
<path d="M9.5 7H7a5 5 0 0 0 0 10h2.5M14.5 7H17a5 5 0 0 1 0 10h-2.5M8 12h8"/>
{%- endif -%}
</svg>
{% endmacro %}
