"""The XML submissions of a return: checks before payment, the preview, outcomes and retries."""

import dataclasses
from unittest.mock import patch

import pytest
from lxml import etree
from sqlalchemy import select

from erstatto.core.database import db
from erstatto.core.dependencies import EXTENSION_NAME
from erstatto.elster.envelope import Sender
from erstatto.models import Submission
from tests.api.filer import create_answers, get_error, get_progress, load_household
from tests.api.filings import (
    REJECTION_TEXT,
    create_freelancer,
    file_answers,
    list_outcomes,
    list_sent_types,
    prepare_return,
    read_texts,
    reject_payloads,
    resubmit_answers,
    review_answers,
)

WRONG_TAX_OFFICE = {"taxNumber": "4181508155"}
UNUSUAL_NAME = 'Şahin & <"O\'Łuk">'


def list_fields(preview):
    forms = preview["contents"]["forms"]
    return [field for form in forms for section in form["sections"] for field in section["fields"]]


@pytest.fixture
def partly_rejected_return(filer, filing_gateway):
    """The income tax return is rejected, and the statement and the VAT return are accepted."""
    with reject_payloads(filing_gateway, "<DatenArt>ESt"):
        return file_answers(filer, create_freelancer())


@pytest.mark.parametrize("name", ["family", "freelancer", "investor", "student"])
def test_household_is_accepted(filer, name):
    filed_return = file_answers(filer, load_household(name))
    assert (filed_return["status"], filed_return["rejectionText"]) == ("submitted", None)


def test_filer_who_left_germany_is_accepted(filer):
    answers = create_answers(600_00)
    answers["household"] |= {
        "circumstances": ["movedAcrossBorder"],
        "borderMove": "left",
        "departureFacts": [],
        "borderMoveDate": "2026-10-01",
    }
    answers["taxpayer"]["foreign"] = {"nonResidentIncomeCents": 15_000_00}
    answers["address"] |= {"foreignPostalCode": "8001", "city": "Zürich", "country": "Schweiz"}
    assert file_answers(filer, answers)["status"] == "submitted"


def test_each_business_filing_has_its_own_receipt(filer):
    receipts = {
        filing["form"]: filing["receiptNumber"] for filing in file_answers(filer, create_freelancer())["filings"]
    }
    assert (list(receipts), len(set(receipts.values()))) == (["incomeTax", "statement", "taxpayerVatReturn"], 3)


def test_filing_receipt_is_that_of_the_income_tax_return(filer):
    filed_return = file_answers(filer, create_freelancer())
    assert filed_return["filingReceipt"] == filed_return["filings"][0]["receiptNumber"]


def test_business_is_filed_under_its_own_tax_number(filer, filing_gateway):
    answers = create_freelancer()
    answers["taxpayer"]["businesses"]["item1"] |= {"hasTaxNumber": True, "taxNumber": "9181081508155"}
    file_answers(filer, answers)
    numbers = [read_texts(payload, "StNr")[0] for payload in filing_gateway.received_payloads]
    assert numbers == ["2241081508154", "9181081508155", "9181081508155"]


def test_xml_stays_well_formed_for_markup_in_a_name(filer, filing_gateway):
    answers = create_answers(600_00)
    answers["taxpayer"]["lastName"] = UNUSUAL_NAME
    file_answers(filer, answers)
    assert read_texts(filing_gateway.received_payloads[0], "E0100201") == ['Sahin & <"O\'Luk">']


def test_stored_payload_is_what_the_gateway_received(app, filer, filing_gateway):
    file_answers(filer, create_answers(600_00))
    with app.app_context():
        assert db.session.scalars(select(Submission.payload)).all() == filing_gateway.received_payloads


def test_wrong_tax_number_is_reported_before_the_answers_are_complete(filer):
    answers = {"household": {"federalState": "HH"}, "taxOffice": WRONG_TAX_OFFICE}
    problems = filer.save_answers(filer.create_return().json, answers).json["filingProblems"]
    assert problems == [{"code": "taxNumberInvalid", "answerPath": "taxOffice.taxNumber", "limit": None}]


def test_incomplete_answers_build_no_filing(filer):
    with patch("erstatto.services.filing_data.list_filings") as list_filings:
        filer.save_answers(filer.create_return().json, {"household": {"federalState": "HH"}})
    list_filings.assert_not_called()


def test_problem_leads_back_to_review(filer):
    answers = create_answers(400_00)
    answers["address"]["street"] = "Bürgermeister-Wilhelm-Kaisen-Allee"
    tax_return = filer.save_answers(filer.create_planned_return(400_00), answers).json
    assert get_progress(tax_return) == ("draft", "review")
    assert tax_return["filingProblems"] == [{"code": "textTooLong", "answerPath": "address.street", "limit": 25}]


def test_problem_stops_plan_choice_payment_and_filing(filer):
    answers = create_answers(400_00) | {"taxOffice": WRONG_TAX_OFFICE}
    tax_return = filer.save_answers(filer.create_planned_return(400_00), answers).json
    responses = [filer.select_plan(tax_return), filer.pay_fee(tax_return), filer.submit_return(tax_return)]
    assert {get_error(response) for response in responses} == {(409, "returnIncomplete")}


