"""The samples of coverage_data, and the filings that they give."""

from pydantic import ValidationError

from erstatto.bookkeeping.derivation import derive_statements
from erstatto.bookkeeping.sums import TransactionSums
from erstatto.elster.filings import list_filings
from erstatto.elster.nodes import Entry, list_problems, walk_nodes
from erstatto.interview.evaluation import evaluate_answers
from erstatto.tax.answers import Answers
from tests.elster.coverage_data import business, household, income, tax_office
from tests.factories import NOW

SAMPLES = {sample.name: sample for module in (household, income, business, tax_office) for sample in module.SAMPLES}


def evaluate_with_statements(document, year):
    return evaluate_answers(derive_statements(Answers.model_validate(document), TransactionSums(), year), year, NOW)


def list_sample_filings(name):
    sample = SAMPLES[name]
    return list_filings(evaluate_with_statements(sample.document, sample.year).normalized_answers, sample.year)


def read_filings(document, year):
    """Return what is sent, or None for answers that cannot be filed."""
    try:
        evaluation = evaluate_with_statements(document, year)
    except ValidationError:
        return None
    if evaluation.missing_fields or evaluation.block_reasons:
        return None
    filings = list_filings(evaluation.normalized_answers, year)
    if any(list_problems(filing.root) for filing in filings):
        return None
    return [
        (filing.recipient, [(path, node.xml_text) for path, node in walk_nodes(filing.root) if isinstance(node, Entry)])
        for filing in filings
    ]
