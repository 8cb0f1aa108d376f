"""Anlage V-FeWo, which accompanies the Anlage V of a property that is rented for short periods."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.rental_items import RentalItem, list_rental_items
from erstatto.elster.entries import create_count, create_yes_no
from erstatto.elster.nodes import Block, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.income import ShortTermLet
from erstatto.tax.answers.value_types import MAX_DAY_COUNT
from erstatto.tax.money import sum_cents


def create_short_term_let_form(item: RentalItem) -> Block | None:
    let, path = item.rental.short_term_let or ShortTermLet(), f"{item.answer_path}.shortTermLet.rentedDayCount"
    day_count = sum_cents(let.own_use_day_count, let.rented_day_count, let.vacant_day_count)
    return create_block(
        "V_FeWo",
        item.create_index(),
        FilingProblem("tooManyDays", path, MAX_DAY_COUNT) if day_count > MAX_DAY_COUNT else None,
        create_block(
            "Obj",
            create_block("Allg", create_count("E0730601", let.area_square_meters)),
            create_block(
                "Nutz",
                create_yes_no("E0730701", bool(let.own_use_day_count or let.is_own_use_reserved)),
                create_count("E0730801", let.own_use_day_count, keeps_zero=True),
                create_count("E0730802", let.rented_day_count, keeps_zero=True),
                create_count("E0730803", let.vacant_day_count, keeps_zero=True),
            ),
        ),
        answer_path=path,
    )


def list_short_term_let_forms(context: ReturnContext) -> list[Block | None]:
    return [create_short_term_let_form(item) for item in list_rental_items(context) if item.has_feature("shortTerm")]
