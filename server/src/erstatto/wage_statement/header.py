"""Reads the data outside the numbered lines: year, tax class and employer."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import get_args

from erstatto.wage_statement.consensus import MIN_AGREEMENT, Value, find_consensus
from erstatto.wage_statement.labels import has_keyword, tokenize
from erstatto.wage_statement.models import TaxClass
from erstatto.wage_statement.words import Page, Word, group_rows, is_same_row, join_words, list_row_from, split_phrases

TAX_CLASSES: tuple[TaxClass, ...] = get_args(TaxClass)
MAX_EMPLOYER_NAME_LENGTH = 100
MAX_CANDIDATE_COUNT = 6
# Monospaced text has wide spaces, and a name must not lose its last words to one.
MAX_NAME_GAP = 2.5
MAX_VALUE_GAP = 25

YEAR = re.compile(r"(?<![\d./-])20[0-4]\d(?![\d/]|[.-]\d)")
PERIOD_YEAR = re.compile(r"\d\d\.\d\d\.(20[0-4]\d)\b")
TAX_CLASS_LABEL = re.compile(r"^.*?(?:klasse|st\.?-?kl\.?)(?: ?/? ?fa\w+)?[ .:]*(?:gültig ab:?)? *", re.IGNORECASE)
TAX_CLASS_VALUE = re.compile(r"([1-6]|[IVl|]{1,3})(?: ?/.*| +(?:[^\W\d(]{2}|\(|0,\d{3}|\d\d\.\d\d\.).*)?")
EMPLOYER_WORD = re.compile(r"Arbe\w\wgebers?[:;.]?", re.IGNORECASE)
EMPLOYER_LABEL = re.compile(r"^.*?Arbe\w\wge\w+(?: ?\(.*?\))?[ :;.]*", re.IGNORECASE)
FIELD_NAME_KEYWORD = "nummer|anschrift|steuerklasse|steuerfreier|arbeitnehmer|datum|zahl|steuernr|stnr|herr|herrn|frau"
ADDRESS_SEPARATOR = re.compile(r" [·•|/] |, (?=[^,]*\d)")
LEGAL_FORM = re.compile(r"(?:&|g?GmbH|mbH|AG|KG|SE|OHG|GbR|UG|eG|e\. ?[VK]\.)(?: |$)")


@dataclass(frozen=True)
class Header:
    year: int | None = None
    employer_name: str | None = None
    tax_class: TaxClass | None = None


def list_words_with(words: Sequence[Word], keyword: str) -> list[Word]:
    return [word for word in words if has_keyword(tokenize(word.text), keyword)][:MAX_CANDIDATE_COUNT]


def find_phrase(word: Word, words: Sequence[Word]) -> list[Word]:
    row = sorted((other for other in words if is_same_row(word, other)), key=lambda other: other.left)
    return next(phrase for phrase in split_phrases(row) if word in phrase)


def list_phrases_below(phrase: Sequence[Word], words: Sequence[Word]) -> list[list[Word]]:
    """Return the first phrase under the given one in each of the next rows."""
    height = phrase[0].height
    nearby = [word for word in words if height < word.center_y - phrase[0].center_y < 12 * height]
    phrases = []
    for row in group_rows(word for word in nearby if word.right > phrase[0].left - 2 * height):
        first_phrase = split_phrases(row, MAX_NAME_GAP)[0]
        if first_phrase[0].left < phrase[-1].right + 2 * height:
            phrases.append(first_phrase)
    return phrases


def read_first(
    page: Page,
    candidates: Sequence[list[Word]],
    parse: Callable[[str], Value | None],
    min_agreement: float = MIN_AGREEMENT,
    is_numeric: bool = False,
) -> Value | None:
    """Return the consensus on the first candidate in which any reading finds a value."""
    for readings in page.transcribe(candidates[:MAX_CANDIDATE_COUNT], is_numeric=is_numeric):
        if any(parse(reading) is not None for reading in readings):
            return find_consensus(readings, parse, min_agreement)
    return None


def parse_year(text: str) -> int | None:
    years = set(YEAR.findall(text) or PERIOD_YEAR.findall(text))
    return int(years.pop()) if len(years) == 1 else None


def list_year_candidates(words: Sequence[Word]) -> list[list[Word]]:
    """The year ends the title, which may wrap. The period in line 1 can name it too."""
    candidates = []
    for word in list_words_with(words, "lohnsteuerbescheinigung"):
        phrases = split_phrases(list_row_from(word, words))[:2]
        phrases += list_phrases_below(find_phrase(word, words), words)[:1]
        candidates += [phrase for phrase in phrases if YEAR.search(join_words(phrase))]
    for word in list_words_with(words, "bescheinigungszeitraum|dienstverhältnis"):
        phrases = split_phrases(list_row_from(word, words))[:2]
        candidates += [phrase for phrase in phrases if PERIOD_YEAR.search(join_words(phrase))]
    return candidates


def parse_tax_class(text: str) -> TaxClass | None:
    """Parse the label followed by an Arabic or Roman numeral, and optionally a factor or a date."""
    label = TAX_CLASS_LABEL.match(text)
    match = TAX_CLASS_VALUE.fullmatch(text[label.end() :]) if label else None
    if match is None:
        return None
    if match[1].isdigit():
        return TAX_CLASSES[int(match[1]) - 1]
    numeral = re.sub(r"[l|]", "I", match[1])
    return next((tax_class for tax_class in TAX_CLASSES if tax_class == numeral), None)


def list_tax_class_candidates(words: Sequence[Word]) -> list[list[Word]]:
    """The value follows the label or stands under it. Each candidate includes the label, as context for OCR."""
    candidates = []
    for word in list_words_with(words, "steuerklasse|stkl"):
        label, *following = split_phrases(list_row_from(word, words))
        values = following[:1] + list_phrases_below(label, words)[:1]
        candidates += [label, *(label + value for value in values)]
    return candidates


def parse_employer_name(text: str) -> str | None:
    """Parse the label followed by the name, and optionally by the address."""
    label = EMPLOYER_LABEL.match(text)
    if label is None:
        return None
    name = ADDRESS_SEPARATOR.split(text[label.end() :])[0].strip(" ,|_").replace("Co.KG", "Co. KG")
    return name[:MAX_EMPLOYER_NAME_LENGTH] if len(re.findall(r"[^\W\d]", name)) >= 2 else None


def find_employer_label(words: Sequence[Word]) -> list[Word]:
    """Return "Arbeitgeber" or "Anschrift ... des Arbeitgebers", but not the word within a sentence."""
    for word in words:
        if EMPLOYER_WORD.fullmatch(word.text):
            phrase = find_phrase(word, words)
            label, following = phrase[: phrase.index(word) + 1], phrase[phrase.index(word) + 1 :]
            preceding_tokens = tokenize(join_words(label[:-1]))
            is_sentence = bool(following) and following[0].text.islower() and not word.text.endswith(":")
            is_heading = preceding_tokens in ([], ["des"]) or has_keyword(
                preceding_tokens, "anschrift|steuernummer|name"
            )
            if is_heading and not is_sentence:
                return label
    return []


def is_field_name(phrase: Sequence[Word]) -> bool:
    return phrase[0].text.endswith(":") or has_keyword(tokenize(phrase[0].text), FIELD_NAME_KEYWORD)


def list_employer_candidates(words: Sequence[Word]) -> list[list[Word]]:
    """The name follows the label, or starts the address under it."""
    label = find_employer_label(words)
    if not label:
        return []
    beside = next(iter(split_phrases(list_row_from(label[-1], words)[1:], MAX_NAME_GAP)), [])
    below = list_phrases_below(label, words)[:3]
    # Beside the heading of an address block stands another column's text.
    is_block_heading = not label[-1].text.rstrip(":").endswith("r") and bool(below) and not is_field_name(below[0])
    if beside and not is_field_name(beside):
        gap = (beside[0].left - label[-1].right) / label[-1].height
        if gap <= (MAX_NAME_GAP if is_block_heading else MAX_VALUE_GAP):
            return [label + beside]
    if below and has_keyword(tokenize(below[0][0].text), "steuernummer|steuernr|stnr"):
        below = below[1:]
    if not below or is_field_name(below[0]) or below[0][0].text[0].isdigit():
        return []
    is_wrapped = len(below) > 1 and (LEGAL_FORM.match(join_words(below[1])) or below[0][-1].text in ("&", "und", "für"))
    return [label + below[0] + (below[1] if is_wrapped else [])]


def read_header(page: Page, table_words: set[Word]) -> Header:
    words = [word for row in group_rows(page.words) for word in row]
    identity_words = [word for word in words if word not in table_words]
    return Header(
        year=read_first(page, list_year_candidates(words), parse_year),
        # A name has no format that would expose a misread letter, so all readings must agree.
        employer_name=read_first(page, list_employer_candidates(identity_words), parse_employer_name, min_agreement=1),
        tax_class=read_first(page, list_tax_class_candidates(identity_words), parse_tax_class, is_numeric=True),
    )
