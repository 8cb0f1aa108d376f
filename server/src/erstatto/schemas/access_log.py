from datetime import datetime

from pydantic import RootModel

from erstatto.models.accounts import Role
from erstatto.models.staff_accesses import StaffAction
from erstatto.tax.camel_model import CamelModel


class AccessLogEntry(CamelModel):
    name: str | None
    role: Role
    action: StaffAction
    reason: str | None
    request_count: int
    occurred_at: datetime


class AccessLog(RootModel[list[AccessLogEntry]]):
    pass
