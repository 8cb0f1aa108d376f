"""Updates the stored sums by the rows that a write touches, so that its cost does not grow with the other rows."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement

from erstatto.bookkeeping.sums import BookingSum, SumKey, TransactionSums, sum_bookings
from erstatto.models import TaxReturn, Transaction
from erstatto.services.bookkeeping import load_bookings
from erstatto.services.tax_returns import apply_answers

ADDITIVE_FIELDS = [name for name in BookingSum.model_fields if name != "key"]


def combine_sums(base: list[BookingSum], removed: list[BookingSum], added: list[BookingSum]) -> list[BookingSum]:
    terms_by_key: dict[SumKey, list[tuple[int, BookingSum]]] = defaultdict(list)
    for factor, sums in ((1, base), (-1, removed), (1, added)):
        for total in sums:
            terms_by_key[total.key].append((factor, total))
    combined = (
        BookingSum(key=key, **{name: sum(factor * getattr(t, name) for factor, t in terms) for name in ADDITIVE_FIELDS})
        for key, terms in terms_by_key.items()
    )
    return [total for total in combined if total.row_count]


@contextmanager
def track_sums(tax_return: TaxReturn, condition: ColumnElement[bool]) -> Iterator[None]:
    """condition must hold for each row that the block writes, before and after. tax_return must be locked.

    It raises tax_return.revision, so the app fetches the return again after a write.
    """
    before = load_bookings(tax_return, condition)
    yield
    after = load_bookings(tax_return, condition)
    # Whether a gift is deductible depends on the other gifts to its recipient.
    if any(booking.category == "gifts" for bookings in (*before.values(), *after.values()) for booking in bookings):
        other_gifts = load_bookings(tax_return, Transaction.category == "gifts", condition.is_not(True))
        for business_id, gifts in other_gifts.items():
            before[business_id] = before.get(business_id, []) + gifts
            after[business_id] = after.get(business_id, []) + gifts
    sums = dict((tax_return.transaction_sums or TransactionSums()).sums_by_business_id)
    for business_id in before.keys() | after.keys():
        removed, added = (sum_bookings(bookings.get(business_id, []), tax_return.year) for bookings in (before, after))
        sums[business_id] = combine_sums(sums.get(business_id, []), removed, added)
    tax_return.transaction_sums = TransactionSums(sums_by_business_id=sums)
    apply_answers(tax_return, tax_return.answers)
