"""Wage statements, mini-jobs and benefits paid instead of wage."""

from typing import Any

from erstatto.interview.builders import (
    IS_MARRIED,
    PersonPaths,
    create_amount,
    create_field,
    create_income_amount,
    create_page,
    require_at_most,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Alternative, Collection, Condition, Entry, Field, Page


def require_church_member(person: PersonPaths) -> Condition:
    return require_option(f"{person.role}.religion", "catholic", "protestant", "otherTaxing")


def create_main_pages(person: PersonPaths, employment: str) -> list[Page]:
    gross_wage = f"{employment}.printedGrossWageCents"
    use_payslip = Alternative(path=f"{employment}.source", value="payslip")

    def create_line(line: str, name: str, **attributes: Any) -> Field:
        return create_field(f"{employment}.{name}", "money", statement_line=line, limit_path=gross_wage, **attributes)

    return [
        create_page("employerName", create_field(f"{employment}.employerName", "text"), alternative=use_payslip),
        create_page(
            "grossWage",
            create_income_amount(gross_wage, statement_line="3", derived_path=f"{employment}.grossWageCents"),
            alternative=use_payslip,
        ),
        create_page(
            "withheldTaxes",
            create_line("4", "wageTaxCents", is_needed_for_estimate=True),
            create_line("5", "soliCents", default_value=0),
            create_line("6", "churchTaxCents", conditions=[require_church_member(person)], is_needed_for_estimate=True),
        ),
        create_page(
            "pensionContributions",
            create_line("22a", "pensionEmployerCents"),
            create_line("23a", "pensionEmployeeCents"),
        ),
        create_page(
            "civilServant",
            create_field(f"{employment}.isCivilServant", "boolean"),
            when=[require_at_most(f"{employment}.pensionEmployerCents", 0)],
        ),
        create_page(
            "healthContributions",
            create_line("25", "healthInsuranceCents"),
            create_line("26", "careInsuranceCents"),
            create_line("27", "unemploymentInsuranceCents"),
        ),
        create_page("taxClass", create_field(f"{employment}.taxClass", "choice")),
        create_page(
            "furtherLines",
            create_field(
                f"{employment}.furtherLines",
                "multiChoice",
                blocking_options=["pensionPayments"],
                option_conditions={"spouseChurchTax": IS_MARRIED},
            ),
        ),
    ]


def create_further_line_pages(person: PersonPaths, employment: str) -> list[Page]:
    gross_wage, severance = f"{employment}.printedGrossWageCents", f"{employment}.severancePayCents"

    def create_line(line: str, name: str, **attributes: Any) -> Field:
        return create_amount(f"{employment}.{name}", statement_line=line, **attributes)

    def create_line_page(page_id: str, option: str, *fields: Field) -> Page:
        return create_page(page_id, *fields, when=[require_selection(f"{employment}.furtherLines", option)])

    return [
        create_line_page(
            "spouseChurchTax",
            "spouseChurchTax",
            create_line("7", "spouseChurchTaxCents", limit_path=gross_wage),
            create_line("14", "severanceSpouseChurchTaxCents", last_year=2024),
        ),
        create_line_page(
            "separateSeverance",
            "severance",
            create_line("10", "severancePayCents", last_year=2024, is_needed_for_estimate=True),
            create_line("11", "severanceWageTaxCents", last_year=2024, limit_path=severance),
            create_line("12", "severanceSoliCents", last_year=2024, limit_path=severance),
            create_line("13", "severanceChurchTaxCents", last_year=2024, conditions=[require_church_member(person)]),
            create_line("19", "includedSeveranceCents", last_year=2024, limit_path=gross_wage),
        ),
        create_line_page(
            "severance",
            "severance",
            create_income_amount(severance, statement_line="10", first_year=2025, limit_path=gross_wage),
        ),
        create_line_page(
            "severanceConcentration", "severance", create_field(f"{employment}.isSeveranceConcentrated", "boolean")
        ),
        create_line_page(
            "employerWageReplacement",
            "wageReplacement",
            create_income_amount(f"{employment}.wageReplacementCents", statement_line="15"),
        ),
        create_line_page(
            "exemptForeignWage",
            "exemptForeignWage",
            create_line("16a", "treatyExemptWageCents", is_needed_for_estimate=True),
            create_line("16b", "decreeExemptWageCents"),
        ),
        create_line_page(
            "commuteSubsidy",
            "commuteSubsidy",
            create_line("17", "taxFreeCommuteSubsidyCents"),
            create_line("18", "flatTaxedCommuteSubsidyCents"),
        ),
        create_line_page(
            "travelSubsidy",
            "travelSubsidy",
            create_line("20", "mealSubsidyCents"),
            create_line("21", "doubleHouseholdSubsidyCents"),
        ),
        create_line_page(
            "professionalPension",
            "professionalPension",
            create_line("22b", "professionalPensionEmployerCents"),
            create_line("23b", "professionalPensionEmployeeCents"),
        ),
        create_line_page(
            "healthSubsidy",
            "healthSubsidy",
            create_line("24a", "statutoryHealthSubsidyCents"),
            create_line("24b", "privateHealthSubsidyCents"),
            create_line("24c", "careSubsidyCents"),
        ),
    ]


def create_employment_entries(person: PersonPaths) -> list[Entry]:
    employment = f"{person.role}.employments.*"
    has_job = require_selection(person.income_types, "employment")
    source = create_field(f"{employment}.source", "choice", is_optional=True, provisional_options=["payslip"])
    return [
        create_page(
            "wageReplacement",
            create_income_amount(f"{person.role}.wageReplacementCents", minimum=0),
            create_amount(f"{person.role}.repaidWageReplacementCents"),
            when=[require_selection(person.circumstances, "wageReplacement")],
        ),
        create_page(
            "miniJob",
            create_field(f"{person.role}.miniJobTaxation", "choice", implied_selections={"wageStatement": has_job}),
            when=[require_selection(person.circumstances, "miniJob")],
        ),
        Collection(
            id="employments",
            path=f"{person.role}.employments",
            pages=[
                *create_main_pages(person, employment),
                *create_further_line_pages(person, employment),
                create_page("statementSource", source),
            ],
            conditions=[has_job],
            item_conditions=[has_job, require_selection(person.circumstances, "furtherEmployers")],
            name_field="employerName",
        ),
    ]
