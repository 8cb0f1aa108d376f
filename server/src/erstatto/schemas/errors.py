from erstatto.core.errors import ErrorCode
from erstatto.tax.camel_model import CamelModel


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str
    # Messages by the dotted path within the request body.
    field_errors: dict[str, list[str]]
