"""Hauptvordruck ESt 1 A."""

import pytest

from tests.elster.forms import list_form_problems, read_block, read_form
from tests.factories import create_couple_document, create_document, create_earner

ERIKA = {"firstName": "Erika", "lastName": "Mustermann", "birthDate": "1984-08-12", "religion": "catholic"}
EMRE = {"firstName": "Emre", "lastName": "Şahin", "birthDate": "1983-02-03", "religion": "none"}
GERMAN_IBAN = "DE89370400440532013000"
SWISS_IBAN = "CH9300762011623852957"


def create_couple(**household):
    return create_couple_document(ERIKA, EMRE, maritalStatusDate="2013-05-18", **household)


def test_names_both_spouses_in_a_joint_return():
    assert read_block("ESt1A", "Allg", create_couple()) == {
        "A/E0100401": "12.08.1984",
        "A/E0100201": "Mustermann",
        "A/E0100301": "Erika",
        "A/E0100402": "03",
        "A/E0100701": "18.05.2013",
        "Vlg_Art/E0101201": "X",
        "B/E0101001": "03.02.1983",
        "B/E0100901": "Sahin",
        "B/E0100801": "Emre",
        "B/E0101002": "11",
        "BV/E0102002": "X",
    }


def test_names_only_the_spouse_in_their_individual_return():
    assert read_block("ESt1A", "Allg", create_couple(assessmentType="individual"), return_index=1) == {
        "A/E0100401": "03.02.1983",
        "A/E0100201": "Sahin",
        "A/E0100301": "Emre",
        "A/E0100402": "11",
        "A/E0100701": "18.05.2013",
        "Vlg_Art/E0102602": "X",
        "BV/E0102002": "X",
    }


@pytest.mark.parametrize(
    ("status", "identifier"), [("widowed", "E0100702"), ("divorced", "E0100703"), ("separated", "E0100704")]
)
def test_puts_the_date_into_the_field_of_the_marital_status(status, identifier):
    document = create_document(household={"maritalStatus": status, "maritalStatusDate": "2023-03-01"})
    assert read_block("ESt1A", "Allg/A", document)[identifier] == "01.03.2023"


@pytest.mark.parametrize(
    ("house_number", "expected"),
    [
        ("17", {"E0101206": "17"}),
        ("17 a", {"E0101206": "17", "E0101207": "a"}),
        ("3-5", {"E0101206": "3", "E0101207": "-5"}),
        ("Flat 2", {"E0101301": "Flat 2"}),
        ("10250", {"E0101301": "10250"}),
    ],
)
def test_splits_the_house_number(house_number, expected):
    document = create_document() | {"address": {"houseNumber": house_number}}
    assert read_block("ESt1A", "Allg/A", document) == {"E0100402": "11", **expected}


@pytest.mark.parametrize(("year", "expected"), [(2023, [("textTooLong", "address.city")]), (2024, [])])
def test_accepts_a_city_of_22_characters_from_2024(year, expected):
    document = create_document() | {"address": {"city": "Garmisch-Partenkirchen"}}
    assert list_form_problems("ESt1A", document, year) == expected


def test_marks_both_holders_of_a_joint_account():
    document = create_couple() | {"bankAccount": {"iban": GERMAN_IBAN, "holder": "both"}}
    assert read_block("ESt1A", "Allg/BV", document) == {
        "E0102102": GERMAN_IBAN,
        "Kto_Inh/E0101601": "X",
        "Kto_Inh/E0102402": "X",
    }


def test_names_the_other_spouse_as_the_holder_in_an_individual_return():
    document = create_couple(assessmentType="individual") | {"bankAccount": {"iban": GERMAN_IBAN, "holder": "spouse"}}
    assert read_block("ESt1A", "Allg/BV/Kto_Inh", document) == {"E0101602": "Emre Sahin"}


def test_sends_a_foreign_iban_with_its_compact_bic():
    document = create_document() | {"bankAccount": {"iban": SWISS_IBAN, "bic": "ubsw chzh80a"}}
    assert read_block("ESt1A", "Allg/BV", document) == {
        "E0102603": SWISS_IBAN,
        "E0102201": "UBSWCHZH80A",
        "Kto_Inh/E0101601": "X",
    }


@pytest.mark.parametrize("bic", ["UBSW", "COBADEFFXXX"])
def test_blocks_a_malformed_or_german_bic(bic):
    document = create_document() | {"bankAccount": {"iban": SWISS_IBAN, "bic": bic}}
    assert list_form_problems("ESt1A", document) == [("bicInvalid", "bankAccount.bic")]


def test_sends_the_code_of_the_taxing_community():
    document = create_document(religion="otherTaxing", taxingCommunity="oldCatholic")
    assert read_block("ESt1A", "Allg/A", document) == {"E0100402": "04"}


@pytest.mark.parametrize(
    ("change", "expected_codes"), [("left", ["02"] * 3 + ["11"] * 9), ("joined", ["11"] * 9 + ["02"] * 3)]
)
def test_lists_the_religion_by_month_after_a_change(change, expected_codes):
    document = create_document(religion="protestant", churchMonthCount=3, churchChange=change)
    assert list(read_block("ESt1A", "Rel_Wechs", document).values()) == ["PersonA", *expected_codes]


@pytest.mark.parametrize(("year", "expected"), [(2023, {}), (2024, {"E0101105": "1"})])
def test_states_the_kind_of_change_from_2024(year, expected):
    document = create_document(religion="protestant", churchMonthCount=3, churchChange="left")
    assert read_block("ESt1A", "Allg/A", document, year) == expected


def test_subtracts_repaid_benefits():
    document = create_document(wageReplacementCents=3_000_90, repaidWageReplacementCents=200_10)
    assert read_block("ESt1A", "Eink_Ers/Inl/Sum", document) == {"E0104801": "2799"}


def test_applies_for_nothing_else_in_an_ordinary_year():
    assert read_block("ESt1A", "Art_Erkl", create_document()) == {"E0100001": "X"}


def test_applies_to_determine_a_loss_that_remains():
    document = create_document(carriedLosses={"shareCents": 500_00})
    assert read_form("ESt1A", document)["Art_Erkl/E0100003"] == "X"


def test_blocks_a_child_with_a_parents_tax_id():
    document = {"taxpayer": create_earner(0, taxId="86095742719"), "children": {"a": {"taxId": "86095742719"}}}
    assert list_form_problems("ESt1A", document) == [("duplicateTaxId", "children.a.taxId")]


def test_names_the_spouse_first_who_is_person_a():
    values = read_block("ESt1A", "Allg", create_couple(personA="spouse"))
    assert (values["A/E0100301"], values["B/E0100801"]) == ("Emre", "Erika")


def test_ignores_the_order_of_spouses_in_an_individual_return():
    document = create_couple(assessmentType="individual", personA="spouse")
    assert read_block("ESt1A", "Allg", document)["A/E0100301"] == "Erika"
