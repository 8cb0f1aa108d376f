from datetime import UTC, datetime

import pypdfium2
import pytest

from tests.api.documents import DocumentClient
from tests.api.filer import Filer, create_answers, get_error, load_household
from tests.api.filings import file_answers
from tests.api.notices import LATER, file_family, file_sample, renew_session, save_notice

ADDRESSES = {"senderLines": ["Erika Mustermann", "Heidestraße 17"], "recipientLines": ["Finanzamt Köln-Porz"]}
POINTS_PER_MM = 72 / 25.4


@pytest.fixture
def filed_return(filer, clock):
    tax_return = file_sample(filer)
    clock.time = LATER
    return tax_return


@pytest.fixture
def assessed_return(filer, filed_return):
    return save_notice(filer, filed_return).json


def send_letter(filer, tax_return, kind, resource="letter-preview", **fields):
    return filer.send_request("POST", f"/returns/{tax_return['id']}/{resource}", ADDRESSES | {"kind": kind} | fields)


def get_body(filer, tax_return, kind, language="german", **fields):
    return send_letter(filer, tax_return, kind, **fields).json[language]["body"]


def open_pdf(filer, tax_return, kind, **fields):
    return pypdfium2.PdfDocument(send_letter(filer, tax_return, kind, "letter-pdf", **fields).data)


def read_pdf(filer, tax_return, kind, **fields):
    pages = open_pdf(filer, tax_return, kind, **fields)
    return " ".join(word for page in pages for word in page.get_textpage().get_text_range().split())


def test_defaults_name_both_spouses_and_tax_office(filer):
    defaults = filer.list_rows(file_family(filer, "joint"), "letter-defaults")
    assert defaults["senderLines"] == ["Erika Mustermann", "Max Mustermann", "Heidestraße 17", "51147 Köln"]
    assert defaults["recipientLines"][0].startswith("Finanzamt ")
    assert defaults["taxNumber"].count("/") == 2


def test_first_time_filer_has_no_tax_number(filer):
    assert filer.list_rows(file_answers(filer, load_household("student")), "letter-defaults")["taxNumber"] == ""


def test_letter_needs_filed_return(filer):
    response = send_letter(filer, filer.create_return().json, "correction", text="Spende")
    assert get_error(response) == (409, "returnNotFiled")


def test_objection_needs_notice_date(filer, filed_return):
    filer.save_assessment(filed_return, 288_00)
    assert get_error(send_letter(filer, filed_return, "objection")) == (409, "noticeDateRequired")


def test_objection_names_notice_filer_and_difference(filer, assessed_return):
    text = read_pdf(filer, assessed_return, "objection", taxNumber="02/815/08156")
    expected_parts = [
        "Einspruch gegen den Einkommensteuerbescheid 2026 vom 12. Januar 2027",
        "1. Werbungskosten: 2.165,00 € statt 3.165,00 €",
        "02/815/08156",
        "86 095 742 719",
        "20.01.2027",
    ]
    assert [part for part in expected_parts if part not in text] == []


def test_translation_names_same_difference(filer, assessed_return):
    assert "Work expenses: €2,165.00 instead of €3,165.00" in get_body(filer, assessed_return, "objection", "english")


def test_objection_without_points_keeps_deadline(filer, assessed_return):
    body = get_body(filer, assessed_return, "objection", acceptedKeys=["workExpenses"])
    assert "Werbungskosten" not in body
    assert "Wahrung der Frist" in body


def test_objection_leaves_out_difference_in_favour_of_filer(filer, filed_return):
    save_notice(filer, filed_return, figures={"workExpenses": 4_000_00})
    assert "Werbungskosten" not in get_body(filer, filed_return, "objection")


@pytest.mark.parametrize(("refund_cents", "expected"), [(-100_00, True), (288_00, False)])
def test_suspension_is_requested_only_for_payment_due(filer, filed_return, refund_cents, expected):
    save_notice(filer, filed_return, assessedRefundCents=refund_cents)
    assert ("§ 361" in get_body(filer, filed_return, "objection", requestsSuspension=True)) is expected


def test_objection_to_withheld_tax_asks_for_statement_of_account(filer, filed_return):
    save_notice(filer, filed_return, figures={"withheldWageTax": 7_000_00})
    assert "§ 218 Abs. 2 AO" in get_body(filer, filed_return, "objection")


