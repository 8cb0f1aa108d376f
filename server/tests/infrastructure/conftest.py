import pytest

from erstatto_dev.cluster import create_cluster


@pytest.fixture
def cluster():
    with create_cluster() as cluster:
        yield cluster
