"""Decoding of photos, and removal of their lighting."""

import io

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

from erstatto.wage_statement.errors import NotAStatementError

GrayImage = NDArray[np.uint8]
Mask = NDArray[np.bool_]

MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PIXELS = 3000
MIN_SIDE_PIXELS = 200
# Wider than any stroke of text, narrower than a shaded table row.
BACKGROUND_KERNEL_PIXELS = 15
MIN_INK_DARKNESS = 40


def decode_image(data: bytes) -> GrayImage:
    try:
        with Image.open(io.BytesIO(data), formats=("JPEG", "PNG", "WEBP")) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise NotAStatementError(f"size={source.size} exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}")
            image = ImageOps.exif_transpose(source)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise NotAStatementError("data is not a complete JPEG, PNG or WebP image") from error
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    image = image.convert("L")
    image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
    if min(image.size) < MIN_SIDE_PIXELS:
        raise NotAStatementError(f"size={image.size} is below MIN_SIDE_PIXELS={MIN_SIDE_PIXELS}")
    return np.array(image)


def measure_darkness(image: GrayImage) -> GrayImage:
    """Return how much darker each pixel is than the paper around it: 0 for paper, in light or shadow, 255 for black."""
    kernel = np.ones((BACKGROUND_KERNEL_PIXELS, BACKGROUND_KERNEL_PIXELS), np.uint8)
    paper = cv2.morphologyEx(cv2.GaussianBlur(image, (0, 0), 1.2), cv2.MORPH_CLOSE, kernel)
    darkness = 255 - cv2.divide(image, paper, scale=255)
    # On a dark table, sensor noise alone would be a large relative difference.
    darkness[paper < 0.25 * np.percentile(paper, 95)] = 0
    return darkness.astype(np.uint8)


def find_ink(darkness: GrayImage) -> Mask:
    """Threshold against the darkest pixel nearby, so that sharp and blurred text keep their outlines."""
    smoothed = cv2.GaussianBlur(darkness, (0, 0), 0.7)
    peak = cv2.dilate(smoothed, np.ones((BACKGROUND_KERNEL_PIXELS, BACKGROUND_KERNEL_PIXELS), np.uint8))
    return np.asarray((smoothed > 0.45 * peak) & (peak > MIN_INK_DARKNESS))
