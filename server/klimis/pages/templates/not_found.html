{% extends "base.html" %}
{% block title %}{{ t("page.not_found.title") }}{% endblock %}
{% block content %}
<section class="card">
  <p>{{ t("page.not_found.remedy") }}</p>
</section>
{% endblock %}
