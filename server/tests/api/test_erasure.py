import json
from datetime import UTC, datetime, timedelta

import pytest

from erstatto.core.storage import ObjectStorage
from erstatto.services import erasure
from erstatto.tasks import data_exports, deletions
from erstatto.tasks import documents as document_tasks
from erstatto.tasks import messages as message_tasks
from erstatto.tasks import payments as payment_tasks
from tests.api.documents import DocumentClient
from tests.api.filer import PASSWORD, SEPA, Filer, get_error
from tests.api.full_account import FullAccount, load_tables
from tests.api.messages.clients import ThreadClient
from tests.api.notices import file_family
from tests.api.sockets import connect_socket, list_events
from tests.api.staff import file_premium_return
from tests.factories import NOW

# These name no user. Any other table must be filled by FullAccount and emptied by the erasure.
UNOWNED_TABLE_NAMES = {"invoice_counters", "retention_records"}


def request_deletion(filer, password=PASSWORD):
    return filer.send_request("POST", "/me/deletion", {"password": password})


def run_jobs(clock, day_count):
    clock.time = NOW + timedelta(days=day_count)
    deletions.enqueue_due_erasures.delay()
    deletions.enqueue_detached_refunds.delay()


def erase_account(filer, clock, day_count=14):
    request_deletion(filer)
    run_jobs(clock, day_count)


def is_erased(filer):
    return filer.send_request("GET", "/me").status_code == 401


def list_records(app, kind):
    lines = app.test_cli_runner().invoke(args=["retention", "print", "2027"]).stdout.splitlines()
    return [record for record in map(json.loads, lines) if record["kind"] == kind]


def raise_os_error(*_):
    raise OSError("simulated failure")


def load_owned_tables(app):
    return {name: rows for name, rows in load_tables(app).items() if name not in UNOWNED_TABLE_NAMES}


def test_erasure_removes_all_of_one_user_and_nothing_of_another(app, advisor, agent, switches, clock, list_objects):
    FullAccount(app, "other@example.org", advisor, agent, switches)
    deletions.enqueue_detached_refunds.delay()
    other_tables, other_paths = load_owned_tables(app), set(list_objects())
    filer = FullAccount(app, "filer@example.org", advisor, agent, switches)
    assert [name for name, rows in load_owned_tables(app).items() if rows <= other_tables[name]] == []

    erase_account(filer, clock)

    assert (load_owned_tables(app), set(list_objects())) == (other_tables, other_paths)


def test_nothing_remains_after_retention(app, advisor, agent, switches, clock):
    staff_tables = load_tables(app)
    erase_account(FullAccount(app, "filer@example.org", advisor, agent, switches), clock)

    clock.time = datetime(2037, 12, 31, 23, tzinfo=UTC)  # New Year in Germany.
    deletions.delete_expired_records.delay()

    assert [name for name, rows in load_tables(app).items() if rows != staff_tables[name]] == ["invoice_counters"]


def test_records_stay_until_end_of_tenth_year(app, filer, clock):
    filer.submit_return(filer.create_planned_return(600_00))
    erase_account(filer, clock)
    clock.time = datetime(2037, 12, 31, 22, 59, tzinfo=UTC)
    deletions.delete_expired_records.delay()
    assert len(list_records(app, "filing")) == 1


def test_filed_payload_is_retained(app, filer, clock, filing_gateway):
    filer.submit_return(filer.create_planned_return(600_00))
    erase_account(filer, clock)
    assert [record["payload"] for record in list_records(app, "filing")] == filing_gateway.received_payloads


def test_identity_of_the_client_is_retained(app, filer, clock):
    filer.submit_return(filer.create_planned_return(600_00))
    erase_account(filer, clock)
    [client] = list_records(app, "filing")[0]["clients"]
    assert (client["birthCity"], client["nationality"]) == ("Berlin", "deutsch")


def test_consent_of_both_spouses_is_retained(app, filer, clock):
    tax_return = file_family(filer, "joint")
    erase_account(filer, clock)
    [record] = list_records(app, "filing")
    assert (record["consentHash"], record["hasSpouseConsent"]) == (tax_return["filingHash"], True)


