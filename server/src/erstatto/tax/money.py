"""Integer arithmetic on cents."""


def floor_to_euro(cents: int) -> int:
    return cents // 100 * 100


def ceil_divide(dividend: int, divisor: int) -> int:
    return -(-dividend // divisor)


def ceil_to_euro(cents: int) -> int:
    return ceil_divide(cents, 100) * 100


def sum_cents(*amounts_cents: int | None) -> int:
    """Add amounts, counting unanswered ones as zero."""
    return sum(filter(None, amounts_cents))
