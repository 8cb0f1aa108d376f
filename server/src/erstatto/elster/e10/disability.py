"""The values that the forms take for a disability, of a filer or of a child."""

from erstatto.tax.extraordinary_burdens import get_disability_allowance


def get_declared_degree(degree: int | None) -> int | None:
    """ELSTER takes multiples of 5 only, and no degree that is too low for an allowance."""
    return degree // 5 * 5 if degree and get_disability_allowance(degree, is_helpless=False) else None
