"""Tries every route and socket event as each kind of user. A new one fails here until it is listed."""

import re
from collections import defaultdict
from io import BytesIO
from typing import get_args
from uuid import uuid4

import pytest

from erstatto.core.realtime import EventName
from tests.api.documents import INVOICE_PDF, DocumentClient
from tests.api.filer import ApiClient, Filer, load_household
from tests.api.messages.clients import ThreadClient, list_accesses
from tests.api.route_access import READERS, UPLOAD, USER_NAMES, list_requests
from tests.api.sockets import connect_socket, list_events
from tests.api.staff import Advisor
from tests.api.transactions.client import BUSINESS_ID, SALE_ROW, TransactionClient

REFUSAL_CODES = {401, 403, 404}


@pytest.fixture
def ids(filer, advisor, agent, switches):
    """Create a rejected return on an advisor plan that has a row of every kind."""
    books = TransactionClient(filer)
    tax_return = filer.save_answers(books.tax_return, load_household("freelancer")).json
    filer.select_plan(tax_return, "bizPremium", expectedFeeCents=filer.list_rows(tax_return, "plans")[-1]["feeCents"])
    advisor.approve_return(tax_return)
    filer.pay_fee(tax_return, amount_cents=filer.get_return(tax_return)["balanceCents"])
    filer.submit_return(tax_return)
    switches.filing_outcome = "rejected"
    advisor.file_return(tax_return)
    documents = DocumentClient(filer, tax_return)
    document = documents.upload_file().json
    documents.send_request("POST", document, "/recognition")
    ThreadClient(filer, filer.id).send_message(returnId=tax_return["id"])
    case = agent.get_case(tax_return)
    return {
        "tax_return_id": tax_return["id"],
        "thread_id": tax_return["id"],
        "support_thread_id": filer.id,
        "advisor_id": advisor.id,
        "business_id": BUSINESS_ID,
        "document_id": document["id"],
        "payment_id": case["payments"][0]["id"],
        "submission_id": case["submissions"][0]["id"],
        "invoice_id": filer.list_rows(tax_return, "invoices")[0]["id"],
        "note_id": advisor.create_note(tax_return, "documentRequest")["id"],
        "message_id": ThreadClient(filer, tax_return["id"]).send_file().json["id"],
        "transaction_id": books.create_row().json["transaction"]["id"],
        "import_id": books.import_rows(SALE_ROW)["id"],
        "page_number": 1,
        "device_id": uuid4(),
        "refund_id": uuid4(),
    }


@pytest.fixture
def clients(app, ids, filer, advisor, agent):
    return {
        "anonymous": ApiClient(app, {"token": "", "user": {"id": None}}),
        "filer": filer,
        "otherFiler": Filer(app, "other@example.org"),
        "advisor": advisor,
        "unassignedAdvisor": Advisor(app, "unassigned@example.org"),
        "agent": agent,
    }


def get_status_code(client, method, path, body):
    if body != UPLOAD:
        return client.send_request(method, path, body).status_code
    form = {"file": (BytesIO(INVOICE_PDF), "invoice.pdf")}
    form |= {"documents": {"type": "invoice"}, "attachments": {"id": str(uuid4())}}.get(path.rpartition("/")[2], {})
    return (
        client.app.test_client().post(path, data=form, headers={"Authorization": f"Bearer {client.token}"}).status_code
    )


def erase_parameters(path):
    return re.sub(r"<.*?>|\{.*?\}", "*", path)


def test_every_route_is_listed(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.endpoint != "static"]
    routes = {(method, erase_parameters(rule.rule)) for rule in rules for method in rule.methods - {"HEAD", "OPTIONS"}}
    assert routes == {(method, erase_parameters(path)) for method, path, *_ in list_requests(defaultdict(str))}


def test_every_route_refuses_all_other_users(clients, ids):
    unrefused_requests = [
        (method, path, name, status_code)
        for method, path, admitted_names, body in list_requests(ids)
        for name in USER_NAMES - admitted_names
        if (status_code := get_status_code(clients[name], method, path.format(**ids), body))
        not in ({401} if name == "anonymous" else {403, 404})
    ]
    assert unrefused_requests == []


def test_every_route_admits_its_users(clients, ids):
    failed_requests = [
        (method, path, name, status_code)
        for method, path, admitted_names, body in list_requests(ids)
        for name in admitted_names
        if (status_code := get_status_code(clients[name], method, path.format(**ids), body)) in {*REFUSAL_CODES, 500}
    ]
    assert failed_requests == []


def test_every_staff_read_of_return_is_logged(app, clients, ids):
    unlogged_requests = []
    for method, path, admitted_names, body in list_requests(ids):
        # The filer's list of returns beside a support thread is a list like the queue.
        if method == "GET" and "{" in path and not path.endswith("/returns"):
            for name in admitted_names & {"advisor", "agent"}:
                earlier_count = len(list_accesses(app))
                get_status_code(clients[name], method, path.format(**ids), body)
                if len(list_accesses(app)) == earlier_count:
                    unlogged_requests.append((path, name))
    assert unlogged_requests == []


def test_every_socket_event_reaches_filer_and_assigned_advisor_only(app, clients, ids, advisor):
    sockets = {name: connect_socket(app, {"token": client.token}) for name, client in clients.items()}
    advisor.post_note({"id": ids["tax_return_id"]}, "comment")

    recipient_names = defaultdict(set)
    for name, socket in sockets.items():
        for event_name, _ in list_events(socket) if socket.is_connected() else []:
            recipient_names[event_name].add(name)

    assert recipient_names == dict.fromkeys(get_args(EventName), READERS)


def test_list_omits_returns_of_other_users(app, filer):
    filer.create_return()
    assert Filer(app, "other@example.org").send_request("GET", "/returns").json == []
