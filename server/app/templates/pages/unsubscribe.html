{% extends "pages/layout.html" %}

{% block content %}
<div class="message">
  <div class="circle" aria-hidden="true">{{ "@" if is_subscribed else "✓" }}</div>
  <h1>{{ texts.unsubscribe_page.question if is_subscribed else texts.unsubscribe_page.done }}</h1>
  <p><strong>{{ texts.notification_groups[group] }}</strong></p>
  <p class="secondary">{{ texts.unsubscribe_page.hint }} {{ texts.email.settings_hint }}</p>
</div>
{% endblock %}

{% block actions %}
{% if is_subscribed %}
<form method="post"><button class="button">{{ texts.email.unsubscribe }}</button></form>
{% endif %}
<a class="button outlined" href="jangwa://settings/notifications">{{ texts.email.open_app }}</a>
{% endblock %}
