{% extends "emails/layout.html" %}
{% set introduction, validity, disclaimer = text.split("\n\n") %}

{% block preview %}{{ introduction }}{% endblock %}

{% block content %}
<h1 style="margin:0 0 16px;font-size:26px;line-height:1.4">{{ texts.email.code_title }}</h1>
<div class="tinted" dir="ltr" style="padding:20px;border-radius:16px;background:#E8F8F6;font-size:36px;font-weight:700;letter-spacing:6px;text-align:center">{{ code }}</div>
<p style="margin:20px 0 0">{{ validity }}</p>
{% endblock %}

{% block footer %}{{ disclaimer }}{% endblock %}
