"""Validated identifier types. Both accept spaces and are stored in compact form."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field
from stdnum import iban
from stdnum.de import idnr


def validate_tax_id(value: str) -> str:
    """Steuer-Identifikationsnummer, § 139b AO. stdnum lacks the rule against three adjacent equal digits."""
    tax_id = idnr.compact(value)
    if not idnr.is_valid(tax_id) or re.search(r"(\d)\1\1", tax_id[:10]):
        raise ValueError("tax_id fails the length, digit distribution or check digit rule")
    return tax_id


def validate_iban(value: str) -> str:
    """ISO 13616 allows check digits 02 to 98 only, although 00, 01 and 99 can pass mod 97."""
    compact_iban = iban.compact(value)
    if not iban.is_valid(compact_iban, check_country=False) or compact_iban[2:4] in ("00", "01", "99"):
        raise ValueError("iban fails the country format or the mod-97 check")
    return compact_iban


TaxId = Annotated[str, Field(max_length=30), AfterValidator(validate_tax_id)]
Iban = Annotated[str, Field(max_length=50), AfterValidator(validate_iban)]
