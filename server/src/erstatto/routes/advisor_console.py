from uuid import UUID

from apiflask import APIBlueprint

from erstatto.models import TaxReturn, User
from erstatto.routes.authentication import get_current_user
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.advisor_console import (
    AdvisorCase,
    ConfirmNoticeRequest,
    DeclineRequest,
    FilingHashRequest,
    QueuePage,
    QueueQuery,
)
from erstatto.schemas.advisor_notes import CreateNoteRequest
from erstatto.services import advisor_decisions, advisor_notes, advisor_queue, assessments, submissions
from erstatto.services.advisor_status import is_approved
from erstatto.services.return_access import get_readable_return
from erstatto.tasks.payments import enqueue_refunds
from erstatto.tasks.submissions import enqueue_submissions

blueprint = APIBlueprint("advisor_console", __name__, url_prefix="/advisor/returns")


def get_current_advisor() -> User:
    return get_current_user("advisor")


def serialize_case(tax_return: TaxReturn) -> AdvisorCase:
    """The payments are left out, because they name the filer's cards and accounts."""
    return AdvisorCase(
        tax_return=serialize_tax_return(tax_return).model_copy(update={"payments": []}),
        approved_answers=None if is_approved(tax_return) else tax_return.approved_answers,
    )


@blueprint.get("")
@blueprint.input(QueueQuery, location="query", arg_name="query")
@blueprint.output(QueuePage)
def list_queue(query: QueueQuery) -> QueuePage:
    return advisor_queue.load_queue_page(get_current_advisor(), query)


@blueprint.get("/<uuid:tax_return_id>")
@blueprint.output(AdvisorCase)
def get_case(tax_return_id: UUID) -> AdvisorCase:
    return serialize_case(get_readable_return(tax_return_id, get_current_advisor(), "viewReturn"))


@blueprint.post("/<uuid:tax_return_id>/notes")
@blueprint.input(CreateNoteRequest, arg_name="body")
@blueprint.output(AdvisorCase)
def create_note(tax_return_id: UUID, body: CreateNoteRequest) -> AdvisorCase:
    """Comment, request a document or propose an answer. The last two withdraw an approval."""
    return serialize_case(advisor_notes.create_note(tax_return_id, get_current_advisor(), body))


@blueprint.post("/<uuid:tax_return_id>/notes/<uuid:note_id>/withdrawal")
@blueprint.output(AdvisorCase)
def withdraw_note(tax_return_id: UUID, note_id: UUID) -> AdvisorCase:
    return serialize_case(advisor_notes.withdraw_note(tax_return_id, get_current_advisor(), note_id))


@blueprint.post("/<uuid:tax_return_id>/approval")
@blueprint.input(FilingHashRequest, arg_name="body")
@blueprint.output(AdvisorCase)
def approve_return(tax_return_id: UUID, body: FilingHashRequest) -> AdvisorCase:
    return serialize_case(advisor_decisions.approve_return(tax_return_id, get_current_advisor(), body.filing_hash))


@blueprint.post("/<uuid:tax_return_id>/decline")
@blueprint.input(DeclineRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def decline_return(tax_return_id: UUID, body: DeclineRequest) -> str:
    advisor_decisions.decline_return(tax_return_id, get_current_advisor(), body.reason)
    return ""


@blueprint.post("/<uuid:tax_return_id>/filing")
@blueprint.input(FilingHashRequest, arg_name="body")
@blueprint.output(AdvisorCase)
def file_return(tax_return_id: UUID, body: FilingHashRequest) -> AdvisorCase:
    """Queue the filing. Safe to repeat."""
    tax_return = submissions.file_as_advisor(tax_return_id, get_current_advisor(), body.filing_hash)
    enqueue_submissions(tax_return)
    return serialize_case(tax_return)


@blueprint.post("/<uuid:tax_return_id>/notice-confirmation")
@blueprint.input(ConfirmNoticeRequest, arg_name="body")
@blueprint.output(AdvisorCase)
def confirm_notice(tax_return_id: UUID, body: ConfirmNoticeRequest) -> AdvisorCase:
    """Confirm the assessed result, which releases the refund of an overpaid fee."""
    tax_return = assessments.confirm_notice(tax_return_id, get_current_advisor(), body.assessed_refund_cents)
    enqueue_refunds(tax_return)
    return serialize_case(tax_return)
