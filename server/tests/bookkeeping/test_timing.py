from datetime import date

import pytest

from erstatto.bookkeeping.timing import get_statement_year


@pytest.mark.parametrize(
    ("booking_date", "expected_year"),
    [
        (date(2025, 12, 21), 2025),
        (date(2025, 12, 22), 2026),
        (date(2026, 1, 10), 2025),
        # 10 January 2026 is a Saturday, and the next working day is outside the ten days.
        (date(2026, 1, 12), 2026),
    ],
)
def test_recurring_payment_moves_only_within_ten_days(booking_date, expected_year):
    assert get_statement_year(booking_date, is_for_adjacent_year=True) == expected_year


def test_ordinary_payment_stays_in_its_year():
    assert get_statement_year(date(2026, 1, 2), is_for_adjacent_year=False) == 2026
