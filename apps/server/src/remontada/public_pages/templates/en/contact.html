{% extends "document.html" %}
{% block title %}Contact{% endblock %}
{% block body %}
<p>Have a question, a problem or an idea? Write to {{ operator_name }} at <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
<a class="button" href="mailto:{{ contact_email }}">Write to us</a>
<p class="muted">To report a player, league or club, use Report in the app, so that we know exactly which one you mean. You can also <a href="/delete-account?lang=en">delete your account</a>.</p>
{% endblock %}
