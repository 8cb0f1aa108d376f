"""Comparison of printed labels with the form's wordings, tolerant of abbreviation, hyphenation and OCR errors."""

import re
import unicodedata
from collections.abc import Sequence
from functools import cache

from rapidfuzz import fuzz

from erstatto.wage_statement.form import FormLine

MIN_SIMILARITY = 82
MIN_FUZZY_LENGTH = 6
OPENING_LENGTH = 10


def tokenize(text: str) -> list[str]:
    """Return the runs of letters in lower case, with "ä" and "ae" both reduced to "a"."""
    ascii_text = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text.casefold()))
    return re.findall(r"[a-z]+", re.sub(r"(?<=[aou])e", "", ascii_text))


@cache
def tokenize_constant(text: str) -> tuple[str, ...]:
    return tuple(tokenize(text))


def contains_similar(text: str, part: str) -> bool:
    # partial_ratio also aligns a part that overhangs an end of the text. The padding counts that overhang as errors.
    padding = " " * len(part)
    return fuzz.partial_ratio(part, padding + text + padding, score_cutoff=MIN_SIMILARITY) > 0


def has_keyword(tokens: Sequence[str], keyword: str) -> bool:
    """A short alternative must be a whole token. A long one may span tokens and contain errors."""
    text = "".join(tokens)
    return any(
        contains_similar(text, alternative) if len(alternative) >= MIN_FUZZY_LENGTH else alternative in tokens
        for alternative in tokenize_constant(keyword)
    )


def has_keywords(tokens: Sequence[str], line: FormLine) -> bool:
    return all(has_keyword(tokens, keyword) for keyword in line.keywords)


def score_vocabulary(tokens: Sequence[str], line: FormLine) -> int:
    """Return the letter count of the tokens that occur in the line's wordings, minus that of the others."""
    vocabulary = tokenize_constant(" ".join(line.wordings))
    text = "".join(vocabulary)

    def is_known(token: str) -> bool:
        return token in vocabulary if len(token) < 3 else contains_similar(text, token)

    return sum(len(token) if is_known(token) else -len(token) for token in tokens if len(token) > 1)


def has_opening(tokens: Sequence[str], line: FormLine) -> bool:
    """True if the tokens begin as one of the line's wordings does."""
    opening = "".join(tokens)[:OPENING_LENGTH]
    return any(
        fuzz.ratio(opening, "".join(tokenize_constant(wording))[:OPENING_LENGTH]) >= MIN_SIMILARITY
        for wording in line.wordings
    )
