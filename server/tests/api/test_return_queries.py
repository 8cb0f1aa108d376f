"""The number of SQL statements on the routes that the app calls most."""

import pytest

from erstatto_dev.queries import record_queries
from tests.api.filer import create_answers, load_household
from tests.api.queries import count_read_queries
from tests.api.staff import WAGE_TAX_PATH, file_premium_return

# The session, the locked return, its payments, and the update.
SAVE_QUERY_COUNT = 4


def count_save_queries(filer, tax_return):
    """The changed answer leaves the status and the profile as they are."""
    tax_return = filer.get_return(tax_return)
    tax_return["answers"]["taxpayer"]["homeOfficeDayCount"] += 1
    with record_queries(filer.app) as queries:
        assert filer.save_answers(tax_return, tax_return["answers"]).json["status"] == tax_return["status"]
    return len(queries)


def create_draft_answers():
    answers = create_answers(600_00)
    del answers["address"]
    return answers


@pytest.mark.parametrize(
    ("answers", "expected_status"),
    [
        pytest.param(create_draft_answers(), "draft", id="draft"),
        pytest.param(create_answers(600_00), "ready", id="employee"),
        pytest.param(load_household("family"), "ready", id="family"),
        pytest.param(load_household("freelancer"), "ready", id="freelancer"),
    ],
)
def test_saving_without_plan_takes_four_queries(filer, answers, expected_status):
    tax_return = filer.save_answers(filer.create_return().json, answers).json
    assert (tax_return["status"], count_save_queries(filer, tax_return)) == (expected_status, SAVE_QUERY_COUNT)


def test_saving_draft_with_plan_takes_four_queries(filer):
    tax_return = filer.save_answers(filer.create_planned_return(600_00), create_draft_answers()).json
    assert (tax_return["planId"], count_save_queries(filer, tax_return)) == ("standard", SAVE_QUERY_COUNT)


def test_saving_paid_return_takes_four_queries(filer):
    tax_return = filer.create_planned_return(100_00)
    assert filer.pay_fee(tax_return).json["payments"]
    assert count_save_queries(filer, tax_return) == SAVE_QUERY_COUNT


def test_saving_on_advisor_plan_also_loads_advisor_and_notes(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    assert count_save_queries(filer, tax_return) == SAVE_QUERY_COUNT + 2


def test_saving_takes_no_query_per_note(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.create_note(tax_return, "comment")
    expected_count = count_save_queries(filer, tax_return)
    for value in (7_000_00, 7_100_00):
        advisor.create_note(tax_return, "proposal", answerPath=WAGE_TAX_PATH, value=value)
    assert count_save_queries(filer, tax_return) == expected_count


def test_reading_draft_takes_three_queries(filer):
    assert count_read_queries(filer, f"/returns/{filer.create_return().json['id']}") == 3


def test_listing_takes_no_query_per_return(filer, advisor):
    filer.create_return(2023)
    expected_count = count_read_queries(filer, "/returns")
    file_premium_return(filer, advisor, 600_00)
    for year in (2024, 2025):
        tax_return = filer.create_planned_return(600_00, "premium", year)
        advisor.create_note(tax_return, "proposal", answerPath=WAGE_TAX_PATH, value=7_000_00)
    assert count_read_queries(filer, "/returns") == expected_count
