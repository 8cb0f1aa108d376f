from erstatto.interview.catalog_model import Catalog
from erstatto.interview.sections.employment import EMPLOYMENT_SECTION
from erstatto.interview.sections.expenses import EXPENSES_SECTION
from erstatto.interview.sections.identity import IDENTITY_SECTION
from erstatto.interview.sections.personal import PERSONAL_SECTION

CATALOG = Catalog(
    supported_income_types=["employment"],
    sections=[PERSONAL_SECTION, EMPLOYMENT_SECTION, EXPENSES_SECTION, IDENTITY_SECTION],
)
