{% extends "emails/layout.html" %}

{% block preview %}{{ advice }}{% endblock %}

{% block content %}
<h1 style="margin:0 0 8px;font-size:26px;line-height:1.4">{{ title }}</h1>
<p style="margin:0 0 20px">{{ details }}</p>
<div class="warning" style="padding:12px 16px;border-radius:16px;background:#FFFAEB;color:#93500B;font-size:15px;font-weight:700">{{ advice }}</div>
{% endblock %}

{% block footer %}{{ texts.identifier_change.footer }}{% endblock %}
