"""Production entry point of the API: gunicorn erstatto.wsgi:app."""

from erstatto.production import create_production_app

app = create_production_app()
