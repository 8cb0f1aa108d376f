"""Reading and writing JSON, with the limits of a request body."""

from typing import Any, NoReturn

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json

from erstatto.core.errors import ApiError
from erstatto.routes.files import InMemoryRequest

MAX_JSON_BYTES = 1_000_000
# Werkzeug cuts a chunked body at this length without an error. The extra byte reveals that.
MAX_CONTENT_LENGTH = MAX_JSON_BYTES + 1


class JsonProvider(DefaultJSONProvider):
    # The key order of a collection is the order in which the user added its items.
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Unlike json.loads, from_json raises ValueError for deep nesting and unpaired surrogates."""
        return from_json(s, allow_inf_nan=False)


class ApiRequest(InMemoryRequest):
    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        if (self.content_length or len(self.get_data())) > MAX_JSON_BYTES:
            raise ApiError(413, "payloadTooLarge", f"the body exceeds MAX_JSON_BYTES={MAX_JSON_BYTES}")
        return super().get_json(force, silent, cache)

    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        """The parser's message gives the cause and the position, and quotes nothing."""
        raise ApiError(400, "invalidInput", f"the body is not valid JSON: {e}") from e
