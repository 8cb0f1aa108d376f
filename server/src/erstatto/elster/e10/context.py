from dataclasses import dataclass
from functools import cached_property

from erstatto.elster.entries import create_person_index
from erstatto.elster.nodes import Entry
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.assessment import Assessment, assess_unit
from erstatto.tax.tax_unit import TaxUnit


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

    def create_person_index(self, role: PersonRole) -> Entry:
        """Each spouse is person A of their own individual return."""
        return create_person_index(is_person_b=self.is_joint and role == "spouse")
