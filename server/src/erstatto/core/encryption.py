import hashlib
import hmac

from cryptography.fernet import Fernet, InvalidToken, MultiFernet


class Cipher:
    """Encrypts data at rest and derives the look-up values of encrypted text."""

    def __init__(self, encryption_keys: list[str], lookup_key: str) -> None:
        self._fernet = MultiFernet([Fernet(key) for key in encryption_keys])
        self._first_fernet = Fernet(encryption_keys[0])
        self._lookup_key = lookup_key.encode()

    def encrypt(self, plaintext: bytes) -> bytes:
        return self._fernet.encrypt(plaintext)

    def decrypt(self, ciphertext: bytes) -> bytes:
        return self._fernet.decrypt(ciphertext)

    def is_current(self, ciphertext: bytes) -> bool:
        """Return whether the first key has encrypted ciphertext."""
        try:
            self._first_fernet.extract_timestamp(ciphertext)
        except InvalidToken:
            return False
        return True

    def rotate(self, ciphertext: bytes) -> bytes:
        return self._fernet.rotate(ciphertext)

    def calculate_hmac(self, text: str) -> str:
        return hmac.new(self._lookup_key, text.encode(), hashlib.sha256).hexdigest()
