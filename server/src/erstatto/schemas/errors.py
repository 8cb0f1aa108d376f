from erstatto.core.errors import ErrorCode
from erstatto.tax.camel_model import CamelModel


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str
    # Messages by the dotted path within the request body, the first 100 at most.
    field_errors: dict[str, list[str]]
    # The values that the app's text for code quotes, such as the line of a file.
    details: dict[str, str] | None = None
