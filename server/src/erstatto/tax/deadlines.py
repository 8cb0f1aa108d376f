"""Filing deadlines, §§ 108, 149 and 169 AO."""

import calendar
from datetime import date, timedelta
from functools import cache
from typing import Literal

import holidays

from erstatto.tax.answers.household import FederalState
from erstatto.tax.year_table import YEAR_TABLE

DeadlineKind = Literal["selfFiled", "advised", "voluntary"]

# Months from the end of the tax year.
PERIOD_MONTH_COUNTS: dict[DeadlineKind, int] = {"selfFiled": 7, "advised": 14, "voluntary": 48}
# Art. 97 § 36 EGAO.
EXTENDED_PERIOD_MONTH_COUNTS = {(2023, "selfFiled"): 8, (2023, "advised"): 17, (2024, "advised"): 16}


def shift_to_working_day(due_date: date, state: FederalState | None = None) -> date:
    """§ 108 (3) AO moves a date on a weekend or public holiday to the next working day.

    With state, the holidays that hold in all of that state count too.
    """
    public_holidays = holidays.country_holidays("DE", subdiv=state)
    while not public_holidays.is_working_day(due_date):
        due_date += timedelta(days=1)
    return due_date


@cache
def calculate_due_date(year: int, kind: DeadlineKind) -> date:
    month_count = EXTENDED_PERIOD_MONTH_COUNTS.get((year, kind), PERIOD_MONTH_COUNTS[kind])
    year_offset, month_index = divmod(month_count - 1, 12)
    due_year, due_month = year + 1 + year_offset, month_index + 1
    return shift_to_working_day(date(due_year, due_month, calendar.monthrange(due_year, due_month)[1]))


def list_open_years(today: date) -> list[int]:
    """Return the years for which a return can be created: the last four, as far as YEAR_TABLE holds them."""
    return [year for year in range(today.year - 4, today.year) if year in YEAR_TABLE]