def test_problem_stops_approval(filer, advisor):
    answers = create_answers(600_00) | {"taxOffice": WRONG_TAX_OFFICE}
    tax_return = filer.save_answers(filer.create_planned_return(600_00, "premium"), answers).json
    assert get_error(advisor.approve_return(tax_return)) == (409, "returnIncomplete")


def test_preview_has_every_field_of_the_xml(filer, filing_gateway):
    tax_return = prepare_return(filer, load_household("family"))
    (preview,) = filer.list_rows(tax_return, "filings")["filings"]
    filer.submit_return(tax_return, has_spouse_consent=True)

    root = etree.fromstring(filing_gateway.received_payloads[0].encode()).find(".//{*}E10")
    leaves = [element for element in root.iter() if len(element) == 0 and etree.QName(element).localname != "Person"]
    assert [field["text"] for field in list_fields(preview)] == [element.text for element in leaves]


def test_preview_shows_a_transliterated_name_as_typed_too(filer):
    answers = create_answers(600_00)
    answers["taxpayer"]["lastName"] = "Şahin"
    (preview,) = filer.list_rows(prepare_return(filer, answers), "filings")["filings"]
    assert ("Sahin", "Şahin") in [(field["text"], field["typedText"]) for field in list_fields(preview)]


def test_preview_has_label_of_option_code(filer):
    _, statement = filer.list_rows(prepare_return(filer, load_household("freelancer")), "filings")["filings"]
    (land_sale,) = [field for field in list_fields(statement) if "E6000019" in field["path"]]
    assert (land_sale["text"], land_sale["option"]["en"]) == ("2", "No")


def test_advisor_sees_the_preview_of_the_filer(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    response = advisor.send_request("GET", f"/returns/{tax_return['id']}/filings")
    assert response.json == filer.list_rows(tax_return, "filings")


@pytest.mark.parametrize(
    ("field_path", "expected"),
    [
        ("/ESt1A[1]/Allg[1]/A[1]/E0101104[1]", ["address.street"]),
        ("/E10/Vorsatz/ID", ["taxpayer.taxId"]),
        ("/ESt1A[1]/Allg[1]/BV[1]/E0102201[1]", ["bankAccount.iban"]),
        ("/Kind[1]/Ang_Kind[1]", []),
    ],
)
def test_rejection_names_the_answer_of_the_field_or_its_nearest_block(filer, filing_gateway, field_path, expected):
    with reject_payloads(filing_gateway, "<E10", (field_path,)):
        (filing,) = file_answers(filer, create_answers(600_00))["filings"]
    assert (filing["rejectionText"], filing["rejectedAnswerPaths"]) == (REJECTION_TEXT, expected)


def test_each_filing_has_its_own_outcome(filer, partly_rejected_return):
    expected = [("incomeTax", "rejected"), ("statement", "accepted"), ("taxpayerVatReturn", "accepted")]
    assert (partly_rejected_return["status"], list_outcomes(filer, partly_rejected_return)) == ("rejected", expected)


def test_retry_with_a_corrected_name_sends_only_the_rejected_filing(filer, filing_gateway, partly_rejected_return):
    answers = create_freelancer()
    answers["taxpayer"]["lastName"] = "Neumann"
    resubmit_answers(filer, partly_rejected_return, answers)
    assert list_sent_types(filing_gateway) == ["ESt", "EUER", "USt", "ESt"]
    assert filer.get_return(partly_rejected_return)["status"] == "submitted"


def test_retry_ignores_a_changed_sender(app, filer, partly_rejected_return):
    dependencies = dataclasses.replace(app.extensions[EXTENSION_NAME], filing_sender=Sender("12345", "Neu AG", False))
    with patch.dict(app.extensions, {EXTENSION_NAME: dependencies}):
        assert resubmit_answers(filer, partly_rejected_return, create_freelancer()).status_code == 200


def test_change_to_an_accepted_statement_is_refused(filer, partly_rejected_return):
    answers = create_freelancer()
    answers["taxpayer"]["businesses"]["item1"]["sales"]["standardCents"] += 100_00
    assert get_error(resubmit_answers(filer, partly_rejected_return, answers)) == (409, "acceptedFormChanged")


def test_preview_names_the_changed_field_of_an_accepted_filing(filer, partly_rejected_return):
    answers = create_freelancer()
    answers["taxpayer"]["businesses"]["item1"]["sales"]["standardCents"] += 100_00
    previews = filer.list_rows(review_answers(filer, partly_rejected_return, answers), "filings")["filings"]
    changes = [change for preview in previews if preview["form"] == "statement" for change in preview["changes"]]
    assert (12_400_00, 12_500_00) in [(c["accepted"]["amountCents"], c["current"]["amountCents"]) for c in changes]


def test_office_search_finds_the_office_of_a_postcode(filer):
    (office,) = filer.send_request("GET", "/tax-offices?search=85221").json
    assert (office["number"], office["name"]) == ("9107", "Dachau")
