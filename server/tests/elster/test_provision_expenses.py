"""Anlage Vorsorgeaufwand."""

from tests.elster.forms import list_form_problems, read_block, read_form
from tests.factories import create_couple_document, create_document

PAYROLL = {
    "grossWageCents": 52_000_00,
    "pensionEmployerCents": 4_836_60,
    "pensionEmployeeCents": 4_836_60,
    "healthInsuranceCents": 4_550_01,
    "careInsuranceCents": 1_248_00,
    "unemploymentInsuranceCents": 676_50,
}
PRIVATE = {"healthInsuranceType": "private", "basicHealthCents": 6_000_10, "careCents": 700_00}


def test_rounds_payroll_contributions_up_and_the_employers_share_down():
    assert read_form("VOR", create_document(PAYROLL)) == {
        "AVor/Person": "PersonA",
        "AVor/E2000401": "4837",
        "AVor/E2000801": "4836",
        "Beitr_g_KV_PV_Inl/Person": "PersonA",
        "Beitr_g_KV_PV_Inl/AN/E2001203": "4551",
        "Beitr_g_KV_PV_Inl/AN/E2001505": "1248",
        "Weit_Sons_VorAW/Pers/Person": "PersonA",
        "Weit_Sons_VorAW/Pers/E2004403": "677",
    }


def test_omits_the_form_without_contributions():
    assert read_form("VOR", create_document()) == {}


def test_sends_an_employee_share_of_zero_beside_the_employers():
    assert read_form("VOR", create_document({"pensionEmployerCents": 300_00}))["AVor/E2000401"] == "0"


def test_declares_self_paid_statutory_premiums_with_their_sick_pay_part():
    insurance = {
        "healthInsuranceType": "statutoryWithSickPay",
        "basicHealthCents": 5_000_00,
        "healthRefundCents": 99_90,
    }
    assert read_block("VOR", "Beitr_g_KV_PV_Inl/And_Pers", create_document(insurance=insurance)) == {
        "E2001805": "5000",
        "E2002005": "5000",
        "E2002105": "0",
        "E2002207": "99",
        "E2002302": "99",
    }


def test_declares_private_premiums_before_the_subsidy():
    values = read_form("VOR", create_document({"privateHealthSubsidyCents": 3_000_90}, insurance=PRIVATE))
    assert values == {
        "Beitr_p_KV_PV_Inl/Person": "PersonA",
        "Beitr_p_KV_PV_Inl/E2003104": "6001",
        "Beitr_p_KV_PV_Inl/E2003202": "700",
        "Stfr_AG_Zusch/Person": "PersonA",
        "Stfr_AG_Zusch/E2003807": "3000",
        "Stfr_AG_Zusch/E2003907": "0",
    }


def test_blocks_a_subsidy_without_its_premium():
    document = create_document(PAYROLL | {"privateHealthSubsidyCents": 3_000_00})
    assert list_form_problems("VOR", document) == [("subsidyWithoutPremium", "taxpayer.insurance.healthInsuranceType")]


def test_claims_the_higher_cap_without_any_subsidy():
    assert read_block("VOR", "Erg_Ang", create_document(insurance=PRIVATE)) == {"Person": "PersonA", "E2001001": "2"}


def test_declares_a_civil_servant_with_a_pension_entitlement():
    assert read_block("VOR", "Erg_Ang", create_document({"isCivilServant": True}, insurance=PRIVATE)) == {
        "Person": "PersonA",
        "Keine_RV_Pfl/E2002201": "1",
        "Keine_RV_Pfl/E2002401": "1",
    }


def test_adds_up_the_rounded_other_insurance_of_spouses():
    document = create_couple_document(
        {"insurance": {"otherInsuranceCents": 80_40}}, {"insurance": {"otherInsuranceCents": 120_40}}
    )
    assert read_block("VOR", "Weit_Sons_VorAW/A_B_LP/U_HP_Ris_Vers", document)["Sum/E2001803"] == "202"


def test_makes_the_spouse_person_a_of_an_individual_return():
    document = create_couple_document({}, {"insurance": {"basicPensionCents": 2_400_00}}, assessmentType="individual")
    assert read_form("VOR", document, return_index=1) == {"AVor/Person": "PersonA", "AVor/E2000701": "2400"}


def test_puts_contributions_to_a_professional_scheme_into_their_own_field():
    insurance = {"voluntaryPensionCents": 6_000_00, "voluntaryPensionScheme": "professional"}
    assert read_block("VOR", "AVor", create_document(insurance=insurance)) == {"Person": "PersonA", "E2000501": "6000"}


def test_blocks_care_insurance_of_five_digits():
    document = create_document(PAYROLL | {"careInsuranceCents": 10_000_00})
    assert list_form_problems("VOR", document) == [("amountTooLarge", "taxpayer.employments")]
