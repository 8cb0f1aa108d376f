"""Production entry point of the jobs: celery --app erstatto.worker worker, and the same with beat."""

from celery import Celery

from erstatto import wsgi

celery: Celery = wsgi.app.extensions["celery"]
