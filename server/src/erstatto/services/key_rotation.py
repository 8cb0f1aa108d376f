"""Encrypts every stored value with the first key. Each step is atomic, so a run can be ended and started again."""

from collections import Counter
from collections.abc import Iterator, Sequence
from typing import Any, Literal

from cryptography.fernet import InvalidToken
from sqlalchemy import Column, ColumnElement, LargeBinary, select, tuple_, type_coerce, update

from erstatto.core.column_types import Encrypted, EncryptedBytes
from erstatto.core.database import Base, db
from erstatto.core.dependencies import get_current_time, get_dependencies

BATCH_SIZE = 100

Outcome = Literal["current", "rotated", "unreadable"]


def list_columns() -> list[Column[Any]]:
    return [column for table in Base.metadata.tables.values() for column in table.columns]


def iterate_values(column: Column[Any], value: ColumnElement[Any]) -> Iterator[Sequence[Any]]:
    """Yield (value, *primary key) of the rows in which column is set. No transaction stays open between batches."""
    key_columns = list(column.table.primary_key)
    statement = select(value, *key_columns).where(column.is_not(None)).order_by(*key_columns).limit(BATCH_SIZE)
    rows = db.session.execute(statement).all()
    while rows:
        db.session.commit()
        yield from rows
        rows = db.session.execute(statement.where(tuple_(*key_columns) > tuple(rows[-1][1:]))).all()


def rotate_value(column: Column[Any], ciphertext: bytes, primary_key: list[Any]) -> Outcome:
    cipher = get_dependencies().cipher
    if cipher.is_current(ciphertext):
        return "current"
    try:
        new_ciphertext = cipher.rotate(ciphertext)
    except InvalidToken:
        return "unreadable"
    # If a request has written the value since it was read, nothing matches, and that value has the first key already.
    db.session.execute(
        update(column.table)
        .where(tuple_(*column.table.primary_key) == tuple(primary_key), type_coerce(column, LargeBinary) == ciphertext)
        .values({column: type_coerce(new_ciphertext, LargeBinary)})
    )
    db.session.commit()  # With one row lock at a time, this cannot deadlock with a request.
    return "rotated"


def rotate_column(column: Column[Any]) -> Counter[Outcome]:
    rows = iterate_values(column, type_coerce(column, LargeBinary))
    return Counter(rotate_value(column, ciphertext, primary_key) for ciphertext, *primary_key in rows)


def has_row(key_column: Column[str], storage_key: str) -> bool:
    is_found = db.session.scalar(select(key_column).where(key_column == storage_key)) is not None
    db.session.commit()
    return is_found


def rotate_object(key_column: Column[str], storage_key: str) -> Outcome:
    storage = get_dependencies().storage
    try:
        is_rotated = storage.rotate_object(storage_key, get_current_time())
    except (FileNotFoundError, InvalidToken):
        return "unreadable" if has_row(key_column, storage_key) else "current"
    if is_rotated and not has_row(key_column, storage_key):
        storage.delete_object(storage_key)  # The rotation has brought back what a request deleted meanwhile.
    return "rotated" if is_rotated else "current"


def rotate_objects(key_column: Column[str]) -> Counter[Outcome]:
    return Counter(rotate_object(key_column, storage_key) for storage_key, *_ in iterate_values(key_column, key_column))


def rotate_keys() -> Iterator[tuple[str, Counter[Outcome]]]:
    """Yield the outcomes of each encrypted column, and of the objects that each storage_key column names."""
    for column in list_columns():
        if isinstance(column.type, Encrypted | EncryptedBytes):
            yield str(column), rotate_column(column)
        elif column.name == "storage_key":
            yield f"objects of {column.table}", rotate_objects(column)
