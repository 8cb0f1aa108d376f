"""Socket events. They carry no user data and tell the app what to fetch again, so a lost one loses nothing."""

import logging
from collections.abc import Callable
from datetime import datetime
from functools import partial
from typing import Literal
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from erstatto.core.database import db
from erstatto.core.dependencies import get_dependencies

logger = logging.getLogger(__name__)

EventName = Literal["returnChanged", "threadChanged"]

ID_FIELDS: dict[EventName, str] = {"returnChanged": "returnId", "threadChanged": "threadId"}
AGENT_ROOM = "agents"
PENDING_CALLS_KEY = "pending_socket_calls"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def queue_call(call: Callable[[], object]) -> None:
    session = db.session()
    if not session.in_transaction():
        session.begin()  # Otherwise a rollback would have no transaction to end, and would keep the call.
    session.info.setdefault(PENDING_CALLS_KEY, []).append(call)


def queue_room_event(room: str, name: EventName, row_id: UUID, updated_at: datetime | None = None) -> None:
    """With updated_at, an app that has this state of the row already does not fetch it."""
    payload = {ID_FIELDS[name]: str(row_id)}
    if updated_at:
        payload["updatedAt"] = updated_at.isoformat()
    queue_call(partial(get_dependencies().socket_server.emit, name, payload, to=room))


def queue_event(user_id: UUID, name: EventName, row_id: UUID, updated_at: datetime | None = None) -> None:
    """Send the event to the user's sockets once the current transaction commits. A rollback drops it."""
    queue_room_event(get_user_room(user_id), name, row_id, updated_at)


def queue_disconnect(socket_id: str) -> None:
    """Disconnect the socket, in whichever process it is, once the current transaction commits."""
    server = get_dependencies().socket_server.server  # type: ignore[attr-defined]  # The stubs lack it.
    queue_call(partial(server.disconnect, socket_id))


@event.listens_for(db.session, "after_commit")
def run_pending_calls(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for call in session.info.pop(PENDING_CALLS_KEY, []):
        try:
            call()
        except Exception:  # The transaction is committed, so the request must not fail.
            logger.exception("could not reach the sockets")


@event.listens_for(db.session, "after_transaction_end")
def drop_pending_calls(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_CALLS_KEY, None)
