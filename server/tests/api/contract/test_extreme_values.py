"""Values that a generator rarely reaches, in each parameter and each field of an otherwise valid request."""

from urllib.parse import quote

from erstatto.routes.rate_limits import limiter
from tests.api.contract.operations import list_accesses, list_body_fields, list_operations
from tests.api.contract.scenarios import get_fitting_scenario

# The router itself refuses other text for the path parameters that are UUIDs.
FREE_PATH_NAMES = ("business_id", "invoice_id", "page_number")
ZERO_ID = "00000000-0000-0000-0000-000000000000"
CURSOR_TIMES = ("0001-01-01", "9999-12-31", "00010101T000000000000", "99991231T235959999999")
URL_VALUES = ["a\0\r\nb", "²", str(2**31), str(2**63), "9" * 5000, *(f"{time}_{ZERO_ID}" for time in CURSOR_TIMES)]
BODY_VALUES_BY_TYPE = {
    "string": ["a\0\r\nb"],
    "email": ["a\0@example.org", "ä@bücher.example.org"],
    "integer": [2**31, -(2**63) - 1],
    "date": ["0001-01-01", "9999-12-31"],
}


def iterate_requests(operation, access, values):
    """Yield (URL, body)."""
    url = access.path.format_map(values)
    valid_body = access.body if isinstance(access.body, dict) else {}
    body = {name: values.get(name, value) for name, value in valid_body.items()}
    for value in map(quote, URL_VALUES):
        for name in (name for name in FREE_PATH_NAMES if name in access.path):
            yield access.path.format_map(values | {name: value}), body
        for parameter in operation.query:
            yield f"{url}?{parameter.name}={value}", body
    for name, field_type in list_body_fields(operation):
        for value in BODY_VALUES_BY_TYPE.get(field_type, []):
            yield url, body | {name: value}


def test_extreme_values_cause_no_server_error(scenarios, snapshot, advisor, agent, list_logged_errors):
    failed_requests = []
    for operation in list_operations():
        scenario, access = get_fitting_scenario(scenarios, operation), list_accesses(operation)[0]
        user = {"filer": scenario.filer, "advisor": advisor, "agent": agent}[access.user_name]
        for url, body in iterate_requests(operation, access, scenario.values):
            limiter.reset()
            status_code = user.send_request(operation.method, url, body).status_code
            if status_code >= 500:
                failed_requests.append((operation.label, url[:200], body))
            if status_code < 300 and operation.method != "get":
                snapshot.restore()
    assert (failed_requests, list_logged_errors()) == ([], [])


def test_control_characters_in_file_name_stay_out_of_headers(documents):
    document = documents.upload_file(name="a\0\r\nb").json
    response = documents.send_request("GET", document)
    assert response.headers["Content-Disposition"] == "attachment; filename=a_b.pdf"
