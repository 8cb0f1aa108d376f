import re
import unicodedata

from anyascii import anyascii

# Everything outside ELSTER's character set Standard_E_V2, which is most of ISO 8859-15.
FORBIDDEN_CHARACTER_PATTERN = re.compile("[^ -~¡-£¥§ª-¬®-³µ¹-»¿-ÿŒœŠšŸŽž€]")


def transliterate_text(text: str) -> str:
    """Return text on one line and within ELSTER's character set: ş becomes s, while ü and é stay."""
    line = " ".join(unicodedata.normalize("NFC", text).split())
    allowed = FORBIDDEN_CHARACTER_PATTERN.sub(lambda match: anyascii(match[0]) if match[0].isprintable() else "", line)
    return " ".join(allowed.split())
