from datetime import date
from uuid import UUID

import pypdfium2
import pytest
from sqlalchemy import func, select

from erstatto.core.database import db
from erstatto.models import TaxReturn, Transaction
from erstatto.models.transactions import TransactionDetails
from erstatto.services.return_access import commit_tax_return, lock_tax_return_for_task
from erstatto_dev.queries import record_queries
from tests.api.filer import load_household
from tests.api.filings import pay_for_return, read_texts
from tests.api.messages.clients import StaffClient, list_accesses, set_advisor
from tests.api.transactions.sums import refresh_bookkeeping

ROWS = [("sales", 59_500_00), ("goods", -11_900_00), ("private", -800_00), (None, -70_00)]


def get_business(tax_return):
    return tax_return["answers"]["taxpayer"]["businesses"]["item1"]


def add_rows(app, tax_return, rows):
    with app.app_context():
        row = lock_tax_return_for_task(UUID(tax_return["id"]))
        db.session.add_all(
            Transaction(
                tax_return_id=row.id,
                business_id="taxpayer-item1",
                booking_date=date(2026, 3, 1),
                details=TransactionDetails(gross_cents=gross_cents),
                category=category,
                vat_treatment="standard",
            )
            for category, gross_cents in rows
        )
        refresh_bookkeeping(row)
        commit_tax_return(row)


def read_pdf_text(filer, tax_return):
    response = filer.send_request("GET", f"/returns/{tax_return['id']}/businesses/taxpayer-item1/statement-pdf")
    return " ".join(
        " ".join(page.get_textpage().get_text_range() for page in pypdfium2.PdfDocument(response.data)).split()
    )


@pytest.fixture
def trader_return(app, filer):
    tax_return = filer.save_answers(filer.create_return().json, load_household("trader")).json
    add_rows(app, tax_return, ROWS)
    return filer.get_return(tax_return)


@pytest.fixture
def freelancer_return(filer):
    return filer.save_answers(filer.create_return().json, load_household("freelancer")).json


def test_typed_totals_complete_return(freelancer_return):
    # The arithmetic is in dev/testing/households.ts.
    assert (freelancer_return["status"], freelancer_return["estimate"]["resultCents"]) == ("ready", -2_762_00)


def test_transactions_complete_return(trader_return):
    assert (trader_return["status"], trader_return["estimate"]["totalIncomeCents"]) == ("ready", 47_600_00)


def test_count_omits_private_and_unsorted_rows(app, trader_return):
    with app.app_context():
        assert db.session.scalar(select(TaxReturn.business_transaction_count)) == 2


def test_rows_stop_counting_with_typed_totals(app, filer, trader_return):
    get_business(trader_return)["recordKeeping"] = "totals"
    filer.save_answers(trader_return, trader_return["answers"])
    with app.app_context():
        assert db.session.scalar(select(TaxReturn.business_transaction_count)) == 0


def test_altered_totals_change_nothing(filer, trader_return):
    get_business(trader_return)["statement"] |= {"revenueCents": 1, "profitCents": 1}
    trader_return["answers"]["taxpayer"]["vatSummary"]["vatReturn"]["balanceCents"] = -9_999_00

    saved_return = filer.save_answers(trader_return, trader_return["answers"]).json

    assert saved_return["filingHash"] == trader_return["filingHash"]


def test_statement_from_client_is_discarded(filer):
    answers = load_household("trader")
    answers["taxpayer"]["businesses"]["item1"]["statement"] = {"revenueCents": 1, "expenseCents": 0, "profitCents": 1}
    assert filer.save_answers(filer.create_return().json, answers).json["estimate"] is None


def test_saving_answer_reads_no_transaction(app, filer, trader_return):
    with record_queries(app) as queries:
        response = filer.save_answers(trader_return, trader_return["answers"])

    assert (response.status_code, [sql for sql, _ in queries if "transactions.details" in sql]) == (200, [])


def test_moving_amount_between_categories_changes_filing_hash(app, filer, trader_return):
    add_rows(app, trader_return, [("goods", 119_00), ("software", -119_00)])
    changed_return = filer.get_return(trader_return)
    assert changed_return["estimate"]["resultCents"] == trader_return["estimate"]["resultCents"]
    assert changed_return["filingHash"] != trader_return["filingHash"]


def test_accepted_filings_hold_profit_and_vat_balance(filer, trader_return, filing_gateway):
    filer.submit_return(pay_for_return(filer, trader_return))
    _, statement, vat_return = filing_gateway.received_payloads
    assert filer.get_return(trader_return)["status"] == "submitted"
    assert read_texts(statement, "E6007202") + read_texts(vat_return, "E3011401") == ["47600,00", "-1400,00"]


def test_removing_business_deletes_its_rows(app, filer, trader_return):
    emptied_return = filer.save_answers(trader_return, {"incomeTypes": ["trade"]}).json

    new_return = filer.save_answers(emptied_return, load_household("trader")).json

    assert new_return["estimate"] is None
    with app.app_context():
        assert db.session.scalar(select(func.count(Transaction.id))) == 0


def test_hiding_business_keeps_its_rows(filer, trader_return):
    hidden_return = filer.save_answers(trader_return, trader_return["answers"] | {"incomeTypes": []}).json
    restored_return = filer.save_answers(hidden_return, hidden_return["answers"] | {"incomeTypes": ["trade"]}).json
    assert restored_return["filingHash"] == trader_return["filingHash"]


def test_statements_are_listed_by_owner(filer, trader_return):
    [owner] = filer.send_request("GET", f"/returns/{trader_return['id']}/statements").json["owners"]
    assert (owner["name"], owner["businesses"]["taxpayer-item1"]["statement"]["profitCents"]) == (
        "Erika Mustermann",
        47_600_00,
    )


def test_pdf_shows_profit_and_assets(filer, freelancer_return):
    text = read_pdf_text(filer, freelancer_return)
    assert "Gewinn 10.111,50 €" in text
    assert "2.499,00 € 178,50 € 0,00 € 2.320,50 €" in text


def test_pdf_shows_vat_refund(filer, trader_return):
    assert "Erstattungsanspruch 1.400,00 €" in read_pdf_text(filer, trader_return)


def test_pdf_keeps_label_as_text(filer, freelancer_return):
    label = "**Şule** <b>Łódź</b> {nb} (\\"
    get_business(freelancer_return)["label"] = label
    filer.save_answers(freelancer_return, freelancer_return["answers"])
    assert label in read_pdf_text(filer, freelancer_return)


def test_pdf_of_unknown_business_is_not_found(filer, freelancer_return):
    path = f"/returns/{freelancer_return['id']}/businesses/spouse-item1/statement-pdf"
    assert filer.send_request("GET", path).status_code == 404


def test_assigned_advisor_reads_pdf_and_is_logged(app, freelancer_return):
    advisor = StaffClient(app, "advisor", "Beraterin")
    set_advisor(app, freelancer_return["id"], advisor)
    assert "Gewinn 10.111,50 €" in read_pdf_text(advisor, freelancer_return)
    assert list_accesses(app) == [(freelancer_return["id"], "viewBookkeeping")]
