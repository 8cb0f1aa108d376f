import pytest

from tests.api.filer import Filer, get_error
from tests.api.transactions.client import (
    BUSINESS_ID,
    OTHER_BUSINESS_ID,
    PAPER_ROW,
    PHONE,
    PHONE_ROW,
    PRIVATE,
    SALE_ROW,
    SALES,
    TransactionClient,
    select_group,
)

APRIL_PHONE_ROW = "02.04.2026;FUNKWELLE  AG;Mobilfunk April;-60,00"
PHONE_REFUND_ROW = "20.04.2026;Funkwelle AG;Gutschrift;10,00"


@pytest.fixture
def phone_group(books):
    books.import_rows(PHONE_ROW, APRIL_PHONE_ROW, PHONE_REFUND_ROW, SALE_ROW, PAPER_ROW)
    return books.get_group("FUNKWELLE")


def confirm_suggestions(books):
    body = {"groups": [select_group(group) for group in books.list_groups()]}
    return books.send_request("POST", f"/businesses/{BUSINESS_ID}/confirm-suggestions", body)


def test_group_joins_spellings_but_not_directions(phone_group):
    assert (phone_group["rowCount"], phone_group["sumCents"]) == (2, -100_00)


def test_sorting_group_changes_profit_by_business_share(books, phone_group):
    books.sort_group(phone_group, PHONE)
    assert books.get_profit_cents() == -50_00


def test_private_rows_are_not_counted(books, phone_group):
    response = books.sort_group(phone_group, PRIVATE)
    assert (response.json["rowCount"], books.get_profit_cents()) == (2, 0)


def test_sorting_group_keeps_row_that_was_sorted_alone(books, phone_group):
    books.update_row(books.list_rows(search="April")[0], sorting=PRIVATE)
    books.sort_group(phone_group, PHONE)
    assert books.get_profit_cents() == -20_00


def test_refund_from_supplier_is_suggested_to_lower_expense(books, phone_group):
    books.sort_group(phone_group, PHONE)
    confirm_suggestions(books)
    assert books.get_profit_cents() == -45_00


def test_payment_to_client_gets_no_suggestion(books, phone_group):
    books.sort_group(books.get_group("Funkwelle", is_credit=True), SALES)
    assert books.get_group("FUNKWELLE")["suggestion"] is None


def test_money_from_tax_office_is_suggested_as_vat_refund(books):
    books.import_rows("10.02.2026;Finanzamt;USt;-300", "10.05.2026;Finanzamt;USt;80")
    books.sort_group(books.get_group("Finanzamt"), {"category": "vatPayment", "vatTreatment": "none"})
    assert books.list_groups()[0]["suggestion"]["category"] == "vatRefund"


def test_choice_is_suggested_in_other_year_without_counting(books, filer, phone_group):
    books.sort_group(phone_group, PHONE)
    earlier_books = TransactionClient(filer, 2025)
    earlier_books.import_rows(PHONE_ROW.replace("2026", "2025"))
    assert (earlier_books.list_groups()[0]["suggestion"], earlier_books.get_profit_cents()) == (PHONE, 0)


def test_choice_is_not_suggested_to_other_filer(app, books, phone_group):
    books.sort_group(phone_group, PHONE)
    other_books = TransactionClient(Filer(app, "other@example.org"))
    other_books.import_rows(PHONE_ROW)
    assert other_books.list_groups()[0]["suggestion"] is None


def test_choice_need_not_be_remembered(books, phone_group):
    books.sort_group(phone_group, PHONE, isRemembered=False)
    assert [group["suggestion"] for group in books.list_groups()] == [None] * 3


def test_choice_for_rows_without_name_is_not_remembered(books):
    books.create_row()
    books.sort_group(books.list_groups()[0], PRIVATE)
    books.create_row()
    assert books.list_groups()[0]["suggestion"] is None


def test_group_can_move_to_other_business(books, phone_group):
    books.sort_group(phone_group, PHONE, targetBusinessId=OTHER_BUSINESS_ID)
    assert (books.list_amounts(business_id=OTHER_BUSINESS_ID), books.get_profit_cents()) == ([-60_00, -40_00], 0)


def test_unsort_restores_group_and_deletes_saved_choice(books, phone_group):
    sorted_ids = books.sort_group(phone_group, PHONE).json["transactionIds"]
    body = {"transactionIds": sorted_ids, "forgottenGroup": select_group(phone_group)}
    books.send_request("POST", f"/businesses/{BUSINESS_ID}/unsort", body)
    assert (books.get_group("FUNKWELLE"), books.get_profit_cents()) == (phone_group, 0)


def test_vat_treatment_must_fit_category(books, phone_group):
    response = books.sort_group(phone_group, {"category": "wages", "vatTreatment": "standard"})
    assert get_error(response) == (422, "invalidInput")


def test_counts_include_unsorted_rows(books, phone_group):
    books.sort_group(phone_group, PRIVATE)
    counts = books.send_request("GET", "/transaction-counts").json
    assert counts == [{"businessId": BUSINESS_ID, "totalCount": 5, "unsortedCount": 3}]


def test_page_holds_suggested_groups_beyond_limit(books, phone_group):
    books.sort_group(phone_group, PHONE)
    page = books.send_request("GET", f"/businesses/{BUSINESS_ID}/counterparties?limit=1").json
    assert ([group["suggestion"] for group in page["groups"]], page["groupCount"]) == ([PHONE, None], 3)
