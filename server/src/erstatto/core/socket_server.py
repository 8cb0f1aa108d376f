import logging
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore
from typing import Literal

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager

from erstatto.core.redis_options import REDIS_TIMEOUT_OPTIONS

logger = logging.getLogger(__name__)

# How a process serves sockets. With None it serves none, and sends its events to the queue.
SocketMode = Literal["threading", "gevent"] | None

PUBLISHER_THREAD_COUNT = 4
MAX_PENDING_EVENT_COUNT = 1000
# A client sends nothing but its token.
MAX_PACKET_BYTES = 4096


class BackgroundPublisher(RedisManager):  # type: ignore[misc]  # socketio has no types.
    """Publishes from threads of its own, so that no request waits for the queue. Events can change their order."""

    def __init__(self, queue_url: str) -> None:
        super().__init__(queue_url, write_only=True, redis_options=dict(REDIS_TIMEOUT_OPTIONS))
        self._executor = ThreadPoolExecutor(PUBLISHER_THREAD_COUNT)
        self._capacity = BoundedSemaphore(MAX_PENDING_EVENT_COUNT)

    def _publish(self, data: object) -> None:
        """PubSubManager has its subclasses implement this method."""
        if not self._capacity.acquire(blocking=False):
            logger.error("dropped a socket event at MAX_PENDING_EVENT_COUNT=%d", MAX_PENDING_EVENT_COUNT)
            return
        self._executor.submit(super()._publish, data).add_done_callback(lambda _: self._capacity.release())


def create_queue_manager(queue_url: str, mode: SocketMode) -> RedisManager:
    return RedisManager(queue_url) if mode else BackgroundPublisher(queue_url)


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
