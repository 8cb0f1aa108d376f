from datetime import date

import pytest

from erstatto.tax.deadlines import calculate_due_date, list_open_years


@pytest.mark.parametrize(
    ("year", "expected_dates"),
    [
        (2023, ["2024-09-02", "2025-06-02", "2027-12-31"]),
        (2024, ["2025-07-31", "2026-04-30", "2029-01-02"]),
        (2025, ["2026-07-31", "2027-03-01", "2029-12-31"]),
        (2026, ["2027-08-02", "2028-02-29", "2030-12-31"]),
    ],
)
def test_due_dates_match_statute(year, expected_dates):
    assert [str(calculate_due_date(year, kind)) for kind in ("selfFiled", "advised", "voluntary")] == expected_dates


def test_open_years_are_limited_to_year_table():
    assert list_open_years(date(2028, 1, 1)) == [2024, 2025, 2026]
