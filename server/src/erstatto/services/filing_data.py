"""What is derived from the answers: their normalized form, and the summary that is stored with them."""

import json

from erstatto.bookkeeping.vat_status import has_vat_return
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.elster.filings import Filing, list_filings
from erstatto.elster.nodes import Entry, list_problems, walk_nodes
from erstatto.elster.tax_offices import list_number_problems
from erstatto.interview.evaluation import evaluate_answers
from erstatto.models.tax_returns import AnswersSummary, SummaryProblem, TaxReturn
from erstatto.pricing.plans import get_filer_type
from erstatto.pricing.prepayment import list_prepay_reasons
from erstatto.pricing.quote_factors import collect_quote_factors
from erstatto.tax.answers import Answers, dump_answers, list_income_types
from erstatto.tax.filing_duty import list_filing_duty_reasons


def normalize_return_answers(tax_return: TaxReturn) -> Answers:
    return evaluate_answers(tax_return.answers, tax_return.year, get_current_time()).normalized_answers


def calculate_filing_hash(normalized_answers: Answers, year: int, filings: list[Filing]) -> str:
    """Consent and approval hold for the answers and for every field that is sent."""
    fields = [
        (filing.key, path, node.xml_text)
        for filing in filings
        for path, node in walk_nodes(filing.root)
        if isinstance(node, Entry)
    ]
    data = json.dumps({"year": year, "answers": dump_answers(normalized_answers), "fields": fields}, sort_keys=True)
    return get_dependencies().cipher.calculate_hmac(data)


def summarize_answers(answers: Answers, year: int) -> AnswersSummary:
    """The filings are built for complete answers only. Before that, the tax numbers are the only check."""
    evaluation = evaluate_answers(answers, year, get_current_time())
    estimate, normalized_answers = evaluation.estimate, evaluation.normalized_answers
    is_complete = not evaluation.missing_fields and not evaluation.block_reasons
    filings = list_filings(normalized_answers, year) if is_complete else []
    problems = list_number_problems(normalized_answers) + [p for filing in filings for p in list_problems(filing.root)]
    income_types = list_income_types(answers)
    needs_vat_return = get_filer_type(income_types) == "business" and has_vat_return(evaluation.visible_answers, year)
    return AnswersSummary(
        estimate=estimate,
        missing_fields=evaluation.missing_fields,
        block_reasons=evaluation.block_reasons,
        filing_problems=[SummaryProblem(**vars(problem)) for problem in dict.fromkeys(problems)],
        prepay_reasons=list_prepay_reasons(income_types, estimate.result_cents if estimate else None),
        filing_duty_reasons=list_filing_duty_reasons(evaluation.visible_answers, normalized_answers, year),
        filing_hash=calculate_filing_hash(normalized_answers, year, filings),
        quote_factors=collect_quote_factors(normalized_answers, needs_vat_return),
    )


def is_same_summary(first: AnswersSummary, second: AnswersSummary) -> bool:
    excluded_fields = {"estimate": {"computed_at"}}
    return first.model_dump(exclude=excluded_fields) == second.model_dump(exclude=excluded_fields)
