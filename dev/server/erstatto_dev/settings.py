import base64
import os

from pydantic import HttpUrl, SecretStr

from erstatto.settings import Settings

# Public values: they protect nothing and must never be used in production.
ENCRYPTION_KEY = base64.urlsafe_b64encode(b"development-only-encryption-key!").decode()
LOOKUP_KEY = "development-only-lookup-key-0123456789"
IN_MEMORY_STORAGE_URL = "memory://erstatto"


def create_dev_settings(database_url: str, storage_url: str = IN_MEMORY_STORAGE_URL) -> Settings:
    return Settings(
        database_url=database_url,
        encryption_keys=[SecretStr(ENCRYPTION_KEY)],
        lookup_key=SecretStr(LOOKUP_KEY),
        broker_url="memory://",
        rate_limit_storage_url="memory://",
        socket_queue_url=None,
        mail_server="localhost",
        mail_sender="erstatto@example.org",
        public_url=HttpUrl(os.environ.get("PUBLIC_URL", "http://localhost:8000")),
        storage_url=storage_url,
        operator_name="Musterfirma GmbH",
        operator_address="Musterstraße 1, 10115 Berlin",
        operator_vat_id="DE123456789",
        operator_representatives="Erika Musterfrau, Max Mustermann",
        operator_register_entry="Amtsgericht Charlottenburg, HRB 000000",
        operator_phone="+49 30 23125000",
        operator_privacy_officer="datenschutz@example.org",
        support_email="support@example.org",
        elster_manufacturer_id="00000",
        elster_is_test=True,
        recovery_interval_seconds=3,
    )
