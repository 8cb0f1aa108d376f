import json

import pytest

from erstatto.tax.identifiers import validate_iban, validate_tax_id
from tests.factories import CASES_DIRECTORY

CASES = json.loads((CASES_DIRECTORY / "identifiers.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize("value", CASES["validTaxIds"])
def test_valid_tax_id_is_compacted(value):
    assert validate_tax_id(value) == value.replace(" ", "")


@pytest.mark.parametrize("value", CASES["invalidTaxIds"])
def test_invalid_tax_id_is_refused(value):
    with pytest.raises(ValueError, match="tax_id"):
        validate_tax_id(value)


@pytest.mark.parametrize("value", CASES["validIbans"])
def test_valid_iban_is_compacted(value):
    assert validate_iban(value) == value.replace(" ", "").upper()


@pytest.mark.parametrize("value", CASES["invalidIbans"])
def test_invalid_iban_is_refused(value):
    with pytest.raises(ValueError, match="iban"):
        validate_iban(value)
