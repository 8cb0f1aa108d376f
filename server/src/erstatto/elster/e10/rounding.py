from itertools import accumulate, pairwise

from erstatto.tax.money import floor_to_euro


def floor_parts(*amounts_cents: int) -> list[int]:
    """Round amounts that the engine adds up before it rounds down, but that have separate fields.

    Each result is whole euros and less than one euro from its amount, and together they equal the engine's sum.
    """
    totals_cents = [floor_to_euro(cents) for cents in accumulate(amounts_cents, initial=0)]
    return [later - earlier for earlier, later in pairwise(totals_cents)]
