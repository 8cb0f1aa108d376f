"""A part of ELSTER's formats and rules. It is kept apart from the server's tables, so that it can contradict them."""

import re
import tomllib
from functools import cache
from pathlib import Path

from pydantic import BaseModel

WHOLE = r"(0|[1-9][0-9]{0,11})"
CENTS = WHOLE + r",[0-9]{2}"
DAY = r"(0[1-9]|[12][0-9]|3[01])\.(0[1-9]|1[0-2])"
DATE = DAY + r"\.[0-9]{4}"
CHARACTER = "[!-~¡-£¥§ª-¬®-³µ¹-»¿-ÿŒœŠšŸŽž€]"
# By ELSTER's format code.
PATTERNS = {
    "N": rf"(?!-0$)-?{WHOLE}",
    "U": WHOLE,
    "G": rf"(?!0$){WHOLE}",
    "P": rf"(?!-0,00$)-?{CENTS}",
    "%": CENTS,
    "D": DATE,
    "T": DAY + r"\.",
    "B": f"{DAY}-{DAY}",
    "Z": f"{DATE}-{DATE}",
    "X": "X",
    "J": "1",
    "Y": "[12]",
    "O": "[0-9]+",
    "I": "[0-9]{11}",
    "A": "[0-9]{4}0[0-9]{8}",
    "H": "[0-9A-Za-z]+",
    "C": f"{CHARACTER}(( |{CHARACTER})*{CHARACTER})?",
}


class SumRule(BaseModel):
    """Within each element named block, the field total equals the added fields less the subtracted ones."""

    block: str
    total: str
    added: str
    subtracted: str = ""
    tolerance: int = 0


class Rules(BaseModel):
    """Lists of names are separated by white space."""

    formats: dict[str, str]
    # The descendants that each element must have, by the end of its path. "a|b" asks for one of the two.
    required: dict[str, str]
    # The fields that must stand beside a field.
    companions: dict[str, str]
    sums: list[SumRule]


@cache
def load_rules() -> Rules:
    return Rules.model_validate(tomllib.loads(Path(__file__).with_name("rules.toml").read_text("utf-8")))


@cache
def load_patterns() -> dict[str, re.Pattern[str]]:
    """Return the pattern of each known field."""
    return {name: re.compile(PATTERNS[code]) for code, names in load_rules().formats.items() for name in names.split()}
