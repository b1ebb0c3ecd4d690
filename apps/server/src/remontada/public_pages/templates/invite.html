{% extends "layout.html" %}
{% block title %}{{ league_name }}{% endblock %}
{% block description %}{{ translate("invite_description") }}{% endblock %}
{% block hero %}
<p>{{ translate("invite_description") }}</p>
<h1>{{ league_name }}</h1>
<p class="code-label">{{ translate("invite_code") }}</p>
<p class="code">{{ invite_code }}</p>
<a class="button accent" href="remontada://join/{{ invite_code }}">{{ translate("open_app") }}</a>
{% endblock %}
{% block content %}
<section class="card">
  <h2>{{ translate("no_app") }}</h2>
  <ol>
    <li>{{ translate("install_step") }}</li>
    <li>{{ translate("sign_in_step") }}</li>
    <li>{{ translate("join_step") }}</li>
  </ol>
  {% include "stores.html" %}
</section>
{% endblock %}
