"""§§ 6 (2) and 7 (1) EStG."""

import pytest
from pydantic import ValidationError

from erstatto.bookkeeping.assets import calculate_asset_year
from erstatto.tax.answers.business import Asset
from tests.bookkeeping.factories import REGULAR, create_booking, derive_statement, get_lines

SALE = create_booking("sales", 100_00, "euBusiness")
MACHINE = {
    "label": "Drehbank",
    "kind": "other",
    "purchaseDate": "2025-04-30",
    "netCostCents": 6_000_00,
    "unclaimedVatCents": 0,
    "businessSharePercent": 100,
    "usefulLifeYearCount": 5,
}


def list_depreciation(years, **changes):
    asset = Asset.model_validate(MACHINE | changes)
    return [calculate_asset_year(asset, year).depreciation_cents for year in years]


def get_asset_lines(*bookings, **changes):
    lines = get_lines(derive_statement(REGULAR, SALE, *bookings, assets={"a": MACHINE | changes}))
    return {key: cents for key, cents in lines.items() if key != "exemptSales"}


def test_first_year_counts_from_month_of_purchase_and_last_year_takes_remainder():
    assert list_depreciation(range(2025, 2032)) == [900_00, *[1_200_00] * 4, 300_00, 0]


def test_depreciation_adds_up_to_cost():
    assert sum(list_depreciation(range(2025, 2034), netCostCents=1_000_01, usefulLifeYearCount=7)) == 1_000_01


def test_closing_value_is_next_opening_value():
    asset = Asset.model_validate(MACHINE)
    values = (
        calculate_asset_year(asset, 2025).closing_value_cents,
        calculate_asset_year(asset, 2026).opening_value_cents,
    )
    assert values == (5_100_00, 5_100_00)


def test_computer_is_written_off_in_year_of_purchase():
    # The Ministry of Finance's letter of 22 February 2022.
    assert list_depreciation([2025, 2026], kind="computer", purchaseDate="2025-12-20") == [6_000_00, 0]


def test_office_furniture_lasts_13_years():
    assert list_depreciation([2026], kind="furniture", netCostCents=1_300_00) == [100_00]


@pytest.mark.parametrize(
    ("net_cents", "expected_lines"), [(800_00, {"lowValueAssets": 952_00}), (800_01, {"depreciation": 142_80})]
)
def test_low_value_limit_is_without_vat(net_cents, expected_lines):
    # R 9b (2) EStR. 952.01 / 5 × 9/12.
    assert get_asset_lines(netCostCents=net_cents, unclaimedVatCents=152_00) == expected_lines


def test_low_value_limit_was_410_euros_until_2017():
    # § 6 (2) with § 52 (12) EStG. 780 / 13.
    assert list_depreciation([2025], kind="furniture", purchaseDate="2017-12-31", netCostCents=780_00) == [60_00]


def test_purchase_row_adds_only_its_input_vat():
    purchase = create_booking("assetPurchase", -7_140_00, "standard")
    assert get_asset_lines(purchase) == {"depreciation": 900_00, "inputVat": 1_140_00}


def test_private_share_is_not_deducted():
    assert get_asset_lines(businessSharePercent=60) == {"depreciation": 540_00}


def test_disposal_deducts_remaining_value():
    # Bought in January 2023: 3,600 remain after two years, and six months take 600.
    lines = get_asset_lines(purchaseDate="2023-01-10", disposalDate="2025-07-01")
    assert lines == {"depreciation": 600_00, "assetDisposal": 3_000_00}


@pytest.mark.parametrize(
    "dates", [{"purchaseDate": "2026-01-01"}, {"purchaseDate": "2023-01-01", "disposalDate": "2024-12-31"}]
)
def test_asset_that_was_not_owned_during_year_does_not_count(dates):
    assert get_asset_lines(**dates) == {}


@pytest.mark.parametrize("changes", [{"usefulLifeYearCount": None}, {"disposalDate": "2025-04-29"}])
def test_inconsistent_asset_is_refused(changes):
    with pytest.raises(ValidationError):
        Asset.model_validate(MACHINE | changes)
