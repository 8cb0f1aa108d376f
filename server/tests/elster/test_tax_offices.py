import pytest

from erstatto.elster.office_directory import search_offices
from erstatto.elster.problems import FilingProblem
from erstatto.elster.tax_offices import find_tax_office, resolve_tax_account
from erstatto.tax.answers import Answers


def create_answers(tax_office, state="HH", postal_code="22765"):
    document = {"household": {"federalState": state}, "address": {"postalCode": postal_code}, "taxOffice": tax_office}
    return Answers.model_validate(document)


def test_tax_number_names_the_office():
    office = find_tax_office(create_answers({"taxNumber": "4181508154"}))
    assert (office.number, office.name, office.federal_state, office.city) == (
        "2241",
        "Hamburg-Altona",
        "HH",
        "Hamburg",
    )


def test_first_time_filer_names_the_office():
    assert find_tax_office(create_answers({"hasTaxNumber": False, "officeNumber": "9107"})).name == "Dachau"


@pytest.mark.parametrize(("state", "postal_code"), [("BY", "22765"), ("HH", "85221")])
def test_tax_number_from_before_or_after_a_move_is_valid(state, postal_code):
    account = resolve_tax_account(create_answers({"taxNumber": "4181508154"}, state, postal_code))
    assert account.tax_number == "2241081508154"


@pytest.mark.parametrize(
    ("tax_office", "expected"),
    [
        ({"taxNumber": "4181508155"}, FilingProblem("taxNumberInvalid", "taxOffice.taxNumber")),
        ({"taxNumber": "9198011310010"}, FilingProblem("taxNumberOfficeUnknown", "taxOffice.taxNumber")),
        ({"hasTaxNumber": False, "officeNumber": "2202"}, FilingProblem("taxOfficeUnknown", "taxOffice.officeNumber")),
    ],
)
def test_unusable_number_is_a_problem(tax_office, expected):
    assert resolve_tax_account(create_answers(tax_office)) == expected


@pytest.mark.parametrize("query", ["Fürstenfeldbruck", "fuerstenfeld", "Finanzamt Furstenfeldbruck", "9117", "82110"])
def test_search_finds_an_office_by_name_number_or_resident_postcode(query):
    assert [office.number for office in search_offices(query)] == ["9117"]


def test_empty_query_finds_nothing():
    assert search_offices(" ") == []
