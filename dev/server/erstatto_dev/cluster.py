"""The production entry points on loopback, with a temporary database, storage and Redis, and fake gateways."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

from cryptography.fernet import Fernet

from erstatto_dev.databases import create_temporary_database
from erstatto_dev.processes import ProcessGroup, find_free_port, is_listening, wait_until

DEV_SERVER_DIRECTORY = Path(__file__).parents[1]
PYTHON = (sys.executable, "-m")


class Cluster:
    """A process reads `environment` when it starts. It writes to log_file, or else to the caller's output."""

    def __init__(self, stack: ExitStack, log_file: IO[bytes] | None = None) -> None:
        self._stack = stack
        self._log_file = log_file
        self.processes: list[ProcessGroup] = []
        self._redis_port = find_free_port()
        self.directory = Path(stack.enter_context(TemporaryDirectory()))
        self.environment = os.environ | {
            "PYTHONPATH": str(DEV_SERVER_DIRECTORY),
            "DATABASE_URL": stack.enter_context(create_temporary_database()),
            "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "LOOKUP_KEY": Fernet.generate_key().decode(),
            "BROKER_URL": f"redis://127.0.0.1:{self._redis_port}/0",
            "RATE_LIMIT_STORAGE_URL": f"redis://127.0.0.1:{self._redis_port}/1",
            "SOCKET_QUEUE_URL": f"redis://127.0.0.1:{self._redis_port}/2",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(find_free_port()),
            "MAIL_SENDER": "erstatto@example.org",
            "PUBLIC_URL": "https://api.example.org",
            "STORAGE_URL": str(self.directory / "storage"),
            "OPERATOR_NAME": "Musterfirma GmbH",
            "OPERATOR_ADDRESS": "Musterstraße 1, 10115 Berlin",
            "OPERATOR_VAT_ID": "DE123456789",
            "ELSTER_MANUFACTURER_ID": "00000",
            "SUPPORT_EMAIL": "support@example.org",
            "PAYMENT_GATEWAY": "erstatto_dev.fake_gateways:FakePaymentGateway",
            "FILING_GATEWAY": "erstatto_dev.fake_gateways:FakeFilingGateway",
        }
        self.redis = self.start_redis()

    def start_process(self, *command: str) -> ProcessGroup:
        process_group = ProcessGroup(command, self.environment, self._log_file)
        self.processes.append(process_group)
        self._stack.callback(process_group.kill)
        return process_group

    def run_flask_command(self, *arguments: str) -> None:
        command = (*PYTHON, "flask", "--app", "erstatto.wsgi", *arguments)
        subprocess.run(command, env=self.environment, stdout=self._log_file, stderr=self._log_file, check=True)

    def create_staff_account(self, role: str, email: str, password: str) -> None:
        self.run_flask_command("staff", "create", role, email, "--name=Max Mustermann", f"--password={password}")

    def start_redis(self) -> ProcessGroup:
        options = ("--bind", "127.0.0.1", "--port", str(self._redis_port), "--save", "", "--loglevel", "warning")
        self.redis = self.start_process("redis-server", *options)
        wait_until(lambda: is_listening(self._redis_port))
        return self.redis

    def start_gunicorn(self, *arguments: str) -> str:
        """Return the server's host and port."""
        port = find_free_port()
        self.start_process(*PYTHON, "gunicorn", f"--bind=127.0.0.1:{port}", "--no-control-socket", *arguments)
        wait_until(lambda: is_listening(port))
        return f"127.0.0.1:{port}"

    def start_api(self, worker_count: int = 1) -> str:
        options = (f"--workers={worker_count}", "--threads=4", "--keep-alive=75")
        return "http://" + self.start_gunicorn(*options, "erstatto.wsgi:app")

    def start_socket_server(self, worker_count: int = 1) -> str:
        options = (f"--workers={worker_count}", "--worker-class=gevent", "--worker-connections=5000")
        return "ws://" + self.start_gunicorn(*options, "erstatto.socket_wsgi:app")

    def start_worker(self, *queue_names: str, concurrency: int = 2) -> ProcessGroup:
        """Without queue_names, the worker takes the tasks of all queues."""
        options = [f"--queues={','.join(queue_names)}", f"--hostname={queue_names[0]}@%h"] if queue_names else []
        return self.start_process(
            *PYTHON, "celery", "--app=erstatto.worker", "worker", f"--concurrency={concurrency}", *options
        )

    def start_beat(self) -> ProcessGroup:
        schedule_path = self.directory / "schedule"
        return self.start_process(*PYTHON, "celery", "--app=erstatto.worker", "beat", f"--schedule={schedule_path}")


@contextmanager
def create_cluster(log_file: IO[bytes] | None = None) -> Iterator[Cluster]:
    """Start Redis and migrate the database. Every process that the cluster starts is killed on exit."""
    with ExitStack() as stack:
        cluster = Cluster(stack, log_file)
        cluster.run_flask_command("db", "upgrade")
        yield cluster
