import pytest

from erstatto.pricing import plans
from tests.api.documents import DocumentClient
from tests.api.filer import get_error, load_household
from tests.api.transactions.client import BUSINESS_ID, PRIVATE, SALES, TransactionClient


@pytest.fixture
def tax_return(filer, advisor, monkeypatch):
    """A freelancer on bizPremium at the base price. Each document after the first raises it."""
    monkeypatch.setattr(plans, "DOCUMENT_SURCHARGE", plans.VolumeSurcharge(batch_size=1, price_cents=10_00))
    tax_return = filer.save_answers(filer.create_return().json, load_household("freelancer")).json
    DocumentClient(filer, tax_return).upload_file()
    return filer.select_plan(tax_return, "bizPremium", expectedFeeCents=219_00).json


def list_fee_kinds(filer, tax_return):
    return [line["kind"] for line in filer.list_rows(tax_return, "plans")[-1]["feeLines"]]


def test_business_return_offers_both_business_plans(filer, tax_return):
    offers = [(plan["id"], plan["feeCents"]) for plan in filer.list_rows(tax_return, "plans")]
    assert offers == [("bizStandard", 89_90), ("bizPremium", 219_00)]


def test_quote_of_vat_liable_trader_includes_vat_return(filer):
    tax_return = filer.save_answers(filer.create_return().json, load_household("trader")).json
    assert "vatReturn" in list_fee_kinds(filer, tax_return)


def test_quote_other_than_shown_one_is_refused(filer, tax_return):
    assert get_error(filer.select_plan(tax_return, "bizPremium", expectedFeeCents=200_00)) == (409, "quoteChanged")


def test_higher_quote_must_be_accepted_again(filer, tax_return):
    DocumentClient(filer, tax_return).upload_file()
    assert filer.get_return(tax_return)["nextAction"] == "acceptQuote"


def test_unaccepted_quote_is_not_charged(filer, advisor, tax_return):
    advisor.approve_return(tax_return)
    DocumentClient(filer, tax_return).upload_file()
    assert get_error(filer.pay_fee(tax_return, amount_cents=229_00)) == (409, "quoteChanged")


def test_accepted_quote_keeps_approval(filer, advisor, tax_return):
    advisor.approve_return(tax_return)
    DocumentClient(filer, tax_return).upload_file()
    assert filer.select_plan(tax_return, "bizPremium", expectedFeeCents=229_00).json["nextAction"] == "pay"


def test_requested_document_does_not_count(filer, advisor, tax_return):
    DocumentClient(filer, tax_return).upload_file(requestId=advisor.create_note(tax_return, "documentRequest")["id"])
    assert list_fee_kinds(filer, tax_return) == ["base"]


def test_document_of_private_answer_does_not_count(filer, tax_return):
    DocumentClient(filer, tax_return).upload_file(linkedAnswer="deductions.medicalCents")
    assert list_fee_kinds(filer, tax_return) == ["base"]


def test_document_after_filing_does_not_change_fee(filer, advisor, tax_return):
    advisor.approve_return(tax_return)
    filer.pay_fee(tax_return, amount_cents=219_00)
    filer.submit_return(tax_return)
    advisor.file_return(tax_return)
    DocumentClient(filer, tax_return).upload_file()
    assert filer.get_return(tax_return)["balanceCents"] == 0


def test_only_business_transactions_count(filer, monkeypatch):
    monkeypatch.setattr(plans, "TRANSACTION_SURCHARGE", plans.VolumeSurcharge(batch_size=1, price_cents=20_00))
    books = TransactionClient(filer)
    for sorting in (SALES, SALES, PRIVATE, None):
        books.create_row(businessId=BUSINESS_ID, grossCents=100_00, sorting=sorting)
    lines = filer.list_rows(books.tax_return, "plans")[-1]["feeLines"]
    assert [line["itemCount"] for line in lines if line["kind"] == "transactions"] == [2]


def test_derived_total_cannot_be_proposed(advisor, tax_return):
    path = "taxpayer.businesses.item1.statement.revenueCents"
    assert get_error(advisor.post_note(tax_return, "proposal", answerPath=path, value=1)) == (422, "invalidInput")
