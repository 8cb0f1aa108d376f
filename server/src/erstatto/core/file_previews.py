"""Renders a page of a PDF or a photo as JPEG. For a user's file, call it through run_isolated."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageOps

from erstatto.core.isolation import ProcessLimits
from erstatto.wage_statement.pdf import open_pdf

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
JPEG_QUALITY = 80
# A WebP image of 50 megapixels needs 600 MB.
DECODING_LIMITS = ProcessLimits(cpu_seconds=10, memory_bytes=1_000_000_000)


def render_pdf_page(data: bytes, page_index: int, max_side_pixels: int) -> Image.Image:
    with open_pdf(data) as document:
        document.init_forms()  # Otherwise the values of a filled form are not drawn.
        page = document[page_index]
        scale = (max_side_pixels - 0.5) / max(page.get_size())  # render rounds the size up.
        image: Image.Image = page.render(scale=scale).to_pil().copy()
    return image


def render_photo(data: bytes, max_side_pixels: int) -> Image.Image:
    """Return the photo upright, and on white where it is transparent."""
    image: Image.Image = Image.open(BytesIO(data), formats=IMAGE_FORMATS)
    if image.mode == "I;16":
        # convert would clip 16-bit gray to white.
        image = image.point(lambda value: value / 256)
    if image.mode not in ("RGB", "L") or image.has_transparency_data:
        image = image.convert("RGBA")
    # With this gap, a JPEG is decoded at the smallest size that suffices.
    image.thumbnail((max_side_pixels, max_side_pixels), Image.Resampling.HAMMING, reducing_gap=1)
    image.load()  # thumbnail does not decode an image that is small enough.
    # Malformed EXIF data raises errors of many types, and leaves the pixels usable.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    if image.mode != "RGBA":
        return image
    return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image)


def render_preview(data: bytes, mime: str, max_side_pixels: int, page_index: int = 0) -> bytes:
    is_pdf = mime == "application/pdf"
    image = render_pdf_page(data, page_index, max_side_pixels) if is_pdf else render_photo(data, max_side_pixels)
    output = BytesIO()
    image.convert("RGB").save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
