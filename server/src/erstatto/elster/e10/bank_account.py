"""The part of ESt 1 A that says where a refund goes."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import create_cross, create_description, create_text
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.household import BankAccount
from erstatto.tax.answers.person import Person


def create_holder_block(context: ReturnContext, account: BankAccount) -> Block | None:
    """An individual return has no person B, so it names a spouse who holds the account alone."""
    holder, own_role = account.holder or "taxpayer", context.unit.incomes[0].role
    is_own_account = holder in (own_role, "both")
    other_name = None
    if not is_own_account and not context.is_joint:
        spouse = (context.answers.spouse if holder == "spouse" else context.answers.taxpayer) or Person()
        other_name = f"{spouse.first_name} {spouse.last_name}"
    return create_block(
        "Kto_Inh",
        create_cross("E0101601", is_own_account),
        create_cross("E0102402", context.is_joint and holder != "taxpayer"),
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
        create_holder_block(context, account),
        answer_path="bankAccount.iban",
    )
