"""Decides which rows of a bank file a return does not have yet."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple
from uuid import UUID

from erstatto.bookkeeping.bank_files.models import BankFile, SkipReason
from erstatto.bookkeeping.bank_files.texts import MAX_COUNTERPARTY_LENGTH, MAX_PURPOSE_LENGTH, create_text_key
from erstatto.bookkeeping.timing import can_belong_to_year

FEE_LABEL = "Gebühr"
# The filer may import a row that was left out for one of these reasons.
OPTIONAL_REASONS: tuple[SkipReason, ...] = ("aroundNewYear", "similar")


class ImportRow(NamedTuple):
    """What becomes one transaction."""

    line_number: int
    booking_date: date
    amount_cents: int
    counterparty: str
    purpose: str
    is_fee: bool = False


class ExistingRow(NamedTuple):
    id: UUID
    booking_date: date
    amount_cents: int


@dataclass
class ImportPlan:
    """Both dictionaries are by row index. A row without a reason is new."""

    skip_reasons: dict[int, SkipReason] = field(default_factory=dict)
    matched_ids: dict[int, UUID] = field(default_factory=dict)


def list_import_rows(bank_file: BankFile) -> list[ImportRow]:
    """A fee is an expense of its own, so that the sale keeps its gross amount."""
    rows = []
    for row in bank_file.booked_rows:
        counterparty, purpose = row.counterparty[:MAX_COUNTERPARTY_LENGTH], row.purpose[:MAX_PURPOSE_LENGTH]
        if row.amount_cents or not row.fee_cents:
            rows.append(ImportRow(row.line_number, row.booking_date, row.amount_cents, counterparty, purpose))
        if row.fee_cents:
            bank_name, fee_purpose = bank_file.layout_name or FEE_LABEL, f"{FEE_LABEL} {counterparty}".strip()
            rows.append(ImportRow(row.line_number, row.booking_date, row.fee_cents, bank_name, fee_purpose, True))
    return rows


def iterate_identities(rows: Iterable[ImportRow]) -> Iterator[str]:
    """Equal rows are numbered, so that both of two equal purchases stay and both are recognized in another file."""
    counts: Counter[str] = Counter()
    for row in rows:
        content = f"{row.booking_date}|{row.amount_cents}|{create_text_key(row.counterparty + row.purpose)}"
        counts[content] += 1
        yield f"{content}|{counts[content]}"


def plan_import(
    rows: list[ImportRow], year: int, duplicate_ids: dict[int, UUID], other_rows: Iterable[ExistingRow]
) -> ImportPlan:
    """duplicate_ids holds the transactions with the identity of a row, and other_rows the remaining ones.

    A row with the date and the amount of one of other_rows is similar: typed by hand, or worded by another format.
    """
    unmatched_ids: dict[tuple[date, int], list[UUID]] = defaultdict(list)
    for other_row in other_rows:
        unmatched_ids[other_row.booking_date, other_row.amount_cents].append(other_row.id)

    plan = ImportPlan(dict.fromkeys(duplicate_ids, "duplicate"), dict(duplicate_ids))
    for index, row in enumerate(rows):
        if index in duplicate_ids:
            continue
        if not can_belong_to_year(row.booking_date, year):
            plan.skip_reasons[index] = "otherYear"
        elif similar_ids := unmatched_ids.get((row.booking_date, row.amount_cents)):
            plan.skip_reasons[index], plan.matched_ids[index] = "similar", similar_ids.pop()
        elif row.booking_date.year != year:
            plan.skip_reasons[index] = "aroundNewYear"
    return plan
