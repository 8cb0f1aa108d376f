"""The support thread and an advisor thread of one filer, each from both sides."""

import pytest

from tests.api.filer import create_answers
from tests.api.messages.clients import StaffClient, ThreadClient, get_user_id, set_advisor


@pytest.fixture
def agent(app):
    return StaffClient(app, "agent", "Max Mustermann")


@pytest.fixture
def advisor(app):
    return StaffClient(app, "advisor", "Martina Musterfrau")


@pytest.fixture
def return_id(filer):
    return filer.save_answers(filer.create_return().json, create_answers(400_00)).json["id"]


@pytest.fixture
def filer_to_support(filer):
    return ThreadClient(filer, get_user_id(filer))


@pytest.fixture
def agent_to_filer(agent, filer_to_support):
    return ThreadClient(agent, filer_to_support.id)


@pytest.fixture
def filer_to_advisor(app, filer, advisor, return_id):
    set_advisor(app, return_id, advisor)
    return ThreadClient(filer, return_id)


@pytest.fixture
def advisor_to_filer(advisor, filer_to_advisor):
    return ThreadClient(advisor, filer_to_advisor.id)
