from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Deductions
from erstatto.tax.answers.person import Person


def find_duplicate_tax_id(answers: Answers) -> FilingProblem | None:
    """Spouses and children are different people, and nobody supports themselves."""
    supported_persons = (answers.deductions or Deductions()).supported_persons or {}
    tax_ids_by_path = {
        "taxpayer": (answers.taxpayer or Person()).tax_id,
        "spouse": (answers.spouse or Person()).tax_id,
        **{f"children.{key}": child.tax_id for key, child in (answers.children or {}).items()},
    }
    own_tax_ids = (tax_ids_by_path["taxpayer"], tax_ids_by_path["spouse"])
    seen_tax_ids = set()
    for path, tax_id in tax_ids_by_path.items():
        if tax_id and tax_id in seen_tax_ids:
            return FilingProblem("duplicateTaxId", f"{path}.taxId")
        seen_tax_ids.add(tax_id)
    # A child can be supported after the last month of child benefit.
    for key, supported in supported_persons.items():
        if supported.tax_id and supported.tax_id in own_tax_ids:
            return FilingProblem("duplicateTaxId", f"deductions.supportedPersons.{key}.taxId")
    return None