def test_objection_to_reduced_loss_covers_its_determination(filer, clock):
    tax_return = file_answers(filer, load_household("student"))
    clock.time = LATER
    save_notice(filer, tax_return, assessedRefundCents=140_00, figures={"totalIncome": -748_00})
    assert "§ 10d Abs. 4 EStG" in get_body(filer, tax_return, "objection")


def test_both_spouses_object_to_joint_notice(filer, clock):
    tax_return = file_family(filer, "joint")
    clock.time = LATER
    save_notice(filer, tax_return, figures={"spouseGrossWage": 39_000_00})
    letter = send_letter(filer, tax_return, "objection").json
    assert letter["signerNames"] == ["Erika Mustermann", "Max Mustermann"]
    assert "legen wir Einspruch ein" in letter["german"]["body"]
    assert "Bruttoarbeitslohn (Max Mustermann)" in letter["german"]["body"]


def test_individually_assessed_spouse_writes_alone(filer):
    letter = send_letter(filer, file_family(filer, "individual"), "correction", role="spouse", text="Spende").json
    assert letter["signerNames"] == ["Max Mustermann"]
    assert letter["references"][0] == {"label": "IdNr.", "englishLabel": "Tax ID", "value": "65 929 970 489"}


@pytest.mark.parametrize(
    ("has_notice", "raises_tax", "expected_sections"),
    [(False, True, ["§ 153"]), (False, False, []), (True, True, ["§ 153", "§ 172"]), (True, False, ["§ 172"])],
)
def test_correction_cites_section_that_applies(filer, filed_return, has_notice, raises_tax, expected_sections):
    if has_notice:
        save_notice(filer, filed_return)
    body = get_body(filer, filed_return, "correction", text="Spende", raisesTax=raises_tax)
    assert [section for section in ("§ 153", "§ 172") if section in body] == expected_sections


def test_correction_after_period_asks_for_no_simple_amendment(clock, filer, assessed_return):
    clock.time = datetime(2027, 2, 19, 12, tzinfo=UTC)
    renew_session(filer)
    body = get_body(filer, assessed_return, "correction", text="Spende")
    assert ("§ 172" in body, "173 Abs. 1 Nr. 2" in body) == (False, True)


@pytest.mark.parametrize("kind", ["correction", "receipts"])
def test_empty_letter_is_refused(filer, filed_return, kind):
    assert get_error(send_letter(filer, filed_return, kind, text=" ")) == (422, "invalidInput")


def test_receipts_are_listed_in_chosen_order(filer, filed_return):
    documents = DocumentClient(filer, filed_return)
    ids = [documents.upload_file(name=name).json["id"] for name in ("Laptop", "Spende")]
    text = read_pdf(filer, filed_return, "receipts", documentIds=ids[::-1], requestDate="2027-01-15")
    assert "Ihr Schreiben vom 15. Januar 2027" in text
    assert text.endswith("Anlagen 1. Spende 2. Laptop")


def test_document_of_another_filer_is_no_enclosure(app, filer, filed_return):
    other_filer = Filer(app, "other@example.org")
    document = DocumentClient(other_filer, other_filer.create_return().json).upload_file().json
    assert get_error(send_letter(filer, filed_return, "receipts", documentIds=[document["id"]])) == (404, "notFound")


def test_latin_names_print(filer):
    answers = create_answers(600_00)
    answers["taxpayer"] |= {"firstName": "Şebnem Łucja", "lastName": "Nguyễn-Țăranu"}
    assert "Şebnem Łucja Nguyễn-Țăranu" in read_pdf(filer, file_answers(filer, answers), "correction", text="Spende")


def test_own_text_prints_as_typed(filer, filed_return):
    text = '{{ year }} {nb} **fett** <b>&amp; "ş"'
    assert text in read_pdf(filer, filed_return, "correction", text=text)


def test_preview_shows_replacement_of_unprintable_characters(filer, filed_return):
    assert "\nA Zhang é\nB\n" in get_body(filer, filed_return, "correction", text="A\t张 e\u0301\x00\r\nB")


def test_long_text_continues_on_further_pages(filer, filed_return):
    text = read_pdf(filer, filed_return, "correction", text=" ".join(f"Wort{number}" for number in range(1000)))
    assert text.count("Wort") == 1000


def test_recipient_stands_in_envelope_window(filer, filed_return):
    page = open_pdf(filer, filed_return, "correction", text="Spende")[0]
    left, bottom, right, top = (mm * POINTS_PER_MM for mm in (20, 297 - 90, 105, 297 - 62.7))
    assert page.get_textpage().get_text_bounded(left, bottom, right, top) == "Finanzamt Köln-Porz"
