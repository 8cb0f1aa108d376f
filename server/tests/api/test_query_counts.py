"""A list takes as many SQL statements for several rows as for one."""

import pytest

from tests.api.credentials.clients import add_device
from tests.api.filer import Filer
from tests.api.messages.clients import ThreadClient
from tests.api.queries import count_read_queries
from tests.api.staff import Advisor, file_premium_return
from tests.api.transactions.client import BUSINESS_ID, TransactionClient


def assert_constant_query_count(client, path, add_row):
    add_row(0)
    expected_count = count_read_queries(client, path)
    add_row(1)
    add_row(2)
    assert count_read_queries(client, path) == expected_count


def create_other_filer(app, index):
    return Filer(app, f"filer{index}@example.org")


def test_query_count_of_returns_is_constant(filer, advisor):
    def add_filed_return(index):
        tax_return = filer.create_planned_return(400_00, "premium", year=2026 - index)
        advisor.create_note(tax_return, "comment")
        advisor.approve_return(tax_return)
        filer.pay_fee(tax_return, amount_cents=tax_return["balanceCents"])
        filer.submit_return(tax_return)
        assert advisor.file_return(tax_return).status_code < 300

    assert_constant_query_count(filer, "/returns", add_filed_return)


@pytest.mark.parametrize("path", ["/advisor/returns", "/advisor/returns?search=muster", "/threads"])
def test_query_count_of_advisor_list_is_constant(app, advisor, path):
    def add_client(index):
        filer = create_other_filer(app, index)
        ThreadClient(filer, filer.create_planned_return(400_00, "premium")["id"]).send_file()

    assert_constant_query_count(advisor, path, add_client)


def test_query_count_of_filer_threads_is_constant(app, filer):
    def add_advisor_thread(index):
        advisor = Advisor(app, f"advisor{index}@example.org")
        tax_return = filer.create_planned_return(400_00, "premium", year=2026 - index)
        assert ThreadClient(advisor, tax_return["id"]).send_message().status_code == 201

    assert_constant_query_count(filer, "/threads", add_advisor_thread)


def test_query_count_of_inbox_is_constant(app, agent):
    def add_support_thread(index):
        filer = create_other_filer(app, index)
        ThreadClient(filer, filer.id).send_file()

    assert_constant_query_count(agent, "/inbox", add_support_thread)


def test_query_count_of_messages_is_constant(filer, agent):
    def add_question_and_reply(index):
        ThreadClient(filer, filer.id).send_file(returnId=filer.create_return(2026 - index).json["id"])
        ThreadClient(agent, filer.id).send_message()

    assert_constant_query_count(agent, f"/threads/{filer.id}/messages", add_question_and_reply)


def test_query_count_of_open_cases_is_constant(app, agent):
    def add_unassigned_return(index):
        create_other_filer(app, index).create_planned_return(400_00, "premium")

    assert_constant_query_count(agent, "/support/open-cases", add_unassigned_return)


def test_query_count_of_advisors_is_constant(app, agent):
    assert_constant_query_count(agent, "/support/advisors", lambda index: Advisor(app, f"advisor{index}@example.org"))


@pytest.mark.parametrize("resource", ["access-log", "timeline"])
def test_query_count_of_return_history_is_constant(app, filer, advisor, agent, resource):
    tax_return = file_premium_return(filer, advisor, 400_00)

    def reassign_return(index):
        successor = Advisor(app, f"advisor{index}@example.org")
        agent.send_action("PUT", tax_return, "advisor", advisorId=successor.id)
        assert successor.get_case(tax_return).status_code == 200

    assert_constant_query_count(filer, f"/returns/{tax_return['id']}/{resource}", reassign_return)


def test_query_count_of_devices_is_constant(app, filer):
    assert_constant_query_count(filer, "/me/devices", lambda _: add_device(app))


def test_query_count_of_documents_is_constant(filer, documents):
    assert_constant_query_count(filer, documents.path, lambda _: documents.upload_file())


@pytest.mark.parametrize(
    "subpath",
    [
        f"businesses/{BUSINESS_ID}/transactions",
        f"businesses/{BUSINESS_ID}/transactions?search=shop",
        f"businesses/{BUSINESS_ID}/transactions-csv",
        f"businesses/{BUSINESS_ID}/counterparties",
        "transaction-imports",
    ],
)
def test_query_count_of_transaction_list_is_constant(filer, subpath):
    books = TransactionClient(filer)

    def import_row(index):
        books.import_rows(f"02.03.2026;Shop {index};;-{index + 1}")

    assert_constant_query_count(filer, f"{books.path}/{subpath}", import_row)
