"""Child processes and loopback ports."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from typing import IO

POLLING_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was not met within timeout_seconds={timeout_seconds}")
        time.sleep(POLLING_INTERVAL_SECONDS)


class ProcessGroup:
    """A command and all of its child processes."""

    def __init__(
        self, command: Sequence[str], environment: Mapping[str, str], log_file: IO[bytes] | None = None
    ) -> None:
        self._leader = subprocess.Popen(
            command, env=environment, stdout=log_file, stderr=log_file, start_new_session=True
        )
        self.id = self._leader.pid

    def wait(self) -> None:
        self._leader.wait()

    def kill(self) -> None:
        """End every process without a chance to clean up, as a power failure would."""
        if self._leader.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.id, signal.SIGKILL)
            self._leader.wait()
