"""What is derived from the answers: the summary that is stored with them, and the data that is filed."""

import json

from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.interview.evaluation import evaluate_answers
from erstatto.models.tax_returns import AnswersSummary
from erstatto.pricing.prepayment import list_prepay_reasons
from erstatto.tax.answers import Answers, dump_answers, list_income_types
from erstatto.tax.filing_duty import list_filing_duty_reasons


def serialize_filing_data(normalized_answers: Answers, year: int) -> str:
    return json.dumps({"year": year, "answers": dump_answers(normalized_answers)}, sort_keys=True)


def create_filing_payload(answers: Answers, year: int) -> str:
    return serialize_filing_data(evaluate_answers(answers, year, get_current_time()).normalized_answers, year)


def summarize_answers(answers: Answers, year: int) -> AnswersSummary:
    evaluation = evaluate_answers(answers, year, get_current_time())
    estimate = evaluation.estimate
    filing_data = serialize_filing_data(evaluation.normalized_answers, year)
    return AnswersSummary(
        estimate=estimate,
        missing_fields=evaluation.missing_fields,
        block_reasons=evaluation.block_reasons,
        prepay_reasons=list_prepay_reasons(list_income_types(answers), estimate.result_cents if estimate else None),
        filing_duty_reasons=list_filing_duty_reasons(evaluation.visible_answers, evaluation.normalized_answers, year),
        filing_hash=get_dependencies().cipher.calculate_hmac(filing_data),
    )


def is_same_summary(first: AnswersSummary, second: AnswersSummary) -> bool:
    excluded_fields = {"estimate": {"computed_at"}}
    return first.model_dump(exclude=excluded_fields) == second.model_dump(exclude=excluded_fields)
