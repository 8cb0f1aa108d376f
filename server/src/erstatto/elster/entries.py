"""One function per value format. Each returns None for a value that the form leaves empty."""

from datetime import date

from erstatto.elster.characters import transliterate_text
from erstatto.elster.field_table import load_fields
from erstatto.elster.nodes import Entry
from erstatto.elster.problems import FilingProblem


def create_text(identifier: str, text: str | None, answer_path: str | None = None) -> Entry | FilingProblem | None:
    """For text that must arrive whole, such as a name."""
    if text is None:
        return None
    xml_text, max_length = transliterate_text(text), load_fields()[identifier].max_length
    if not xml_text:
        return FilingProblem("textNotWritable", answer_path)
    if max_length and len(xml_text) > max_length:
        return FilingProblem("textTooLong", answer_path, max_length)
    return Entry(identifier, "text", xml_text, answer_path, text)


def create_description(
    identifier: str, text: str | None, answer_path: str | None = None
) -> Entry | FilingProblem | None:
    """For text that may be cut off at the field's max_length, such as the label of an expense."""
    entry = create_text(identifier, text, answer_path)
    if text and isinstance(entry, FilingProblem) and entry.limit:
        return Entry(identifier, "text", transliterate_text(text)[: entry.limit].rstrip(), answer_path)
    return entry


def create_euros(
    identifier: str, cents: int | None, answer_path: str | None = None, *, keeps_zero: bool = False
) -> Entry | None:
    """The caller rounds, since the direction depends on the field."""
    if cents is None or not (cents or keeps_zero):
        return None
    if cents % 100:
        raise ValueError(f"cents must be whole euros for identifier={identifier}")
    return Entry(identifier, "money", str(cents // 100), answer_path)


def create_cents(
    identifier: str, cents: int | None, answer_path: str | None = None, *, keeps_zero: bool = False
) -> Entry | None:
    if cents is None or not (cents or keeps_zero):
        return None
    euros, remainder = divmod(abs(cents), 100)
    return Entry(identifier, "money", f"{'-' if cents < 0 else ''}{euros},{remainder:02}", answer_path)


def create_count(
    identifier: str, count: int | None, answer_path: str | None = None, *, keeps_zero: bool = False
) -> Entry | None:
    if count is None or not (count or keeps_zero):
        return None
    return Entry(identifier, "text", str(count), answer_path)


def create_date(identifier: str, value: date | None, answer_path: str | None = None) -> Entry | None:
    return Entry(identifier, "text", f"{value:%d.%m.%Y}", answer_path) if value else None


def create_period(identifier: str, start: date, end: date, answer_path: str | None = None) -> Entry:
    """A period within the tax year."""
    return Entry(identifier, "text", f"{start:%d.%m}-{end:%d.%m}", answer_path)


def create_date_range(identifier: str, start: date, end: date, answer_path: str | None = None) -> Entry:
    return Entry(identifier, "text", f"{start:%d.%m.%Y}-{end:%d.%m.%Y}", answer_path)


def create_option(identifier: str, code: str | None, answer_path: str | None = None) -> Entry | None:
    """A code of an enumeration. Its caption is among the options of the field's definition."""
    return Entry(identifier, "option", code, answer_path) if code else None


def create_cross(identifier: str, is_set: bool | None, answer_path: str | None = None) -> Entry | None:
    """Format X."""
    return create_option(identifier, "X" if is_set else None, answer_path)


def create_yes(identifier: str, is_set: bool | None, answer_path: str | None = None) -> Entry | None:
    """Format J."""
    return create_option(identifier, "1" if is_set else None, answer_path)


def create_yes_no(identifier: str, is_yes: bool, answer_path: str | None = None) -> Entry:
    """Format Y."""
    return Entry(identifier, "option", "1" if is_yes else "2", answer_path)


def create_index(name: str, text: str) -> Entry:
    return Entry(name, "index", text)


def create_person_index(is_person_b: bool) -> Entry:
    return create_index("Person", "PersonB" if is_person_b else "PersonA")
