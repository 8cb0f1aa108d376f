"""The wording of a letter, from templates/letters/<language>/<kind>.txt, whose first line is the subject."""

import re
from functools import partial

from babel.dates import format_date
from babel.numbers import format_currency
from flask import render_template

from erstatto.core.mail import Language
from erstatto.notice.figures import TERMS
from erstatto.notice.models import FigureKey
from erstatto.schemas.letters import LetterKind, LetterText

LOCALES: dict[Language, str] = {"de": "de_DE", "en": "en_GB"}
CLOSINGS: dict[Language, str] = {"de": "Mit freundlichen Grüßen", "en": "Yours faithfully"}
ENGLISH_TERMS: dict[FigureKey, str] = {
    "businessIncome": "Income from trade and self-employment",
    "grossWage": "Gross wage",
    "workExpenses": "Work expenses",
    "spouseGrossWage": "Gross wage",
    "spouseWorkExpenses": "Work expenses",
    "capitalIncome": "Capital income",
    "rentalIncome": "Rental income",
    "otherIncome": "Other income",
    "oldAgeRelief": "Old-age relief",
    "singleParentRelief": "Single-parent relief",
    "totalIncome": "Total income",
    "lossDeduction": "Loss from earlier years",
    "provisionExpenses": "Pension and insurance contributions",
    "riester": "Riester contributions",
    "specialExpenses": "Other special expenses",
    "extraordinaryBurdens": "Extraordinary burdens",
    "excessRefund": "Excess refunds",
    "hardshipAdjustment": "Relief for small side income",
    "childAllowances": "Child allowances",
    "taxableIncome": "Taxable income",
    "tariffTax": "Tax by the tariff",
    "taxCredits": "Tax credits",
    "capitalTax": "Flat tax on capital income",
    "benefitOffset": "Child benefit and Riester subsidy added back",
    "incomeTax": "Assessed income tax",
    "soli": "Solidarity surcharge",
    "churchTax": "Church tax",
    "withheldWageTax": "Wage tax withheld",
    "withheldCapitalTax": "Capital gains tax withheld",
    "withheldSoli": "Solidarity surcharge withheld",
    "withheldChurchTax": "Church tax withheld",
    "advancePayments": "Advance payments",
    "mobilityPremium": "Mobility premium",
}


def render_letter_text(kind: LetterKind, language: Language, **values: object) -> LetterText:
    locale = LOCALES[language]
    text = render_template(
        f"letters/{language}/{kind}.txt",
        terms=TERMS if language == "de" else ENGLISH_TERMS,
        format_date=partial(format_date, format="long", locale=locale),
        format_money=lambda cents: format_currency(cents / 100, "EUR", locale=locale),
        **values,
    )
    subject, _, body = text.partition("\n")
    # A template's conditions leave empty lines behind.
    return LetterText(subject=subject, body=re.sub(r"\n{3,}", "\n\n", body).strip(), closing=CLOSINGS[language])
