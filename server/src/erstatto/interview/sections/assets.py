"""The fields of the asset form. The register is a collection within an item, which the interview cannot repeat."""

from erstatto.interview.builders import create_amount, create_count, create_field

ASSET_PATH = "taxpayer.businesses.*.assets.*"
ASSET_FIELDS = [
    create_field(f"{ASSET_PATH}.label", "text"),
    create_field(f"{ASSET_PATH}.purchaseDate", "date"),
    create_field(f"{ASSET_PATH}.netCostCents", "money"),
    create_amount(f"{ASSET_PATH}.unclaimedVatCents"),
    create_field(f"{ASSET_PATH}.usefulLifeYearCount", "integer", unit="years"),
    create_count(f"{ASSET_PATH}.businessSharePercent", "percent", default_value=100),
    create_field(f"{ASSET_PATH}.disposalDate", "date"),
]
