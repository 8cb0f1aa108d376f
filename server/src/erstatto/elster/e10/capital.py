"""Anlage KAP: bank certificates and foreign brokers."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.details import sum_details_by_key
from erstatto.elster.e10.funds import create_fund_form
from erstatto.elster.entries import create_cents, create_euros, create_yes
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.income import Capital
from erstatto.tax.capital import CapitalReceipts, calculate_capital_receipts
from erstatto.tax.church_tax import count_church_months
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.person_income import PersonIncome

BROKER_GAIN_KEYS = ("brokerInterest", "brokerDividends", "brokerShareGains", "brokerOtherGains")


def has_bank_income(capital: Capital) -> bool:
    return capital.income_cents is not None


def lacks_church_tax(income: PersonIncome) -> bool:
    """A bank withheld capital gains tax from a church member, but no church tax."""
    capital = income.person.capital or Capital()
    certificates = (capital.certificates or {}).values() or [capital]
    is_missing = any(own.withheld_tax_cents and not own.withheld_church_tax_cents for own in certificates)
    return is_missing and count_church_months(income.person) > 0


def create_bank_block(capital: Capital) -> Block | None:
    return create_block(
        "KapErt_inl_StAbz/Betr_lt_StBesch",
        create_euros("E1900701", floor_to_euro(capital.income_cents or 0), keeps_zero=has_bank_income(capital)),
        create_euros("E1900901", floor_to_euro(capital.share_gain_cents or 0)),
        create_euros("E1901201", ceil_to_euro(capital.other_loss_cents or 0)),
        create_euros("E1901301", ceil_to_euro(capital.share_loss_cents or 0)),
    )


def create_broker_block(capital: Capital, receipts: CapitalReceipts, answer_path: str) -> Block | None:
    """The first field is the net amount, and the others are parts of it. The engine's losses include the banks'."""
    details = receipts.details
    gain_cents = sum_details_by_key(details, *BROKER_GAIN_KEYS)
    other_loss_cents = -sum_details_by_key(details, "capitalLosses") - ceil_to_euro(capital.other_loss_cents or 0)
    share_loss_cents = -sum_details_by_key(details, "shareLosses") - ceil_to_euro(capital.share_loss_cents or 0)
    return create_block(
        "KapErt_kein_inl_StAbz",
        create_euros("E1901702", gain_cents - other_loss_cents - share_loss_cents, keeps_zero=bool(capital.broker)),
        create_euros("E1901701", sum_details_by_key(details, "brokerShareGains")),
        create_euros("E1901802", other_loss_cents),
        create_euros("E1901903", share_loss_cents),
        answer_path=answer_path,
    )


def create_withholding_block(capital: Capital, receipts: CapitalReceipts) -> Block | None:
    return create_block(
        "St_Abz_Betr_Inl_u_Inv_Ert",
        create_cents("E1904701", capital.withheld_tax_cents or 0, keeps_zero=has_bank_income(capital)),
        create_cents("E1904901", capital.withheld_soli_cents),
        create_cents("E1904801", capital.withheld_church_tax_cents),
        create_cents("E1905001", capital.credited_foreign_tax_cents),
        create_cents("E1905101", receipts.foreign_tax_cents - (capital.credited_foreign_tax_cents or 0)),
    )


def declares_capital_income(context: ReturnContext, income: PersonIncome) -> bool:
    capital = income.person.capital or Capital()
    return has_bank_income(capital) or capital.broker is not None or create_fund_form(context, income) is not None


def create_capital_form(context: ReturnContext, income: PersonIncome) -> Block | None:
    """The Günstigerprüfung can only lower the tax. Spouses must both apply, even if only one has capital income."""
    if not any(declares_capital_income(context, own) for own in context.incomes):
        return None
    capital, path = income.person.capital or Capital(), f"{income.role}.capital"
    receipts = calculate_capital_receipts(income.person, context.unit.parameters)
    allowance_cents = floor_to_euro(capital.used_allowance_cents or 0)
    return create_block(
        "KAP",
        context.create_person_index(income.role),
        create_block("Ant", create_yes("E1900401", is_set=True), create_yes("E1900501", has_bank_income(capital))),
        create_block("KiSt_Pfl", create_yes("E1900601", lacks_church_tax(income))),
        create_bank_block(capital),
        create_block("Sp_PB", create_euros("E1901401", allowance_cents, keeps_zero=has_bank_income(capital))),
        create_broker_block(capital, receipts, f"{path}.broker.interestCents"),
        create_withholding_block(capital, receipts),
        answer_path=f"{path}.certificates" if capital.certificates else None,
    )
