{% extends "links/page.html" %}
{% set language = "de" %}
{% block content %}
{% if app_link %}
<h1>Weiter in der App</h1>
<a href="{{ app_link }}">Erstatto öffnen</a>
<p>Es passiert nichts? Öffne diesen Link auf dem Handy, auf dem Erstatto installiert ist.</p>
{% else %}
<h1>Dieser Link ist unvollständig</h1>
<p>Tippe noch einmal auf den Link in der E-Mail oder öffne die Erstatto-App direkt.</p>
{% endif %}
{% endblock %}
