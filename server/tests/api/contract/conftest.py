import logging

import pytest

from tests.api.contract.scenarios import create_scenarios
from tests.api.contract.snapshot import Snapshot


@pytest.fixture
def scenarios(app, advisor, agent, switches, mail_outbox, list_objects):
    return create_scenarios(app, advisor, agent, switches, mail_outbox)


@pytest.fixture
def snapshot(app, scenarios, storage_directory, tmp_path):
    return Snapshot(app, storage_directory, tmp_path / "storage")


@pytest.fixture
def list_logged_errors(caplog):
    """A task that fails, such as a mail, leaves the response intact and only logs an error."""
    return lambda: [record.getMessage() for record in caplog.records if record.levelno >= logging.ERROR]
