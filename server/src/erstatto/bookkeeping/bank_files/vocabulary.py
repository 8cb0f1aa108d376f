"""The column names and cell values that banks share. They are compared through create_label_key."""

from typing import Literal

from erstatto.bookkeeping.bank_files.models import SkipReason
from erstatto.bookkeeping.bank_files.texts import create_label_keys

ColumnRole = Literal[
    "date",
    "value_date",
    "amount",
    "debit",
    "credit",
    "fee",
    "currency",
    "status",
    "counterparty",
    "payer",
    "payee",
    "purpose",
    "booking_type",
    "balance_impact",
]
AMOUNT_ROLES: tuple[ColumnRole, ...] = ("amount", "debit", "credit")
# Within a role, an earlier name is preferred.
ColumnNames = dict[ColumnRole, tuple[str, ...]]

# fmt: off
VALUE_DATE_NAMES = ("Valuta", "Valutadatum", "Wertstellung", "Wertstellungsdatum", "Value Date")
GENERAL_COLUMN_NAMES: ColumnNames = {
    "date": (
        "Buchungstag", "Buchungsdatum", "Buchung", "Booking Date", "Posting Date", "Completed Date",
        "Datum des Abschlusses", "Date completed (UTC)", "Abrechnungsdatum (UTC)", "Settlement date (UTC)",
        "Abrechnungsdatum", "Settlement date", "Zahlungsdatum", "Payment date", "Datum", "Date", "Transaktionsdatum",
        "Transaction Date", "Belegdatum", *VALUE_DATE_NAMES,
    ),
    "value_date": VALUE_DATE_NAMES,
    "amount": (
        "Betrag (EUR)", "Betrag in EUR", "Amount (EUR)", "Amount in EUR", "Umsatz in EUR", "Umsatz (EUR)", "Betrag",
        "Amount", "Buchungsbetrag", "Zahlungsbetrag", "Payment amount", "Umsatz", "Gesamtbetrag (inkl. MwSt.)",
        "Total amount (incl. VAT)",
    ),
    "debit": (
        "Soll", "Soll (EUR)", "Debit", "Debit (EUR)", "Belastung", "Ausgang", "Ausgaben", "Paid out", "Money out",
    ),
    "credit": (
        "Haben", "Haben (EUR)", "Credit", "Credit (EUR)", "Kredit (EUR)", "Gutschrift", "Eingang", "Einnahmen",
        "Paid in", "Money in",
    ),
    "fee": ("Gebühr", "Gebühren", "Entgelt", "Gebühren & Steuern", "Fee", "Fees", "Fees & Taxes"),
    "currency": ("Buchungswährung", "Zahlungswährung", "Payment currency", "Währung", "Currency"),
    "status": ("Status", "State", "Buchungsstatus", "Booking status"),
    "counterparty": (
        "Begünstigter/Zahlungspflichtiger", "Auftraggeber/Begünstigter", "Begünstigter/Auftraggeber",
        "Auftraggeber/Empfänger", "Empfänger/Auftraggeber", "Empfänger/Auftraggeber Name", "Sender/Empfänger",
        "Empfänger/Zahlungspflichtiger", "Name Zahlungsbeteiligter", "Zahlungsbeteiligter", "Name der Gegenpartei",
        "Gegenpartei", "Gegenkonto Inhaber", "Geschäftspartner", "Partner Name", "Counterparty name",
        "Sender or recipient", "Empfänger 1", "Händler", "Merchant", "Name", "Counterparty",
    ),
    "payer": ("Zahlungspflichtige*r", "Zahlungspflichtiger", "Auftraggeber", "Sender", "Payer", "Payer Name"),
    "payee": (
        "Zahlungsempfänger*in", "Zahlungsempfänger", "Empfänger", "Begünstigter", "Payee", "Payee Name",
        "Beneficiary name",
    ),
    "purpose": (
        "Verwendungszweck", "Vorgang/Verwendungszweck", "Vwz.0", "Payment Reference", "Purpose", "Reason", "Betreff",
        "Beschreibung", "Transaktionsbeschreibung", "Description", "Buchungstext", "Referenz", "Reference", "Details",
        "Text", "Memo",
    ),
    "booking_type": ("Umsatzart", "Buchungsart", "Transaktionstyp", "Transaction type", "Vorgang", "Typ", "Type"),
}

BOOKED_STATUSES = create_label_keys(
    "", "Gebucht", "Umsatz gebucht", "Abgeschlossen", "Abgerechnet", "Ausgeführt", "Verarbeitet", "Booked", "Cleared",
    "Completed", "Executed", "Posted", "Processed", "Settled",
)
PENDING_STATUSES = create_label_keys(
    "Vorgemerkt", "Umsatz vorgemerkt", "Ausstehend", "Offen", "In Bearbeitung", "Geplant", "Pending", "Processing",
    "Authorized", "Scheduled",
)
CANCELLED_STATUSES = create_label_keys(
    "Storniert", "Abgelehnt", "Abgebrochen", "Abgelaufen", "Entfernt", "Fehlgeschlagen", "Rückgängig gemacht",
    "Canceled", "Cancelled", "Declined", "Denied", "Expired", "Failed", "Rejected", "Removed", "Reverted",
)
SKIP_REASONS_BY_STATUS: dict[str, SkipReason] = {
    **dict.fromkeys(PENDING_STATUSES, "pending"),
    **dict.fromkeys(CANCELLED_STATUSES, "cancelled"),
}

DEBIT_MARKS = create_label_keys("S", "Soll", "D", "DR", "DBIT", "Debit", "Belastung", "Ausgang", "Ausgabe", "Out")
CREDIT_MARKS = create_label_keys("H", "Haben", "C", "CR", "CRDT", "Credit", "Gutschrift", "Eingang", "Einnahme", "In")

BALANCE_LABELS = frozenset({
    "anfangssaldo", "endsaldo", "tagessaldo", "alter kontostand", "neuer kontostand", "opening balance",
    "closing balance",
})
# fmt: on
