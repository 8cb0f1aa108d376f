"""The account for the refund."""

from erstatto.interview.builders import (
    IS_MARRIED,
    create_field,
    create_page,
    exclude_option,
    require_prefix,
)
from erstatto.interview.catalog_model import Alternative, Entry

HAS_ACCOUNT = exclude_option("bankAccount.hasAccount", False)

BANK_ACCOUNT_ENTRIES: list[Entry] = [
    create_page("hasAccount", create_field("bankAccount.hasAccount", "boolean", is_optional=True)),
    create_page(
        "iban",
        create_field("bankAccount.iban", "iban"),
        when=[HAS_ACCOUNT],
        alternative=Alternative(path="bankAccount.hasAccount", value=False),
    ),
    # ELSTER requires the BIC for these SEPA countries only.
    create_page(
        "bic", create_field("bankAccount.bic", "text"), when=[require_prefix("bankAccount.iban", "CH", "MC", "SM")]
    ),
    create_page("accountHolder", create_field("bankAccount.holder", "choice"), when=[HAS_ACCOUNT, IS_MARRIED]),
]
