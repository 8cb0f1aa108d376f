from collections.abc import Callable
from typing import Annotated

from pydantic import EmailStr, Field, HttpUrl, ImportString, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from erstatto.core.gateways import FilingGateway, PaymentGateway


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    # The error for a missing variable would quote the others.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    # The most connections that one production process opens. An API process needs one per thread.
    database_pool_size: Annotated[int, Field(ge=1)] = 4
    # Fernet keys, separated by commas. The first one encrypts, and all of them decrypt.
    encryption_keys: Annotated[list[SecretStr], NoDecode, Field(min_length=1)]
    # HMAC key of the look-up columns. Changing it makes existing accounts unreachable.
    lookup_key: Annotated[SecretStr, Field(min_length=32)]
    broker_url: str
    rate_limit_storage_url: str
    # The Redis server that carries socket events between processes. None suits a single process only.
    socket_queue_url: Annotated[str, Field(min_length=1)] | None
    mail_server: str
    mail_port: int = 587
    # STARTTLS, with a verified certificate.
    mail_use_tls: bool = True
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_sender: EmailStr
    # The address of this server as users reach it, for the links in mails.
    public_url: HttpUrl
    # The directory or fsspec URL of the encrypted files. It must belong to this database alone.
    storage_url: Annotated[str, Field(min_length=1)]
    # Printed on invoices. The app shows support_email on Welcome.
    operator_name: str
    operator_address: str
    operator_vat_id: str
    support_email: EmailStr
    # Shown in the imprint and the privacy notice unless they are empty.
    operator_representatives: str = ""
    operator_register_entry: str = ""
    operator_phone: str = ""
    operator_professional_details: str = ""
    operator_privacy_officer: str = ""
    operator_processors: str = ""
    # The HerstellerID that ELSTER has issued to the operator.
    elster_manufacturer_id: Annotated[str, Field(pattern=r"^[0-9]{5}$")]
    # Marks every filing as a test, which the tax administration discards.
    elster_is_test: bool = False
    trusted_proxy_count: int = 0
    recovery_interval_seconds: float = 60

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def split_keys(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value


class GatewaySettings(BaseSettings):
    """Import paths (package.module:name) of callables that take no argument and return a gateway."""

    payment_gateway: ImportString[Callable[[], PaymentGateway]]
    filing_gateway: ImportString[Callable[[], FilingGateway]]
