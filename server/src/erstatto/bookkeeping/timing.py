"""The year that a payment belongs to, § 11 EStG."""

from datetime import date

# The ten-day rule covers 22 December to 10 January. A weekend does not extend it.
FIRST_DECEMBER_DAY = 22
LAST_JANUARY_DAY = 10


def get_adjacent_year(booking_date: date) -> int | None:
    """Return the year on the other side of New Year for a booking_date within the ten days, otherwise None."""
    if booking_date.month == 12 and booking_date.day >= FIRST_DECEMBER_DAY:
        return booking_date.year + 1
    if booking_date.month == 1 and booking_date.day <= LAST_JANUARY_DAY:
        return booking_date.year - 1
    return None


def get_statement_year(booking_date: date, is_for_adjacent_year: bool) -> int:
    """is_for_adjacent_year has no effect outside the ten days."""
    return (get_adjacent_year(booking_date) if is_for_adjacent_year else None) or booking_date.year


def can_belong_to_year(booking_date: date, year: int) -> bool:
    return year in (booking_date.year, get_adjacent_year(booking_date))
