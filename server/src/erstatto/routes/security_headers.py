from flask import Response
from secure import (
    CacheControl,
    ContentSecurityPolicy,
    CrossOriginResourcePolicy,
    ReferrerPolicy,
    Secure,
    StrictTransportSecurity,
    XContentTypeOptions,
    XFrameOptions,
)

TWO_YEARS_SECONDS = 2 * 365 * 24 * 3600

# No cache may keep a response, and no browser may run, frame or embed one.
SECURITY_HEADERS = Secure(
    cache=CacheControl().no_store(),
    corp=CrossOriginResourcePolicy().same_origin(),
    csp=ContentSecurityPolicy().default_src("'none'").frame_ancestors("'none'"),
    hsts=StrictTransportSecurity().max_age(TWO_YEARS_SECONDS).include_subdomains(),
    referrer=ReferrerPolicy().no_referrer(),
    xcto=XContentTypeOptions().nosniff(),
    xfo=XFrameOptions().deny(),
)


def add_security_headers(response: Response) -> Response:
    """A route that serves a page sets the Content-Security-Policy that the page needs."""
    page_policy = response.headers.get("Content-Security-Policy")
    SECURITY_HEADERS.set_headers(response)
    if page_policy:
        response.headers["Content-Security-Policy"] = page_policy
    return response
