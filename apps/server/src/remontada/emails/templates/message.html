{% extends "layout.html" %}
{% block content %}
<p style="margin:0 0 16px">{{ content.body }}</p>
<table role="presentation" width="100%" cellspacing="0" cellpadding="0" style="margin:0 0 24px">
  {% for label, value in content.details %}
  <tr>
    <td style="padding:10px 16px 10px 0;border-top:1px solid #e2dfd7;color:#676151;vertical-align:top">{{ label }}</td>
    <td style="padding:10px 0;border-top:1px solid #e2dfd7;font-weight:700;text-align:right">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
<a href="{{ content.action_url }}" style="display:block;padding:15px 24px;background:#1650d8;border-radius:26px;color:#ffffff;font-weight:700;text-align:center;text-decoration:none">{{ content.action_label }}</a>
{% endblock %}
{% block footer %}
{{ content.reason }}
<a href="{{ unsubscribe_url }}" style="color:#1650d8">{{ unsubscribe_label }}</a>
{% endblock %}
