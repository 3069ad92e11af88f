{% extends "shop/layout.html" %}
{% import "shop/macros.html" as macros with context %}
{% block head %}
{{ super() }}
<meta name="robots" content="noindex" />
{% endblock %}

{% block content %}
<section class="card pass {{ booking.status }}">
  <h2 class="status">{{ t("shop.booking." ~ booking.status) }}</h2>
  <strong class="time">{{ shop.format_time(booking.starts_at) }}</strong>
  <h2>{{ macros.format_day(shop.localize_time(booking.starts_at)) }} · {{ macros.format_zone() }}</h2>
  {% if booking.barber_id in shop.barber_names %}
  <p>{{ t("shop.with_barber", name=shop.barber_names[booking.barber_id]) }}</p>
  {% endif %}
</section>
{% if services %}
<section class="card rows">
  {% for item in services %}
  <p class="row"><b>{{ item.name }}</b><span>{{ macros.describe_services([item]) }}</span></p>
  {% endfor %}
</section>
{% endif %}

{% if can_cancel %}
<p class="notice">{{ t("shop.booking.keep_link") }}</p>
<details class="card rows">
  <summary class="row cancellation">{{ t("shop.booking.cancel") }}</summary>
  <form class="options" method="post">
    <p class="row">{{ t("shop.booking.cancel_effect") }}</p>
    <button class="danger">{{ t("shop.booking.cancel_confirm") }}</button>
  </form>
</details>
{% elif shop.takes_bookings %}
<a class="button" href="{{ shop.path }}?lang={{ language }}">{{ t("shop.booking.book_again") }}</a>
{% endif %}
{% endblock %}
