"""The year of a move to or from Germany, § 2 (7) EStG."""

from erstatto.tax.answers.household import Household


def list_resident_months(household: Household) -> range:
    """The month of the move counts."""
    move_date = household.border_move_date
    if move_date is None or household.border_move is None:
        return range(1, 13)
    return range(move_date.month, 13) if household.border_move == "arrived" else range(1, move_date.month + 1)
