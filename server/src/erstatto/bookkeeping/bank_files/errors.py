from typing import Literal

BankFileErrorCode = Literal[
    "notABankExport",
    "bankFileIsPdf",
    "bankFileIsSpreadsheet",
    "bankFileDamaged",
    "bankFileTooLong",
    "bankLayoutUnknown",
    "bankSignsUnclear",
    "bankFeesUnclear",
    "bankStatusUnknown",
    "bankRowMalformed",
    "bankDateInvalid",
    "bankDateAmbiguous",
    "bankAmountInvalid",
    "bankAmountAmbiguous",
    "bankAmountTooLarge",
    "bankCurrencyInvalid",
]

MAX_QUOTED_LENGTH = 60


class BankFileError(Exception):
    """The file cannot be read without guessing. line_number and value name the first cell that shows it."""

    def __init__(self, code: BankFileErrorCode, cause: str, line_number: int | None = None, value: str = "") -> None:
        self.code = code
        self.line_number = line_number
        self.value = value[:MAX_QUOTED_LENGTH]
        super().__init__(cause if line_number is None else f"line_number={line_number}, value={self.value!r}: {cause}")


def check_file_limit(count: int, limit_name: str, limit: int) -> None:
    if count > limit:
        raise BankFileError("bankFileTooLong", f"the file exceeds {limit_name}={limit}")
