{% extends "base.html" %}
{% block title %}{{ shop.name }} · {{ shop.branch.name }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/shop.css" />
{% endblock %}
{% block body_class %}shop{% endblock %}
{% block body %}
{% set other_language = "en" if language == "id" else "id" %}
<header>
  <div class="column">
    <a class="identity" href="{{ shop.path }}?lang={{ language }}">
      {% if shop.logo_id %}
      <img class="logo" src="{{ shop.logo_path }}" alt="" />
      {% else %}
      <span class="avatar" aria-hidden="true">{{ shop.initials }}</span>
      {% endif %}
      <div>
        <h1>{{ shop.name }}</h1>
        <p>
          {{ shop.branch.address or shop.branch.name }}
          {% if shop.closes_at and (shop.closes_at - shop.now).days < 1 %}
          · {{ t("shop.open_until", time=shop.format_time(shop.closes_at)) }}
          {% endif %}
        </p>
      </div>
    </a>
    {% block summary %}{% endblock %}
  </div>
</header>
<main class="column">{% block content %}{% endblock %}</main>
<footer class="column">
  <a href="{% block language_link scoped %}?lang={{ other_language }}{% endblock %}" lang="{{ other_language }}">
    {{ t("shop.other_language") }}
  </a>
  <a href="/privacy?lang={{ language }}">{{ t("page.privacy") }}</a>
</footer>
{% endblock %}
