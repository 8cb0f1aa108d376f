from datetime import date, datetime
from typing import Literal

from pydantic import Field

from erstatto.schemas.accounts import Password
from erstatto.tax.camel_model import CamelModel


class ExportResponse(CamelModel):
    state: Literal["none", "preparing", "ready", "failed"]
    size_bytes: int | None = Field(description="Null unless state is ready.")
    expires_at: datetime | None = Field(description="Null unless state is ready.")


class DeleteAccountRequest(CamelModel):
    password: Password


class DeletionSchedule(CamelModel):
    erasure_at: datetime = Field(description="The request can be cancelled until then.")
    latest_erasure_at: datetime = Field(description="The erasure waits for open filings and payments until then.")


class DeletionResponse(CamelModel):
    schedule: DeletionSchedule | None = Field(description="Null unless the deletion is requested.")


class KeptRecords(CamelModel):
    kind: Literal["filing", "invoice", "balance"]
    tax_year: int | None
    balance_cents: int | None
    kept_until: date
    record_count: int


class DeletionSummary(CamelModel):
    schedule: DeletionSchedule = Field(description="That of the pending request, or of one made now.")
    tax_years: list[int]
    document_count: int
    transaction_count: int
    message_count: int
    refund_cents: int = Field(description="What was paid for returns that are not filed.")
    kept_records: list[KeptRecords]
