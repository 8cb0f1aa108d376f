"""Builders for businesses and bookings, and shortcuts to what is derived from them."""

from datetime import date

from erstatto.bookkeeping.derivation import derive_statements
from erstatto.bookkeeping.sums import Booking, TransactionSums, sum_bookings
from erstatto.tax.answers import Answers

SMALL_BUSINESS = {"status": "smallBusiness", "isFirstYear": False, "previousTurnoverCents": 10_000_00}
REGULAR = {"status": "regular", "method": "cash"}


def create_booking(category, gross_cents, vat_treatment="none", booking_date="2025-06-15", **attributes):
    return Booking(date.fromisoformat(booking_date), category, gross_cents, vat_treatment, **attributes)


def create_answers(vat, *businesses, **person):
    items = {f"item{index}": {"kind": "selfEmployed", **business} for index, business in enumerate(businesses, 1)}
    taxpayer = {"vat": vat, "businesses": items, **person}
    income_types = ["selfEmployed", "employment"] if "employments" in person else ["selfEmployed"]
    return Answers.model_validate({"incomeTypes": income_types, "taxpayer": taxpayer})


def derive_answers(answers, bookings=(), year=2025):
    sums = TransactionSums(sums_by_business_id={"taxpayer-item1": sum_bookings(list(bookings), year)})
    return derive_statements(answers, sums, year)


def derive_owner(vat, *bookings, year=2025, **business):
    """Return the owner of one business, which keeps transactions unless business says otherwise."""
    return derive_answers(create_answers(vat, {"recordKeeping": "transactions", **business}), bookings, year).taxpayer


def derive_statement(vat, *bookings, **attributes):
    return derive_owner(vat, *bookings, **attributes).businesses["item1"].statement


def derive_vat_return(vat, *bookings, **attributes):
    return derive_owner(vat, *bookings, **attributes).vat_summary.vat_return


def get_lines(statement):
    return {line.key: line.amount_cents for line in statement.revenue_lines + statement.expense_lines}
