"""ISO 20022 statements (camt.053) and account reports (camt.052) of any version. A batch is one entry."""

import re
from decimal import Decimal
from itertools import chain

from lxml import etree

from erstatto.bookkeeping.bank_files.amounts import check_amount_limit
from erstatto.bookkeeping.bank_files.dates import parse_date
from erstatto.bookkeeping.bank_files.errors import BankFileError, check_file_limit
from erstatto.bookkeeping.bank_files.models import EURO, MAX_FILE_ROW_COUNT, BankFile, BookedRow, Cell, SkippedRow
from erstatto.bookkeeping.bank_files.texts import clean_text, extract_counterparty

Element = etree._Element

STATEMENT_TAG = "BkToCstmrStmt"
REPORT_TAG = "BkToCstmrAcctRpt"
# An element or attribute takes up to 400 bytes in the parsed tree.
MAX_DOCUMENT_NODE_COUNT = 750_000
MAX_FILE_NODE_COUNT = 2_000_000
AMOUNT_PATTERN = re.compile(r"[0-9]{1,18}(?:\.(?:[0-9]{1,2}0*)?)?|\.[0-9]{1,2}0*")
SIGNS_BY_INDICATOR = {"CRDT": 1, "DBIT": -1}


def count_nodes(text: str) -> int:
    """Return an upper bound of the elements, attributes and entity references, without parsing."""
    return text.count("<") - text.count("</") + text.count("=") + text.count("&")


def parse_message(text: str) -> Element | None:
    """Return the statement or the report of an XML document, with the namespaces removed."""
    parser = etree.XMLParser(encoding="utf-8", resolve_entities=False, no_network=True, remove_comments=True)
    try:
        root = etree.fromstring(text.strip().encode(), parser)
    except etree.XMLSyntaxError as error:
        if STATEMENT_TAG in text or REPORT_TAG in text:
            raise BankFileError("bankFileDamaged", f"the XML is malformed in line_number={error.lineno}") from error
        return None
    # An unresolved entity would cut a name or an amount short.
    if next(root.iter(etree.Entity), None) is not None:
        raise BankFileError("bankFileDamaged", "the XML refers to an entity, which is not resolved")
    for element in root.iter(etree.Element):
        element.tag = str(element.tag).rpartition("}")[2]
    return next(root.iter(STATEMENT_TAG, REPORT_TAG), None)


def find_text(element: Element, *paths: str) -> str:
    return next(filter(None, (clean_text(element.findtext(path) or "") for path in paths)), "")


def read_counterparty(entry: Element, details: Element, is_credit: bool) -> str:
    # A returned payment names the parties of the original one.
    is_return = find_text(entry, "RvslInd") in ("true", "1") or details.find("RtrInf") is not None
    party = "Dbtr" if is_credit != is_return else "Cdtr"
    return find_text(details, f"RltdPties/{party}/Nm", f"RltdPties/{party}/Pty/Nm")


def read_purpose(details: Element) -> str:
    text = clean_text(" ".join(line.text or "" for line in details.iterfind("RmtInf/Ustrd")))
    return text or find_text(details, "RmtInf/Strd/CdtrRefInf/Ref", "AddtlTxInf")


def read_texts(entry: Element, is_credit: bool) -> tuple[str, str]:
    """Return the counterparty and the purpose. A batch lists its distinct names and purposes."""
    all_details = entry.findall("NtryDtls/TxDtls")
    names = dict.fromkeys(read_counterparty(entry, details, is_credit) for details in all_details)
    purposes = dict.fromkeys(map(read_purpose, all_details))
    purpose = ", ".join(filter(None, purposes)) or find_text(entry, "AddtlNtryInf")
    return ", ".join(filter(None, names)) or extract_counterparty(purpose), purpose


def read_amount_cents(entry: Element, line_number: int) -> int:
    text, indicator = find_text(entry, "Amt"), find_text(entry, "CdtDbtInd").upper()
    if not AMOUNT_PATTERN.fullmatch(text) or indicator not in SIGNS_BY_INDICATOR:
        raise BankFileError("bankAmountInvalid", "not an amount with CRDT or DBIT", line_number, f"{text} {indicator}")
    return int(Decimal(text) * 100) * SIGNS_BY_INDICATOR[indicator]


def read_entry(entry: Element) -> BookedRow | SkippedRow:
    line_number = entry.sourceline or 0
    amount_cents = read_amount_cents(entry, line_number)
    currency = next((amount.get("Ccy", EURO).upper() for amount in entry.iterchildren("Amt")), EURO)
    counterparty, purpose = read_texts(entry, amount_cents > 0)
    date_text = find_text(entry, "BookgDt/Dt", "BookgDt/DtTm", "ValDt/Dt", "ValDt/DtTm")
    booking_date = parse_date(date_text)
    if find_text(entry, "Sts/Cd", "Sts").upper() not in ("BOOK", ""):
        return SkippedRow(line_number, "pending", counterparty, booking_date, amount_cents, currency)
    if booking_date is None:
        raise BankFileError("bankDateInvalid", "not a date", line_number, date_text)
    if currency != EURO:
        return SkippedRow(line_number, "otherCurrency", counterparty, booking_date, amount_cents, currency)
    check_amount_limit(amount_cents, Cell(line_number, find_text(entry, "Amt")))
    return BookedRow(line_number, booking_date, amount_cents, counterparty, purpose)


def read_document(text: str) -> list[BookedRow | SkippedRow] | None:
    """Return None for XML without a message. The tree is freed on return, so only one exists at a time."""
    message = parse_message(text)
    return None if message is None else list(map(read_entry, message.iterfind("*/Ntry")))


def read_camt_documents(texts: list[str]) -> BankFile:
    node_counts = list(map(count_nodes, texts))
    check_file_limit(max(node_counts, default=0), "MAX_DOCUMENT_NODE_COUNT", MAX_DOCUMENT_NODE_COUNT)
    check_file_limit(sum(node_counts), "MAX_FILE_NODE_COUNT", MAX_FILE_NODE_COUNT)
    # Reports announce the entries that the statement of the day repeats.
    statement_texts = [text for text in texts if STATEMENT_TAG in text]
    documents = [rows for rows in map(read_document, statement_texts or texts) if rows is not None]
    if not documents:
        raise BankFileError("notABankExport", "the file is not a bank export: it has no camt.053 or camt.052 message")
    check_file_limit(sum(map(len, documents)), "MAX_FILE_ROW_COUNT", MAX_FILE_ROW_COUNT)
    bank_file = BankFile("CAMT.053" if statement_texts else "CAMT.052")
    for row in chain.from_iterable(documents):
        bank_file.add_row(row)
    return bank_file
