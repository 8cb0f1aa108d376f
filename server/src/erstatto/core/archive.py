"""Writes a ZIP archive front to back, with paths that are safe and distinct on every common file system."""

import unicodedata
from collections.abc import Iterable
from datetime import datetime
from itertools import count
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from pathvalidate import sanitize_filename

from erstatto.core.clock import TAX_TIME_ZONE

MAX_NAME_BYTES = 120
FALLBACK_NAME = "file"


def sanitize_name(name: str) -> str:
    # Control and format characters could disguise the extension, and a leading dot would hide the file.
    visible_name = "".join(filter(str.isprintable, unicodedata.normalize("NFC", name))).lstrip(". ")
    return sanitize_filename(visible_name, replacement_text="_", max_len=MAX_NAME_BYTES) or FALLBACK_NAME


class Archive:
    def __init__(self, zip_file: ZipFile, created_at: datetime) -> None:
        self._zip_file = zip_file
        self._date_time = created_at.astimezone(TAX_TIME_ZONE).timetuple()[:6]
        self._folded_paths: set[str] = set()

    def _reserve_path(self, directory: str, name: str, extension: str) -> str:
        stem = f"{directory}/{sanitize_name(name)}".lstrip("/")
        paths = (f"{stem}.{extension}" if number == 1 else f"{stem} ({number}).{extension}" for number in count(1))
        path = next(path for path in paths if path.casefold() not in self._folded_paths)
        self._folded_paths.add(path.casefold())
        return path

    def write_text(self, directory: str, name: str, extension: str, chunks: Iterable[bytes]) -> str:
        """Return the path. Only name may come from a user."""
        entry = ZipInfo(self._reserve_path(directory, name, extension), self._date_time)
        entry.compress_type = ZIP_DEFLATED
        with self._zip_file.open(entry, "w") as file:
            file.writelines(chunks)
        return entry.filename

    def write_file(self, directory: str, name: str, extension: str, data: bytes) -> str:
        """The same for data that is compressed already."""
        entry = ZipInfo(self._reserve_path(directory, name, extension), self._date_time)
        # Not ZIP_STORED: streaming readers cannot find the end of such an entry if its size follows it.
        self._zip_file.writestr(entry, data, ZIP_DEFLATED, compresslevel=0)
        return entry.filename
