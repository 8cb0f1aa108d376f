"""Assigns the rows of a table to the lines of the form with the Viterbi algorithm.

Numbers, wordings and the order each count as evidence, so one misread digit or an unusual label moves no amount.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, NamedTuple

from erstatto.wage_statement.form import ADDITIONAL_LINE_KEYWORD, FORM_LINES, TAX_OFFICE_KEY, FormLine
from erstatto.wage_statement.labels import has_keyword, has_keywords, has_opening, score_vocabulary
from erstatto.wage_statement.tables import Row

# Scores share the unit of score_vocabulary: one letter of a matching word.
NUMBER_SCORE = 30
LETTER_SCORE = 14
KEYWORD_SCORE = 6
OPENING_SCORE = 6
MIN_VOCABULARY_SCORE = -10
NEXT_LINE_COST = 2
SKIPPED_LINE_COST = 7
REVERSED_ORDER_COST = 18
MAX_WRAP_DISTANCE = 4


class State(NamedTuple):
    """A row opens the line at line_index, continues its label, or is foreign text after it."""

    line_index: int
    role: Literal["opening", "continuation", "foreign"]


class Path(NamedTuple):
    score: float
    states: tuple[State, ...]


@dataclass
class Entry:
    """The rows of one label. line is None if they are not known to be a line of the form."""

    line: FormLine | None
    rows: list[Row]


def is_additional_line(row: Row) -> bool:
    return row.number is None and row.letter is None and has_keyword(row.tokens, ADDITIONAL_LINE_KEYWORD)


def score_row(row: Row, line: FormLine) -> tuple[float, float]:
    """Return the score of the row as the opening of the line, and as its continuation. Foreign text scores 0."""
    score: float = max(score_vocabulary(row.tokens, line), MIN_VOCABULARY_SCORE)
    score += KEYWORD_SCORE * has_keywords(row.tokens, line)
    opening_score = OPENING_SCORE * has_opening(row.tokens, line)
    if row.number is not None:
        score += NUMBER_SCORE if row.number == line.number else -NUMBER_SCORE / 2
        opening_score += NEXT_LINE_COST
    if row.letter is not None:
        score += LETTER_SCORE if row.letter == line.letter else -LETTER_SCORE
    if row.number is None and row.letter in ("b", "c"):
        # The shared heading wraps beside the sub-lines, so only the letter shows where the next one starts.
        opening_score += LETTER_SCORE
    return score + opening_score, score - opening_score + 0.5


def get_transition_cost(previous_index: int, line_index: int) -> int:
    if line_index == previous_index + 1:
        return NEXT_LINE_COST
    return SKIPPED_LINE_COST if line_index > previous_index else REVERSED_ORDER_COST


def find_best_states(rows: Sequence[Row]) -> tuple[State, ...]:
    paths = {State(-1, "foreign"): Path(0, ())}
    for row_index, row in enumerate(rows):
        can_wrap = row.center_y - rows[row_index - 1].center_y <= MAX_WRAP_DISTANCE * row.height
        candidates = [(State(state.line_index, "foreign"), path.score, path) for state, path in paths.items()]
        for line_index, line in enumerate(() if is_additional_line(row) else FORM_LINES):
            opening_score, continuation_score = score_row(row, line)
            if opening_score > 0:
                score, path = max(
                    (path.score - get_transition_cost(state.line_index, line_index), path)
                    for state, path in paths.items()
                )
                candidates.append((State(line_index, "opening"), score + opening_score, path))
            for state in (State(line_index, "opening"), State(line_index, "continuation")):
                if can_wrap and state in paths:
                    path = paths[state]
                    candidates.append((State(line_index, "continuation"), path.score + continuation_score, path))
        candidates.sort(key=lambda candidate: candidate[1])
        paths = {state: Path(score, (*path.states, state)) for state, score, path in candidates}
    return max(paths.values()).states


def is_confirmed(rows: Sequence[Row], line: FormLine, has_neighbor: bool, is_exact: bool) -> bool:
    """Require two of: the number, the keywords, an adjacent line of the form. In a text layer the number suffices."""
    tokens = [token for row in rows for token in row.tokens]
    has_label = has_keywords(tokens, line)
    if line.key == TAX_OFFICE_KEY:
        return has_label
    numbers = {row.number for row in rows} - {None}
    has_letter = any(row.letter == line.letter for row in rows)
    has_number = line.number in numbers and (has_letter or has_label or not line.letter)
    if is_exact and numbers:
        return has_number or (has_letter and has_neighbor and line.number in numbers)
    return (has_number or has_letter) + has_label + has_neighbor >= 2


def align_rows(rows: Sequence[Row], is_exact: bool) -> list[Entry]:
    groups: list[tuple[State, list[Row]]] = []
    for row, state in zip(rows, find_best_states(rows), strict=True):
        if state.role == "continuation":
            groups[-1][1].append(row)
        else:
            groups.append((state, [row]))

    line_indexes = [state.line_index for state, _ in groups if state.role == "opening"]
    adjacent_pairs = [pair for pair in zip(line_indexes, line_indexes[1:], strict=False) if pair[1] == pair[0] + 1]
    entries = []
    for state, group_rows in groups:
        line = FORM_LINES[state.line_index]
        has_neighbor = any(state.line_index in pair for pair in adjacent_pairs)
        is_line = state.role == "opening" and is_confirmed(group_rows, line, has_neighbor, is_exact)
        entries.append(Entry(line if is_line else None, group_rows))
    return entries
