{% extends "document.html" %}
{% block title %}Política de privacidad{% endblock %}
{% block body %}
<p>{{ operator_name }} gestiona Remontada y es responsable de tus datos. No mostramos anuncios, no vendemos datos y no te rastreamos en otras apps ni webs. Puedes escribirnos a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
<h2>Qué guardamos</h2>
<ul>
  <li><strong>Inicio de sesión.</strong> El identificador de tu cuenta de Apple o Google, el correo verificado que nos facilitan y tus sesiones abiertas. Con Apple, también un token cifrado que revocamos cuando eliminas tu cuenta.</li>
  <li><strong>Perfil.</strong> Tu nombre, nivel, mano dominante, posición, club habitual y, si la añades, tu foto, sin la ubicación ni otros metadatos.</li>
  <li><strong>Pádel.</strong> Tus ligas, resultados, impugnaciones, partidos programados y puntuaciones, y los clubes que añades.</li>
  <li><strong>Personas.</strong> Tus amigos, solicitudes de amistad, jugadores bloqueados y las denuncias que envías o que se envían sobre ti.</li>
  <li><strong>Ajustes y avisos.</strong> Tu idioma, zona horaria, preferencias de recordatorios y correo, un identificador de notificaciones de tu dispositivo y tus notificaciones.</li>
  <li><strong>Personas sin cuenta.</strong> Los nombres de los invitados y los resultados que añade o importa quien administra una liga; de un archivo importado guardamos el nombre, pero no el archivo. De una invitación por correo, la dirección hasta que se envía el mensaje, y un hash de ella si su titular se da de baja.</li>
  <li><strong>Seguridad.</strong> Tu dirección IP, para contar los inicios de sesión y códigos de invitación durante un máximo de una hora, y registros técnicos sin nombres ni correos.</li>
  <li><strong>Informes de fallos.</strong> El error, el modelo de tu dispositivo, su versión del sistema y tu identificador de jugador, que se envían a Sentry.</li>
</ul>
<p>La app no lee tus contactos ni tu ubicación. Solo escribe en tu calendario, o abre una foto o un archivo, cuando se lo pides. Guarda una copia de tus datos en el móvil para funcionar sin conexión.</p>
<h2>Para qué los usamos</h2>
<p>Para darte el servicio en el que te has registrado: tu cuenta, ligas, puntuaciones, recordatorios y correos sobre tus partidos. Los datos de seguridad, las denuncias, los informes de fallos y los nombres de los invitados se basan en nuestro interés legítimo en un servicio seguro y en que los resultados de las ligas estén completos.</p>
<h2>Quién los ve</h2>
<ul>
  <li>Cualquier jugador registrado puede ver tu perfil, tus puntuaciones y tus totales. Tu foto también puede abrirla quien reciba su enlace. Ningún otro jugador ve tu correo.</li>
  <li>Los resultados de una liga privada los ven sus miembros; los de una pública, cualquier jugador registrado; y un amistoso, sus cuatro jugadores. Quien ve los resultados de una liga puede exportarlos.</li>
  <li>Si quien administra la liga activa la página de clasificación, cualquiera con el enlace ve los nombres, puntuaciones y balances de la temporada actual.</li>
  <li>Nuestros proveedores de alojamiento, almacenamiento y correo, y Sentry, tratan datos por cuenta nuestra.</li>
</ul>
<h2>Cuánto tiempo los guardamos</h2>
<p>Las notificaciones duran {{ notification_retention_days }} días. Lo demás se conserva hasta que <a href="/delete-account?lang=es">eliminas tu cuenta</a>. Después, tus resultados quedan a nombre de «Exjugador», porque las puntuaciones de otros jugadores dependen de ellos.</p>
<h2>Tus derechos</h2>
<p>En la app puedes corregir tu perfil, exportar tus datos y eliminar tu cuenta. Para ejercer estos derechos sin la app, limitar el uso de tus datos u oponerte a él, o si figuras como invitado y quieres que quitemos tu nombre, escribe a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. También puedes reclamar ante la Agencia Española de Protección de Datos o la autoridad de tu país.</p>
{% endblock %}
