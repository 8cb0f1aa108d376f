import json
from copy import deepcopy
from dataclasses import dataclass
from pathlib import Path

from erstatto.interview.paths import set_answer

HOUSEHOLDS_DIRECTORY = Path(__file__).parents[4] / "dev" / "households"


@dataclass(frozen=True)
class Sample:
    """Complete answers as the app stores them. They may include hidden answers that a changed choice reveals."""

    name: str
    year: int
    document: dict


def create_sample(name, year, household, changes=None):
    """Start from a file of dev/households. changes holds answers by path, and None removes one."""
    document = json.loads((HOUSEHOLDS_DIRECTORY / f"{household}.json").read_text(encoding="utf-8"))
    for path, value in (changes or {}).items():
        set_answer(document, path, deepcopy(value))
    return Sample(name, year, document)
