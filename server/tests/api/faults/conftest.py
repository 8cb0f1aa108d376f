import pytest


@pytest.fixture
def defer_jobs(app):
    """Return the function after which requests run no jobs, as if the broker lost them."""
    configuration = app.extensions["celery"].conf
    yield lambda: configuration.update(task_always_eager=False)
    configuration.update(task_always_eager=True)
