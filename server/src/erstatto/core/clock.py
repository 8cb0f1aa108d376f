from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]

TAX_TIME_ZONE = ZoneInfo("Europe/Berlin")


def get_system_time() -> datetime:
    return datetime.now(UTC)


def convert_to_tax_date(time: datetime) -> date:
    return time.astimezone(TAX_TIME_ZONE).date()
