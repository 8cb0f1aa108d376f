"""Walks the URL map, so that a new route is covered without being listed here."""

import re
from uuid import uuid4

from tests.api.documents import DocumentClient
from tests.api.filer import CARD, Filer

ID_PARAMETER = "<uuid:tax_return_id>"
DOCUMENT_ID_PARAMETER = "<uuid:document_id>"
# It takes a form instead of JSON.
UPLOAD_ROUTE = ("POST", f"/returns/{ID_PARAMETER}/documents")
VALID_BODIES = {
    "answers": {"revision": 1, "answers": {}},
    "plan": {"planId": "standard"},
    "payments": {"expectedAmountCents": 39_99, "method": CARD},
    "submit": {"filingHash": "", "hasConsent": True},
}


def list_routes(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.endpoint != "static"]
    return [(method, rule.rule) for rule in rules for method in rule.methods - {"HEAD", "OPTIONS"}]


def fill_path(path, row_id):
    return re.sub(r"<int:\w+>", "1", re.sub(r"<uuid:\w+>", row_id, path))


def test_only_health_signup_and_login_work_without_token(app, client):
    anonymous_paths = {
        path
        for method, path in list_routes(app)
        if client.open(fill_path(path, str(uuid4())), method=method).status_code != 401
    }
    assert anonymous_paths == {"/health", "/auth/signup", "/auth/login"}


def test_every_return_route_hides_return_of_other_user(app, filer):
    tax_return = filer.create_planned_return(400_00)
    other_filer = Filer(app, "other@example.org")

    status_codes = {
        other_filer.send_request(
            method, path.replace(ID_PARAMETER, tax_return["id"]), VALID_BODIES.get(path.rpartition("/")[2])
        ).status_code
        for method, path in list_routes(app)
        if ID_PARAMETER in path and (method, path) != UPLOAD_ROUTE
    }

    assert status_codes == {404}


def test_upload_hides_return_of_other_user(app, documents):
    assert DocumentClient(Filer(app, "other@example.org"), documents.tax_return).upload_file().status_code == 404


def test_every_document_route_hides_document_of_other_user(app, documents):
    document = documents.upload_file().json
    documents.send_request("POST", document, "/recognition")
    other_filer = Filer(app, "other@example.org")

    status_codes = {
        other_filer.send_request(method, fill_path(path, document["id"]), {}).status_code
        for method, path in list_routes(app)
        if DOCUMENT_ID_PARAMETER in path
    }

    assert status_codes == {404}


def test_list_omits_returns_of_other_users(app, filer):
    filer.create_return()
    assert Filer(app, "other@example.org").send_request("GET", "/returns").json == []
