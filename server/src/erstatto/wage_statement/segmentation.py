"""Cuts a levelled page into segments: runs of text on one line.

Tesseract's own layout analysis drops isolated numbers without notice. Here every run of ink becomes a segment,
so a cell without a segment is known to be empty.
"""

from collections.abc import Iterable
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from erstatto.wage_statement.dewarping import score_angles
from erstatto.wage_statement.images import MIN_RULE_DARKNESS, GrayImage, Mask, find_components, find_ink

# Lengths are multiples of the glyph height, which lies between the heights of small and capital letters.
MIN_HORIZONTAL_RULE_LENGTH = 6
MIN_VERTICAL_RULE_LENGTH = 3
MAX_WORD_GAP = 1.5
MIN_GLYPH_HEIGHT = 0.55
MAX_GLYPH_HEIGHT = 4
MIN_GLYPH_HEIGHT_PIXELS = 5
MIN_SLOPE_LENGTH = 14
MAX_SEGMENT_COUNT = 1500


@dataclass(frozen=True, eq=False)
class Segment:
    """darkness is the segment's own ink. Its top left corner is at (left, top), and the text at text_left."""

    darkness: GrayImage
    left: int
    top: int
    text_left: int
    text_right: int
    center_y: float
    height: float
    slope: float | None


def estimate_glyph_height(darkness: GrayImage) -> float | None:
    _, boxes, _ = find_components(find_ink(darkness) & (darkness > 30))
    _, _, widths, heights, areas = boxes[1:].T
    is_glyph = (heights >= MIN_GLYPH_HEIGHT_PIXELS) & (heights < 80) & (areas > 0.25 * widths * heights)
    is_glyph &= (widths > 0.3 * heights) & (widths < 12 * heights)
    if is_glyph.sum() < 20:
        return None
    return float(np.median(np.repeat(heights[is_glyph], widths[is_glyph])))


def create_line_kernel(length: int, angle_degrees: float) -> GrayImage:
    radius = length // 2
    x, y = (round(radius * function(np.radians(angle_degrees))) for function in (np.cos, np.sin))
    kernel = np.zeros((2 * abs(y) + 1, 2 * abs(x) + 1), np.uint8)
    cv2.line(kernel, (abs(x) - x, abs(y) - y), (abs(x) + x, abs(y) + y), 1)
    return kernel


def find_strokes(darkness: GrayImage, length: float, angles_degrees: Iterable[float]) -> GrayImage:
    """Keep only straight, unbroken strokes of at least this length."""
    kernels = [create_line_kernel(int(length), angle) for angle in angles_degrees]
    return np.asarray(np.max([cv2.morphologyEx(darkness, cv2.MORPH_OPEN, kernel) for kernel in kernels], axis=0))


def remove_rules(darkness: GrayImage, glyph_height: float) -> GrayImage:
    """Subtract the table's lines. Perspective leaves the vertical ones slanted."""
    smoothed = np.asarray(cv2.GaussianBlur(darkness, (0, 0), 0.8), np.uint8)
    vertical = find_strokes(smoothed, MIN_VERTICAL_RULE_LENGTH * glyph_height, range(78, 103, 3))
    horizontal = find_strokes(smoothed, MIN_HORIZONTAL_RULE_LENGTH * glyph_height, (-2, 0, 2))
    # A blurred word is a continuous stroke too, but unlike a rule it is as dark a little above or below.
    row_means = cv2.blur(darkness, (int(2 * glyph_height), 1))
    offset = max(3, round(0.3 * glyph_height))
    horizontal[horizontal < 1.7 * np.maximum(np.roll(row_means, offset, 0), np.roll(row_means, -offset, 0))] = 0
    rules = cv2.dilate(np.maximum(vertical, horizontal), np.ones((5, 5), np.uint8))
    is_rule = rules > MIN_RULE_DARKNESS
    # A pixel that is clearly darker than the rule belongs to a glyph that touches it, or is a remnant of the rule.
    remainder = np.where(is_rule & (smoothed < 1.5 * rules), 0, darkness).astype(np.uint8)
    labels, boxes, _ = find_components(find_ink(remainder))
    is_remnant = np.bincount(labels.ravel(), is_rule.ravel()) > 0.8 * boxes[:, 4]
    is_remnant[0] = False
    remainder[cv2.dilate(is_remnant[labels].astype(np.uint8), np.ones((3, 3), np.uint8)) > 0] = 0
    return remainder


