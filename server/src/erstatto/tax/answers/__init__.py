"""The answers document of one tax return. Every field is optional, and None means unanswered, not zero."""

from typing import Any

from erstatto.tax.answers.household import (
    Address,
    AdvanceTaxPayments,
    BankAccount,
    Child,
    Deductions,
    Household,
    IncomeType,
    TaxOffice,
    TaxpayerShares,
)
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.value_types import Items, Options
from erstatto.tax.camel_model import CamelModel


class Answers(CamelModel):
    income_types: Options[IncomeType] | None = None
    household: Household | None = None
    taxpayer: Person | None = None
    spouse: Person | None = None
    children: Items[Child] | None = None
    deductions: Deductions | None = None
    advance_tax_payments: AdvanceTaxPayments | None = None
    taxpayer_shares: TaxpayerShares | None = None
    address: Address | None = None
    tax_office: TaxOffice | None = None
    bank_account: BankAccount | None = None


AnswersDocument = dict[str, Any]


def list_income_types(answers: Answers) -> list[str]:
    """Return the income types of the taxpayer and, for a married couple, of the spouse."""
    household = answers.household or Household()
    spouse_types = household.spouse_income_types if household.marital_status == "married" else None
    return [*(answers.income_types or []), *(spouse_types or [])]


def dump_answers(answers: Answers) -> AnswersDocument:
    """Return the JSON form of answers, without the unanswered fields."""
    return answers.model_dump(mode="json", exclude_none=True)
