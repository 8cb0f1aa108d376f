"""Schemathesis sends valid and invalid requests to every operation of openapi.json, and checks the responses."""

import os

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from erstatto.routes.rate_limits import limiter
from tests.api.contract.operations import list_accesses, list_operations
from tests.api.contract.scenarios import get_fitting_scenario
from tests.api.documents import INVOICE_PDF
from tests.api.transactions.client import HEADER, PAPER_ROW
from tests.bank_files.samples import join_lines

SEED = int(os.environ.get("CONTRACT_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLE_COUNT", "6"))
# Shrinking a request takes minutes, and a failure prints the request anyway.
SETTINGS = settings(
    max_examples=EXAMPLE_COUNT, deadline=None, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
# Hypothesis starts with the simplest example, in which this is True.
MOSTLY_TRUE = st.sampled_from([True] * 7 + [False])
BANK_FILE = join_lines(HEADER, PAPER_ROW)
UNUSED_EMAIL = "unused@example.org"


def generate_cases(operation):
    modes = list(GenerationMode) if operation.body or operation.query else [GenerationMode.POSITIVE]
    return st.one_of([operation.as_strategy(mode) for mode in modes])


def insert_real_values(data, case, access, scenario):
    """Replace all generated ids, tokens and files, or all but one, so that the handler's look-ups succeed."""
    path = access.path
    if isinstance(case.body, dict) and isinstance(access.body, dict) and data.draw(MOSTLY_TRUE):
        case.body = access.body | case.body
    values = scenario.values | {"file": BANK_FILE if "transaction-imports" in path else INVOICE_PDF}
    if "support_thread_id" in path:
        values["thread_id"] = values["support_thread_id"]
    if path in ("/auth/signup", "/me/email-change"):
        values["email"] = UNUSED_EMAIL
    containers = [container for container in (case.path_parameters, case.body) if isinstance(container, dict)]
    names = [name for container in containers for name in container if name in values]
    generated_name = None if not names or data.draw(MOSTLY_TRUE) else data.draw(st.sampled_from(names))
    for container in containers:
        container.update({name: values[name] for name in names if name in container and name != generated_name})


@pytest.fixture
def send_generated_requests(app, advisor, agent, scenarios, snapshot, caplog, list_logged_errors):
    """Return the function that tests one operation and returns the status codes. Each request meets the same data."""

    def send_requests(operation):
        status_codes = []
        accesses = st.sampled_from(list_accesses(operation))
        fitting_scenario = get_fitting_scenario(scenarios, operation)

        @seed(SEED)
        @SETTINGS
        @given(generate_cases(operation), accesses, st.data())
        def send_request(case, access, data):
            is_fitting = data.draw(MOSTLY_TRUE)
            scenario = fitting_scenario if is_fitting else scenarios[data.draw(st.sampled_from(list(scenarios)))]
            user = {"filer": scenario.filer, "advisor": advisor, "agent": agent}[access.user_name]
            insert_real_values(data, case, access, scenario)
            caplog.clear()
            limiter.reset()

            response = case.call(app=app, headers={"Authorization": f"Bearer {user.token}"})

            if case.method != "GET":
                snapshot.restore()
            status_codes.append(response.status_code)
            case.validate_response(response, checks=CHECKS)
            assert list_logged_errors() == []

        send_request()
        return status_codes

    return send_requests


def test_responses_match_specification(send_generated_requests, subtests):
    for operation in list_operations():
        with subtests.test(operation.label):
            status_codes = send_generated_requests(operation)
            assert min(status_codes) < 300, "no request succeeded: add what the operation needs to scenarios.py"
