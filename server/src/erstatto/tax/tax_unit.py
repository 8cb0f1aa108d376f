"""Divides a household into the returns that the tax office assesses: one, or one per spouse (§ 26a EStG)."""

from collections.abc import Callable
from dataclasses import dataclass

from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import AdvanceTaxPayments, Deductions, Household, TaxpayerShares
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.capital import CapitalIncome, calculate_capital_incomes
from erstatto.tax.children import ChildClaim, list_child_claims
from erstatto.tax.explanation import Details, join_details
from erstatto.tax.money import ceil_divide, ceil_to_euro
from erstatto.tax.person_income import PersonIncome, calculate_person_income
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class TaxUnit:
    parameters: YearParameters
    household: Household
    incomes: list[PersonIncome]
    capital_incomes: list[CapitalIncome]
    child_claims: list[ChildClaim]
    deductions: Deductions
    advance_tax_payments: AdvanceTaxPayments
    shares: TaxpayerShares
    has_splitting: bool
    # The spouse whose individual assessment this is.
    individual_role: PersonRole | None


def list_persons(unit: TaxUnit) -> list[Person]:
    return [income.person for income in unit.incomes]


def itemize_by_person(unit: TaxUnit, itemize: Callable[[PersonIncome], Details]) -> Details:
    return join_details({income.role: itemize(income) for income in unit.incomes})


def calculate_share(unit: TaxUnit, cents: int | None, taxpayer_percent: int | None) -> int:
    """Return the unit's part of an amount that spouses share. The two parts add up to the amount."""
    cents = cents or 0
    if unit.individual_role is None:
        return cents
    taxpayer_cents = ceil_divide(cents * (50 if taxpayer_percent is None else taxpayer_percent), 100)
    return taxpayer_cents if unit.individual_role == "taxpayer" else cents - taxpayer_cents


def calculate_cost_share(unit: TaxUnit, cents: int | None, taxpayer_percent: int | None) -> int:
    return ceil_to_euro(calculate_share(unit, cents, taxpayer_percent))


def calculate_child_cost_share(unit: TaxUnit, claim: ChildClaim, cents: int) -> int:
    """The costs of one spouse's own child stay with that spouse."""
    is_shared = claim.child.parentage in (None, "both")
    return calculate_cost_share(unit, cents, unit.shares.child_cost_percent) if is_shared else ceil_to_euro(cents)


def has_widowed_splitting(household: Household, year: int) -> bool:
    """§ 32a (6) no. 1 EStG: the year after the spouse's death."""
    death_date = household.marital_status_date
    return household.marital_status == "widowed" and death_date is not None and death_date.year == year - 1


def list_person_incomes(answers: Answers, parameters: YearParameters) -> list[PersonIncome]:
    taxpayer, household = answers.taxpayer or Person(), answers.household or Household()
    if household.marital_status != "married":
        return [calculate_person_income("taxpayer", taxpayer, None, False, parameters)]
    spouse, is_joint = answers.spouse or Person(), household.assessment_type != "individual"
    return [
        calculate_person_income("taxpayer", taxpayer, spouse, is_joint, parameters),
        calculate_person_income("spouse", spouse, taxpayer, is_joint, parameters),
    ]


def list_tax_units(answers: Answers, parameters: YearParameters) -> list[TaxUnit]:
    household = answers.household or Household()
    children = list((answers.children or {}).values())

    def create_unit(incomes: list[PersonIncome], individual_role: PersonRole | None) -> TaxUnit:
        return TaxUnit(
            parameters=parameters,
            household=household,
            incomes=incomes,
            capital_incomes=calculate_capital_incomes([income.person for income in incomes], parameters),
            child_claims=list_child_claims(children, household, [income.role for income in incomes], parameters),
            deductions=answers.deductions or Deductions(),
            advance_tax_payments=answers.advance_tax_payments or AdvanceTaxPayments(),
            shares=answers.taxpayer_shares or TaxpayerShares(),
            has_splitting=len(incomes) == 2 or has_widowed_splitting(household, parameters.year),
            individual_role=individual_role,
        )

    incomes = list_person_incomes(answers, parameters)
    if len(incomes) == 2 and household.assessment_type == "individual":
        return [create_unit([income], income.role) for income in incomes]
    return [create_unit(incomes, None)]
