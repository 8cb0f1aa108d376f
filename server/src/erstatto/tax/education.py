"""The costs of studies: work expenses after a first training, otherwise special expenses (§ 9 (6) EStG)."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.work import Education
from erstatto.tax.commute import calculate_driving_cost, create_campus_route, itemize_distance_allowances
from erstatto.tax.explanation import Details, cap_details, create_detail, drop_zero_details, sum_details
from erstatto.tax.money import ceil_to_euro
from erstatto.tax.year_table import YearParameters


def calculate_education_travel(education: Education, parameters: YearParameters) -> int:
    """Travel to further education is among the commutes. Within an employment, it is a business trip."""
    route = create_campus_route(education)
    if education.stage == "further":
        return 0
    if education.stage == "withinEmployment":
        return ceil_to_euro(calculate_driving_cost(route))
    return ceil_to_euro(sum_details(itemize_distance_allowances([route], parameters)))


def itemize_education_costs(education: Education, person: Person, parameters: YearParameters) -> Details:
    """Days of study at home count up to the home office maximum, less the home office days of the job."""
    distance_km, day_count = education.distance_km or 0, education.day_count or 0
    travel_cents = calculate_education_travel(education, parameters)
    unused_day_count = max(0, law.HOME_OFFICE_MAXIMUM_DAY_COUNT - (person.home_office_day_count or 0))
    home_day_count = min(education.home_day_count or 0, unused_day_count)
    return drop_zero_details(
        [
            create_detail("educationFees", ceil_to_euro(education.fee_cents or 0)),
            create_detail("educationMaterials", ceil_to_euro(education.material_cents or 0)),
            create_detail("educationTravel", travel_cents, {"distanceKm": distance_km, "dayCount": day_count}),
            create_detail("homeStudy", home_day_count * law.HOME_OFFICE_DAY_CENTS, {"dayCount": home_day_count}),
            create_detail("educationOther", ceil_to_euro(education.other_cents or 0)),
        ]
    )


def itemize_further_education(person: Person, parameters: YearParameters) -> Details:
    education = person.education
    if education is None or education.stage not in ("further", "withinEmployment"):
        return []
    return itemize_education_costs(education, person, parameters)


def itemize_first_education(person: Person, parameters: YearParameters) -> Details:
    """Erstausbildung, § 10 (1) no. 7 EStG."""
    education = person.education
    if education is None or education.stage != "first":
        return []
    details = itemize_education_costs(education, person, parameters)
    return cap_details(details, law.FIRST_EDUCATION_MAXIMUM_CENTS, "firstEducationCap")
