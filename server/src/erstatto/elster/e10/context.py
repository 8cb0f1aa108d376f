from dataclasses import dataclass
from functools import cached_property

from erstatto.elster.entries import create_person_index
from erstatto.elster.nodes import Entry
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Household
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.assessment import Assessment, assess_unit
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.tax_unit import TaxUnit


def is_person_b(household: Household, role: PersonRole) -> bool:
    """The tax office fixes the order of a joint return. Each spouse is person A of their own individual return."""
    is_joint = household.marital_status == "married" and household.assessment_type != "individual"
    return is_joint and role != (household.person_a or "taxpayer")


@dataclass(frozen=True)
class ReturnContext:
    """One income tax return: a single person's, a joint one, or one spouse's. answers are complete and normalized."""

    answers: Answers
    unit: TaxUnit

    @property
    def year(self) -> int:
        return self.unit.parameters.year

    @property
    def is_joint(self) -> bool:
        return len(self.unit.incomes) == 2

    @property
    def partner(self) -> Person | None:
        """The spouse who is not part of this individual return."""
        role = self.unit.individual_role
        return role and (self.answers.spouse if role == "taxpayer" else self.answers.taxpayer)

    @cached_property
    def assessment(self) -> Assessment:
        """The estimate of this return, which decides the applications that it makes."""
        return assess_unit(self.unit)

    @property
    def incomes(self) -> list[PersonIncome]:
        """Person A, then person B."""
        return sorted(self.unit.incomes, key=lambda income: self.is_person_b(income.role))

    def is_person_b(self, role: PersonRole) -> bool:
        return is_person_b(self.unit.household, role)

    def create_person_index(self, role: PersonRole) -> Entry:
        return create_person_index(self.is_person_b(role))
