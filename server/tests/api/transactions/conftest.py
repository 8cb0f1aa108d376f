import pytest

from tests.api.transactions.client import TransactionClient


@pytest.fixture
def books(filer):
    return TransactionClient(filer)