def test_power_of_attorney_is_retained(app, filer, advisor, clock):
    file_premium_return(filer, advisor, 600_00)
    erase_account(filer, clock)
    assert list_records(app, "filing")[0]["powerOfAttorneyAt"] == "2027-01-10T12:00:00Z"


def test_rejected_payload_is_erased(app, filer, clock, switches):
    switches.filing_outcome = "rejected"
    filer.submit_return(filer.create_planned_return(600_00))
    erase_account(filer, clock)
    assert load_tables(app)["retention_records"] == set()


def test_unpaid_fee_is_retained(app, filer, clock):
    filer.submit_return(filer.create_planned_return(600_00))
    erase_account(filer, clock)
    [record] = list_records(app, "balance")
    assert (record["balanceCents"], record["debtorLines"][0]) == (39_99, "Erika Mustermann")


def test_payment_for_unfiled_return_is_refunded_with_credit_note(app, filer, clock, payment_gateway):
    filer.pay_fee(filer.create_planned_return(400_00))
    erase_account(filer, clock)
    assert list(payment_gateway.refunded_cents_by_key.values()) == [39_99]
    assert sorted(record["invoice"]["grossCents"] for record in list_records(app, "invoice")) == [-39_99, 39_99]


def test_payment_for_filed_return_is_not_refunded(filer, clock, payment_gateway):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return)
    filer.submit_return(tax_return)
    erase_account(filer, clock)
    assert (is_erased(filer), payment_gateway.refunded_cents_by_key) == (True, {})


def test_summary_names_what_is_erased_refunded_and_kept(filer):
    filed_return = filer.create_planned_return(600_00)
    filer.submit_return(filed_return)
    DocumentClient(filer, filed_return).upload_file()
    ThreadClient(filer, filer.id).send_message()
    filer.pay_fee(filer.create_planned_return(0, year=2025))
    kept = {"taxYear": 2026, "balanceCents": None, "keptUntil": "2037-12-31", "recordCount": 1}

    summary = filer.send_request("GET", "/me/deletion/summary").json

    assert {name: value for name, value in summary.items() if name != "schedule"} == {
        "taxYears": [2025, 2026],
        "documentCount": 1,
        "transactionCount": 0,
        "messageCount": 1,
        "refundCents": 39_99,
        "keptRecords": [
            kept | {"kind": "filing"},
            kept | {"kind": "balance", "balanceCents": 39_99},
            kept | {"kind": "invoice", "taxYear": None},
        ],
    }


def test_request_needs_password(filer):
    assert get_error(request_deletion(filer, "wrong password")) == (422, "wrongPassword")
    assert filer.send_request("GET", "/me/deletion").json == {"schedule": None}


def test_repeated_request_keeps_schedule(filer, clock):
    schedule = request_deletion(filer).json
    clock.time += timedelta(days=3)
    assert request_deletion(filer).json == schedule


def test_request_is_confirmed_by_mail_with_date(filer, mail_outbox):
    request_deletion(filer)
    [mail] = mail_outbox.messages
    assert (mail.recipients, "24.01.2027" in mail.body) == (["filer@example.org"], True)


def test_erasure_is_confirmed_by_mail(filer, clock, mail_outbox):
    filer.send_request("PUT", "/me/language", {"language": "en"})
    erase_account(filer, clock)
    assert mail_outbox.messages[-1].subject == "Your Erstatto account has been deleted"


def test_request_blocks_filing(filer):
    tax_return = filer.create_planned_return(600_00)
    request_deletion(filer)
    assert get_error(filer.submit_return(tax_return)) == (409, "deletionPending")


