"""§ 9 (6) and § 10 (1) no. 7 EStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_document


def create_student(stage, **education):
    return {"taxpayer": {"education": {"stage": stage, **education}}}


@pytest.mark.parametrize(("stage", "expected_cents"), [("first", 0), ("further", 9_000_00)])
def test_only_further_degree_creates_loss(stage, expected_cents):
    assert calculate_document(create_student(stage, feeCents=9_000_00)).loss_cents == expected_cents


@pytest.mark.parametrize(("fee_cents", "expected_cents"), [(5_999_00, 5_999_00), (6_001_00, 6_000_00)])
def test_first_degree_is_special_expense_up_to_6000(fee_cents, expected_cents):
    document = create_document(education={"stage": "first", "feeCents": fee_cents})
    assert calculate_line("specialExpenses", document) == expected_cents


def test_full_time_student_has_commuting_allowance():
    # § 9 (4) sentence 8 EStG: (20 × 0.30 + 20 × 0.38) × 100.
    document = create_student("further", distanceKm=40, dayCount=100, usesCar=True)
    assert calculate_document(document).work_expense_cents == 1_360_00


def test_commute_subsidy_also_reduces_commute_to_campus():
    # § 3 no. 15 sentence 3 EStG: 20 × 0.30 × 100 - 588, beside fees above the employee allowance.
    education = {"stage": "further", "feeCents": 2_000_00, "distanceKm": 20, "dayCount": 100}
    document = create_document({"grossWageCents": 9_000_00, "taxFreeCommuteSubsidyCents": 588_00}, education=education)
    assert calculate_document(document).work_expense_cents == 2_012_00


def test_drive_to_school_within_employment_is_business_trip():
    # § 9 (4) sentence 8 EStG makes a school the first workplace only outside an employment: 2 × 40 × 0.30 × 100.
    document = create_student("withinEmployment", distanceKm=40, dayCount=100, usesCar=True)
    assert calculate_document(document).work_expense_cents == 2_400_00


def test_job_and_studies_share_home_office_maximum():
    document = create_document(homeOfficeDayCount=150, education={"stage": "further", "homeDayCount": 150})
    assert calculate_document(document).work_expense_cents == 1_260_00
