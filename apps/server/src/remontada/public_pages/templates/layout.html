<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title required %}{% endblock %} · Remontada</title>
    {# Chat apps show these beside a pasted link. #}
    <meta property="og:site_name" content="Remontada">
    <meta property="og:title" content="{{ self.title() }}">
    <meta property="og:description" content="{% block description %}{{ translate("tagline") }}{% endblock %}">
    <link rel="icon" href="/page-assets/ball.svg">
    <link rel="stylesheet" href="/page-assets/pages.css">
  </head>
  <body>
    <header>
      <span class="brand"><img src="/page-assets/ball.svg" alt="" width="32" height="32">Remontada</span>
      <a href="?lang={{ other_locale }}" lang="{{ other_locale }}">{{ translate("other_language") }}</a>
    </header>
    <main>
      <section class="hero">
        {% block hero %}
        <h1>{{ self.title() }}</h1>
        {% endblock %}
      </section>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="/privacy?lang={{ locale }}">{{ translate("privacy") }}</a>
      <a href="/terms?lang={{ locale }}">{{ translate("terms") }}</a>
      <a href="/contact?lang={{ locale }}">{{ translate("contact") }}</a>
    </footer>
  </body>
</html>
