{% if settings.app_store_url or settings.play_store_url %}
<p class="caption">{{ texts.link_page.no_app }}</p>
<div class="stores">
  {% if settings.app_store_url %}
  <a class="button outlined" href="{{ settings.app_store_url }}">App Store</a>
  {% endif %}
  {% if settings.play_store_url %}
  <a class="button outlined" href="{{ settings.play_store_url }}">Google Play</a>
  {% endif %}
</div>
{% endif %}
