{% extends "base.html" %}
{% block title %}{{ t("page.cancel_deletion.title") }}{% endblock %}
{% block head %}<meta name="robots" content="noindex" />{% endblock %}
{% block content %}
<form class="card" method="post">
  <h2>{{ deletion.business_name }}</h2>
  <p class="notice warning">{{ t("page.cancel_deletion.deadline", deadline=deletion.deadline) }}</p>
  <p>{{ t("page.cancel_deletion.effect") }}</p>
  <button type="submit">{{ t("page.cancel_deletion.submit") }}</button>
  <p class="meta">{{ t("page.cancel_deletion.alternative") }}</p>
</form>
{% endblock %}
