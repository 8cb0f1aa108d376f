"""A filer's profile, and how its fields map to the answers of a return."""

from typing import Any

from sqlalchemy import select

from erstatto.core.database import db
from erstatto.interview.paths import get_answer, set_answer
from erstatto.models import TaxReturn, User
from erstatto.models.accounts import Profile
from erstatto.services.accounts import lock_user
from erstatto.tax.answers import Answers, dump_answers

# By field name of Profile.
ProfileValues = dict[str, Any]

PROFILE_ANSWER_PATHS = {
    "first_name": "taxpayer.firstName",
    "last_name": "taxpayer.lastName",
    "birth_date": "taxpayer.birthDate",
    "tax_id": "taxpayer.taxId",
    "iban": "bankAccount.iban",
}


def extract_profile_values(answers: Answers) -> ProfileValues:
    """Return the answered ones only."""
    document = answers.model_dump(include={"taxpayer": set(PROFILE_ANSWER_PATHS), "bank_account": True})
    return {name: value for name, path in PROFILE_ANSWER_PATHS.items() if (value := get_answer(document, path))}


def get_profile(user: User) -> Profile:
    """An account that has no stored profile takes each value from the newest return that has it."""
    if user.profile:
        return user.profile
    values: ProfileValues = {}
    for answers in db.session.scalars(select(TaxReturn.answers).filter_by(user_id=user.id).order_by(TaxReturn.year)):
        values |= extract_profile_values(answers)
    return Profile(**values)


def update_profile(user: User, changed_values: ProfileValues) -> None:
    """This commits. Call it while no return is locked, so that the two locks are never nested."""
    user = lock_user(user.id)
    user.profile = get_profile(user).model_copy(update=changed_values)
    db.session.commit()


def merge_profile_values(answers: Answers, values: ProfileValues, overwrites_answers: bool = False) -> Answers:
    """An empty value clears no answer, and a return that declares no bank account gets no IBAN."""
    document = dump_answers(answers)
    has_no_account = get_answer(document, "bankAccount.hasAccount") is False
    for name, value in values.items():
        path = PROFILE_ANSWER_PATHS[name]
        is_writable = overwrites_answers or get_answer(document, path) is None
        if value and is_writable and not (name == "iban" and has_no_account):
            set_answer(document, path, value)
    return Answers.model_validate(document)
