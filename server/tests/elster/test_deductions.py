"""Anlagen Sonderausgaben, Außergewöhnliche Belastungen and Haushaltsnahe Aufwendungen."""

import pytest

from tests.elster.forms import list_form_problems, read_block, read_form
from tests.factories import create_couple_document, create_document, create_items

MOTHER = {
    "label": "Ida Mustermann",
    "carerCount": 2,
    "careLevel": "three",
    "livesInGermany": True,
    "relationship": "Mutter",
    "birthDate": "1948-06-01",
    "address": "Ring 4, Köln",
}


def create_individual_spouses(deductions, **shares):
    document = create_couple_document({}, {}, assessmentType="individual")
    return document | {"deductions": deductions, "taxpayerShares": shares}


def test_adds_up_the_church_tax_paid_without_that_on_capital_income():
    document = create_document(
        {"churchTaxCents": 600_20},
        churchTaxArrearsCents=40_00,
        churchTaxRefundCents=80_90,
        capital={"withheldChurchTaxCents": 25_00},
    ) | {"advanceTaxPayments": {"churchTaxCents": 100_00}}
    assert read_block("SA", "KiSt", document) == {"Gezahlt/Sum/E0107601": "741", "Erstattet/E0107602": "80"}


def test_declares_a_spouses_share_of_the_donations():
    document = create_individual_spouses({"donationCents": 300_00, "partyDonationCents": 100_00}, donationPercent=25)
    assert read_block("SA", "Zuw/Sp_MB", document, return_index=1) == {
        "Foerd_st_beg_Zw_Inl/Sum_Best/E0108105": "225",
        "Polit_P/Sum_Best/E0108701": "75",
    }


def test_declares_a_first_degree_before_its_cap():
    education = {"stage": "first", "label": "Bachelor", "feeCents": 7_000_00, "homeDayCount": 10}
    assert read_block("SA", "AW_eig_BAusb", create_document(education=education)) == {
        "Person": "PersonA",
        "Einz/E0108201": "Bachelor: Gebühren",
        "Einz/E0108002": "7000",
        "Einz[2]/E0108201": "Bachelor: Tagespauschale für 10 Tage zu Hause",
        "Einz[2]/E0108002": "60",
        "Sum/E0108202": "7060",
    }


def test_declares_a_disability_with_the_travel_allowance():
    assert read_form("AgB", create_document(disabilityDegree=70, disabilityMarks=["walking"])) == {
        "Beh/Person": "PersonA",
        "Beh/Ausw_Rentb_Besch/E0109708": "70",
        "Beh/Geh_Steh_Blind_Hilfl/E0109707": "1",
        "Beh_Fk_Pausch/Person": "PersonA",
        "Beh_Fk_Pausch/E0161706": "1",
    }


@pytest.mark.parametrize(("degree", "expected"), [(10, {}), (33, {"E0109708": "30"})])
def test_sends_only_a_degree_that_elster_accepts(degree, expected):
    assert read_block("AgB", "Beh/Ausw_Rentb_Besch", create_document(disabilityDegree=degree)) == expected


def test_sends_a_refund_of_zero_beside_medical_costs():
    document = create_document() | {"deductions": {"medicalCents": 1_200_10}}
    assert read_block("AgB", "And_Aufw/Krankh/Sum", document) == {"E0161304": "1201", "E0161305": "0"}


def test_describes_the_person_cared_for():
    assert read_block("AgB", "Pflege_PB/Einz", create_document() | {"deductions": {"caredPersons": {"a": MOTHER}}}) == {
        "E0106507": "1",
        "E0106603": "1",
        "E0110601": "Ida Mustermann, Ring 4, Köln, geboren am 01.06.1948, Mutter",
        "E0161607": "1",
        "E0161606": "3",
    }


def test_omits_the_residence_of_the_person_cared_for_in_2023():
    document = create_document() | {"deductions": {"caredPersons": {"a": MOTHER}}}
    assert "E0161607" not in read_block("AgB", "Pflege_PB/Einz", document, 2023)


def test_counts_the_other_spouse_as_a_further_carer_in_an_individual_return():
    document = create_individual_spouses({"caredPersons": {"a": MOTHER}}, carePercent=50)
    assert read_form("AgB", document)["Pflege_PB/Einz/E0106603"] == "2"


def test_claims_no_care_allowance_for_the_spouse_who_did_not_care():
    document = create_individual_spouses({"caredPersons": {"a": MOTHER}}, carePercent=100)
    assert read_form("AgB", document, return_index=1) == {}


def test_blocks_a_sixth_person_cared_for():
    document = create_document() | {"deductions": {"caredPersons": create_items(*[MOTHER] * 6)}}
    assert list_form_problems("AgB", document) == [("tooManyPeople", "deductions.caredPersons")]


def test_declares_craftsmen_before_the_cap():
    assert read_form("HA_35a", create_document() | {"deductions": {"craftsmanLaborCents": 9_000_10}}) == {
        "St_Erm/Handw_L/Einz/E0111217": "Handwerkerleistungen",
        "St_Erm/Handw_L/Einz/E0111214": "9001",
        "St_Erm/Handw_L/Sum/E0111215": "9001",
    }


@pytest.mark.parametrize(("percent", "expected"), [(50, {}), (80, {"Alleinst_EVEG_Auft_Proz/E0107704": "80"})])
def test_applies_for_an_unequal_share_of_the_cap(percent, expected):
    document = create_individual_spouses({"householdServiceCents": 1_000_00}, householdServicePercent=percent)
    assert read_block("HA_35a", "St_Erm/Alleinst_EVEG_Auft", document) == expected
