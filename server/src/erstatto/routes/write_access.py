from flask import request

from erstatto.routes.authentication import get_current_filer
from erstatto.services.return_access import get_tax_return

READ_METHODS = ("GET", "HEAD", "OPTIONS")


def check_write_access() -> None:
    """For a blueprint under a return. A write by anyone but its filer is refused before the body is read."""
    if request.view_args and request.method not in READ_METHODS:
        get_tax_return(request.view_args["tax_return_id"], get_current_filer())
