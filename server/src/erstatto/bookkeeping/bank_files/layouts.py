"""The CSV layouts. Each states only where it departs from the general column names and rules."""

import re
from dataclasses import dataclass, field
from functools import cached_property
from typing import Literal

from erstatto.bookkeeping.bank_files.models import SkipReason
from erstatto.bookkeeping.bank_files.texts import create_label_key, create_label_keys
from erstatto.bookkeeping.bank_files.vocabulary import GENERAL_COLUMN_NAMES, ColumnNames, ColumnRole

Columns = dict[ColumnRole, list[int]]


@dataclass(frozen=True)
class SkipRule:
    """Leaves out the rows whose cell for role matches pattern as a whole, in any letter case."""

    role: ColumnRole
    pattern: str
    reason: SkipReason
    requires_zero_amount: bool = False


@dataclass(frozen=True)
class Layout:
    name: str | None
    # A header has this layout if it has all names of one signature.
    signatures: tuple[tuple[str, ...], ...]
    column_names: ColumnNames = field(default_factory=dict)
    # unsigned: another column marks each row as debit or credit. inverted: spending is positive.
    sign: Literal["signed", "unsigned", "inverted"] = "signed"
    # The factor that turns the fee column into a change of the balance. None if the layout leaves it open.
    fee_factor: Literal[-1, 1] | None = None
    is_in_cents: bool = False
    skip_rules: tuple[SkipRule, ...] = ()
    # Statuses that count as booked in addition to the general ones.
    booked_statuses: frozenset[str] = frozenset()
    # Splits a text that holds both the name and the purpose.
    text_pattern: re.Pattern[str] | None = None
    # For a file without a header, which is recognized by the last cell of its first row.
    implied_header: tuple[str, ...] = ()
    last_cell_pattern: str = ""

    @cached_property
    def signature_keys(self) -> list[frozenset[str]]:
        return [create_label_keys(*signature) for signature in self.signatures]

    def find_columns(self, header_keys: list[str]) -> Columns:
        """Return the indexes of each role's columns, the preferred one first."""
        return {
            role: [header_keys.index(key) for key in map(create_label_key, names) if key in header_keys]
            for role, names in (GENERAL_COLUMN_NAMES | self.column_names).items()
        }


GENERAL_LAYOUT = Layout(name=None, signatures=((),))

