{% extends "document.html" %}
{% block title %}Eliminar tu cuenta{% endblock %}
{% block body %}
<h2>En la app</h2>
<p>Abre Perfil, entra en Ajustes y elige Eliminar cuenta. El efecto es inmediato y no se puede deshacer.</p>
<h2>Sin la app</h2>
<p>Escribe a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a> desde el correo con el que inicias sesión. Si Apple oculta tu correo, indica la dirección que creó para Remontada. Lo confirmamos en esa dirección y eliminamos la cuenta en un máximo de 30 días.</p>
<a class="button" href="mailto:{{ contact_email }}?subject={{ "Eliminar mi cuenta de Remontada" | urlencode }}">Solicitar la eliminación</a>
<h2>Qué se borra</h2>
<p>Tus datos de inicio de sesión, correo, nombre, perfil, foto, ajustes, amistades, bloqueos, denuncias, notificaciones y sesiones. Sales de todas las ligas y partidos programados.</p>
<h2>Qué se conserva</h2>
<p>Tus resultados y sus puntuaciones quedan a nombre de «Exjugador», porque las puntuaciones de otros jugadores dependen de ellos. Los clubes que añadiste se conservan, sin relación contigo. Si administras una liga, pasa al miembro más antiguo, o se elimina si ningún otro miembro tiene cuenta.</p>
{% endblock %}