def measure_slope(darkness: GrayImage, height: float) -> float | None:
    """Return the slope of a line of text, or None if it is too short to measure."""
    if darkness.shape[1] < MIN_SLOPE_LENGTH * height:
        return None
    points = np.argwhere(darkness > 0.5 * darkness.max())[:, ::-1].astype(np.float64)
    angles = np.radians(np.arange(-6, 6, 0.2))
    return float(np.tan(angles[score_angles(points, angles).argmax()]))


def select_marks(boxes: NDArray[np.int32], text_left: int, text_right: int, baseline: float, height: float) -> Mask:
    """Select the small components that belong to the text, as opposed to specks and remains of rules around it."""
    lefts, tops, widths, heights, _ = boxes.T
    rights, elevations = lefts + widths, (baseline - tops - heights / 2) / height
    # The distance from the text, which is negative for a mark within it.
    gaps = np.maximum(text_left - rights, lefts - text_right) / height
    is_inside = (gaps < 0) & (elevations > -0.3) & (elevations < 1.3)
    is_period = (lefts >= text_left) & (gaps < 0.6) & (elevations > -0.2) & (elevations < 0.8)
    is_minus = (gaps < 0.8) & (widths > heights) & (elevations > 0.25) & (elevations < 0.65)
    # Blur breaks a digit with hairlines into pieces that are each too small for a glyph.
    is_fragment = (gaps < 0.6) & (np.maximum(widths, heights) > 0.4 * height) & (elevations > 0) & (elevations < 1)
    return np.asarray((is_inside | is_period | is_minus | is_fragment) & (widths < 2 * height) & (heights < 2 * height))


def cut_segment(
    darkness: GrayImage, labels: NDArray[np.int32], boxes: NDArray[np.int32], members: list[int], is_glyph: Mask
) -> Segment:
    """Cut out the member glyphs with their punctuation, and blank everything else."""
    lefts, tops, widths, heights, _ = boxes[members].T
    baseline = float(np.median(tops + heights))
    height = max(baseline - float(np.percentile(tops, 15)), MIN_GLYPH_HEIGHT_PIXELS)
    text_left, text_right = int(lefts.min()), int((lefts + widths).max())
    is_own = select_marks(boxes, text_left, text_right, baseline, height) & ~is_glyph
    is_own[0], is_own[members] = False, True

    lefts, tops, widths, heights, _ = boxes[is_own].T
    margin = round(0.3 * height)
    left, top = max(0, int(lefts.min()) - margin), max(0, int(tops.min()) - margin)
    window = np.s_[top : (tops + heights).max() + margin, left : (lefts + widths).max() + margin]
    # Faint punctuation may be below the ink threshold, so the paper between the glyphs is kept.
    foreign = ~is_own[labels[window]] & (labels[window] > 0)
    foreign = cv2.dilate(foreign.astype(np.uint8), np.ones((3, 3), np.uint8)) > 0
    own_darkness = np.where(foreign, 0, darkness[window]).astype(np.uint8)
    center_y, slope = baseline - height / 2, measure_slope(own_darkness, height)
    return Segment(own_darkness, left, top, text_left, int((lefts + widths).max()), center_y, height, slope)


def find_segments(levelled_darkness: GrayImage) -> list[Segment]:
    glyph_height = estimate_glyph_height(levelled_darkness)
    if glyph_height is None:
        return []
    darkness = remove_rules(levelled_darkness, glyph_height)
    labels, boxes, center_ys = find_components(find_ink(darkness))
    is_glyph = (boxes[:, 3] >= MIN_GLYPH_HEIGHT * glyph_height) & (boxes[:, 3] <= MAX_GLYPH_HEIGHT * glyph_height)
    is_glyph &= boxes[:, 4] >= glyph_height
    is_glyph[0] = False

    # Thin bars through the glyphs join within a line, but not between lines, however tightly those are set.
    bars = np.zeros(darkness.shape, np.bool_)
    for label in np.flatnonzero(is_glyph):
        left, _, width, _, _ = boxes[label]
        reach = round(MAX_WORD_GAP * glyph_height / 2)
        thickness = round(0.3 * glyph_height)
        center_y = round(center_ys[label])
        bars[max(0, center_y - thickness) : center_y + thickness + 1, max(0, left - reach) : left + width + reach] = 1
    bar_labels, _, _ = find_components(bars)

    members_by_bar: dict[int, list[int]] = {}
    for label in np.flatnonzero(is_glyph):
        members_by_bar.setdefault(bar_labels[round(center_ys[label]), boxes[label, 0]], []).append(int(label))
    if len(members_by_bar) > MAX_SEGMENT_COUNT:
        return []
    return [cut_segment(darkness, labels, boxes, members, is_glyph) for members in members_by_bar.values()]
