"""Production entry point of the API: gunicorn erstatto.wsgi:app."""

import gc

from erstatto.production import create_production_app

app = create_production_app()
# Otherwise each full garbage collection visits all modules and schemas, and stops every thread meanwhile.
gc.freeze()
