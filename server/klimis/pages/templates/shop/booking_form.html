{% import "shop/macros.html" as macros with context %}

{% macro render_field(name, type, autocomplete) %}
<label class="field">
  {{ t("shop.field." ~ name) }}
  <input
    name="{{ name }}"
    type="{{ type }}"
    autocomplete="{{ autocomplete }}"
    value="{{ entered_values.get(name, '') }}"
    maxlength="100"
    required
    {% if name in errors %}aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}
  />
</label>
{% if name in errors %}
<p class="field-error" id="{{ name }}-error" role="alert">{{ errors[name] }}</p>
{% endif %}
{% endmacro %}

<h2 id="book">{{ t("shop.book") }}</h2>
{% if "form" in errors %}
<p class="notice danger" role="alert">{{ errors.form }}</p>
{% endif %}

<section class="card rows">
  <details>
    <summary class="row">
      <span class="tile scissors" aria-hidden="true"></span>
      <span class="row-text">
        <b>{{ form.services | join(", ", "name") }}</b>
        <small>{{ macros.describe_services(form.services) }}</small>
      </span>
      <span class="row-action">{{ t("shop.change") }}</span>
    </summary>
    <form class="options" action="#book">
      {% for item in form.menu %}
      <label class="row">
        <span><b>{{ item.name }}</b><small>{{ macros.describe_services([item]) }}</small></span>
        <input type="checkbox" name="service" value="{{ item.id }}" {{ "checked" if item in form.services else "" }} />
      </label>
      {% endfor %}
      <input type="hidden" name="barber" value="{{ form.barber_id or '' }}" />
      <input type="hidden" name="date" value="{{ form.day }}" />
      <input type="hidden" name="lang" value="{{ language }}" />
      <button class="soft">{{ t("shop.show_times") }}</button>
    </form>
  </details>
  <details>
    <summary class="row">
      {% if form.barber_id %}
      <span class="tile initial" aria-hidden="true">{{ shop.barber_names[form.barber_id][0] | upper }}</span>
      {% else %}
      <span class="tile people" aria-hidden="true"></span>
      {% endif %}
      <span class="row-text"><b>{{ macros.format_barber(form.barber_id) }}</b><small>{{ t("shop.barber") }}</small></span>
      <span class="row-action">{{ t("shop.change") }}</span>
    </summary>
    <nav class="barbers" aria-label="{{ t('shop.barber') }}">
      {% for barber_id in [none] + shop.barber_names | list %}
      <a class="chip" href="{{ form.build_link(language, barber=barber_id) }}#book" aria-current="{{ (barber_id == form.barber_id) | lower }}">
        {{ macros.format_barber(barber_id) }}
      </a>
      {% endfor %}
    </nav>
  </details>
</section>

<div class="week">
  <h3>{{ macros.format_day(form.day) }}</h3>
  {% for offset, symbol, label in [(-1, "‹", "shop.earlier_days"), (1, "›", "shop.later_days")] if form.list_week(offset) %}
  <a href="{{ form.build_link(language, date=form.list_week(offset)[0]) }}#book" aria-label="{{ t(label) }}" rel="nofollow">{{ symbol }}</a>
  {% endfor %}
</div>
<nav class="days" aria-label="{{ t('shop.day') }}">
  {% for day in form.list_week() %}
  <a class="chip" href="{{ form.build_link(language, date=day) }}#book" aria-label="{{ macros.format_day(day) }}" aria-current="{{ (day == form.day) | lower }}" rel="nofollow">
    {{ t("shop.weekday.%d" % day.isoweekday())[:3] }}<b>{{ day.day }}</b>
  </a>
  {% endfor %}
</nav>

{% if form.free_times %}
<form class="booking" method="post" action="{{ form.build_link(language) }}">
  <fieldset>
    <legend>{{ t("shop.free_times") }} · {{ macros.format_zone() }}</legend>
    <div class="times">
      {% for time in form.free_times %}
      <label>
        <input type="radio" name="startsAt" value="{{ time.isoformat() }}" required {{ "checked" if time.isoformat() == entered_values.get("startsAt") else "" }} />
        {% set calendar_day = shop.localize_time(time).date() %}
        <span class="chip">
          <time>{{ shop.format_time(time) }}</time>
          {% if calendar_day != form.day %}<small>{{ t("shop.weekday.%d" % calendar_day.isoweekday()) }}</small>{% endif %}
        </span>
      </label>
      {% endfor %}
    </div>
  </fieldset>
  {{ render_field("name", "text", "name") }}
  {{ render_field("phone", "tel", "tel") }}
  {% for service in form.services %}
  <input type="hidden" name="serviceIds" value="{{ service.id }}" />
  {% endfor %}
  {% if form.barber_id %}
  <input type="hidden" name="barberId" value="{{ form.barber_id }}" />
  {% endif %}
  <input type="hidden" name="nonce" value="{{ nonce }}" />
  <button>{{ t("shop.submit") }}</button>
  <p class="meta">{{ t("shop.data_use") }}</p>
</form>
{% else %}
<p class="notice">{{ t("shop.no_free_times" if shop.list_periods(form.day.isoweekday()) else "shop.closed_that_day") }}</p>
{% endif %}
