import re
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, PastDate, RootModel

from erstatto.core.mail import Language
from erstatto.models.accounts import Profile, Role
from erstatto.tax.answers.value_types import Text
from erstatto.tax.camel_model import CamelModel

CODE_LENGTH = 8
MAX_RETURN_COUNT = 100
MIN_BIRTH_DATE = date(1900, 1, 1)


def validate_code(text: str) -> str:
    digits = re.sub(r"[\s-]", "", text)
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", digits):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return digits


def validate_birth_date(birth_date: date) -> date:
    if birth_date < MIN_BIRTH_DATE:
        raise ValueError(f"the date is before MIN_BIRTH_DATE={MIN_BIRTH_DATE}")
    return birth_date


BirthDate = Annotated[PastDate, AfterValidator(validate_birth_date)]
PersonName = Annotated[Text, Field(pattern=r"^[^\x00-\x1f\x7f]*$")]
Code = Annotated[str, Field(max_length=40), AfterValidator(validate_code)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=200)]
NewPassword = Annotated[Password, Field(min_length=8)]


class EmailRequest(CamelModel):
    email: Email


class CodeRequest(CamelModel):
    code: Code


class SessionRequest(EmailRequest):
    device_name: Text | None = None


class SignupRequest(SessionRequest):
    password: NewPassword
    # The date of the terms that the app shows. Older apps omit it.
    terms_version: date | None = None


class StaffAccount(EmailRequest):
    password: NewPassword
    role: Literal["advisor", "agent"]
    name: Text


class LoginRequest(SessionRequest):
    password: Password


class ResetPasswordRequest(SessionRequest):
    code: Code
    password: NewPassword


class ChangePasswordRequest(CamelModel):
    current_password: Password
    new_password: NewPassword


class EmailChangeRequest(EmailRequest):
    password: Password


class UpdateProfileRequest(Profile):
    """An omitted field stays, and null clears it."""

    # Stricter than Profile, which must load whatever is stored.
    first_name: PersonName | None = None
    last_name: PersonName | None = None
    birth_date: BirthDate | None = None
    # The returns whose differing answers are replaced. The other editable returns get only what they lack.
    overwritten_return_ids: Annotated[list[UUID], Field(max_length=MAX_RETURN_COUNT)] | None = None


class LanguageRequest(CamelModel):
    language: Language


class UserResponse(CamelModel):
    id: UUID
    role: Role
    email: str
    name: str | None
    first_name: str | None
    last_name: str | None
    birth_date: date | None
    tax_id: str | None
    iban: str | None
    created_at: datetime
    deletion_requested_at: datetime | None


class SessionResponse(CamelModel):
    token: str
    user: UserResponse


class DeviceResponse(CamelModel):
    """One session."""

    id: UUID
    name: str | None
    signed_in_at: datetime
    last_used_at: datetime | None
    is_current: bool


class DeviceList(RootModel[list[DeviceResponse]]):
    pass
