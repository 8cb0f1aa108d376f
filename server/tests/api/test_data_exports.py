import json
import os
from datetime import timedelta

import pytest
from cryptography.exceptions import InvalidTag
from sqlalchemy import select

from erstatto.core.database import Base, db
from erstatto.models import LoginSession, Payment, User
from erstatto.services import export_contents
from erstatto.services.export_tables import OMITTED_TABLES, create_row_conditions
from erstatto.tasks import data_exports as export_tasks
from tests.api.documents import INVOICE_PDF, DocumentClient
from tests.api.filer import Filer, get_error
from tests.api.full_account import FullAccount, create_export


@pytest.fixture
def full_account(app, advisor, agent, switches):
    return FullAccount(app, "filer@example.org", advisor, agent, switches)


def get_export(filer):
    return filer.send_request("GET", "/me/export").json


def read_texts(archive):
    return {path: archive.read(path).decode() for path in archive.namelist() if path.endswith((".json", ".txt"))}


def replace_file_reading(monkeypatch, action):
    """Run action when the job reads a document."""
    read_file = export_contents.read_file
    monkeypatch.setattr(export_contents, "read_file", lambda file: (action(), read_file(file))[1])


def raise_os_error():
    raise OSError("simulated failure")


def test_every_table_is_exported_or_has_reason():
    exported_names = [model.__tablename__ for model in create_row_conditions(None)]
    assert sorted([*exported_names, *OMITTED_TABLES]) == sorted(Base.metadata.tables)


def test_export_has_rows_of_every_table(full_account):
    archive = create_export(full_account)
    names = Base.metadata.tables.keys() - OMITTED_TABLES.keys()
    assert [name for name in names if not json.loads(archive.read(f"data/{name}.json"))] == []


def test_export_has_every_file(full_account, filing_gateway):
    archive = create_export(full_account)
    paths = [entry["path"] for entry in json.loads(archive.read("data/files.json"))]
    payloads = [archive.read(path).decode() for path in paths if "accepted" in path]
    assert payloads == filing_gateway.received_payloads
    assert {"2026/documents/Lohn.pdf", "attachments/invoice.pdf", "attachments/invoice (2).pdf"} <= set(paths)
    assert len([path for path in paths if path.startswith("invoices/")]) == 3


def test_export_has_the_pdf_of_a_filed_return(filer):
    filer.submit_return(filer.create_planned_return(600_00))
    assert create_export(filer).read("2026/filings/tax-return.pdf").startswith(b"%PDF")


def test_export_has_no_secret(app, full_account):
    text = "".join(read_texts(create_export(full_account)).values())
    with app.app_context():
        columns = (User.password_hash, User.email_hmac, LoginSession.token_hash, Payment.gateway_token)
        secrets = [value for column in columns for value in db.session.scalars(select(column))]
    assert [value for value in [*secrets, "advisor@example.org", "agent@example.org"] if value in text] == []


@pytest.mark.usefixtures("full_account")
def test_export_has_nothing_of_another_user(app):
    texts = read_texts(create_export(Filer(app, "other@example.org")))
    row_counts = {path: len(json.loads(text)) for path, text in texts.items() if path.endswith(".json")}
    assert {path: count for path, count in row_counts.items() if count} == {
        "data/users.json": 1,
        "data/login_sessions.json": 1,
        "data/threads.json": 1,
        "data/read_states.json": 2,
    }


def test_export_has_answers_as_api_names_them(filer):
    tax_return = filer.create_planned_return(600_00)
    [row] = json.loads(create_export(filer).read("data/tax_returns.json"))
    assert row["answers"]["taxpayer"]["taxId"] == tax_return["answers"]["taxpayer"]["taxId"]


def test_export_has_document_unchanged(filer, documents):
    documents.upload_file()
    assert create_export(filer).read("2026/documents/invoice.pdf") == INVOICE_PDF


@pytest.mark.parametrize(("language", "expected_start"), [("de", b"Deine Daten"), ("en", b"Your data")])
def test_readme_is_in_language_of_user(filer, language, expected_start):
    filer.send_request("PUT", "/me/language", {"language": language})
    assert create_export(filer).read("README.txt").startswith(expected_start)


def test_ready_export_names_size_and_expiry(filer):
    filer.send_request("POST", "/me/export")
    size_bytes = len(filer.send_request("GET", "/me/export/archive").data)
    assert get_export(filer) == {"state": "ready", "sizeBytes": size_bytes, "expiresAt": "2027-01-11T12:00:00Z"}


def test_stored_archive_holds_no_plaintext(filer, list_objects):
    create_export(filer)
    [path] = list_objects()
    assert b"README" not in path.read_bytes()


def test_truncated_archive_fails_download(filer, list_objects):
    create_export(filer)
    [path] = list_objects()
    os.truncate(path, path.stat().st_size - 1)
    with pytest.raises(InvalidTag):
        filer.send_request("GET", "/me/export/archive").get_data()


def test_export_is_not_served_after_a_day(filer, clock):
    create_export(filer)
    clock.time += timedelta(days=1)
    assert get_error(filer.send_request("GET", "/me/export/archive")) == (404, "notFound")


@pytest.mark.parametrize(("hour_count", "expected_count"), [(23, 1), (24, 0)])
def test_archive_is_removed_after_a_day(filer, clock, list_objects, hour_count, expected_count):
    create_export(filer)
    clock.time += timedelta(hours=hour_count)
    export_tasks.recover_exports.delay()
    export_tasks.delete_orphaned_objects.delay()
    assert len(list_objects()) == expected_count


def test_new_export_replaces_last_one(filer, list_objects):
    create_export(filer)
    create_export(filer)
    assert len(list_objects()) == 1


def test_failed_export_leaves_no_archive(filer, documents, list_objects, monkeypatch):
    documents.upload_file()
    replace_file_reading(monkeypatch, raise_os_error)
    filer.send_request("POST", "/me/export")
    assert (get_export(filer)["state"], len(list_objects())) == ("failed", 1)


def test_export_of_lost_worker_fails_after_timeout(filer, clock, monkeypatch):
    monkeypatch.setattr(export_tasks.data_exports, "write_archive", lambda _: None)
    filer.send_request("POST", "/me/export")
    clock.time += timedelta(minutes=5)
    export_tasks.recover_exports.delay()
    assert get_export(filer)["state"] == "failed"


def test_export_is_built_after_broker_outage(filer, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(export_tasks.build_export, "delay", lambda _: None)
        assert filer.send_request("POST", "/me/export").json["state"] == "preparing"
    export_tasks.recover_exports.delay()
    assert get_export(filer)["state"] == "ready"


def test_document_deleted_during_export_is_left_out(filer, monkeypatch):
    documents = DocumentClient(filer, filer.create_return().json)
    document = documents.upload_file().json
    replace_file_reading(monkeypatch, lambda: documents.send_request("DELETE", document))
    assert json.loads(create_export(filer).read("data/files.json")) == []
