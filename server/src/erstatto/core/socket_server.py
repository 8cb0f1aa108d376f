from typing import Literal

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager

# How a process serves sockets. With None it serves none, and sends its events to the queue.
SocketMode = Literal["threading", "gevent"] | None

PUBLISH_TIMEOUT_SECONDS = 1
# A client sends nothing but its token.
MAX_PACKET_BYTES = 4096


def create_queue_manager(queue_url: str, mode: SocketMode) -> RedisManager:
    if mode:
        return RedisManager(queue_url)
    # A request must not wait long for a queue that does not answer.
    timeouts = {"socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS, "socket_timeout": PUBLISH_TIMEOUT_SECONDS}
    return RedisManager(queue_url, write_only=True, redis_options=timeouts)


def create_socket_server(app: Flask, queue_url: str | None, mode: SocketMode) -> SocketIO:
    socket_server = SocketIO()
    socket_server.init_app(  # type: ignore[call-arg]  # The stubs lack transports, and None for app.
        app if mode else None,  # type: ignore[arg-type]
        async_mode=mode or "threading",
        client_manager=create_queue_manager(queue_url, mode) if queue_url else None,
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # No origin check: a socket authenticates with a token that a browser never adds by itself.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_PACKET_BYTES,
    )
    return socket_server
