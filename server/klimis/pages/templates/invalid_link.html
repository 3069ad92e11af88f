{% extends "base.html" %}
{% block title %}{{ t("page.invalid_link.title") }}{% endblock %}
{% block content %}
<section class="card">
  <p>{{ t("page.invalid_link.cause") }}</p>
  <p>{{ t("page.invalid_link.remedy") }}</p>
</section>
{% endblock %}
