"""PostgreSQL ends the application's connection before each statement, commit and rollback in turn."""

from contextlib import contextmanager, suppress
from datetime import timedelta
from itertools import count

import pytest
from psycopg import sql
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from erstatto.core.database import db
from erstatto.services import payments, refunds, transmission
from erstatto.services.transmission import SENDING_TIMEOUT
from erstatto_dev.databases import connect_to_server
from tests.api.faults.invoices import list_invoiced_cents
from tests.api.filer import create_answers, get_error
from tests.api.filings import create_freelancer, prepare_return

STEP_EVENT_NAMES = ("before_cursor_execute", "commit", "rollback")
TERMINATION_TIMEOUT_MS = 30_000


class Database:
    def __init__(self, engine, maintenance_connection):
        self._engine = engine
        self._connection = maintenance_connection

    def terminate_connections(self):
        statement = "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity WHERE datname = %s"
        self._connection.execute(statement, [TERMINATION_TIMEOUT_MS, self._engine.url.database])

    def allow_connections(self, is_allowed):
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        self._connection.execute(statement.format(sql.Identifier(self._engine.url.database), is_allowed))

    @contextmanager
    def terminate_at_step(self, step_index):
        step_indexes = count()

        def count_step(*_):
            if next(step_indexes) == step_index:
                self.terminate_connections()

        for name in STEP_EVENT_NAMES:
            event.listen(self._engine, name, count_step)
        try:
            yield
        finally:
            for name in STEP_EVENT_NAMES:
                event.remove(self._engine, name, count_step)


@pytest.fixture
def database(app):
    with app.app_context():
        engine = db.engine
    with connect_to_server(engine.url) as connection:
        yield Database(engine, connection)


def read_state(filer, tax_return):
    return [filer.get_return(tax_return), filer.list_rows(tax_return, "timeline")]


def assert_request_is_atomic(database, filer, tax_return, send_request):
    """Repeat the request, and lose the connection one step later each time, until it has an effect or succeeds."""
    initial_state = read_state(filer, tax_return)
    for step_index in count():
        with database.terminate_at_step(step_index):
            response = send_request()
        if response.status_code == 200:
            break
        assert get_error(response) == (503, "serverError")
        if read_state(filer, tax_return) != initial_state:
            break
    assert step_index > 2


def run_job_until_done(app, database, list_row_ids, run_job):
    """Repeat the job as the periodic task does, and lose the connection one step later each time."""
    for step_index in count():
        with app.app_context():
            row_ids = list_row_ids()
        if not row_ids:
            break
        with database.terminate_at_step(step_index), suppress(OperationalError), app.app_context():
            run_job(row_ids[0])
    assert step_index > 2


def test_connection_lost_while_idle_fails_no_request(database, filer):
    database.terminate_connections()
    assert filer.create_return().status_code == 201


def test_connection_lost_after_last_statement_fails_no_request(database, client):
    with database.terminate_at_step(1):
        assert client.get("/health").status_code == 200


def test_health_is_503_only_while_database_refuses_connections(database, client):
    database.allow_connections(False)
    database.terminate_connections()
    status_code = client.get("/health").status_code
    database.allow_connections(True)
    assert (status_code, client.get("/health").status_code) == (503, 200)


def test_answers_are_saved_once(database, filer):
    tax_return = filer.create_planned_return(600_00)

    assert_request_is_atomic(
        database, filer, tax_return, lambda: filer.save_answers(tax_return, create_answers(400_00))
    )

    saved = filer.get_return(tax_return)
    expected = (tax_return["revision"] + 1, 400_00, "awaitingPayment")
    assert (saved["revision"], saved["estimate"]["resultCents"], saved["status"]) == expected


def test_payment_is_started_once(database, filer, defer_jobs):
    tax_return = filer.create_planned_return(400_00)
    defer_jobs()

    assert_request_is_atomic(database, filer, tax_return, lambda: filer.pay_fee(tax_return))

    assert [payment["method"]["brand"] for payment in filer.get_return(tax_return)["payments"]] == ["Visa"]


def test_filing_is_queued_with_all_forms(database, filer, agent, defer_jobs):
    tax_return = prepare_return(filer, create_freelancer())
    defer_jobs()

    assert_request_is_atomic(database, filer, tax_return, lambda: filer.submit_return(tax_return))

    case = agent.get_case(tax_return)
    assert (case["status"], [row["state"] for row in case["submissions"]]) == ("submitting", ["queued"] * 3)


def test_assessment_is_saved_with_its_bill(database, filer):
    tax_return = filer.submit_return(filer.create_planned_return(600_00)).json

    assert_request_is_atomic(database, filer, tax_return, lambda: filer.save_assessment(tax_return, 600_00))

    assessed = filer.get_return(tax_return)
    assert (assessed["status"], [payment["amountCents"] for payment in assessed["payments"]]) == ("assessed", [39_99])


def test_payment_job_charges_and_invoices_once(app, database, filer, payment_gateway, defer_jobs):
    tax_return = filer.create_planned_return(400_00)
    defer_jobs()
    filer.pay_fee(tax_return)

    run_job_until_done(app, database, payments.list_started_payment_ids, payments.settle_payment)

    assert (len(payment_gateway.charges_by_ref), list_invoiced_cents(app)) == (1, [39_99])


def test_refund_job_refunds_and_credits_once(app, database, agent, paid_return, payment_gateway, defer_jobs):
    defer_jobs()
    agent.refund_payment(paid_return, paid_return["payments"][0], 10_00)

    run_job_until_done(app, database, refunds.list_pending_refund_ids, refunds.settle_refund)

    assert (len(payment_gateway.refunded_cents_by_key), list_invoiced_cents(app)) == (1, [39_99, -10_00])


def test_filing_job_transmits_once(app, database, filer, filing_gateway, clock, defer_jobs):
    tax_return = filer.create_planned_return(600_00)
    defer_jobs()
    filer.submit_return(tax_return)

    def process_after_timeout(submission_id):
        clock.time += SENDING_TIMEOUT + timedelta(seconds=1)
        transmission.process_submission(submission_id)

    run_job_until_done(app, database, transmission.list_open_submission_ids, process_after_timeout)

    assert (filer.get_return(tax_return)["status"], len(filing_gateway.received_payloads)) == ("submitted", 1)
