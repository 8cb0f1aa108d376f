from datetime import date

import pytest

from erstatto.notice.deadline import calculate_objection_due_date

# (dispatch, state, last day). Each id gives the notification day that §§ 122 and 108 AO lead to.
DOMESTIC_CASES = {
    "fourth day, Friday 5 March": ("2027-03-01", None, "2027-04-05"),
    "Saturday moves to Monday 18 January": ("2027-01-12", None, "2027-02-18"),
    "third day until 2024, Thursday 7 November": ("2024-11-04", None, "2024-12-09"),
    "last three-day dispatch, Friday 3 January": ("2024-12-31", None, "2025-02-03"),
    "first four-day dispatch, Monday 6 January": ("2025-01-01", None, "2025-02-06"),
    "both shifts, Monday 25 November and past Christmas": ("2024-11-20", None, "2024-12-27"),
    "Good Friday moves past Easter to 30 March": ("2027-03-22", None, "2027-04-30"),
    "31 January ends on 28 February": ("2025-01-27", None, "2025-02-28"),
    "31 January ends on 29 February in a leap year": ("2028-01-27", None, "2028-02-29"),
    "30 April ends on 30 May, not on its last day": ("2025-04-26", None, "2025-05-30"),
    "29 December ends in the next year": ("2025-12-22", None, "2026-01-29"),
    "Corpus Christi moves the end in NW": ("2027-04-23", "NW", "2027-05-28"),
    "Corpus Christi does not count in HH": ("2027-04-23", "HH", "2027-05-27"),
    "Corpus Christi in parts of SN does not count": ("2027-04-23", "SN", "2027-05-27"),
    "Epiphany moves the notification in BY to 7 January": ("2026-01-02", "BY", "2026-02-09"),
    "Assumption Day in parts of BY does not count": ("2025-07-11", "BY", "2025-08-15"),
}


@pytest.mark.parametrize(("dispatch", "state", "expected"), DOMESTIC_CASES.values(), ids=DOMESTIC_CASES.keys())
def test_due_date_of_domestic_notice(dispatch, state, expected):
    assert calculate_objection_due_date(date.fromisoformat(dispatch), False, state).isoformat() == expected


@pytest.mark.parametrize(
    ("dispatch", "expected"),
    [
        pytest.param("2027-01-12", "2027-03-12", id="one month, Friday 12 February"),
        pytest.param("2027-01-13", "2027-03-15", id="Saturday moves to Monday 15 February"),
        pytest.param("2028-09-03", "2028-11-03", id="German Unity Day does not move a notification abroad"),
    ],
)
def test_due_date_of_notice_posted_abroad(dispatch, expected):
    assert calculate_objection_due_date(date.fromisoformat(dispatch), True, None).isoformat() == expected
