from erstatto.core.gateways import Charge
from erstatto.services import payments
from erstatto.tasks import deletions
from erstatto.tasks import payments as payment_tasks
from tests.api.filer import SEPA, get_error, run_concurrently
from tests.api.full_account import create_export
from tests.api.messages.clients import ThreadClient
from tests.api.sockets import connect_socket, list_events


def create_paid_return(filer, **options):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return, **options)
    return filer.get_return(tax_return)


def list_invoice_numbers(filer):
    paths = [path for path in create_export(filer).namelist() if path.startswith("invoices/")]
    return [int(path.removesuffix(".pdf").rpartition("-")[2]) for path in paths]


def test_year_can_be_started_again(filer):
    filer.delete_return(filer.create_return().json)
    assert filer.create_return().status_code == 201


def test_other_return_stays(filer):
    other_return = filer.create_return(2025).json
    filer.delete_return(filer.create_return().json)
    assert filer.send_request("GET", "/returns").json == [other_return]


def test_documents_and_advisor_attachments_are_removed(filer, advisor, documents, list_objects):
    documents.upload_file()
    planned_return = filer.select_plan(filer.change_refund(documents.tax_return, 600_00), "premium").json
    ThreadClient(advisor, planned_return["id"]).send_file()
    assert len(list_objects()) == 2
    filer.delete_return(planned_return)
    assert list_objects() == []


def test_message_to_support_stays(filer):
    tax_return = filer.create_return().json
    thread = ThreadClient(filer, filer.id)
    thread.send_message(returnId=tax_return["id"])
    filer.delete_return(tax_return)
    assert [message["body"] for message in thread.list_messages()] == ["Hello"]


def test_other_devices_and_advisor_receive_event(app, filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    sockets = [connect_socket(app, {"token": client.token}) for client in (filer, advisor)]
    filer.delete_return(tax_return)
    assert [("returnChanged", {"returnId": tax_return["id"]}) in list_events(s) for s in sockets] == [True, True]


def test_filed_return_cannot_be_deleted(filer):
    tax_return = filer.create_planned_return(600_00)
    filer.submit_return(tax_return)
    assert get_error(filer.delete_return(tax_return)) == (409, "returnFiled")


def test_queued_return_cannot_be_deleted(filer, switches):
    switches.filing_outcome = "unreachable"
    tax_return = filer.create_planned_return(600_00)
    filer.submit_return(tax_return)
    assert get_error(filer.delete_return(tax_return)) == (409, "returnFiled")


def test_rejected_return_can_be_deleted(filer, switches):
    switches.filing_outcome = "rejected"
    tax_return = filer.create_planned_return(600_00)
    filer.submit_return(tax_return)
    assert filer.delete_return(tax_return).status_code == 204


def test_return_with_payment_in_progress_cannot_be_deleted(filer, switches):
    switches.payment_outcome = "pending"
    assert get_error(filer.delete_return(create_paid_return(filer, method=SEPA))) == (409, "paymentInProgress")


def test_concurrent_deletions_refund_once(filer, payment_gateway):
    tax_return = create_paid_return(filer)
    run_concurrently(lambda: filer.delete_return(tax_return))
    assert list(payment_gateway.refunded_cents_by_key.values()) == [39_99]


def test_refund_is_repeated_until_gateway_responds(filer, switches, payment_gateway):
    tax_return = create_paid_return(filer)
    switches.payment_outcome = "pending"
    filer.delete_return(tax_return)
    switches.payment_outcome = "paid"
    run_concurrently(deletions.enqueue_detached_refunds.delay, request_count=4)
    assert (list(payment_gateway.refunded_cents_by_key.values()), len(list_invoice_numbers(filer))) == ([39_99], 2)


def test_pending_refund_and_rest_add_up_to_payment(filer, agent, switches, payment_gateway):
    tax_return = create_paid_return(filer)
    switches.payment_outcome = "pending"
    agent.refund_payment(tax_return, tax_return["payments"][0], 10_00)
    switches.payment_outcome = "paid"
    filer.delete_return(tax_return)
    assert sorted(payment_gateway.refunded_cents_by_key.values()) == [10_00, 29_99]


def test_returned_debit_is_not_refunded(filer, payment_gateway):
    tax_return = create_paid_return(filer, method=SEPA)
    provider_ref = tax_return["payments"][0]["providerRef"]
    payment_gateway.charges_by_ref[provider_ref] = Charge("failed", provider_ref)
    filer.delete_return(tax_return)
    assert (payment_gateway.refunded_cents_by_key, len(list_invoice_numbers(filer))) == ({}, 2)


def test_invoices_stay_and_numbers_continue(filer):
    filer.delete_return(create_paid_return(filer))
    create_paid_return(filer)
    first_number, *later_numbers = list_invoice_numbers(filer)
    assert later_numbers == [first_number + 1, first_number + 2]


def test_rollback_leaves_no_gap_in_invoice_numbers(filer, monkeypatch):
    filer.pay_fee(filer.create_planned_return(0, year=2025))
    with monkeypatch.context() as patch:
        patch.setattr(payments, "reconcile_balance", None)  # The task fails after it has issued the invoice.
        create_paid_return(filer)
    payment_tasks.enqueue_pending_payments.delay()
    first_number, second_number = list_invoice_numbers(filer)
    assert second_number == first_number + 1
