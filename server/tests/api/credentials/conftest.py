import pytest

from erstatto.routes import credentials


@pytest.fixture(autouse=True)
def skip_duration_padding(monkeypatch):
    monkeypatch.setattr(credentials, "MIN_RESET_DURATION_SECONDS", 0)
