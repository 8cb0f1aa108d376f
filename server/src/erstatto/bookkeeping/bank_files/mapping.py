"""Lets the user say which column holds what."""

from dataclasses import replace

from erstatto.bookkeeping.bank_files.amounts import parse_amount
from erstatto.bookkeeping.bank_files.dates import is_date
from erstatto.bookkeeping.bank_files.errors import MAX_QUOTED_LENGTH
from erstatto.bookkeeping.bank_files.models import (
    MAX_COLUMN_COUNT,
    ColumnDescription,
    ColumnMapping,
    ColumnSuggestion,
    TableDescription,
)
from erstatto.bookkeeping.bank_files.tables import SAMPLE_RECORD_COUNT, Table, has_date_and_amount
from erstatto.bookkeeping.bank_files.texts import clean_text
from erstatto.bookkeeping.bank_files.vocabulary import AMOUNT_ROLES, ColumnRole

SAMPLE_COUNT = 3
MAPPED_ROLES: tuple[ColumnRole, ...] = ("date", "amount", "debit", "credit", "fee", "counterparty", "purpose")


def is_decimal_amount(text: str) -> bool:
    amount = parse_amount(text)
    return bool(amount and amount.decimal_separator)


def suggest_columns(table: Table, columns: list[ColumnDescription]) -> ColumnSuggestion:
    """Take a column by its name, or else by its samples."""
    indexes = {role: next(iter(table.columns[role]), None) for role in MAPPED_ROLES}
    samples = {index: column.samples for index, column in enumerate(columns) if column.samples}
    date_indexes = [index for index, texts in samples.items() if all(map(is_date, texts))]
    amount_indexes = [index for index, texts in samples.items() if any(map(is_decimal_amount, texts))]
    text_indexes = [index for index in samples if index not in date_indexes + amount_indexes]
    if indexes["date"] is None:
        indexes["date"] = next(iter(date_indexes), None)
    # Among several columns of amounts, one is likely the balance, so the user has to choose.
    if all(not table.columns[role] for role in AMOUNT_ROLES) and len(amount_indexes) == 1:
        indexes["amount"] = amount_indexes[0]
    if indexes["purpose"] is None and indexes["counterparty"] is None:
        indexes["purpose"] = max(text_indexes, key=lambda index: " ".join(samples[index]).count(" "), default=None)
    if table.layout.fee_factor is None:
        indexes["fee"] = None
    return ColumnSuggestion.model_validate(
        {f"{role}_column": index for role, index in indexes.items()}
        | {"is_sign_inverted": table.layout.sign == "inverted"}
    )


def describe_table(table: Table) -> TableDescription:
    records = list(filter(has_date_and_amount, table.records[:SAMPLE_RECORD_COUNT]))
    names = dict(enumerate(map(clean_text, table.header)))
    column_count = min(max([len(names), *(len(record.cells) for record in records)]), MAX_COLUMN_COUNT)
    columns = []
    for index in range(column_count):
        texts = dict.fromkeys(record.get_text(index)[:MAX_QUOTED_LENGTH] for record in records)
        samples = list(filter(None, texts))[:SAMPLE_COUNT]
        columns.append(ColumnDescription(name=names.get(index, "")[:MAX_QUOTED_LENGTH], samples=samples))
    return TableDescription(columns=columns, suggestion=suggest_columns(table, columns))


def apply_mapping(table: Table, mapping: ColumnMapping) -> Table:
    """Columns that a mapping has no field for, such as status and currency, are still found by their names."""
    columns = dict(table.columns)
    for role in MAPPED_ROLES:
        index = getattr(mapping, f"{role}_column")
        # A confirmed suggestion keeps the columns that stand in for empty cells.
        if columns[role][:1] != [index]:
            columns[role] = [] if index is None else [index]
    layout = table.layout
    if layout.sign != "unsigned":
        layout = replace(layout, sign="inverted" if mapping.is_sign_inverted else "signed")
    return replace(table, layout=layout, columns=columns)
