"""Which rows and columns belong in a filer's export. A test fails for a table that neither list names."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import Column, ColumnElement, Select, select, union

from erstatto import models
from erstatto.core.database import Base, db

OMITTED_TABLES = {
    "account_mails": "A row exists only until its mail is sent.",
    "data_exports": "It describes the archive itself.",
    "invoice_counters": "It belongs to no user.",
    "retention_records": "They are locked, and name no user.",
    "session_sockets": "A row holds only the id of an open connection.",
}
# Secrets, look-up values, and what the archive holds as a file. Every other column is exported.
OMITTED_COLUMN_SUFFIXES = ("_hash", "_hmac", "_token", "_key", "_secret", "fingerprint", "thumbnail", "payload")
BATCH_SIZE = 20

AnySelect = Select[*tuple[Any, ...]]


def create_row_conditions(user_id: UUID) -> dict[type[Base], ColumnElement[bool]]:
    return_ids = select(models.TaxReturn.id).filter_by(user_id=user_id)
    payment_ids = select(models.Payment.id).where(models.Payment.tax_return_id.in_(return_ids))
    thread_ids = select(models.Thread.id).filter_by(user_id=user_id)
    message_ids = select(models.Message.id).where(models.Message.thread_id.in_(thread_ids))
    return {
        models.User: models.User.id == user_id,
        models.LoginSession: models.LoginSession.user_id == user_id,
        models.VerificationCode: models.VerificationCode.user_id == user_id,
        models.CounterpartyRule: models.CounterpartyRule.user_id == user_id,
        models.Invoice: models.Invoice.user_id == user_id,
        models.DetachedRefund: models.DetachedRefund.user_id == user_id,
        models.TaxReturn: models.TaxReturn.user_id == user_id,
        models.TimelineEvent: models.TimelineEvent.tax_return_id.in_(return_ids),
        models.Submission: models.Submission.tax_return_id.in_(return_ids),
        models.Document: models.Document.tax_return_id.in_(return_ids),
        models.Transaction: models.Transaction.tax_return_id.in_(return_ids),
        models.TransactionImport: models.TransactionImport.tax_return_id.in_(return_ids),
        models.AdvisorNote: models.AdvisorNote.tax_return_id.in_(return_ids),
        models.StaffAccess: models.StaffAccess.tax_return_id.in_(return_ids),
        models.Payment: models.Payment.tax_return_id.in_(return_ids),
        models.Refund: models.Refund.payment_id.in_(payment_ids),
        models.Thread: models.Thread.user_id == user_id,
        models.ReadState: models.ReadState.thread_id.in_(thread_ids),
        models.Message: models.Message.thread_id.in_(thread_ids),
        models.Attachment: models.Attachment.message_id.in_(message_ids),
    }


def list_exported_columns(model: type[Base]) -> list[Column[Any]]:
    columns = Base.metadata.tables[model.__tablename__].columns
    return [column for column in columns if not column.name.endswith(OMITTED_COLUMN_SUFFIXES)]


def select_staff(conditions: dict[type[Base], ColumnElement[bool]]) -> AnySelect:
    """The advisors and agents whose ids the rows hold, with only what the app shows of them."""
    user_ids = union(
        *(
            select(column).where(condition)
            for model, condition in conditions.items()
            for column in list_exported_columns(model)
            if any(key.target_fullname == "users.id" for key in column.foreign_keys)
        )
    )
    user = models.User
    return select(user.id, user.role, user.name).where(user.role != "filer", user.id.in_(user_ids))


def create_statements(user_id: UUID) -> dict[str, AnySelect]:
    """Return the query of each JSON file by its name."""
    conditions = create_row_conditions(user_id)
    statements: dict[str, AnySelect] = {"staff": select_staff(conditions)}
    for model, condition in conditions.items():
        columns = list_exported_columns(model)
        ordering = [column for column in columns if column.name == "created_at"] or model.__table__.primary_key
        statements[model.__tablename__] = select(*columns).where(condition).order_by(*ordering)
    return statements


def encode_rows(statement: AnySelect) -> Iterator[bytes]:
    """Yield a JSON array, one row at a time."""
    yield b"["
    for index, row in enumerate(db.session.execute(statement.execution_options(yield_per=BATCH_SIZE)).mappings()):
        values = {to_camel(name): value for name, value in row.items()}
        yield (b",\n" if index else b"\n") + to_json(values, indent=2, exclude_none=True)
    yield b"\n]\n"
