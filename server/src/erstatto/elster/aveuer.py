"""Anlage AVEÜR, the asset register that goes with Anlage EÜR."""

from typing import NamedTuple

from erstatto.bookkeeping.assets import calculate_cost
from erstatto.elster.entries import create_cents, create_date, create_description
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.tax.answers.business import Asset, Business
from erstatto.tax.answers.statements import AssetYear, IncomeSurplusStatement

RegisteredAsset = tuple[Asset, AssetYear]


class AmountIdentifiers(NamedTuple):
    cost: str
    opening_value: str
    depreciation: str
    disposal: str
    closing_value: str


class AssetGroup(NamedTuple):
    name: str
    kinds: tuple[str, ...]
    label_identifier: str
    date_identifier: str
    item_identifiers: AmountIdentifiers
    sum_identifiers: AmountIdentifiers


ASSET_GROUPS = (
    AssetGroup(
        "Buero",
        ("computer", "phone", "furniture"),
        "E6007331",
        "E6007346",
        AmountIdentifiers("E6007332", "E6007334", "E6007340", "E6007342", "E6007344"),
        AmountIdentifiers("E6007333", "E6007335", "E6007341", "E6007343", "E6007345"),
    ),
    AssetGroup(
        "Andere",
        ("other",),
        "E6007351",
        "E6007366",
        AmountIdentifiers("E6007352", "E6007354", "E6007360", "E6007362", "E6007364"),
        AmountIdentifiers("E6007353", "E6007355", "E6007361", "E6007363", "E6007365"),
    ),
)


def list_registered_assets(business: Business, statement: IncomeSurplusStatement) -> list[RegisteredAsset]:
    """Low-value assets, and those written off before the year, are not on the form."""
    assets = business.assets or {}
    return [
        (assets[asset_id], values)
        for asset_id, values in statement.asset_years.items()
        if values.opening_value_cents and not values.is_low_value
    ]


def list_amount_entries(identifiers: AmountIdentifiers, assets: list[RegisteredAsset]) -> list[Node | None]:
    years = [values for _, values in assets]
    return [
        create_cents(identifiers.cost, sum(calculate_cost(asset) for asset, _ in assets)),
        create_cents(identifiers.opening_value, sum(values.opening_value_cents for values in years)),
        create_cents(identifiers.depreciation, sum(values.depreciation_cents for values in years)),
        create_cents(identifiers.disposal, sum(values.disposal_cents for values in years)),
        create_cents(identifiers.closing_value, sum(values.closing_value_cents for values in years), keeps_zero=True),
    ]


def create_group_block(group: AssetGroup, all_assets: list[RegisteredAsset]) -> Block | None:
    assets = [(asset, values) for asset, values in all_assets if asset.kind in group.kinds]
    if not assets:
        return None
    items = [
        create_block(
            "Einz",
            create_description(group.label_identifier, asset.label),
            create_date(group.date_identifier, asset.purchase_date),
            *list_amount_entries(group.item_identifiers, [(asset, values)]),
        )
        for asset, values in assets
    ]
    return create_block(group.name, *items, create_block("Sum", *list_amount_entries(group.sum_identifiers, assets)))


def create_asset_register(business: Business, statement: IncomeSurplusStatement, path: str) -> Block | None:
    assets = list_registered_assets(business, statement)
    return create_block(
        "AVEUER/Bewegliche_WG",
        *(create_group_block(group, assets) for group in ASSET_GROUPS),
        create_block("GesamtSum", create_cents("E6007372", sum(values.depreciation_cents for _, values in assets))),
        answer_path=f"{path}.statement.profitCents",
    )
