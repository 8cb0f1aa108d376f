"""Turns an image into positioned words, and reads phrases again in several renditions."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median
from typing import NamedTuple

import cv2
import numpy as np

from erstatto.wage_statement.amounts import correct_numeric_reading
from erstatto.wage_statement.dewarping import level_text
from erstatto.wage_statement.images import GrayImage, measure_darkness
from erstatto.wage_statement.segmentation import Segment, find_segments
from erstatto.wage_statement.tesseract import ENGLISH, GERMAN, OcrWord, has_language, read_text_lines
from erstatto.wage_statement.words import Word

ILLEGIBLE_TEXT = "?"
ORIENTATION_SAMPLE_COUNT = 6
LINE_HEIGHT_PIXELS = 48
SEGMENT_GAP_PIXELS = 6
MAX_GAP = 0.75  # of the text height
MAX_SLOPE = 0.02


class Rendition(NamedTuple):
    """One way to present a segment to Tesseract. A doubtful glyph tends to be read differently between them."""

    text_height_pixels: int
    stretch: float
    sharpening: float
    gamma: float


FIRST_RENDITION = Rendition(23, 1.05, 2.0, 0.7)
GERMAN_RENDITIONS = (
    FIRST_RENDITION,
    Rendition(19, 1.0, 2.5, 0.8),
    Rendition(25, 1.0, 3.0, 0.65),
    Rendition(21, 1.1, 2.0, 0.55),
    Rendition(28, 1.0, 2.5, 0.8),
)
ENGLISH_RENDITIONS = (
    Rendition(23, 1.05, 3.0, 0.8),
    Rendition(19, 1.1, 2.5, 0.8),
    Rendition(24, 1.0, 4.0, 0.65),
    Rendition(21, 1.0, 2.0, 0.7),
    Rendition(22, 1.15, 3.0, 0.65),
)


def render_segment(segment: Segment, rendition: Rendition) -> GrayImage:
    """Return black text on white, LINE_HEIGHT_PIXELS high and as wide as the scaled segment."""
    scale = rendition.text_height_pixels / segment.height
    offset_y = 0.47 * LINE_HEIGHT_PIXELS - scale * (segment.center_y - segment.top - 0.5)
    transform = np.array([[scale * rendition.stretch, 0, 0], [0, scale, offset_y]])
    width = min(max(1, round(segment.darkness.shape[1] * scale * rendition.stretch)), 8000)
    darkness = cv2.warpAffine(
        segment.darkness.astype(np.float32), transform, (width, LINE_HEIGHT_PIXELS), flags=cv2.INTER_CUBIC
    )
    # Without this, the sharpening would amplify the sensor's noise more than the strokes.
    darkness = cv2.GaussianBlur(darkness, (0, 0), 0.04 * rendition.text_height_pixels)
    blurred = cv2.GaussianBlur(darkness, (0, 0), 0.11 * rendition.text_height_pixels)
    darkness = darkness + rendition.sharpening * (darkness - blurred)
    normalized = np.clip(darkness / max(float(np.percentile(darkness, 99.5)), 1) * 1.15 - 0.1, 0, 1)
    return np.asarray(255 * (1 - normalized**rendition.gamma), np.uint8)


def render_phrase(segments: Sequence[Segment], rendition: Rendition) -> GrayImage:
    """Set the segments one space apart. Tesseract drops digits next to a wide gap, as between euros and cents."""
    images = [render_segment(segment, rendition) for segment in segments]
    image = np.hstack([np.pad(image, ((0, 0), (0, SEGMENT_GAP_PIXELS)), constant_values=255) for image in images])
    has_ink = image.min(axis=0) < 128
    is_near_ink = np.convolve(has_ink, np.ones(round(MAX_GAP * rendition.text_height_pixels)), "same") > 0
    return image[:, is_near_ink] if has_ink.any() and len(is_near_ink) == len(has_ink) else image


def position_words(segment: Segment, ocr_words: Sequence[OcrWord]) -> list[Word]:
    """Spread the words over the whole segment without gaps wider than a space, since it is one phrase."""
    if not any(character.isalnum() for word in ocr_words for character in word.text):
        return [Word(ILLEGIBLE_TEXT, segment.text_left, segment.text_right, segment.center_y, segment.height)]
    scale = FIRST_RENDITION.text_height_pixels / segment.height * FIRST_RENDITION.stretch
    starts = [max(segment.text_left, segment.left + word.left / scale) for word in ocr_words[1:]]
    starts = [segment.text_left, *np.maximum.accumulate(starts).tolist()]
    ends = [start - segment.height / 2 for start in starts[1:]] + [segment.text_right]
    return [
        Word(word.text, start, max(start, end), segment.center_y, segment.height)
        for word, start, end in zip(ocr_words, starts, ends, strict=True)
    ]


@dataclass(frozen=True)
class OcrPage:
    segment_by_word: dict[Word, Segment]
    deadline: float
    is_exact: bool = False

    @property
    def words(self) -> list[Word]:
        return list(self.segment_by_word)

    def transcribe(self, phrases: Sequence[Sequence[Word]], is_numeric: bool = False) -> list[list[str]]:
        """Read the whole segments of each phrase once per rendition.

        The English model is a separately trained network, so it misreads other digits than the German one.
        """
        segment_groups = [list(dict.fromkeys(self.segment_by_word[word] for word in phrase)) for phrase in phrases]
        renditions_by_language = [(GERMAN, GERMAN_RENDITIONS)]
        if is_numeric:
            renditions_by_language.append((ENGLISH if has_language(ENGLISH) else GERMAN, ENGLISH_RENDITIONS))
        transcriptions: list[list[str]] = [[] for _ in phrases]
        for language, renditions in renditions_by_language:
            images = [render_phrase(segments, rendition) for segments in segment_groups for rendition in renditions]
            for index, line in enumerate(read_text_lines(images, language, self.deadline)):
                text = " ".join(word.text for word in line)
                transcriptions[index // len(renditions)].append(correct_numeric_reading(text) if is_numeric else text)
        return transcriptions


def is_upside_down(segments: Sequence[Segment], deadline: float) -> bool:
    """Compare Tesseract's confidence on the longest segments in both orientations."""
    longest = sorted(segments, key=lambda segment: -int(segment.darkness.sum()) / segment.height**2)
    images = [render_segment(segment, FIRST_RENDITION)[:, :600] for segment in longest[:ORIENTATION_SAMPLE_COUNT]]
    lines = read_text_lines(images + [np.rot90(image, 2) for image in images], GERMAN, deadline)
    scores = [sum(word.confidence * len(word.text) for word in line) for line in lines]
    return sum(scores[len(images) :]) > sum(scores[: len(images)])


def is_level(segment: Segment, sloped_segments: Sequence[Segment]) -> bool:
    """False if the text around the segment still slopes, so that an amount could line up with the wrong label."""
    slopes = [
        other.slope or 0 for other in sloped_segments if abs(other.center_y - segment.center_y) < 8 * other.height
    ]
    return not slopes or abs(median(slopes)) <= MAX_SLOPE


def read_ocr_page(image: GrayImage, deadline: float) -> OcrPage:
    darkness = level_text(measure_darkness(image))
    segments = find_segments(darkness)
    if is_upside_down(segments, deadline):
        segments = find_segments(np.ascontiguousarray(np.rot90(darkness, 2)))
    lines = read_text_lines([render_segment(segment, FIRST_RENDITION) for segment in segments], GERMAN, deadline)
    sloped_segments = [
        segment
        for segment, line in zip(segments, lines, strict=True)
        if segment.slope is not None and any(len(word.text) > 4 for word in line)
    ]
    segment_by_word = {
        word: segment
        for segment, line in zip(segments, lines, strict=True)
        for word in position_words(segment, line if is_level(segment, sloped_segments) else [])
    }
    return OcrPage(segment_by_word, deadline)
