import re
import unicodedata
from functools import lru_cache

MAX_COUNTERPARTY_LENGTH = 140
MAX_PURPOSE_LENGTH = 500

SPACING_PATTERN = re.compile(r"[\s\x00-\x1f\x7f]+")
INVISIBLE_PATTERN = re.compile("[\u200b\u200e\u200f\u2060\ufeff]")
# Any run of more than 30 combining marks, the limit of stream-safe text in UAX #15, or of rare symbols.
MARK_RUN_PATTERN = re.compile(r"([^\x00-\u02ff\w]{30})[^\x00-\u02ff\w]+")
NON_WORD_PATTERN = re.compile(r"\W+")
PLACEHOLDERS = frozenset({"-", "--", "n/a", "#n/a", "null"})

LEGAL_FORM = r"(?:g?GmbH(?: ?& ?Co\.? ?KG)?|AG|SE|KG|OHG|GbR|UG|eG|e\. ?[VK]\.|Ltd\.?|Inc\.?|B\.V\.)"
BOOKING_TYPE = r"(?:SEPA[- ])?(?:\w*überweisung|\w*lastschrift|Gutschrift|Dauerauftrag|Kartenzahlung)"
WORD = r"[^\s\d/,]+(?![^\s/,])"
NAME_PATTERN = re.compile(
    rf"(?:{BOOKING_TYPE} )?(?P<name>(?:\S+ ){{1,5}}?{LEGAL_FORM}(?!\S)|{WORD}(?: {WORD})?)", re.IGNORECASE
)


def compose_characters(text: str) -> str:
    """Return the NFC form. Long runs of marks are cut first, because sorting them takes quadratic time."""
    return text if text.isascii() else unicodedata.normalize("NFC", MARK_RUN_PATTERN.sub(r"\1", text))


def normalize_spacing(text: str) -> str:
    return SPACING_PATTERN.sub(" ", INVISIBLE_PATTERN.sub("", compose_characters(text))).strip()


def clean_text(text: str) -> str:
    """Return a cell on one line, or "" for a placeholder such as N/A."""
    cleaned = text and normalize_spacing(text)
    return "" if cleaned.lower() in PLACEHOLDERS else cleaned


@lru_cache(maxsize=1024)
def create_label_key(label: str) -> str:
    """Reduce a column name or a status so that Währung, WAEHRUNG and a damaged W?hrung are equal."""
    return re.sub(r"[aou]e|[^a-z0-9]", "", compose_characters(label).lower())


def create_label_keys(*labels: str) -> frozenset[str]:
    return frozenset(map(create_label_key, labels))


def create_text_key(text: str) -> str:
    """Reduce a name or a purpose so that "Müßig & Co." and "MUESSIG CO" are equal."""
    folded = unicodedata.normalize("NFKC", text).casefold()
    return NON_WORD_PATTERN.sub("", folded.replace("ä", "ae").replace("ö", "oe").replace("ü", "ue"))


def extract_counterparty(purpose: str) -> str:
    """For a row without a name: the start of purpose up to a legal form, or else its first two words."""
    match = NAME_PATTERN.match(purpose)
    return match["name"] if match else ""
