"""The asset register: straight-line depreciation (§ 7 (1) EStG) and low-value assets (§ 6 (2) EStG).

A year's values follow from the purchase alone, so an asset carries over to another return by being copied.
"""

from datetime import date

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.business import Asset, Business
from erstatto.tax.answers.statements import AssetYear
from erstatto.tax.money import divide_rounded

# § 52 (12) EStG: an asset keeps the limit of the year of its purchase.
EARLIER_LOW_VALUE_LAST_YEAR = 2017
EARLIER_LOW_VALUE_NET_LIMIT_CENTS = 410_00


def calculate_cost(asset: Asset) -> int:
    return asset.net_cost_cents + asset.unclaimed_vat_cents


def is_low_value(asset: Asset) -> bool:
    """The limit is without VAT, whether or not the VAT is deductible: R 9b (2) EStR."""
    if asset.purchase_date.year <= EARLIER_LOW_VALUE_LAST_YEAR:
        return asset.net_cost_cents <= EARLIER_LOW_VALUE_NET_LIMIT_CENTS
    return asset.net_cost_cents <= law.LOW_VALUE_NET_LIMIT_CENTS


def get_useful_life_year_count(asset: Asset) -> int:
    """One year stands for an asset that is written off in the year of its purchase."""
    if is_low_value(asset) or asset.kind == "computer":
        return 1
    return law.USEFUL_LIFE_YEAR_COUNTS.get(asset.kind) or asset.useful_life_year_count or 1


def calculate_book_value(asset: Asset, month_start: date) -> int:
    """Return the value before the month of month_start. Rounding the total so far leaves the last year the rest."""
    purchase_date, life_year_count = asset.purchase_date, get_useful_life_year_count(asset)
    month_count = (month_start.year - purchase_date.year) * 12 + month_start.month - purchase_date.month
    if month_count <= 0:
        return calculate_cost(asset)
    if life_year_count == 1 or month_count >= life_year_count * 12:
        return 0
    return calculate_cost(asset) - divide_rounded(calculate_cost(asset) * month_count, life_year_count * 12)


def calculate_asset_year(asset: Asset, year: int) -> AssetYear:
    disposal_date = asset.disposal_date if asset.disposal_date and asset.disposal_date.year == year else None
    opening_cents = calculate_book_value(asset, date(year, 1, 1))
    remaining_cents = calculate_book_value(asset, disposal_date or date(year + 1, 1, 1))
    return AssetYear(
        useful_life_year_count=get_useful_life_year_count(asset),
        is_low_value=is_low_value(asset),
        opening_value_cents=opening_cents,
        depreciation_cents=opening_cents - remaining_cents,
        disposal_cents=remaining_cents if disposal_date else 0,
        closing_value_cents=0 if disposal_date else remaining_cents,
        deductible_cents=divide_rounded((opening_cents - remaining_cents) * asset.business_share_percent, 100),
    )


def calculate_asset_years(business: Business, year: int) -> dict[str, AssetYear]:
    """Return the assets that the business owned during year, by item id."""
    return {
        asset_id: calculate_asset_year(asset, year)
        for asset_id, asset in (business.assets or {}).items()
        if asset.purchase_date.year <= year <= (asset.disposal_date or date.max).year
    }
