{% extends "emails/layout.html" %}

{% block preview %}{{ body }} {{ deadline or "" }}{% endblock %}

{% block content %}
<div class="accent" style="font-size:13px;font-weight:700;color:#08776D">{{ texts.notification_groups[group] }}</div>
<h1 style="margin:2px 0 8px;font-size:26px;line-height:1.4">{{ title }}</h1>
<p style="margin:0 0 20px">{{ body }}</p>
{% if lesson_time %}
<div class="tinted" style="margin-bottom:12px;padding:16px;border-radius:16px;background:#E8F8F6">
  <div style="font-size:20px;font-weight:700">{{ lesson_time }}</div>
  <div class="secondary" style="font-size:14px;color:#536471">{% if name %}<bdi>{{ name }}</bdi> · {% endif %}{{ texts.email.time_zone }}</div>
</div>
{% endif %}
{% if deadline %}
<div class="warning" style="padding:12px 16px;border-radius:16px;background:#FFFAEB;color:#93500B;font-size:15px;font-weight:700">{{ deadline }}</div>
{% endif %}
{% if target_url %}
<a class="button" href="{{ target_url }}" style="display:block;margin-top:24px;padding:14px 24px;border-radius:26px;background:#0F1419;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ texts.email.open_app }}</a>
{% else %}
<p style="margin:20px 0 0;font-weight:700">{{ texts.email.open_hint }}</p>
{% endif %}
{% endblock %}

{% block footer %}
{{ texts.email.settings_hint }}
{% if unsubscribe_url %}
<a class="accent" href="{{ unsubscribe_url }}" style="display:block;padding:12px 0;color:#08776D;font-weight:700">{{ texts.email.unsubscribe }}</a>
{% endif %}
{% endblock %}
