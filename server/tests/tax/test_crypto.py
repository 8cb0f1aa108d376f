"""§ 23 EStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_couple_document, create_document, create_items

GAIN = {"costCents": 1_000_00, "proceedsCents": 3_000_00}


def calculate_sale_income(*sales, year=2025):
    return calculate_line("cryptoIncome", create_document(crypto={"sales": create_items(*sales)}), year)


def calculate_couple_income(taxpayer_crypto, spouse_crypto, **household):
    document = create_couple_document({"crypto": taxpayer_crypto}, {"crypto": spouse_crypto}, **household)
    return calculate_line("cryptoIncome", document)


@pytest.mark.parametrize(
    ("purchase_date", "sale_date", "expected_cents"),
    [
        ("2023-06-01", "2024-06-01", 2_000_00),  # bjorn/raccoin#32: 366 days
        ("2023-06-01", "2024-06-02", 0),
        ("2024-02-29", "2025-02-28", 2_000_00),
        ("2024-02-29", "2025-03-01", 0),
        ("2023-02-28", "2024-02-29", 0),
    ],
)
def test_holding_period_ends_on_anniversary(purchase_date, sale_date, expected_cents):
    sale = GAIN | {"purchaseDate": purchase_date, "saleDate": sale_date}
    assert calculate_sale_income(sale, year=int(sale_date[:4])) == expected_cents


def test_loss_after_holding_period_offsets_nothing():
    old_loss = {"purchaseDate": "2021-01-01", "saleDate": "2025-01-01", "costCents": 5_000_00}
    assert calculate_sale_income(GAIN, old_loss) == 2_000_00


def test_fees_reduce_gain():
    # provinzio/CoinTaxman#45: 1,980 - 1,000 - 19.80 = 960.20.
    sale = {"costCents": 1_000_00, "proceedsCents": 1_980_00, "feeCents": 19_80}
    assert calculate_sale_income(sale, year=2023) == 960_00


def test_sales_are_summed_before_rounding():
    # § 23 (3) sentence 5 EStG tests the year's total gain: 20 × 50.90 = 1,018.
    sale = {"costCents": 100_20, "proceedsCents": 151_50, "feeCents": 40}
    assert calculate_sale_income(*[sale] * 20) == 1_018_00


@pytest.mark.parametrize(
    ("year", "gain_cents", "expected_cents"),
    [(2023, 599_99, 0), (2023, 600_00, 600_00), (2024, 999_99, 0), (2024, 1_000_00, 1_000_00)],
)
def test_gain_from_threshold_is_taxed_in_full(year, gain_cents, expected_cents):
    assert calculate_line("cryptoIncome", create_document(crypto={"gainCents": gain_cents}), year) == expected_cents


def test_threshold_is_tested_before_carried_loss():
    # BFH IX R 27/04.
    document = create_document(crypto={"gainCents": 1_500_00}, carriedLosses={"cryptoCents": 900_00})
    assert calculate_line("cryptoIncome", document) == 600_00


def test_gain_below_threshold_leaves_carried_loss():
    document = create_document(crypto={"gainCents": 500_00}, carriedLosses={"cryptoCents": 900_00})
    assert calculate_document(document).remaining_losses["taxpayer"].crypto_cents == 900_00


def test_net_loss_is_carried_forward():
    estimate = calculate_document(create_document(crypto={"gainCents": 500_00, "lossCents": 3_000_00}))
    assert estimate.remaining_losses["taxpayer"].crypto_cents == 2_500_00


def test_loss_does_not_offset_wage():
    assert calculate_document(create_document(crypto={"lossCents": 3_000_00})).total_income_cents == 48_770_00


def test_threshold_applies_per_spouse():
    assert calculate_couple_income({"gainCents": 1_100_00}, {"gainCents": 800_00}) == 1_100_00


@pytest.mark.parametrize(("assessment_type", "expected_cents"), [("joint", 2_000_00), ("individual", 5_000_00)])
def test_loss_offsets_gain_of_spouse_in_joint_assessment(assessment_type, expected_cents):
    # § 26b EStG; BMF letter of 5 October 2000, as cited in Frotscher/Geurts, § 23 Rz. 154.
    cryptos = {"gainCents": 5_000_00}, {"lossCents": 3_000_00}
    assert calculate_couple_income(*cryptos, assessmentType=assessment_type) == expected_cents


def test_loss_does_not_offset_exempt_gain_of_spouse():
    document = create_couple_document({"crypto": {"gainCents": 900_00}}, {"crypto": {"lossCents": 3_000_00}})
    assert calculate_document(document).remaining_losses["spouse"].crypto_cents == 3_000_00
