import csv
import re
from io import StringIO

import pytest

from erstatto.bookkeeping.bank_files.reading import decode_text, read_bank_file
from tests.bank_files.samples import EXPECTED_SUMMARIES, list_reasons, read_sample

CSV_NAMES = [name for name in EXPECTED_SUMMARIES if name.endswith(".csv")]


def summarize_file(data):
    rows = read_bank_file(data).booked_rows
    return {
        "transactionCount": len(rows),
        "sumCents": sum(row.amount_cents + row.fee_cents for row in rows),
        "firstBookingDate": min(row.booking_date for row in rows).isoformat(),
        "lastBookingDate": max(row.booking_date for row in rows).isoformat(),
    }


def rewrite_cells(text, convert=str, delimiter=";", **dialect):
    source_delimiter = ";" if text.count(";") > text.count(",") / 2 else ","
    rows = csv.reader(StringIO(text, newline=""), delimiter=source_delimiter)
    output = StringIO()
    csv.writer(output, delimiter=delimiter, **dialect).writerows([convert(cell) for cell in row] for row in rows)
    return output.getvalue().encode()


def convert_to_american(cell):
    if re.fullmatch(r"-?[\d.]+,\d\d?|-?\d{1,3}\.\d{3}", cell):
        return cell.translate(str.maketrans(".,", ",."))
    return re.sub(r"^(\d+)\.(\d+)\.(\d+)$", r"\2/\1/\3", cell)


def convert_to_german(cell):
    return re.sub(r"^(\d{4})-(\d\d)-(\d\d)", r"\3.\2.\1", re.sub(r"^(-?\d+)\.(\d\d?)$", r"\1,\2", cell))


RESAVINGS = {
    "commas": lambda text: rewrite_cells(text, delimiter=","),
    "tabs": lambda text: rewrite_cells(text, delimiter="\t"),
    "quoted_semicolons": lambda text: rewrite_cells(text, quoting=csv.QUOTE_ALL),
    "carriage_returns": lambda text: rewrite_cells(text, lineterminator="\r", quoting=csv.QUOTE_ALL),
    "padded_cells": lambda text: rewrite_cells(text, lambda cell: f" {cell} "),
    "american_spreadsheet": lambda text: rewrite_cells(text, convert_to_american, delimiter=","),
    "german_spreadsheet": lambda text: rewrite_cells(text, convert_to_german),
    "utf_8": lambda text: text.encode(),
    "utf_16": lambda text: text.encode("utf-16"),
    "windows_1252": lambda text: text.encode("cp1252"),
    "upper_case": lambda text: text.upper().encode(),
    "lower_case": lambda text: text.lower().encode(),
    "title_rows": lambda text: f"Meine Umsätze, Stand 08.01.2027\n\nGeschäftskonto;2026\n{text}".encode(),
    "empty_rows": lambda text: text.replace("\n", "\n\n").encode(),
}


@pytest.mark.parametrize("name", EXPECTED_SUMMARIES)
def test_sample_matches_expected_summary(name):
    assert summarize_file(read_sample(name)) == EXPECTED_SUMMARIES[name]


@pytest.mark.parametrize("name", EXPECTED_SUMMARIES)
def test_sample_has_named_layout(name):
    assert read_bank_file(read_sample(name)).layout_name


@pytest.mark.parametrize("name", EXPECTED_SUMMARIES)
def test_sample_names_payer_and_payee(name):
    names = {row.counterparty for row in read_bank_file(read_sample(name)).booked_rows}
    assert names >= {"Käthe Öztürk-Muster", "Tierhilfe Musterstadt e.V."}


@pytest.mark.parametrize("resaving", RESAVINGS)
def test_resaved_samples_give_same_summaries(resaving):
    summaries = {name: summarize_file(RESAVINGS[resaving](decode_text(read_sample(name)))) for name in CSV_NAMES}
    assert summaries == {name: EXPECTED_SUMMARIES[name] for name in CSV_NAMES}


def test_rows_saved_as_single_cells_are_split_again():
    output = StringIO()
    csv.writer(output, delimiter=";").writerows([line] for line in decode_text(read_sample("n26.csv")).splitlines())
    assert summarize_file(output.getvalue().encode()) == EXPECTED_SUMMARIES["n26.csv"]


@pytest.mark.parametrize(
    ("name", "expected_reasons"),
    [
        ("comdirect.csv", ["pending", "balance"]),
        ("dkb-new.csv", ["pending"]),
        ("paypal.csv", ["hold", "hold"]),
        ("postbank.csv", ["balance"]),
        ("revolut-de.csv", ["pending"]),
        ("sparkasse-csv-camt.csv", ["pending"]),
        ("volksbank-old.csv", ["balance", "balance"]),
    ],
)
def test_skipped_rows_have_reasons(name, expected_reasons):
    assert list_reasons(read_bank_file(read_sample(name))) == expected_reasons


@pytest.mark.parametrize(
    ("name", "index", "expected_cents"), [("paypal.csv", 0, (1190_00, -29_98)), ("revolut-en.csv", 2, (-52_90, -53))]
)
def test_fee_is_kept_apart_from_amount(name, index, expected_cents):
    row = read_bank_file(read_sample(name)).booked_rows[index]
    assert (row.amount_cents, row.fee_cents) == expected_cents
