{% extends "layout.html" %}
{% block content %}
<p style="margin:0">{{ body }}</p>
{% if button_label %}
<form method="post" style="margin:24px 0 0">
  <button type="submit" style="width:100%;padding:15px 24px;border:0;background:#1650d8;border-radius:26px;color:#ffffff;font:inherit;font-weight:700;cursor:pointer">{{ button_label }}</button>
</form>
{% endif %}
{% endblock %}
