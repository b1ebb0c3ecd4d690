{% extends "layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<section class="card">
  <p>{{ message }}</p>
  {% include "stores.html" %}
</section>
{% endblock %}
