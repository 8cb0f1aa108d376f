"""Comments, document requests and proposals. Each also appears in the return's thread."""

from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.models import AdvisorNote, TaxReturn, User
from erstatto.models.advisor_notes import NoteContent
from erstatto.schemas.advisor_notes import MAX_NOTE_COUNT, CreateNoteRequest
from erstatto.services.access_log import add_access
from erstatto.services.messages import add_advisor_thread_message
from erstatto.services.proposals import apply_proposed_value, create_proposal, refresh_proposal
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import refresh_reviewed_status, require_editable
from erstatto.services.tax_returns import apply_answers


def get_note(tax_return: TaxReturn, note_id: UUID) -> AdvisorNote:
    note = next((note for note in tax_return.notes if note.id == note_id), None)
    if note is None:
        raise ApiError(404, "notFound", "no such note")
    return note


def create_content(tax_return: TaxReturn, request: CreateNoteRequest) -> NoteContent:
    proposal = None
    if request.kind == "proposal" and request.answer_path:
        require_editable(tax_return)
        proposal = create_proposal(tax_return, request.answer_path, request.value)
    return NoteContent(text=request.text, answer_path=request.answer_path, proposal=proposal)


def insert_note(tax_return: TaxReturn, advisor: User, request: CreateNoteRequest) -> None:
    if len(tax_return.notes) >= MAX_NOTE_COUNT:
        raise ApiError(409, "tooManyNotes", f"the return has MAX_NOTE_COUNT={MAX_NOTE_COUNT} notes")
    note = AdvisorNote(
        id=request.id or uuid4(),
        sequence_number=len(tax_return.notes) + 1,
        author=advisor,
        kind=request.kind,
        state="done" if request.kind == "comment" else "open",
        content=create_content(tax_return, request),
    )
    tax_return.notes.append(note)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "invalidInput", f"id={request.id} belongs to a note of another return") from error
    add_advisor_thread_message(tax_return, advisor, request.kind, request.text, request.answer_path)
    if note.state == "open" and tax_return.is_editable:
        # A further request from the advisor voids an earlier approval.
        tax_return.approval_hash = None
        refresh_reviewed_status(tax_return)


def create_note(tax_return_id: UUID, advisor: User, request: CreateNoteRequest) -> TaxReturn:
    tax_return = lock_tax_return(tax_return_id, advisor)
    if all(note.id != request.id for note in tax_return.notes):
        insert_note(tax_return, advisor, request)
    add_access(tax_return.id, advisor, "addNote")
    commit_tax_return(tax_return)
    return tax_return


def withdraw_note(tax_return_id: UUID, advisor: User, note_id: UUID) -> TaxReturn:
    tax_return = lock_tax_return(tax_return_id, advisor)
    note = get_note(tax_return, note_id)
    if note.state not in ("open", "withdrawn"):
        raise ApiError(409, "taskClosed", f"state={note.state} cannot be withdrawn")
    note.state = "withdrawn"
    add_access(tax_return.id, advisor, "withdrawNote")
    commit_tax_return(tax_return)
    return tax_return


def accept_proposal(tax_return: TaxReturn, note: AdvisorNote) -> None:
    path, proposal = note.content.answer_path, note.content.proposal
    if path is None or proposal is None:
        raise ApiError(422, "invalidInput", f"kind={note.kind} cannot be accepted")
    require_editable(tax_return)
    note.content = refresh_proposal(tax_return, note)
    apply_answers(tax_return, apply_proposed_value(tax_return, path, proposal.value))


def answer_note(tax_return_id: UUID, user: User, note_id: UUID, is_accepted: bool) -> TaxReturn:
    """Repeating the same answer changes nothing."""
    tax_return = lock_tax_return(tax_return_id, user)
    note = get_note(tax_return, note_id)
    if note.state == "open":
        if is_accepted:
            accept_proposal(tax_return, note)
        note.state = "done" if is_accepted else "declined"
    elif note.state != ("done" if is_accepted else "declined"):
        raise ApiError(409, "taskClosed", f"the note already has state={note.state}")
    commit_tax_return(tax_return)
    return tax_return
