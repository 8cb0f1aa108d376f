"""Reads the transactions from which the totals in the answers follow.

A write to transactions is: lock_tax_return, require_editable, get_business, the write within sum_tracking.track_sums,
commit_tax_return.
"""

from collections import defaultdict

from sqlalchemy import ColumnElement, select

from erstatto.bookkeeping.businesses import index_businesses
from erstatto.bookkeeping.categories import BUSINESS_CATEGORIES
from erstatto.bookkeeping.sums import Booking
from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, Transaction
from erstatto.tax.answers.business import Business


def get_business(tax_return: TaxReturn, business_id: str) -> Business:
    """business_id is `<role>-<item id>`. Rows count only while business.record_keeping is "transactions"."""
    business = index_businesses(tax_return.answers).get(business_id)
    if business is None:
        raise ApiError(404, "notFound", "no such business")
    return business


def load_bookings(tax_return: TaxReturn, *conditions: ColumnElement[bool]) -> dict[str, list[Booking]]:
    """Return the revenue and expenses by business id. Unsorted and private rows are not decrypted."""
    statement = select(
        Transaction.business_id,
        Transaction.booking_date,
        Transaction.category,
        Transaction.details,
        Transaction.vat_treatment,
        Transaction.business_share_percent,
        Transaction.is_for_adjacent_year,
    ).where(Transaction.tax_return_id == tax_return.id, Transaction.category.in_(BUSINESS_CATEGORIES), *conditions)
    bookings: dict[str, list[Booking]] = defaultdict(list)
    for row in db.session.execute(statement):
        bookings[row.business_id].append(
            Booking(
                booking_date=row.booking_date,
                category=row.category,
                gross_cents=row.details.gross_cents,
                vat_treatment=row.vat_treatment,
                business_share_percent=row.business_share_percent,
                is_for_adjacent_year=row.is_for_adjacent_year,
                gift_recipient=row.details.gift_recipient,
                gift_recipient_count=row.details.gift_recipient_count,
            )
        )
    return bookings
