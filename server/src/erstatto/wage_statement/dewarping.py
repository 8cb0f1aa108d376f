"""Makes the text lines of a photo horizontal, whatever its rotation, perspective and curl.

The direction of the text is measured in tiles, so the edges of the sheet need not be visible.
"""

import cv2
import numpy as np
from numpy.polynomial import polynomial
from numpy.typing import NDArray

from erstatto.wage_statement.images import (
    MIN_INK_DARKNESS,
    MIN_RULE_DARKNESS,
    GrayImage,
    Mask,
    find_components,
    find_ink,
)

Floats = NDArray[np.float64]

TILES_PER_SIDE = 9
MIN_TILE_POINT_COUNT = 300
MAX_TILE_POINT_COUNT = 3000
SLOPE_DEGREES = (2, 3)  # of the polynomial in x and in y
MAX_LOCAL_ANGLE_DEGREES = 12


def select_text(ink: Mask, darkness: GrayImage) -> Mask:
    """Keep the compact and dark components, which leaves out rules, edges and the grain of a table."""
    labels, boxes, _ = find_components(ink)
    _, _, widths, heights, areas = boxes.T
    mean_darknesses = np.bincount(labels.ravel(), darkness.ravel()) / np.maximum(areas, 1)
    extents = np.maximum(widths, heights)
    is_text = (areas >= 12) & (extents < max(ink.shape) / 10) & (extents**2 < 20 * areas)
    is_text[0] = False
    if is_text.any():
        is_text &= mean_darknesses > 0.55 * np.percentile(np.repeat(mean_darknesses[is_text], areas[is_text]), 80)
    return np.asarray(is_text[labels])


def find_text_area(text: Mask) -> Mask:
    """Return the smallest rectangle around the text, ignoring isolated specks."""
    density = cv2.blur(text.astype(np.float32), (61, 61))
    points = np.argwhere(text & (density > 0.05))[:, ::-1].astype(np.int32)
    area = np.zeros(text.shape, np.uint8)
    if len(points):
        cv2.fillConvexPoly(area, cv2.boxPoints(cv2.minAreaRect(points)).astype(np.int32), 1)
    return area > 0


