"""Generates bank statements, and writes them as banks do."""

import csv
from dataclasses import dataclass
from datetime import date
from io import StringIO
from typing import NamedTuple

from babel.numbers import format_decimal
from hypothesis import strategies as st
from lxml import etree
from lxml.builder import ElementMaker

from erstatto.tax.answers.value_types import MAX_AMOUNT_CENTS

DATE_FORMATS = ["%d.%m.%Y", "%d.%m.%y", "%Y-%m-%d", "%Y-%m-%d 12:30:00", "%d-%m-%Y", "%Y%m%d", "%d %b %Y"]
NUMBER_PATTERNS = ["#,##0.00", "0.00", "#,##0.##", "+0.00;-0.00", "#,##0.00 €", "0.00;0.00-", "#,##0.00;(#,##0.00)"]
NUMBER_LOCALES = ["de", "en", "de_CH", "fr"]
# The role of each column by its name. The headers are those of the samples in dev/bank-exports, shortened.
CSV_LAYOUTS = {
    "Sparkasse": {
        "Auftragskonto": "empty",
        "Buchungstag": "date",
        "Verwendungszweck": "purpose",
        "Beguenstigter/Zahlungspflichtiger": "name",
        "Betrag": "amount",
        "Waehrung": "currency",
    },
    "DKB": {
        "Buchungsdatum": "date",
        "Zahlungspflichtige*r": "payer",
        "Zahlungsempfänger*in": "payee",
        "Verwendungszweck": "purpose",
        "Betrag (€)": "amount",
    },
    "ING": {"Buchung": "date", "Auftraggeber/Empfänger": "name", "Buchungstext": "purpose", "Betrag": "amount"},
    "N26": {"Booking Date": "date", "Partner Name": "name", "Payment Reference": "purpose", "Amount (EUR)": "amount"},
    "Deutsche Bank / Postbank": {
        "Buchungstag": "date",
        "Begünstigter / Auftraggeber": "name",
        "Verwendungszweck": "purpose",
        "Soll": "debit",
        "Haben": "credit",
        "Währung": "currency",
    },
    "Volksbank": {
        "Buchungstag": "date",
        "Empfänger/Zahlungspflichtiger": "name",
        "Vorgang/Verwendungszweck": "purpose",
        "Umsatz": "unsigned",
        "": "direction",
    },
    "PayPal": {
        "Datum": "date",
        "Name": "name",
        "Brutto": "amount",
        "Netto": "amount",
        "Transaktionscode": "empty",
        "Betreff": "purpose",
    },
}


class Payment(NamedTuple):
    booking_date: date
    amount_cents: int
    counterparty: str
    purpose: str


@dataclass
class CsvFormat:
    layout_name: str
    delimiter: str
    quoting: int
    line_ending: str
    date_format: str
    number_pattern: str
    number_locale: str

    def format_amount(self, cents):
        return format_decimal(f"{cents}e-2", self.number_pattern, locale=self.number_locale)


# The first word keeps a text from being a placeholder or a balance label, which the reader treats differently.
WORDS = st.text("abcXYZ0189äöüßÄé€;,|\"'&<>./-", min_size=1, max_size=12)
TEXTS = st.lists(WORDS, max_size=3).map(lambda words: " ".join(["Muster", *words]))
AMOUNTS_CENTS = st.integers(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS) | st.integers(-9999, 9999).map(lambda euro: euro * 100)
BOOKING_DATES = st.dates(date(2000, 1, 1), date(2099, 12, 31))
PAYMENT = st.builds(Payment, BOOKING_DATES, AMOUNTS_CENTS.filter(bool), TEXTS, TEXTS)
PAYMENTS = st.lists(PAYMENT, min_size=1, max_size=6)
ENCODINGS = st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"])
CSV_FORMATS = st.builds(
    CsvFormat,
    st.sampled_from(list(CSV_LAYOUTS)),
    st.sampled_from(";,\t|"),
    st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    st.sampled_from(["\r\n", "\n", "\r"]),
    st.sampled_from(DATE_FORMATS),
    st.sampled_from(NUMBER_PATTERNS),
    st.sampled_from(NUMBER_LOCALES),
)
CAMT_VERSIONS = st.sampled_from(["02", "08"])


def create_cells(payment, csv_format):
    is_credit = payment.amount_cents > 0
    # Windows-1252 lacks the French narrow no-break space.
    amount, unsigned_amount = (
        csv_format.format_amount(cents).replace("\u202f", "\xa0")
        for cents in (payment.amount_cents, abs(payment.amount_cents))
    )
    cells_by_role = {
        "empty": "",
        "currency": "EUR",
        "date": payment.booking_date.strftime(csv_format.date_format),
        "name": payment.counterparty,
        "payer": payment.counterparty if is_credit else "Erika Mustermann",
        "payee": "Erika Mustermann" if is_credit else payment.counterparty,
        "purpose": payment.purpose,
        "amount": amount,
        "debit": "" if is_credit else amount,
        "credit": amount if is_credit else "",
        "unsigned": unsigned_amount,
        "direction": "H" if is_credit else "S",
    }
    return [cells_by_role[role] for role in CSV_LAYOUTS[csv_format.layout_name].values()]


def write_csv(payments, csv_format):
    output = StringIO(newline="")
    options = {"delimiter": csv_format.delimiter, "quoting": csv_format.quoting}
    writer = csv.writer(output, lineterminator=csv_format.line_ending, **options)
    writer.writerow(CSV_LAYOUTS[csv_format.layout_name])
    writer.writerows(create_cells(payment, csv_format) for payment in payments)
    return output.getvalue()


def write_camt(payments, version):
    namespace = f"urn:iso:std:iso:20022:tech:xsd:camt.053.001.{version}"
    xml = ElementMaker(namespace=namespace, nsmap={None: namespace})

    def create_entry(payment):
        is_credit = payment.amount_cents > 0
        name = xml.Nm(payment.counterparty)
        party = xml("Dbtr" if is_credit else "Cdtr", name if version == "02" else xml.Pty(name))
        return xml.Ntry(
            xml.Amt("{}.{:02}".format(*divmod(abs(payment.amount_cents), 100)), Ccy="EUR"),
            xml.CdtDbtInd("CRDT" if is_credit else "DBIT"),
            xml.Sts("BOOK" if version == "02" else xml.Cd("BOOK")),
            xml.BookgDt(xml.Dt(payment.booking_date.isoformat())),
            xml.NtryDtls(xml.TxDtls(xml.RltdPties(party), xml.RmtInf(xml.Ustrd(payment.purpose)))),
        )

    return etree.tostring(xml.Document(xml.BkToCstmrStmt(xml.Stmt(*map(create_entry, payments)))), encoding="unicode")
