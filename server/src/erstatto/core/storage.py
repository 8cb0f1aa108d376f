"""Encrypted objects at an fsspec URL. A key is <namespace>/<UTC date>/<UTC time>-<random>, and reveals nothing else."""

import os
import posixpath
import re
import secrets
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import UTC, datetime
from typing import BinaryIO

from fsspec import url_to_fs
from fsspec.implementations.local import LocalFileSystem

from erstatto.core.encryption import Cipher
from erstatto.core.stream_encryption import EncryptingWriter, decrypt_stream

KEY_TIME_FORMAT = "%Y%m%d/%H%M%S"
KEY_SUFFIX_PATTERN = re.compile(r"/(?P<time>\d{8}/\d{6})-[0-9a-f]{32}$")


def format_key_time(time: datetime) -> str:
    return time.astimezone(UTC).strftime(KEY_TIME_FORMAT)


def create_key(namespace: str, created_at: datetime) -> str:
    return f"{namespace}/{format_key_time(created_at)}-{secrets.token_hex(16)}"


class ObjectStorage:
    """Create an object before its row is committed, and delete it after its row, so that no row lacks its object."""

    def __init__(self, url: str, cipher: Cipher) -> None:
        self._filesystem, self._root_path = url_to_fs(url)
        self._cipher = cipher

    def _get_path(self, key: str) -> str:
        return posixpath.join(self._root_path, key)

    @contextmanager
    def _create_file(self, key: str) -> Iterator[BinaryIO]:
        path = self._get_path(key)
        self._filesystem.makedirs(posixpath.dirname(path), exist_ok=True)
        with self._filesystem.open(path, "wb") as file:
            yield file
            if isinstance(self._filesystem, LocalFileSystem):
                # Otherwise a power failure could lose the object and keep its row.
                file.flush()
                os.fsync(file.fileno())

    def create_object(self, namespace: str, data: bytes, created_at: datetime) -> str:
        """Return the key of the new object."""
        key = create_key(namespace, created_at)
        with self._create_file(key) as file:
            file.write(self._cipher.encrypt(data))
        return key

    def read_object(self, key: str) -> bytes:
        return self._cipher.decrypt(self._filesystem.cat_file(self._get_path(key)))

    def rotate_object(self, key: str, current_time: datetime) -> bool:
        """Encrypt the object with the first key, unless it is already. Return whether it was replaced."""
        ciphertext = self._filesystem.cat_file(self._get_path(key))
        if self._cipher.is_current(ciphertext):
            return False
        # The copy is an object without a row, so the cleanup of its namespace removes it after a crash.
        copy_key = self.create_object(key.partition("/")[0], self._cipher.decrypt(ciphertext), current_time)
        self._filesystem.mv(self._get_path(copy_key), self._get_path(key))
        return True

    @contextmanager
    def write_stream(self, key: str, secret: bytes) -> Iterator[EncryptingWriter]:
        """For an object of any size. Keep secret in an encrypted column, so that a key rotation covers the object."""
        with self._create_file(key) as file:
            writer = EncryptingWriter(file, secret, context=key)
            yield writer
            writer.finalize()

    def read_stream(self, key: str, secret: bytes) -> Iterator[bytes]:
        return decrypt_stream(self._filesystem.open(self._get_path(key), "rb"), secret, context=key)

    def delete_object(self, key: str) -> None:
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(self._get_path(key))

    def iterate_keys(self, namespace: str, created_before: datetime) -> Iterator[str]:
        """One day's directory is listed at a time. Files whose name is no key are left out."""
        time_limit = format_key_time(created_before)
        for directory, _, file_names in self._filesystem.walk(self._get_path(namespace)):
            matches = (KEY_SUFFIX_PATTERN.search(posixpath.join(directory, name)) for name in file_names)
            yield from (namespace + match[0] for match in matches if match and match["time"] < time_limit)
