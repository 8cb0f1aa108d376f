"""Anlagen AV, Sonstiges, WA-ESt and Mobilitätsprämie."""

from tests.elster.forms import list_form_problems, read_block, read_form
from tests.factories import create_couple_document, create_document, create_earner

DIRECT = {"eligibility": "direct", "contributionCents": 900_00, "previousPayCents": 48_000_50}
INDIRECT = {"eligibility": "indirect", "contributionCents": 60_00}
CHILD = {"birthDate": "2017-03-10", "relationship": "own"}
LONG_COMMUTE = {"a": {"distanceKm": 50, "dayCount": 150, "usesCar": True}}


def test_declares_the_previous_pay_of_a_riester_saver():
    assert read_form("AV", create_document(riester=DIRECT)) == {
        "Ber_Grundl/Person": "PersonA",
        "Ber_Grundl/Begue_unmitt/E2003901": "1",
        "Ber_Grundl/Begue_unmitt/E2004001": "48000",
    }


def test_declares_a_spouse_who_is_eligible_indirectly():
    document = create_couple_document({"riester": DIRECT}, {"riester": INDIRECT})
    assert read_block("AV", "Ber_Grundl[2]", document) == {"Person": "PersonB", "Begue_mitt/E2004901": "2"}


def test_omits_an_indirect_contract_without_a_directly_eligible_spouse():
    assert read_form("AV", create_document(riester=INDIRECT)) == {}


def test_assigns_the_children_of_married_parents_in_schema_order():
    contract = {"riester": DIRECT | {"youngerChildCount": 1}}
    children = dict.fromkeys("abc", CHILD | {"parentage": "both"})
    document = create_couple_document(contract, {"riester": DIRECT | {"youngerChildCount": 2}}) | {"children": children}
    values = read_block("AV", "Ang_Kinder/Elt_Verh/Geb_n_2007", document)
    assert list(values.items()) == [("E2002104", "2"), ("E2002205", "1")]


def test_assigns_the_child_of_a_single_parent():
    document = create_document(riester=DIRECT | {"youngerChildCount": 1}) | {"children": {"a": CHILD}}
    assert read_block("AV", "Ang_Kinder", document) == {"And_KiG_Berecht/Geb_n_2007/E2005102": "1"}


def test_blocks_more_riester_children_than_the_return_has():
    document = create_document(riester=DIRECT | {"youngerChildCount": 1})
    assert list_form_problems("AV", document) == [("tooManyRiesterChildren", "taxpayer.riester.youngerChildCount")]


def test_declares_a_carried_loss():
    assert read_form("Sonst", create_document(carriedLosses={"generalCents": 2_000_00})) == {
        "Verl_Abz/Vortrag/Person": "PersonA",
        "Verl_Abz/Vortrag/E0190701": "1",
    }


def test_waives_the_carry_back_of_a_loss():
    document = create_document({"grossWageCents": 1_000_00}, {"waivesLossCarryBack": True}, commutes=LONG_COMMUTE)
    assert read_form("Sonst", document) == {"Verl_Abz/Ruecktrag/E0190802": "1"}


def test_sends_no_waiver_without_a_loss():
    assert read_form("Sonst", create_document(household={"waivesLossCarryBack": True})) == {}


def test_declares_the_residence_and_earlier_income_of_arriving_spouses():
    earner = {"foreign": {"nonResidentIncomeCents": 10_000_60}}
    assert read_form(
        "WA_ESt", create_couple_document(earner, earner, borderMove="arrived", borderMoveDate="2024-04-15")
    ) == {
        "Zeitw_Stpfl_Unb/E0105102": "15.04.",
        "Zeitw_Stpfl_Unb/E0105103": "31.12.",
        "Zeitw_Stpfl_Unb/E0105104": "15.04.",
        "Zeitw_Stpfl_Unb/E0105105": "31.12.",
        "Zeitw_Stpfl_Unb/E0105101": "20000",
    }


def test_answers_the_questions_on_departure():
    household = {"borderMove": "left", "borderMoveDate": "2024-08-31", "departureFacts": ["plansReturn"]}
    assert read_form("WA_ESt", create_document(household=household)) == {
        "Zeitw_Stpfl_Unb/E0105102": "01.01.",
        "Zeitw_Stpfl_Unb/E0105103": "31.08.",
        "Zeitw_Stpfl_Unb/E0105101": "0",
        "Beend_Stpfl/Person": "PersonA",
        "Beend_Stpfl/E0110004": "2",
        "Beend_Stpfl/E0140901": "1",
        "Beend_Stpfl/E0109812": "2",
    }


def test_applies_for_the_mobility_premium_of_the_spouse_who_commutes():
    document = create_couple_document({}, create_earner(12_000_00, commutes=LONG_COMMUTE))
    assert read_form("Mob", document) == {
        "Antr/E0420401": "1",
        "Ang/Person": "PersonB",
        "Ang/E0420501": "1",
        "Ang/E0420601": "2",
    }


def test_marks_the_mobility_premium_on_the_main_form():
    document = create_document({"grossWageCents": 12_000_00}, commutes=LONG_COMMUTE)
    assert read_form("ESt1A", document)["Art_Erkl/E0100302"] == "X"


def test_applies_for_no_mobility_premium_above_the_basic_allowance():
    assert read_form("Mob", create_document(commutes=LONG_COMMUTE)) == {}
