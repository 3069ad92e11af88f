{% extends "base.html" %}
{% block title %}{{ t("page.deletion_cancelled.title") }}{% endblock %}
{% block content %}
<section class="card">
  <p class="notice success">{{ t("page.deletion_cancelled.result") }}</p>
  {% if has_account %}
  <p>{{ t("page.deletion_cancelled.sign_in") }}</p>
  {% else %}
  <p>{{ t("page.deletion_cancelled.accept_invitation") }}</p>
  {% endif %}
</section>
{% endblock %}
