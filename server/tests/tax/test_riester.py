"""§§ 10a and 84 to 86 EStG. Rn. cites the BMF letter of 5 October 2023, whose examples are for 2023."""

import pytest

from tests.factories import calculate_document, calculate_line, create_couple_document, create_document, create_earner

FULL_CONTRACT = {"contributionCents": 1_925_00, "previousPayCents": 60_000_00}


def create_couple(taxpayer_contract, spouse_contract):
    """The taxable income before Riester is 150,000, with a tax of 43,054 in 2023."""
    return create_couple_document(create_earner(151_302_00, riester=taxpayer_contract), {"riester": spouse_contract})


def calculate_deduction_and_subsidy(document, year=2025):
    return calculate_line("riester", document, year), calculate_line("benefitOffset", document, year)


def test_directly_eligible_spouses_have_own_maximums():
    # Rn. 112: 2,100 + 1,075 are deducted, which saves 984 beyond the subsidies.
    estimate = calculate_document(create_couple({"contributionCents": 2_300_00}, {"contributionCents": 900_00}), 2023)
    assert (estimate.taxable_income_cents, estimate.income_tax_cents) == (146_825_00, 43_054_00 - 984_00)


def test_indirectly_eligible_spouse_raises_maximum_to_2160():
    # Rn. 113.
    document = create_couple({"contributionCents": 1_700_00}, {"eligibility": "indirect", "contributionCents": 250_00})
    estimate = calculate_document(document, 2023)
    assert (estimate.taxable_income_cents, estimate.income_tax_cents) == (147_840_00, 43_054_00 - 558_00)


@pytest.mark.parametrize(
    ("direct_cents", "indirect_cents", "expected_cents"), [(850_00, 60_00, 1_250_00), (800_00, 150_00, 1_176_00)]
)
def test_subsidies_are_prorated_below_minimum_contribution(direct_cents, indirect_cents, expected_cents):
    # Rn. 88 and 90: the minimum is 2,100 - 1,250, and 800 of it earn 1,176.47.
    document = create_couple(
        {"contributionCents": direct_cents, "previousPayCents": 60_000_00},
        {"eligibility": "indirect", "contributionCents": indirect_cents, "youngerChildCount": 3},
    )
    lines = {line.key: line for line in calculate_document(document, 2023).lines}
    assert lines["riester"].details[0].values["subsidyCents"] == expected_cents


def test_indirectly_eligible_spouse_needs_contribution_of_60():
    document = create_couple(FULL_CONTRACT, {"eligibility": "indirect", "contributionCents": 59_00})
    assert calculate_deduction_and_subsidy(document) == (2_100_00, 175_00)


def test_deduction_is_granted_and_subsidy_is_added_back():
    # 40,000 - 2,100 is taxed at 6,657.
    document = create_document({"grossWageCents": 41_266_00}, riester=FULL_CONTRACT)
    assert calculate_document(document).income_tax_cents == 6_657_00 + 175_00


def test_nothing_is_deducted_when_subsidy_is_better():
    # The deduction would save 7,320 - 6,657 = 663, and the subsidy is 175 + 185 + 2 × 300 = 960.
    contract = FULL_CONTRACT | {"olderChildCount": 1, "youngerChildCount": 2}
    document = create_document({"grossWageCents": 41_266_00}, riester=contract)
    assert calculate_document(document).income_tax_cents == 7_320_00


def test_deduction_is_dropped_when_it_raises_assessed_tax():
    # BFH X R 11/21: the credit of 4,000 covers the tax of 2,927 on 25,000, so the subsidy would be a net cost.
    document = create_document({"grossWageCents": 26_266_00}, riester=FULL_CONTRACT)
    document["deductions"] = {"householdServiceCents": 20_000_00}
    assert calculate_document(document).income_tax_cents == 0
