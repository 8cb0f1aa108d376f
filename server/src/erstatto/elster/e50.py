"""The annual VAT return, E50. Tax bases are whole euros, and taxes have cents."""

from erstatto.bookkeeping.vat_return import truncate_to_euro
from erstatto.elster.e10.personal_details import HOUSE_NUMBER_PATTERN
from erstatto.elster.entries import create_cents, create_description, create_euros, create_option, create_text
from erstatto.elster.nodes import Block, Entry, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.interview.sections.vat import FIRST_SMALL_BUSINESS_FILING_YEAR
from erstatto.tax.answers import Answers
from erstatto.tax.answers.business import VatAnswers
from erstatto.tax.answers.household import Address
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.answers.statements import TaxedAmount, VatReturn, VatSummary

# The numbers of § 4 UStG. None of these sales counts towards the turnover of § 19 UStG.
EXEMPTION_NUMBERS = {"medicalCare": "14", "teaching": "21", "nursing": "16", "youthWork": "25", "insuranceAgent": "11"}


def create_address_block(address: Address) -> Block | FilingProblem | None:
    if address.country:
        return FilingProblem("vatReturnAbroad", None)
    match = HOUSE_NUMBER_PATTERN.fullmatch(address.house_number or "")
    if match is None:
        return FilingProblem("vatHouseNumber", "address.houseNumber")
    return create_block(
        "Adr",
        create_text("E3001101", address.street, "address.street"),
        create_text("E3001203", match[1], "address.houseNumber"),
        create_text("E3001204", match[2] or None, "address.houseNumber"),
        create_text("E3001206", address.postal_code, "address.postalCode"),
        create_text("E3001207", address.city, "address.city"),
    )


def create_general_block(person: Person, role: PersonRole, vat: VatAnswers, address: Address) -> Block | None:
    activities = ", ".join(str(business.label) for business in (person.businesses or {}).values())
    # An owner with only exempt sales is not asked, and reports them by payment.
    method_code = "1" if vat.method == "accrual" else "2"
    return create_block(
        "Allg",
        create_block(
            "Unternehmen",
            create_text("E3000901", f"{person.first_name} {person.last_name}", f"{role}.lastName"),
            create_description("E3001001", activities, f"{role}.businesses"),
            create_address_block(address),
        ),
        create_block(
            "Best_Art",
            create_option("E3002203", None if vat.status == "smallBusiness" else method_code, f"{role}.vat.method"),
        ),
    )


def list_taxed_entries(
    base_identifier: str, vat_identifier: str, amount: TaxedAmount, *, keeps_zero: bool = False
) -> list[Entry | None]:
    """A base and its tax are sent together or not at all."""
    if amount == TaxedAmount() and not keeps_zero:
        return []
    return [
        create_euros(base_identifier, amount.base_cents, keeps_zero=True),
        create_cents(vat_identifier, amount.vat_cents, keeps_zero=True),
    ]


def create_table(name: str, lines: list[Node | None], sum_name: str, identifier: str, sum_cents: int) -> Block | None:
    """A sum is required with any of its lines, and forbidden without one."""
    if not any(lines):
        return None
    total = create_block(sum_name, create_cents(identifier, sum_cents, keeps_zero=True))
    return create_block(f"{name}/Tabelle", *lines, total)


def list_sales_lines(lines: VatReturn, vat: VatAnswers) -> list[Node | None]:
    """An owner who charges VAT declares sales at 19% even if they are zero, since a return needs some amount."""
    standard_entries = list_taxed_entries("E3003303", "E3003304", lines.standard_sales, keeps_zero=vat.charges_vat)
    return [
        create_block("Ums_allg", *standard_entries),
        create_block("Ums_erm", *list_taxed_entries("E3004401", "E3004402", lines.reduced_sales)),
    ]


def list_exemption_entries(vat: VatAnswers, role: PersonRole, cents: int) -> list[Node | None]:
    path = f"{role}.vat.exemption"
    if not cents:
        return []
    if vat.exemption == "letting":
        return [create_euros("E3104401", cents, path)]
    if vat.exemption not in EXEMPTION_NUMBERS:
        return [FilingProblem("vatExemption", path)]
    return [create_text("E3104501", EXEMPTION_NUMBERS[vat.exemption], path), create_euros("E3104502", cents, path)]


