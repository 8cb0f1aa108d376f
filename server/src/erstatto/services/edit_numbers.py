"""A client that missed a response learns which edits are saved, and does not repeat them over newer ones."""

from erstatto.models import TaxReturn
from erstatto.schemas.tax_returns import LastEdit

MAX_CLIENT_COUNT = 20


def record_last_edit(tax_return: TaxReturn, last_edit: LastEdit) -> None:
    """Keep the MAX_CLIENT_COUNT clients that saved last. Call this in the transaction that stores the answers."""
    client_id = str(last_edit.client_id)
    other_entries = [entry for entry in tax_return.last_edit_numbers.items() if entry[0] != client_id]
    tax_return.last_edit_numbers = dict([*other_entries, (client_id, last_edit.sequence_number)][-MAX_CLIENT_COUNT:])
