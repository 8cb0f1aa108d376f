from typing import Any

from erstatto.interview.catalog_model import (
    Collection,
    Field,
    Page,
    Section,
    create_field,
    require_option,
    require_selection,
)
from erstatto.interview.sections.personal import IS_CHURCH_MEMBER

EMPLOYMENT = "taxpayer.employments.*"
INSURANCE = "taxpayer.insurance"
GROSS_WAGE_PATH = f"{EMPLOYMENT}.printedGrossWageCents"
SEVERANCE_PATH = f"{EMPLOYMENT}.severancePayCents"


def create_line_field(line: str, name: str, **attributes: Any) -> Field:
    return create_field(f"{EMPLOYMENT}.{name}", "money", statement_line=line, **attributes)


def create_further_line_page(page_id: str, option: str, fields: list[Field]) -> Page:
    return Page(id=page_id, fields=fields, conditions=[require_selection(f"{EMPLOYMENT}.furtherLines", option)])


WAGE_STATEMENT_PAGES = [
    Page(id="employerName", fields=[create_field(f"{EMPLOYMENT}.employerName", "text")]),
    Page(
        id="grossWage",
        fields=[
            create_line_field(
                "3", "printedGrossWageCents", is_needed_for_estimate=True, derived_path=f"{EMPLOYMENT}.grossWageCents"
            )
        ],
    ),
    Page(
        id="withheldTaxes",
        fields=[
            create_line_field("4", "wageTaxCents", is_needed_for_estimate=True, limit_path=GROSS_WAGE_PATH),
            create_line_field("5", "soliCents", default_value=0, limit_path=GROSS_WAGE_PATH),
            create_line_field(
                "6",
                "churchTaxCents",
                conditions=[IS_CHURCH_MEMBER],
                is_needed_for_estimate=True,
                limit_path=GROSS_WAGE_PATH,
            ),
        ],
    ),
    Page(
        id="pensionContributions",
        fields=[
            create_line_field("22a", "pensionEmployerCents", limit_path=GROSS_WAGE_PATH),
            create_line_field("23a", "pensionEmployeeCents", limit_path=GROSS_WAGE_PATH),
        ],
    ),
    Page(
        id="healthContributions",
        fields=[
            create_line_field("25", "healthInsuranceCents", limit_path=GROSS_WAGE_PATH),
            create_line_field("26", "careInsuranceCents", limit_path=GROSS_WAGE_PATH),
            create_line_field("27", "unemploymentInsuranceCents", limit_path=GROSS_WAGE_PATH),
        ],
    ),
    # Class II implies a child, and III to V a spouse.
    Page(
        id="taxClass",
        fields=[create_field(f"{EMPLOYMENT}.taxClass", "choice", blocking_options=["II", "III", "IV", "V"])],
    ),
    Page(
        id="furtherLines",
        fields=[
            create_field(
                f"{EMPLOYMENT}.furtherLines", "multiChoice", blocking_options=["pensionPayments", "exemptForeignWage"]
            )
        ],
    ),
    create_further_line_page(
        "separateSeverance",
        "severance",
        [
            create_line_field("10", "severancePayCents", last_year=2024, default_value=0, is_needed_for_estimate=True),
            create_line_field(
                "11", "severanceWageTaxCents", last_year=2024, default_value=0, limit_path=SEVERANCE_PATH
            ),
            create_line_field("12", "severanceSoliCents", last_year=2024, default_value=0, limit_path=SEVERANCE_PATH),
            create_line_field(
                "13", "severanceChurchTaxCents", last_year=2024, default_value=0, conditions=[IS_CHURCH_MEMBER]
            ),
            create_line_field(
                "19", "includedSeveranceCents", last_year=2024, default_value=0, limit_path=GROSS_WAGE_PATH
            ),
        ],
    ),
    create_further_line_page(
        "severance",
        "severance",
        [
            create_line_field(
                "10", "severancePayCents", first_year=2025, is_needed_for_estimate=True, limit_path=GROSS_WAGE_PATH
            )
        ],
    ),
    create_further_line_page(
        "severanceConcentration", "severance", [create_field(f"{EMPLOYMENT}.isSeveranceConcentrated", "boolean")]
    ),
    create_further_line_page(
        "employerWageReplacement",
        "wageReplacement",
        [create_line_field("15", "wageReplacementCents", is_needed_for_estimate=True)],
    ),
    create_further_line_page(
        "commuteSubsidy",
        "commuteSubsidy",
        [
            create_line_field("17", "taxFreeCommuteSubsidyCents", default_value=0),
            create_line_field("18", "flatTaxedCommuteSubsidyCents", default_value=0),
        ],
    ),
    create_further_line_page(
        "professionalPension",
        "professionalPension",
        [
            create_line_field("22b", "professionalPensionEmployerCents", default_value=0),
            create_line_field("23b", "professionalPensionEmployeeCents", default_value=0),
        ],
    ),
    create_further_line_page(
        "healthSubsidy",
        "healthSubsidy",
        [
            create_line_field("24a", "statutoryHealthSubsidyCents", default_value=0),
            create_line_field("24b", "privateHealthSubsidyCents", default_value=0),
            create_line_field("24c", "careSubsidyCents", default_value=0),
        ],
    ),
]

EMPLOYMENT_SECTION = Section(
    id="employment",
    entries=[
        Page(
            id="wageReplacement",
            fields=[create_field("taxpayer.wageReplacementCents", "money", minimum=0, is_needed_for_estimate=True)],
            conditions=[require_selection("household.circumstances", "wageReplacement")],
        ),
        Collection(
            id="employments",
            path="taxpayer.employments",
            pages=WAGE_STATEMENT_PAGES,
            min_item_count=1,
            extra_item_condition=require_selection("household.circumstances", "furtherEmployers"),
        ),
        Page(id="healthInsuranceType", fields=[create_field(f"{INSURANCE}.healthInsuranceType", "choice")]),
        Page(
            id="healthPremiums",
            fields=[
                create_field(f"{INSURANCE}.basicHealthCents", "money", is_needed_for_estimate=True),
                create_field(f"{INSURANCE}.careCents", "money"),
                create_field(
                    f"{INSURANCE}.healthRefundCents",
                    "money",
                    default_value=0,
                    limit_path=f"{INSURANCE}.basicHealthCents",
                ),
            ],
            conditions=[
                require_option(
                    f"{INSURANCE}.healthInsuranceType", "private", "statutoryWithSickPay", "statutoryWithoutSickPay"
                )
            ],
        ),
        Page(id="filingDuty", fields=[create_field("household.filingDutyTriggers", "multiChoice")]),
    ],
)
