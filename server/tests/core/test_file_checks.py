from contextlib import suppress
from io import BytesIO
from zipfile import ZipFile

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from erstatto.core.errors import ApiError
from erstatto.core.file_checks import check_file, decode_file
from erstatto_dev.sample_files import create_invoice_pdf, create_receipt_photo, encode_image

PDF = create_invoice_pdf()
FILES_BY_MIME = {
    "application/pdf": PDF,
    "image/jpeg": create_receipt_photo("JPEG", 300),
    "image/png": create_receipt_photo("PNG", 300),
    "image/webp": create_receipt_photo("WEBP", 300),
}


def get_error_code(data):
    with pytest.raises(ApiError) as error_info:
        check_file(data)
    return error_info.value.code


def create_archive():
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("invoice.pdf", PDF)
    return output.getvalue()


def open_thumbnail(data):
    return Image.open(BytesIO(check_file(data).thumbnail))


@pytest.mark.parametrize("mime", FILES_BY_MIME)
def test_type_is_detected(mime):
    assert check_file(FILES_BY_MIME[mime]).mime == mime


@pytest.mark.parametrize(
    "data",
    [b"\xef\xbb\xbf\r\n" + PDF, PDF + bytes(5000), PDF + b"<html></html>" * 200, create_invoice_pdf(user_password="")],
    ids=["prefix", "padding", "appended HTML", "owner password only"],
)
def test_pdf_that_readers_open_is_accepted(data):
    assert check_file(data).page_count == 1


def test_empty_file_is_refused():
    assert get_error_code(b"") == "fileEmpty"


@pytest.mark.parametrize("mime", FILES_BY_MIME)
@pytest.mark.parametrize("kept_fraction", [0.05, 0.5, 0.95])
def test_truncated_file_is_refused(mime, kept_fraction):
    data = FILES_BY_MIME[mime]
    assert get_error_code(data[: int(len(data) * kept_fraction)]) == "fileDamaged"


def test_pdf_truncated_after_early_end_marker_is_refused():
    assert get_error_code(PDF + b"12 0 obj\n<< /Length 900 >>\nstream\nBT") == "fileDamaged"


def test_pdf_with_password_is_refused():
    assert get_error_code(create_invoice_pdf(user_password="secret")) == "filePasswordProtected"


@pytest.mark.parametrize(
    "data",
    [b"MZ\x90\x00", b"<!doctype html><title>Login</title>", b"<svg/>", b"\0\0\0\x18ftypheic", create_archive()],
    ids=["program", "HTML", "SVG", "HEIC", "ZIP"],
)
def test_other_content_is_refused(data):
    assert get_error_code(data) == "fileTypeUnsupported"


def test_pdf_with_100_pages_is_accepted():
    assert check_file(create_invoice_pdf(page_count=100)).page_count == 100


def test_pdf_with_101_pages_is_refused():
    assert get_error_code(create_invoice_pdf(page_count=101)) == "tooManyPages"


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 20_000)])
def test_image_above_50_megapixels_is_refused(size):
    assert get_error_code(encode_image(Image.new("1", size), "PNG")) == "tooManyPixels"


def test_thumbnail_follows_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    assert open_thumbnail(encode_image(Image.new("RGB", (480, 240)), exif=exif)).size == (120, 240)


def test_photo_with_malformed_exif_data_is_accepted():
    assert check_file(encode_image(Image.new("RGB", (480, 240)), "PNG", exif=b"Exif\0\0damaged")).mime == "image/png"


def test_truncated_photo_smaller_than_thumbnail_is_refused():
    assert get_error_code(create_receipt_photo("PNG", 100)[:-200]) == "fileDamaged"


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_gray"),
    [("RGBA", (0, 0, 0, 0), "PNG", 255), ("I;16", 128 * 256, "PNG", 128), ("CMYK", (0, 0, 0, 255), "JPEG", 0)],
)
def test_thumbnail_keeps_brightness(mode, color, image_format, expected_gray):
    thumbnail = open_thumbnail(encode_image(Image.new(mode, (500, 500), color), image_format))
    assert thumbnail.convert("L").getpixel((0, 0)) == pytest.approx(expected_gray, abs=2)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.sampled_from(list(FILES_BY_MIME)), st.integers(0, 1500), st.binary(min_size=1, max_size=8))
def test_corrupted_file_is_refused_or_has_thumbnail(mime, offset, replacement):
    data = FILES_BY_MIME[mime]
    with suppress(ApiError):
        _, thumbnail = decode_file(data[:offset] + replacement + data[offset + len(replacement) :], mime)
        assert Image.open(BytesIO(thumbnail)).format == "JPEG"
