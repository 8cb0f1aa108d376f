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
UPSCALED_SIDE_PIXELS = 2200
MIN_SIDE_PIXELS = 200
# Wider than any stroke of text, narrower than a shaded table row.
BACKGROUND_KERNEL = np.ones((15, 15), np.uint8)
MIN_INK_DARKNESS = 35
MIN_RULE_DARKNESS = 15
NOISE_DARKNESS = 6
MAX_BLANK_VARIATION = 14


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
    side = min(max(*image.size, UPSCALED_SIDE_PIXELS), MAX_SIDE_PIXELS)
    if min(image.size) * side / max(image.size) < MIN_SIDE_PIXELS:
        raise NotAStatementError(f"size={image.size} scales to a side below MIN_SIDE_PIXELS={MIN_SIDE_PIXELS}")
    return np.array(ImageOps.contain(image.convert("L"), (side, side), Image.Resampling.LANCZOS))


def measure_darkness(image: GrayImage) -> GrayImage:
    """Return how much darker each pixel is than the paper around it: 0 for paper, in light or shadow, 255 for black."""
    paper = cv2.morphologyEx(cv2.GaussianBlur(image, (0, 0), 1.2), cv2.MORPH_CLOSE, BACKGROUND_KERNEL)
    darkness = cv2.subtract(
        cv2.divide(cv2.subtract(paper, image), paper, scale=255), np.full_like(image, NOISE_DARKNESS)
    )
    return remove_surroundings(np.asarray(darkness, np.uint8), np.asarray(paper, np.uint8))


def find_sheet(darkness: GrayImage) -> Mask:
    """Return the convex hull of the large blank areas, which include the margins of the sheet."""
    reduced = cv2.resize(darkness, None, fx=0.25, fy=0.25, interpolation=cv2.INTER_AREA)
    kernel = np.ones((7, 7), np.uint8)
    is_blank = cv2.morphologyEx(reduced, cv2.MORPH_GRADIENT, kernel) < MAX_BLANK_VARIATION
    blank = cv2.morphologyEx(is_blank.astype(np.uint8), cv2.MORPH_OPEN, kernel)
    contours, _ = cv2.findContours(blank, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    large_contours = [contour for contour in contours if cv2.contourArea(contour) > 0.02 * blank.size]
    if not large_contours:
        return np.ones(darkness.shape, np.bool_)
    sheet = np.zeros(darkness.shape, np.uint8)
    cv2.fillConvexPoly(sheet, 4 * cv2.convexHull(np.concatenate(large_contours)), 1)
    return sheet > 0


def remove_surroundings(darkness: GrayImage, paper: GrayImage) -> GrayImage:
    """Erase the grain of the table. Dark marks on a light ground stay, in case the sheet was found too small."""
    is_sheet = find_sheet(darkness)
    peaks = measure_peaks(darkness)
    is_print = is_sheet & (peaks > MIN_INK_DARKNESS)
    if not is_print.any():
        return darkness
    resembles_print = (peaks > 0.8 * np.percentile(peaks[is_print], 70)) & (paper > 0.5 * np.median(paper[is_sheet]))
    return np.where(is_sheet | resembles_print, darkness, 0).astype(np.uint8)


def measure_peaks(darkness: GrayImage) -> GrayImage:
    """Return the darkness of the darkest stroke near each pixel."""
    return np.asarray(cv2.dilate(cv2.GaussianBlur(darkness, (0, 0), 0.7), BACKGROUND_KERNEL), np.uint8)


def find_ink(darkness: GrayImage) -> Mask:
    """Threshold against the darkest stroke nearby, so that sharp and blurred text keep their outlines."""
    peaks = measure_peaks(darkness)
    return np.asarray((cv2.GaussianBlur(darkness, (0, 0), 0.7) > 0.38 * peaks) & (peaks > MIN_INK_DARKNESS))


def find_components(ink: Mask) -> tuple[NDArray[np.int32], NDArray[np.int32], NDArray[np.float64]]:
    """Return the label image, (left, top, width, height, area) per label, and the centroid's y per label."""
    _, labels, boxes, centroids = cv2.connectedComponentsWithStats(ink.astype(np.uint8))
    return np.asarray(labels, np.int32), np.asarray(boxes, np.int32), np.asarray(centroids[:, 1], np.float64)
