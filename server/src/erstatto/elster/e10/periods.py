"""Periods within the tax year."""

from calendar import monthrange
from datetime import date
from typing import NamedTuple

from erstatto.tax.answers.household import Household


class Period(NamedTuple):
    start: date
    end: date


def get_month_period(year: int, first_month: int = 1, last_month: int = 12) -> Period:
    return Period(date(year, first_month, 1), date(year, last_month, monthrange(year, last_month)[1]))


def limit_period(period: Period, limits: Period) -> Period:
    """The engine counts whole months, so two periods can share a month but no day. The result is then one day."""
    start = max(period.start, limits.start)
    return Period(start, max(start, min(period.end, limits.end)))


def get_residence_period(household: Household, year: int) -> Period:
    whole_year, move_date = get_month_period(year), household.border_move_date
    if move_date is None:
        return whole_year
    return (
        whole_year._replace(start=move_date)
        if household.border_move == "arrived"
        else whole_year._replace(end=move_date)
    )
