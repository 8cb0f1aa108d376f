from datetime import timedelta

import pytest
from sqlalchemy import select, text

from erstatto.core.database import db
from erstatto.models import TransactionImport
from erstatto.services import transaction_imports, transaction_rows
from erstatto.services.import_previews import MAX_PREVIEW_COUNT
from erstatto.tasks.transaction_imports import delete_unused_imports
from tests.api.filer import Filer, get_error, run_concurrently
from tests.api.transactions.client import OTHER_BUSINESS_ID, PAPER_ROW, PHONE, PHONE_ROW, SALE_ROW, TransactionClient
from tests.bank_files.samples import EXPECTED_SUMMARIES, HEADER, join_lines, read_sample

DUTCH_FILE = join_lines("Boekdag;Naam;Bedrag", "02.03.2026;Bakkerij;-5,50")


def list_reasons(preview):
    return [row["reason"] for row in preview["skippedRows"]]


def test_previews_match_expected_summaries_without_business(books, filer):
    filer.save_answers(books.tax_return, {"incomeTypes": ["employment"]})
    previews = {name: books.upload_file(read_sample(name)).json for name in EXPECTED_SUMMARIES}
    summaries = {name: {key: previews[name][key] for key in expected} for name, expected in EXPECTED_SUMMARIES.items()}
    assert summaries == EXPECTED_SUMMARIES


def test_preview_adds_no_transaction(books):
    books.preview_rows(SALE_ROW)
    assert books.list_rows() == []


def test_preview_lists_each_skipped_row(books):
    preview = books.preview_rows(SALE_ROW, "offen;Stadtwerke;;-84,00", "01.06.2025;Alt;;-1,00", "02.03.2026;US;;-9 USD")
    assert [(row["lineNumber"], row["text"], row["reason"]) for row in preview["skippedRows"]] == [
        (3, "Stadtwerke", "pending"),
        (4, "Alt", "otherYear"),
        (5, "US", "otherCurrency"),
    ]


def test_imported_rows_are_unsorted_and_not_counted(books):
    books.import_rows(SALE_ROW, PHONE_ROW)
    assert ([row["sorting"] for row in books.list_rows()], books.get_profit_cents()) == ([None, None], 0)


def test_fee_becomes_transaction_of_its_own(books):
    books.confirm_import(books.upload_file(read_sample("paypal.csv")).json)
    rows = {(row["counterparty"], row["grossCents"]) for row in books.list_rows(search="Nordlicht")}
    assert rows == {("Nordlicht Verlag GmbH", 1190_00), ("PayPal", -29_98)}


def test_identical_rows_both_stay(books):
    books.import_rows(PAPER_ROW, PAPER_ROW)
    assert books.list_amounts() == [-17_49, -17_49]


def test_overlapping_file_adds_only_further_rows(books):
    books.import_rows(SALE_ROW, PAPER_ROW)
    preview = books.import_rows(PAPER_ROW.upper(), PAPER_ROW, PHONE_ROW)
    assert (list_reasons(preview), books.list_amounts()) == (["duplicate"], [-17_49, -17_49, -40_00, 1190_00])


def test_edited_row_is_still_recognized(books):
    books.import_rows(PHONE_ROW)
    books.update_row(books.list_rows()[0], counterparty="Handy", grossCents=-20_00)
    assert list_reasons(books.preview_rows(PHONE_ROW)) == ["duplicate"]


def test_row_of_other_business_is_not_added_again(books):
    books.import_rows(PHONE_ROW)
    assert books.confirm_import(books.preview_rows(PHONE_ROW), OTHER_BUSINESS_ID).json["addedCount"] == 0


def test_typed_row_with_same_date_and_amount_is_left_out_once(books):
    books.create_row(counterparty="Handy")
    preview = books.import_rows(PHONE_ROW, PHONE_ROW)
    assert (list_reasons(preview), books.list_amounts()) == (["similar"], [-40_00, -40_00])


def test_similar_row_can_be_included(books):
    books.create_row(counterparty="Handy")
    assert books.confirm_import(books.preview_rows(PHONE_ROW), included_row_indexes=[0]).json["addedCount"] == 1


def test_only_chosen_row_around_new_year_is_added_for_this_year(books):
    preview = books.preview_rows("05.01.2027;Finanzamt;USt;-300", "06.01.2027;Café;;-4", "11.01.2027;Miete;;-500")
    books.confirm_import(preview, included_row_indexes=[0, 2, 99])
    assert [(row["grossCents"], row["isForAdjacentYear"]) for row in books.list_rows()] == [(-300_00, True)]


def test_concurrent_confirmations_add_rows_once(books):
    preview = books.preview_rows(SALE_ROW, PHONE_ROW)
    added_counts = {response.json["addedCount"] for response in run_concurrently(lambda: books.confirm_import(preview))}
    assert (added_counts, len(books.list_rows())) == ({2}, 2)


