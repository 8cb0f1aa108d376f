"""Runs the production entry points: the API, the sockets and a Celery worker, with Redis between them."""

import json
import os
import shutil
import socket
import subprocess
import sys
import time
from contextlib import ExitStack
from io import BytesIO
from pathlib import Path
from urllib.error import HTTPError
from urllib.request import Request, urlopen
from uuid import uuid4

import pytest
import websocket
from cryptography.fernet import Fernet
from redis import Redis
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from erstatto_dev.databases import create_temporary_database
from erstatto_dev.wage_statements.samples import create_sample_photo
from tests.api.documents import INVOICE_PDF
from tests.api.filer import CARD, PASSWORD, create_answers

pytestmark = pytest.mark.infrastructure

DEV_SERVER_DIRECTORY = Path(__file__).parents[3] / "dev" / "server"
PYTHON = [sys.executable, "-m"]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was not met within timeout_seconds={timeout_seconds}"
        time.sleep(0.2)


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def start_process(stack, command, environment=None):
    process = stack.enter_context(subprocess.Popen(command, env=environment))
    stack.callback(process.terminate)


@pytest.fixture
def stack():
    with ExitStack() as exit_stack:
        yield exit_stack


@pytest.fixture
def environment(stack, tmp_path):
    """Start Redis, create the database, and return the settings of the processes."""
    redis_port = find_free_port()
    environment = os.environ | {
        "PYTHONPATH": str(DEV_SERVER_DIRECTORY),
        "DATABASE_URL": stack.enter_context(create_temporary_database()),
        "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "LOOKUP_KEY": Fernet.generate_key().decode(),
        "BROKER_URL": f"redis://127.0.0.1:{redis_port}/0",
        "RATE_LIMIT_STORAGE_URL": f"redis://127.0.0.1:{redis_port}/1",
        "SOCKET_QUEUE_URL": f"redis://127.0.0.1:{redis_port}/2",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_SENDER": "erstatto@example.org",
        "PUBLIC_URL": "https://api.example.org",
        "STORAGE_URL": str(tmp_path),
        "OPERATOR_NAME": "Musterfirma GmbH",
        "OPERATOR_ADDRESS": "Musterstraße 1, 10115 Berlin",
        "OPERATOR_VAT_ID": "DE123456789",
        "ELSTER_MANUFACTURER_ID": "00000",
        "SUPPORT_EMAIL": "support@example.org",
        "PAYMENT_GATEWAY": "erstatto_dev.fake_gateways:FakePaymentGateway",
        "FILING_GATEWAY": "erstatto_dev.fake_gateways:FakeFilingGateway",
    }
    start_process(stack, ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""])
    subprocess.run([*PYTHON, "flask", "--app", "erstatto.wsgi", "db", "upgrade"], env=environment, check=True)
    return environment


@pytest.fixture
def api_url(stack, environment):
    api_port = find_free_port()
    start_process(stack, [*PYTHON, "gunicorn", "-w2", f"-b127.0.0.1:{api_port}", "erstatto.wsgi:app"], environment)
    start_process(stack, [*PYTHON, "celery", "--app", "erstatto.worker", "worker", "-c2"], environment)
    wait_until(lambda: is_listening(api_port))
    return f"http://127.0.0.1:{api_port}"


@pytest.fixture
def send_request(api_url):
    """Send requests as a new filer."""
    headers = {}

    def send(method, path, body=None, form=None):
        data, content_type = body and json.dumps(body).encode(), "application/json"
        if form:
            boundary, data = encode_multipart(form)
            content_type = f"multipart/form-data; boundary={boundary}"
        with urlopen(
            Request(api_url + path, data, headers | {"Content-Type": content_type}, method=method)
        ) as response:
            return json.loads(response.read() or "null")

    token = send("POST", "/auth/signup", {"email": "filer@example.org", "password": PASSWORD})["token"]
    headers["Authorization"] = f"Bearer {token}"
    send.token = token
    return send


