"""Positioned text, the common input from a PDF's text layer and from OCR."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Protocol

# Distances in this package are multiples of Word.height, so they hold at any font size and resolution.
ROW_TOLERANCE = 0.55
PHRASE_GAP = 1.6


@dataclass(frozen=True)
class Word:
    """y grows downwards. height is that of a capital letter, and center_y is the middle of one."""

    text: str
    left: float
    right: float
    center_y: float
    height: float


class Page(Protocol):
    @property
    def words(self) -> list[Word]: ...

    @property
    def is_exact(self) -> bool:
        """True for a text layer, False for OCR."""

    def transcribe(self, phrases: Sequence[Sequence[Word]], is_numeric: bool = False) -> list[list[str]]:
        """Return the readings of each phrase: one from a text layer, several from OCR."""


def join_words(words: Iterable[Word]) -> str:
    return " ".join(word.text for word in words)


def is_same_row(first: Word, second: Word) -> bool:
    return abs(first.center_y - second.center_y) <= ROW_TOLERANCE * min(first.height, second.height)


def group_rows(words: Iterable[Word]) -> list[list[Word]]:
    """Return rows from top to bottom, each from left to right."""
    rows: list[list[Word]] = []
    for word in sorted(words, key=lambda word: word.center_y):
        if rows and is_same_row(rows[-1][0], word):
            rows[-1].append(word)
        else:
            rows.append([word])
    return [sorted(row, key=lambda word: word.left) for row in rows]


def split_phrases(row: Sequence[Word], max_gap: float = PHRASE_GAP) -> list[list[Word]]:
    """Split a row at gaps that are wider than a space."""
    phrases: list[list[Word]] = []
    for word in row:
        if phrases and word.left - phrases[-1][-1].right <= max_gap * word.height:
            phrases[-1].append(word)
        else:
            phrases.append([word])
    return phrases


def list_row_from(start: Word, words: Iterable[Word]) -> list[Word]:
    """Return start and the words to its right."""
    return sorted((w for w in words if w.left >= start.left and is_same_row(start, w)), key=lambda word: word.left)
