from queue import Queue
from threading import Event

import pytest
from redis import Redis

from erstatto.core.socket_server import MAX_PENDING_EVENT_COUNT, create_socket_server

TIMEOUT_SECONDS = 30


class BlockingRedis:
    def __init__(self):
        self.is_resumed = Event()
        self.messages = Queue()

    def publish(self, channel, message):
        self.is_resumed.wait(TIMEOUT_SECONDS)
        self.messages.put(message)


@pytest.fixture
def redis(monkeypatch):
    redis = BlockingRedis()
    monkeypatch.setattr(Redis, "publish", redis.publish)
    yield redis
    redis.is_resumed.set()


@pytest.fixture
def socket_server(redis):
    return create_socket_server(None, "redis://127.0.0.1:1", mode=None)


def test_emit_does_not_wait_for_queue(redis, socket_server):
    socket_server.emit("returnChanged", {})
    assert redis.messages.empty()

    redis.is_resumed.set()

    assert "returnChanged" in redis.messages.get(timeout=TIMEOUT_SECONDS)


def test_events_are_dropped_only_while_too_many_are_pending(redis, socket_server):
    for _ in range(MAX_PENDING_EVENT_COUNT):
        socket_server.emit("pending", {})
    socket_server.emit("dropped", {})
    redis.is_resumed.set()
    for _ in range(MAX_PENDING_EVENT_COUNT):
        redis.messages.get(timeout=TIMEOUT_SECONDS)

    socket_server.emit("later", {})

    assert "later" in redis.messages.get(timeout=TIMEOUT_SECONDS)
