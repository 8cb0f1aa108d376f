"""Reasons why a file yields no RecognizedStatement. Messages never quote the file's content."""


class RecognitionError(Exception):
    pass


class NotAStatementError(RecognitionError):
    """The file cannot be decoded, or shows no legible wage statement."""


class MultipleStatementsError(RecognitionError):
    """One PDF holds several statements with different values."""


class OcrUnavailableError(RecognitionError):
    """The file needs OCR, but Tesseract or its German data is missing or does not run."""


class OcrTimeoutError(RecognitionError):
    """Tesseract did not finish within the time limit for one document."""
