{% extends "base.html" %}
{% import "shop/macros.html" as macros with context %}
{% block title %}{{ shop.name }} · {{ shop.branch.name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/display.css" />
<meta name="robots" content="noindex" />
{% include "shop/refresh.html" %}
{% endblock %}
{% block body_class %}display{% endblock %}

{# A television cannot scroll, so the last tile counts the tickets that do not fit. #}
{% macro render_tiles(title, tickets, max_count=8) %}
{% set visible_count = max_count if tickets | length <= max_count else max_count - 1 %}
<h2>{{ title }}</h2>
<ul class="{{ 'single-row' if tickets | length <= max_count // 2 else '' }}">
  {% for ticket in tickets[:visible_count] %}
  <li class="{{ ticket.status }}"><b>{{ ticket.number }}</b><span>{{ caller(ticket) }}</span></li>
  {% else %}
  <li class="empty">{{ t("shop.display.nobody") }}</li>
  {% endfor %}
  {% if tickets[visible_count:] %}
  <li><b>+{{ tickets[visible_count:] | length }}</b></li>
  {% endif %}
</ul>
{% endmacro %}

{% block body %}
<header>
  {% if shop.logo_id %}
  <img class="logo" src="{{ shop.logo_path }}" alt="" />
  {% endif %}
  <h1>{{ self.title() }}</h1>
  <time>{{ shop.format_time(shop.now) }}</time>
</header>
<p class="notice warning" data-refresh-seconds="5" hidden>{{ t("shop.disconnected") }}</p>
{% if not queue.is_current %}
<p class="notice warning">{{ t("shop.wait_unknown") }}. {{ t("shop.stale") }}</p>
{% endif %}
<main>
  {% if queue.called %}
  <section class="headline called">
    <h2>{{ t("shop.display.calling") }}</h2>
    <strong>{{ queue.called[0].number }}</strong>
    <p>{{ shop.barber_names.get(queue.called[0].barber_id, "") }}</p>
    {% if queue.called[1:] %}
    <h2>{{ t("shop.display.also_calling", numbers=queue.called[1:] | join(", ", "number")) }}</h2>
    {% endif %}
  </section>
  {% else %}
  <section class="headline">
    <h2>{{ t("shop.walk_in") }}</h2>
    <p>{{ t("shop.closed_now") if shop.is_closed else macros.format_wait(queue.next_wait_minutes) }}</p>
  </section>
  {% endif %}
  <section>
    {% call(ticket) render_tiles(t("shop.status.in_service"), queue.in_service) %}
    {{ macros.format_barber(ticket.barber_id) }}
    {% endcall %}
    {% call(ticket) render_tiles(t("shop.display.next"), queue.waiting) %}
    {% set minutes = queue.wait_minutes.get(ticket.id) %}
    {% if minutes %}~{{ t("shop.minutes", minutes=minutes) }}{% elif minutes == 0 %}{{ t("shop.no_wait") }}{% endif %}
    {% endcall %}
  </section>
</main>
{% endblock %}
