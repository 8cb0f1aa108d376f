"""The socket handlers. A client sends no event, so it cannot ask for a room."""

import logging

from flask import request
from flask_socketio import SocketIO, join_room
from socketio import Server, exceptions

from erstatto.core.realtime import AGENT_ROOM, get_user_room
from erstatto.services import accounts

logger = logging.getLogger(__name__)


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
    return socket_id


def accept_socket(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = accounts.find_session(token) if isinstance(token, str) and token.isascii() else None
    if session is None or not accounts.register_socket(session, get_socket_id()):
        raise exceptions.ConnectionRefusedError("unauthorized")
    join_room(get_user_room(session.user_id))
    if session.user.role == "agent":
        join_room(AGENT_ROOM)


def release_socket(reason: str) -> None:
    # The server disconnects a socket only from the commit that has deleted its row.
    if reason != Server.reason.SERVER_DISCONNECT:
        accounts.unregister_socket(get_socket_id())


def refuse_after_error(error: BaseException) -> bool:
    """Without an answer to its connect packet, the client would wait and never try again."""
    logger.error("socket handler failed", exc_info=error)
    return False


def register_socket_handlers(socket_server: SocketIO) -> None:
    socket_server.on_event("connect", accept_socket)
    socket_server.on_event("disconnect", release_socket)
    socket_server.on_error_default(refuse_after_error)
