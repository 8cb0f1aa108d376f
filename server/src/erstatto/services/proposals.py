"""An answer that the advisor proposes, and what it does to the result."""

from pydantic import JsonValue, ValidationError

from erstatto.bookkeeping.derivation import derive_statements
from erstatto.bookkeeping.sums import TransactionSums
from erstatto.core.errors import ApiError
from erstatto.interview.paths import get_answer, resolve_path, set_answer
from erstatto.interview.steps import Expansion
from erstatto.models import AdvisorNote, TaxReturn
from erstatto.models.advisor_notes import NoteContent, Proposal
from erstatto.models.tax_returns import AnswersSummary
from erstatto.services.filing_data import summarize_answers
from erstatto.tax.answers import Answers, dump_answers


def apply_proposed_value(tax_return: TaxReturn, path: str, value: JsonValue) -> Answers:
    """Return the changed answers. Only an answer that the interview asks now can be changed."""
    document = dump_answers(tax_return.answers)
    steps = Expansion(document, tax_return.year).steps
    fields = {resolve_path(field.path, step.item_id): field for step in steps for field in step.visible_fields}
    if path not in fields:
        raise ApiError(409, "proposalOutdated", f"answerPath={path} is not asked in this return")
    if fields[path].implied_selections or fields[path].dependent_path:
        raise ApiError(422, "invalidInput", f"answerPath={path} changes other answers, so only the filer can set it")
    set_answer(document, path, value)
    try:
        answers = Answers.model_validate(document)
    except ValidationError as error:
        raise ApiError(422, "invalidInput", f"value is not a valid answer at answerPath={path}") from error
    derived_answers = derive_statements(answers, tax_return.transaction_sums or TransactionSums(), tax_return.year)
    if get_answer(dump_answers(derived_answers), path) != get_answer(dump_answers(answers), path):
        raise ApiError(422, "invalidInput", f"answerPath={path} is derived from the bookkeeping")
    return derived_answers


def calculate_effect(before: AnswersSummary, after: AnswersSummary) -> int | None:
    """A change that only opens further questions has an unknown effect, not one of zero."""
    if before.estimate is None or after.estimate is None:
        return None
    effect_cents = after.estimate.result_cents - before.estimate.result_cents
    opens_questions = not set(after.missing_fields) <= set(before.missing_fields)
    return None if opens_questions and effect_cents == 0 else effect_cents


def create_proposal(tax_return: TaxReturn, path: str, value: JsonValue) -> Proposal:
    answers = apply_proposed_value(tax_return, path, value)
    return Proposal(
        previous_value=get_answer(dump_answers(tax_return.answers), path),
        value=get_answer(dump_answers(answers), path),
        effect_cents=calculate_effect(tax_return.summary, summarize_answers(answers, tax_return.year)),
    )


def refresh_proposal(tax_return: TaxReturn, note: AdvisorNote) -> NoteContent:
    """Return the note's content. An open proposal is compared with the current answers, not those of its day."""
    path, proposal = note.content.answer_path, note.content.proposal
    if note.state != "open" or path is None or proposal is None:
        return note.content
    try:
        current_proposal = create_proposal(tax_return, path, proposal.value)
    except ApiError:
        current_proposal = proposal.model_copy(update={"effect_cents": None})
    return note.content.model_copy(update={"proposal": current_proposal})
