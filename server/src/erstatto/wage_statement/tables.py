"""Finds the tables of numbered lines on a page and splits them into label rows and amount cells."""

import re
from bisect import bisect
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import combinations
from statistics import median

from erstatto.wage_statement.amounts import is_blank, parse_amount_cents
from erstatto.wage_statement.form import FORM_LINES
from erstatto.wage_statement.labels import has_keywords, tokenize
from erstatto.wage_statement.words import Word, group_rows, join_words, list_row_from, split_phrases

LINE_NUMBER = re.compile(r"0?([1-9]\d?)(?:[.,:)]? ?([abc])(?:[.)]+|(?= |$))|[.,:)](?!\d)|(?= |$))")
LINE_LETTER = re.compile(r"(?<![^\W\d])([abc])\)")
# Labels refer to other lines ("von 3.", "ohne 9. und 10."), and such a number can wrap to the start of a row.
REFERENCED_NUMBERS = ("3", "8", "9", "10", "15")
REFERENCE_INTRODUCTION = re.compile(r"\b(?:von|und|oder|ohne|in|zu|mit|nr\.)$", re.IGNORECASE)
DECIMAL_AMOUNT = re.compile(r"\d[.,]\d\d\b(?![.,]\d)")

# A photo's columns are not vertical. This is the horizontal drift that is tolerated per unit of vertical distance.
MAX_COLUMN_SLOPE = 0.15
# Perspective also makes the amount column diverge from the line numbers.
MAX_COLUMN_DIVERGENCE = 0.04
# Text that starts beyond this share of the distance from the line numbers to the amounts is in the amount column.
AMOUNT_COLUMN_START = 0.8
MAX_CENT_GAP = 20
# An amount belongs to the last row whose center is at most this far below its own.
CELL_OVERLAP = 0.7
# OCR positions are inexact, so an amount this close to that limit could belong to either row.
CELL_UNCERTAINTY = 0.15


@dataclass(frozen=True)
class Edge:
    """The left edge of a table, which is slanted in a photo."""

    origin_x: float
    slope: float

    def get_x(self, word: Word) -> float:
        """Return the edge's x in the row of the word."""
        return self.origin_x + self.slope * word.center_y


@dataclass
class Cell:
    """A cell that stands between two rows is attached to both, and has a row_count of 2."""

    words: list[Word]
    row_count: int


@dataclass
class Row:
    """One text line of the label column. A wrapped label has several."""

    words: list[Word]
    number: str | None
    letter: str | None
    has_detached_letter: bool
    tokens: list[str]
    cells: list[Cell] = field(default_factory=list)

    @property
    def center_y(self) -> float:
        return median(word.center_y for word in self.words)

    @property
    def height(self) -> float:
        return median(word.height for word in self.words)


def is_anchor(word: Word, words: Sequence[Word]) -> bool:
    """True for a line number that is followed by that line's keywords."""
    match = LINE_NUMBER.match(word.text)
    if match is None:
        return False
    phrases = split_phrases(list_row_from(word, words))
    label_start = next((index for index, phrase in enumerate(phrases) if len(join_words(phrase)) > 6), 0)
    if label_start > 0 and phrases[label_start][0].left - word.right > 12 * word.height:
        return False
    label = join_words(w for phrase in phrases[: label_start + 2] for w in phrase)
    tokens = tokenize(label)
    return any(line.number == match[1] and has_keywords(tokens, line) for line in FORM_LINES)


def find_anchors(words: Sequence[Word]) -> list[Word]:
    """Return the anchors from top to bottom."""
    ordered = sorted(words, key=lambda word: word.center_y)
    center_ys = [word.center_y for word in ordered]
    anchors = []
    for word in ordered:
        start, end = (bisect(center_ys, word.center_y + offset) for offset in (-word.height, word.height))
        if is_anchor(word, ordered[start:end]):
            anchors.append(word)
    return anchors


