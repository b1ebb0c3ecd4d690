{% if app_store_url or play_store_url %}
<div class="stores">
  {% if app_store_url %}
  <a class="button" href="{{ app_store_url }}">App Store</a>
  {% endif %}
  {% if play_store_url %}
  <a class="button" href="{{ play_store_url }}">Google Play</a>
  {% endif %}
</div>
{% endif %}
