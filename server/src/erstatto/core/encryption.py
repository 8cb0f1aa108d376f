import hashlib
import hmac

from cryptography.fernet import Fernet, MultiFernet


class Cipher:
    """Encrypts data at rest and derives the look-up values of encrypted text."""

    def __init__(self, encryption_keys: list[str], lookup_key: str) -> None:
        self._fernet = MultiFernet([Fernet(key) for key in encryption_keys])
        self._lookup_key = lookup_key.encode()

    def encrypt(self, plaintext: bytes) -> bytes:
        return self._fernet.encrypt(plaintext)

    def decrypt(self, ciphertext: bytes) -> bytes:
        return self._fernet.decrypt(ciphertext)

    def calculate_hmac(self, text: str) -> str:
        return hmac.new(self._lookup_key, text.encode(), hashlib.sha256).hexdigest()
