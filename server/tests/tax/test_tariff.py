import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from erstatto.tax.tariff import calculate_one_fifth_tax_euro, calculate_tariff_tax_euro
from erstatto.tax.year_table import YEAR_TABLE
from tests.factories import calculate_document, create_document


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


def test_severance_reaches_one_fifth_rule():
    # H 34.2 EStH 2025, example 3: taxable income 96,800 = 68,066 + 30,000 - 1,230 - 36.
    document = create_document(
        {"grossWageCents": 68_066_00, "severancePayCents": 30_000_00}, wageReplacementCents=20_000_00
    )
    assert calculate_document(document).income_tax_cents == 31_443_00


def test_line_15_counts_as_wage_replacement():
    # The tax office's calculator for 2025: taxable income 30,000 with 8,000 of benefits.
    document = create_document({"grossWageCents": 31_266_00, "wageReplacementCents": 8_000_00})
    assert calculate_document(document).income_tax_cents == 5_280_00


def test_coefficients_are_those_of_statute():
    # ttsim-dev/gettsim#1210: derived coefficients give 13,785.
    assert calculate_tariff_tax_euro(58_832, False, YEAR_TABLE[2026].tariff) == 13_784


@settings(derandomize=True, max_examples=500)
@given(st.sampled_from(list(YEAR_TABLE)), st.integers(0, 700_000), st.integers(1, 1_000), st.booleans())
def test_tariff_never_falls_as_income_rises(year, income_euro, increase_euro, is_joint):
    tariff = YEAR_TABLE[year].tariff
    lower_euro = calculate_tariff_tax_euro(income_euro, is_joint, tariff)
    assert calculate_tariff_tax_euro(income_euro + increase_euro, is_joint, tariff) >= lower_euro


@pytest.mark.parametrize("year", list(YEAR_TABLE))
def test_tariff_never_falls_at_zone_bounds(year):
    tariff = YEAR_TABLE[year].tariff
    bounds_euro = tariff.basic_allowance_euro, tariff.zone2_bound_euro, tariff.zone3_bound_euro, tariff.zone4_bound_euro
    taxes_euro = [calculate_tariff_tax_euro(bound + step, False, tariff) for bound in bounds_euro for step in (0, 1)]
    assert taxes_euro == sorted(taxes_euro)
