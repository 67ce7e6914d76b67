<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}Jangwa{% endblock %}</title>
  {% block metadata %}
  <meta name="robots" content="noindex">
  <meta property="og:title" content="Jangwa">
  <meta property="og:description" content="{{ texts.link_page.tagline }}">
  {% endblock %}
  <style>{% include "pages/styles.css" %}</style>
</head>
<body>
  <header dir="ltr"><span class="mark" aria-hidden="true"><i></i><i></i><i></i><i></i></span>Jangwa</header>
  <main>{% block content %}{% endblock %}</main>
  <footer>{% block actions %}{% endblock %}</footer>
</body>
</html>
