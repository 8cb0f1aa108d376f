from sqlalchemy import update

from erstatto.core.database import db
from erstatto.models import User
from erstatto.tasks.advisors import assign_waiting_returns
from tests.api.credentials.clients import log_in
from tests.api.filer import PASSWORD
from tests.api.staff import Advisor


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["staff", *arguments], input=f"{PASSWORD}\n{PASSWORD}\n")


def test_created_account_signs_in_with_its_role(app):
    run_command(app, "create", "agent", " New@Example.org", "--name", "Max Mustermann")
    assert log_in(app, "new@example.org").json["user"]["role"] == "agent"


def test_email_of_filer_is_refused(app, filer):
    result = run_command(app, "create", "advisor", "filer@example.org", "--name", "Max Mustermann")
    assert (result.exit_code, "an account with this email exists" in result.output) == (1, True)


def test_disabled_account_loses_its_session(app, advisor):
    run_command(app, "disable", "advisor@example.org")
    assert advisor.send_request("GET", "/me").status_code == 401


def test_disabled_account_cannot_sign_in(app, advisor):
    run_command(app, "disable", "advisor@example.org")
    assert log_in(app, "advisor@example.org").status_code == 401


def test_returns_of_disabled_advisor_go_to_another(app, filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    successor = Advisor(app, "successor@example.org")
    run_command(app, "disable", "advisor@example.org")
    assert filer.get_return(tax_return)["advisorId"] == successor.id


def test_periodic_task_reassigns_return_left_with_disabled_advisor(app, filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    successor = Advisor(app, "successor@example.org")
    with app.app_context():
        db.session.execute(update(User).where(User.id == advisor.id).values(is_disabled=True))
        db.session.commit()
    assign_waiting_returns()
    assert filer.get_return(tax_return)["advisorId"] == successor.id
