import pytest

from tests.api.documents import DocumentClient


@pytest.fixture
def tax_return(filer, advisor):
    return filer.create_planned_return(600_00, "premium")


def list_entries(filer, tax_return, *names):
    return [tuple(entry[name] for name in names) for entry in filer.list_rows(tax_return, "access-log")]


def test_filer_sees_who_did_what_latest_first(filer, advisor, agent, tax_return):
    advisor.approve_return(tax_return)
    agent.get_case(tax_return)
    assert list_entries(filer, tax_return, "name", "action") == [
        ("Max Mustermann", "viewStatus"),
        ("Martina Musterfrau", "approve"),
    ]


def test_equal_requests_of_one_day_are_counted(filer, advisor, tax_return):
    for _ in range(3):
        advisor.get_case(tax_return)
    assert list_entries(filer, tax_return, "action", "requestCount") == [("viewReturn", 3)]


def test_intervention_is_logged_with_reason(filer, advisor, agent, tax_return):
    agent.send_action("PUT", tax_return, "advisor", advisorId=advisor.id, reason="Urlaubsvertretung")
    assert list_entries(filer, tax_return, "action", "reason") == [("reassign", "Urlaubsvertretung")]


def test_own_requests_of_filer_are_not_logged(filer, tax_return):
    documents = DocumentClient(filer, tax_return)
    documents.send_request("GET", documents.upload_file().json)
    assert list_entries(filer, tax_return, "action") == []
