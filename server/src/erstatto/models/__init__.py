from erstatto.models.accounts import LoginSession, User
from erstatto.models.documents import Document
from erstatto.models.payments import Payment
from erstatto.models.staff_accesses import StaffAccess
from erstatto.models.submissions import Submission
from erstatto.models.tax_returns import TaxReturn, TimelineEvent
from erstatto.models.transactions import Transaction

__all__ = [
    "Document",
    "LoginSession",
    "Payment",
    "StaffAccess",
    "Submission",
    "TaxReturn",
    "TimelineEvent",
    "Transaction",
    "User",
]
