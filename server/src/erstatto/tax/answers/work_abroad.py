"""What Anlage N-AUS asks about the work behind a tax-free wage. None of it affects the estimate."""

from datetime import date
from typing import Literal

from pydantic import StrictBool

from erstatto.tax.answers.value_types import DayCount, ShortText, Text
from erstatto.tax.camel_model import CamelModel


class AddressAbroad(CamelModel):
    """An address in the country of the work."""

    street: Text | None = None
    postcode: ShortText | None = None
    city: Text | None = None


class HostCompany(AddressAbroad):
    name: Text | None = None


class EmployerAddress(AddressAbroad):
    country: Text | None = None


class WorkAbroad(CamelModel):
    activity: Text | None = None
    first_date: date | None = None
    last_date: date | None = None
    stay_day_count: DayCount | None = None
    # Why the other country may tax a stay of at most 183 days.
    arrangement: Literal["foreignEmployer", "branch", "affiliate", "hiredOut", "workContract"] | None = None
    host: HostCompany | None = None
    employer: EmployerAddress | None = None
    has_residence: StrictBool | None = None
    residence: AddressAbroad | None = None
    is_center_of_life: StrictBool | None = None


class Secondment(WorkAbroad):
    """The work behind line 16 of a wage statement. The decree (16b) needs industry and project."""

    country: Text | None = None
    industry: Text | None = None
    project: Text | None = None


class ForeignJob(WorkAbroad):
    """Work that is on no German wage statement."""

    employer_name: Text | None = None
