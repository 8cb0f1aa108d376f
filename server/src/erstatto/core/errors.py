from typing import Literal

from erstatto.bookkeeping.bank_files.errors import BankFileErrorCode

ErrorCode = Literal[
    "invalidInput",
    "invalidCredentials",
    "wrongPassword",
    "unauthorized",
    "forbidden",
    "notFound",
    "methodNotAllowed",
    "emailTaken",
    "emailUnchanged",
    "invalidCode",
    "yearNotOpen",
    "returnExists",
    "returnLocked",
    "staleRevision",
    "returnIncomplete",
    "planUnavailable",
    "planRequired",
    "powerOfAttorneyRequired",
    "quoteChanged",
    "approvalRequired",
    "consentRequired",
    "tasksOpen",
    "taskClosed",
    "proposalOutdated",
    "tooManyNotes",
    "advisorUnavailable",
    "returnNotFiled",
    "noticeDateInFuture",
    "noticeDateBeforeFiling",
    "noticeDateRequired",
    "outcomeKnown",
    "refundTooHigh",
    "refundNotOpen",
    "paymentInProgress",
    "paymentRequired",
    "paymentMethodRefused",
    "amountChanged",
    "filingDataChanged",
    "spouseConsentRequired",
    "acceptedFormChanged",
    "fileEmpty",
    "fileTooLarge",
    "fileTypeUnsupported",
    "fileDamaged",
    "filePasswordProtected",
    "fileTooComplex",
    "tooManyPages",
    "tooManyPixels",
    "tooManyDocuments",
    "tooManyTransactions",
    "dateOutsideYear",
    "receiptNotFound",
    "importExpired",
    BankFileErrorCode,
    "tooManyAttachments",
    "noAdvisor",
    "threadChanged",
    "returnFiled",
    "deletionPending",
    "deletionFinal",
    "payloadTooLarge",
    "rateLimited",
    "gatewayUnavailable",
    "serverError",
]


class ApiError(Exception):
    """A refusal that the client can act on. The app translates code, and message is for developers."""

    def __init__(self, status_code: int, code: ErrorCode, message: str, details: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.details = details

    def __reduce__(self) -> tuple[object, ...]:
        """The default pickles message alone."""
        return ApiError, (self.status_code, self.code, self.message, self.details)
