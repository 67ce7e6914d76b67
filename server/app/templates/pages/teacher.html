{% extends "pages/layout.html" %}

{% block title %}{{ teacher.name }} · Jangwa{% endblock %}

{% block metadata %}
<link rel="canonical" href="{{ teacher.page_url }}">
<meta name="description" content="{{ teacher.summary }}">
<meta property="og:type" content="profile">
<meta property="og:site_name" content="Jangwa">
<meta property="og:url" content="{{ teacher.page_url }}">
<meta property="og:title" content="{{ teacher.name }}">
<meta property="og:description" content="{{ teacher.summary }}">
{% if teacher.photo_url %}
<meta property="og:image" content="{{ teacher.photo_url }}">
{% endif %}
<meta name="twitter:card" content="summary">
{% endblock %}

{% block content %}
<section class="card">
  {% if teacher.photo_url %}
  <img class="circle" src="{{ teacher.photo_url }}" alt="">
  {% else %}
  <div class="circle" aria-hidden="true">♪</div>
  {% endif %}
  <h1 dir="auto">{{ teacher.name }}</h1>
  <p class="secondary">{{ texts.teacher_page.role }}</p>
  {% if teacher.rating %}
  <p dir="ltr"><span class="star">★</span> <strong>{{ teacher.rating }}</strong> <span class="secondary">({{ teacher.rating_count }})</span></p>
  {% endif %}
</section>

<h2>{{ texts.teacher_page.prices }}</h2>
<dl>
  {% for subject, price in teacher.prices.items() %}
  <div class="price"><dt>{{ subject }}</dt><dd>{{ price }}</dd></div>
  {% endfor %}
</dl>

<h2>{{ texts.teacher_page.about }}</h2>
<p class="bio" dir="auto">{{ teacher.bio }}</p>
{% endblock %}

{% block actions %}
<a class="button" href="{{ app_url }}">{{ texts.teacher_page.book }}</a>
{% include "pages/store_links.html" %}
{% endblock %}
