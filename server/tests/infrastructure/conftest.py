from contextlib import ExitStack, closing
from dataclasses import dataclass
from pathlib import Path

import pytest
from redis import Redis

from erstatto_dev.cluster import Cluster, create_cluster
from erstatto_dev.processes import wait_until
from tests.api.filer import PASSWORD
from tests.infrastructure.remote_clients import RemoteSocket, RemoteUser

AGENT_EMAIL = "agent@example.org"


@dataclass(frozen=True)
class Deployment:
    cluster: Cluster
    api_urls: list[str]
    socket_url: str
    log_path: Path


@pytest.fixture
def cluster():
    """For a test that starts, stops or configures processes itself."""
    with create_cluster() as cluster:
        yield cluster


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    """Two API instances, the socket process, a worker and beat. The tests share them, each with a filer of its own."""
    log_path = tmp_path_factory.mktemp("deployment") / "processes.log"
    with log_path.open("ab") as log_file, create_cluster(log_file) as cluster:
        cluster.environment |= {"GUNICORN_CMD_ARGS": "--access-logfile -", "RECOVERY_INTERVAL_SECONDS": "5"}
        cluster.start_worker()
        cluster.start_beat()
        api_urls = [cluster.start_api(), cluster.start_api()]
        socket_url = cluster.start_socket_server()
        cluster.create_staff_account("agent", AGENT_EMAIL, PASSWORD)
        yield Deployment(cluster, api_urls, socket_url, log_path)


@pytest.fixture
def remote_filer(deployment):
    return RemoteUser.sign_up(deployment.api_urls[0])


@pytest.fixture
def remote_agent(deployment):
    return RemoteUser.sign_in(deployment.api_urls[0], AGENT_EMAIL)


@pytest.fixture
def open_socket(deployment):
    with ExitStack() as stack:

        def open_user_socket(user):
            socket = stack.enter_context(closing(RemoteSocket(deployment.socket_url, user.token)))
            # The socket process subscribes to the queue when its first socket connects.
            wait_until(Redis.from_url(deployment.cluster.environment["SOCKET_QUEUE_URL"]).pubsub_channels)
            return socket

        yield open_user_socket
