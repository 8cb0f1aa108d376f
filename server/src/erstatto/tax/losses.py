"""Verlustabzug, § 10d EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.answers.unanswered import EMPTY_LOSSES
from erstatto.tax.explanation import Details, LossBalances, adjust_details, itemize_amount
from erstatto.tax.money import allocate_euros, ceil_percent_to_euro, ceil_to_euro
from erstatto.tax.tax_unit import TaxUnit, list_persons


def calculate_loss(incomes_cents: list[int]) -> int:
    """R 10d (1) EStR: the negative sum of all incomes, before the reliefs of §§ 24a and 24b."""
    return max(0, -sum(incomes_cents))


def itemize_loss_transfer(total_income_cents: int, loss_cents: int) -> Details:
    """A negative total income is transferred to other years, so the remaining steps start from zero (BFH IX R 6/21)."""
    details = itemize_amount("lossTransfer", loss_cents)
    return adjust_details(details, max(0, -total_income_cents), "unusedRelief")


def list_carried_losses(unit: TaxUnit) -> list[int]:
    return [ceil_to_euro((person.carried_losses or EMPTY_LOSSES).general_cents or 0) for person in list_persons(unit)]


def itemize_loss_deduction(unit: TaxUnit, total_income_cents: int) -> Details:
    """The deduction is compulsory, and uses the loss up even where the income would have been tax-free."""
    income_cents = max(0, total_income_cents)
    unrestricted_cents = min(income_cents, law.UNRESTRICTED_LOSS_DEDUCTION_CENTS * len(unit.incomes))
    excess_cents = ceil_percent_to_euro(
        income_cents - unrestricted_cents, unit.parameters.loss_deduction_excess_percent
    )
    carried_cents = sum(list_carried_losses(unit))
    details = itemize_amount("lossCarryForward", carried_cents)
    return adjust_details(details, min(carried_cents, unrestricted_cents + excess_cents), "remainingLoss")


def calculate_remaining_losses(
    unit: TaxUnit, incomes_cents: list[int], deducted_cents: int
) -> dict[PersonRole, LossBalances]:
    """§ 62d EStDV: spouses share a new loss by their own losses, and a deduction by their balances."""
    carried_cents = list_carried_losses(unit)
    unused_cents = allocate_euros(sum(carried_cents) - deducted_cents, carried_cents)
    new_cents = allocate_euros(calculate_loss(incomes_cents), [max(0, -cents) for cents in incomes_cents])
    return {
        income.role: LossBalances(
            general_cents=unused_cents[index] + new_cents[index],
            share_cents=unit.capital_incomes[index].remaining_share_loss_cents,
            capital_cents=unit.capital_incomes[index].remaining_other_loss_cents,
            crypto_cents=income.crypto.remaining_loss_cents,
            service_cents=income.services.remaining_loss_cents,
        )
        for index, income in enumerate(unit.incomes)
    }
