from datetime import UTC, datetime

import pytest

from tests.api.filer import Filer, create_answers, get_error, run_concurrently
from tests.factories import create_document


def test_estimate_is_free_and_requests_no_payment(filer):
    answers = create_document({"printedGrossWageCents": 52_000_00, "wageTaxCents": 9_000_00})

    tax_return = filer.save_answers(filer.create_return().json, answers).json

    assert tax_return["estimate"]["resultCents"] > 0
    assert (tax_return["payments"], tax_return["balanceCents"]) == ([], 0)


def test_unsupported_income_type_creates_no_return(filer):
    assert get_error(filer.create_return(income_types=["employment", "corporation"])) == (422, "invalidInput")


def test_return_may_have_no_income(filer):
    assert filer.create_return(income_types=[]).status_code == 201


def test_year_ends_at_midnight_in_berlin(filer, clock):
    clock.time = datetime(2026, 12, 31, 23, tzinfo=UTC)
    assert filer.create_return(2026).status_code == 201


def test_concurrent_creation_yields_one_return_per_year(filer):
    assert sorted(response.status_code for response in run_concurrently(filer.create_return, 4)) == [201, 409, 409, 409]


def test_answers_round_trip_unchanged(filer):
    answers = create_answers(600_00)
    answers["taxpayer"]["lastName"] = "Şahin-Łukasz <ß> 'x'"
    assert filer.get_return(filer.save_answers(filer.create_return().json, answers).json)["answers"] == answers


def test_items_keep_their_order(filer):
    tax_return = filer.save_answers(filer.create_return().json, create_document(commutes={"z": {}, "a": {}})).json
    assert list(filer.get_return(tax_return)["answers"]["taxpayer"]["commutes"]) == ["z", "a"]


def test_concurrent_saves_of_one_revision_succeed_once(filer):
    tax_return = filer.create_return().json
    responses = run_concurrently(lambda: filer.save_answers(tax_return, {}), 4)
    assert sorted(response.json.get("code", "") for response in responses) == ["", *["staleRevision"] * 3]


@pytest.mark.parametrize("amount", [-1, 10_000_000_01, 12.5, "12"])
def test_invalid_amount_is_refused_by_path(filer, amount):
    response = filer.save_answers(filer.create_return().json, create_document({"wageTaxCents": amount}))
    assert list(response.json["fieldErrors"]) == ["answers.taxpayer.employments.job.wageTaxCents"]


def test_collection_above_200_items_is_refused(filer):
    answers = create_document(commutes={f"c{index}": {} for index in range(201)})
    response = filer.save_answers(filer.create_return().json, answers)
    assert list(response.json["fieldErrors"]) == ["answers.taxpayer.commutes"]


def test_body_above_one_megabyte_is_refused(filer):
    response = filer.save_answers(filer.create_return().json, {"padding": "x" * 1_000_000})
    assert get_error(response) == (413, "payloadTooLarge")


def test_malformed_json_is_refused(client):
    assert get_error(client.post("/auth/login", data="{", content_type="application/json")) == (400, "invalidInput")


def test_deeply_nested_json_is_refused(client):
    response = client.post("/auth/login", data="[" * 100_000, content_type="application/json")
    assert get_error(response) == (400, "invalidInput")


@pytest.mark.parametrize(("return_year", "expected_first_year"), [(2023, 2023), (2026, 2024)])
def test_deadlines_keep_closed_year_only_for_existing_return(app, clock, return_year, expected_first_year):
    clock.time = datetime(2027, 12, 30, tzinfo=UTC)
    filer = Filer(app, "late@example.org")
    filer.create_return(return_year)
    clock.time = datetime(2028, 1, 2, tzinfo=UTC)
    assert filer.send_request("GET", "/deadlines").json[0]["year"] == expected_first_year


def test_deadlines_list_three_kinds_for_each_open_year(filer):
    deadlines = filer.send_request("GET", "/deadlines").json
    assert (len(deadlines), deadlines[-3]) == (12, {"year": 2026, "kind": "selfFiled", "dueDate": "2027-08-02"})
