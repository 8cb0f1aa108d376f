"""Anlage EÜR, E77. Every amount has cents."""

from collections import Counter
from dataclasses import dataclass

from erstatto.elster.aveuer import create_asset_register, list_registered_assets
from erstatto.elster.e10.context import is_person_b
from erstatto.elster.entries import create_cents, create_description, create_option, create_yes_no
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax import statutory_values as law
from erstatto.tax.answers import Answers
from erstatto.tax.answers.business import Business
from erstatto.tax.answers.household import Household
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.answers.statements import IncomeSurplusStatement, LineKey

LEGAL_FORM_CODES = {"trade": "120", "selfEmployed": "140"}
INCOME_TYPE_CODES = {"trade": "2", "selfEmployed": "3"}
# Refunds can make a line negative, which the fields of these lines do not take.
UNSIGNED_LINE_KEYS: tuple[LineKey, ...] = ("vatRefund", "vatPayment", "lowValueAssets")


@dataclass(frozen=True)
class Figures:
    """A statement as the form takes it.

    The statement deducts only the business share of an asset's depreciation. The form deducts all of it, as the asset
    register shows it, and adds private_use_cents to the revenue and the withdrawals. The profit is the same.
    """

    amounts_cents: Counter[LineKey]
    non_deductible_cents: Counter[LineKey]
    private_use_cents: int
    revenue_cents: int
    expense_cents: int


def collect_figures(business: Business, statement: IncomeSurplusStatement) -> Figures:
    lines = [*statement.revenue_lines, *statement.expense_lines]
    amounts_cents = Counter({line.key: line.amount_cents for line in lines})
    depreciation_cents = sum(values.depreciation_cents for _, values in list_registered_assets(business, statement))
    private_use_cents = depreciation_cents - amounts_cents["depreciation"]
    amounts_cents["depreciation"] = depreciation_cents
    return Figures(
        amounts_cents=amounts_cents,
        non_deductible_cents=Counter({line.key: line.non_deductible_cents for line in lines}),
        private_use_cents=private_use_cents,
        revenue_cents=(statement.revenue_cents or 0) + private_use_cents,
        expense_cents=(statement.expense_cents or 0) + private_use_cents,
    )


def create_line(name: str, identifier: str, cents: int | None, *, keeps_zero: bool = False) -> Block | None:
    return create_block(f"{name}/Sum", create_cents(identifier, cents, keeps_zero=keeps_zero))


def create_general_block(business: Business, path: str, role: PersonRole, answers: Answers) -> Block | None:
    owner: Person = getattr(answers, role)
    return create_block(
        "Allg",
        create_description("E6000016", f"{owner.first_name} {owner.last_name}", f"{role}.lastName"),
        create_description("E6000017", business.label, f"{path}.label"),
        create_option("E6000602", LEGAL_FORM_CODES[str(business.kind)], f"{path}.kind"),
        create_option("E6000603", INCOME_TYPE_CODES[str(business.kind)], f"{path}.kind"),
        create_option("E6000604", "2" if is_person_b(answers.household or Household(), role) else "1"),
        # Selling or withdrawing land is part of the blocking topic businessClosed.
        create_yes_no("E6000019", False, f"{path}.topics"),
    )


def create_revenue_block(business: Business, figures: Figures, year: int) -> Block | None:
    amounts = figures.amounts_cents
    total_name = "Weitere_Angabe" if year <= 2023 else "GesamtSum"
    return create_block(
        "BEin",
        create_line("Kleinunternehmer", "E6000101", amounts["smallBusinessSales"]),
        create_line("Umsatz_nicht_steuerbar", "E6000201", business.excluded_sales_cents),
        create_line("USt_StPflicht", "E6000401", amounts["taxableSales"]),
        create_line("USt_StFrei", "E6000501", amounts["exemptSales"] + amounts["otherRevenue"]),
        create_line(
            "USt_Vereinnahmt_Unentgeltl", "E6000601", amounts["vatReceived"], keeps_zero=bool(amounts["taxableSales"])
        ),
        create_line("USt_Erstattet_Verrechnet", "E6000701", amounts["vatRefund"]),
        create_line("Anlagevermoegen", "E6000801", amounts["assetSale"]),
        create_line("Entnahme_Sonst", "E6001001", figures.private_use_cents),
        create_block(total_name, create_cents("E6001201", figures.revenue_cents, keeps_zero=True)),
    )


def list_interest_lines(business: Business, path: str, interest_cents: int) -> list[Node | None]:
    """Other interest above the exempt amount of § 4 (4a) EStG needs Anlage SZ."""
    investment_cents = business.investment_interest_cents or 0
    other_cents = interest_cents - investment_cents
    if other_cents > law.UNRESTRICTED_BUSINESS_INTEREST_CENTS:
        return [FilingProblem("businessInterest", f"{path}.investmentInterestCents")]
    return [
        create_line("Schuldzins_AnlageVerm", "E6004202", investment_cents),
        create_line("Schuldzins_Uebrige", "E6004303", other_cents),
    ]


