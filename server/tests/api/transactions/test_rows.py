import csv
from io import StringIO
from uuid import uuid4

import pytest
from sqlalchemy import update

from erstatto.core.database import db
from erstatto.models import TaxReturn
from erstatto.services import transaction_rows
from tests.api.documents import DocumentClient
from tests.api.filer import Filer, get_error
from tests.api.transactions.client import (
    BUSINESS_ID,
    PAPER_ROW,
    PHONE,
    PHONE_ROW,
    SALE_ROW,
    SALES,
    TransactionClient,
)


def download_csv(books):
    return books.send_request("GET", f"/businesses/{BUSINESS_ID}/transactions-csv").data


def test_typed_row_counts_at_once(books):
    books.create_row(grossCents=1190_00, sorting=SALES)
    assert books.get_profit_cents() == 1190_00


def test_row_has_vat_of_whole_payment(books):
    sorting = {"category": "assetPurchase", "vatTreatment": "standard", "businessSharePercent": 50}
    books.create_row(grossCents=-1190_00, sorting=sorting)
    assert [row["includedVatCents"] for row in books.list_rows()] == [-190_00]


def test_repeated_id_adds_row_once(books):
    row_id = str(uuid4())
    books.create_row(id=row_id)
    books.create_row(id=row_id, grossCents=-45_00)
    assert books.list_amounts() == [-45_00]


def test_id_of_other_filer_changes_nothing(app, books):
    row = books.create_row().json["transaction"]
    response = TransactionClient(Filer(app, "other@example.org")).create_row(id=row["id"], grossCents=1)
    assert (response.status_code, books.list_rows()) == (409, [row])


def test_edit_changes_profit(books):
    row = books.create_row(sorting=PHONE).json["transaction"]
    books.update_row(row, grossCents=-100_00)
    assert books.get_profit_cents() == -50_00


def test_delete_removes_amount(books):
    row = books.create_row(sorting=PHONE).json["transaction"]
    books.send_request("DELETE", f"/transactions/{row['id']}")
    assert (books.list_rows(), books.get_profit_cents()) == ([], 0)


def test_typed_row_keeps_limit(books, monkeypatch):
    monkeypatch.setattr(transaction_rows, "MAX_TRANSACTION_COUNT", 1)
    books.create_row()
    assert get_error(books.create_row()) == (409, "tooManyTransactions")


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"bookingDate": "2027-01-11"}, (422, "dateOutsideYear")),
        ({"grossCents": 10_000_000_01}, (422, "invalidInput")),
        ({"businessId": "spouse-item1"}, (404, "notFound")),
    ],
)
def test_invalid_row_is_refused(books, fields, expected_error):
    assert get_error(books.create_row(**fields)) == expected_error


def test_receipt_must_belong_to_return(books, filer):
    document = DocumentClient(filer, filer.create_return(2025).json).upload_file().json
    assert get_error(books.create_row(receiptId=document["id"])) == (422, "receiptNotFound")


def test_deleting_receipt_keeps_row(books, filer):
    document = DocumentClient(filer, books.tax_return).upload_file().json
    books.create_row(receiptId=document["id"])
    filer.send_request("DELETE", f"/documents/{document['id']}")
    assert [row["receiptId"] for row in books.list_rows()] == [None]


def test_locked_return_refuses_every_write(app, books):
    confirmed_preview, open_preview = books.import_rows(PHONE_ROW), books.preview_rows(SALE_ROW)
    [row], [group] = books.list_rows(), books.list_groups()
    with app.app_context():
        db.session.execute(update(TaxReturn).values(status="submitted"))
        db.session.commit()
    responses = [
        books.create_row(),
        books.update_row(row),
        books.send_request("DELETE", f"/transactions/{row['id']}"),
        books.sort_group(group, PHONE),
        books.send_request("POST", f"/businesses/{BUSINESS_ID}/confirm-suggestions", {"groups": []}),
        books.send_request("POST", f"/businesses/{BUSINESS_ID}/unsort", {"transactionIds": []}),
        books.upload_file(b"any"),
        books.confirm_import(open_preview),
        books.undo_import(confirmed_preview),
    ]
    assert set(map(get_error, responses)) == {(409, "returnLocked")}


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [
        ({"search": "MUESSIG papier"}, [-17_49]),
        ({"search": "17,49"}, [-17_49]),
        ({"search": "1190"}, [1190_00]),
        ({"search": "100%_'"}, []),
        ({"category": "unsorted"}, [-17_49, 1190_00]),
        ({"category": "phone"}, [-40_00]),
        ({"isCredit": "true"}, [1190_00]),
        ({"lacksReceipt": "true"}, [-40_00]),
    ],
)
def test_list_is_filtered(books, query, expected_amounts):
    books.import_rows(SALE_ROW, PHONE_ROW, PAPER_ROW)
    books.sort_group(books.get_group("Funkwelle"), PHONE)
    assert books.list_amounts(**query) == expected_amounts


@pytest.mark.parametrize("search", ["", "papier"])
def test_pages_hold_each_row_of_one_day_once(books, search):
    books.import_rows(*[PAPER_ROW] * 5)
    pages = [books.get_page(limit=2, search=search).json]
    while pages[-1]["nextCursor"]:
        pages.append(books.get_page(limit=2, search=search, cursor=pages[-1]["nextCursor"]).json)
    assert [row for page in pages for row in page["items"]] == books.list_rows()


def test_malformed_cursor_is_refused(books):
    assert get_error(books.get_page(cursor="yesterday")) == (422, "invalidInput")


def test_csv_opens_in_german_spreadsheet(books):
    books.create_row(counterparty="Müßig; Söhne", purpose='Tarif "L"', grossCents=-1190_00, sorting=PHONE)
    data = download_csv(books)
    assert data.startswith(b"\xef\xbb\xbf")
    assert list(csv.reader(StringIO(data.decode("utf-8-sig")), delimiter=";"))[1] == [
        *("02.03.2026", "Müßig; Söhne", 'Tarif "L"', "-1190,00", "Telekommunikation", "Regelsatz"),
        *("50", "-595,00", "-95,00", "2026", ""),
    ]
