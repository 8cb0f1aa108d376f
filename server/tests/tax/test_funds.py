"""§§ 16 to 20 InvStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_items

RISING_FUND = {"fundType": "other", "previousStartValueCents": 100_000_00, "previousEndValueCents": 110_000_00}


def calculate_fund_income(fund, year=2025):
    """The bank income uses up the saver allowance. Without other income, the tariff applies."""
    document = {"taxpayer": {"capital": {"incomeCents": 1_000_00, "funds": create_items(fund)}}}
    return calculate_line("capitalIncome", document, year)


@pytest.mark.parametrize(
    ("fund_type", "expected_cents"),
    [("equity", 700_00), ("mixed", 850_00), ("property", 400_00), ("foreignProperty", 200_00), ("other", 1_000_00)],
)
def test_distribution_is_partly_exempt(fund_type, expected_cents):
    assert calculate_fund_income({"fundType": fund_type, "distributionCents": 1_000_00}) == expected_cents


@pytest.mark.parametrize(("year", "expected_cents"), [(2023, 0), (2024, 1_785_00), (2025, 1_603_00), (2026, 1_771_00)])
def test_advance_lump_sum_uses_base_rate_of_previous_year(year, expected_cents):
    # 70% of 2.55%, 2.29% and 2.53%. The rate for 2022 was negative.
    assert calculate_fund_income(RISING_FUND, year) == expected_cents


@pytest.mark.parametrize(
    ("changes", "expected_cents"),
    [
        ({"previousEndValueCents": 100_500_00}, 500_00),
        ({"previousEndValueCents": 90_000_00}, 0),
        ({"previousDistributionCents": 1_000_00}, 785_00),
        ({"previousDistributionCents": 2_000_00}, 0),
        ({"purchaseMonth": 9}, 595_00),
    ],
)
def test_advance_lump_sum_is_limited_by_gain_distributions_and_months(changes, expected_cents):
    # The base yield is 1,785.
    assert calculate_fund_income(RISING_FUND | changes, 2024) == expected_cents


def test_advance_lump_sum_of_equity_fund_is_partly_exempt():
    # finanztip.de forum thread 20800: 60 units rise from 40 to 45. 42.84 × 70% = 29.99.
    fund = {"fundType": "equity", "previousStartValueCents": 2_400_00, "previousEndValueCents": 2_700_00}
    assert calculate_fund_income(fund, 2024) == 29_00


def test_sale_gain_is_net_of_taxed_advance_lump_sums():
    # (15,000 - 10,000 - 300) × 70%.
    fund = {"fundType": "equity", "proceedsCents": 15_000_00, "costCents": 10_000_00, "taxedAdvanceCents": 300_00}
    assert calculate_fund_income(fund) == 3_290_00


def test_sale_loss_is_partly_exempt_and_no_share_loss():
    funds = create_items({"fundType": "equity", "proceedsCents": 8_000_00, "costCents": 10_000_00})
    losses = calculate_document({"taxpayer": {"capital": {"funds": funds}}}).remaining_losses["taxpayer"]
    assert (losses.share_cents, losses.capital_cents) == (0, 1_400_00)


def test_exemption_applies_to_sum_of_fund_type():
    # 70% of 2 × 105, and not 2 × 73.
    fund = {"fundType": "equity", "distributionCents": 105_00}
    document = {"taxpayer": {"capital": {"incomeCents": 1_000_00, "funds": create_items(fund, fund)}}}
    assert calculate_line("capitalIncome", document) == 147_00
