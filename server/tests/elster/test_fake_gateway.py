"""The fake gateway accepts every sample, and notices what ERiC would."""

import pytest

from erstatto.elster.envelope import Sender, create_xml
from erstatto.elster.field_table import load_fields
from erstatto_dev.elster_checks.rules import load_patterns
from erstatto_dev.elster_checks.validation import validate_filing
from erstatto_dev.fake_gateways import FakeFilingGateway
from tests.elster.samples import SAMPLES, list_sample_filings

SENDER = Sender("00000", "Erstatto GmbH", is_test=True)


def create_payloads(sample_name):
    year, filings = SAMPLES[sample_name].year, list_sample_filings(sample_name)
    return [create_xml(filing.root, year, filing.recipient, SENDER, "1") for filing in filings]


def validate_changed_filing(old_text, new_text):
    payload = next(payload for payload in create_payloads("freelancer") if old_text in payload)
    return validate_filing(payload.replace(old_text, new_text))


@pytest.mark.parametrize("name", SAMPLES)
def test_sample_is_accepted(name):
    assert {validate_filing(payload) for payload in create_payloads(name)} == {None}


def test_every_field_has_a_format():
    assert set(load_fields()) - set(load_patterns()) == set()


@pytest.mark.parametrize("amount", ["7290.00", "7.290,00", "7290", "07290,00", "-7290,00", ""])
def test_malformed_amount_is_rejected(amount):
    rejection = validate_changed_filing("<E0200301>7290,00<", f"<E0200301>{amount}<")
    assert rejection.field_paths == ("/N[1]/ArbL[1]/LStB_1_5_Sum[1]/E0200301[1]",)


def test_character_outside_the_character_set_is_rejected():
    rejection = validate_changed_filing("<E0100301>Erika<", "<E0100301>Ayşe<")
    assert rejection.field_paths == ("/ESt1A[1]/Allg[1]/A[1]/E0100301[1]",)


def test_missing_birth_date_is_rejected():
    rejection = validate_changed_filing("<E0100401>01.02.1990</E0100401>", "")
    assert rejection.field_paths == ("/ESt1A[1]/Allg[1]/A[1]/E0100401[1]",)


def test_wage_without_tax_class_is_rejected():
    rejection = validate_changed_filing("<E0200002>1</E0200002>", "")
    assert rejection.field_paths == ("/N[1]/ArbL[1]/LStB_1_5_Sum[1]/E0200002[1]",)


def test_wrong_wage_total_is_rejected():
    rejection = validate_changed_filing("<E0200201>52000<", "<E0200201>51000<")
    assert rejection.field_paths == ("/N[1]/ArbL[1]/LStB_1_5_Sum[1]/E0200201[1]",)


def test_wrong_expense_total_is_rejected():
    rejection = validate_changed_filing("<E6003901>240,00<", "<E6003901>240,01<")
    assert rejection.field_paths == ("/EUER[1]/BAus[1]/Summe_BAus[1]/E6005301[1]",)


def test_namespace_of_another_year_is_a_schema_error():
    assert validate_changed_filing("e10/v2026", "e10/v2025").error_code == "610301200"


def test_unescaped_ampersand_is_a_parse_error():
    assert validate_changed_filing("Mustermann", "Muster & Mann").error_code == "610301006"


def test_gateway_rejects_invalid_payload_although_set_to_accept():
    assert FakeFilingGateway().send_filing("1", "{}").error_code == "610301006"
