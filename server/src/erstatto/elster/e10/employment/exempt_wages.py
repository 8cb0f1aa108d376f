"""The tax-free wages of one person, and their totals on Anlage N."""

from dataclasses import dataclass
from typing import Literal

from erstatto.elster.entries import create_count, create_euros
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.income import ForeignIncome
from erstatto.tax.answers.work import Employment
from erstatto.tax.answers.work_abroad import ForeignJob, Secondment, WorkAbroad
from erstatto.tax.money import floor_to_euro
from erstatto.tax.person_income import PersonIncome

Basis = Literal["treaty", "decree"]


@dataclass(frozen=True)
class ExemptWage:
    """cents are whole euros."""

    basis: Basis
    cents: int
    work: WorkAbroad
    work_path: str
    country: str | None
    country_path: str
    employer_name: str | None
    employer_name_path: str


def list_statement_wages(employment: Employment, path: str) -> list[ExemptWage]:
    work = employment.work_abroad or Secondment()
    cents_by_basis: dict[Basis, int | None] = {
        "treaty": employment.treaty_exempt_wage_cents,
        "decree": employment.decree_exempt_wage_cents,
    }
    return [
        ExemptWage(
            basis=basis,
            cents=floor_to_euro(cents or 0),
            work=work,
            work_path=f"{path}.workAbroad",
            country=work.country,
            country_path=f"{path}.workAbroad.country",
            employer_name=employment.employer_name,
            employer_name_path=f"{path}.employerName",
        )
        for basis, cents in cents_by_basis.items()
    ]


def create_foreign_wage(foreign: ForeignIncome, path: str) -> ExemptWage:
    job = foreign.job or ForeignJob()
    return ExemptWage(
        basis="treaty",
        cents=floor_to_euro(foreign.exempt_income_cents or 0),
        work=job,
        work_path=f"{path}.job",
        country=foreign.country,
        country_path=f"{path}.country",
        employer_name=job.employer_name,
        employer_name_path=f"{path}.job.employerName",
    )


def list_exempt_wages(income: PersonIncome) -> list[ExemptWage]:
    wages = [
        wage
        for key, employment in (income.person.employments or {}).items()
        for wage in list_statement_wages(employment, f"{income.role}.employments.{key}")
    ]
    wages.append(create_foreign_wage(income.person.foreign or ForeignIncome(), f"{income.role}.foreign"))
    return [wage for wage in wages if wage.cents]


def create_exempt_wage_block(income: PersonIncome) -> Block | None:
    wages = list_exempt_wages(income)
    return create_block(
        "Stfr_NAUS",
        create_euros("E0201502", sum(wage.cents for wage in wages if wage.basis == "treaty")),
        create_euros("E0201602", sum(wage.cents for wage in wages if wage.basis == "decree")),
        create_count("E0202400", len(wages)),
        answer_path=wages[0].country_path if wages else None,
    )
