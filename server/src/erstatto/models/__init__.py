from erstatto.models.account_mails import AccountMail, VerificationCode
from erstatto.models.accounts import LoginSession, SessionSocket, User
from erstatto.models.advisor_notes import AdvisorNote
from erstatto.models.counterparty_rules import CounterpartyRule
from erstatto.models.data_exports import DataExport
from erstatto.models.documents import Document
from erstatto.models.invoices import Invoice, InvoiceCounter
from erstatto.models.messages import Attachment, Message, ReadState, Thread
from erstatto.models.payments import Payment, Refund
from erstatto.models.retention import DetachedRefund, RetentionRecord
from erstatto.models.staff_accesses import StaffAccess
from erstatto.models.submissions import Submission
from erstatto.models.tax_returns import TaxReturn, TimelineEvent
from erstatto.models.transaction_imports import TransactionImport
from erstatto.models.transactions import Transaction

__all__ = [
    "AccountMail",
    "AdvisorNote",
    "Attachment",
    "CounterpartyRule",
    "DataExport",
    "DetachedRefund",
    "Document",
    "Invoice",
    "InvoiceCounter",
    "LoginSession",
    "Message",
    "Payment",
    "ReadState",
    "Refund",
    "RetentionRecord",
    "SessionSocket",
    "StaffAccess",
    "Submission",
    "TaxReturn",
    "Thread",
    "TimelineEvent",
    "Transaction",
    "TransactionImport",
    "User",
    "VerificationCode",
]
