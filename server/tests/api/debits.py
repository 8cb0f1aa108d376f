from erstatto.core.gateways import Charge
from erstatto.tasks.payments import enqueue_returnable_debits


def fail_charge(payment_gateway):
    """The bank returns the only debit. The server does not know that yet."""
    [provider_ref] = payment_gateway.charges_by_ref
    payment_gateway.charges_by_ref[provider_ref] = Charge("failed", provider_ref)


def return_debit(payment_gateway):
    fail_charge(payment_gateway)
    enqueue_returnable_debits()