def test_request_blocks_filing_by_advisor(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.approve_return(tax_return)
    filer.submit_return(tax_return)
    request_deletion(filer)
    assert get_error(advisor.file_return(tax_return)) == (409, "deletionPending")


def test_request_blocks_prepayment(filer):
    tax_return = filer.create_planned_return(400_00)
    request_deletion(filer)
    assert get_error(filer.pay_fee(tax_return)) == (409, "deletionPending")


def test_account_stays_during_cancellation_period(filer, clock):
    erase_account(filer, clock, day_count=13.99)
    assert not is_erased(filer)


def test_cancelled_request_is_not_carried_out(filer, clock):
    erase_account(filer, clock, day_count=13)
    filer.send_request("DELETE", "/me/deletion")
    run_jobs(clock, 28)
    assert not is_erased(filer)


def test_request_cannot_be_cancelled_after_14_days(filer, clock):
    request_deletion(filer)
    clock.time += timedelta(days=14)
    assert get_error(filer.send_request("DELETE", "/me/deletion")) == (409, "deletionFinal")


@pytest.mark.parametrize(("day_count", "is_expected"), [(27.99, False), (28, True)])
def test_erasure_waits_for_open_filing_until_day_28(filer, clock, switches, day_count, is_expected):
    switches.filing_outcome = "timeout"
    filer.submit_return(filer.create_planned_return(600_00))
    erase_account(filer, clock, day_count)
    assert is_erased(filer) == is_expected


def test_filing_with_unknown_outcome_is_retained(app, filer, clock, switches):
    switches.filing_outcome = "timeout"
    filer.submit_return(filer.create_planned_return(600_00))
    erase_account(filer, clock, day_count=28)
    assert [record["receiptNumber"] for record in list_records(app, "filing")] == [None]


def test_erasure_waits_for_debit_and_refunds_it(filer, clock, switches, payment_gateway):
    switches.payment_outcome = "pending"
    filer.pay_fee(filer.create_planned_return(400_00), SEPA)
    erase_account(filer, clock)
    switches.payment_outcome = "paid"
    payment_tasks.enqueue_pending_payments.delay()

    run_jobs(clock, 15)

    assert (is_erased(filer), list(payment_gateway.refunded_cents_by_key.values())) == (True, [39_99])


def test_debit_that_is_open_on_day_28_is_retained(app, filer, clock, switches):
    switches.payment_outcome = "pending"
    [payment] = filer.pay_fee(filer.create_planned_return(400_00), SEPA).json["payments"]
    erase_account(filer, clock, day_count=28)
    assert [record["openPaymentId"] for record in list_records(app, "balance")] == [payment["id"]]


def test_address_can_sign_up_again(app, filer, clock):
    filer.create_return()
    erase_account(filer, clock)
    assert Filer(app, "filer@example.org").send_request("GET", "/returns").json == []


def test_erasure_disconnects_sockets(app, filer, clock):
    socket = connect_socket(app, {"token": filer.token})
    erase_account(filer, clock)
    assert not socket.is_connected()


def test_erasure_updates_support_inbox(app, filer, agent, clock):
    ThreadClient(filer, filer.id).send_message()
    socket = connect_socket(app, {"token": agent.token})
    erase_account(filer, clock)
    assert list_events(socket) == [("threadChanged", {"threadId": filer.id})]


def test_crash_before_commit_changes_nothing(app, filer, documents, clock, monkeypatch, list_objects):
    documents.upload_file()
    filer.pay_fee(filer.create_planned_return(0, year=2025))
    request_deletion(filer)
    tables, paths = load_tables(app), list_objects()
    monkeypatch.setattr(erasure, "create_invoice_record", raise_os_error)

    run_jobs(clock, 14)

    assert (load_tables(app), list_objects()) == (tables, paths)


def test_cleanup_removes_objects_after_crash_following_commit(filer, documents, clock, monkeypatch, list_objects):
    documents.upload_file()
    ThreadClient(filer, filer.id).send_file()
    filer.send_request("POST", "/me/export")
    with monkeypatch.context() as patch:
        patch.setattr(ObjectStorage, "delete_object", raise_os_error)
        erase_account(filer, clock)
    assert len(list_objects()) == 3

    for tasks in (document_tasks, message_tasks, data_exports):
        tasks.delete_orphaned_objects.delay()

    assert list_objects() == []
