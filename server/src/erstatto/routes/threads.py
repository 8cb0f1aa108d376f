from uuid import UUID

from apiflask import APIBlueprint

from erstatto.models import Message, Thread, User
from erstatto.routes.authentication import get_current_session, get_current_user
from erstatto.schemas.threads import (
    EXCERPT_LENGTH,
    ChangeStateRequest,
    FilerReturnList,
    FilerReturnResponse,
    InboxQuery,
    InboxResponse,
    MarkReadRequest,
    MessagePreview,
    ThreadListResponse,
    ThreadPageResponse,
    ThreadQuery,
    ThreadResponse,
    format_cursor,
)
from erstatto.services import thread_lists, threads
from erstatto.services.return_status import get_next_action
from erstatto.services.thread_access import get_other_side, get_side

blueprint = APIBlueprint("threads", __name__)


def serialize_preview(message: Message) -> MessagePreview:
    return MessagePreview(
        side=message.side,
        kind=message.kind,
        excerpt=" ".join(message.body.split())[:EXCERPT_LENGTH],
        has_attachment=message.attachment is not None,
    )


def serialize_thread(thread: Thread, user: User) -> ThreadResponse:
    side = get_side(user)
    return ThreadResponse(
        id=thread.id,
        kind=thread.kind,
        return_year=thread.tax_return.year if thread.tax_return else None,
        partner_name=threads.get_partner_name(thread, side),
        is_writable=threads.is_writable(thread),
        message_count=thread.message_count,
        unread_count=thread.read_states[side].unread_count,
        read_sequence_number=thread.read_states[side].read_sequence_number,
        partner_read_sequence_number=thread.read_states[get_other_side(side)].read_sequence_number,
        last_message=serialize_preview(thread.last_message) if thread.last_message else None,
        state=thread.state,
        state_changed_at=thread.state_changed_at,
        updated_at=thread.updated_at,
    )


def serialize_page(page: thread_lists.ThreadPage, user: User) -> ThreadPageResponse:
    return ThreadPageResponse(
        threads=[serialize_thread(thread, user) for thread in page.threads],
        next_cursor=format_cursor(page.next_cursor) if page.next_cursor else None,
    )


@blueprint.get("/threads")
@blueprint.input(ThreadQuery, location="query", arg_name="query")
@blueprint.output(ThreadListResponse)
def list_threads(query: ThreadQuery) -> ThreadListResponse:
    """List a filer's or an advisor's threads, latest activity first."""
    user = get_current_user("filer", "advisor")
    page = serialize_page(thread_lists.list_threads(user, query.cursor), user)
    return ThreadListResponse(**dict(page), unread_count=thread_lists.count_unread_messages(user))


@blueprint.get("/inbox")
@blueprint.input(InboxQuery, location="query", arg_name="query")
@blueprint.output(InboxResponse)
def list_inbox(query: InboxQuery) -> InboxResponse:
    """List the support threads in one state."""
    agent = get_current_user("agent")
    page = serialize_page(thread_lists.list_inbox(query.state, query.cursor), agent)
    return InboxResponse(**dict(page), counts=thread_lists.count_threads_by_state())


@blueprint.put("/threads/<uuid:thread_id>/read-position")
@blueprint.input(MarkReadRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_read(thread_id: UUID, body: MarkReadRequest) -> str:
    """Mark the messages up to sequenceNumber as read."""
    threads.mark_read(thread_id, get_current_session().user, body.sequence_number)
    return ""


@blueprint.put("/threads/<uuid:thread_id>/state")
@blueprint.input(ChangeStateRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def change_state(thread_id: UUID, body: ChangeStateRequest) -> str:
    threads.change_state(thread_id, get_current_user("agent"), body.state, body.message_count)
    return ""


@blueprint.get("/threads/<uuid:thread_id>/returns")
@blueprint.output(FilerReturnList)
def list_filer_returns(thread_id: UUID) -> FilerReturnList:
    """List the returns of a support thread's filer."""
    tax_returns = threads.list_filer_returns(thread_id, get_current_user("agent"))
    return FilerReturnList(
        [
            FilerReturnResponse(id=row.id, year=row.year, status=row.status, next_action=get_next_action(row))
            for row in tax_returns
        ]
    )
