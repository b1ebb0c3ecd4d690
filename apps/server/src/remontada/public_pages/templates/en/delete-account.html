{% extends "document.html" %}
{% block title %}Delete your account{% endblock %}
{% block body %}
<h2>In the app</h2>
<p>Open Profile, then Settings, and choose Delete account. It takes effect at once and cannot be undone.</p>
<h2>Without the app</h2>
<p>Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a> from the address that you sign in with. If Apple hides your address, include the one that Apple created for Remontada. We confirm with that address, and delete the account within 30 days.</p>
<a class="button" href="mailto:{{ contact_email }}?subject={{ "Delete my Remontada account" | urlencode }}">Request deletion</a>
<h2>What is erased</h2>
<p>Your sign-in details, email address, name, profile, photo, settings, friendships, blocks, reports, notifications and sessions. You leave every league and scheduled match.</p>
<h2>What stays</h2>
<p>Your results and their ratings stay under “Former player”, because other players’ ratings depend on them. Clubs that you added stay, with no link to you. A league that you run passes to its longest-standing member, or is deleted if no other member has an account.</p>
{% endblock %}
