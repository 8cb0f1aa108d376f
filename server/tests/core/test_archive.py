from io import BytesIO
from zipfile import ZipFile

import pytest

from erstatto.core.archive import Archive
from tests.factories import NOW


def write_files(*names):
    with ZipFile(BytesIO(), "w") as zip_file:
        archive = Archive(zip_file, NOW)
        return [archive.write_file("documents", name, "pdf", b"") for name in names]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Rechnung Müller ş", "Rechnung Müller ş"),
        ("../../etc/passwd", "_.._etc_passwd"),
        ("C:\\a|b?", "C__a_b_"),
        ("CON", "CON_"),
        ("..", "file"),
        ("a\u202efdp\n", "afdp"),
        ("ä" * 200, "ä" * 60),
    ],
)
def test_name_is_safe(name, expected_name):
    assert write_files(name) == [f"documents/{expected_name}.pdf"]


def test_paths_differ_in_more_than_case_and_normalization():
    paths = write_files("Ä", "ä", "A\u0308", "Ä (2)")
    assert paths == ["documents/Ä.pdf", "documents/ä (2).pdf", "documents/Ä (3).pdf", "documents/Ä (2) (2).pdf"]
