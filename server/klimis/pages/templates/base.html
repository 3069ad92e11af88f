<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#3B45B8" />
    <title>{% block title %}{% endblock %} · Klimis</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/pages.css" />
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    {% block body %}
    <header>
      <div class="column">
        <div class="brand">
          <img src="/static/logo.svg" alt="" width="36" height="36" />
          <span>Klimis</span>
          {% if language == "id" %}
          <a href="?lang=en" lang="en">English</a>
          {% else %}
          <a href="?lang=id" lang="id">Bahasa Indonesia</a>
          {% endif %}
        </div>
        <h1>{{ self.title() }}</h1>
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
    <footer class="column">
      <a href="/privacy?lang={{ language }}">{{ t("page.privacy") }}</a>
      <a href="/account-deletion?lang={{ language }}">{{ t("page.account_deletion") }}</a>
    </footer>
    {% endblock %}
  </body>
</html>
