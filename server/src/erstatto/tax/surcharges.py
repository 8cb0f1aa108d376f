"""Solidarity surcharge and church tax. Both are truncated to the cent."""

from erstatto.tax.answers import FederalState, Person
from erstatto.tax.explanation import EstimateDetail, adjust_details, create_detail
from erstatto.tax.tariff import calculate_basic_tax_euro
from erstatto.tax.year_table import YearParameters


def itemize_soli(income_tax_cents: int, is_joint: bool, parameters: YearParameters) -> list[EstimateDetail]:
    """Solidaritätszuschlag, §§ 3 and 4 SolzG."""
    threshold_cents = parameters.soli_threshold_cents * (2 if is_joint else 1)
    if income_tax_cents <= threshold_cents:
        return [create_detail("soliExempt", 0, {"thresholdCents": threshold_cents})]
    full_cents = income_tax_cents * parameters.soli_basis_points // 10_000
    mitigated_cents = (income_tax_cents - threshold_cents) * parameters.soli_mitigation_basis_points // 10_000
    details = [create_detail("soli", full_cents, {"baseCents": income_tax_cents})]
    return adjust_details(
        details, min(full_cents, mitigated_cents), "soliMitigation", {"thresholdCents": threshold_cents}
    )


def is_church_member(person: Person) -> bool:
    return person.religion not in (None, "none")


def list_church_tax_weights(
    persons: list[Person], incomes_cents: list[int], state: FederalState | None, parameters: YearParameters
) -> list[int]:
    """Return each person's weight in the church tax base.

    Members share it equally. With one member, spouses share it by their basic-tariff tax, in Bavaria by income.
    """
    if all(is_church_member(person) for person in persons):
        return [1] * len(persons)
    incomes_euro = [max(0, income_cents // 100) for income_cents in incomes_cents]
    if state == "BY":
        return incomes_euro
    return [calculate_basic_tax_euro(income_euro, parameters.tariff) for income_euro in incomes_euro]


def itemize_church_tax(
    income_tax_cents: int,
    persons: list[Person],
    incomes_cents: list[int],
    state: FederalState | None,
    parameters: YearParameters,
) -> list[EstimateDetail]:
    """Kirchensteuer, § 51a EStG and state law: one twelfth for each month of membership."""
    percent = parameters.reduced_church_tax_percent if state in ("BW", "BY") else parameters.church_tax_percent
    weights = list_church_tax_weights(persons, incomes_cents, state, parameters)
    details = []
    for person, weight in zip(persons, weights, strict=True):
        if not is_church_member(person):
            continue
        base_cents = income_tax_cents * weight // sum(weights) if weight else 0
        month_count = person.church_month_count or 12
        details.append(
            create_detail(
                "churchTax" if month_count == 12 else "partYearChurchTax",
                base_cents * percent * month_count // (100 * 12),
                {"baseCents": base_cents, "percent": percent, "monthCount": month_count},
            )
        )
    return details
