"""Redis refuses connections or hangs, and then returns without its data. No other process is restarted."""

import os
import signal
from contextlib import closing, contextmanager

import pytest
from redis import Redis

from erstatto_dev.processes import wait_until
from tests.api.filer import PASSWORD, create_answers, run_concurrently
from tests.api.messages.clients import ThreadClient
from tests.infrastructure.faults.clients import HttpFiler
from tests.infrastructure.remote_clients import RemoteSocket

pytestmark = pytest.mark.infrastructure


@pytest.fixture(params=[signal.SIGKILL, signal.SIGSTOP], ids=["refusing", "hanging"])
def interrupt_redis(request, cluster):
    @contextmanager
    def interrupt():
        os.killpg(cluster.redis.id, request.param)
        try:
            yield
        finally:
            cluster.redis.kill()
            cluster.start_redis()

    return interrupt


@pytest.fixture(scope="module")
def socket_url(cluster):
    return cluster.start_socket_server()


@pytest.fixture
def socket_client(socket_url, filer):
    with closing(RemoteSocket(socket_url, filer.user.token)) as client:
        yield client


def test_jobs_of_outage_run_once_after_it(interrupt_redis, ledger, api_url, filer):
    payer = HttpFiler(api_url)
    unpaid_return, unfiled_return = payer.create_planned_return(400_00), filer.create_planned_return(600_00)

    with interrupt_redis():
        responses = [payer.pay_fee(unpaid_return), filer.submit_return(unfiled_return)]

    assert [response.json["nextAction"] for response in responses] == ["awaitPayment", "awaitFiling"]
    wait_until(lambda: payer.get_return(unpaid_return)["nextAction"] == "submit")
    wait_until(lambda: filer.get_return(unfiled_return)["status"] == "submitted")
    charge_keys = {key for key, _ in ledger.list_entries("charge")}
    invoices = payer.list_rows(unpaid_return, "invoices")
    assert (len(charge_keys), len(invoices), len(ledger.list_entries("transmission"))) == (1, 1, 1)


def test_answers_and_messages_are_saved(interrupt_redis, filer):
    tax_return, thread = filer.create_return().json, ThreadClient(filer, filer.user.id)

    with interrupt_redis():
        filer.save_answers(tax_return, create_answers(600_00))
        thread.send_message()

    assert (filer.get_return(tax_return)["revision"], len(thread.list_messages())) == (1, 1)


def test_login_works_and_stays_limited(interrupt_redis, cluster):
    filer = HttpFiler(cluster.start_api())  # The limiter of a new process has seen no outage.

    def log_in(password):
        return filer.send_request("POST", "/auth/login", {"email": filer.user.email, "password": password}).status_code

    with interrupt_redis():
        concurrent_status_codes = run_concurrently(lambda: log_in(PASSWORD), request_count=4)
        failed_status_codes = [log_in("wrong password") for _ in range(11)]

    assert (concurrent_status_codes, failed_status_codes) == ([200] * 4, [401] * 10 + [429])


def test_open_socket_gets_events_after_outage(interrupt_redis, cluster, filer, socket_client):
    queue = Redis.from_url(cluster.environment["SOCKET_QUEUE_URL"])
    wait_until(lambda: queue.pubsub_channels("socketio"))
    with interrupt_redis():
        assert filer.send_request("GET", "/health").status_code == 200
    wait_until(lambda: queue.pubsub_channels("socketio"))

    ThreadClient(filer, filer.user.id).send_message()

    assert socket_client.receive_event() == ["threadChanged", {"threadId": filer.user.id}]
