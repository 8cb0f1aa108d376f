"""§§ 18 and 19 UStG."""

import pytest

from erstatto.bookkeeping.vat_status import has_vat_return
from erstatto.interview.evaluation import evaluate_answers, select_visible_answers
from erstatto.tax.filing_duty import list_filing_duty_reasons
from tests.bookkeeping.factories import (
    REGULAR,
    SMALL_BUSINESS,
    create_answers,
    create_booking,
    derive_answers,
    derive_owner,
)
from tests.factories import NOW, create_earner

FIRST_YEAR = {"status": "smallBusiness", "isFirstYear": True}


def derive_summary(vat, sales_cents, year):
    return derive_owner(vat, create_booking("sales", sales_cents, "standard", f"{year}-06-15"), year=year).vat_summary


@pytest.mark.parametrize(
    ("year", "previous_cents", "expected_reason"),
    [
        (2024, 22_000_00, "withinLimits"),
        (2024, 22_000_01, "previousTurnoverAboveLimit"),
        (2025, 25_000_00, "withinLimits"),
        (2025, 25_000_01, "previousTurnoverAboveLimit"),
    ],
)
def test_previous_turnover_decides_status(year, previous_cents, expected_reason):
    assert (
        derive_summary(SMALL_BUSINESS | {"previousTurnoverCents": previous_cents}, 1_00, year).reason == expected_reason
    )


@pytest.mark.parametrize(
    ("vat", "year", "sales_cents", "expected_reason"),
    [
        (SMALL_BUSINESS, 2024, 60_000_00, "aboveForecast"),
        (SMALL_BUSINESS, 2025, 100_000_00, "withinLimits"),
        (SMALL_BUSINESS, 2025, 100_000_01, "turnoverAboveLimit"),
        (FIRST_YEAR, 2025, 25_000_00, "firstYear"),
        (FIRST_YEAR, 2025, 25_000_01, "turnoverAboveLimit"),
    ],
)
def test_current_turnover_ends_status_from_2025(vat, year, sales_cents, expected_reason):
    assert derive_summary(vat, sales_cents, year).reason == expected_reason


@pytest.mark.parametrize(("year", "expected_cents"), [(2024, 11_900_00), (2025, 10_000_00)])
def test_turnover_is_net_from_2025(year, expected_cents):
    assert derive_summary(REGULAR, 11_900_00, year).turnover_cents == expected_cents


def test_turnover_omits_sales_of_assets_and_services_abroad():
    bookings = [create_booking("assetSale", 900_00), create_booking("sales", 700_00, "euBusiness")]
    assert derive_owner(SMALL_BUSINESS, *bookings).vat_summary.turnover_cents == 0


def test_typed_turnover_omits_exempt_sales_and_services_abroad():
    # § 19 (2) UStG. They are still revenue.
    totals = {"recordKeeping": "totals", "revenueCents": 40_000_00, "excludedSalesCents": 30_000_00, "expenseCents": 0}
    owner = derive_owner(FIRST_YEAR, **totals)
    assert (owner.vat_summary.turnover_cents, owner.businesses["item1"].statement.revenue_cents) == (
        10_000_00,
        40_000_00,
    )


def test_limits_do_not_apply_to_owner_who_charges_vat():
    summary = derive_summary(REGULAR, 238_000_00, 2025)
    assert (summary.reason, summary.block_reason) == ("regularTaxation", None)


@pytest.mark.parametrize(("status", "expected"), [("smallBusiness", True), ("regular", False)])
def test_only_small_business_is_asked_about_previous_year(status, expected):
    missing_fields = evaluate_answers(create_answers({"status": status}, {}), 2025, NOW).missing_fields
    assert ("taxpayer.vat.isFirstYear" in missing_fields) is expected


def test_small_business_above_limit_is_blocked_before_it_has_figures():
    answers = derive_answers(create_answers(SMALL_BUSINESS | {"previousTurnoverCents": 30_000_00}, {}))
    assert evaluate_answers(answers, 2025, NOW).block_reasons == ["smallBusinessLimit"]


def test_turnover_of_all_businesses_counts_together():
    business = {"recordKeeping": "totals", "revenueCents": 15_000_00, "expenseCents": 0}
    owner = derive_answers(create_answers(FIRST_YEAR, business, business)).taxpayer
    assert owner.vat_summary.block_reason == "smallBusinessLimit"


@pytest.mark.parametrize(
    ("vat", "year", "expected"), [(REGULAR, 2025, True), (SMALL_BUSINESS, 2023, True), (SMALL_BUSINESS, 2024, False)]
)
def test_vat_return_is_due_by_status_and_year(vat, year, expected):
    assert has_vat_return(create_answers(vat, {}), year) is expected


def test_reverse_charge_requires_vat_return_of_small_business():
    answers = create_answers(SMALL_BUSINESS, {"recordKeeping": "transactions"})
    assert has_vat_return(derive_answers(answers, [create_booking("software", -10_00, "euBusiness")]), 2025)


def test_hidden_business_needs_no_vat_return():
    answers = create_answers(REGULAR, {}).model_copy(update={"income_types": ["employment"]})
    assert not has_vat_return(select_visible_answers(answers, 2025), 2025)


def test_vat_return_makes_filing_compulsory_despite_loss():
    answers = create_answers(REGULAR, {"recordKeeping": "transactions"}, **create_earner(40_000_00))
    evaluation = evaluate_answers(derive_answers(answers, [create_booking("goods", -119_00, "standard")]), 2025, NOW)
    assert list_filing_duty_reasons(evaluation.visible_answers, evaluation.normalized_answers, 2025) == ["vatReturn"]
