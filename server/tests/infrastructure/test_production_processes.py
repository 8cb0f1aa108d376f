"""Runs the production entry points: the API, the sockets and a Celery worker, with Redis between them."""

import json
import shutil
import subprocess
import sys
from io import BytesIO
from urllib.error import HTTPError
from urllib.request import Request, urlopen
from uuid import uuid4

import pytest
import websocket
from redis import Redis
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from erstatto_dev.processes import wait_until
from erstatto_dev.wage_statements.samples import create_sample_photo
from tests.api.documents import INVOICE_PDF
from tests.api.filer import CARD, PASSWORD, create_answers

pytestmark = pytest.mark.infrastructure


@pytest.fixture
def api_url(cluster):
    cluster.start_worker()
    return cluster.start_api()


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


def test_logs_of_api_and_worker_omit_query_string_and_error_text(request, cluster, capfd):
    cluster.environment["GUNICORN_CMD_ARGS"] = "--access-logfile -"
    send_request = request.getfixturevalue("send_request")  # Started here, the processes write to capfd.
    return_id = send_request("POST", "/returns", {"year": 2026, "incomeTypes": ["employment"]})["id"]
    form = {"type": "invoice", "file": FileStorage(BytesIO(INVOICE_PDF), "invoice.pdf")}
    document_id = send_request("POST", f"/returns/{return_id}/documents", form=form)["id"]
    shutil.rmtree(cluster.directory / "storage" / "documents")

    with pytest.raises(HTTPError):
        send_request("GET", f"/documents/{document_id}?search=Mustermann")
    send_request("POST", "/me/export")
    wait_until(lambda: send_request("GET", "/me/export")["state"] == "failed")

    output = "".join(capfd.readouterr())
    assert (output.count("FileNotFoundError errno=2"), f'{document_id} HTTP/1.1" 500' in output) == (2, True)
    assert [text for text in ("Mustermann", "No such file", send_request.token) if text in output] == []


def test_socket_process_relays_message_and_logout_from_api_process(request, cluster, send_request):
    socket_url = cluster.start_socket_server()
    client = websocket.create_connection(f"{socket_url}/socket.io/?EIO=4&transport=websocket", timeout=60)
    request.addfinalizer(client.close)
    # The packet types of Socket.IO: 0 opens, 40 connects, 41 disconnects and 42 is an event.
    assert client.recv().startswith("0")
    client.send("40" + json.dumps({"token": send_request.token}))
    assert client.recv().startswith("40")
    queue = Redis.from_url(cluster.environment["SOCKET_QUEUE_URL"])
    wait_until(queue.pubsub_channels)

    thread_id = send_request("GET", "/me")["id"]
    send_request("POST", f"/threads/{thread_id}/messages", {"id": str(uuid4()), "body": "Hello"})
    send_request("POST", "/auth/logout")

    assert [client.recv(), client.recv()] == [f'42["threadChanged",{{"threadId":"{thread_id}"}}]', "41"]


def test_api_refuses_to_start_without_gateways():
    result = subprocess.run([sys.executable, "-c", "import erstatto.wsgi"], env={}, capture_output=True, text=True)
    assert "payment_gateway" in result.stderr
