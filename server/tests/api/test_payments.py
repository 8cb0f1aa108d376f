from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from erstatto.core.gateways import GatewayUnavailableError, PaymentMethodRefusedError
from erstatto.tasks import payments as payment_tasks
from tests.api.filer import CARD, SEPA, get_error


@pytest.fixture
def tax_return(filer):
    return filer.create_planned_return(400_00)


def list_payment_states(filer, tax_return):
    return [payment["state"] for payment in filer.get_return(tax_return)["payments"]]


def test_paid_fee_moves_next_action_to_submit(filer, tax_return):
    filer.pay_fee(tax_return)
    paid_return = filer.get_return(tax_return)
    assert (paid_return["balanceCents"], paid_return["nextAction"]) == (0, "submit")


def test_only_brand_and_last_digits_of_card_are_kept(filer, tax_return):
    method = filer.pay_fee(tax_return).json["payments"][0]["method"]
    assert method == {"type": "card", "brand": "Visa", "lastFourDigits": "4242", "mandateReference": None}


def test_sepa_payment_records_mandate(filer, tax_return):
    assert filer.pay_fee(tax_return, SEPA).json["payments"][0]["method"]["mandateReference"].startswith("ERSTATTO-")


def test_card_with_wrong_check_digit_is_refused(filer, tax_return):
    assert get_error(filer.pay_fee(tax_return, CARD | {"number": "4242424242424241"})) == (422, "invalidInput")


def test_unexpected_amount_is_refused(filer, tax_return):
    assert get_error(filer.pay_fee(tax_return, amount_cents=29_99)) == (409, "amountChanged")


def test_return_without_prepayment_is_not_charged(filer):
    assert filer.pay_fee(filer.create_planned_return(600_00)).json["payments"] == []


def test_retried_request_charges_once(filer, tax_return, payment_gateway):
    status_codes = [filer.pay_fee(tax_return).status_code for _ in range(2)]
    assert (status_codes, len(payment_gateway.charges_by_ref)) == ([200, 200], 1)


def test_failed_payment_can_be_followed_by_another(filer, tax_return, switches):
    switches.payment_outcome = "failed"
    filer.pay_fee(tax_return)
    switches.payment_outcome = "paid"
    filer.pay_fee(tax_return)
    assert list_payment_states(filer, tax_return) == ["failed", "paid"]


def test_pending_debit_blocks_filing(filer, tax_return, switches):
    switches.payment_outcome = "pending"
    filer.pay_fee(tax_return, SEPA)
    assert get_error(filer.submit_return(tax_return)) == (409, "paymentRequired")


def test_periodic_task_settles_pending_debit(filer, tax_return, switches):
    switches.payment_outcome = "pending"
    filer.pay_fee(tax_return, SEPA)
    switches.payment_outcome = "paid"

    payment_tasks.enqueue_pending_payments()

    assert list_payment_states(filer, tax_return) == ["paid"]


def test_periodic_task_charges_payment_that_broker_lost(filer, tax_return, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(payment_tasks.settle_payment, "delay", Mock(side_effect=OperationalError))
        assert filer.pay_fee(tax_return).json["nextAction"] == "awaitPayment"

    payment_tasks.enqueue_pending_payments()

    assert list_payment_states(filer, tax_return) == ["paid"]


def test_unreachable_gateway_stores_no_payment(filer, tax_return, payment_gateway, monkeypatch):
    monkeypatch.setattr(payment_gateway, "create_token", Mock(side_effect=GatewayUnavailableError))
    assert get_error(filer.pay_fee(tax_return)) == (503, "gatewayUnavailable")
    assert list_payment_states(filer, tax_return) == []


def test_refused_method_is_named(filer, tax_return, payment_gateway, monkeypatch):
    monkeypatch.setattr(payment_gateway, "create_token", Mock(side_effect=PaymentMethodRefusedError))
    assert get_error(filer.pay_fee(tax_return)) == (422, "paymentMethodRefused")


@pytest.mark.parametrize("method_name", ["create_token", "create_charge"])
def test_text_of_gateway_exception_is_not_logged(filer, tax_return, payment_gateway, monkeypatch, caplog, method_name):
    monkeypatch.setattr(payment_gateway, method_name, Mock(side_effect=TimeoutError(CARD["number"])))
    filer.pay_fee(tax_return)
    assert "TimeoutError" in caplog.text
    assert CARD["number"] not in caplog.text


def test_repeated_request_settles_a_pending_payment(filer, tax_return, switches):
    switches.payment_outcome = "pending"
    filer.pay_fee(tax_return)
    switches.payment_outcome = "paid"
    filer.pay_fee(tax_return)
    assert list_payment_states(filer, tax_return) == ["paid"]
