"""The order of the interview. All income precedes the expenses, because the first estimate waits for it."""

from erstatto.interview.builders import repeat_per_person
from erstatto.interview.catalog_model import Catalog, Section
from erstatto.interview.sections.capital import create_capital_entries
from erstatto.interview.sections.children import CHILD_DEDUCTIONS
from erstatto.interview.sections.crypto import create_crypto_entries
from erstatto.interview.sections.deductions import DEDUCTION_ENTRIES, create_personal_deduction_entries
from erstatto.interview.sections.employment import create_employment_entries
from erstatto.interview.sections.foreign import create_foreign_entries
from erstatto.interview.sections.identity import IDENTITY_ENTRIES
from erstatto.interview.sections.insurance import create_health_entries
from erstatto.interview.sections.personal import PERSONAL_ENTRIES
from erstatto.interview.sections.rental import create_rental_entries
from erstatto.interview.sections.self_employment import create_self_employment_entries
from erstatto.interview.sections.topics import TOPIC_ENTRIES
from erstatto.interview.sections.work_expenses import create_work_expense_entries, create_work_topic_entries

CATALOG = Catalog(
    sections=[
        Section(id="personal", entries=PERSONAL_ENTRIES),
        Section(id="employment", entries=repeat_per_person(create_employment_entries)),
        Section(id="selfEmployment", entries=repeat_per_person(create_self_employment_entries)),
        Section(
            id="capital",
            entries=repeat_per_person(lambda person: create_capital_entries(person) + create_crypto_entries(person)),
        ),
        Section(id="rental", entries=repeat_per_person(create_rental_entries)),
        Section(id="foreign", entries=repeat_per_person(create_foreign_entries)),
        Section(
            id="expenses",
            entries=[
                *repeat_per_person(create_health_entries),
                CHILD_DEDUCTIONS,
                *repeat_per_person(create_work_expense_entries),
                *TOPIC_ENTRIES,
                *DEDUCTION_ENTRIES,
                *repeat_per_person(
                    lambda person: create_work_topic_entries(person) + create_personal_deduction_entries(person)
                ),
            ],
        ),
        Section(id="identity", entries=IDENTITY_ENTRIES),
    ],
)
