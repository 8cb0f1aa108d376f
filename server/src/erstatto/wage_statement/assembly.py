"""Combines the tables of a document into one statement, and decides what a line without an amount means."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from itertools import combinations, pairwise

from erstatto.wage_statement.consensus import Value
from erstatto.wage_statement.errors import MultipleStatementsError
from erstatto.wage_statement.form import AMOUNT_KEYS, FORM_LINES, INDEX_BY_KEY, list_amount_keys
from erstatto.wage_statement.header import Header
from erstatto.wage_statement.layout import PrintedLine, TableContent
from erstatto.wage_statement.models import EMPTY, UNREADABLE, RecognizedStatement


@dataclass
class Printout:
    """One copy of a statement, which may span pages."""

    headers: list[Header] = field(default_factory=list)
    lines: list[PrintedLine] = field(default_factory=list)
    ends_with_stray_amount: bool = False


def has_gross_wage(lines: Iterable[PrintedLine]) -> bool:
    return any(line.key == "3" and line.value != EMPTY for line in lines)


def split_printouts(tables: Sequence[TableContent]) -> list[Printout]:
    """A further printout starts where the order of the lines restarts and a gross wage is printed again."""
    printouts = [Printout()]
    for table in tables:
        for index, line in enumerate(table.lines):
            upcoming_lines = [upcoming for upcoming in table.lines[index : index + 3] if upcoming.key == "3"]
            if line.key in ("1", "2", "3") and has_gross_wage(upcoming_lines) and has_gross_wage(printouts[-1].lines):
                printouts.append(Printout())
            printout = printouts[-1]
            follows_stray_amount = line.follows_stray_amount or printout.ends_with_stray_amount
            printout.lines.append(replace(line, follows_stray_amount=follows_stray_amount))
            printout.headers.append(table.header)
            printout.ends_with_stray_amount = False
        printouts[-1].ends_with_stray_amount |= table.ends_with_stray_amount
    return printouts


def list_keys_between(first_key: str, second_key: str) -> list[str]:
    """Return both keys and those between them. If they are out of order, any line could stand there."""
    first_index, second_index = INDEX_BY_KEY[first_key], INDEX_BY_KEY[second_key]
    lines = FORM_LINES[first_index : second_index + 1] if first_index <= second_index else FORM_LINES
    return [line.key for line in lines]


def find_doubtful_keys(printout: Printout) -> set[str]:
    """Return the lines that a stray amount could belong to."""
    keys = [FORM_LINES[0].key, *(line.key for line in printout.lines), FORM_LINES[-1].key]
    flags = [*(line.follows_stray_amount for line in printout.lines), printout.ends_with_stray_amount]
    return {key for pair, flag in zip(pairwise(keys), flags, strict=True) if flag for key in list_keys_between(*pair)}


def find_omitted_keys(printout: Printout, is_exact: bool) -> set[str]:
    """Return the lines that, if absent, were left out for lack of an amount, rather than cut off or overlooked."""
    if not is_exact:
        return {
            key
            for upper, lower in pairwise(printout.lines)
            if not lower.follows_gap and INDEX_BY_KEY[upper.key] < INDEX_BY_KEY[lower.key]
            if (upper.value, lower.value) != (UNREADABLE, UNREADABLE)
            for key in list_keys_between(upper.key, lower.key)
        }
    keys = sorted((line.key for line in printout.lines), key=INDEX_BY_KEY.__getitem__)
    # Lines 7, 8 and 9 are nearly always empty. A form that prints them prints all lines, so it lacks a page.
    prints_all_lines = {"7", "8", "9"} <= set(keys)
    is_complete = has_gross_wage(printout.lines) and not prints_all_lines
    return set(AMOUNT_KEYS if is_complete else list_keys_between(keys[0], keys[-1]))


def get_first(values: Iterable[Value | None]) -> Value | None:
    return next((value for value in values if value is not None), None)


def create_statement(printout: Printout, is_exact: bool) -> RecognizedStatement:
    year = get_first(header.year for header in printout.headers)
    doubtful_keys = find_doubtful_keys(printout)
    omitted_keys = find_omitted_keys(printout, is_exact)
    has_amounts = any(line.value.status == "read" for line in printout.lines)
    lines = {}
    for key in list_amount_keys(year):
        values = [line.value for line in printout.lines if line.key == key]
        filled_values = [value for value in values if value != EMPTY]
        if filled_values:
            lines[key] = filled_values[0] if len(filled_values) == 1 else UNREADABLE
        else:
            is_empty = has_amounts and (bool(values) or key in omitted_keys) and key not in doubtful_keys
            lines[key] = EMPTY if is_empty else UNREADABLE
    # On a blurred page, all readings of a name agree on the same wrong letter. The amounts reveal such a page.
    is_name_reliable = is_exact or all(line.value != UNREADABLE for line in printout.lines if line.key in AMOUNT_KEYS)
    return RecognizedStatement(
        year=year,
        employer_name=get_first(header.employer_name for header in printout.headers) if is_name_reliable else None,
        tax_class=get_first(header.tax_class for header in printout.headers),
        lines=lines,
    )


def is_conflicting(first: RecognizedStatement, second: RecognizedStatement) -> bool:
    """True if a value that both statements establish differs."""
    header_pairs = [(first.year, second.year), (first.employer_name, second.employer_name)]
    line_pairs = [(line, second.lines.get(key, UNREADABLE)) for key, line in first.lines.items()]
    return any(None not in pair and pair[0] != pair[1] for pair in header_pairs) or any(
        UNREADABLE not in pair and pair[0] != pair[1] for pair in line_pairs
    )


def assemble_statement(tables: Sequence[TableContent], is_exact: bool) -> RecognizedStatement | None:
    """Return the most legible copy of the statement, or None if the tables hold no amount line."""
    if not any(line.key in AMOUNT_KEYS for table in tables for line in table.lines):
        return None
    statements = [create_statement(printout, is_exact) for printout in split_printouts(tables)]
    if any(is_conflicting(*pair) for pair in combinations(statements, 2)):
        raise MultipleStatementsError(f"statement_count={len(statements)}, and their values differ")
    return min(statements, key=lambda statement: list(statement.lines.values()).count(UNREADABLE))
