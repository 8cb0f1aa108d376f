import pytest


@pytest.fixture
def defer_jobs(app):
    """Return the function after which requests run no jobs, as if the broker lost them."""
    configuration = app.extensions["celery"].conf
    yield lambda: configuration.update(task_always_eager=False)
    configuration.update(task_always_eager=True)


@pytest.fixture
def paid_return(filer):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return)
    return filer.get_return(tax_return)
