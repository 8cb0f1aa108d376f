"""Encrypted objects at an fsspec URL. A key is <namespace>/<UTC date>/<UTC time>-<random>, and reveals nothing else."""

import os
import posixpath
import re
import secrets
from contextlib import suppress
from datetime import UTC, datetime

from fsspec import url_to_fs
from fsspec.implementations.local import LocalFileSystem

from erstatto.core.encryption import Cipher

KEY_TIME_FORMAT = "%Y%m%d/%H%M%S"
KEY_SUFFIX_PATTERN = re.compile(r"/(?P<time>\d{8}/\d{6})-[0-9a-f]{32}$")


def format_key_time(time: datetime) -> str:
    return time.astimezone(UTC).strftime(KEY_TIME_FORMAT)


class ObjectStorage:
    """Create an object before its row is committed, and delete it after its row, so that no row lacks its object."""

    def __init__(self, url: str, cipher: Cipher) -> None:
        self._filesystem, self._root_path = url_to_fs(url)
        self._cipher = cipher

    def _get_path(self, key: str) -> str:
        return posixpath.join(self._root_path, key)

    def create_object(self, namespace: str, data: bytes, created_at: datetime) -> str:
        """Return the key of the new object."""
        key = f"{namespace}/{format_key_time(created_at)}-{secrets.token_hex(16)}"
        path = self._get_path(key)
        self._filesystem.makedirs(posixpath.dirname(path), exist_ok=True)
        with self._filesystem.open(path, "wb") as file:
            file.write(self._cipher.encrypt(data))
            if isinstance(self._filesystem, LocalFileSystem):
                # Otherwise a power failure could lose the object and keep its row.
                file.flush()
                os.fsync(file.fileno())
        return key

    def read_object(self, key: str) -> bytes:
        return self._cipher.decrypt(self._filesystem.cat_file(self._get_path(key)))

    def delete_object(self, key: str) -> None:
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(self._get_path(key))

    def list_keys(self, namespace: str, created_before: datetime) -> list[str]:
        """Files that create_object did not write are left out."""
        time_limit = format_key_time(created_before)
        matches = map(KEY_SUFFIX_PATTERN.search, self._filesystem.find(self._get_path(namespace)))
        return [namespace + match[0] for match in matches if match and match["time"] < time_limit]
