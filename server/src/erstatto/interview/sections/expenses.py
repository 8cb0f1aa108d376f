from erstatto.interview.catalog_model import Collection, Condition, Page, Section, create_field, require_option
from erstatto.interview.sections.personal import IS_CHURCH_MEMBER
from erstatto.tax.year_table import LOW_VALUE_ASSET_LIMIT_CENTS

COMMUTE = "taxpayer.commutes.*"
EXPENSE = "taxpayer.workExpenses.*"

IS_EQUIPMENT = require_option(f"{EXPENSE}.category", "equipment")
IS_COSTLY_EQUIPMENT = [
    IS_EQUIPMENT,
    Condition(path=f"{EXPENSE}.amountCents", operator="isAbove", threshold=LOW_VALUE_ASSET_LIMIT_CENTS),
]

COMMUTES = Collection(
    id="commutes",
    path="taxpayer.commutes",
    pages=[
        Page(
            id="commuteRoute",
            fields=[create_field(f"{COMMUTE}.distanceKm", "distance"), create_field(f"{COMMUTE}.dayCount", "integer")],
        ),
        Page(
            id="transportMode",
            fields=[create_field(f"{COMMUTE}.transportMode", "choice", derived_path=f"{COMMUTE}.usesCar")],
        ),
        Page(
            id="tickets",
            fields=[create_field(f"{COMMUTE}.ticketCents", "money", default_value=0)],
            conditions=[require_option(f"{COMMUTE}.transportMode", "publicTransport")],
        ),
    ],
)

WORK_EXPENSES = Collection(
    id="workExpenses",
    path="taxpayer.workExpenses",
    pages=[
        Page(id="expenseCategory", fields=[create_field(f"{EXPENSE}.category", "choice")]),
        Page(
            id="expenseAmount",
            fields=[
                create_field(f"{EXPENSE}.label", "text"),
                create_field(f"{EXPENSE}.amountCents", "money"),
                create_field(f"{EXPENSE}.workSharePercent", "integer", default_value=100, conditions=[IS_EQUIPMENT]),
            ],
        ),
        Page(
            id="equipmentKind",
            fields=[create_field(f"{EXPENSE}.equipmentKind", "choice")],
            conditions=IS_COSTLY_EQUIPMENT,
        ),
        Page(
            id="depreciation",
            fields=[
                create_field(f"{EXPENSE}.purchaseDate", "date"),
                create_field(
                    f"{EXPENSE}.usefulLifeYearCount",
                    "integer",
                    conditions=[require_option(f"{EXPENSE}.equipmentKind", "other")],
                ),
            ],
            conditions=[
                *IS_COSTLY_EQUIPMENT,
                require_option(f"{EXPENSE}.equipmentKind", "phone", "furniture", "other"),
            ],
        ),
    ],
)

EXPENSES_SECTION = Section(
    id="expenses",
    entries=[
        COMMUTES,
        Page(id="homeOffice", fields=[create_field("taxpayer.homeOfficeDayCount", "integer", default_value=0)]),
        WORK_EXPENSES,
        Page(
            id="otherInsurance",
            fields=[create_field("taxpayer.insurance.otherInsuranceCents", "money", default_value=0)],
        ),
        Page(
            id="churchMembership",
            fields=[create_field("taxpayer.churchMonthCount", "integer", default_value=12)],
            conditions=[IS_CHURCH_MEMBER],
        ),
        Page(
            id="churchTaxSettlement",
            fields=[
                create_field("taxpayer.churchTaxRefundCents", "money", default_value=0),
                create_field("taxpayer.churchTaxArrearsCents", "money", default_value=0),
            ],
        ),
    ],
)
