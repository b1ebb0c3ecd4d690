{% extends "document.html" %}
{% block title %}Condiciones de uso{% endblock %}
{% block body %}
<p>Remontada es un servicio gratuito de {{ operator_name }} para organizar ligas de pádel. Al iniciar sesión aceptas estas condiciones. Debes tener al menos 16 años.</p>
<h2>Juego limpio</h2>
<ul>
  <li>Registra solo partidos que se hayan jugado, con su marcador real.</li>
  <li>No suplantes ni acoses a nadie, ni envíes spam.</li>
  <li>No toleramos nombres, fotos ni mensajes ofensivos, de odio, sexuales o ilegales.</li>
  <li>Añade invitados, importa resultados o envía invitaciones solo con el permiso de las personas afectadas.</li>
  <li>No alteres el servicio ni recopiles de él datos de otros jugadores.</li>
</ul>
<h2>Tu contenido</h2>
<p>Lo que añades sigue siendo tuyo. Nos permites guardarlo y mostrarlo como explica la <a href="/privacy?lang=es">política de privacidad</a>. Los resultados forman parte de un historial compartido y se conservan sin tu nombre cuando te vas.</p>
<h2>Denuncias y retirada</h2>
<p>En la app puedes bloquear a un jugador y denunciar a un jugador, una liga o un club. Revisamos las denuncias y podemos retirar contenido o eliminar una cuenta que incumpla estas condiciones. Si crees que nos hemos equivocado, escribe a <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
<h2>El servicio</h2>
<p>Las puntuaciones son recreativas y no tienen valor oficial. Trabajamos para que Remontada esté disponible y funcione bien, pero la ofrecemos tal cual y puede cambiar o cerrar. No organizamos partidos ni reservamos pistas. Nada de lo anterior limita los derechos que te da la ley de consumo.</p>
<h2>Baja y cambios</h2>
<p>Puedes <a href="/delete-account?lang=es">eliminar tu cuenta</a> cuando quieras. Publicamos en esta página cualquier cambio de estas condiciones.</p>
{% endblock %}
