"""§ 34 (1) EStG."""

import pytest

from erstatto.tax.tariff import calculate_one_fifth_tax_euro
from erstatto.tax.year_table import YEAR_TABLE
from tests.factories import calculate_document, create_document, create_items


@pytest.mark.parametrize(
    ("income_euro", "severance_euro", "progression_euro", "is_joint", "expected_euro"),
    [
        (72_150, 25_000, 0, True, 11_742),
        (182_150, 225_000, 0, True, 12_010),
        (96_800, 30_000, 20_000, False, 31_443),
        (15_000, 30_000, 40_000, False, 2_000),
    ],
)
def test_one_fifth_rule_matches_esth_2025(income_euro, severance_euro, progression_euro, is_joint, expected_euro):
    tariff = YEAR_TABLE[2025].tariff
    assert (
        calculate_one_fifth_tax_euro(income_euro, severance_euro, progression_euro, is_joint, tariff) == expected_euro
    )


def test_severance_pay_is_taxed_by_one_fifth_rule():
    # H 34.2 EStH 2025, example 3: taxable income 96,800 = 68,066 + 30,000 - 1,230 - 36.
    document = create_document(
        {"grossWageCents": 68_066_00, "severancePayCents": 30_000_00}, wageReplacementCents=20_000_00
    )
    assert calculate_document(document).income_tax_cents == 31_443_00


def test_employee_allowance_reduces_severance_only_with_its_remainder():
    # H 34.1 EStH: a wage of 1,000 leaves 230, so 100,000 fall under the rule beside a remainder of 20,000.
    # The tax on 20,000 is 1,639, and on 40,000 it is 7,320.
    lines = {"grossWageCents": 1_000_00, "severancePayCents": 100_230_00}
    document = create_document(lines, rentals=create_items({"rentCents": 20_036_00}))
    assert calculate_document(document).income_tax_cents == 1_639_00 + 5 * (7_320_00 - 1_639_00)
