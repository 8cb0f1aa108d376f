"""§§ 20 and 32d EStG. The earners have a marginal rate of 42%, so the flat tax is the cheaper one."""

import pytest

from tests.factories import calculate_document, calculate_line, create_couple_document, create_earner


def create_investor(capital, **person):
    return create_earner(101_266_00, capital=capital, **person)


def calculate_flat_tax(capital, **person):
    return calculate_line("capitalTax", {"taxpayer": create_investor(capital, **person)})


def calculate_couple_flat_tax(taxpayer_capital, spouse_capital, **household):
    document = create_couple_document(create_investor(taxpayer_capital), create_investor(spouse_capital), **household)
    return calculate_line("capitalTax", document)


def calculate_remaining_losses(capital, **person):
    losses = calculate_document({"taxpayer": create_investor(capital, **person)}).remaining_losses["taxpayer"]
    return losses.share_cents, losses.capital_cents


@pytest.mark.parametrize(("income_cents", "expected_cents"), [(1_000_00, 0), (1_004_00, 1_00), (5_000_00, 1_000_00)])
def test_flat_tax_is_quarter_above_saver_allowance(income_cents, expected_cents):
    assert calculate_flat_tax({"incomeCents": income_cents}) == expected_cents


def test_tax_withheld_within_saver_allowance_is_refunded():
    capital = {"incomeCents": 800_00, "withheldTaxCents": 200_00, "withheldSoliCents": 11_00}
    assert calculate_document({"taxpayer": {"capital": capital}}).result_cents == 211_00


def test_church_tax_and_foreign_tax_lower_flat_tax():
    # (4,000 - 4 × 150) / 4.09 = 831.30.
    capital = {"incomeCents": 5_000_00, "creditableForeignTaxCents": 150_00}
    assert calculate_flat_tax(capital, religion="catholic") == 831_00


@pytest.mark.parametrize(
    ("household", "expected_cents"),
    [({}, 1_011_00), ({"borderMove": "left", "borderMoveDate": "2025-06-30"}, 1_000_00)],
)
def test_church_rate_in_flat_tax_is_prorated_like_church_tax(household, expected_cents):
    # A member for 6 of 12 months: 4,090 / 4.045. A member for the whole residence: 4,090 / 4.09.
    taxpayer = create_investor({"incomeCents": 5_090_00}, religion="catholic", churchMonthCount=6)
    assert calculate_line("capitalTax", {"household": household, "taxpayer": taxpayer}) == expected_cents


def test_surcharges_on_flat_tax_have_no_threshold():
    # 4,090 / 4.09 = 1,000. The wage is taxed at 14,415, which bears no Soli.
    taxpayer = create_earner(61_266_00, religion="catholic", capital={"incomeCents": 5_090_00})
    estimate = calculate_document({"taxpayer": taxpayer})
    assert (estimate.soli_cents, estimate.church_tax_cents) == (55_00, 1_297_35 + 90_00)


def test_church_tax_on_flat_taxed_income_is_no_special_expense():
    taxpayer = create_investor({"incomeCents": 9_000_00, "withheldChurchTaxCents": 176_00}, religion="catholic")
    assert calculate_line("specialExpenses", {"taxpayer": taxpayer}) == 36_00


@pytest.mark.parametrize(("paid_cents", "expected_cents"), [(500_00, 500_00), (1_750_00, 250_00)])
def test_foreign_dividend_tax_is_credited_up_to_15_percent(paid_cents, expected_cents):
    # 4,000 × 25% - min(paid, 5,000 × 15%).
    assert calculate_flat_tax({"broker": {"dividendCents": 5_000_00, "dividendTaxCents": paid_cents}}) == expected_cents


def test_foreign_tax_above_german_tax_is_not_credited():
    assert calculate_flat_tax({"broker": {"dividendCents": 1_200_00, "dividendTaxCents": 180_00}}) == 0


@pytest.mark.parametrize(
    ("broker", "expected_cents"),
    [
        ({"dividendCents": 5_000_00, "shareLossCents": 2_000_00}, 1_000_00),
        ({"shareGainCents": 5_000_00, "shareLossCents": 2_000_00}, 500_00),
        ({"shareGainCents": 5_000_00, "otherLossCents": 2_000_00}, 500_00),
        ({"interestCents": 5_000_00, "otherLossCents": 2_000_00}, 500_00),
    ],
)
def test_share_losses_offset_only_share_gains(broker, expected_cents):
    assert calculate_flat_tax({"broker": broker}) == expected_cents


