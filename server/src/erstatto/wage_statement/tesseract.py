"""Runs the Tesseract program. Images and text pass through pipes, so nothing is written to disk."""

import csv
import io
import os
import subprocess
import time
from collections.abc import Sequence
from typing import NamedTuple

from PIL import Image

from erstatto.wage_statement.errors import OcrTimeoutError, OcrUnavailableError
from erstatto.wage_statement.images import GrayImage

GERMAN = "deu"
ENGLISH = "eng"
LANGUAGE_LIST_TIMEOUT_SECONDS = 10


class OcrWord(NamedTuple):
    text: str
    left: int
    right: int
    confidence: float


def run_tesseract(arguments: Sequence[str], input_data: bytes, timeout_seconds: float) -> str:
    try:
        result = subprocess.run(
            ["tesseract", *arguments],
            input=input_data,
            capture_output=True,
            check=True,
            timeout=timeout_seconds,
            # Tesseract's threads only slow it down on images of single lines.
            env=os.environ | {"OMP_THREAD_LIMIT": "1"},
        )
    except subprocess.TimeoutExpired:
        raise OcrTimeoutError(f"tesseract exceeded timeout_seconds={timeout_seconds:.1f}") from None
    except subprocess.CalledProcessError as error:
        raise OcrUnavailableError(f"tesseract failed with returncode={error.returncode}") from None
    except OSError as error:
        raise OcrUnavailableError("tesseract cannot be started") from error
    return result.stdout.decode(errors="replace")


def has_language(language: str) -> bool:
    try:
        return language in run_tesseract(["--list-langs"], b"", LANGUAGE_LIST_TIMEOUT_SECONDS).split()
    except (OcrUnavailableError, OcrTimeoutError):
        return False


def is_ocr_available() -> bool:
    return has_language(GERMAN)


def read_text_lines(images: Sequence[GrayImage], language: str, deadline: float) -> list[list[OcrWord]]:
    """Return the words of each image, which shows one line of text. deadline is a value of time.monotonic()."""
    if not images:
        return []
    tiff = io.BytesIO()
    first, *others = map(Image.fromarray, images)
    first.save(tiff, "TIFF", save_all=True, append_images=others, dpi=(300, 300))
    options = ["--psm", "7", "-c", "tessedit_create_tsv=1", "-c", "tessedit_do_invert=0"]
    output = run_tesseract(["stdin", "stdout", "-l", language, *options], tiff.getvalue(), deadline - time.monotonic())

    lines: list[list[OcrWord]] = [[] for _ in images]
    for row in csv.DictReader(io.StringIO(output), delimiter="\t", quoting=csv.QUOTE_NONE):
        if text := (row["text"] or "").strip():
            left = int(row["left"])
            lines[int(row["page_num"]) - 1].append(OcrWord(text, left, left + int(row["width"]), float(row["conf"])))
    return lines
