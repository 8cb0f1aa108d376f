"""Withdraws values that contradict the rest of the statement."""

from collections.abc import Iterable, Mapping
from typing import NamedTuple

from erstatto.tax.answers.value_types import MAX_AMOUNT_CENTS
from erstatto.wage_statement.form import get_nearest_year_parameters
from erstatto.wage_statement.models import LineStatus, RecognizedLine, RecognizedStatement

Lines = Mapping[str, RecognizedLine]


class Limit(NamedTuple):
    """The line at key is at most percent of the sum of base_keys, plus tolerance_cents."""

    key: str
    percent: float
    base_keys: tuple[str, ...]
    tolerance_cents: int = 0


# Contributions have no lower limit: civil servants, midi-jobs and severance pay carry less than the usual rate.
# The upper limits allow for contributions on more than the taxable wage, as with public-sector pension levies.
CONTRIBUTION_PERCENTS = {
    "22a": 22,  # up to 18.6% for low-paid apprentices, § 20 (3) SGB IV
    "22b": 22,
    "23a": 14,  # 9.3%, and 13.6% for a mini-job in a private household
    "23b": 22,
    "24a": 14,
    "24b": 20,  # half of a private premium, which does not depend on the wage
    "24c": 4,
    "25": 13,
    "26": 4,
    "27": 2,
}
# For voluntary members, lines 25 and 26 hold the whole contribution, and line 24 holds the employer's subsidy.
VOLUNTARY_MEMBER_PERCENTS = {"25": 26, "26": 7}
CONTRIBUTION_TOLERANCE_CENTS = 200_00
# The miners' scheme has a ceiling about 23% above the general one.
CEILING_FACTOR = 1.25

# Lines that are almost never empty when the line of the key is filled.
COMPANION_KEYS = {
    "5": ("4",),
    "6": ("4",),
    "12": ("11",),
    "13": ("11",),
    "22a": ("23a",),
    "23a": ("22a", "27"),
    "22b": ("23b",),
    "23b": ("22b",),
    "24a": ("24c",),
    "25": ("26",),
    "26": ("25",),
}
# Above this gross wage, every tax class withholds wage tax.
ALWAYS_TAXED_WAGE_CENTS = 40_000_00


def get_amount_cents(lines: Lines, key: str) -> int:
    return (lines[key].amount_cents or 0) if key in lines else 0


def get_contribution_percents(lines: Lines) -> dict[str, int]:
    is_voluntary_member = lines["24a"].status != "empty"
    return CONTRIBUTION_PERCENTS | (VOLUNTARY_MEMBER_PERCENTS if is_voluntary_member else {})


def list_limits(lines: Lines) -> list[Limit]:
    has_reduced_rate = "11" in lines
    wage_keys = ("3", "9", "10", "15", "16a", "16b") if has_reduced_rate else ("3", "15", "16a", "16b")
    limits = [
        Limit("4", 50, ("3",), 100_00),
        Limit("5", 5.5, ("4",), 5_00),
        Limit("6", 9, ("4",), 20_00),
        Limit("7", 9, ("4",), 20_00),
        Limit("8", 100, ("3",)),
    ]
    if has_reduced_rate:
        limits += [
            Limit("11", 50, ("9", "10"), 100_00),
            Limit("12", 5.5, ("11",), 5_00),
            Limit("13", 9, ("11",), 20_00),
            Limit("14", 9, ("11",), 20_00),
            Limit("19", 100, ("3",)),
        ]
    else:
        limits += [Limit("9", 100, ("3",)), Limit("10", 100, ("3",))]
    percents = get_contribution_percents(lines)
    return limits + [Limit(key, percent, wage_keys, CONTRIBUTION_TOLERANCE_CENTS) for key, percent in percents.items()]


def is_checkable(limit: Limit, lines: Lines) -> bool:
    base_keys = ("3",) if "3" in limit.base_keys else limit.base_keys
    return get_amount_cents(lines, limit.key) > 0 and all(lines[key].status != "unreadable" for key in base_keys)


def is_exceeded(limit: Limit, lines: Lines) -> bool:
    base_cents = sum(get_amount_cents(lines, key) for key in limit.base_keys)
    return get_amount_cents(lines, limit.key) > base_cents * limit.percent / 100 + limit.tolerance_cents


def find_implausible_keys(lines: Lines, year: int | None) -> set[str]:
    # A negative amount is a valid correction, but the interview cannot take it.
    keys = {key for key in lines if not 0 <= get_amount_cents(lines, key) <= MAX_AMOUNT_CENTS}

    ceiling_cents = CEILING_FACTOR * get_nearest_year_parameters(year).contribution_rates.pension_ceiling_cents
    for key, percent in get_contribution_percents(lines).items():
        if get_amount_cents(lines, key) > ceiling_cents * percent / 100:
            keys.add(key)

    limits = [limit for limit in list_limits(lines) if is_checkable(limit, lines)]
    for limit in limits:
        if is_exceeded(limit, lines):
            keys.add(limit.key)
            # If at least half of the lines that depend on a base exceed their limit, the base is suspect too.
            related = [other for other in limits if other.base_keys[0] == limit.base_keys[0]]
            if 2 * sum(is_exceeded(other, lines) for other in related) >= len(related):
                keys.add("10" if limit.key == "11" else limit.base_keys[0])
    return keys


def find_suspicious_ocr_keys(lines: Lines) -> set[str]:
    """Return values that are possible on paper, but more likely covered or misread in an image."""
    expected_keys = {key for filled, keys in COMPANION_KEYS.items() if may_be_filled(lines, filled) for key in keys}
    if lines["3"].status == "empty":
        # Whatever hides the gross wage may hide any other amount.
        expected_keys = set(lines)
    if get_amount_cents(lines, "3") > ALWAYS_TAXED_WAGE_CENTS:
        expected_keys.add("4")
    keys = {key for key in expected_keys if lines[key].status == "empty"}

    # The two pension shares are equal, or differ in several digits.
    employer_digits, employee_digits = (str(get_amount_cents(lines, key)) for key in ("22a", "23a"))
    if len(employer_digits) == len(employee_digits) and sum(map(str.__ne__, employer_digits, employee_digits)) == 1:
        keys |= {"22a", "23a"}
    return keys


def may_be_filled(lines: Lines, key: str) -> bool:
    return get_amount_cents(lines, key) > 0 or (key in lines and lines[key].status == "unreadable")


def withdraw_lines(lines: Lines, keys: Iterable[str], status: LineStatus) -> dict[str, RecognizedLine]:
    return {**lines, **{key: RecognizedLine(status=status) for key in keys}}


def check_plausibility(statement: RecognizedStatement, is_exact: bool) -> RecognizedStatement:
    lines = statement.lines
    if not is_exact:
        lines = withdraw_lines(lines, find_suspicious_ocr_keys(lines), "unreadable")
    lines = withdraw_lines(lines, find_implausible_keys(lines, statement.year), "implausible")
    return statement.model_copy(update={"lines": lines})
