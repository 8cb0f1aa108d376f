"""Anlage V, once per property. Expenses are declared in full, and the tax office cuts them for a low rent."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.details import sum_details_by_key
from erstatto.elster.e10.item_rows import ItemRow, create_itemized_block, drop_zero_rows
from erstatto.elster.e10.rental_items import RentalItem, list_rental_items
from erstatto.elster.e10.rounding import floor_parts
from erstatto.elster.entries import (
    create_date,
    create_description,
    create_euros,
    create_option,
    create_text,
    create_yes_no,
)
from erstatto.elster.nodes import Block, Entry, create_block
from erstatto.tax.explanation import Details, EstimateDetail, sum_details
from erstatto.tax.money import ceil_divide
from erstatto.tax.rental import calculate_partner_share, calculate_reduction_basis_points, itemize_rental

STRAIGHT_LINE_CODE = "1"
AS_EXPLAINED_CODE = "2"


def create_percent(identifier: str, basis_points: int) -> Entry:
    return Entry(identifier, "text", f"{basis_points // 100},{basis_points % 100:02}")


def create_general_block(item: RentalItem) -> Block | None:
    rental, path = item.rental, item.answer_path
    return create_block(
        "Allg",
        create_block(
            "Lage",
            create_text("E0700407", rental.street, f"{path}.street"),
            create_text("E0700503", rental.postal_code, f"{path}.postalCode"),
            create_text("E0700504", rental.city, f"{path}.city"),
            create_date("E0700102", rental.purchase_date, f"{path}.purchaseDate"),
        ),
        create_block(
            "Nutzung",
            create_yes_no("E0700703", item.has_feature("holidayLet")),
            create_yes_no("E0700705", item.has_feature("shortTerm")),
            create_yes_no("E0700704", item.has_feature("relatives")),
            answer_path=f"{path}.features",
        ),
    )


def create_receipts_block(item: RentalItem) -> Block | None:
    """Rent from relatives has fields of its own."""
    rental = item.rental
    rent_cents, charge_cents = floor_parts(rental.rent_cents or 0, rental.service_charge_cents or 0)
    if item.has_feature("relatives"):
        rent_entry = create_euros("E0700604", rent_cents, keeps_zero=True)
        rent_block = create_block("Mieteinn/Whg_Angehoe", create_description("E0701903", rental.street), rent_entry)
        charge_identifier = "E0700502"
    else:
        rows = [ItemRow(rental.street or "", rent_cents)]
        rent_block = create_itemized_block("Mieteinn/Whg", ("E0701202", "E0700201", "E0700206"), rows)
        charge_identifier = "E0700501"
    return create_block(
        "Einn",
        rent_block,
        create_block("Uml", create_euros(charge_identifier, charge_cents, keeps_zero=True)),
        create_block("Sum", create_euros("E0701401", rent_cents + charge_cents, keeps_zero=True)),
        answer_path=f"{item.answer_path}.rentCents",
    )


def explain_depreciation(item: RentalItem, detail: EstimateDetail) -> str:
    if detail.key == "knownDepreciation":
        return "Jahresbetrag nach eigenen Unterlagen"
    base_euro, month_count = ceil_divide(int(detail.values["baseCents"]), 100), detail.values["monthCount"]
    return f"Bemessungsgrundlage {base_euro} EUR, Baujahr {item.rental.completion_year}, {month_count} Monate"


def create_depreciation_block(item: RentalItem, details: Details) -> Block | None:
    detail = next((own for own in details if own.key in ("buildingDepreciation", "knownDepreciation")), None)
    if detail is None:
        return None
    basis_points = int(detail.values.get("basisPoints", 0))
    return create_block(
        "AfA_Geb",
        create_block(
            "Direkt",
            create_option("E0703302", STRAIGHT_LINE_CODE) if basis_points else None,
            create_percent("E0703303", basis_points) if basis_points else None,
            create_option("E0703304", AS_EXPLAINED_CODE),
            create_description("E0703305", explain_depreciation(item, detail)),
            create_euros("E0703306", -detail.amount_cents),
        ),
        create_block("Sum", create_euros("E0703511", -detail.amount_cents)),
        answer_path=f"{item.answer_path}.depreciationMethod",
    )


def create_expenses_block(item: RentalItem, details: Details) -> Block | None:
    """Repairs that count as purchase costs are part of the depreciation instead."""

    def list_rows(label: str, *keys: str) -> list[ItemRow]:
        return drop_zero_rows([ItemRow(label, -sum_details_by_key(details, *keys))])

    interest_rows = list_rows("Darlehenszinsen", "rentalInterest")
    repair_rows = list_rows("Reparaturen", "rentalRepairs", "capitalizedRepairs")
    other_rows = list_rows("Nebenkosten, Verwaltung und übrige Kosten", "rentalOtherCosts")
    return create_block(
        "Wk",
        create_depreciation_block(item, details),
        create_itemized_block("Schuldzins", ("E0704507", "E0704508", "E0703406"), interest_rows, row_name="Direkt"),
        create_itemized_block("Erhalt_AW_dir", ("E0703707", "E0703911", "E0704412"), repair_rows),
        create_itemized_block("Sonst", ("E0707901", "E0707902", "E0705607"), other_rows, row_name="Direkt"),
        create_block("Se_WK", create_euros("E0705701", sum_details_by_key(details, "rent") - sum_details(details))),
        answer_path=f"{item.answer_path}.expenseCents",
    )


def create_result_block(context: ReturnContext, item: RentalItem, details: Details) -> Block | None:
    """In an individual return, person B is the other spouse."""
    surplus_cents, partner_cents = sum_details(details), calculate_partner_share(item.rental, details)
    is_entered_by_person_a = item.role == context.incomes[0].role
    person_a_cents = surplus_cents - partner_cents if is_entered_by_person_a else partner_cents
    return create_block(
        "Erm_Zuord_Ek",
        create_euros("E0701601", surplus_cents, keeps_zero=True),
        create_euros("E0701801", person_a_cents, keeps_zero=surplus_cents == 0),
        create_euros("E0701802", surplus_cents - person_a_cents),
    )


def create_low_rent_block(item: RentalItem, receipt_cents: int) -> Block | None:
    basis_points = calculate_reduction_basis_points(receipt_cents, item.rental.market_rent_cents or 0)
    return create_block(
        "Verbilligt", create_percent("E0708601", basis_points), answer_path=f"{item.answer_path}.marketRentCents"
    )


def create_rental_form(context: ReturnContext, item: RentalItem) -> Block | None:
    details = itemize_rental(item.rental, context.year)
    uncut_details = [detail for detail in details if detail.key != "reducedRent"]
    return create_block(
        "V",
        item.create_index(),
        create_general_block(item),
        create_receipts_block(item),
        create_expenses_block(item, uncut_details),
        create_result_block(context, item, uncut_details),
        create_low_rent_block(item, sum_details_by_key(details, "rent")) if uncut_details != details else None,
        answer_path=item.answer_path,
    )


def list_rental_forms(context: ReturnContext) -> list[Block | None]:
    return [create_rental_form(context, item) for item in list_rental_items(context)]
