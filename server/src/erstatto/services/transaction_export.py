"""The transactions of a business as CSV. It is German, like the statement, because it goes to advisors and offices."""

from itertools import chain
from typing import Any

from sqlalchemy import Row, select

from erstatto.bookkeeping.categories import CATEGORIES, Category, VatTreatment
from erstatto.bookkeeping.spreadsheet import CellValue, convert_to_euros, write_csv
from erstatto.bookkeeping.sums import calculate_included_vat
from erstatto.bookkeeping.timing import get_statement_year
from erstatto.core.database import db
from erstatto.models import Document, TaxReturn, Transaction
from erstatto.services.statement_labels import LINE_LABELS
from erstatto.services.transaction_rows import READ_BATCH_SIZE, create_business_condition
from erstatto.tax.money import divide_rounded

HEADER = (
    "Datum",
    "Name",
    "Verwendungszweck",
    "Betrag (EUR)",
    "Kategorie",
    "Umsatzsteuer laut Rechnung",
    "Betrieblicher Anteil (%)",
    "Betrieblich brutto (EUR)",
    "Darin Umsatzsteuer (EUR)",
    "Steuerjahr",
    "Beleg",
)
# The categories that are no line of the statement, beside those that are.
CATEGORY_LABELS: dict[Category | None, str] = {
    None: "Nicht zugeordnet",
    "sales": "Umsatzerlöse",
    "assetPurchase": "Kauf von Anlagevermögen",
    "neutral": "Umbuchung, Darlehen oder Gewerbesteuer",
    "private": "Privat",
    **{category: label for category in CATEGORIES for key, label in LINE_LABELS.items() if key == category},
}
VAT_LABELS: dict[VatTreatment, str] = {
    "standard": "Regelsatz",
    "reduced": "Ermäßigter Satz",
    "none": "Keine",
    "euBusiness": "Unternehmen in der EU",
    "nonEuBusiness": "Unternehmen außerhalb der EU",
}
COLUMNS = (
    Transaction.booking_date,
    Transaction.details,
    Transaction.category,
    Transaction.vat_treatment,
    Transaction.business_share_percent,
    Transaction.is_for_adjacent_year,
    Document.name.label("receipt_name"),
)

TransactionRow = Row[*tuple[Any, ...]]


def list_business_cells(row: TransactionRow) -> list[CellValue]:
    """Empty for a row that does not count, so that the columns add up to the business's figures."""
    if row.category is None or CATEGORIES[row.category].kind == "neither":
        return [None] * 5
    business_cents = divide_rounded(row.details.gross_cents * row.business_share_percent, 100)
    return [
        VAT_LABELS[row.vat_treatment],
        row.business_share_percent,
        convert_to_euros(business_cents),
        convert_to_euros(calculate_included_vat(business_cents, row.vat_treatment)),
        get_statement_year(row.booking_date, row.is_for_adjacent_year),
    ]


def list_cells(row: TransactionRow) -> list[CellValue]:
    return [
        row.booking_date,
        row.details.counterparty,
        row.details.purpose,
        convert_to_euros(row.details.gross_cents),
        CATEGORY_LABELS[row.category],
        *list_business_cells(row),
        row.receipt_name,
    ]


def create_transactions_csv(tax_return: TaxReturn, business_id: str) -> bytes:
    statement = (
        select(*COLUMNS)
        .outerjoin(Document, Document.id == Transaction.receipt_id)
        .where(create_business_condition(tax_return, business_id))
        .order_by(Transaction.booking_date, Transaction.id)
        .execution_options(yield_per=READ_BATCH_SIZE)
    )
    return write_csv(chain([HEADER], map(list_cells, db.session.execute(statement))))
