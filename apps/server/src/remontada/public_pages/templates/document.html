{% extends "layout.html" %}
{% block content %}
<article class="card document">
  {% block body required %}{% endblock %}
</article>
{% endblock %}
