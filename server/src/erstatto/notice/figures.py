"""The lines that a notice prints, and their amounts in a filed estimate."""

from erstatto.notice.models import FigureKey, Figures, FiledLine
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.explanation import DetailsByLine, Estimate, LineKey, sum_details
from erstatto.tax.lines import INCOME_TAX_LINES, TAXABLE_INCOME_LINES, TOTAL_INCOME_LINES, sum_lines
from erstatto.tax.money import ceil_to_euro

# In the order of the notice's calculation.
TERMS: dict[FigureKey, str] = {
    "businessIncome": "Einkünfte aus Gewerbebetrieb und selbständiger Arbeit",
    "grossWage": "Bruttoarbeitslohn",
    "workExpenses": "Werbungskosten",
    "spouseGrossWage": "Bruttoarbeitslohn",
    "spouseWorkExpenses": "Werbungskosten",
    "capitalIncome": "Einkünfte aus Kapitalvermögen",
    "rentalIncome": "Einkünfte aus Vermietung und Verpachtung",
    "otherIncome": "Sonstige Einkünfte",
    "oldAgeRelief": "Altersentlastungsbetrag",
    "singleParentRelief": "Entlastungsbetrag für Alleinerziehende",
    "totalIncome": "Gesamtbetrag der Einkünfte",
    "lossDeduction": "Verlustvortrag",
    "provisionExpenses": "Summe der abziehbaren Vorsorgeaufwendungen",
    "riester": "Altersvorsorgebeiträge",
    "specialExpenses": "Unbeschränkt abziehbare Sonderausgaben",
    "extraordinaryBurdens": "Außergewöhnliche Belastungen",
    "excessRefund": "Erstattungsüberhang",
    "hardshipAdjustment": "Betrag nach § 46 Abs. 3 und 5 EStG",
    "childAllowances": "Freibeträge für Kinder",
    "taxableIncome": "Zu versteuerndes Einkommen",
    "tariffTax": "Tarifliche Einkommensteuer",
    "taxCredits": "Steuerermäßigungen",
    "capitalTax": "Steuer nach § 32d Abs. 1 EStG",
    "benefitOffset": "Hinzugerechnetes Kindergeld und Altersvorsorgezulage",
    "incomeTax": "Festgesetzte Einkommensteuer",
    "soli": "Solidaritätszuschlag",
    "churchTax": "Kirchensteuer",
    "withheldWageTax": "Steuerabzug vom Lohn",
    "withheldCapitalTax": "Kapitalertragsteuer",
    "withheldSoli": "Einbehaltener Solidaritätszuschlag",
    "withheldChurchTax": "Einbehaltene Kirchensteuer",
    "advancePayments": "Bereits getilgt",
    "mobilityPremium": "Mobilitätsprämie",
}
# The other lines are listed only if the return has an amount in them.
ALWAYS_LISTED_KEYS: tuple[FigureKey, ...] = ("totalIncome", "taxableIncome", "tariffTax", "incomeTax")
# § 32d (6) EStG: with other figures, the tax office can move capital income from one of these lines to the other.
CAPITAL_KEYS: tuple[FigureKey, ...] = ("capitalIncome", "capitalTax")
SIGNED_KEYS: tuple[FigureKey, ...] = ("businessIncome", "rentalIncome")
# The estimate shows these as side income, and a notice as income from self-employment.
CHARITY_DETAIL_KEYS = ("instructor", "volunteer", "charityAllowance", "charityExpenses")


def select_details(estimate: Estimate, role: PersonRole | None) -> DetailsByLine:
    """With role, return only the details that name that spouse."""
    return {
        line.key: [detail for detail in line.details if role is None or detail.values.get("person") == role]
        for line in estimate.lines
    }


def collect_filed_figures(estimate: Estimate, role: PersonRole | None) -> Figures:
    details = select_details(estimate, role)
    spouse_details = {} if role else select_details(estimate, "spouse")

    def sum_line(key: LineKey, *detail_keys: str) -> int:
        return sum_details([detail for detail in details.get(key, []) if not detail_keys or detail.key in detail_keys])

    spouse_wage_cents = sum_details(spouse_details.get("grossIncome", []))
    spouse_expense_cents = sum_details(spouse_details.get("workExpenses", []))
    charity_cents = sum_line("sideIncome", *CHARITY_DETAIL_KEYS)
    return {
        "businessIncome": sum_line("businessIncome") + charity_cents,
        "grossWage": sum_line("grossIncome") - spouse_wage_cents,
        "workExpenses": sum_line("workExpenses") - spouse_expense_cents,
        "spouseGrossWage": spouse_wage_cents,
        "spouseWorkExpenses": spouse_expense_cents,
        "capitalIncome": sum_line("capitalIncome"),
        "rentalIncome": sum_line("rentalIncome"),
        "otherIncome": sum_line("cryptoIncome") + sum_line("sideIncome") - charity_cents,
        "oldAgeRelief": sum_line("oldAgeRelief"),
        "singleParentRelief": sum_line("singleParentRelief"),
        "totalIncome": sum_lines(details, TOTAL_INCOME_LINES),
        "lossDeduction": sum_line("lossDeduction"),
        "provisionExpenses": sum_line("provisionExpenses"),
        "riester": sum_line("riester"),
        "specialExpenses": sum_line("specialExpenses"),
        "extraordinaryBurdens": sum_line("extraordinaryBurdens"),
        "excessRefund": sum_line("excessRefund"),
        "hardshipAdjustment": sum_line("hardshipAdjustment"),
        "childAllowances": sum_line("childAllowances"),
        "taxableIncome": sum_lines(details, TAXABLE_INCOME_LINES),
        "tariffTax": sum_line("incomeTax"),
        "taxCredits": sum_line("taxCredits"),
        "capitalTax": sum_line("capitalTax"),
        "benefitOffset": sum_line("benefitOffset"),
        "incomeTax": sum_lines(details, INCOME_TAX_LINES),
        "soli": sum_line("soli"),
        "churchTax": sum_line("churchTax"),
        "withheldWageTax": ceil_to_euro(sum_line("withheld", "withheldWageTax")),
        "withheldCapitalTax": ceil_to_euro(sum_line("withheld", "withheldCapitalTax")),
        "withheldSoli": sum_line("withheld", "withheldSoli"),
        "withheldChurchTax": sum_line("withheld", "withheldChurchTax"),
        "advancePayments": sum_line("withheld", "advancePayments"),
        "mobilityPremium": sum_line("mobilityPremium"),
    }


def list_filed_lines(filed: Figures) -> list[FiledLine]:
    can_have_loss = filed["totalIncome"] <= 0 or any(filed[key] for key in SIGNED_KEYS)
    has_capital = any(filed[key] for key in CAPITAL_KEYS)
    return [
        FiledLine(
            key=key,
            term=term,
            filed_cents=filed[key],
            can_be_negative=key in SIGNED_KEYS or (key == "totalIncome" and can_have_loss),
        )
        for key, term in TERMS.items()
        if filed[key] or key in ALWAYS_LISTED_KEYS or (key in CAPITAL_KEYS and has_capital)
    ]