def test_photo_is_stored_by_api_and_read_by_worker(send_request):
    return_id = send_request("POST", "/returns", {"year": 2026, "incomeTypes": ["employment"]})["id"]
    form = {"type": "wageStatement", "file": FileStorage(BytesIO(create_sample_photo(2026)), "photo.jpg")}
    path = f"/documents/{send_request('POST', f'/returns/{return_id}/documents', form=form)['id']}/recognition"
    send_request("POST", path)
    wait_until(lambda: send_request("GET", path)["state"] not in ("queued", "running"), timeout_seconds=120)

    assert send_request("GET", path)["statement"]["lines"]["3"]["amountCents"] == 52_000_00


def test_return_is_paid_and_filed_across_processes(send_request):
    path = "/returns/" + send_request("POST", "/returns", {"year": 2026, "incomeTypes": ["employment"]})["id"]
    send_request("PUT", f"{path}/answers", {"revision": 0, "answers": create_answers(400_00)})
    filing_hash = send_request("PUT", f"{path}/plan", {"planId": "standard"})["filingHash"]
    send_request("POST", f"{path}/payments", {"expectedAmountCents": 39_99, "method": CARD})
    wait_until(lambda: send_request("GET", path)["nextAction"] == "submit")
    send_request("POST", f"{path}/submit", {"filingHash": filing_hash, "hasConsent": True})
    wait_until(lambda: send_request("GET", path)["status"] != "submitting")

    assert send_request("GET", path)["status"] == "submitted"


def test_logs_of_api_and_worker_omit_query_string_and_error_text(request, environment, tmp_path, capfd):
    environment["GUNICORN_CMD_ARGS"] = "--access-logfile -"
    send_request = request.getfixturevalue("send_request")  # Started here, the processes write to capfd.
    return_id = send_request("POST", "/returns", {"year": 2026, "incomeTypes": ["employment"]})["id"]
    form = {"type": "invoice", "file": FileStorage(BytesIO(INVOICE_PDF), "invoice.pdf")}
    document_id = send_request("POST", f"/returns/{return_id}/documents", form=form)["id"]
    shutil.rmtree(tmp_path / "documents")

    with pytest.raises(HTTPError):
        send_request("GET", f"/documents/{document_id}?search=Mustermann")
    send_request("POST", "/me/export")
    wait_until(lambda: send_request("GET", "/me/export")["state"] == "failed")

    output = "".join(capfd.readouterr())
    assert (output.count("FileNotFoundError errno=2"), f'{document_id} HTTP/1.1" 500' in output) == (2, True)
    assert [text for text in ("Mustermann", "No such file", send_request.token) if text in output] == []


def test_socket_process_relays_message_and_logout_from_api_process(stack, environment, send_request):
    port = find_free_port()
    command = [*PYTHON, "gunicorn", "-kgevent", "-w2", f"-b127.0.0.1:{port}", "erstatto.socket_wsgi:app"]
    start_process(stack, command, environment)
    wait_until(lambda: is_listening(port))
    client = websocket.create_connection(f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket", timeout=60)
    stack.callback(client.close)
    # The packet types of Socket.IO: 0 opens, 40 connects, 41 disconnects and 42 is an event.
    assert client.recv().startswith("0")
    client.send("40" + json.dumps({"token": send_request.token}))
    assert client.recv().startswith("40")
    queue = Redis.from_url(environment["SOCKET_QUEUE_URL"])
    wait_until(queue.pubsub_channels)

    thread_id = send_request("GET", "/me")["id"]
    send_request("POST", f"/threads/{thread_id}/messages", {"id": str(uuid4()), "body": "Hello"})
    send_request("POST", "/auth/logout")

    assert [client.recv(), client.recv()] == [f'42["threadChanged",{{"threadId":"{thread_id}"}}]', "41"]


def test_api_refuses_to_start_without_gateways():
    result = subprocess.run([sys.executable, "-c", "import erstatto.wsgi"], env={}, capture_output=True, text=True)
    assert "payment_gateway" in result.stderr
