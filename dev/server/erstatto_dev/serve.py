"""Development entry point: the API, a job worker and the periodic tasks in one process."""

import argparse
import logging
import os
import signal
import sys
from contextlib import ExitStack
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

from celery import Celery, beat
from werkzeug.serving import make_server

from erstatto.core.clock import Clock, get_system_time
from erstatto.routes.rate_limits import limiter
from erstatto_dev.apps import create_in_memory_app, create_postgres_app
from erstatto_dev.databases import create_temporary_database, ensure_database, get_database_url
from erstatto_dev.seed import seed_database

TEST_START_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)
# It holds one directory per database.
STORAGE_DIRECTORY = Path(__file__).parents[3] / ".storage"


def create_test_clock() -> Clock:
    offset = TEST_START_TIME - get_system_time()
    return lambda: get_system_time() + offset


def start_jobs(celery: Celery) -> None:
    celery.conf.update(broker_transport_options={"polling_interval": 0.05}, worker_prefetch_multiplier=0)
    worker = celery.WorkController(pool_cls="threads", concurrency=4, without_mingle=True, without_gossip=True)
    scheduler = beat.Service(celery, max_interval=1, scheduler_cls=beat.Scheduler)
    Thread(target=worker.start, daemon=True).start()
    Thread(target=scheduler.start, daemon=True).start()


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--database", choices=["persistent", "temporary", "memory"], default="persistent")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--for-tests", action="store_true", help="fixed start date, no request log and no rate limits")
    return parser.parse_args()


def run_server() -> None:
    arguments = parse_arguments()
    clock = create_test_clock() if arguments.for_tests else get_system_time
    # SystemExit unwinds the stack below, which drops a temporary database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with ExitStack() as stack:
        if arguments.database == "memory":
            app = create_in_memory_app(clock)
        elif arguments.database == "temporary":
            storage_url = stack.enter_context(TemporaryDirectory())
            app = create_postgres_app(stack.enter_context(create_temporary_database()), storage_url, clock)
        else:
            database_url = get_database_url()
            storage_url = str(STORAGE_DIRECTORY / str(database_url.database))
            app = create_postgres_app(ensure_database(database_url), storage_url, clock)
        if arguments.for_tests:
            limiter.enabled = False
            logging.getLogger("werkzeug").setLevel(logging.WARNING)
        with app.app_context():
            seed_database()
        start_jobs(app.extensions["celery"])
        server = make_server(arguments.host, int(os.environ.get("PORT", "8000")), app, threaded=True)
        print(f"API listening on http://{arguments.host}:{server.port}", flush=True)
        # Sockets that close during the shutdown would log that their database is dropped.
        stack.callback(logging.disable)
        server.serve_forever()


if __name__ == "__main__":
    run_server()
