"""Degrades a printed page as a phone's camera or a scanner does."""

import io
from dataclasses import dataclass
from random import Random

import cv2
import numpy as np
from fpdf import FPDF
from numpy.typing import NDArray
from PIL import Image

from erstatto.wage_statement.pdf import open_pdf

Pixels = NDArray[np.float32]

# The size to which the app scales a photo.
PHOTO_WIDTH, PHOTO_HEIGHT = 2250, 3000


@dataclass(frozen=True)
class Conditions:
    seed: int = 0
    quarter_turn_count: int = 0
    rotation_degrees: float = 2
    # The displacement of each corner, and of the middle of the sheet by a fold, as a share of the sheet's size.
    perspective: float = 0.02
    curl: float = 0.002
    # The sheet's height as a share of the photo's.
    coverage: float = 0.9
    blur_pixels: float = 0.9
    shadow_strength: float = 0.2
    noise_level: float = 3
    jpeg_quality: int = 80


def create_random_conditions(random: Random, is_poor: bool = False) -> Conditions:
    """Poor conditions are those in which a person would retake the photo. They test that nothing is guessed."""
    return Conditions(
        seed=random.getrandbits(32),
        quarter_turn_count=random.choice((0, 0, 0, 1, 2, 3)),
        rotation_degrees=random.uniform(-7, 7),
        perspective=random.uniform(0, 0.08 if is_poor else 0.05),
        curl=random.uniform(0, 0.012 if is_poor else 0.006),
        coverage=random.uniform(0.65, 0.85) if is_poor else random.uniform(0.78, 0.93),
        blur_pixels=random.uniform(1.4, 2.25) if is_poor else random.uniform(0.6, 1.65),
        shadow_strength=random.uniform(0, 0.7 if is_poor else 0.5),
        noise_level=random.uniform(2, 9 if is_poor else 6),
        jpeg_quality=random.randint(35, 60) if is_poor else random.randint(60, 90),
    )


def render_pages(pdf: bytes, dpi: int) -> list[Image.Image]:
    with open_pdf(pdf) as document:
        return [page.render(scale=dpi / 72).to_pil().convert("L") for page in document]


def bend_sheet(sheet: Pixels, curl: float, random: np.random.Generator) -> Pixels:
    """Add a curl across the sheet and the two creases of a letter."""
    height, width = sheet.shape
    xs, ys = np.meshgrid(np.arange(width, dtype=np.float32), np.arange(height, dtype=np.float32))
    crease = np.abs((3 * ys / height) % 2 - 1) - 0.5
    bow = np.sin(np.pi * (xs / width + random.uniform(-0.3, 0.3))) * random.choice((-1, 1))
    offsets = curl * height * (bow * (0.4 + ys / height) + 2 * crease * (xs / width - 0.5))
    bent_ys = (ys + offsets).astype(np.float32)
    return np.asarray(cv2.remap(sheet, xs, bent_ys, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE), np.float32)


def create_table_surface(random: np.random.Generator) -> Pixels:
    """Wood grain of random brightness, from dark to nearly as light as the paper."""
    grain_shape = (300, 8) if random.random() < 0.5 else (8, 300)
    grain = cv2.resize(random.normal(0, 1, grain_shape), (PHOTO_WIDTH, PHOTO_HEIGHT), interpolation=cv2.INTER_CUBIC)
    return np.asarray(random.uniform(50, 205) * (1 + random.uniform(0.02, 0.12) * grain), np.float32)


def create_lighting(shadow_strength: float, random: np.random.Generator) -> Pixels:
    """A gradient, and the shadow of the phone with a sharp or soft edge."""
    ys, xs = np.indices((PHOTO_HEIGHT, PHOTO_WIDTH), dtype=np.float32) / PHOTO_HEIGHT
    angle = random.uniform(0, 2 * np.pi)
    distance = (xs - 0.375) * np.cos(angle) + (ys - 0.5) * np.sin(angle)
    shadow = (1 + np.tanh((distance - random.uniform(-0.1, 0.3)) / random.uniform(0.004, 0.06))) / 2
    return np.asarray((0.92 - 0.15 * distance) * (1 - shadow_strength * shadow), np.float32)


def encode_jpeg(pixels: Pixels, quality: int) -> bytes:
    output = io.BytesIO()
    Image.fromarray(np.clip(pixels, 0, 255).astype(np.uint8)).convert("RGB").save(output, "JPEG", quality=quality)
    return output.getvalue()


def photograph_page(page: Image.Image, conditions: Conditions) -> bytes:
    random = np.random.default_rng(conditions.seed)
    sheet = bend_sheet(35 + np.asarray(page, np.float32) * 0.82, conditions.curl, random)
    sheet = np.asarray(cv2.GaussianBlur(sheet, (0, 0), 0.4 * page.height / PHOTO_HEIGHT), np.float32)

    corners = np.array([(0, 0), (page.width, 0), (page.width, page.height), (0, page.height)], np.float32)
    size = np.array(page.size) * conditions.coverage * PHOTO_HEIGHT / page.height
    offsets = (corners / page.size - 0.5 + random.uniform(-1, 1, (4, 2)) * conditions.perspective) * size
    offsets = offsets @ cv2.getRotationMatrix2D((0, 0), conditions.rotation_degrees, 1)[:, :2]
    # The sheet's corners may leave the frame, but its text does not.
    frame_center = np.array((PHOTO_WIDTH, PHOTO_HEIGHT)) / 2
    offsets *= min(1, 1.04 / np.abs(offsets / frame_center).max())
    transform = cv2.getPerspectiveTransform(corners, (offsets + frame_center).astype(np.float32))

    scene = create_table_surface(random)
    cv2.warpPerspective(sheet, transform, (PHOTO_WIDTH, PHOTO_HEIGHT), scene, borderMode=cv2.BORDER_TRANSPARENT)
    photo = cv2.GaussianBlur(
        scene * create_lighting(conditions.shadow_strength, random), (0, 0), conditions.blur_pixels
    )
    photo = photo + random.normal(0, conditions.noise_level, photo.shape)
    return encode_jpeg(np.rot90(photo, conditions.quarter_turn_count).astype(np.float32), conditions.jpeg_quality)


def photograph_pdf(pdf: bytes, conditions: Conditions) -> list[bytes]:
    """Return one JPEG per page."""
    return [photograph_page(page, conditions) for page in render_pages(pdf, 325)]


def scan_pdf(pdf: bytes, random: Random) -> bytes:
    """Return a PDF of slightly skewed images at 200 dpi, without a text layer."""
    pages = [
        page.rotate(random.uniform(-2, 2), Image.Resampling.BICUBIC, fillcolor=255) for page in render_pages(pdf, 200)
    ]
    return combine_images([encode_jpeg(np.asarray(page, np.float32), 60) for page in pages])


def combine_images(images: list[bytes]) -> bytes:
    """Return a PDF with one image per page, as a phone's document scanner exports it."""
    document = FPDF()
    for image in images:
        document.add_page()
        document.image(io.BytesIO(image), 0, 0, document.w, document.h, keep_aspect_ratio=True)
    return bytes(document.output())
