"""Finds the businesses in the answers.

An item id is unique per spouse only, so a business id is `<role>-<item id>`, such as `taxpayer-item1`.
"""

from erstatto.tax.answers import Answers
from erstatto.tax.answers.business import Business
from erstatto.tax.answers.person import Person, PersonRole

ROLES: tuple[PersonRole, ...] = ("taxpayer", "spouse")


def create_business_id(role: PersonRole, item_id: str) -> str:
    return f"{role}-{item_id}"


def index_businesses(answers: Answers) -> dict[str, Business]:
    """Return the businesses of both spouses by business id."""
    return {
        create_business_id(role, item_id): business
        for role in ROLES
        for item_id, business in ((getattr(answers, role) or Person()).businesses or {}).items()
    }
