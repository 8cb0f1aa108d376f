import signal
from functools import partial
from subprocess import CalledProcessError

import pytest

from erstatto.core.errors import ApiError
from erstatto.core.file_previews import DECODING_LIMITS
from erstatto.core.isolation import run_isolated

pytestmark = pytest.mark.skipif(not hasattr(signal, "SIGKILL"), reason="needs POSIX signals")


def test_killed_child_counts_as_file_beyond_limits():
    with pytest.raises(ApiError, match="cannot be decoded within"):
        run_isolated(partial(signal.raise_signal, signal.SIGKILL), DECODING_LIMITS)


def test_child_terminated_by_shutdown_is_server_error():
    with pytest.raises(CalledProcessError):
        run_isolated(partial(signal.raise_signal, signal.SIGTERM), DECODING_LIMITS)
