{% extends "document.html" %}
{% block title %}Terms of use{% endblock %}
{% block body %}
<p>Remontada is a free service from {{ operator_name }} for running padel leagues. By signing in you accept these terms. You must be 16 or older.</p>
<h2>Play fair</h2>
<ul>
  <li>Log only matches that were played, with their real score.</li>
  <li>Do not impersonate, harass or spam anyone.</li>
  <li>We do not tolerate offensive, hateful, sexual or illegal names, photos or messages.</li>
  <li>Add a guest, import results or send an invite only with the agreement of the people concerned.</li>
  <li>Do not disrupt the service or collect other players’ data from it.</li>
</ul>
<h2>Your content</h2>
<p>What you add stays yours. You allow us to store it and show it as the <a href="/privacy?lang=en">privacy policy</a> describes. Results belong to a shared history, and stay without your name after you leave.</p>
<h2>Reports and removal</h2>
<p>You can block a player, and report a player, league or club, in the app. We review reports, and may remove content or delete an account that breaks these terms. If you think that we got it wrong, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
<h2>The service</h2>
<p>Ratings are for fun and have no official standing. We work to keep Remontada available and correct, but we offer it as it is, and it may change or close. We do not organise matches or book courts. Nothing here limits the rights that the law gives you as a consumer.</p>
<h2>Leaving and changes</h2>
<p>You can <a href="/delete-account?lang=en">delete your account</a> at any time. We publish any change to these terms on this page.</p>
{% endblock %}
