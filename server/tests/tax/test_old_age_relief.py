"""§ 24a EStG. A person born in June 1958 belongs to the cohort of 2023: 14%, at most 665."""

import pytest

from erstatto.tax.statutory_values import OLD_AGE_RELIEF_BY_COHORT
from erstatto.tax.year_table import YEAR_TABLE
from tests.factories import calculate_document, calculate_line, create_couple_document, create_earner, create_items

BIRTH_DATE = "1958-06-30"


def calculate_relief(person, year=2025):
    return calculate_line("oldAgeRelief", {"taxpayer": person | {"birthDate": BIRTH_DATE}}, year)


@pytest.mark.parametrize(
    ("birth_date", "expected_cents"),
    [("1961-01-02", 0), ("1961-01-01", 627_00), ("1958-06-30", 665_00), ("1935-06-30", 1_900_00)],
)
def test_maximum_follows_cohort(birth_date, expected_cents):
    # Without the relief, the taxable income is 40,000.
    document = {"taxpayer": create_earner(41_266_00, birthDate=birth_date)}
    assert calculate_document(document).taxable_income_cents == 40_000_00 - expected_cents


def test_tax_free_wage_earns_no_relief():
    # ttsim-dev/gettsim#1223: 24,000 are exempt as Aktivrente, so line 3 of the wage statement is zero.
    assert calculate_relief(create_earner(0), 2026) == 0


@pytest.mark.parametrize(
    ("rental", "expected_cents"), [({}, 420_00), ({"rentCents": 1_001_00}, 561_00), ({"repairCents": 900_00}, 420_00)]
)
def test_base_is_gross_wage_and_positive_other_income(rental, expected_cents):
    # 14% of 3,000, or of 4,001 and rounded up.
    assert calculate_relief(create_earner(3_000_00, rentals=create_items(rental))) == expected_cents


def test_relief_is_per_spouse():
    document = create_couple_document(create_earner(50_000_00, birthDate=BIRTH_DATE), {"birthDate": BIRTH_DATE})
    assert calculate_line("oldAgeRelief", document) == 665_00


def test_every_year_has_its_cohort():
    assert set(YEAR_TABLE) <= set(OLD_AGE_RELIEF_BY_COHORT)
