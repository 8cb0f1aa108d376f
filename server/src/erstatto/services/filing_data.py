"""What is derived from the answers: the summary that is stored with them, and the data that is filed."""

import json

from erstatto.bookkeeping.vat_status import has_vat_return
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.interview.evaluation import evaluate_answers
from erstatto.models.submissions import FilingForm
from erstatto.models.tax_returns import AnswersSummary
from erstatto.pricing.plans import get_filer_type
from erstatto.pricing.prepayment import list_prepay_reasons
from erstatto.pricing.quote_factors import collect_quote_factors
from erstatto.tax.answers import Answers, dump_answers, list_income_types
from erstatto.tax.answers.household import Household
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.filing_duty import list_filing_duty_reasons


def list_filing_forms(answers: Answers) -> list[FilingForm]:
    household = answers.household or Household()
    is_individual = household.marital_status == "married" and household.assessment_type == "individual"
    return ["taxpayerIncomeTax", "spouseIncomeTax"] if is_individual else ["incomeTax"]


def select_own_answers(answers: Answers, other_role: PersonRole) -> Answers:
    """Leave out the other spouse, apart from properties that both own, and the selections that steer the interview."""
    other = getattr(answers, other_role) or Person()
    shared_rentals = {key: rental for key, rental in (other.rentals or {}).items() if rental.partner_share_percent}
    selections = ["circumstances", "topics", "spouse_income_types", "spouse_circumstances", "spouse_topics"]
    household = (answers.household or Household()).model_copy(update=dict.fromkeys(selections))
    return answers.model_copy(
        update={other_role: Person(rentals=shared_rentals), "household": household, "income_types": None}
    )


def create_filing_payloads(answers: Answers, year: int) -> dict[FilingForm, str]:
    normalized_answers = evaluate_answers(answers, year, get_current_time()).normalized_answers
    answers_by_form: dict[FilingForm, Answers] = {
        "incomeTax": normalized_answers,
        "taxpayerIncomeTax": select_own_answers(normalized_answers, "spouse"),
        "spouseIncomeTax": select_own_answers(normalized_answers, "taxpayer"),
    }
    return {
        form: json.dumps({"year": year, "form": form, "answers": dump_answers(answers_by_form[form])}, sort_keys=True)
        for form in list_filing_forms(answers)
    }


def summarize_answers(answers: Answers, year: int) -> AnswersSummary:
    evaluation = evaluate_answers(answers, year, get_current_time())
    estimate = evaluation.estimate
    filing_data = json.dumps({"year": year, "answers": dump_answers(evaluation.normalized_answers)}, sort_keys=True)
    needs_vat_return = get_filer_type(list_income_types(answers)) == "business" and has_vat_return(answers, year)
    return AnswersSummary(
        estimate=estimate,
        missing_fields=evaluation.missing_fields,
        block_reasons=evaluation.block_reasons,
        prepay_reasons=list_prepay_reasons(list_income_types(answers), estimate.result_cents if estimate else None),
        filing_duty_reasons=list_filing_duty_reasons(evaluation.visible_answers, evaluation.normalized_answers, year),
        filing_hash=get_dependencies().cipher.calculate_hmac(filing_data),
        quote_factors=collect_quote_factors(evaluation.normalized_answers, needs_vat_return),
    )


def is_same_summary(first: AnswersSummary, second: AnswersSummary) -> bool:
    excluded_fields = {"estimate": {"computed_at"}}
    return first.model_dump(exclude=excluded_fields) == second.model_dump(exclude=excluded_fields)
