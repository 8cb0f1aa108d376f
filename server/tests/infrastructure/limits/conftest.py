import sys

import pytest

from erstatto_dev.cluster import create_cluster
from tests.infrastructure.limits.capped_api import CappedApi, ReturnClient


@pytest.fixture(scope="package")
def api():
    if sys.platform != "linux":
        pytest.skip("the memory cap needs Linux")
    with create_cluster() as cluster:
        yield CappedApi(cluster)


@pytest.fixture(scope="package")
def filer(api):
    return ReturnClient(api)


@pytest.fixture
def new_filer(api):
    """For a test that fills a return."""
    return ReturnClient(api)
