"""The entry points. The kind of a file is decided by its content, not by its name."""

import zlib
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from bs4 import UnicodeDammit

from erstatto.bookkeeping.bank_files.camt import read_camt_documents
from erstatto.bookkeeping.bank_files.errors import BankFileError, check_file_limit
from erstatto.bookkeeping.bank_files.mapping import apply_mapping, describe_table
from erstatto.bookkeeping.bank_files.models import BankFile, ColumnMapping, TableDescription
from erstatto.bookkeeping.bank_files.table_rows import read_table_rows
from erstatto.bookkeeping.bank_files.tables import read_tables

MAX_UNPACKED_BYTES = 50_000_000
MAX_MEMBER_COUNT = 10_000
ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
SPREADSHEET_MEMBERS = {"xl/workbook.xml", "content.xml", "Index/Document.iwa"}


def decode_text(data: bytes) -> str:
    return UnicodeDammit(data, user_encodings=["utf-8", "cp1252"]).unicode_markup or ""


def create_spreadsheet_error() -> BankFileError:
    return BankFileError("bankFileIsSpreadsheet", "the file is a spreadsheet, not a bank export in CSV or CAMT format")


def unpack_xml_documents(data: bytes) -> list[str]:
    """Banks deliver CAMT as an archive with one document per day."""
    try:
        with ZipFile(BytesIO(data)) as archive:
            if SPREADSHEET_MEMBERS.intersection(archive.namelist()):
                raise create_spreadsheet_error()
            members = [member for member in archive.infolist() if member.filename.lower().endswith(".xml")]
            check_file_limit(len(members), "MAX_MEMBER_COUNT", MAX_MEMBER_COUNT)
            check_file_limit(sum(member.file_size for member in members), "MAX_UNPACKED_BYTES", MAX_UNPACKED_BYTES)
            # zipfile decompresses bzip2 and LZMA without a bound, whatever size is asked for.
            if any(member.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for member in members):
                raise BankFileError("bankFileDamaged", "the ZIP archive uses a compression other than deflate")
            # Without a size, read decompresses all data, even if the member declares less.
            return [decode_text(archive.open(member).read(member.file_size)) for member in members]
    # RuntimeError stands for a password or an unsupported ZIP feature.
    except (BadZipFile, EOFError, OSError, RuntimeError, ValueError, zlib.error) as error:
        raise BankFileError("bankFileDamaged", "the ZIP archive cannot be unpacked") from error


def read_csv(text: str, mapping: ColumnMapping | None) -> BankFile:
    tables = read_tables(text)
    if not tables[0].is_recognized and mapping is None:
        raise BankFileError("bankLayoutUnknown", "no header names a date, an amount and a text: map the columns")
    bank_file = BankFile(tables[0].layout.name)
    for table in tables:
        is_mapped = mapping is not None and table.header == tables[0].header
        for row in read_table_rows(apply_mapping(table, mapping) if mapping and is_mapped else table, mapping):
            bank_file.add_row(row)
    return bank_file


def read_bank_file(data: bytes, mapping: ColumnMapping | None = None) -> BankFile:
    """Raise BankFileError unless every row is understood. mapping applies to CSV files only."""
    if data.startswith(b"%PDF-"):
        raise BankFileError("bankFileIsPdf", "the file is a PDF, not a bank export in CSV or CAMT format")
    if data.startswith(XLS_SIGNATURE):
        raise create_spreadsheet_error()
    if data.startswith(ZIP_SIGNATURE):
        return read_camt_documents(unpack_xml_documents(data))
    text = decode_text(data)
    return read_camt_documents([text]) if text.lstrip().startswith("<") else read_csv(text, mapping)


def describe_columns(data: bytes) -> TableDescription:
    return describe_table(read_tables(decode_text(data))[0])
