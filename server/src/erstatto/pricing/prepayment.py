"""When the fee is due before filing instead of after the refund."""

from typing import Literal, get_args

PrepayReason = Literal["lowRefund", "capital", "crypto", "rental", "selfEmployed", "trade"]

LOW_REFUND_THRESHOLD_CENTS = 522_00


def list_prepay_reasons(income_types: list[str], result_cents: int | None) -> list[PrepayReason]:
    """result_cents is None while there is no estimate."""
    reasons: list[PrepayReason] = [reason for reason in get_args(PrepayReason) if reason in income_types]
    if result_cents is not None and result_cents < LOW_REFUND_THRESHOLD_CENTS:
        return ["lowRefund", *reasons]
    return reasons
