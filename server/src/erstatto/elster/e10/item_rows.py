"""Blocks that list labelled amounts and their sum."""

from dataclasses import dataclass

from erstatto.elster.entries import create_description, create_euros
from erstatto.elster.nodes import Block, create_block

MAX_ROW_COUNT = 99


@dataclass(frozen=True)
class ItemRow:
    """label is German, since the tax office reads it. cents are whole euros."""

    label: str
    cents: int
    answer_path: str | None = None


def drop_zero_rows(rows: list[ItemRow]) -> list[ItemRow]:
    return [row for row in rows if row.cents]


def merge_excess_rows(rows: list[ItemRow]) -> list[ItemRow]:
    """Return at most MAX_ROW_COUNT rows with the same sum."""
    if len(rows) <= MAX_ROW_COUNT:
        return rows
    kept, excess = rows[: MAX_ROW_COUNT - 1], rows[MAX_ROW_COUNT - 1 :]
    return [*kept, ItemRow(f"{len(excess)} weitere Posten", sum(row.cents for row in excess))]


def list_row_blocks(
    name: str, label_identifier: str, amount_identifier: str, rows: list[ItemRow]
) -> list[Block | None]:
    return [
        create_block(
            name,
            create_description(label_identifier, row.label),
            create_euros(amount_identifier, row.cents, keeps_zero=True),
            answer_path=row.answer_path,
        )
        for row in merge_excess_rows(rows)
    ]


def create_sum_block(identifier: str, rows: list[ItemRow]) -> Block | None:
    """A sum that is too large points to its largest row."""
    if not rows:
        return None
    answer_path = max(rows, key=lambda row: row.cents).answer_path
    return create_block("Sum", create_euros(identifier, sum(row.cents for row in rows), answer_path, keeps_zero=True))


def create_itemized_block(
    path: str, identifiers: tuple[str, str, str], rows: list[ItemRow], row_name: str = "Einz"
) -> Block | None:
    """identifiers are those of a row's label, of its amount and of the sum."""
    label_identifier, amount_identifier, sum_identifier = identifiers
    row_blocks = list_row_blocks(row_name, label_identifier, amount_identifier, rows)
    return create_block(path, *row_blocks, create_sum_block(sum_identifier, rows))
