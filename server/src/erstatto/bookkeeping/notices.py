"""Finds entries of a business that do not fit together."""

from erstatto.bookkeeping.assets import calculate_cost
from erstatto.bookkeeping.sums import BookingSum, sum_gross
from erstatto.tax.answers.business import Asset, Business, VatAnswers
from erstatto.tax.answers.statements import StatementNotice

PRICE_TOLERANCE_CENTS = 1_00


def has_unregistered_purchase(assets: list[Asset], sums: list[BookingSum], vat: VatAnswers, year: int) -> bool:
    purchases = [total for total in sums if total.key.category == "assetPurchase"]
    paid_cents = sum(total.gross_cents - (total.vat_cents if vat.charges_vat else 0) for total in purchases)
    registered_cents = sum(calculate_cost(asset) for asset in assets if asset.purchase_date.year == year)
    return paid_cents > registered_cents + PRICE_TOLERANCE_CENTS


def list_notices(business: Business, sums: list[BookingSum], vat: VatAnswers, year: int) -> list[StatementNotice]:
    """sums are those on the statement."""
    vat_payment_keys = [total.key for total in sums if total.key.category == "vatPayment" and total.row_count]
    has_next_january_payment = any(key.month == 12 and not key.is_in_vat_year for key in vat_payment_keys)
    assets = list((business.assets or {}).values())
    has_disposal = any(asset.disposal_date and asset.disposal_date.year == year for asset in assets)
    conditions: dict[StatementNotice, bool] = {
        "largeLowValueAsset": any(total.large_row_count for total in sums if total.key.category == "lowValueAssets"),
        "unregisteredAsset": has_unregistered_purchase(assets, sums, vat, year),
        "saleWithoutDisposal": bool(assets) and sum_gross(sums, "assetSale") > 0 and not has_disposal,
        "mixedExemptSales": vat.charges_vat and sum_gross(sums, "sales", "none") > 0,
        # The advance payment due on 10 January belongs to the old year, but only the new year's bank export has it.
        "vatPaidInJanuary": any(key.month == 1 and key.is_in_vat_year for key in vat_payment_keys),
        "lastVatPaymentMissing": vat.charges_vat and bool(vat_payment_keys) and not has_next_january_payment,
    }
    return [notice for notice, is_met in conditions.items() if is_met]
