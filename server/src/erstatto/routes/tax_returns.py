from uuid import UUID

from apiflask import APIBlueprint

from erstatto.routes.authentication import get_current_filer
from erstatto.routes.serialization import serialize_tax_return, serialize_timeline
from erstatto.schemas.access_log import AccessLog
from erstatto.schemas.advisor_notes import AnswerNoteRequest
from erstatto.schemas.tax_returns import (
    CreateReturnRequest,
    SaveAnswersRequest,
    TaxReturnList,
    TaxReturnResponse,
    TimelineEventList,
)
from erstatto.services import access_log, advisor_notes, return_access, tax_returns

blueprint = APIBlueprint("tax_returns", __name__)


@blueprint.get("/returns")
@blueprint.output(TaxReturnList)
def list_tax_returns() -> TaxReturnList:
    return TaxReturnList(
        [serialize_tax_return(tax_return) for tax_return in tax_returns.list_tax_returns(get_current_filer())]
    )


@blueprint.post("/returns")
@blueprint.input(CreateReturnRequest, arg_name="body")
@blueprint.output(TaxReturnResponse, status_code=201)
def create_tax_return(body: CreateReturnRequest) -> TaxReturnResponse:
    tax_return = tax_returns.create_tax_return(get_current_filer(), body.year, body.income_types, body.circumstances)
    return serialize_tax_return(tax_return)


@blueprint.get("/returns/<uuid:tax_return_id>")
@blueprint.output(TaxReturnResponse)
def get_tax_return(tax_return_id: UUID) -> TaxReturnResponse:
    return serialize_tax_return(return_access.get_tax_return(tax_return_id, get_current_filer()))


@blueprint.put("/returns/<uuid:tax_return_id>/answers")
@blueprint.input(SaveAnswersRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def save_answers(tax_return_id: UUID, body: SaveAnswersRequest) -> TaxReturnResponse:
    tax_return = tax_returns.save_answers(
        tax_return_id, get_current_filer(), body.revision, body.answers, body.last_edit
    )
    return serialize_tax_return(tax_return)


@blueprint.post("/returns/<uuid:tax_return_id>/review")
@blueprint.output(TaxReturnResponse)
def confirm_review(tax_return_id: UUID) -> TaxReturnResponse:
    return serialize_tax_return(tax_returns.confirm_review(tax_return_id, get_current_filer()))


@blueprint.get("/returns/<uuid:tax_return_id>/timeline")
@blueprint.output(TimelineEventList)
def list_timeline_events(tax_return_id: UUID) -> TimelineEventList:
    return TimelineEventList(serialize_timeline(return_access.get_tax_return(tax_return_id, get_current_filer())))


@blueprint.get("/returns/<uuid:tax_return_id>/access-log")
@blueprint.output(AccessLog)
def list_staff_accesses(tax_return_id: UUID) -> AccessLog:
    """List what advisors and agents did with the return, the latest first."""
    return AccessLog(access_log.summarize_accesses(return_access.get_tax_return(tax_return_id, get_current_filer())))


@blueprint.put("/returns/<uuid:tax_return_id>/notes/<uuid:note_id>/answer")
@blueprint.input(AnswerNoteRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def answer_note(tax_return_id: UUID, note_id: UUID, body: AnswerNoteRequest) -> TaxReturnResponse:
    """Accept or decline a task of the advisor. Safe to repeat."""
    return serialize_tax_return(
        advisor_notes.answer_note(tax_return_id, get_current_filer(), note_id, body.is_accepted)
    )
