from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from erstatto.core.mail import Language
from erstatto.models.accounts import Role
from erstatto.tax.answers.value_types import Text
from erstatto.tax.camel_model import CamelModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=200)]
NewPassword = Annotated[Password, Field(min_length=8)]


class SignupRequest(CamelModel):
    email: Email
    password: NewPassword


class StaffAccount(SignupRequest):
    role: Literal["advisor", "agent"]
    name: Text


class LoginRequest(CamelModel):
    email: Email
    password: Password


class LanguageRequest(CamelModel):
    language: Language


class UserResponse(CamelModel):
    id: UUID
    role: Role
    email: str
    name: str | None
    created_at: datetime


class SessionResponse(CamelModel):
    token: str
    user: UserResponse
