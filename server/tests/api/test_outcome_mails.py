"""A debit or a filing can end after the filer has closed the app."""

from erstatto.tasks.accounts import enqueue_account_mails
from tests.api.debits import return_debit
from tests.api.filer import SEPA

RECEIVED_SUBJECT = "Deine Zahlung ist da, du kannst abgeben"
FAILED_SUBJECT = "Deine Lastschrift hat nicht geklappt"


def list_subjects(mail_outbox):
    enqueue_account_mails()
    return [message.subject for message in mail_outbox.messages]


def test_rejected_filing_is_mailed(filer, switches, mail_outbox):
    switches.filing_outcome = "rejected"
    filer.submit_return(filer.create_planned_return(600_00))
    assert list_subjects(mail_outbox) == ["Das Finanzamt hat deine Erklärung nicht angenommen"]


def test_debit_before_filing_is_mailed(debited_return, mail_outbox):
    assert list_subjects(mail_outbox) == [RECEIVED_SUBJECT]


def test_debit_after_filing_is_not_mailed(filer, mail_outbox):
    tax_return = filer.submit_return(filer.create_planned_return(600_00)).json
    filer.save_assessment(tax_return, 600_00)
    filer.pay_fee(tax_return, SEPA)
    assert list_subjects(mail_outbox) == []


def test_failed_debit_is_mailed(filer, switches, mail_outbox):
    switches.payment_outcome = "failed"
    filer.pay_fee(filer.create_planned_return(400_00), SEPA)
    assert list_subjects(mail_outbox) == [FAILED_SUBJECT]


def test_returned_debit_is_mailed(debited_return, payment_gateway, mail_outbox):
    return_debit(payment_gateway)
    assert FAILED_SUBJECT in list_subjects(mail_outbox)


def test_card_payment_is_not_mailed(paid_return, mail_outbox):
    assert list_subjects(mail_outbox) == []