def test_two_previews_of_one_file_add_rows_once(books):
    previews = [books.preview_rows(PHONE_ROW), books.preview_rows(PHONE_ROW)]
    assert [books.confirm_import(preview).json["addedCount"] for preview in previews] == [1, 0]


def test_concurrent_imports_keep_limit(books, monkeypatch):
    monkeypatch.setattr(transaction_rows, "MAX_TRANSACTION_COUNT", 5)
    previews = [books.preview_rows(*[f"0{day}.03.2026;Shop;;-1"] * 2) for day in range(1, 5)]
    responses = run_concurrently(lambda: books.confirm_import(previews.pop()), 4)
    assert (sorted(response.status_code for response in responses), len(books.list_rows())) == ([200, 200, 409, 409], 4)


def test_file_above_limit_is_refused_at_preview(books, monkeypatch):
    monkeypatch.setattr(transaction_rows, "MAX_TRANSACTION_COUNT", 1)
    assert books.preview_rows(SALE_ROW, PHONE_ROW)["code"] == "tooManyTransactions"


def test_undo_removes_rows_and_their_amounts(books):
    books.create_row(grossCents=-5_00)
    preview = books.import_rows(PHONE_ROW)
    books.sort_group(books.get_group("Funkwelle"), PHONE)
    books.undo_import(preview)
    assert (books.list_amounts(), books.get_profit_cents()) == ([-5_00], 0)


def test_undo_keeps_rows_that_later_file_holds_too(books):
    first_preview = books.import_rows(SALE_ROW, PHONE_ROW)
    books.import_rows(PHONE_ROW, PAPER_ROW)
    result = books.undo_import(first_preview).json
    assert (result["removedCount"], result["keptCount"], books.list_amounts()) == (1, 1, [-17_49, -40_00])


def test_undo_ignores_repeated_import_that_added_nothing(books):
    first_preview = books.import_rows(PHONE_ROW)
    books.import_rows(PHONE_ROW)
    books.undo_import(first_preview)
    assert books.list_rows() == []


def test_history_lists_imports_with_rows(books):
    books.import_rows(SALE_ROW, PHONE_ROW)
    books.preview_rows(PAPER_ROW)
    [entry] = books.send_request("GET", "/transaction-imports").json
    assert (entry["fileName"], entry["rowCount"], entry["lastBookingDate"]) == ("Umsätze.csv", 2, "2026-03-02")


def test_abandoned_preview_is_deleted_and_import_stays(app, books, clock):
    kept_id = books.import_rows(SALE_ROW)["id"]
    books.preview_rows(PHONE_ROW)
    clock.time += timedelta(hours=25)
    with app.app_context():
        delete_unused_imports()
        assert [str(import_id) for import_id in db.session.scalars(select(TransactionImport.id))] == [kept_id]


def test_oldest_preview_is_deleted_at_limit(books, clock):
    oldest_preview = books.preview_rows(SALE_ROW)
    clock.time += timedelta(minutes=1)
    for _ in range(MAX_PREVIEW_COUNT):
        books.preview_rows(PHONE_ROW)
    assert get_error(books.confirm_import(oldest_preview)) == (404, "importExpired")


def test_import_of_other_return_cannot_be_confirmed(app, books):
    other_books = TransactionClient(Filer(app, "other@example.org"))
    assert other_books.confirm_import(books.preview_rows(SALE_ROW)).status_code == 404


def test_database_holds_no_text_or_amount(app, books):
    books.import_rows(SALE_ROW)
    books.preview_rows(SALE_ROW)
    with app.app_context():
        tables = ("transactions", "transaction_imports")
        dump = repr([db.session.execute(text(f"SELECT * FROM {name}")).all() for name in tables])
    assert [plaintext for plaintext in ("Nordlicht", "Lektorat", "119000", ".csv") if plaintext in dump] == []


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [(b"", "fileEmpty"), (b"Dear Sir or Madam", "notABankExport"), (DUTCH_FILE, "bankLayoutUnknown")],
)
def test_unreadable_file_is_refused_with_cause(books, data, expected_code):
    assert get_error(books.upload_file(data)) == (422, expected_code)


def test_error_quotes_line_and_value(books):
    assert books.upload_file(join_lines(HEADER, "02.03.2026;A;;viel")).json["details"] == {"line": "2", "value": "viel"}


def test_suggested_columns_read_unknown_layout(books):
    mapping = books.upload_file(DUTCH_FILE, "/columns").json["suggestion"]
    assert books.upload_file(DUTCH_FILE, mapping=mapping).json["sumCents"] == -5_50


def test_mapping_without_amount_is_refused(books):
    assert get_error(books.upload_file(DUTCH_FILE, mapping={"dateColumn": 0})) == (422, "invalidInput")


def test_import_of_several_batches_adds_each_row_once(books, monkeypatch):
    monkeypatch.setattr(transaction_imports, "INSERT_BATCH_SIZE", 2)
    books.import_rows(*[f"0{day}.03.2026;Shop;;-{day}" for day in range(1, 6)])
    assert books.list_amounts() == [-5_00, -4_00, -3_00, -2_00, -1_00]
