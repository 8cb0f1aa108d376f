"""The rented properties that belong into one return."""

from dataclasses import dataclass

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import create_index
from erstatto.elster.nodes import Entry
from erstatto.tax.answers.income import Rental
from erstatto.tax.answers.person import Person, PersonRole


@dataclass(frozen=True)
class RentalItem:
    number: int
    # The spouse whose answers hold the rental.
    role: PersonRole
    answer_path: str
    rental: Rental

    def create_index(self) -> Entry:
        return create_index("Laufende_Nummer_V", str(self.number))

    def has_feature(self, feature: str) -> bool:
        return feature in (self.rental.features or [])


def list_rental_items(context: ReturnContext) -> list[RentalItem]:
    """A property that spouses own together appears in both of their individual returns."""
    own_roles = [income.role for income in context.incomes]
    persons: dict[PersonRole, Person | None] = {"taxpayer": context.answers.taxpayer, "spouse": context.answers.spouse}
    rentals = [
        (role, f"{role}.rentals.{key}", rental)
        for role, person in persons.items()
        for key, rental in ((person or Person()).rentals or {}).items()
        if role in own_roles or rental.partner_share_percent
    ]
    return [RentalItem(number, *rental) for number, rental in enumerate(rentals, start=1)]
