"""The period for an objection (Einspruchsfrist), §§ 108, 122, 122a and 355 AO."""

import calendar
from datetime import date, timedelta

from erstatto.tax.answers.household import FederalState
from erstatto.tax.deadlines import shift_to_working_day

# Art. 97 § 1 (15) EGAO.
FIRST_FOUR_DAY_DISPATCH_DATE = date(2025, 1, 1)


def add_month(start_date: date) -> date:
    """§ 188 (2) and (3) BGB: the same day of the next month, or its last day."""
    year_offset, month_index = divmod(start_date.month, 12)
    year, month = start_date.year + year_offset, month_index + 1
    return date(year, month, min(start_date.day, calendar.monthrange(year, month)[1]))


def calculate_notification_date(notice_date: date, is_posted_abroad: bool) -> date:
    """Bekanntgabe, § 122 (2) and § 122a (4) AO, before the shift to a working day."""
    if is_posted_abroad:
        return add_month(notice_date)
    return notice_date + timedelta(days=4 if notice_date >= FIRST_FOUR_DAY_DISPATCH_DATE else 3)


def calculate_objection_due_date(notice_date: date, is_posted_abroad: bool, state: FederalState | None) -> date:
    """state is that of both the filer and the tax office. Without it, only nationwide holidays count.

    The recipient's holidays move the notification, and those of another country are not known, so that only a weekend
    moves it for a notice that is posted abroad.
    """
    notification_date = calculate_notification_date(notice_date, is_posted_abroad)
    if is_posted_abroad:
        while notification_date.weekday() >= calendar.SATURDAY:
            notification_date += timedelta(days=1)
    else:
        notification_date = shift_to_working_day(notification_date, state)
    return shift_to_working_day(add_month(notification_date), state)
