"""§ 32a EStG."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from erstatto.tax.tariff import calculate_tariff_tax_euro
from erstatto.tax.year_table import YEAR_TABLE


def test_coefficients_are_those_of_statute():
    # ttsim-dev/gettsim#1210: derived coefficients give 13,785.
    assert calculate_tariff_tax_euro(58_832, False, YEAR_TABLE[2026].tariff) == 13_784


@settings(derandomize=True, max_examples=500)
@given(st.sampled_from(list(YEAR_TABLE)), st.integers(0, 700_000), st.integers(1, 1_000), st.booleans())
def test_tariff_is_monotonic(year, income_euro, increase_euro, is_joint):
    tariff = YEAR_TABLE[year].tariff
    lower_euro = calculate_tariff_tax_euro(income_euro, is_joint, tariff)
    assert calculate_tariff_tax_euro(income_euro + increase_euro, is_joint, tariff) >= lower_euro


@pytest.mark.parametrize("year", list(YEAR_TABLE))
def test_tariff_is_monotonic_at_zone_bounds(year):
    tariff = YEAR_TABLE[year].tariff
    bounds_euro = tariff.basic_allowance_euro, tariff.zone2_bound_euro, tariff.zone3_bound_euro, tariff.zone4_bound_euro
    taxes_euro = [calculate_tariff_tax_euro(bound + step, False, tariff) for bound in bounds_euro for step in (0, 1)]
    assert taxes_euro == sorted(taxes_euro)
