"""Chunked encryption (C2SP's Cobblestone) for data that does not fit in memory. It detects truncation."""

from collections.abc import Iterator
from io import RawIOBase
from typing import Any, BinaryIO

from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor

READ_SIZE_BYTES = 256 * 1024


def create_stream_secret() -> bytes:
    return Cobblestone256Encryptor.generate_key()


class EncryptingWriter(RawIOBase):
    """What is written counts as truncated until finalize is called."""

    def __init__(self, file: BinaryIO, secret: bytes, context: str) -> None:
        self._file = file
        self._encryptor = Cobblestone256Encryptor(secret, context.encode())
        self.size_bytes = 0

    def write(self, data: Any) -> int:
        plaintext = bytes(data)
        self._file.write(self._encryptor.update(plaintext))
        self.size_bytes += len(plaintext)
        return len(plaintext)

    def finalize(self) -> None:
        self._file.write(self._encryptor.finalize())


def decrypt_stream(file: BinaryIO, secret: bytes, context: str) -> Iterator[bytes]:
    """Yield authenticated chunks and close file. Raises InvalidTag where file is changed or ends early."""
    decryptor = Cobblestone256Decryptor(secret, context.encode())
    with file:
        while ciphertext := file.read(READ_SIZE_BYTES):
            yield decryptor.update(ciphertext)
    yield decryptor.finalize()