def find_number_columns(words: Sequence[Word]) -> list[list[Word]]:
    """Return the vertical runs of at least two anchors, from left to right."""
    columns: list[list[Word]] = []
    for anchor in find_anchors(words):
        for column in columns:
            distance_y = anchor.center_y - column[-1].center_y
            if abs(anchor.left - column[-1].left) <= 2 * anchor.height + MAX_COLUMN_SLOPE * distance_y:
                column.append(anchor)
                break
        else:
            columns.append([anchor])
    return sorted((column for column in columns if len(column) >= 2), key=lambda column: column[0].left)


def fit_left_edge(column: Sequence[Word]) -> Edge:
    """Fit a robust (Theil-Sen) line through the line numbers."""
    slopes = [
        (lower.left - upper.left) / (lower.center_y - upper.center_y)
        for upper, lower in combinations(column, 2)
        if lower.center_y - upper.center_y > 10 * upper.height
    ]
    slope = median(slopes) if slopes else 0.0
    return Edge(median(anchor.left - slope * anchor.center_y for anchor in column), slope)


def find_amount(row: Sequence[Word]) -> list[Word]:
    """Return the words of the first amount in a row, or none."""
    phrases = split_phrases(row)
    for index, phrase in enumerate(phrases):
        following = phrases[index + 1] if index + 1 < len(phrases) else []
        is_cent_column = bool(following) and following[0].left - phrase[-1].right < MAX_CENT_GAP * phrase[-1].height
        for candidate in (phrase + following, phrase) if is_cent_column else (phrase,):
            if parse_amount_cents(join_words(candidate)) is not None:
                return candidate
        # Directly after a label, only a decimal separator distinguishes an amount from a reference to a line.
        for start in range(max(1, len(phrase) - 4), len(phrase)):
            text = join_words(phrase[start:])
            is_reference = REFERENCE_INTRODUCTION.search(phrase[start - 1].text) and phrase[start].text.endswith(".")
            if not is_reference and DECIMAL_AMOUNT.search(text) and parse_amount_cents(text) is not None:
                return phrase[start:]
    return []


def get_column_right(amount: Sequence[Word], word: Word, edge: Edge, is_exact: bool) -> float:
    """Return how far right the column of the amount may reach in the row of the word."""
    divergence = 0 if is_exact else MAX_COLUMN_DIVERGENCE * abs(word.center_y - amount[0].center_y)
    return amount[-1].right + amount[-1].height + edge.get_x(word) - edge.get_x(amount[0]) + divergence


def split_row(
    row: Sequence[Word], edge: Edge, amounts: Sequence[list[Word]], is_exact: bool
) -> tuple[list[Word], list[Word]]:
    """Return the label's words and the cell's. The cell holds whatever stands in the amount column, legible or not."""
    if not amounts:
        return list(row), []
    nearest = min(amounts, key=lambda amount: abs(amount[0].center_y - row[0].center_y))
    left_edge = edge.get_x(row[0])
    column_left = left_edge + AMOUNT_COLUMN_START * (min(amount[0].left for amount in amounts) - left_edge)
    column_right = get_column_right(nearest, row[0], edge, is_exact)

    amount = find_amount(row)
    if amount in amounts:
        label = [word for word in row if word.left < amount[0].left]
        # Further digits within the amount column make the cell ambiguous.
        usual_right = median(other[-1].right for other in amounts)
        amount = amount + [w for w in row if amount[-1].left < w.left < usual_right and re.search(r"\d", w.text)]
        phrases = split_phrases(label)
        # A fragment in front of the amount may be its leading digits.
        if phrases and phrases[-1][0].left > column_left and not tokenize(join_words(phrases[-1])):
            return label[: -len(phrases[-1])], phrases[-1] + amount
        return label, amount
    phrases = [phrase for phrase in split_phrases(row) if phrase[0].left < column_right]
    label = [word for phrase in phrases if phrase[0].left <= column_left for word in phrase]
    cell = [word for phrase in phrases if phrase[0].left > column_left for word in phrase]
    # Damaged digits that are joined to the label by a leader or a narrow gap must not pass as an empty cell.
    if label and not cell and label[-1].right > nearest[0].left and len(re.findall(r"\d", label[-1].text)) > 2:
        return label[:-1], label[-1:]
    return label, cell