def create_unlimited_expense_block(business: Business, path: str, amounts: Counter[LineKey]) -> Block | None:
    return create_block(
        "Sonst_unbeschraenkt",
        create_line("Kommunikation", "E6003901", amounts["phone"]),
        create_line("Auswertstaetigkeit", "E6004004", amounts["accommodation"]),
        create_line("Fortbildung", "E6004003", amounts["training"]),
        create_line("Rechtsberatung_StB_Buchf", "E6004801", amounts["advice"]),
        create_line("Beitrag_Gebuehr_Abgabe_Versicherung", "E6004402", amounts["feesAndInsurance"]),
        create_line("EDV", "E6004405", amounts["software"]),
        create_line("Arbeitsmittel", "E6004408", amounts["supplies"]),
        create_line("Werbung", "E6004501", amounts["advertising"]),
        *list_interest_lines(business, path, amounts["interest"]),
        create_line("Vorsteuer", "E6005001", amounts["inputVat"]),
        create_line("USt", "E6005101", amounts["vatPayment"]),
        create_line("Sonst_unbeschr_abziehbar", "E6004901", amounts["otherExpense"]),
    )


def create_home_office_line(cents: int, year: int) -> Block | None:
    if year <= 2023:
        return create_line("Arbeitszimmer", "E6003101", cents)
    return create_block("Tagespauschale_1", create_cents("E6006405", cents))


def create_limited_expense_block(figures: Figures, year: int) -> Block | None:
    amounts, non_deductible = figures.amounts_cents, figures.non_deductible_cents
    return create_block(
        "Beschr_abziehbar",
        # These two take no sign and are outside the total.
        create_block(
            "Nicht_abziehbar",
            create_line("Geschenke", "E6004001", max(0, non_deductible["gifts"])),
            create_line("Bewirtung", "E6004101", max(0, non_deductible["meals"])),
        ),
        create_block(
            "Abziehbar",
            create_line("Geschenke", "E6004002", amounts["gifts"]),
            create_line("Bewirtung", "E6004102", amounts["meals"]),
            create_line("Verpflegung", "E6005002", amounts["perDiem"]),
            create_home_office_line(amounts["homeOffice"], year),
        ),
    )


def create_expense_block(business: Business, path: str, figures: Figures, year: int) -> Block | None:
    amounts = figures.amounts_cents
    return create_block(
        "BAus",
        create_line("Ware_Rohstoff_Hilfsstoff", "E6001601", amounts["goods"]),
        create_line("Fremdleistung", "E6001701", amounts["subcontractors"]),
        create_line("Personal", "E6001801", amounts["wages"]),
        create_block(
            "AfA",
            create_cents("E6002101", amounts["depreciation"]),
            create_line("Wirtschaftsgut_geringwertig", "E6002301", amounts["lowValueAssets"]),
            create_block("Weitere_Angabe", create_cents("E6002401", amounts["assetDisposal"])),
        ),
        create_line("Raumkosten_u_sonst/Miete_Pacht", "E6003201", amounts["rent"]),
        create_unlimited_expense_block(business, path, amounts),
        create_limited_expense_block(figures, year),
        create_block(
            "KFZ_u_Fahrtkosten",
            create_line("Sonst", "E6006003", amounts["transport"]),
            create_line("Fahrtkosten_Nutzungseinlage", "E6006103", amounts["privateCar"]),
            create_line("Entfernungspausch_Familienheimfahrt", "E6003702", amounts["premisesCommute"]),
        ),
        create_block("Summe_BAus", create_cents("E6005301", figures.expense_cents, keeps_zero=True)),
    )


def create_profit_block(figures: Figures) -> Block | None:
    profit_cents = figures.revenue_cents - figures.expense_cents
    return create_block(
        "Ermittlung_Gewinn",
        create_block(
            "Uebertrag",
            create_cents("E6005501", figures.revenue_cents, keeps_zero=True),
            create_cents("E6005601", figures.expense_cents, keeps_zero=True),
        ),
        create_block("Korrektur_GuV", create_cents("E6006801", profit_cents, keeps_zero=True)),
        create_block(
            "Stpfl_GuV",
            create_cents("E6007002", profit_cents, keeps_zero=True),
            create_cents("E6007202", profit_cents, keeps_zero=True),
        ),
    )


def create_statement_forms(business: Business, path: str, role: PersonRole, answers: Answers, year: int) -> list[Block]:
    """Return EUER and, for a business with registered assets, AVEUER. path is that of business among the answers."""
    statement = business.statement or IncomeSurplusStatement()
    figures = collect_figures(business, statement)
    has_negative_line = any(figures.amounts_cents[key] < 0 for key in UNSIGNED_LINE_KEYS)
    form = create_block(
        "EUER",
        FilingProblem("statementMissing", f"{path}.recordKeeping") if business.statement is None else None,
        FilingProblem("negativeStatementLine", f"{path}.statement.profitCents") if has_negative_line else None,
        create_general_block(business, path, role, answers),
        create_revenue_block(business, figures, year),
        create_expense_block(business, path, figures, year),
        create_profit_block(figures),
        create_block(
            "Zus_Angabe_EinzelUntern/Entnahme_Einlage",
            create_line(
                "Entnahme", "E6006601", statement.withdrawal_cents + figures.private_use_cents, keeps_zero=True
            ),
            create_line("Einlage", "E6006701", statement.contribution_cents, keeps_zero=True),
        ),
        answer_path=f"{path}.statement.profitCents",
    )
    return [block for block in (form, create_asset_register(business, statement, path)) if block]
