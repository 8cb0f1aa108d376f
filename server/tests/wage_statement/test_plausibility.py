from random import Random

import pytest

from erstatto.tax.year_table import YEAR_TABLE
from erstatto.wage_statement.form import list_amount_keys
from erstatto.wage_statement.models import EMPTY, RecognizedLine, RecognizedStatement
from erstatto.wage_statement.plausibility import check_plausibility
from erstatto_dev.wage_statements.contents import PROFILES, create_random_content
from erstatto_dev.wage_statements.samples import create_sample_content

SAMPLE_AMOUNTS = create_sample_content(2025).amounts_cents


def find_withdrawn(amounts_cents, year=2025, is_exact=True):
    lines = dict.fromkeys(list_amount_keys(year), EMPTY)
    lines |= {key: RecognizedLine(status="read", amount_cents=cents) for key, cents in amounts_cents.items() if cents}
    statement = RecognizedStatement(year=year, employer_name=None, tax_class=None, lines=lines)
    checked_lines = check_plausibility(statement, is_exact).lines
    return {key: line.status for key, line in checked_lines.items() if line != lines[key]}


@pytest.mark.parametrize("profile", PROFILES)
@pytest.mark.parametrize("year", YEAR_TABLE)
def test_regular_employment_is_plausible(profile, year):
    for seed in range(20):
        assert find_withdrawn(create_random_content(year, profile, Random(seed)).amounts_cents, year) == {}


def test_individually_taxed_mini_job_is_plausible():
    assert find_withdrawn({"3": 6_672_00, "22a": 1_000_80, "23a": 240_19}) == {}


@pytest.mark.parametrize("key", ["4", "22a", "23a", "25", "26", "27"])
def test_tenfold_amount_is_implausible(key):
    assert find_withdrawn(SAMPLE_AMOUNTS | {key: 10 * SAMPLE_AMOUNTS[key]}) == {key: "implausible"}


def test_gross_wage_that_contradicts_most_lines_is_implausible():
    assert find_withdrawn(SAMPLE_AMOUNTS | {"3": 2_000_00})["3"] == "implausible"


def test_whole_health_contribution_without_subsidy_is_implausible():
    assert find_withdrawn(SAMPLE_AMOUNTS | {"25": 9_100_00}) == {"25": "implausible"}


def test_soli_above_its_rate_is_implausible():
    assert find_withdrawn(SAMPLE_AMOUNTS | {"5": 900_00})["5"] == "implausible"


def test_severance_may_exceed_gross_wage_until_2024():
    assert find_withdrawn(SAMPLE_AMOUNTS | {"10": 80_000_00}, year=2024) == {}


def test_severance_above_gross_wage_is_implausible_from_2025():
    assert find_withdrawn(SAMPLE_AMOUNTS | {"10": 80_000_00}) == {"10": "implausible"}


def test_negative_gross_wage_is_implausible():
    assert find_withdrawn({"3": -120_00}) == {"3": "implausible"}


def test_missing_care_contribution_in_image_is_unreadable():
    assert find_withdrawn(SAMPLE_AMOUNTS | {"26": 0}, is_exact=False) == {"26": "unreadable"}


def test_empty_line_beside_unreadable_companion_in_image_is_unreadable():
    lines = dict.fromkeys(list_amount_keys(2025), EMPTY)
    lines |= {"3": RecognizedLine(status="read", amount_cents=30_000_00), "22a": RecognizedLine(status="unreadable")}
    statement = RecognizedStatement(year=2025, employer_name=None, tax_class=None, lines=lines)
    assert check_plausibility(statement, is_exact=False).lines["23a"].status == "unreadable"


def test_image_without_gross_wage_confirms_no_empty_line():
    withdrawn = find_withdrawn({"22a": 4_836_00}, is_exact=False)
    assert withdrawn == {key: "unreadable" for key in list_amount_keys(2025) if key != "22a"}


def test_pension_shares_that_differ_in_one_digit_in_image_are_unreadable():
    withdrawn = find_withdrawn(SAMPLE_AMOUNTS | {"23a": 4_886_00}, is_exact=False)
    assert withdrawn == {"22a": "unreadable", "23a": "unreadable"}
