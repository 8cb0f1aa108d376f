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


def ceil_percent_to_euro(cents: int, percent: int) -> int:
    """Return percent of cents, rounded up to whole euros."""
    return ceil_to_euro(ceil_divide(cents * percent, 100))


def allocate_euros(total_cents: int, weights: list[int]) -> list[int]:
    """Divide whole euros between one or two persons in proportion to weights. The parts add up to total_cents."""
    if len(weights) == 1:
        return [total_cents]
    first_cents = floor_to_euro(total_cents * weights[0] // sum(weights)) if weights[0] else 0
    return [first_cents, total_cents - first_cents]


def divide_rounded(dividend: int, divisor: int) -> int:
    """Commercial rounding: a half goes away from zero, so that a refund cancels its payment. divisor is positive."""
    quotient = (2 * abs(dividend) + divisor) // (2 * divisor)
    return quotient if dividend >= 0 else -quotient
