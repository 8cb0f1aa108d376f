from erstatto.bookkeeping.sums import TransactionSums, sum_bookings
from erstatto.services.bookkeeping import load_bookings
from erstatto.services.tax_returns import apply_answers


def refresh_bookkeeping(tax_return):
    """Add up all rows from scratch, which is what the tracked sums must equal."""
    bookings = load_bookings(tax_return)
    sums = {business_id: sum_bookings(bookings[business_id], tax_return.year) for business_id in bookings}
    tax_return.transaction_sums = TransactionSums(sums_by_business_id=sums)
    apply_answers(tax_return, tax_return.answers)
