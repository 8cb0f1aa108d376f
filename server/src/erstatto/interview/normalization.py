"""Turns answers as typed into the input of the engine."""

from erstatto.interview.catalog_model import Page
from erstatto.interview.paths import delete_answer, resolve_path
from erstatto.interview.steps import Step
from erstatto.tax.answers import Answers, Commute, Employment, Person, dump_answers
from erstatto.tax.money import sum_cents
from erstatto.tax.year_table import YEAR_TABLE, ContributionRates, YearParameters


def drop_hidden_answers(answers: Answers, steps: list[Step]) -> Answers:
    visible_paths = {resolve_path(field.path, step.item_id) for step in steps for field in step.visible_fields}
    document = dump_answers(answers)
    for step in steps:
        for field in step.entry.fields if isinstance(step.entry, Page) else []:
            path = resolve_path(field.path, step.item_id)
            if path not in visible_paths:
                delete_answer(document, path)
    return Answers.model_validate(document)


def derive_wage(employment: Employment, parameters: YearParameters) -> dict[str, int | None]:
    """Split the printed lines 3, 10 and 19 into ordinary wage and the pay that falls under § 34 EStG."""
    if employment.printed_gross_wage_cents is None:
        return {}
    total_cents = employment.printed_gross_wage_cents
    if not parameters.is_severance_in_gross_wage_line:
        total_cents += employment.severance_pay_cents or 0
    severance_cents = 0
    if employment.is_severance_concentrated is not False:
        severance_cents = min(
            total_cents, sum_cents(employment.severance_pay_cents, employment.included_severance_cents)
        )
    return {"gross_wage_cents": total_cents - severance_cents, "severance_pay_cents": severance_cents}


def assume_contributions(employment: Employment, rates: ContributionRates) -> dict[str, int]:
    """Return the statutory amount for each unanswered social contribution."""
    pension_base_cents = min(employment.gross_wage_cents or 0, rates.pension_ceiling_cents)
    health_base_cents = min(employment.gross_wage_cents or 0, rates.health_ceiling_cents)
    amounts_cents = {
        "pension_employer_cents": pension_base_cents * rates.pension_basis_points // 10_000,
        "pension_employee_cents": pension_base_cents * rates.pension_basis_points // 10_000,
        "health_insurance_cents": health_base_cents * rates.health_basis_points // 10_000,
        "care_insurance_cents": health_base_cents * rates.care_basis_points // 10_000,
        "unemployment_insurance_cents": pension_base_cents * rates.unemployment_basis_points // 10_000,
    }
    return {name: cents for name, cents in amounts_cents.items() if getattr(employment, name) is None}


def normalize_employment(employment: Employment, parameters: YearParameters) -> Employment:
    derived = employment.model_copy(update=derive_wage(employment, parameters))
    return derived.model_copy(update=assume_contributions(derived, parameters.contribution_rates))


def normalize_commute(commute: Commute) -> Commute:
    if commute.transport_mode is None:
        return commute
    return commute.model_copy(update={"uses_car": commute.transport_mode == "car"})


def normalize_answers(visible_answers: Answers, year: int) -> Answers:
    """Derive the engine's fields from the result of drop_hidden_answers, and assume unanswered contributions."""
    taxpayer = visible_answers.taxpayer or Person()
    employments = {
        item_id: normalize_employment(employment, YEAR_TABLE[year])
        for item_id, employment in (taxpayer.employments or {}).items()
    }
    commutes = {item_id: normalize_commute(commute) for item_id, commute in (taxpayer.commutes or {}).items()}
    normalized_taxpayer = taxpayer.model_copy(update={"employments": employments, "commutes": commutes})
    return visible_answers.model_copy(update={"taxpayer": normalized_taxpayer})
