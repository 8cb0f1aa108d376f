"""Which months a child counts for, and what a parent gets for it (§§ 31 and 32 EStG)."""

from dataclasses import dataclass
from datetime import date

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.household import Child, Household
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.dates import count_months_from_year_start
from erstatto.tax.money import ceil_divide, ceil_to_euro, floor_to_euro
from erstatto.tax.residence import list_resident_months
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class ChildClaim:
    """A child in one return. half_count is 1 for one parent's half of the child's amounts, and 2 for both halves."""

    child: Child
    label: str
    birth_date: date
    months: list[int]
    adult_month_count: int
    half_count: int
    # The halves of all adult months, added up.
    adult_half_count: int
    annual_allowance_cents: int
    allowance_cents: int
    benefit_cents: int


def get_birthday_month(birth_date: date, age: int, year: int) -> int:
    """The month of the tax year that holds the birthday of the given age. It can be below 1 or above 12."""
    return count_months_from_year_start(birth_date, year) + 12 * age + 1


def get_last_younger_month(birth_date: date, age: int, year: int) -> int:
    """A child born on the first of a month completes each year on the day before."""
    return get_birthday_month(birth_date, age, year) - (1 if birth_date.day == 1 else 0)


def list_status_months(child: Child, birth_date: date, year: int) -> range:
    """The months in which the training, job search or disability makes the child count."""
    status = child.adult_status or "none"
    last_age_month = (
        12 if status == "disabled" else get_last_younger_month(birth_date, law.CHILD_AGE_LIMITS[status], year)
    )
    return range(child.status_start_month or 1, min(child.status_end_month or 12, last_age_month) + 1)


def count_allowance_halves(child: Child, roles: list[PersonRole], is_married: bool) -> tuple[int, int]:
    """Return the halves of the Kinderfreibetrag, which the child benefit follows, and those of the care allowance."""
    if is_married and child.parentage in (None, "both"):
        return len(roles), len(roles)
    if is_married and child.parentage not in roles:
        return 0, 0
    if child.other_parent == "absent":
        return 2, 2
    return (1, 2) if child.other_parent == "careAllowanceTransferred" else (1, 1)


def sum_monthly_halves(child: Child, half_count: int, months: list[int], year: int) -> int:
    """§ 32 (6) sentence 3 EStG: the other parent's half passes on from the month of their death."""
    death_date = child.other_parent_death_date
    death_month = death_date.month if death_date and death_date.year == year else 1
    return sum(half_count if month >= death_month else 1 for month in months)


def create_child_claim(
    child: Child, household: Household, roles: list[PersonRole], parameters: YearParameters
) -> ChildClaim | None:
    """Return None for a child that does not count in this return."""
    birth_date, year = child.birth_date, parameters.year
    half_count, care_half_count = count_allowance_halves(child, roles, household.marital_status == "married")
    if birth_date is None or half_count == 0:
        return None
    last_minor_month = get_last_younger_month(birth_date, law.CHILD_AGE_LIMITS["none"], year)
    birth_month = get_birthday_month(birth_date, 0, year)
    living_months = [month for month in list_resident_months(household) if month >= birth_month]
    status_months = [month for month in list_status_months(child, birth_date, year) if month in living_months]
    months = [month for month in living_months if month <= last_minor_month or month in status_months]
    if not months:
        return None
    half_cents = parameters.child_allowance_cents + law.CHILD_CARE_AND_EDUCATION_ALLOWANCE_CENTS
    monthly_half_count = sum_monthly_halves(child, half_count, months, year)
    # § 32 (6) sentence 8 EStG transfers the care allowance alone only for a minor.
    minor_month_count = sum(month <= last_minor_month for month in months)
    transferred_cents = (
        (care_half_count - half_count) * law.CHILD_CARE_AND_EDUCATION_ALLOWANCE_CENTS if minor_month_count else 0
    )
    # § 33a (3) EStG drops only full months, so the month of the 18th birthday counts.
    first_adult_month = get_birthday_month(birth_date, law.CHILD_AGE_LIMITS["none"], year)
    adult_months = [month for month in status_months if month >= first_adult_month]
    return ChildClaim(
        child=child,
        label=child.first_name or "",
        birth_date=birth_date,
        months=months,
        adult_month_count=len(adult_months),
        half_count=half_count,
        adult_half_count=sum_monthly_halves(child, half_count, adult_months, year),
        annual_allowance_cents=half_count * half_cents + transferred_cents,
        allowance_cents=ceil_to_euro(
            ceil_divide(half_cents * monthly_half_count + transferred_cents * minor_month_count, 12)
        ),
        benefit_cents=floor_to_euro(parameters.child_benefit_month_cents * monthly_half_count // 2),
    )


def list_child_claims(
    children: list[Child], household: Household, roles: list[PersonRole], parameters: YearParameters
) -> list[ChildClaim]:
    """The oldest child comes first. Of twins, the one with the larger claim does."""
    claims = [claim for child in children if (claim := create_child_claim(child, household, roles, parameters))]
    return sorted(claims, key=lambda claim: (claim.birth_date, -claim.allowance_cents, claim.benefit_cents))


def list_childcare_months(claim: ChildClaim, year: int) -> list[int]:
    """§ 10 (1) no. 5 EStG: the child's months before the age of 14, or all of them with a disability."""
    if claim.child.disability_degree:
        return claim.months
    last_month = get_last_younger_month(claim.birth_date, law.CHILDCARE_AGE_LIMIT, year)
    return [month for month in claim.months if month <= last_month]
