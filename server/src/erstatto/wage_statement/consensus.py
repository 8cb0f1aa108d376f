"""Decides whether the readings of a phrase establish a value."""

from collections import Counter
from collections.abc import Callable, Sequence
from statistics import mean
from typing import NamedTuple, TypeVar

from erstatto.wage_statement.amounts import parse_trailing_amount_cents

Value = TypeVar("Value")

# Shares of the readings. One that yields no value counts neither as agreement nor as dissent.
MIN_AGREEMENT = 0.7
MAX_DISSENT = 0.1
# On a blurred page, readings also agree on wrong digits. Its mean agreement over all amounts reveals such a page.
CLEAR_PAGE_AGREEMENT = 0.85
LEGIBLE_PAGE_AGREEMENT = 0.65


class Shares(NamedTuple):
    agreement: float
    dissent: float


def count_votes(readings: Sequence[str], parse: Callable[[str], Value | None]) -> tuple[Value | None, Shares]:
    """Return the most frequent value, and the shares of the readings for it and for other values."""
    counts = Counter(value for value in map(parse, readings) if value is not None)
    if not counts:
        return None, Shares(0, 0)
    [(value, count)] = counts.most_common(1)
    return value, Shares(count / len(readings), (counts.total() - count) / len(readings))


def find_consensus(
    readings: Sequence[str], parse: Callable[[str], Value | None], min_agreement: float = MIN_AGREEMENT
) -> Value | None:
    value, shares = count_votes(readings, parse)
    return value if shares.agreement >= min_agreement and shares.dissent <= MAX_DISSENT else None


def find_amount_consensuses(transcriptions: Sequence[Sequence[str]]) -> list[int | None]:
    """Return the cents of each amount on one page, from its readings."""
    votes = [count_votes(readings, parse_trailing_amount_cents) for readings in transcriptions]
    # Specks and stamps yield no value at all, and say nothing about the sharpness of the digits.
    page_agreement = mean([shares.agreement for value, shares in votes if value is not None] or [0])
    if page_agreement < LEGIBLE_PAGE_AGREEMENT:
        return [None] * len(transcriptions)
    min_agreement = MIN_AGREEMENT if page_agreement >= CLEAR_PAGE_AGREEMENT else 0.9
    return [find_consensus(readings, parse_trailing_amount_cents, min_agreement) for readings in transcriptions]
