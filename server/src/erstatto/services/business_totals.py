"""The bookkeeping's part in every change of the answers. It reads the stored sums and no transaction."""

from sqlalchemy import delete

from erstatto.bookkeeping.businesses import index_businesses
from erstatto.bookkeeping.derivation import derive_statements
from erstatto.bookkeeping.sums import TransactionSums
from erstatto.core.database import db
from erstatto.models import TaxReturn, Transaction
from erstatto.tax.answers import Answers


def delete_business_rows(tax_return: TaxReturn, business_ids: set[str]) -> None:
    """The app reuses item ids, so a new business would inherit any row that stayed."""
    db.session.execute(
        delete(Transaction).where(Transaction.tax_return_id == tax_return.id, Transaction.business_id.in_(business_ids))
    )
    sums = (tax_return.transaction_sums or TransactionSums()).sums_by_business_id
    tax_return.transaction_sums = TransactionSums(
        sums_by_business_id={key: value for key, value in sums.items() if key not in business_ids}
    )


def update_business_totals(tax_return: TaxReturn, answers: Answers) -> Answers:
    """Return answers with their statements derived. Call it before they replace tax_return.answers."""
    if removed_ids := index_businesses(tax_return.answers).keys() - index_businesses(answers).keys():
        delete_business_rows(tax_return, removed_ids)
    derived_answers = derive_statements(answers, tax_return.transaction_sums or TransactionSums(), tax_return.year)
    tax_return.business_transaction_count = sum(
        business.statement.transaction_count
        for business in index_businesses(derived_answers).values()
        if business.statement
    )
    return derived_answers
