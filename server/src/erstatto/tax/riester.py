"""Riester contracts, §§ 10a and 84 to 86 EStG."""

from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person, Riester
from erstatto.tax.money import ceil_to_euro, floor_to_euro


@dataclass(frozen=True)
class RiesterClaim:
    """subsidy_cents is the entitlement, whether or not it was applied for."""

    deduction_cents: int
    subsidy_cents: int


def calculate_full_subsidy(contract: Riester) -> int:
    return (
        law.RIESTER_BASIC_SUBSIDY_CENTS
        + (contract.older_child_count or 0) * law.RIESTER_OLDER_CHILD_SUBSIDY_CENTS
        + (contract.younger_child_count or 0) * law.RIESTER_YOUNGER_CHILD_SUBSIDY_CENTS
    )


def get_indirect_contract(partner: Person | None) -> Riester | None:
    """§ 79 sentence 2 EStG: the spouse is eligible through the other one after paying the minimum amount."""
    contract = partner.riester if partner else None
    if contract is None or contract.eligibility != "indirect":
        return None
    return contract if (contract.contribution_cents or 0) >= law.RIESTER_MINIMUM_CENTS else None


def calculate_riester_claim(person: Person, partner: Person | None) -> RiesterClaim:
    """The claim of a directly eligible person covers the contract of an indirectly eligible spouse."""
    contract = person.riester
    if contract is None or contract.eligibility == "indirect" or not contract.contribution_cents:
        return RiesterClaim(0, 0)
    indirect = get_indirect_contract(partner)
    full_cents = calculate_full_subsidy(contract) + (calculate_full_subsidy(indirect) if indirect else 0)
    target_cents = min(
        (contract.previous_pay_cents or 0) * law.RIESTER_MINIMUM_PERCENT // 100, law.RIESTER_MAXIMUM_CENTS
    )
    minimum_cents = max(law.RIESTER_MINIMUM_CENTS, target_cents - full_cents)
    subsidy_cents = full_cents * min(contract.contribution_cents, minimum_cents) // minimum_cents
    deduction_cents = min(contract.contribution_cents + subsidy_cents, law.RIESTER_MAXIMUM_CENTS)
    if indirect:
        shared_maximum_cents = law.RIESTER_MAXIMUM_CENTS + law.RIESTER_MINIMUM_CENTS
        deduction_cents = min(deduction_cents + (indirect.contribution_cents or 0), shared_maximum_cents)
    return RiesterClaim(ceil_to_euro(deduction_cents), floor_to_euro(subsidy_cents))
