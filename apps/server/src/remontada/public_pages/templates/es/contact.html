{% extends "document.html" %}
{% block title %}Contacto{% endblock %}
{% block body %}
<p>¿Tienes una duda, un problema o una idea? Escribe a {{ operator_name }}: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
<a class="button" href="mailto:{{ contact_email }}">Escríbenos</a>
<p class="muted">Para denunciar a un jugador, una liga o un club, usa Denunciar en la app: así sabremos exactamente de cuál se trata. También puedes <a href="/delete-account?lang=es">eliminar tu cuenta</a>.</p>
{% endblock %}
