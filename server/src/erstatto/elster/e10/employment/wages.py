"""Anlage N: the wage statements."""

from dataclasses import dataclass

from erstatto.elster.e10.employment.exempt_wages import create_exempt_wage_block
from erstatto.elster.e10.item_rows import MAX_ROW_COUNT
from erstatto.elster.e10.rounding import floor_parts
from erstatto.elster.entries import create_cents, create_euros, create_option
from erstatto.elster.nodes import Block, Entry, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.work import Employment
from erstatto.tax.church_tax import is_church_member
from erstatto.tax.money import floor_to_euro, sum_cents
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.wage_statements import sum_wage_statement_lines
from erstatto.tax.year_table import YearParameters

TAX_CLASS_CODES = {"I": "1", "II": "2", "III": "3", "IV": "4", "IVWithFactor": "4", "V": "5", "VI": "6"}

# The identifiers of wage tax, solidarity surcharge, church tax and the spouse's church tax.
MAIN_ROW_TAXES = ("E0200304", "E0200404", "E0200504", "E0200604")
MAIN_SUM_TAXES = ("E0200301", "E0200401", "E0200501", "E0200601")
CLASS_SIX_ROW_TAXES = ("E0200302", "E0200402", "E0200502", "E0200602")
CLASS_SIX_SUM_TAXES = ("E0200303", "E0200403", "E0200503", "E0200603")
SEVERANCE_SUM_TAXES = ("E0201201", "E0201202", "E0201301", "E0201302")

# None for a tax that is not declared.
TaxAmounts = list[int | None]


@dataclass(frozen=True)
class StatementRow:
    """One wage statement, divided into its gross wage and the severance that the employer taxed beside it."""

    answer_path: str
    tax_class: str
    gross_cents: int
    taxes_cents: TaxAmounts
    separate_severance_cents: int
    severance_taxes_cents: TaxAmounts


def add_taxes(amounts: list[TaxAmounts]) -> TaxAmounts:
    columns = zip(*amounts, strict=True)
    return [None if all(cents is None for cents in column) else sum_cents(*column) for column in columns]


def read_taxes(employment: Employment, prefix: str, is_member: bool) -> TaxAmounts:
    """ELSTER requires wage tax, and a member's church tax, even if they are zero."""
    defaults = {"wage_tax": 0, "soli": None, "church_tax": 0 if is_member else None, "spouse_church_tax": None}
    return [getattr(employment, f"{prefix}{name}_cents") or default for name, default in defaults.items()]


def calculate_separate_severance(employment: Employment, parameters: YearParameters) -> int:
    """Line 10 of a wage statement until 2024, if § 34 EStG applies to it. Otherwise it is ordinary wage."""
    if parameters.is_severance_in_gross_wage_line:
        return 0
    return max(0, (employment.severance_pay_cents or 0) - (employment.included_severance_cents or 0))


def create_statement_row(
    employment: Employment, answer_path: str, is_member: bool, parameters: YearParameters
) -> StatementRow:
    taxes_cents = read_taxes(employment, "", is_member)
    severance_taxes_cents = read_taxes(employment, "severance_", is_member)
    separate_cents = calculate_separate_severance(employment, parameters)
    return StatementRow(
        answer_path=answer_path,
        tax_class=TAX_CLASS_CODES[employment.tax_class] if employment.tax_class else "",
        gross_cents=sum_cents(employment.gross_wage_cents, employment.severance_pay_cents) - separate_cents,
        taxes_cents=taxes_cents if separate_cents else add_taxes([taxes_cents, severance_taxes_cents]),
        separate_severance_cents=separate_cents,
        severance_taxes_cents=severance_taxes_cents if separate_cents else [None] * len(taxes_cents),
    )


def list_tax_entries(identifiers: tuple[str, str, str, str], taxes_cents: TaxAmounts) -> list[Entry | None]:
    pairs = zip(identifiers, taxes_cents, strict=True)
    return [create_cents(identifier, cents, keeps_zero=True) for identifier, cents in pairs]


