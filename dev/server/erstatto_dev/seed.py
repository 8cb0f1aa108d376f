"""The test logins, and returns in several states for the filer. Everything goes through the services."""

import json
from pathlib import Path

from erstatto.core.dependencies import get_current_date
from erstatto.models import TaxReturn, User
from erstatto.schemas.plans import SelectPlanRequest
from erstatto.services import accounts, plan_choice, submissions, tax_returns, transmission
from erstatto.tax.answers import Answers, AnswersDocument
from erstatto.tax.deadlines import list_open_years

DEV_DIRECTORY = Path(__file__).parents[2]


def load_sample_answers() -> AnswersDocument:
    """Return the complete answers of a single employee whose refund needs no prepayment."""
    document: AnswersDocument = json.loads((DEV_DIRECTORY / "sample-answers.json").read_text(encoding="utf-8"))
    return document


def load_household(name: str) -> AnswersDocument:
    document: AnswersDocument = json.loads((DEV_DIRECTORY / "households" / f"{name}.json").read_text(encoding="utf-8"))
    return document


def create_return(user: User, year: int, document: AnswersDocument) -> TaxReturn:
    tax_return = tax_returns.create_tax_return(user, year, ["employment"])
    return tax_returns.save_answers(tax_return.id, user, 0, Answers.model_validate(document))


def seed_returns(user: User) -> None:
    *_, filed_year, unpaid_year, draft_year = list_open_years(get_current_date())

    draft_answers = load_sample_answers()
    del draft_answers["address"], draft_answers["bankAccount"], draft_answers["household"]["topics"]
    create_return(user, draft_year, draft_answers)

    low_refund_answers = load_sample_answers()
    low_refund_answers["taxpayer"]["workExpenses"] = {}
    unpaid_return = create_return(user, unpaid_year, low_refund_answers)
    plan_choice.select_plan(unpaid_return.id, user, SelectPlanRequest(plan_id="standard"))

    filed_answers = load_sample_answers()
    filed_answers["taxpayer"]["employments"]["item1"]["wageTaxCents"] = 7_790_00
    filed_return = create_return(user, filed_year, filed_answers)
    plan_choice.select_plan(filed_return.id, user, SelectPlanRequest(plan_id="standard"))
    submissions.submit_tax_return(filed_return.id, user, filed_return.summary.filing_hash)
    transmission.process_submission(filed_return.submissions[-1].id)


def seed_database() -> None:
    for login in json.loads((DEV_DIRECTORY / "test-logins.json").read_text(encoding="utf-8")):
        if accounts.find_user(login["email"]) is None:
            user = accounts.create_user(login["email"], login["password"], login["role"], login.get("name"))
            if user.role == "filer":
                seed_returns(user)
