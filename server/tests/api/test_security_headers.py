import pytest

from erstatto.core.links import LINK_ROUTE
from erstatto.routes.links import PAGE_POLICY

EXPECTED_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=63072000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}


@pytest.mark.parametrize("path", ["/health", "/returns", "/unknown"])
def test_response_has_security_headers(client, path):
    headers = client.get(path).headers
    assert {name: headers.get(name) for name in EXPECTED_HEADERS} == EXPECTED_HEADERS


def test_page_keeps_its_own_policy(client):
    assert client.get(LINK_ROUTE).headers["Content-Security-Policy"] == PAGE_POLICY
