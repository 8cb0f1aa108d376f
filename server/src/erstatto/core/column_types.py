from datetime import UTC, datetime
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import DateTime, Dialect, LargeBinary, TypeDecorator

from erstatto.core.dependencies import get_dependencies


class Encrypted(TypeDecorator[Any]):
    """Stores a value of value_type as encrypted JSON. Changes in place are not tracked: assign a new value."""

    impl = LargeBinary
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        return get_dependencies().cipher.encrypt(self._adapter.dump_json(value, exclude_defaults=True))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Any:
        if value is None:
            return None
        return self._adapter.validate_json(get_dependencies().cipher.decrypt(value))


class EncryptedBytes(TypeDecorator[bytes]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_dependencies().cipher.encrypt(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_dependencies().cipher.decrypt(value)


class UtcDateTime(TypeDecorator[datetime]):
    """Stores UTC without an offset and returns aware values, whatever the connection's time zone is."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)
