"""Runs a decoder in a child process with limits, because a file of 3 KB can make PDFium hang or abort."""

import os
import pickle
import signal
import subprocess
import sys
from collections.abc import Callable
from typing import NamedTuple, TypeVar

from erstatto.core.errors import ApiError

ResultT = TypeVar("ResultT")

# OpenBLAS reserves a buffer per core, which counts against memory_bytes.
CHILD_ENVIRONMENT = {"OPENBLAS_NUM_THREADS": "1"}
# A service manager or a terminal sends these to every process of the server, whatever the file is.
SHUTDOWN_SIGNALS = (signal.SIGTERM, signal.SIGINT)


class ProcessLimits(NamedTuple):
    cpu_seconds: int
    memory_bytes: int


def run_isolated(call: Callable[[], ResultT], limits: ProcessLimits) -> ResultT:
    """Return the result of call, or raise its exception. Both must be picklable, like call itself."""
    process = subprocess.run(
        [sys.executable, "-P", "-m", __name__, *map(str, limits)],
        input=pickle.dumps(call),
        capture_output=True,
        env=os.environ | CHILD_ENVIRONMENT,
    )
    limit_error = ApiError(422, "fileTooComplex", f"the file cannot be decoded within {limits}")
    # The kernel kills the child at the CPU limit, and PDFium aborts at the memory limit.
    if process.returncode < 0 and -process.returncode not in SHUTDOWN_SIGNALS:
        raise limit_error
    process.check_returncode()
    outcome: ResultT | Exception = pickle.loads(process.stdout)
    if isinstance(outcome, Exception):
        raise limit_error if isinstance(outcome, MemoryError) else outcome
    return outcome


def apply_limits(limits: ProcessLimits) -> None:
    # macOS refuses RLIMIT_DATA, and Windows has no such limits. Both serve for development only.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_CPU, (limits.cpu_seconds, limits.cpu_seconds))
        resource.setrlimit(resource.RLIMIT_DATA, (limits.memory_bytes, limits.memory_bytes))
        resource.setrlimit(resource.RLIMIT_CORE, (0, 0))  # A core dump would hold the file unencrypted.


def execute_call() -> None:
    """The entry point of the child process."""
    apply_limits(ProcessLimits(*map(int, sys.argv[1:])))
    call = pickle.load(sys.stdin.buffer)
    try:
        outcome = call()
    except Exception as error:
        outcome = error
    pickle.dump(outcome, sys.stdout.buffer)


if __name__ == "__main__":
    execute_call()
