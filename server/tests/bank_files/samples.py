import json
from pathlib import Path

import pytest

from erstatto.bookkeeping.bank_files.errors import BankFileError
from erstatto.bookkeeping.bank_files.models import ColumnMapping
from erstatto.bookkeeping.bank_files.reading import read_bank_file

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "bank-exports"
EXPECTED_SUMMARIES = json.loads((SAMPLE_DIRECTORY / "expected.json").read_text())
HEADER = "Buchungstag;Name;Verwendungszweck;Betrag"


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def join_lines(*lines):
    return "\n".join(lines).encode()


def read_lines(*lines, **mapping):
    return read_bank_file(join_lines(*lines), ColumnMapping(**mapping) if mapping else None)


def list_amounts(bank_file):
    return [row.amount_cents for row in bank_file.booked_rows]


def list_reasons(bank_file):
    return [row.reason for row in bank_file.skipped_rows]


def get_read_error(data):
    with pytest.raises(BankFileError) as error:
        read_bank_file(data)
    return error.value
