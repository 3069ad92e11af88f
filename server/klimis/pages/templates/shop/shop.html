{% extends "shop/layout.html" %}
{% import "shop/macros.html" as macros with context %}
{% block language_link %}{{ form.build_link(other_language) }}{% endblock %}

{% block summary %}
<section class="walk-in">
  <p>
    {{ t("shop.walk_in") }}
    <strong>{{ t("shop.closed_now") if shop.is_closed else macros.format_wait(queue.next_wait_minutes) }}</strong>
  </p>
  {% if queue.is_current and not shop.is_closed %}
  <b>{{ t("shop.waiting_count", count=queue.waiting | length) }}</b>
  {% endif %}
</section>
{% endblock %}

{% block content %}
{% if form.services %}
{% include "shop/booking_form.html" %}
{% else %}
<h2>{{ t("shop.book" if shop.takes_bookings else "shop.prices") }}</h2>
{% if "form" in errors %}
<p class="notice danger" role="alert">{{ errors.form }}</p>
{% endif %}
<section class="card rows">
  {% for item in form.menu %}
  {% if shop.takes_bookings %}
  <a class="row" href="{{ form.build_link(language, service=[item.id]) }}#book">
    <span><b>{{ item.name }}</b><small>{{ macros.describe_services([item]) }}</small></span>
    <span class="row-action">{{ t("shop.choose") }}</span>
  </a>
  {% else %}
  <p class="row">
    <span>
      <b>{{ item.name }}</b>
      {% if item.duration_min %}<small>{{ t("shop.minutes", minutes=item.duration_min) }}</small>{% endif %}
    </span>
    <b>{{ macros.format_price([item]) }}</b>
  </p>
  {% endif %}
  {% else %}
  <p class="row">{{ t("shop.no_services") }}</p>
  {% endfor %}
</section>
{% endif %}

{% if shop.schedule.periods %}
<h2>{{ t("shop.hours") }} · {{ macros.format_zone() }}</h2>
<section class="card hours">
  {% for weekday in range(1, 8) %}
  <p{% if weekday == shop.today.isoweekday() %} aria-current="date"{% endif %}>
    <span>{{ t("shop.weekday.%d" % weekday) }}</span>
    <span>
      {% for period in shop.list_periods(weekday) %}
      <span>{{ period.opens_at }} – {{ period.closes_at }}</span>
      {% else %}
      {{ t("shop.closed") }}
      {% endfor %}
    </span>
  </p>
  {% endfor %}
</section>
{% endif %}
{% endblock %}
