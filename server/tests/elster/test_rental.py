"""Anlage V and Anlage V-FeWo."""

import pytest

from tests.elster.forms import list_form_problems, list_forms, read_block, read_form, read_values
from tests.elster.income_answers import SHORT_TERM_LET
from tests.factories import create_couple_document, create_document, create_items

APARTMENT = {"street": "Ringstraße 4", "postalCode": "50667", "city": "Köln", "rentCents": 9_000_00}
BUILDING = {"buildingCostCents": 150_000_00, "completionYear": 1995, "purchaseDate": "2024-07-10"}
SHORT_TERM_APARTMENT = APARTMENT | {"features": ["shortTerm"], "shortTermLet": SHORT_TERM_LET}


def create_landlord(*rentals):
    return create_document(rentals=create_items(*rentals))


def create_owners(partner_share_percent, **household):
    rentals = create_items(APARTMENT | {"partnerSharePercent": partner_share_percent})
    return create_couple_document({"rentals": rentals}, {}, **household)


def test_declares_a_property_with_its_receipts_and_result():
    assert read_form("V", create_landlord(APARTMENT | {"serviceChargeCents": 1_800_00, "interestCents": 2_000_10})) == {
        "Laufende_Nummer_V": "1",
        "Allg/Lage/E0700407": "Ringstraße 4",
        "Allg/Lage/E0700503": "50667",
        "Allg/Lage/E0700504": "Köln",
        "Allg/Nutzung/E0700703": "2",
        "Allg/Nutzung/E0700705": "2",
        "Allg/Nutzung/E0700704": "2",
        "Einn/Mieteinn/Whg/Einz/E0701202": "Ringstraße 4",
        "Einn/Mieteinn/Whg/Einz/E0700201": "9000",
        "Einn/Mieteinn/Whg/Sum/E0700206": "9000",
        "Einn/Uml/E0700501": "1800",
        "Einn/Sum/E0701401": "10800",
        "Wk/Schuldzins/Direkt/E0704507": "Darlehenszinsen",
        "Wk/Schuldzins/Direkt/E0704508": "2001",
        "Wk/Schuldzins/Sum/E0703406": "2001",
        "Wk/Se_WK/E0705701": "2001",
        "Erm_Zuord_Ek/E0701601": "8799",
        "Erm_Zuord_Ek/E0701801": "8799",
    }


def test_declares_rent_from_relatives_in_its_own_fields():
    assert read_block("V", "Einn", create_landlord(APARTMENT | {"features": ["relatives"]})) == {
        "Mieteinn/Whg_Angehoe/E0701903": "Ringstraße 4",
        "Mieteinn/Whg_Angehoe/E0700604": "9000",
        "Uml/E0700502": "0",
        "Sum/E0701401": "9000",
    }


def test_explains_the_calculated_depreciation():
    # 150,000 euros x 2% x 6/12
    assert read_block("V", "Wk/AfA_Geb", create_landlord(APARTMENT | BUILDING)) == {
        "Direkt/E0703302": "1",
        "Direkt/E0703303": "2,00",
        "Direkt/E0703304": "2",
        "Direkt/E0703305": "Bemessungsgrundlage 150000 EUR, Baujahr 1995, 6 Monate",
        "Direkt/E0703306": "1500",
        "Sum/E0703511": "1500",
    }


def test_depreciates_large_repairs_after_the_purchase():
    values = read_block("V", "Wk", create_landlord(APARTMENT | BUILDING | {"repairCents": 50_000_00}))
    assert (values["AfA_Geb/Sum/E0703511"], values["Se_WK/E0705701"]) == ("2000", "2000")


def test_declares_full_expenses_and_their_reduction_for_a_low_rent():
    values = read_form("V", create_landlord(APARTMENT | {"marketRentCents": 20_000_00, "expenseCents": 4_000_00}))
    assert (values["Wk/Se_WK/E0705701"], values["Verbilligt/E0708601"]) == ("4000", "55,00")


def test_divides_the_result_between_spouses():
    values = read_block("V", "Erm_Zuord_Ek", create_owners(40))
    assert values == {"E0701601": "9000", "E0701801": "5400", "E0701802": "3600"}


@pytest.mark.parametrize(("return_index", "expected"), [(0, "5400"), (1, "3600")])
def test_gives_each_individual_return_its_share_as_person_a(return_index, expected):
    values = read_form("V", create_owners(40, assessmentType="individual"), return_index=return_index)
    assert values["Erm_Zuord_Ek/E0701801"] == expected


def test_omits_the_other_spouses_own_property_from_an_individual_return():
    assert read_form("V", create_owners(0, assessmentType="individual"), return_index=1) == {}


def test_numbers_the_properties():
    forms = list_forms("V", create_landlord(APARTMENT, APARTMENT))
    assert [read_values(form)["Laufende_Nummer_V"] for form in forms] == ["1", "2"]


def test_adds_the_days_of_a_short_term_let_under_the_number_of_its_property():
    assert read_form("V_FeWo", create_landlord(APARTMENT, SHORT_TERM_APARTMENT)) == {
        "Laufende_Nummer_V": "2",
        "Obj/Allg/E0730601": "45",
        "Obj/Nutz/E0730701": "2",
        "Obj/Nutz/E0730801": "0",
        "Obj/Nutz/E0730802": "200",
        "Obj/Nutz/E0730803": "100",
    }


def test_reports_more_days_of_use_than_a_year_has():
    document = create_landlord(SHORT_TERM_APARTMENT | {"shortTermLet": SHORT_TERM_LET | {"ownUseDayCount": 67}})
    assert list_form_problems("V_FeWo", document) == [
        ("tooManyDays", "taxpayer.rentals.item0.shortTermLet.rentedDayCount")
    ]
