"""Reads the data outside the numbered lines: year, tax class and employer."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import get_args

from erstatto.wage_statement.consensus import Value, find_consensus
from erstatto.wage_statement.labels import has_keyword, tokenize
from erstatto.wage_statement.models import TaxClass
from erstatto.wage_statement.words import Page, Word, group_rows, join_words, list_row_from, split_phrases

TAX_CLASSES: tuple[TaxClass, ...] = get_args(TaxClass)
MAX_EMPLOYER_NAME_LENGTH = 100
MAX_CANDIDATE_COUNT = 6
# Monospaced text has wide spaces, and a name must not lose its last words to one.
MAX_NAME_GAP = 2.5

YEAR = re.compile(r"(?<![\d./-])20[0-4]\d(?![\d/]|[.-]\d)")
PERIOD_YEAR = re.compile(r"\d\d\.\d\d\.(20[0-4]\d)\b")
TAX_CLASS_LABEL = re.compile(r"^.*?(?:klasse|st\.?-?kl\.?)(?: ?/? ?fa\w+)?[ .:]*(?:gültig ab:?)? *", re.IGNORECASE)
TAX_CLASS_VALUE = re.compile(r"([1-6]|[IVl|]{1,3})(?: ?/.*| +(?:[^\W\d(]{2}|\(|0,\d{3}|\d\d\.\d\d\.).*)?")
EMPLOYER_LABEL = re.compile(r"^.*?(?:des \w*geb\w*|^\w*geber\b)(?: ?\(.*?\))?[ :;.]*", re.IGNORECASE)
ADDRESS_SEPARATOR = re.compile(r" [·•|/] |, (?=[^,]*\d)")
LEGAL_FORM = re.compile(r"(?:&|g?GmbH|mbH|AG|KG|SE|OHG|GbR|UG|eG|e\. ?[VK]\.)(?: |$)")


@dataclass(frozen=True)
class Header:
    year: int | None = None
    employer_name: str | None = None
    tax_class: TaxClass | None = None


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


def read_first(page: Page, candidates: Sequence[list[Word]], parse: Callable[[str], Value | None]) -> Value | None:
    """Return the consensus on the first candidate in which any reading finds a value."""
    for readings in page.transcribe(candidates[:MAX_CANDIDATE_COUNT]):
        if any(parse(reading) is not None for reading in readings):
            return find_consensus(readings, parse)
    return None


def parse_year(text: str) -> int | None:
    years = set(YEAR.findall(text) or PERIOD_YEAR.findall(text))
    return int(years.pop()) if len(years) == 1 else None


def list_year_candidates(words: Sequence[Word]) -> list[list[Word]]:
    """The year ends the title, which may wrap. The period in line 1 can name it too."""
    candidates = []
    for keyword in ("lohnsteuerbescheinigung", "bescheinigungszeitraum|dienstverhältnis"):
        for word in words:
            if has_keyword(tokenize(word.text), keyword):
                phrases = split_phrases(list_row_from(word, words))
                below = [phrase for phrase in list_phrases_below(phrases[0], words)[:1] if YEAR.search(phrase[-1].text)]
                is_title = keyword == "lohnsteuerbescheinigung"
                candidates += [
                    phrase
                    for phrase in phrases[:2] + (below if is_title else [])
                    if (YEAR if is_title else PERIOD_YEAR).search(join_words(phrase))
                ]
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
    for word in words:
        if has_keyword(tokenize(word.text), "steuerklasse|stkl"):
            label, *following = split_phrases(list_row_from(word, words))
            values = following[:1] + list_phrases_below(label, words)[:1]
            candidates += [label, *(label + value for value in values)]
    return candidates


def parse_employer_name(text: str) -> str | None:
    label = EMPLOYER_LABEL.match(text)
    is_label = label is not None and (":" in label[0] or "des " in label[0].lower() or label.end() == len(text))
    name = ADDRESS_SEPARATOR.split(text[label.end() :] if label and is_label else text)[0].strip(" ,|_")
    name = name.replace("Co.KG", "Co. KG")
    if len(re.findall(r"[^\W\d]", name)) < 2 or has_keyword(tokenize(name)[:1], "steuernummer|steuernr|stnr"):
        return None
    return name[:MAX_EMPLOYER_NAME_LENGTH]


def find_employer_label(words: Sequence[Word]) -> list[Word]:
    for word in words:
        if not has_keyword(tokenize(word.text), "arbeitgeber") or len(word.text) > len("Arbeitgebers:") + 1:
            continue
        neighbors = [other for other in words if abs(other.center_y - word.center_y) < word.height / 2]
        phrase = next(phrase for phrase in split_phrases(sorted(neighbors, key=lambda w: w.left)) if word in phrase)
        is_heading = phrase[0] == word and (len(phrase) == 1 or word.text.endswith(":"))
        preceding_tokens = tokenize(join_words(phrase[: phrase.index(word)]))
        if is_heading or preceding_tokens == ["des"] or has_keyword(preceding_tokens, "anschrift|steuernummer|name"):
            return phrase
    return []


def list_employer_candidates(words: Sequence[Word]) -> list[list[Word]]:
    """The name follows the label, stands beside it, or starts the address under it."""
    label = find_employer_label(words)
    if not label:
        return []
    beside = split_phrases(list_row_from(label[-1], words)[1:], MAX_NAME_GAP)[:1]
    below = list_phrases_below(label, words)[:3]
    for index, phrase in enumerate(below[:-1]):
        if LEGAL_FORM.match(join_words(below[index + 1])) or phrase[-1].text in ("&", "und", "für"):
            below[index] = phrase + below[index + 1]
    # In a list of labels and values the name is beside the label. Under a heading, that text is another column's.
    starts_address = bool(below) and not below[0][-1].text.endswith(":") and not has_value_beside(below[0], words)
    is_beside = bool(beside) and not starts_address and not beside[0][-1].text.endswith(":")
    return [label, *(beside if is_beside else below)]


def has_value_beside(phrase: Sequence[Word], words: Sequence[Word]) -> bool:
    tokens = tokenize(join_words(phrase))
    is_field_name = has_keyword(tokens, "nummer|anschrift|straße|steuerklasse|arbeitnehmer|datum|finanzamt|name|nr")
    return is_field_name and len(split_phrases(list_row_from(phrase[0], words))) > 1


def read_header(page: Page, table_words: set[Word]) -> Header:
    words = [word for row in group_rows(page.words) for word in row]
    identity_words = [word for word in words if word not in table_words]
    return Header(
        year=read_first(page, list_year_candidates(words), parse_year),
        employer_name=read_first(page, list_employer_candidates(identity_words), parse_employer_name),
        tax_class=read_first(page, list_tax_class_candidates(identity_words), parse_tax_class),
    )
