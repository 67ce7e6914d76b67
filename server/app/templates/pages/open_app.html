{% extends "pages/layout.html" %}

{% block content %}
<div class="message">
  <div class="circle" dir="ltr" aria-hidden="true"><span class="mark"><i></i><i></i><i></i><i></i></span></div>
  <h1>{{ texts.link_page.heading }}</h1>
  <p class="secondary">{{ texts.link_page.hint }}</p>
</div>
{% endblock %}

{% block actions %}
<a class="button" href="{{ app_url }}">{{ texts.email.open_app }}</a>
{% include "pages/store_links.html" %}
{% endblock %}
