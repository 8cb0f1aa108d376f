"""Month arithmetic relative to a tax year."""

from datetime import date


def count_months_from_year_start(value: date, year: int) -> int:
    """The months from January of year to the month of value. Negative for an earlier date."""
    return (value.year - year) * 12 + value.month - 1


def count_months_within_year(start_index: int, month_count: int) -> int:
    """The part of a period of month_count months that lies in the year. start_index is 0 for its January."""
    return max(0, min(12, start_index + month_count) - max(0, start_index))
