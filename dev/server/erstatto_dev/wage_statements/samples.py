"""The wage statement of the sample return, to try "Scan it instead".

Usage: python -m erstatto_dev.wage_statements.samples pdf|photo YEAR > FILE
"""

import argparse
import json
import sys
from pathlib import Path

from erstatto.tax.year_table import YEAR_TABLE
from erstatto_dev.wage_statements.contents import StatementContent
from erstatto_dev.wage_statements.layouts import LAYOUTS
from erstatto_dev.wage_statements.photography import Conditions, photograph_pdf
from erstatto_dev.wage_statements.printing import print_statement

SAMPLE_ANSWERS_PATH = Path(__file__).parents[3] / "sample-answers.json"
FIELD_BY_KEY = {
    "3": "printedGrossWageCents",
    "4": "wageTaxCents",
    "5": "soliCents",
    "22a": "pensionEmployerCents",
    "23a": "pensionEmployeeCents",
    "25": "healthInsuranceCents",
    "26": "careInsuranceCents",
    "27": "unemploymentInsuranceCents",
}


def create_sample_content(year: int) -> StatementContent:
    [employment] = json.loads(SAMPLE_ANSWERS_PATH.read_bytes())["taxpayer"]["employments"].values()
    amounts_cents = {key: employment[field] for key, field in FIELD_BY_KEY.items()}
    return StatementContent(year, employment["employerName"], employment["taxClass"], amounts_cents)


def create_sample_pdf(year: int) -> bytes:
    return print_statement(create_sample_content(year), LAYOUTS["official"])


def create_sample_photo(year: int) -> bytes:
    [photo] = photograph_pdf(create_sample_pdf(year), Conditions())
    return photo


def write_sample() -> None:
    parser = argparse.ArgumentParser(description="Write a sample wage statement to standard output.")
    parser.add_argument("kind", choices=("pdf", "photo"))
    parser.add_argument(
        "year", type=int, help=f"the tax year; returns exist for {min(YEAR_TABLE)} to {max(YEAR_TABLE)}"
    )
    arguments = parser.parse_args()
    create_sample = create_sample_pdf if arguments.kind == "pdf" else create_sample_photo
    sys.stdout.buffer.write(create_sample(arguments.year))


if __name__ == "__main__":
    write_sample()