LAYOUTS = (
    Layout(
        "Sparkasse",
        (("Auftragskonto", "Buchungstag", "Beguenstigter/Zahlungspflichtiger"),),
        column_names={"status": ("Info",)},
    ),
    Layout("DKB", (("Buchungsdatum", "Zahlungspflichtige*r", "Zahlungsempfänger*in"),)),
    Layout(
        "DKB",
        (("Buchungstag", "Auftraggeber / Begünstigter", "Betrag (EUR)"),),
        column_names={"booking_type": ("Buchungstext",)},
        # With an amount, the quarterly closing books interest.
        skip_rules=(SkipRule("booking_type", "Abschluss", "balance", requires_zero_amount=True),),
    ),
    Layout("ING", (("Buchung", "Auftraggeber/Empfänger", "Buchungstext"),)),
    Layout(
        "comdirect",
        (("Buchungstag", "Vorgang", "Buchungstext", "Umsatz in EUR"),),
        text_pattern=re.compile(
            r"(?:(?:Auftraggeber|Empfänger|Zahlungspflichtiger): ?(?P<counterparty>.*?) ?(?:Kto/IBAN:.*?)?)?"
            r"(?:Buchungstext: ?(?P<purpose>.*?))?(?: ?Ref\. \S+)?",
            re.IGNORECASE,
        ),
    ),
    Layout("Commerzbank", (("Umsatzart", "IBAN Kontoinhaber"), ("Umsatzart", "IBAN Auftraggeberkonto"))),
    Layout("Volksbank", (("IBAN Auftragskonto", "Buchungstag", "Saldo nach Buchung"),)),
    Layout("Volksbank", (("Empfänger/Zahlungspflichtiger", "Vorgang/Verwendungszweck", "Umsatz"),), sign="unsigned"),
    Layout("Deutsche Bank / Postbank", (("Begünstigter / Auftraggeber", "Soll", "Haben"),)),
    Layout(
        "N26",
        (
            ("Booking Date", "Partner Name", "Amount (EUR)"),
            ("Empfänger", "Transaktionstyp", "Betrag (EUR)"),
            ("Payee", "Transaction type", "Amount (EUR)"),
        ),
    ),
    Layout(
        "Revolut",
        (("Started Date", "Completed Date", "Fee"), ("Datum des Beginns", "Datum des Abschlusses", "Gebühr")),
        column_names={"counterparty": ("Description", "Beschreibung"), "purpose": ("Type", "Art")},
        fee_factor=-1,
    ),
    Layout(
        "Revolut Business",
        (("Date started (UTC)", "Date completed (UTC)", "Fee"),),
        column_names={"counterparty": ("Description",), "purpose": ("Reference",)},
        fee_factor=1,
    ),
    Layout(
        "PayPal",
        (("Brutto", "Netto", "Transaktionscode"), ("Gross", "Net", "Transaction ID")),
        column_names={
            "amount": ("Brutto", "Gross"),
            "purpose": ("Betreff", "Subject", "Artikelbezeichnung", "Item Title", "Hinweis", "Note"),
            "booking_type": ("Typ", "Type", "Beschreibung", "Description"),
            "balance_impact": ("Auswirkung auf Guthaben", "Balance Impact"),
        },
        fee_factor=1,
        skip_rules=(
            SkipRule("booking_type", r".*(?:Einbehaltung|\bHold\b).*", "hold"),
            SkipRule("balance_impact", "Memo", "hold"),
        ),
        # The refund is a row of its own.
        booked_statuses=create_label_keys(
            "Zurückgezahlt", "Teilweise zurückgezahlt", "Rückerstattet", "Refunded", "Partially Refunded"
        ),
    ),
    Layout(
        "Qonto",
        (("Name der Gegenpartei", "Gesamtbetrag (inkl. MwSt.)"), ("Counterparty name", "Total amount (incl. VAT)")),
    ),
    Layout("Kontist", (("booking_date", "valuta_date", "end_to_end_id", "booking_status"),), is_in_cents=True),
    Layout("Finom", (("Time completed", "Zahlungsbetrag", "Wallet-Name"),)),
    Layout("Vivid", (("Completed date", "Counterparty name", "Payment amount"),)),
    Layout("C24", (("Transaktionstyp", "Buchungsdatum", "Karteneinsatz"),)),
    Layout("Consorsbank", (("Buchung", "Valuta", "Sender / Empfänger"),)),
    Layout("Wise", (("TransferWise ID", "Amount", "Currency"),)),
    Layout(
        "American Express",
        (("Datum", "Betrag", "Erscheint auf Ihrer Abrechnung als"), ("Datum", "Karteninhaber", "Konto #", "Betrag")),
        column_names={"purpose": ("Beschreibung",)},
        sign="inverted",
    ),
    Layout("1822direkt", (("Buchungsschlüssel", "Soll/Haben", "Vwz.0"),), column_names={"amount": ("Soll/Haben",)}),
    Layout(
        "Targobank",
        (),
        implied_header=("Datum", "Buchungstext", "Soll", "Haben", "", "", "Konto"),
        last_cell_pattern=r"'?DE\d{20}'",
    ),
    GENERAL_LAYOUT,
)

TEXT_ROLES: tuple[ColumnRole, ...] = ("counterparty", "payer", "payee", "purpose")


def find_layout(header: list[str]) -> tuple[Layout, Columns] | None:
    """Return the first layout under which header names a date, an amount and a text."""
    header_keys = [create_label_key(name) for name in header]
    for layout in LAYOUTS:
        if any(signature.issubset(header_keys) for signature in layout.signature_keys):
            columns = layout.find_columns(header_keys)
            has_amount = columns["amount"] or (columns["debit"] and columns["credit"])
            if columns["date"] and has_amount and any(columns[role] for role in TEXT_ROLES):
                return layout, columns
    return None


def find_headerless_layout(cells: list[str]) -> Layout | None:
    for layout in LAYOUTS:
        if len(cells) == len(layout.implied_header) and re.fullmatch(layout.last_cell_pattern, cells[-1], re.I):
            return layout
    return None
