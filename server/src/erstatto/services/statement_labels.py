"""The texts of the statement's PDF. It is German, in the words of the forms, because it goes to offices and banks."""

from erstatto.tax.answers.statements import LineKey, VatStatusReason

LINE_LABELS: dict[LineKey, str] = {
    "smallBusinessSales": "Betriebseinnahmen als Kleinunternehmer",
    "taxableSales": "Umsatzsteuerpflichtige Betriebseinnahmen",
    "exemptSales": "Umsatzsteuerfreie und nicht steuerbare Betriebseinnahmen",
    "otherRevenue": "Zuschüsse und Entschädigungen",
    "vatReceived": "Vereinnahmte Umsatzsteuer",
    "vatRefund": "Vom Finanzamt erstattete Umsatzsteuer",
    "assetSale": "Veräußerung von Anlagevermögen",
    "goods": "Waren, Rohstoffe und Hilfsstoffe",
    "subcontractors": "Bezogene Fremdleistungen",
    "wages": "Ausgaben für eigenes Personal",
    "depreciation": "Absetzung für Abnutzung (AfA)",
    "lowValueAssets": "Geringwertige Wirtschaftsgüter",
    "assetDisposal": "Restbuchwerte ausgeschiedener Anlagegüter",
    "rent": "Miete und Pacht für Geschäftsräume",
    "phone": "Telekommunikation",
    "accommodation": "Übernachtungs- und Reisenebenkosten",
    "training": "Fortbildungskosten",
    "advice": "Rechts- und Steuerberatung, Buchführung",
    "feesAndInsurance": "Beiträge, Gebühren, Abgaben und Versicherungen",
    "software": "Laufende EDV-Kosten",
    "supplies": "Arbeitsmittel",
    "advertising": "Werbekosten",
    "interest": "Schuldzinsen",
    "inputVat": "Gezahlte Vorsteuerbeträge",
    "vatPayment": "An das Finanzamt gezahlte Umsatzsteuer",
    "otherExpense": "Übrige unbeschränkt abziehbare Betriebsausgaben",
    "gifts": "Geschenke",
    "meals": "Bewirtungsaufwendungen",
    "perDiem": "Verpflegungsmehraufwendungen",
    "homeOffice": "Tagespauschale für die Tätigkeit in der häuslichen Wohnung",
    "transport": "Sonstige tatsächliche Fahrtkosten",
    "privateCar": "Fahrtkosten für private Fahrzeuge (Nutzungseinlage)",
    "premisesCommute": "Entfernungspauschale zur ersten Betriebsstätte",
}

SMALL_BUSINESS = "Kleinunternehmer nach § 19 UStG"
REGULAR_TAXATION = "Regelbesteuerung"
VAT_STATUS_LABELS: dict[VatStatusReason, str] = {
    "withinLimits": SMALL_BUSINESS,
    "firstYear": SMALL_BUSINESS,
    "aboveForecast": SMALL_BUSINESS,
    "exemptSalesOnly": "Ausschließlich steuerfreie Umsätze",
    "previousTurnoverAboveLimit": REGULAR_TAXATION,
    "turnoverAboveLimit": REGULAR_TAXATION,
    "regularTaxation": REGULAR_TAXATION,
    "waived": REGULAR_TAXATION,
}
