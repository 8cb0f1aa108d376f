import os

import pytest
from cryptography.exceptions import InvalidTag

from erstatto.core.storage import ObjectStorage
from erstatto.core.stream_encryption import create_stream_secret

SECRET = create_stream_secret()
PLAINTEXT = os.urandom(1_000_000)
# The salt and the key commitment; 16 KiB and a tag.
HEADER_BYTES = 56
CHUNK_BYTES = 16_400


@pytest.fixture
def storage(tmp_path):
    storage = ObjectStorage(str(tmp_path), cipher=None)
    with storage.write_stream("stream", SECRET) as writer:
        writer.write(PLAINTEXT)
    return storage


def test_stream_returns_what_was_written(storage):
    assert b"".join(storage.read_stream("stream", SECRET)) == PLAINTEXT


@pytest.mark.parametrize("size_bytes", [0, HEADER_BYTES, HEADER_BYTES + 3 * CHUNK_BYTES, len(PLAINTEXT)])
def test_truncation_is_detected(storage, tmp_path, size_bytes):
    os.truncate(tmp_path / "stream", size_bytes)
    with pytest.raises(InvalidTag):
        list(storage.read_stream("stream", SECRET))
