"""Production entry point of the sockets: gunicorn --worker-class gevent erstatto.socket_wsgi:app."""

from erstatto.production import create_production_app

app = create_production_app(socket_mode="gevent")
