from erstatto.models.accounts import LoginSession, User
from erstatto.models.documents import Document
from erstatto.models.payments import Payment
from erstatto.models.submissions import Submission
from erstatto.models.tax_returns import TaxReturn, TimelineEvent

__all__ = ["Document", "LoginSession", "Payment", "Submission", "TaxReturn", "TimelineEvent", "User"]
