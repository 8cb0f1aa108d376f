"""Details about income and work expenses that ELSTER requires and the estimate does not."""

from erstatto.interview.builders import (
    PersonPaths,
    create_count,
    create_field,
    create_page,
    require_above,
    require_at_most,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Collection, Condition, Entry, Field, Page

# After a longer stay, tax treaties let the other country tax the wage whoever paid it.
TREATY_STAY_DAY_COUNT = 183


def create_text_fields(parent_path: str, *names: str) -> list[Field]:
    return [create_field(f"{parent_path}.{name}", "text") for name in names]


def create_double_household_pages(home: str) -> list[Page]:
    has_main_household = [require_option(f"{home}.hasMainHousehold", True)]
    return [
        create_page(
            "secondHomeDetails",
            *create_text_fields(home, "workCity", "reason"),
            create_field(f"{home}.startDate", "date", limit_path=f"{home}.endDate"),
            create_field(
                f"{home}.endDate",
                "date",
                earliest_year_offset=0,
                conditions=[require_at_most(f"{home}.monthCount", 11)],
            ),
            when=has_main_household,
        ),
        create_page(
            "mainHomeDetails",
            create_field(f"{home}.mainCity", "text"),
            create_field(f"{home}.mainStartDate", "date", limit_path=f"{home}.startDate"),
            when=has_main_household,
        ),
    ]


def create_work_abroad_pages(
    work: str, when: list[Condition], first_field: Field, treaty_conditions: list[Condition]
) -> list[Page]:
    """first_field is what earlier pages leave open: the country or the employer's name."""
    has_residence = [require_option(f"{work}.hasResidence", True)]
    return [
        create_page("abroadActivity", first_field, create_field(f"{work}.activity", "text"), when=when),
        create_page(
            "abroadPeriod",
            create_field(f"{work}.firstDate", "date", earliest_year_offset=0, limit_path=f"{work}.lastDate"),
            create_field(f"{work}.lastDate", "date", earliest_year_offset=0),
            create_field(f"{work}.stayDayCount", "integer", unit="days", conditions=treaty_conditions),
            when=when,
        ),
        create_page(
            "abroadEmployer",
            *create_text_fields(f"{work}.employer", "street", "postcode", "city", "country"),
            when=when,
        ),
        create_page(
            "abroadArrangement",
            create_field(f"{work}.arrangement", "choice"),
            when=[require_at_most(f"{work}.stayDayCount", TREATY_STAY_DAY_COUNT)],
        ),
        create_page(
            "abroadHost",
            *create_text_fields(f"{work}.host", "name", "street", "postcode", "city"),
            when=[require_option(f"{work}.arrangement", "branch", "affiliate", "hiredOut")],
        ),
        create_page("abroadResidence", create_field(f"{work}.hasResidence", "boolean"), when=when),
        create_page(
            "abroadAddress", *create_text_fields(f"{work}.residence", "street", "postcode", "city"), when=has_residence
        ),
        create_page("abroadCenterOfLife", create_field(f"{work}.isCenterOfLife", "boolean"), when=has_residence),
    ]


def create_secondment_pages(employment: str) -> list[Page]:
    work = f"{employment}.workAbroad"
    return [
        *create_work_abroad_pages(
            work,
            [require_selection(f"{employment}.furtherLines", "exemptForeignWage")],
            create_field(f"{work}.country", "text"),
            [require_above(f"{employment}.treatyExemptWageCents", 0)],
        ),
        create_page(
            "abroadProject",
            *create_text_fields(work, "industry", "project"),
            when=[require_above(f"{employment}.decreeExemptWageCents", 0)],
        ),
    ]


def create_short_term_let_pages(rental: str) -> list[Page]:
    usage = f"{rental}.shortTermLet"
    return [
        create_page(
            "shortTermLet",
            create_field(f"{usage}.areaSquareMeters", "integer"),
            create_field(f"{usage}.rentedDayCount", "integer", unit="days"),
            create_count(f"{usage}.vacantDayCount", "days"),
            create_count(f"{usage}.ownUseDayCount", "days"),
            when=[require_selection(f"{rental}.features", "shortTerm")],
        ),
        create_page(
            "reservedOwnUse",
            create_field(f"{usage}.isOwnUseReserved", "boolean"),
            when=[require_at_most(f"{usage}.ownUseDayCount", 0)],
        ),
    ]


def create_income_detail_entries(person: PersonPaths) -> list[Entry]:
    role = person.role
    education, job = f"{role}.education", f"{role}.foreign.job"
    return [
        create_page(
            "campus",
            create_field(f"{education}.campusAddress", "text"),
            when=[
                require_option(f"{education}.stage", "further"),
                require_above(f"{education}.distanceKm", 0),
                require_above(f"{education}.dayCount", 0),
            ],
        ),
        *create_double_household_pages(f"{role}.doubleHousehold"),
        Collection(
            id="employments",
            path=f"{role}.employments",
            conditions=[require_selection(person.income_types, "employment")],
            has_list=False,
            name_field="employerName",
            pages=create_secondment_pages(f"{role}.employments.*"),
        ),
        *create_work_abroad_pages(
            job,
            [require_selection(f"{role}.foreign.sources", "exemptWage")],
            create_field(f"{job}.employerName", "text"),
            [],
        ),
        Collection(
            id="rentals",
            path=f"{role}.rentals",
            conditions=[require_selection(person.income_types, "rental")],
            has_list=False,
            name_field="street",
            pages=create_short_term_let_pages(f"{role}.rentals.*"),
        ),
    ]
