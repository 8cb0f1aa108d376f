"""What every route needs that takes or serves a file."""

from collections.abc import Callable
from functools import wraps
from io import BytesIO
from typing import IO, Any, Literal, ParamSpec, TypeVar

from flask import Request, Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge
from werkzeug.utils import secure_filename

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.core.file_checks import MAX_FILE_BYTES, Mime

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

MAX_FORM_OVERHEAD_BYTES = 100_000


class InMemoryRequest(Request):
    def _get_file_stream(self, *args: Any, **kwargs: Any) -> IO[bytes]:
        """Werkzeug's default writes an upload above 500 KB to a temporary file, unencrypted."""
        return BytesIO()


def accept_upload(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Raise the size limit of the request to that of one file. Put it above the input decorator."""

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        request.max_content_length = MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES
        db.session.commit()  # Release the connection while the body arrives.
        try:
            return view(*args, **kwargs)
        except RequestEntityTooLarge as error:
            limits = f"MAX_FILE_BYTES={MAX_FILE_BYTES} or max_form_parts={request.max_form_parts}"
            raise ApiError(413, "fileTooLarge", f"the request exceeds {limits}") from error

    return call_view


def send_private_file(data: bytes, mime: Mime | Literal["text/csv"], name: str) -> Response:
    """As an attachment, so that no browser opens it in the API's origin."""
    download_name = f"{secure_filename(name) or 'file'}.{mime.partition('/')[2]}"
    return send_file(BytesIO(data), mimetype=mime, as_attachment=True, download_name=download_name)
