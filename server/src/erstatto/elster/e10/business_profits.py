"""What Anlage G and Anlage S have in common."""

from erstatto.elster.e10.item_rows import ItemRow
from erstatto.tax.business import calculate_profit
from erstatto.tax.person_income import PersonIncome

# Both forms have lines for this many businesses, and a list for the rest.
MAIN_BUSINESS_COUNT = 2


def list_profit_rows(income: PersonIncome, kind: str) -> list[ItemRow]:
    return [
        ItemRow(business.label or "", calculate_profit(business), f"{income.role}.businesses.{key}")
        for key, business in (income.person.businesses or {}).items()
        if business.kind == kind
    ]