def list_statement_blocks(
    name: str, gross_identifier: str, tax_identifiers: tuple[str, str, str, str], rows: list[StatementRow]
) -> list[Block | None]:
    return [
        create_block(
            name,
            create_cents(gross_identifier, row.gross_cents, keeps_zero=True),
            *list_tax_entries(tax_identifiers, row.taxes_cents),
            answer_path=row.answer_path,
        )
        for row in rows
    ]


def list_sum_entries(
    gross_identifier: str, gross_cents: int, tax_identifiers: tuple[str, str, str, str], rows: list[StatementRow]
) -> list[Entry | None]:
    if not rows:
        return []
    return [
        create_euros(gross_identifier, gross_cents, keeps_zero=True),
        *list_tax_entries(tax_identifiers, add_taxes([row.taxes_cents for row in rows])),
    ]


def list_wage_nodes(income: PersonIncome, parameters: YearParameters) -> list[Node | None]:
    path = f"{income.role}.employments"
    rows = [
        create_statement_row(e, f"{path}.{key}", is_church_member(income.person), parameters)
        for key, e in (income.person.employments or {}).items()
    ]
    if not rows:
        return []
    main_rows = [row for row in rows if row.tax_class != "6"]
    class_six_rows = [row for row in rows if row.tax_class == "6"]
    separate_cents, main_cents, class_six_cents = floor_parts(
        sum(row.separate_severance_cents for row in rows),
        sum(row.gross_cents for row in main_rows),
        sum(row.gross_cents for row in class_six_rows),
    )
    severance_cents = floor_to_euro(sum_wage_statement_lines(income.person, "severance_pay_cents"))
    first_row = (main_rows or class_six_rows)[0]
    return [
        FilingProblem("tooManyItems", path, MAX_ROW_COUNT) if len(rows) > MAX_ROW_COUNT else None,
        *list_statement_blocks("LStB_1_5_Einz", "E0200204", MAIN_ROW_TAXES, main_rows),
        create_block(
            "LStB_1_5_Sum",
            create_option("E0200002", first_row.tax_class, f"{first_row.answer_path}.taxClass"),
            *list_sum_entries("E0200201", main_cents, MAIN_SUM_TAXES, main_rows),
        ),
        *list_statement_blocks("LStB_6_Einz", "E0200202", CLASS_SIX_ROW_TAXES, class_six_rows),
        create_block("LStB_6_Sum", *list_sum_entries("E0200203", class_six_cents, CLASS_SIX_SUM_TAXES, class_six_rows)),
        *list_severance_blocks(rows, separate_cents, severance_cents - separate_cents),
    ]


def list_severance_blocks(rows: list[StatementRow], separate_cents: int, included_cents: int) -> list[Block | None]:
    """Declaring either amount applies for the one-fifth rule. included_cents are part of the gross wage."""
    has_separate = any(row.separate_severance_cents for row in rows)
    taxes_cents = add_taxes([row.severance_taxes_cents for row in rows])
    return [
        create_block("Erm_best/Sum", create_euros("E0201002", separate_cents, keeps_zero=has_separate)),
        create_block("Nicht_erm_best/Sum", create_euros("E0201806", included_cents)),
        create_block("Erm_best_Abz_Betr/Sum", *list_tax_entries(SEVERANCE_SUM_TAXES, taxes_cents)),
    ]


def create_wage_block(income: PersonIncome, parameters: YearParameters) -> Block | None:
    replacement_cents = floor_to_euro(sum_wage_statement_lines(income.person, "wage_replacement_cents"))
    return create_block(
        "ArbL",
        *list_wage_nodes(income, parameters),
        create_block("Ersatzleist/Betrag/Sum", create_euros("E0202001", replacement_cents)),
        create_exempt_wage_block(income),
        answer_path=f"{income.role}.employments",
    )
