"""The tax offices that receive electronic returns.

The facts in office_directory.csv are from GemFA of April 2025, the public-domain directory of the
Bundeszentralamt für Steuern.
"""

import csv
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import cast

from anyascii import anyascii

from erstatto.tax.answers.household import FederalState

MAX_RESULT_COUNT = 15


@dataclass(frozen=True)
class Office:
    """number is the four-digit Bundesfinanzamtsnummer. name lacks the leading word Finanzamt."""

    number: str
    federal_state: FederalState
    name: str
    street: str
    postal_code: str
    city: str
    # The residents' postcodes. Where a city has several offices, a postcode can belong to more than one.
    served_postal_codes: frozenset[str]


@cache
def load_offices() -> dict[str, Office]:
    """Return the offices by number."""
    lines = files("erstatto.elster").joinpath("office_directory.csv").read_text("utf-8").splitlines()
    return {
        row["number"]: Office(
            number=row["number"],
            federal_state=cast(FederalState, row["federal_state"]),
            name=row["name"],
            street=row["street"],
            postal_code=row["postal_code"],
            city=row["city"],
            served_postal_codes=frozenset(row["served_postal_codes"].split()),
        )
        for row in csv.DictReader(lines)
    }


@cache
def index_states_by_postal_code() -> dict[str, set[FederalState]]:
    states_by_postal_code: dict[str, set[FederalState]] = {}
    for office in load_offices().values():
        for postal_code in office.served_postal_codes:
            states_by_postal_code.setdefault(postal_code, set()).add(office.federal_state)
    return states_by_postal_code


def list_states(postal_code: str) -> list[FederalState]:
    """A few postcodes span two states."""
    return sorted(index_states_by_postal_code().get(postal_code, ()))


def fold_text(text: str) -> str:
    """Make München, Muenchen and munchen equal."""
    return anyascii(text).lower().replace("ae", "a").replace("oe", "o").replace("ue", "u")


def is_match(office: Office, word: str) -> bool:
    if word.isdigit():
        return word in (office.number, office.postal_code) or word in office.served_postal_codes
    return word in fold_text(f"Finanzamt {office.name} {office.city}")


def search_offices(query: str) -> list[Office]:
    """Each word of query must match the number, a postcode, the name or the city. Responsible offices come first."""
    words = fold_text(query).replace(",", " ").split()
    matches = [office for office in load_offices().values() if words and all(is_match(office, w) for w in words)]
    matches.sort(key=lambda o: (o.served_postal_codes.isdisjoint(words), not o.served_postal_codes, o.name))
    return matches[:MAX_RESULT_COUNT]
