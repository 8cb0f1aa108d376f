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


def score_row(row: Row, line: FormLine, resembles_any_opening: bool) -> tuple[float, float]:
    """Return the score of the row as the opening of the line, and as its continuation. Foreign text scores 0."""
    has_label = has_keywords(row.tokens, line)
    score = max(score_vocabulary(row.tokens, line), MIN_VOCABULARY_SCORE) + KEYWORD_SCORE * has_label
    if row.number is not None:
        score += NUMBER_SCORE if row.number == line.number else -NUMBER_SCORE // 2
    if row.letter is not None:
        score += LETTER_SCORE if row.letter == line.letter else -LETTER_SCORE

    opening_score = score + OPENING_SCORE * has_opening(row.tokens, line) + NEXT_LINE_COST * (row.number is not None)
    # A shared heading wraps beside its sub-lines, so only a letter or a keyword shows where the next one starts.
    if line.letter in ("b", "c") and row.letter == line.letter and row.has_detached_letter:
        opening_score += LETTER_SCORE
    elif line.letter in ("b", "c") and row.letter is None and not has_label:
        opening_score -= LETTER_SCORE
    return opening_score, score - OPENING_SCORE * resembles_any_opening + 0.5


def get_transition_cost(previous_index: int, line_index: int) -> int:
    if line_index == previous_index + 1:
        return NEXT_LINE_COST
    return SKIPPED_LINE_COST if line_index > previous_index else REVERSED_ORDER_COST


def find_best_states(rows: Sequence[Row]) -> tuple[State, ...]:
    paths = {State(-1, "foreign"): Path(0, ())}
    for row_index, row in enumerate(rows):
        can_wrap = row.center_y - rows[row_index - 1].center_y <= MAX_WRAP_DISTANCE * row.height
        resembles_any_opening = any(has_opening(row.tokens, line) for line in FORM_LINES)
        candidates = [(State(state.line_index, "foreign"), path.score, path) for state, path in paths.items()]
        for line_index, line in enumerate(() if is_additional_line(row) else FORM_LINES):
            opening_score, continuation_score = score_row(row, line, resembles_any_opening)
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


def is_confirmed(entries: Sequence[tuple[int, list[Row]]], position: int, is_exact: bool) -> bool:
    """Require two of: the number, the keywords, an adjacent line of the form. entries are (line_index, rows).

    In a text layer no digit is misread, so a number in ascending order also confirms an unknown wording.
    """
    line_index, rows = entries[position]
    line = FORM_LINES[line_index]
    tokens = [token for row in rows for token in row.tokens]
    has_label = has_keywords(tokens, line)
    if line.key == TAX_OFFICE_KEY:
        return has_label

    previous_index = entries[position - 1][0] if position > 0 else len(FORM_LINES)
    next_index = entries[position + 1][0] if position + 1 < len(entries) else len(FORM_LINES)
    has_neighbor = line_index in (previous_index + 1, next_index - 1)
    # Sub-lines share one number, which may stand beside any of them.
    nearby_entries = entries[max(0, position - 2) : position + 3]
    shared_rows = [row for index, rows in nearby_entries if FORM_LINES[index].number == line.number for row in rows]
    has_letter = any(row.letter == line.letter for row in rows)
    has_number = any(row.number == line.number for row in (shared_rows if line.letter else rows))
    has_number &= has_letter or has_label or not line.letter
    if is_exact and has_number and tokens and previous_index < line_index < next_index:
        return True
    return (has_number or (has_letter and has_neighbor)) + has_label + has_neighbor >= 2 and bool(tokens)


def align_rows(rows: Sequence[Row], is_exact: bool) -> list[Entry]:
    groups: list[tuple[State, list[Row]]] = []
    for row, state in zip(rows, find_best_states(rows), strict=True):
        if state.role == "continuation":
            groups[-1][1].append(row)
        else:
            groups.append((state, [row]))

    candidates = [(state.line_index, group_rows) for state, group_rows in groups if state.role == "opening"]
    confirmations = (is_confirmed(candidates, position, is_exact) for position in range(len(candidates)))
    return [
        Entry(FORM_LINES[state.line_index] if state.role == "opening" and next(confirmations) else None, group_rows)
        for state, group_rows in groups
    ]
