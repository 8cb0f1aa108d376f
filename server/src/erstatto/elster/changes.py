"""What differs between an accepted filing and the one that the answers give now."""

import re

from erstatto.elster.contents import ContentField, FilingContents
from erstatto.elster.filings import INCOME_TAX_FORMS, FilingForm
from erstatto.tax.camel_model import CamelModel

CONTACT_ANSWER_PATTERN = re.compile(r"address\b.*|(taxpayer|spouse)\.(firstName|lastName)")


class FieldChange(CamelModel):
    """A field that only one side has is null on the other."""

    accepted: ContentField | None
    current: ContentField | None


def is_contact_field(field: ContentField) -> bool:
    return field.path.startswith("/Vorsatz") or bool(CONTACT_ANSWER_PATTERN.fullmatch(field.answer_path or ""))


def index_fields(form: FilingForm, contents: FilingContents | None) -> dict[str, ContentField]:
    """A business filing leaves out name, address and tax number, which a rejected income tax return may have to fix."""
    is_income_tax = form in INCOME_TAX_FORMS.values()
    fields = contents.list_fields() if contents else []
    return {field.path: field for field in fields if is_income_tax or not is_contact_field(field)}


def list_changes(form: FilingForm, accepted: FilingContents, current: FilingContents | None) -> list[FieldChange]:
    accepted_fields, current_fields = index_fields(form, accepted), index_fields(form, current)
    pairs = [(accepted_fields.get(path), current_fields.get(path)) for path in accepted_fields | current_fields]
    return [
        FieldChange(accepted=before, current=after)
        for before, after in pairs
        if before is None or after is None or before.text != after.text
    ]
