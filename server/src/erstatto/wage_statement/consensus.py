"""Decides whether the readings of one phrase establish a value."""

from collections.abc import Callable, Sequence
from typing import TypeVar

Value = TypeVar("Value")

MIN_AGREEMENT = 0.6


def find_consensus(readings: Sequence[str], parse: Callable[[str], Value | None]) -> Value | None:
    """Return the value that most readings yield, provided that no reading yields another one."""
    values = [value for value in map(parse, readings) if value is not None]
    if len(set(values)) == 1 and len(values) >= MIN_AGREEMENT * len(readings):
        return values[0]
    return None
