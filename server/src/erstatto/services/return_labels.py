"""The texts of the return's PDF. Like the statement's, it is German, because it goes to offices and banks."""

from erstatto.elster.filings import FilingForm
from erstatto.tax.explanation import LineKey

FORM_LABELS: dict[FilingForm, str] = {
    "incomeTax": "Einkommensteuererklärung",
    "taxpayerIncomeTax": "Einkommensteuererklärung",
    "spouseIncomeTax": "Einkommensteuererklärung",
    "statement": "Einnahmenüberschussrechnung",
    "taxpayerVatReturn": "Umsatzsteuererklärung",
    "spouseVatReturn": "Umsatzsteuererklärung",
}

LINE_LABELS: dict[LineKey, str] = {
    "grossIncome": "Bruttoarbeitslohn",
    "workExpenses": "Werbungskosten",
    "businessIncome": "Gewinn aus Selbständigkeit und Gewerbe",
    "rentalIncome": "Ergebnis der Vermietung",
    "cryptoIncome": "Gewinne aus Kryptowerten",
    "sideIncome": "Nebeneinkünfte",
    "capitalIncome": "Kapitalerträge zum persönlichen Steuersatz",
    "oldAgeRelief": "Altersentlastungsbetrag",
    "singleParentRelief": "Entlastungsbetrag für Alleinerziehende",
    "lossTransfer": "Verlust für andere Jahre",
    "lossDeduction": "Verlust aus früheren Jahren",
    "provisionExpenses": "Vorsorgeaufwendungen",
    "riester": "Riester-Beiträge",
    "specialExpenses": "Sonderausgaben",
    "extraordinaryBurdens": "Außergewöhnliche Belastungen",
    "excessRefund": "Erstattungsüberhang",
    "childAllowances": "Freibeträge für Kinder",
    "hardshipAdjustment": "Härteausgleich",
    "unusedDeductions": "Abzüge über dem Einkommen",
    "taxableIncome": "Zu versteuerndes Einkommen",
    "incomeTax": "Tarifliche Einkommensteuer",
    "taxCredits": "Steuerermäßigungen",
    "capitalTax": "Abgeltungsteuer",
    "benefitOffset": "Hinzugerechnetes Kindergeld und Zulagen",
    "soli": "Solidaritätszuschlag",
    "churchTax": "Kirchensteuer",
    "taxDue": "Steuer insgesamt",
    "withheld": "Schon gezahlt",
    "mobilityPremium": "Mobilitätsprämie",
    "result": "Voraussichtliche Erstattung",
}
PAYMENT_LABEL = "Voraussichtliche Nachzahlung"
