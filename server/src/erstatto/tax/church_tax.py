"""Kirchensteuer, § 51a EStG and state law, truncated to the cent."""

from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.explanation import Details, adjust_details, create_detail, itemize_amount, join_details
from erstatto.tax.residence import list_resident_months
from erstatto.tax.tariff import calculate_basic_tax_euro
from erstatto.tax.tax_unit import TaxUnit, list_persons


def is_church_member(person: Person) -> bool:
    return person.religion not in (None, "none")


def get_church_tax_percent(unit: TaxUnit) -> int:
    return law.REDUCED_CHURCH_TAX_PERCENT if unit.household.federal_state in ("BW", "BY") else law.CHURCH_TAX_PERCENT


def count_church_months(person: Person) -> int:
    return (person.church_month_count or 12) if is_church_member(person) else 0


def count_taxed_church_months(unit: TaxUnit, person: Person) -> int:
    """The twelfths of the annual church tax that the person owes.

    A membership that starts or ends with the residence in Germany is not prorated: § 5 (2) sentence 2 KiStG NW.
    After an arrival, the liability starts with the next month.
    """
    month_count = count_church_months(person)
    if month_count in (0, 12):
        return month_count
    liable_month_count = len(list_resident_months(unit.household))
    if unit.household.border_move == "arrived" and unit.household.border_move_date:
        liable_month_count -= 1
    return 12 if month_count >= liable_month_count else month_count


def list_mixed_faith_weights(unit: TaxUnit, incomes_cents: list[int]) -> list[int]:
    """With one member, spouses share the base by their basic-tariff tax, in Bavaria by income."""
    incomes_euro = [max(0, income_cents // 100) for income_cents in incomes_cents]
    taxes_euro = [calculate_basic_tax_euro(income_euro, unit.parameters.tariff) for income_euro in incomes_euro]
    return incomes_euro if unit.household.federal_state == "BY" or not any(taxes_euro) else taxes_euro


def get_church_levy(unit: TaxUnit, person: Person, taxable_income_cents: int) -> int:
    """Besonderes Kirchgeld: the minimum that a member owes on the joint income while the spouse is no member."""
    exempt_states = law.STATES_WITHOUT_CHURCH_LEVY.get(str(person.religion))
    if exempt_states is None or unit.household.federal_state in exempt_states:
        return 0
    excess_euro = taxable_income_cents // 100 - unit.parameters.church_levy_start_euro
    return 100 * max((levy for bound, levy in law.CHURCH_LEVY_STEPS_EURO if excess_euro >= bound), default=0)


@dataclass(frozen=True)
class MembershipPeriod:
    """The months in which a member bears weight / total_weight of the base, and owes at least levy_cents a year."""

    month_count: int
    weight: int
    total_weight: int
    levy_cents: int


def itemize_period_tax(
    unit: TaxUnit, person: Person, period: MembershipPeriod, base_cents: int, taxable_income_cents: int
) -> Details:
    if period.month_count == 0:
        return []
    percent, divisor = get_church_tax_percent(unit), max(1, period.total_weight)
    own_base_cents = base_cents * period.weight // divisor
    annual_cents = own_base_cents * percent // 100
    details = [create_detail("churchTax", annual_cents, {"baseCents": own_base_cents, "percent": percent})]
    cap_basis_points = law.CHURCH_TAX_CAP_BASIS_POINTS.get(str(unit.household.federal_state))
    if cap_basis_points and person.religion != "otherTaxing":
        own_income_cents = taxable_income_cents * period.weight // divisor
        annual_cents = min(annual_cents, own_income_cents * cap_basis_points // 10_000)
        details = adjust_details(details, annual_cents, "churchTaxCap", {"basisPoints": cap_basis_points})
    annual_cents = max(annual_cents, period.levy_cents)
    details = adjust_details(details, annual_cents, "churchLevy", {"levyCents": annual_cents})
    period_cents = annual_cents * period.month_count // 12
    return adjust_details(details, period_cents, "partYearChurchTax", {"monthCount": period.month_count})


def itemize_church_tax(
    unit: TaxUnit, base_cents: int, taxable_income_cents: int, incomes_cents: list[int], flat_taxes_cents: list[int]
) -> Details:
    """base_cents and taxable_income_cents are after all child allowances.

    Spouses share the base equally while both are members. The shorter membership is taken to lie within the longer.
    """
    shared_month_count = min(count_taxed_church_months(unit, person) for person in list_persons(unit))
    weights = list_mixed_faith_weights(unit, incomes_cents)
    details_by_role = {}
    for income, weight, flat_tax_cents in zip(unit.incomes, weights, flat_taxes_cents, strict=True):
        person, month_count = income.person, count_taxed_church_months(unit, income.person)
        levy_cents = get_church_levy(unit, person, taxable_income_cents)
        shared = MembershipPeriod(shared_month_count, 1, len(weights), 0)
        sole = MembershipPeriod(month_count - shared_month_count, weight, sum(weights), levy_cents)
        flat_cents = flat_tax_cents * get_church_tax_percent(unit) * month_count // (100 * 12)
        details_by_role[income.role] = [
            *itemize_period_tax(unit, person, shared, base_cents, taxable_income_cents),
            *itemize_period_tax(unit, person, sole, base_cents, taxable_income_cents),
            *itemize_amount("capitalChurchTax", flat_cents, {"baseCents": flat_tax_cents}),
        ]
    return join_details(details_by_role)