def list_tiles(ink: Mask) -> list[Floats]:
    """Return the (x, y) of the ink pixels in each tile that has enough of them."""
    size = max(ink.shape) // TILES_PER_SIDE
    random = np.random.default_rng(0)
    tiles = []
    for top in range(0, ink.shape[0], size * 2 // 3):
        for left in range(0, ink.shape[1], size * 2 // 3):
            points = np.argwhere(ink[top : top + size, left : left + size])[:, ::-1] + (left, top)
            if len(points) >= MIN_TILE_POINT_COUNT:
                points = random.permutation(points)[:MAX_TILE_POINT_COUNT]
                # Without jitter, the pixel grid itself would look like lines at 0, 45 and 90 degrees.
                tiles.append(points + random.uniform(-0.5, 0.5, points.shape))
    return tiles


def score_angles(points: Floats, angles: Floats) -> Floats:
    """Return how sharply the points fall into lines at each angle, from their projection profile."""
    scores = []
    for angle in angles:
        offsets = points @ (-np.sin(angle), np.cos(angle))
        profile = np.bincount((offsets - offsets.min()).astype(int))
        profile = np.convolve(profile, (1, 2, 2, 1, -1, -2, -2, -1))
        scores.append(profile @ profile)
    return np.array(scores, dtype=np.float64)


def estimate_main_angle(tiles: list[Floats]) -> float:
    angles = np.radians(np.arange(-45, 135, 2.0))
    scores = [score_angles(points, angles) for points in tiles]
    # Each tile has one vote at most, so a few strong lines in the background cannot outweigh the text.
    total = np.sum([(score - np.median(score)) / score.max() for score in scores], axis=0)
    return float(angles[np.argmax(np.convolve(total, (1, 1, 1), "same"))])


def select_text_direction(ink: Mask, angle: float) -> float:
    """Return angle or its perpendicular, since columns of monospaced text are as sharp as its lines.

    A blur that merges the letters leaves stripes along the lines.
    """
    reduced = cv2.resize(ink.astype(np.float32), None, fx=0.25, fy=0.25, interpolation=cv2.INTER_AREA)
    gradient_y, gradient_x = np.gradient(cv2.GaussianBlur(reduced, (0, 0), max(reduced.shape) / 500))
    along = gradient_x * np.cos(angle) + gradient_y * np.sin(angle)
    across = gradient_y * np.cos(angle) - gradient_x * np.sin(angle)
    return angle if np.sum(across**2) >= np.sum(along**2) else angle + np.pi / 2


def fit_slopes(tiles: list[Floats], side: float, estimate: Floats | None = None) -> Floats:
    """Return the coefficients of the text's slope as a polynomial of x / side and y / side.

    The least-squares fit is reweighted to ignore outliers. Given an estimate, only tiles close to it count.
    """
    angles = np.radians(np.arange(-MAX_LOCAL_ANGLE_DEGREES, MAX_LOCAL_ANGLE_DEGREES, 0.25))
    scores = np.array([score_angles(points, angles) for points in tiles])
    slopes = np.tan(angles[scores.argmax(axis=1)])
    confidences = (1 - np.median(scores, axis=1) / scores.max(axis=1)) ** 2
    centers = np.array([points.mean(axis=0) for points in tiles]) / side
    terms = polynomial.polyvander2d(centers[:, 0], centers[:, 1], SLOPE_DEGREES)
    # Perspective alone makes the slope linear. Higher terms, for curl and folds, are damped.
    orders = np.add.outer(*(np.arange(degree + 1) for degree in SLOPE_DEGREES)).ravel()
    damping = np.diag(np.where(orders <= 1, 1e-4, 2e-3))

    residuals = slopes - (np.median(slopes) if estimate is None else terms @ estimate.ravel())
    for tolerance_degrees in (4, 2, 1, 1, 0.7) if estimate is None else (0.7, 0.7, 0.7):
        weights = confidences * np.exp(-((residuals / np.radians(tolerance_degrees)) ** 2) / 2)
        weighted_terms = terms.T * weights
        coefficients = np.linalg.solve(weighted_terms @ terms + damping, weighted_terms @ slopes)
        residuals = slopes - terms @ coefficients
    return np.asarray(coefficients.reshape(SLOPE_DEGREES[0] + 1, -1))


def trace_text_lines(coefficients: Floats, xs: Floats, ys: Floats) -> Floats:
    """Return for each (y, x) the y that the text line through (0, y) has at x. xs is evenly spaced."""
    traced_ys = np.tile(ys[:, None], len(xs))
    step_count = 8
    for step in range(step_count):
        current_xs = np.broadcast_to(xs * (step + 0.5) / step_count, traced_ys.shape)
        traced_ys += np.clip(polynomial.polyval2d(current_xs, traced_ys, coefficients), -0.3, 0.3) * xs / step_count
    return traced_ys


def level_text(darkness: GrayImage) -> GrayImage:
    """Return the inked area with horizontal text lines. The result may be upside down."""
    ink = find_ink(darkness) & (darkness > MIN_INK_DARKNESS)
    text = select_text(ink, darkness)
    text_tiles = list_tiles(text)
    if not text_tiles:
        return darkness
    angle = select_text_direction(text, estimate_main_angle(text_tiles))
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    center = np.concatenate(text_tiles).mean(axis=0)
    side = max(darkness.shape)
    # Rules show the slope between labels and amounts, but other lines in the photo would mislead a first fit.
    estimate = fit_slopes([(points - center) @ rotation for points in text_tiles], side)
    lines = (cv2.GaussianBlur(darkness, (0, 0), 1) > MIN_RULE_DARKNESS) & find_text_area(text)
    coefficients = fit_slopes([(points - center) @ rotation for points in list_tiles(text | lines)], side, estimate)

    # The mapping is smooth, so it is computed on a coarse grid and interpolated.
    points = (np.argwhere(text)[:, ::-1] - center) @ rotation
    minimum, maximum = points.min(axis=0) - 0.05 * side, points.max(axis=0) + 0.05 * side
    xs, ys = np.linspace(minimum, maximum, 64).T
    traced_ys = trace_text_lines(coefficients, xs / side, ys / side) * side
    grid = np.dstack([np.broadcast_to(xs, traced_ys.shape), traced_ys]) @ rotation.T + center
    width, height = (maximum - minimum).astype(int)
    mapping = cv2.resize(grid.astype(np.float32), (width, height), interpolation=cv2.INTER_LINEAR)
    return np.asarray(cv2.remap(darkness, mapping[..., 0], mapping[..., 1], cv2.INTER_CUBIC), np.uint8)
