"""What a job or studies cost."""

from typing import Any

from erstatto.interview.builders import (
    PersonPaths,
    create_amount,
    create_count,
    create_field,
    create_page,
    exclude_option,
    require_above,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Collection, Condition, Entry, Field, Page
from erstatto.tax import statutory_values as law

# Up to this distance, no number of days reaches the cap for journeys without a car.
UNCAPPED_DISTANCE_KM = law.COMMUTE_MAXIMUM_WITHOUT_CAR_CENTS // (366 * law.COMMUTE_FAR_RATE_CENTS)


def create_distance(path: str, **attributes: Any) -> Field:
    return create_field(path, "distance", unit="km", **attributes)


def create_commute_pages(commute: str) -> list[Page]:
    mode = f"{commute}.transportMode"
    return [
        create_page(
            "commuteRoute",
            create_distance(f"{commute}.distanceKm"),
            create_field(f"{commute}.dayCount", "integer", unit="days"),
        ),
        create_page("transportMode", create_field(mode, "choice", derived_path=f"{commute}.usesCar")),
        create_page(
            "tickets",
            create_amount(f"{commute}.ticketCents"),
            create_distance(
                f"{commute}.carDistanceKm",
                limit_path=f"{commute}.distanceKm",
                conditions=[require_option(mode, "parkAndRide")],
            ),
            when=[require_option(mode, "publicTransport", "parkAndRide")],
        ),
    ]


def create_expense_pages(expense: str) -> list[Page]:
    is_equipment = require_option(f"{expense}.category", "equipment")
    kind = f"{expense}.equipmentKind"
    return [
        create_page("expenseCategory", create_field(f"{expense}.category", "choice")),
        create_page(
            "expenseAmount",
            create_field(f"{expense}.label", "text"),
            create_field(f"{expense}.amountCents", "money"),
            create_count(f"{expense}.workSharePercent", "percent", default_value=100, conditions=[is_equipment]),
        ),
        create_page(
            "equipmentKind",
            create_field(kind, "choice"),
            when=[is_equipment, require_above(f"{expense}.amountCents", law.LOW_VALUE_GROSS_LIMIT_CENTS)],
        ),
        create_page(
            "depreciation",
            create_field(f"{expense}.purchaseDate", "date"),
            create_field(
                f"{expense}.usefulLifeYearCount", "integer", unit="years", conditions=[require_option(kind, "other")]
            ),
            when=[require_option(kind, "phone", "furniture", "other")],
        ),
    ]


def create_education_pages(person: PersonPaths) -> list[Entry]:
    education = f"{person.role}.education"
    is_studying = [require_selection(person.circumstances, "studying")]
    return [
        create_page("educationStage", create_field(f"{education}.stage", "choice"), when=is_studying),
        create_page(
            "educationCosts",
            create_field(f"{education}.label", "text"),
            create_amount(f"{education}.feeCents"),
            create_amount(f"{education}.materialCents"),
            create_amount(f"{education}.otherCents"),
            when=is_studying,
        ),
        create_page(
            "educationDays",
            create_distance(f"{education}.distanceKm", default_value=0),
            create_count(f"{education}.dayCount", "days"),
            create_count(f"{education}.homeDayCount", "days"),
            when=is_studying,
        ),
        create_page(
            "educationCar",
            create_field(f"{education}.usesCar", "boolean"),
            when=[
                exclude_option(f"{education}.stage", "withinEmployment"),
                require_above(f"{education}.distanceKm", UNCAPPED_DISTANCE_KM),
            ],
        ),
        create_page(
            "trainingCar",
            create_field(f"{education}.usesCar", "boolean"),
            when=[
                require_option(f"{education}.stage", "withinEmployment"),
                require_above(f"{education}.distanceKm", 0),
            ],
        ),
    ]


def create_work_expense_entries(person: PersonPaths) -> list[Entry]:
    commutes, expenses = f"{person.role}.commutes", f"{person.role}.workExpenses"
    has_job = [require_selection(person.income_types, "employment")]
    return [
        Collection(id="commutes", path=commutes, pages=create_commute_pages(f"{commutes}.*"), conditions=has_job),
        create_page("homeOffice", create_count(f"{person.role}.homeOfficeDayCount", "days"), when=has_job),
        Collection(
            id="workExpenses",
            path=expenses,
            pages=create_expense_pages(f"{expenses}.*"),
            conditions=has_job,
            name_field="label",
        ),
        *create_education_pages(person),
    ]


def create_work_topic_entries(person: PersonPaths) -> list[Entry]:
    trips, home, move = f"{person.role}.businessTrips", f"{person.role}.doubleHousehold", f"{person.role}.workMove"
    has_main_household = [require_option(f"{home}.hasMainHousehold", True)]

    def require_work_topic(topic: str) -> list[Condition]:
        return [require_selection(person.income_types, "employment"), require_selection(person.topics, topic)]

    return [
        create_page(
            "tripCosts",
            create_distance(f"{trips}.drivenKm", default_value=0),
            create_amount(f"{trips}.costCents"),
            create_amount(f"{trips}.reimbursedCents"),
            when=require_work_topic("businessTrips"),
        ),
        create_page(
            "tripDays",
            create_count(f"{trips}.partialDayCount", "days"),
            create_count(f"{trips}.travelDayCount", "days"),
            create_count(f"{trips}.fullDayCount", "days"),
            create_amount(f"{trips}.foreignPerDiemCents"),
            when=require_work_topic("businessTrips"),
        ),
        create_page(
            "tripMeals",
            create_count(f"{trips}.breakfastCount"),
            create_count(f"{trips}.mealCount"),
            create_count(f"{trips}.vehicleNightCount"),
            when=require_work_topic("businessTrips"),
        ),
        create_page(
            "mainHousehold",
            create_field(f"{home}.hasMainHousehold", "boolean"),
            when=require_work_topic("doubleHousehold"),
        ),
        create_page(
            "secondHome",
            create_count(f"{home}.monthCount", "months", default_value=12),
            create_field(f"{home}.lodgingCents", "money"),
            create_amount(f"{home}.furnitureCents"),
            when=has_main_household,
        ),
        create_page(
            "tripsHome",
            create_distance(f"{home}.distanceKm", default_value=0),
            create_count(f"{home}.tripCount"),
            create_count(f"{home}.travelDayCount", "days"),
            create_count(f"{home}.fullDayCount", "days"),
            when=has_main_household,
        ),
        create_page(
            "workMove",
            create_field(f"{move}.loadingDate", "date", earliest_year_offset=0),
            create_count(f"{move}.furtherPersonCount"),
            create_amount(f"{move}.costCents"),
            when=require_work_topic("workMove"),
        ),
        create_page(
            "moveDwelling", create_field(f"{move}.hasOwnDwelling", "boolean"), when=require_work_topic("workMove")
        ),
    ]