def test_bank_share_gains_are_offset_by_share_loss_at_broker():
    # 5,000 - 1,200 - 1,000 = 2,800.
    capital = {"incomeCents": 5_000_00, "shareGainCents": 1_200_00, "broker": {"shareLossCents": 2_000_00}}
    assert calculate_flat_tax(capital) == 700_00


def test_unused_losses_remain_in_separate_balances():
    capital = {"incomeCents": 500_00, "shareLossCents": 2_000_00, "otherLossCents": 800_00}
    assert calculate_remaining_losses(capital) == (2_000_00, 300_00)


def test_current_losses_precede_carried_share_loss():
    # BMF letter of 14 May 2025, Rn. 118: 10,000 - 4,000 leaves 6,000 for the carried 8,000.
    capital = {"broker": {"shareGainCents": 10_000_00, "otherLossCents": 4_000_00}}
    assert calculate_remaining_losses(capital, carriedLosses={"shareCents": 8_000_00}) == (2_000_00, 0)


def test_carried_loss_precedes_saver_allowance():
    assert calculate_remaining_losses({"incomeCents": 900_00}, carriedLosses={"capitalCents": 1_000_00}) == (0, 100_00)


def test_capital_loss_does_not_offset_wage():
    document = {"taxpayer": create_investor({"otherLossCents": 9_000_00})}
    assert calculate_document(document).taxable_income_cents == 100_000_00


@pytest.mark.parametrize(("assessment_type", "expected_cents"), [("joint", 350_00), ("individual", 500_00)])
def test_unused_saver_allowance_passes_to_spouse_in_joint_assessment(assessment_type, expected_cents):
    # (3,400 - 2,000) / 4, or (3,000 - 1,000) / 4.
    capitals = {"incomeCents": 3_000_00}, {"incomeCents": 400_00}
    assert calculate_couple_flat_tax(*capitals, assessmentType=assessment_type) == expected_cents


@pytest.mark.parametrize(("assessment_type", "expected_cents"), [("joint", 1_000_00), ("individual", 2_000_00)])
def test_loss_offsets_gain_of_spouse_in_joint_assessment(assessment_type, expected_cents):
    # (9,000 - 3,000 - 2,000) / 4, or (9,000 - 1,000) / 4.
    capitals = {"broker": {"shareGainCents": 9_000_00}}, {"shareLossCents": 3_000_00}
    assert calculate_couple_flat_tax(*capitals, assessmentType=assessment_type) == expected_cents


def test_spouse_carries_forward_only_kind_of_loss_that_spouse_had():
    # § 20 (6) sentence 3 with § 10d (4) EStG: a balance is determined for the person who bore the loss.
    taxpayer = create_investor({"broker": {"shareGainCents": 5_000_00, "otherLossCents": 5_000_00}})
    document = create_couple_document(taxpayer, create_investor({"shareLossCents": 5_000_00}))
    assert calculate_document(document).remaining_losses["spouse"].capital_cents == 0


def test_church_rate_lowers_only_flat_tax_of_member():
    # 4,090 / 4.09 + 4,000 / 4.
    member = create_investor({"incomeCents": 5_090_00}, religion="catholic")
    document = create_couple_document(member, create_investor({"incomeCents": 5_000_00}))
    assert calculate_line("capitalTax", document) == 2_000_00


def test_tariff_replaces_flat_tax_when_cheaper():
    # § 32d (6) EStG: the tax on 10,000 + 5,000 is 485, and the flat tax is 1,250.
    document = {"taxpayer": create_earner(11_266_00, capital={"incomeCents": 6_000_00})}
    assert calculate_document(document).income_tax_cents == 485_00


def test_tariff_credits_foreign_tax_only_against_tax_on_capital_income():
    # 14,000 is taxed at 300, and 15,000 at 485. The foreign 200 cover only the difference.
    capital = {"incomeCents": 2_000_00, "creditableForeignTaxCents": 200_00}
    assert calculate_document({"taxpayer": create_earner(15_266_00, capital=capital)}).income_tax_cents == 300_00


def test_capital_income_gets_no_hardship_adjustment():
    document = {"taxpayer": create_earner(11_266_00, capital={"incomeCents": 1_400_00})}
    assert calculate_document(document).taxable_income_cents == 10_400_00
