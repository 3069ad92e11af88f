{% extends "shop/layout.html" %}
{% import "shop/macros.html" as macros with context %}
{% set ticket = queue.own_ticket %}
{% set steps = ["waiting", "called", "in_service"] %}
{% set is_finished = ticket and ticket.status not in steps %}
{% block head %}
{{ super() }}
<meta name="robots" content="noindex" />
{% if not is_finished %}{% include "shop/refresh.html" %}{% endif %}
{% endblock %}

{% block content %}
{% if not is_finished %}
<p class="notice warning" data-refresh-seconds="{{ 60 if queue.is_own_turn_distant else 20 }}" hidden>{{ t("shop.disconnected") }}</p>
{% endif %}

{% if not ticket %}
<section class="card pass">
  <h2>{{ t("shop.wait_unknown") }}</h2>
  <p>{{ t("shop.ticket.not_received") }}</p>
</section>
{% else %}
<section class="card pass {{ ticket.status }}">
  <h3>{{ t("shop.ticket.number") }}</h3>
  <strong>{{ ticket.number }}</strong>
  {% if ticket.status == "waiting" %}
  <h2>{{ macros.format_wait(queue.wait_minutes.get(ticket.id)) }}</h2>
  {% if not queue.is_current %}
  <p>{{ t("shop.stale") }}</p>
  {% elif ticket in queue.waiting %}
  {% set ahead_count = queue.count_tickets_ahead(ticket) %}
  <p>{{ t("shop.ticket.ahead", count=ahead_count) if ahead_count else t("shop.ticket.first") }}</p>
  {% endif %}
  {% else %}
  <h2>{{ t("shop.ticket." ~ ticket.status) }}</h2>
  {% endif %}
  {% if not is_finished %}
  {% if ticket.barber_id in shop.barber_names %}
  <p>{{ t("shop.with_barber", name=shop.barber_names[ticket.barber_id]) }}</p>
  {% endif %}
  <ol class="steps">
    {% for step in steps %}
    <li class="{{ 'reached' if loop.index0 <= steps.index(ticket.status) else '' }}"{% if step == ticket.status %} aria-current="step"{% endif %}>
      {{ t("shop.status." ~ step) }}
    </li>
    {% endfor %}
  </ol>
  {% endif %}
</section>
{% endif %}

{% if not is_finished %}
{% if ticket and queue.is_current and queue.in_service %}
<h3>{{ t("shop.now_serving") }}</h3>
<ul class="chairs">
  {% for served_ticket in queue.in_service %}
  <li class="card"><b>{{ served_ticket.number }}</b>{{ macros.format_barber(served_ticket.barber_id) }}</li>
  {% endfor %}
</ul>
{% endif %}
<p class="meta">{{ t("shop.updated_at", time=shop.format_time(shop.now), zone=macros.format_zone()) }}</p>
{% endif %}
{% endblock %}
