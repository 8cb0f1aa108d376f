"""The tests of a module share one cluster, because each process takes seconds to start."""

import pytest

from erstatto_dev.cluster import create_cluster
from erstatto_dev.durable_gateways import Ledger
from tests.infrastructure.faults.clients import HttpFiler


@pytest.fixture(scope="module")
def ledger_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("ledger")


@pytest.fixture(scope="module")
def cluster(ledger_directory):
    """Beat and a worker are running."""
    with create_cluster() as cluster:
        cluster.environment |= {
            "GATEWAY_LEDGER_DIRECTORY": str(ledger_directory),
            "PAYMENT_GATEWAY": "erstatto_dev.durable_gateways:DurablePaymentGateway",
            "FILING_GATEWAY": "erstatto_dev.durable_gateways:DurableFilingGateway",
            "RECOVERY_INTERVAL_SECONDS": "2",
        }
        cluster.start_beat()
        cluster.worker = cluster.start_worker()
        yield cluster


@pytest.fixture(scope="module")
def api_url(cluster):
    return cluster.start_api()


@pytest.fixture
def ledger(ledger_directory):
    ledger = Ledger(ledger_directory)
    ledger.clear_entries()
    return ledger


@pytest.fixture
def filer(api_url):
    return HttpFiler(api_url)
