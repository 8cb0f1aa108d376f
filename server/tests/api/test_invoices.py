from erstatto.wage_statement.pdf import open_pdf
from tests.api.filer import SEPA, Filer, create_answers


def download_invoice(filer, tax_return, invoice):
    return filer.send_request("GET", f"/returns/{tax_return['id']}/invoices/{invoice['id']}")


def read_last_invoice(filer, tax_return):
    with open_pdf(download_invoice(filer, tax_return, filer.list_rows(tax_return, "invoices")[-1]).data) as pdf:
        return " ".join(pdf[0].get_textpage().get_text_range().split())


def test_invoice_shows_net_amount_and_vat(filer, paid_return):
    assert "33,61 € Umsatzsteuer 19 % 6,38 € Gesamtbetrag 39,99 €" in read_last_invoice(filer, paid_return)


def test_invoice_prints_any_latin_name_as_text(filer):
    answers = create_answers(400_00)
    answers["taxpayer"] |= {"firstName": "Şirin **Łucja**", "lastName": "Nguyễn <b>"}
    tax_return = filer.select_plan(filer.save_answers(filer.create_return().json, answers).json).json
    filer.pay_fee(tax_return)
    assert "Şirin **Łucja** Nguyễn <b>" in read_last_invoice(filer, tax_return)


def test_invoice_of_debit_names_mandate(filer):
    tax_return = filer.create_planned_return(400_00)
    reference = filer.pay_fee(tax_return, SEPA).json["payments"][0]["method"]["mandateReference"]
    assert f"Mandat {reference} vom 10.01.2027" in read_last_invoice(filer, tax_return)


def test_failed_payment_has_no_invoice(filer, switches):
    switches.payment_outcome = "failed"
    tax_return = filer.pay_fee(filer.create_planned_return(400_00)).json
    assert filer.list_rows(tax_return, "invoices") == []


def test_credit_note_names_corrected_invoice(filer, agent, paid_return):
    [invoice] = filer.list_rows(paid_return, "invoices")
    agent.refund_payment(paid_return, paid_return["payments"][0], 10_00)
    assert f"-10,00 € Korrektur der Rechnung {invoice['number']}" in read_last_invoice(filer, paid_return)


def test_invoice_is_not_served_through_another_return(app, filer, paid_return):
    [invoice] = filer.list_rows(paid_return, "invoices")
    other_filer = Filer(app, "other@example.org")
    assert download_invoice(other_filer, other_filer.create_return().json, invoice).status_code == 404
