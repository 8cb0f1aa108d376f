"""Health and care insurance that is paid outside payroll."""

from erstatto.interview.builders import PersonPaths, create_amount, create_field, create_page, require_option
from erstatto.interview.catalog_model import Entry


def create_health_entries(person: PersonPaths) -> list[Entry]:
    insurance = f"{person.role}.insurance"
    insurance_type = f"{insurance}.healthInsuranceType"
    return [
        create_page("healthInsuranceType", create_field(insurance_type, "choice")),
        create_page(
            "healthPremiums",
            create_field(f"{insurance}.basicHealthCents", "money", is_needed_for_estimate=True),
            create_field(f"{insurance}.careCents", "money"),
            create_amount(f"{insurance}.healthRefundCents"),
            when=[
                require_option(
                    insurance_type, "private", "privateWithAid", "statutoryWithSickPay", "statutoryWithoutSickPay"
                )
            ],
        ),
    ]
