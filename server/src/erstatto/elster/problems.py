"""Reasons why complete answers cannot be filed. The app has a text for each code."""

from dataclasses import dataclass
from typing import Literal

FilingProblemCode = Literal[
    "statementMissing",
    "negativeStatementLine",
    "businessInterest",
    "vatExemption",
    "smallBusinessVatReturn",
    "vatReturnAbroad",
    "vatHouseNumber",
    "taxNumberInvalid",
    "taxNumberOfficeUnknown",
    "taxOfficeUnknown",
    "textTooLong",
    "textNotWritable",
    "subsidyWithoutPremium",
    "amountTooLarge",
    "bicInvalid",
    "duplicateTaxId",
    "tooManyPeople",
    "supportAfterYearEnd",
    "tooManyRiesterChildren",
    "tooManyItems",
    "ticketsWithoutRoute",
    "tooManyDays",
    "secondHomePeriodTooShort",
]


@dataclass(frozen=True)
class FilingProblem:
    code: FilingProblemCode
    # The answer, item or collection to correct. None if no change of an answer helps.
    answer_path: str | None
    # The limit that was exceeded, for the codes that have one.
    limit: int | None = None
