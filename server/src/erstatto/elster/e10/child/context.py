from dataclasses import dataclass
from datetime import date

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.periods import Period, get_month_period, get_residence_period, limit_period
from erstatto.tax.answers.household import Child
from erstatto.tax.children import ChildClaim


@dataclass(frozen=True)
class ChildContext:
    """One child that counts in a return. path is that of its answers."""

    tax_return: ReturnContext
    claim: ChildClaim
    birth_date: date
    path: str

    @property
    def child(self) -> Child:
        return self.claim.child

    @property
    def year(self) -> int:
        return self.tax_return.year

    @property
    def living_period(self) -> Period:
        return limit_period(get_month_period(self.year), Period(self.birth_date, date.max))

    @property
    def resident_period(self) -> Period:
        return limit_period(self.living_period, get_residence_period(self.tax_return.unit.household, self.year))

    @property
    def is_shared(self) -> bool:
        """Whether both spouses are the parents."""
        return self.child.parentage == "both"

    @property
    def is_only_of_person_b(self) -> bool:
        parentage = self.child.parentage or "both"
        return parentage != "both" and self.tax_return.is_person_b(parentage)

    def get_period(self, months: list[int]) -> Period:
        """Return the days of resident_period from the first to the last of months."""
        return limit_period(get_month_period(self.year, months[0], months[-1]), self.resident_period)
