"""Entlastungsbetrag für Alleinerziehende, § 24b EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.household import Household
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.children import ChildClaim
from erstatto.tax.explanation import Details, create_detail
from erstatto.tax.money import ceil_divide, ceil_to_euro


def list_single_parent_months(household: Household, claim: ChildClaim, role: PersonRole | None) -> list[int]:
    """The months in which the child counts for the relief.

    role is that of an individually assessed spouse. A child of both spouses counts for the taxpayer only.
    """
    child = claim.child
    if not household.is_single_parent or child.lives_in_household is False:
        return []
    if role == "spouse" and child.parentage != "spouse":
        return []
    end_month = household.single_parent_end_month or 12
    if household.marital_status == "married" and household.marital_status_date:
        end_month = min(end_month, household.marital_status_date.month)
    return [month for month in claim.months if (household.single_parent_start_month or 1) <= month <= end_month]


def itemize_single_parent_relief(household: Household, claims: list[ChildClaim], role: PersonRole | None) -> Details:
    """One twelfth for each month with a child at home."""
    if not household.is_single_parent:
        return []
    child_months = [month for claim in claims for month in list_single_parent_months(household, claim, role)]
    month_count = len(set(child_months))
    if role and month_count == 0:
        return []
    further_cents = (len(child_months) - month_count) * law.FURTHER_CHILD_RELIEF_CENTS
    amount_cents = ceil_to_euro(ceil_divide(month_count * law.SINGLE_PARENT_RELIEF_CENTS + further_cents, 12))
    return [create_detail("singleParentRelief", amount_cents, {"monthCount": month_count})]
