"""Anlage Unterhalt."""

from tests.elster.forms import list_form_problems, read_block, read_form
from tests.factories import create_couple_document, create_document

FATHER = {
    "label": "Emre Kaya",
    "isEligible": True,
    "residence": "germany",
    "paidCents": 4_000_00,
    "relationship": "Vater",
    "birthDate": "1955-01-20",
    "occupation": "Rentner, verwitwet",
    "address": "Ring 4, Köln",
    "householdSize": 1,
}
ADDRESS = {"street": "Heidestraße", "houseNumber": "17", "postalCode": "20095", "city": "Hamburg"}


def create_supporter(document=None, **supported):
    deductions = {"supportedPersons": {"a": FATHER | supported}}
    return (document or create_document()) | {"deductions": deductions, "address": ADDRESS}


def test_answers_every_required_question():
    assert read_form("ESt1A_U", create_supporter(monthCount=3, firstMonth=2)) == {
        "HH_unt_P/E0120101": "Ring 4, Köln",
        "HH_unt_P/E0120108": "1",
        "AW_U/U_Ztr/E0120109": "01.02-30.04",
        "AW_U/U_Ztr/E0120104": "01.02-30.04",
        "AW_U/U_Ztr/E0120103": "4000",
        "Ang_Unt_Pers/Allg/Persoenl/E0120201": "Emre Kaya",
        "Ang_Unt_Pers/Allg/Persoenl/E0120203": "20.01.1955",
        "Ang_Unt_Pers/Allg/Persoenl/E0120202": "Rentner, verwitwet",
        "Ang_Unt_Pers/Allg/Persoenl/E0120701": "Vater",
        "Ang_Unt_Pers/Allg/U_Berecht/E0122505": "2",
        "Ang_Unt_Pers/Allg/U_Berecht/E0122613": "2",
        "Ang_Unt_Pers/Allg/Verm_u_P/E0123105": "2",
        "Ang_Unt_Pers/Ek_Bez_u_P/Allg/E0123313": "2",
        "Ang_Unt_Pers/Weit_beitr_P/E0124801": "2",
    }


def test_declares_the_basic_allowance_for_a_member_of_the_household():
    document = create_supporter(residence="household", paidCents=None, address=None, incomeCents=3_000_00)
    values = read_form("ESt1A_U", document)
    assert (values["HH_unt_P/E0120101"], values["AW_U/U_Ztr/E0120103"]) == ("Heidestraße 17, 20095 Hamburg", "11784")


def test_declares_the_recipients_income_before_its_allowances():
    assert read_block("ESt1A_U", "Ang_Unt_Pers/Ek_Bez_u_P", create_supporter(benefitCents=500_90)) == {
        "Allg/E0123313": "1",
        "Soz_L_Ueb_B/E0123201": "01.01-31.12",
        "Soz_L_Ueb_B/E0123301": "500",
    }


def test_names_the_other_spouse_as_a_payer_in_an_individual_return():
    spouses = create_couple_document({}, {"firstName": "Max", "lastName": "Kaya"}, assessmentType="individual")
    document = create_supporter(spouses, healthInsuranceCents=600_00) | {"taxpayerShares": {"maintenancePercent": 75}}
    assert read_block("ESt1A_U", "Ang_Unt_Pers/Weit_beitr_P", document) == {
        "E0124801": "1",
        "Einz/E0120801": "Max Kaya, Heidestraße 17, 20095 Hamburg",
        "Einz/E0120803": "01.01-31.12",
        "Einz/E0120802": "1000",
        "Einz/E0120804": "150",
    }


def test_claims_nothing_for_an_ineligible_person():
    assert read_form("ESt1A_U", create_supporter(isEligible=False)) == {}


def test_blocks_months_of_support_after_december():
    problems = list_form_problems("ESt1A_U", create_supporter(monthCount=6, firstMonth=8))
    assert problems == [("supportAfterYearEnd", "deductions.supportedPersons.a.firstMonth")]


def test_lists_all_households_in_one_form_from_2025():
    document = create_supporter()
    document["deductions"]["supportedPersons"]["b"] = FATHER | {"paidCents": 1_000_00}
    values = read_form("ESt1A_U", document, 2025)
    assert values["Ang_HH_unt_P_Unt_Leist/AW_U/U_Ztr/E0120103"] == "4000"
    assert values["Ang_HH_unt_P_Unt_Leist[2]/AW_U/U_Ztr/E0120103"] == "1000"
