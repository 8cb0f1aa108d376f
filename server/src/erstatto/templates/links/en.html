{% extends "links/page.html" %}
{% set language = "en" %}
{% block content %}
{% if app_link %}
<h1>Continue in the app</h1>
<a href="{{ app_link }}">Open Erstatto</a>
<p>Nothing happened? Open this link on the phone that has Erstatto installed.</p>
{% else %}
<h1>This link is incomplete</h1>
<p>Tap the link in the email again, or open the Erstatto app directly.</p>
{% endif %}
{% endblock %}
