{% macro format_day(day) -%}
{{ t("shop.weekday.%d" % day.isoweekday()) }}, {{ day.day }} {{ t("shop.month.%d" % day.month) }}
{%- endmacro %}

{% macro format_price(services) -%}
{% set price = "Rp" ~ services | sum("price") | number %}
{{- t("shop.price_from", price=price) if services | selectattr("is_minimum_price") | list else price }}
{%- endmacro %}

{% macro describe_services(services) -%}
{% set minutes = services | sum("duration_min") %}
{% if minutes %}{{ t("shop.minutes", minutes=minutes) }} · {% endif %}{{ format_price(services) }}
{%- endmacro %}

{% macro format_barber(barber_id) -%}
{{ shop.barber_names.get(barber_id) or t("shop.any_barber") }}
{%- endmacro %}

{% macro format_wait(minutes) -%}
{% if minutes is none %}
{{- t("shop.wait_unknown") -}}
{% elif minutes == 0 %}
{{- t("shop.no_wait") -}}
{% else %}
{{- t("shop.wait", minutes=minutes) -}}
{% endif %}
{%- endmacro %}

{% macro format_zone() %}{{ shop.localize_time(shop.now).tzname() }}{% endmacro %}
