"""The part of ESt 1 A that says where a refund goes."""

from stdnum import bic

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import create_cross, create_description, create_text
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.household import BankAccount


def create_bic_entry(text: str | None) -> Node | None:
    if text is None:
        return None
    code = bic.compact(text)
    if not bic.is_valid(code) or code[4:6] == "DE":
        return FilingProblem("bicInvalid", "bankAccount.bic")
    return create_text("E0102201", code, "bankAccount.bic")


def create_holder_block(context: ReturnContext, account: BankAccount) -> Block | None:
    """An individual return has no person B, so it names a spouse who holds the account alone."""
    holder, partner = account.holder or "taxpayer", context.partner
    is_own_account = holder in (context.incomes[0].role, "both")
    other_name = f"{partner.first_name} {partner.last_name}" if partner and not is_own_account else None
    return create_block(
        "Kto_Inh",
        create_cross("E0101601", is_own_account),
        create_cross("E0102402", context.is_joint if holder == "both" else context.is_person_b(holder)),
        create_description("E0101602", other_name),
        answer_path="bankAccount.holder" if account.holder else None,
    )


def create_bank_account_block(context: ReturnContext) -> Block | None:
    account = context.answers.bank_account or BankAccount()
    if account.iban is None:
        return create_block("BV", create_cross("E0102002", True), answer_path="bankAccount.hasAccount")
    return create_block(
        "BV",
        create_text("E0102102" if account.iban.startswith("DE") else "E0102603", account.iban),
        create_bic_entry(account.bic),
        create_holder_block(context, account),
        answer_path="bankAccount.iban",
    )
