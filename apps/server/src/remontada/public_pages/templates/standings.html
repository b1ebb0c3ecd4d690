{% extends "layout.html" %}
{% block title %}{{ league_name }}{% endblock %}
{% block description %}{{ translate("standings") }} · {{ season_name }}{% endblock %}
{% block hero %}
<h1>{{ league_name }}</h1>
<p>{{ self.description() }}</p>
{% endblock %}
{% block content %}
{% if not rows | selectattr("rank") | list %}
<p class="card muted">{{ translate("no_results") }}</p>
{% endif %}
<section class="card standings">
  <table aria-label="{{ translate("standings") }}">
    <thead>
      <tr>
        <th scope="col"><abbr title="{{ translate("rank") }}">#</abbr></th>
        <th scope="col" class="player">{{ translate("player") }}</th>
        <th scope="col"><abbr title="{{ translate("played") }}">{{ translate("played_short") }}</abbr></th>
        <th scope="col"><abbr title="{{ translate("won") }}">{{ translate("won_short") }}</abbr></th>
        <th scope="col"><abbr title="{{ translate("rating") }}">{{ translate("rating_short") }}</abbr></th>
      </tr>
    </thead>
    <tbody>
      {% for row in rows %}
      <tr>
        <td><span class="rank rank-{{ row.rank or 0 }}">{{ row.rank or "–" }}</span></td>
        <th scope="row" class="player">
          {{ row.player.display_name }}
          {% if row.recent_form %}
          <span class="form">
            {% for outcome in row.recent_form %}
            <abbr class="{{ outcome }}" title="{{ translate(outcome) }}">{{ translate(outcome ~ "_short") }}</abbr>
            {% endfor %}
          </span>
          {% endif %}
        </th>
        <td>{{ row.played }}</td>
        <td>{{ row.won }}</td>
        <td class="rating">{{ row.rating }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
<section class="card">
  <h2>{{ translate("tagline") }}</h2>
  <p class="muted">{{ translate("pitch") }}</p>
  {% include "stores.html" %}
</section>
{% endblock %}
