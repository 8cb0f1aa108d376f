"""Adds transactions up into a few sums that do not depend on the answers.

The sums are stored with the return, so that saving an answer reads no transaction.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import Literal, NamedTuple

from erstatto.bookkeeping.categories import CATEGORIES, Category, VatTreatment
from erstatto.bookkeeping.timing import get_statement_year
from erstatto.tax import statutory_values as law
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.money import divide_rounded
from erstatto.tax.year_table import YEAR_TABLE

# How a gift compares with the limit per recipient. aboveWithVat is within it only without its VAT.
GiftSize = Literal["within", "aboveWithVat", "above"]

VAT_PERCENTS: dict[VatTreatment, int] = {"standard": law.STANDARD_VAT_PERCENT, "reduced": law.REDUCED_VAT_PERCENT}


@dataclass(frozen=True, slots=True)
class Booking:
    """A sorted transaction. models.transactions describes the fields."""

    booking_date: date
    category: Category
    gross_cents: int
    vat_treatment: VatTreatment = "none"
    business_share_percent: int = 100
    is_for_adjacent_year: bool = False
    gift_recipient: str = ""
    gift_recipient_count: int = 1


class SumKey(NamedTuple):
    category: Category
    vat_treatment: VatTreatment
    # The month on the statement, or None if the ten-day rule moves the payment to another year.
    month: int | None
    # The ten-day rule does not apply to VAT.
    is_in_vat_year: bool
    gift_size: GiftSize


class BookingSum(CamelModel):
    """Amounts are positive for revenue received and for expenses paid."""

    key: SumKey
    row_count: int = 0
    # The whole payments, including the private share.
    paid_cents: int = 0
    # The business share, and the VAT within it.
    gross_cents: int = 0
    vat_cents: int = 0
    # Rows whose whole price without VAT is above the limit of a low-value asset.
    large_row_count: int = 0


class TransactionSums(CamelModel):
    sums_by_business_id: dict[str, list[BookingSum]] = {}


def calculate_included_vat(gross_cents: int, vat_treatment: VatTreatment) -> int:
    percent = VAT_PERCENTS.get(vat_treatment, 0)
    return divide_rounded(gross_cents * percent, 100 + percent)


def calculate_net(gross_cents: int, vat_treatment: VatTreatment) -> int:
    return gross_cents - calculate_included_vat(gross_cents, vat_treatment)


def get_recipient_key(gift: Booking, index: int) -> str | int:
    """A gift without one named recipient is compared with the limit on its own."""
    name = " ".join(gift.gift_recipient.casefold().split())
    return name if name and gift.gift_recipient_count == 1 else index


def classify_gifts(bookings: list[Booking], year: int) -> dict[int, GiftSize]:
    """Return the size of each gift by its index in bookings, § 4 (5) no. 1 EStG. A refund is sized like a gift."""
    indexes_by_recipient: dict[str | int, list[int]] = defaultdict(list)
    for index, booking in enumerate(bookings):
        if booking.category == "gifts" and booking.booking_date.year == year:
            indexes_by_recipient[get_recipient_key(booking, index)].append(index)

    sizes: dict[int, GiftSize] = {}
    for indexes in indexes_by_recipient.values():
        gifts = [bookings[index] for index in indexes]
        limit_cents = YEAR_TABLE[year].gift_limit_cents * gifts[0].gift_recipient_count
        size: GiftSize = "within"
        if abs(sum(calculate_net(gift.gross_cents, gift.vat_treatment) for gift in gifts)) > limit_cents:
            size = "above"
        elif abs(sum(gift.gross_cents for gift in gifts)) > limit_cents:
            size = "aboveWithVat"
        sizes |= dict.fromkeys(indexes, size)
    return sizes


def get_statement_month(booking: Booking, year: int) -> int | None:
    if get_statement_year(booking.booking_date, booking.is_for_adjacent_year) != year:
        return None
    if booking.booking_date.year == year:
        return booking.booking_date.month
    return 1 if booking.booking_date.year < year else 12


def loses_input_vat(booking: Booking) -> bool:
    """§ 15 (1) sentence 2 UStG concerns single items. The VAT on services and consumables is always divided."""
    is_equipment = booking.category in ("lowValueAssets", "assetPurchase")
    return is_equipment and booking.business_share_percent < law.INPUT_VAT_MINIMUM_SHARE_PERCENT


def add_bookings(key: SumKey, bookings: list[Booking]) -> BookingSum:
    """The business share and the VAT are rounded per row, as on an invoice."""
    sign = 1 if CATEGORIES[key.category].kind == "revenue" else -1
    paid_amounts = [(sign * booking.gross_cents, booking.business_share_percent) for booking in bookings]
    gross_amounts = [divide_rounded(cents * share_percent, 100) for cents, share_percent in paid_amounts]
    return BookingSum(
        key=key,
        row_count=len(paid_amounts),
        paid_cents=sum(cents for cents, _ in paid_amounts),
        gross_cents=sum(gross_amounts),
        vat_cents=sum(
            calculate_included_vat(cents, key.vat_treatment)
            for cents, booking in zip(gross_amounts, bookings, strict=True)
            if not loses_input_vat(booking)
        ),
        large_row_count=sum(
            calculate_net(cents, key.vat_treatment) > law.LOW_VALUE_NET_LIMIT_CENTS for cents, _ in paid_amounts
        ),
    )


def sum_bookings(bookings: list[Booking], year: int) -> list[BookingSum]:
    """Leave out the bookings that are neither revenue nor expense, or that do not concern year."""
    gift_sizes = classify_gifts(bookings, year)
    bookings_by_key: dict[SumKey, list[Booking]] = defaultdict(list)
    for index, booking in enumerate(bookings):
        month = get_statement_month(booking, year)
        is_in_vat_year = booking.booking_date.year == year
        if CATEGORIES[booking.category].kind != "neither" and (month or is_in_vat_year):
            key = SumKey(
                booking.category, booking.vat_treatment, month, is_in_vat_year, gift_sizes.get(index, "within")
            )
            bookings_by_key[key].append(booking)
    return [add_bookings(key, group) for key, group in bookings_by_key.items()]


def is_revenue(total: BookingSum) -> bool:
    return CATEGORIES[total.key.category].kind == "revenue"


def is_deductible(total: BookingSum, charges_vat: bool) -> bool:
    """A gift above the limit is no expense and gives no input VAT. Deductible VAT does not count towards the limit."""
    return total.key.gift_size == "within" or (total.key.gift_size == "aboveWithVat" and charges_vat)


def sum_gross(sums: Iterable[BookingSum], category: Category, *vat_treatments: VatTreatment) -> int:
    """Without vat_treatments, all of them count."""
    return sum(
        total.gross_cents
        for total in sums
        if total.key.category == category and (not vat_treatments or total.key.vat_treatment in vat_treatments)
    )
