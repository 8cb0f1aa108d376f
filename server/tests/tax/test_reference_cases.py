import pytest

from tests.factories import calculate_document, load_cases

HOUSEHOLD_CASES = load_cases("gettsim.jsonl") + load_cases("published.jsonl")


@pytest.mark.parametrize(
    "case", load_cases("tariff.jsonl"), ids=lambda case: f"{case['year']}-{case['taxableIncomeEuro']}"
)
def test_tax_and_soli_match_ministry_program(case):
    # The wage is the taxable income plus the employee allowance and the special expense allowance.
    wage_cents = (case["taxableIncomeEuro"] + 1230 + (72 if case["isJoint"] else 36)) * 100
    employments = {"a": {"grossWageCents": wage_cents // 2}, "b": {"grossWageCents": wage_cents // 2}}
    household = {"maritalStatus": "married" if case["isJoint"] else "single"}

    estimate = calculate_document({"household": household, "taxpayer": {"employments": employments}}, case["year"])

    assert (estimate.income_tax_cents, estimate.soli_cents) == (case["incomeTaxEuro"] * 100, case["soliCents"])


@pytest.mark.parametrize("case", HOUSEHOLD_CASES, ids=lambda case: case["id"])
def test_household_matches_outside_source(case):
    estimate = calculate_document(case["answers"], case["year"]).model_dump()

    actual = {name: estimate[name] for name in case["expected"]}
    assert actual == pytest.approx(case["expected"], abs=case["toleranceCents"], rel=0)
