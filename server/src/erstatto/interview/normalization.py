"""Turns answers as typed into the input of the engine."""

from erstatto.interview.paths import delete_answer
from erstatto.interview.steps import Expansion
from erstatto.tax import statutory_values as law
from erstatto.tax.answers import Answers, AnswersDocument
from erstatto.tax.answers.business import Business
from erstatto.tax.answers.income import Capital, CertificateAmounts
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.work import Commute, Education, Employment
from erstatto.tax.business import list_businesses
from erstatto.tax.money import sum_cents
from erstatto.tax.year_table import YEAR_TABLE, ContributionRates, YearParameters


def drop_hidden_answers(document: AnswersDocument, expansion: Expansion) -> None:
    for path in expansion.answers_by_path:
        if expansion.is_excluded_by_path.get(path):
            delete_answer(document, path)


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


def normalize_capital(capital: Capital | None) -> Capital | None:
    if capital is None or not capital.certificates:
        return capital
    certificates = capital.certificates.values()
    totals = {name: sum_cents(*(getattr(c, name) for c in certificates)) for name in CertificateAmounts.model_fields}
    return capital.model_copy(update=totals)


def normalize_business(business: Business) -> Business:
    if business.statement is None:
        return business
    totals = {"revenue_cents": business.statement.revenue_cents, "expense_cents": business.statement.expense_cents}
    return business.model_copy(update=totals)


def count_business_home_office_days(person: Person) -> int:
    return sum(business.statement.home_office_day_count for business in list_businesses(person) if business.statement)


def limit_home_office_days(person: Person) -> int | None:
    """§ 4 (5) no. 6c EStG: one maximum for all activities. A job gets the days that the businesses leave."""
    business_day_count = count_business_home_office_days(person)
    if not business_day_count or not person.home_office_day_count:
        return person.home_office_day_count
    return min(person.home_office_day_count, law.HOME_OFFICE_MAXIMUM_DAY_COUNT - business_day_count)


def limit_home_study_days(person: Person) -> Education | None:
    """Studies get the days that the businesses and the job leave."""
    education, business_day_count = person.education, count_business_home_office_days(person)
    if not business_day_count or education is None or not education.home_day_count:
        return education
    unused_day_count = law.HOME_OFFICE_MAXIMUM_DAY_COUNT - business_day_count - (limit_home_office_days(person) or 0)
    return education.model_copy(update={"home_day_count": min(education.home_day_count, unused_day_count)})


def normalize_person(person: Person | None, parameters: YearParameters) -> Person | None:
    if person is None:
        return None
    return person.model_copy(
        update={
            "employments": {key: normalize_employment(e, parameters) for key, e in (person.employments or {}).items()},
            "commutes": {key: normalize_commute(commute) for key, commute in (person.commutes or {}).items()},
            "businesses": person.businesses and {key: normalize_business(b) for key, b in person.businesses.items()},
            "home_office_day_count": limit_home_office_days(person),
            "education": limit_home_study_days(person),
            "capital": normalize_capital(person.capital),
        }
    )


def normalize_answers(visible_answers: Answers, year: int) -> Answers:
    """Derive the engine's fields from answers without hidden ones, and assume unanswered contributions."""
    parameters = YEAR_TABLE[year]
    return visible_answers.model_copy(
        update={
            "taxpayer": normalize_person(visible_answers.taxpayer, parameters),
            "spouse": normalize_person(visible_answers.spouse, parameters),
        }
    )