def create_small_business_entry(summary: VatSummary, role: PersonRole, year: int) -> Node | None:
    if year < FIRST_SMALL_BUSINESS_FILING_YEAR:
        return FilingProblem("smallBusinessVatReturn", f"{role}.vat.sendsOwnReturn")
    return create_euros("E3104701", truncate_to_euro(summary.turnover_cents), keeps_zero=True)


def create_exempt_block(vat: VatAnswers, summary: VatSummary, role: PersonRole, year: int) -> Block | None:
    exempt_cents = (summary.vat_return or VatReturn()).exempt_sales_cents
    is_small_business = vat.status == "smallBusiness"
    return create_block(
        "Ums_stfrei/Tabelle/Ohne_VoSt_Abz",
        create_block(
            "Nicht_Ges_Ums",
            *list_exemption_entries(vat, role, exempt_cents),
            create_euros("E3104601", exempt_cents) if year <= 2024 else None,
        ),
        create_block("Ges_Ums", create_small_business_entry(summary, role, year) if is_small_business else None),
    )


def create_calculation_block(
    lines: VatReturn, sales_cents: int | None, purchase_cents: int | None, input_cents: int | None
) -> Block | None:
    """Each amount is None if its table is absent. A subtotal is sent only if something is carried into it."""
    has_owed_vat = sales_cents is not None or purchase_cents is not None
    has_result = has_owed_vat or input_cents is not None
    return create_block(
        "Berech_USt/Tabelle",
        create_cents("E3009201", sales_cents, keeps_zero=True),
        create_cents("E3009502", purchase_cents, keeps_zero=True),
        create_cents("E3009801", (sales_cents or 0) + (purchase_cents or 0), keeps_zero=has_owed_vat),
        create_cents("E3009901", input_cents, keeps_zero=True),
        create_cents("E3010201", lines.annual_vat_cents, keeps_zero=has_result),
        create_cents("E3010601", lines.annual_vat_cents, keeps_zero=has_result),
        create_block(
            "Verbl_USt",
            create_cents("E3011101", lines.annual_vat_cents, keeps_zero=True),
            create_cents("E3011301", lines.advance_payment_cents, keeps_zero=True),
        ),
        create_block("Zahl_Erstatt", create_cents("E3011401", lines.balance_cents, keeps_zero=True)),
    )


def create_vat_forms(person: Person, role: PersonRole, answers: Answers, year: int) -> list[Block]:
    vat, summary = person.vat or VatAnswers(), person.vat_summary or VatSummary()
    lines = summary.vat_return or VatReturn()
    sales_cents = lines.standard_sales.vat_cents + lines.reduced_sales.vat_cents
    purchase_cents = lines.eu_purchases.vat_cents + lines.non_eu_purchases.vat_cents
    input_cents = lines.input_vat_cents + lines.reverse_charge_input_vat_cents

    purchase_lines: list[Node | None] = [
        *list_taxed_entries("E3102205", "E3102206", lines.eu_purchases),
        *list_taxed_entries("E3102503", "E3102504", lines.non_eu_purchases),
    ]
    input_lines: list[Node | None] = [
        create_cents("E3006201", lines.input_vat_cents),
        create_cents("E3006502", lines.reverse_charge_input_vat_cents),
    ]
    sales = create_table("Umsaetze", list_sales_lines(lines, vat), "Ums_Sum", "E3006001", sales_cents)
    purchases = create_table("Ums_13b", purchase_lines, "Ums_13b_Sum", "E3102601", purchase_cents)
    input_vat = create_table("Abz_VoSt", input_lines, "Abz_VoSt_Sum", "E3006901", input_cents)
    form = create_block(
        "USt2A",
        FilingProblem("statementMissing", f"{role}.businesses") if summary.vat_return is None else None,
        create_general_block(person, role, vat, answers.address or Address()),
        sales,
        create_exempt_block(vat, summary, role, year),
        purchases,
        create_block(
            "Erg_Ang_Ums/Tabelle",
            create_euros("E3105702", lines.eu_business_sales_cents),
            create_euros("E3105801", lines.non_eu_business_sales_cents),
        ),
        input_vat,
        create_calculation_block(
            lines,
            sales_cents if sales else None,
            purchase_cents if purchases else None,
            input_cents if input_vat else None,
        ),
        answer_path=f"{role}.vatSummary.vatReturn.balanceCents",
    )
    return [form] if form else []
