{% extends "document.html" %}
{% block title %}Privacy policy{% endblock %}
{% block body %}
<p>{{ operator_name }} runs Remontada and is responsible for your data. We show no ads, sell no data and do not track you across other apps or sites. Write to us at <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
<h2>What we store</h2>
<ul>
  <li><strong>Sign-in.</strong> Your Apple or Google account identifier, the verified email address that they give us and your open sessions. With Apple, also an encrypted token that we revoke when you delete your account.</li>
  <li><strong>Profile.</strong> Your display name, level, dominant hand, playing style, home club and, if you add one, your photo, with its location and other metadata removed.</li>
  <li><strong>Padel.</strong> Your leagues, results, disputes, scheduled matches and ratings, and the clubs that you add.</li>
  <li><strong>People.</strong> Your friends, friend requests, blocked players and the reports that you send or that others send about you.</li>
  <li><strong>Settings and alerts.</strong> Your language, time zone, reminder and email preferences, a notification identifier for your device, and your notifications.</li>
  <li><strong>People without an account.</strong> The names of the guests and the results that a league admin adds or imports; we keep the name of an imported file, but not the file. For an email invite, the address until the message is sent, and a hash of it if its owner unsubscribes.</li>
  <li><strong>Security.</strong> Your IP address, to count sign-in attempts and invite codes for up to an hour, and technical logs with no names or email addresses.</li>
  <li><strong>Crash reports.</strong> The error, your device model, its system version and your player identifier, sent to Sentry.</li>
</ul>
<p>The app does not read your contacts or location. It writes to your calendar, or opens a photo or file, only when you ask. It keeps a copy of your data on your phone so that it works offline.</p>
<h2>Why we use it</h2>
<p>To give you the service that you signed up for: your account, leagues, ratings, reminders and emails about your matches. Security data, reports, crash reports and guests’ names rest on our legitimate interest in a safe service and in complete league results.</p>
<h2>Who sees it</h2>
<ul>
  <li>Any signed-in player can see your profile, ratings and totals. Your photo also opens for anyone who is given its link. No other player sees your email address.</li>
  <li>A private league’s results are for its members, a public league’s for any signed-in player, and a friendly for its four players. Those who can see a league’s results can export them.</li>
  <li>If an admin turns on the standings page, anyone with its link sees the members’ names, ratings and records for the current season.</li>
  <li>Our hosting, storage and email providers and Sentry process data on our behalf.</li>
</ul>
<h2>How long we keep it</h2>
<p>Notifications last {{ notification_retention_days }} days. The rest stays until you <a href="/delete-account?lang=en">delete your account</a>. Your results then remain under “Former player”, because other players’ ratings depend on them.</p>
<h2>Your rights</h2>
<p>You can correct your profile, export your data and delete your account in the app. To use these rights without the app, to restrict or object to our use of your data, or if you appear as a guest and want your name removed, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. You can also complain to your data protection authority.</p>
{% endblock %}