def create_row(words: list[Word], left_edge: float, previous_text: str) -> Row:
    text = join_words(words)
    match = LINE_NUMBER.match(text) if words[0].left < left_edge + 2.5 * words[0].height else None
    is_set_apart = len(words) > 1 and words[1].left - words[0].right > words[0].height
    if match and match[1] in REFERENCED_NUMBERS and REFERENCE_INTRODUCTION.search(previous_text) and not is_set_apart:
        match = None
    label = text[match.end() :] if match else text
    letter_match = LINE_LETTER.search(label)
    letter = (match and match[2]) or (letter_match[1] if letter_match else None)
    return Row(
        words, match[1] if match else None, letter, letter_match is not None, tokenize(LINE_LETTER.sub(" ", label))
    )


def attach_cell(words: list[Word], rows: Sequence[Row], is_exact: bool) -> None:
    """An amount stands beside any row of its label, or below the label in a tall table row, but never above it."""
    center_y = median(word.center_y for word in words)
    offsets = [(row.center_y - center_y) / row.height for row in rows]
    margin = 0 if is_exact else CELL_UNCERTAINTY
    earliest, latest = (sum(offset <= CELL_OVERLAP + shift for offset in offsets) - 1 for shift in (-margin, margin))
    indexes = {earliest, latest} - {-1}
    for index in indexes:
        rows[index].cells.append(Cell(words, len(indexes)))


def find_column_amounts(
    text_rows: Sequence[list[Word]], edge: Edge, first_anchor: Word, is_exact: bool
) -> list[list[Word]]:
    """Leave out amounts far above the table and in a column further right, which belong to the identity data."""
    amounts = [
        amount
        for amount in map(find_amount, text_rows)
        if amount
        and amount[0].left > edge.get_x(amount[0]) + 8 * amount[0].height
        and amount[0].center_y > first_anchor.center_y - 12 * first_anchor.height
    ]
    if not amounts:
        return []
    typical = sorted(amounts, key=lambda amount: amount[-1].right - edge.get_x(amount[0]))[(len(amounts) - 1) // 2]
    return [amount for amount in amounts if amount[0].left < get_column_right(typical, amount[0], edge, is_exact)]


def split_table(words: Sequence[Word], edge: Edge, first_anchor: Word, is_exact: bool) -> list[Row]:
    text_rows = group_rows(words)
    amounts = find_column_amounts(text_rows, edge, first_anchor, is_exact)
    label_words: list[Word] = []
    cells = []
    for text_row in text_rows:
        label, cell = split_row(text_row, edge, amounts, is_exact)
        label_words += label
        if not is_blank(join_words(cell)):
            cells.append(cell)

    rows: list[Row] = []
    for label in group_rows(word for word in label_words if any(map(str.isalnum, word.text))):
        rows.append(create_row(label, edge.get_x(label[0]), join_words(rows[-1].words) if rows else ""))
    for cell in cells:
        attach_cell(cell, rows, is_exact)
    return rows


def find_tables(words: Sequence[Word], is_exact: bool) -> list[list[Row]]:
    """Return the rows of each table, from left to right. A table extends from its numbers to the next table."""
    tables = []
    remaining_words = list(words)
    for column in reversed(find_number_columns(words)):
        edge = fit_left_edge(column)
        table_words = [
            word for word in remaining_words if (word.left + word.right) / 2 > edge.get_x(word) - word.height
        ]
        tables.append(split_table(table_words, edge, column[0], is_exact))
        used_words = set(table_words)
        remaining_words = [word for word in remaining_words if word not in used_words]
    return tables[::-1]
