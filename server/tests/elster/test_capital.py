"""Anlage KAP and Anlage KAP-INV."""

import pytest

from tests.elster.forms import list_form_problems, list_forms, read_block, read_form, read_values
from tests.factories import create_couple_document, create_document, create_items

BANK = {"incomeCents": 3_000_90, "usedAllowanceCents": 1_000_00, "withheldTaxCents": 500_23, "withheldSoliCents": 27_51}


def test_declares_a_certificate_and_applies_for_both_reviews():
    assert read_form("KAP", create_document(capital=BANK | {"shareGainCents": 800_50, "shareLossCents": 99_10})) == {
        "Person": "PersonA",
        "Ant/E1900401": "1",
        "Ant/E1900501": "1",
        "KapErt_inl_StAbz/Betr_lt_StBesch/E1900701": "3000",
        "KapErt_inl_StAbz/Betr_lt_StBesch/E1900901": "800",
        "KapErt_inl_StAbz/Betr_lt_StBesch/E1901301": "100",
        "Sp_PB/E1901401": "1000",
        "St_Abz_Betr_Inl_u_Inv_Ert/E1904701": "500,23",
        "St_Abz_Betr_Inl_u_Inv_Ert/E1904901": "27,51",
    }


def test_sends_an_unused_allowance_and_no_withholding_as_zero():
    values = read_form("KAP", create_document(capital={"incomeCents": 200_00}))
    assert (values["Sp_PB/E1901401"], values["St_Abz_Betr_Inl_u_Inv_Ert/E1904701"]) == ("0", "0,00")


def test_reports_an_allowance_with_more_digits_than_its_field():
    bank = {"incomeCents": 12_000_00, "usedAllowanceCents": 10_000_00}
    document = create_document(capital=bank | {"certificates": create_items(bank)})
    assert list_form_problems("KAP", document) == [("amountTooLarge", "taxpayer.capital.certificates")]


@pytest.mark.parametrize(
    ("religion", "church_tax_cents", "expected"), [("catholic", 0, "1"), ("catholic", 45_00, None), ("none", 0, None)]
)
def test_declares_that_a_bank_withheld_no_church_tax_from_a_member(religion, church_tax_cents, expected):
    document = create_document(religion=religion, capital=BANK | {"withheldChurchTaxCents": church_tax_cents})
    assert read_form("KAP", document).get("KiSt_Pfl/E1900601") == expected


def test_applies_for_the_personal_rate_for_a_spouse_without_capital_income():
    forms = list_forms("KAP", create_couple_document({"capital": BANK}, {}))
    assert read_values(forms[1]) == {"Person": "PersonB", "Ant/E1900401": "1"}


def test_omits_the_form_from_the_individual_return_of_a_spouse_without_capital_income():
    document = create_couple_document({"capital": BANK}, {}, assessmentType="individual")
    assert read_form("KAP", document, return_index=1) == {}


def test_declares_broker_income_net_of_the_losses_that_it_lists():
    broker = {"interestCents": 100_00, "shareGainCents": 900_00, "shareLossCents": 1_200_00, "otherLossCents": 50_00}
    assert read_block("KAP", "KapErt_kein_inl_StAbz", create_document(capital={"broker": broker})) == {
        "E1901702": "-250",
        "E1901701": "900",
        "E1901802": "50",
        "E1901903": "1200",
    }


def test_claims_foreign_dividend_tax_up_to_the_treaty_rate():
    document = create_document(capital={"broker": {"dividendCents": 1_000_00, "dividendTaxCents": 350_00}})
    assert read_block("KAP", "St_Abz_Betr_Inl_u_Inv_Ert", document) == {"E1905101": "150,00"}


def test_sums_funds_by_type_before_the_partial_exemption():
    equity = {"fundType": "equity", "distributionCents": 100_00}
    mixed = {"fundType": "mixed", "proceedsCents": 4_000_00, "costCents": 4_500_00, "taxedAdvanceCents": 20_00}
    assert read_form("KAP_I", create_document(capital={"funds": create_items(equity, equity, mixed)})) == {
        "Person": "PersonA",
        "Lfd_Ert_Inv_Ant_o_inl_StAbz/Ausschuett_P2_Abs11_InvStG/E1940401": "200",
        "G_u_V_Verae_InvAnt_o_inl_StAbz/E1941201": "-520",
    }


def test_declares_the_advance_lump_sum():
    fund = {"fundType": "other", "previousStartValueCents": 10_000_00, "previousEndValueCents": 12_000_00}
    values = read_form("KAP_I", create_document(capital={"funds": create_items(fund)}))
    # 10,000 euros x 2.55% x 70%
    assert values["Lfd_Ert_Inv_Ant_o_inl_StAbz/Vorabpausch_P18_InvStG/E1941302"] == "178"


def test_applies_for_the_personal_rate_with_funds_alone():
    document = create_document(capital={"funds": create_items({"distributionCents": 100_00})})
    assert read_form("KAP", document) == {"Person": "PersonA", "Ant/E1900401": "1"}
