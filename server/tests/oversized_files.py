"""Small files that are expensive to decode, and files at the limits."""

import struct
import zlib
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image

from erstatto_dev.sample_files import encode_image

CSV_HEADER = b"Buchungstag;Name;Verwendungszweck;Betrag\n"
CSV_ROW = b"02.03.2025;A;B;-1,00\n"


def create_png_declaring(side_pixels):
    data = encode_image(Image.new("1", (8, 8)), "PNG")
    header = b"IHDR" + struct.pack(">II", side_pixels, side_pixels) + data[24:29]
    return data[:12] + header + struct.pack(">I", zlib.crc32(header)) + data[33:]


def create_jpeg_declaring(side_pixels):
    data = encode_image(Image.new("L", (8, 8)), "JPEG")
    size_offset = data.index(b"\xff\xc0") + 5
    return data[:size_offset] + struct.pack(">HH", side_pixels, side_pixels) + data[size_offset + 4 :]


def create_webp_declaring(side_pixels):
    """A lossless image of one colour has no pixel data, so the result is valid."""
    data = encode_image(Image.new("RGB", (8, 8)), "WEBP", lossless=True)
    return data[:21] + struct.pack("<I", (side_pixels - 1) << 14 | (side_pixels - 1)) + data[25:]


def create_stream(data, entries=b""):
    return b"<< /Length %d %s >>\nstream\n%s\nendstream" % (len(data), entries, data)


def assemble_pdf(*contents, side_points=595, resources=b"", objects=()):
    """Each of contents is the stream of one page. The first of objects has the number 3."""
    first_number = 3 + len(objects)
    page_numbers = range(first_number, first_number + 2 * len(contents), 2)
    kids = b" ".join(b"%d 0 R" % number for number in page_numbers)
    bodies = [b"<< /Type /Catalog /Pages 2 0 R >>", b"<< /Type /Pages /Count %d /Kids [%s] >>" % (len(contents), kids)]
    bodies += objects
    for number, content in zip(page_numbers, contents, strict=True):
        page = b"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 %d %d] /Resources << %s >> /Contents %d 0 R >>"
        bodies += [page % (side_points, side_points, resources, number + 1), content]
    data, cross_references = b"%PDF-1.7\n", b"0000000000 65535 f \n"
    for number, body in enumerate(bodies, 1):
        cross_references += b"%010d 00000 n \n" % len(data)
        data += b"%d 0 obj\n%s\nendobj\n" % (number, body)
    trailer = b"xref\n0 %d\n%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n"
    return data + trailer % (len(bodies) + 1, cross_references, len(bodies) + 1, len(data))


def create_stream_bomb():
    """2 GB of blanks in a few kilobytes. After a full flush, each block of blanks compresses to the same bytes."""
    compressor = zlib.compressobj()
    first_block, block = (compressor.compress(b" " * 1_000_000) + compressor.flush(zlib.Z_FULL_FLUSH) for _ in range(2))
    return create_stream(zlib.compress(first_block + block * 1999), b"/Filter [/FlateDecode /FlateDecode]")


def create_nested_forms_pdf(depth):
    """Each form draws the next one ten times, so the page has 10 ** depth objects."""
    entries = b"/Subtype /Form /BBox [0 0 595 595] /Resources << /XObject << /Next %d 0 R >> >>"
    forms = [create_stream(b"/Next Do " * 10, entries % (4 + index)) for index in range(depth)]
    forms.append(create_stream(b"0 0 500 500 re f", b"/Subtype /Form /BBox [0 0 595 595]"))
    return assemble_pdf(create_stream(b"/Next Do"), resources=b"/XObject << /Next 3 0 R >>", objects=forms)


def create_shading_pdf():
    """Fills the page with a gradient 200,000 times, which takes little memory."""
    resources = (
        b"/Shading << /Radial << /ShadingType 3 /ColorSpace /DeviceGray /Coords [300 300 0 300 300 600]"
        b" /Function << /FunctionType 2 /Domain [0 1] /N 1 >> >> >>"
    )
    content = create_stream(zlib.compress(b"/Radial sh " * 200_000), b"/Filter /FlateDecode")
    return assemble_pdf(content, resources=resources)


def create_camt(content):
    return b"<Document><BkToCstmrStmt><Stmt>%s</Stmt></BkToCstmrStmt></Document>" % content


def create_entity_expansion_xml():
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    return f'<!DOCTYPE Document [<!ENTITY e0 "text">{entities}]>'.encode() + create_camt(b"&e10;")


def create_archive(member_data, member_count=1, compression=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for index in range(member_count):
            archive.writestr(f"{index}.xml", member_data)
    return output.getvalue()
