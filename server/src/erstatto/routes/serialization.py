from erstatto.models import TaxReturn
from erstatto.schemas.payments import PaymentResponse
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.services.return_status import (
    calculate_balance,
    get_next_action,
    get_return_filer_type,
    get_valid_plan_id,
    is_past_deadline,
)
from erstatto.services.submissions import find_spouse_receipt, list_open_submissions


def serialize_tax_return(tax_return: TaxReturn) -> TaxReturnResponse:
    return TaxReturnResponse(
        **dict(tax_return.summary),
        id=tax_return.id,
        user_id=tax_return.user_id,
        year=tax_return.year,
        filer_type=get_return_filer_type(tax_return),
        status=tax_return.status,
        next_action=get_next_action(tax_return),
        revision=tax_return.revision,
        answers=tax_return.answers,
        plan_id=get_valid_plan_id(tax_return),
        is_past_deadline=is_past_deadline(tax_return),
        prepay_required=bool(tax_return.summary.prepay_reasons),
        balance_cents=calculate_balance(tax_return),
        payments=[PaymentResponse.model_validate(payment, from_attributes=True) for payment in tax_return.payments],
        submission_state=next((submission.state for submission in list_open_submissions(tax_return)), None),
        filing_receipt=tax_return.filing_receipt,
        spouse_filing_receipt=find_spouse_receipt(tax_return),
        rejection_text=tax_return.rejection_text,
        updated_at=tax_return.updated_at,
    )
