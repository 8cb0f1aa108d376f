"""Fault switches of the development servers, set with PUT /dev/switches."""

import socket
import time
from collections.abc import Iterable
from contextlib import suppress
from typing import Annotated, Any, Literal
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from apiflask import APIFlask, abort
from flask import Response, request
from pydantic import Field

from erstatto.routes.authentication import allow_anonymous
from erstatto.tax.camel_model import CamelModel

SWITCHES_PATH = "/dev/switches"
SOCKET_PATH = "/socket.io"


class Switches(CamelModel):
    is_offline: bool = False
    response_delay_ms: Annotated[int, Field(ge=0, le=120_000)] = 0
    forced_status_code: Annotated[int, Field(ge=400, le=599)] | None = None
    # unreachable: nothing is sent. timeout: the filing is accepted, but the response is lost until this changes.
    filing_outcome: Literal["accepted", "rejected", "incomeTaxRejected", "unreachable", "timeout"] = "accepted"
    # pending: charges and refunds stay pending until this changes.
    payment_outcome: Literal["paid", "failed", "pending"] = "paid"
    is_refund_refused: bool = False

    def update_from(self, other: "Switches") -> None:
        for name, value in other:
            setattr(self, name, value)


def drop_connection() -> Response:
    """End the request without an HTTP response, as an unreachable server would."""
    request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
    return Response(status=503)


class SocketSwitch:
    """Applies is_offline to the sockets, whose requests do not pass through Flask's hooks."""

    def __init__(self, wsgi_app: WSGIApplication, switches: Switches) -> None:
        self._wsgi_app = wsgi_app
        self._switches = switches
        self._connections: set[socket.socket] = set()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)
        connection = environ["werkzeug.socket"]
        self._connections.add(connection)
        try:
            return (Response(status=503) if self._switches.is_offline else self._wsgi_app)(environ, start_response)
        finally:
            self._connections.remove(connection)

    def drop_connections(self) -> None:
        for connection in self._connections.copy():
            with suppress(OSError):  # The client may have closed it already.
                connection.shutdown(socket.SHUT_RDWR)


def register_switches(app: APIFlask, switches: Switches) -> None:
    def apply_switches() -> Response | None:
        if request.path == SWITCHES_PATH or request.method == "OPTIONS":
            return None
        if switches.is_offline:
            return drop_connection()
        time.sleep(switches.response_delay_ms / 1000)
        if switches.forced_status_code:
            abort(switches.forced_status_code)
        return None

    # First in the chain, so that the switches also apply to requests without a valid token.
    app.before_request_funcs[None].insert(0, apply_switches)

    socket_switch = SocketSwitch(app.wsgi_app, switches)
    app.wsgi_app = socket_switch  # type: ignore[method-assign]

    @app.put(SWITCHES_PATH)
    @allow_anonymous
    @app.input(Switches, arg_name="body")
    def set_switches(body: Switches) -> dict[str, Any]:
        """Replace all switches. An omitted one returns to its default."""
        switches.update_from(body)
        if switches.is_offline:
            socket_switch.drop_connections()
        return switches.model_dump()
