import pytest

from erstatto.wage_statement.assembly import assemble_statement
from erstatto.wage_statement.header import Header
from erstatto.wage_statement.layout import PrintedLine, TableContent
from erstatto.wage_statement.models import UNREADABLE, RecognizedLine


def create_table(unreadable_keys):
    values = {"3": RecognizedLine(status="read", amount_cents=52_000_00)} | dict.fromkeys(unreadable_keys, UNREADABLE)
    lines = [PrintedLine(key, value, follows_stray_amount=False, follows_gap=False) for key, value in values.items()]
    return TableContent(Header(employer_name="Nordlicht GmbH"), lines, ends_with_stray_amount=False)


@pytest.mark.parametrize(("unreadable_keys", "expected_name"), [([], "Nordlicht GmbH"), (["4"], None)])
def test_photo_yields_employer_name_only_if_amounts_are_legible(unreadable_keys, expected_name):
    assert assemble_statement([create_table(unreadable_keys)], is_exact=False).employer_name == expected_name


def test_line_missing_between_unreadable_lines_of_photo_is_unreadable():
    assert assemble_statement([create_table(["24c", "26"])], is_exact=False).lines["25"] == UNREADABLE
