from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from erstatto.bookkeeping.bank_files.reading import MAX_UNPACKED_BYTES, read_bank_file
from tests.bank_files.samples import get_read_error, list_amounts, list_reasons, read_sample

PARTIES = "<RltdPties><Dbtr><Nm>Kundin</Nm></Dbtr><Cdtr><Nm>Händler</Nm></Cdtr></RltdPties>"


def create_document(status="BOOK", currency="EUR", indicator="DBIT", extra="", message_tag="BkToCstmrStmt"):
    return (
        f'<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"><{message_tag}><Stmt><Ntry>'
        f'<Amt Ccy="{currency}">1.080</Amt><CdtDbtInd>{indicator}</CdtDbtInd>{extra}<Sts>{status}</Sts>'
        f"<BookgDt><Dt>2026-03-02</Dt></BookgDt><NtryDtls><TxDtls>{PARTIES}</TxDtls></NtryDtls>"
        f"</Ntry></Stmt></{message_tag}></Document>"
    ).encode()


def create_archive(members):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, data in members.items():
            archive.writestr(name, data)
    return output.getvalue()


def test_point_is_always_decimal_separator():
    assert list_amounts(read_bank_file(create_document())) == [-1_08]


def test_namespace_may_have_prefix():
    data = create_document().replace(b"<", b"<c:").replace(b"<c:/", b"</c:").replace(b"xmlns", b"xmlns:c")
    assert list_amounts(read_bank_file(data)) == [-1_08]


@pytest.mark.parametrize("encoding", ["utf-16", "cp1252", "utf-8-sig"])
def test_resaved_document_ignores_declared_encoding(encoding):
    data = read_sample("camt053-v08.xml")
    assert read_bank_file(data.decode().encode(encoding)) == read_bank_file(data)


@pytest.mark.parametrize(
    ("data", "expected_reason"),
    [(create_document(status="PDNG"), "pending"), (create_document(currency="CHF"), "otherCurrency")],
    ids=["pending", "francs"],
)
def test_entry_is_skipped_with_reason(data, expected_reason):
    assert list_reasons(read_bank_file(data)) == [expected_reason]


def test_reversed_debit_names_its_creditor():
    [row] = read_bank_file(create_document(indicator="CRDT", extra="<RvslInd>true</RvslInd>")).booked_rows
    assert (row.amount_cents, row.counterparty) == (1_08, "Händler")


def test_entity_is_refused_instead_of_resolved(tmp_path):
    (tmp_path / "name.txt").write_text("Local file")
    doctype = f'<!DOCTYPE Document [<!ENTITY name SYSTEM "{(tmp_path / "name.txt").as_uri()}">]>'.encode()
    assert get_read_error(doctype + create_document().replace(b"Kundin", b"&name;")).code == "bankFileDamaged"


def test_truncated_document_is_refused():
    assert get_read_error(read_sample("camt053-v02.xml")[:3000]).code == "bankFileDamaged"


def test_archive_gives_entries_of_all_statements():
    archive = create_archive({"1.xml": create_document(), "2.XML": create_document(indicator="CRDT")})
    assert list_amounts(read_bank_file(archive)) == [-1_08, 1_08]


def test_archive_ignores_reports_beside_statements():
    archive = create_archive({"1.xml": create_document(), "2.xml": create_document(message_tag="BkToCstmrAcctRpt")})
    assert list_amounts(read_bank_file(archive)) == [-1_08]


@pytest.mark.parametrize(
    ("members", "expected_code"),
    [
        ({"xl/workbook.xml": b"<workbook/>"}, "bankFileIsSpreadsheet"),
        ({"notes.txt": b"text"}, "notABankExport"),
    ],
)
def test_other_archive_is_refused(members, expected_code):
    assert get_read_error(create_archive(members)).code == expected_code


def test_oversized_archive_is_not_unpacked():
    assert get_read_error(create_archive({"1.xml": bytes(MAX_UNPACKED_BYTES + 1)})).code == "bankFileTooLong"
