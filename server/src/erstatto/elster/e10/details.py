from erstatto.tax.explanation import Details


def sum_details_by_key(details: Details, *keys: str) -> int:
    """Return the terms of an engine's calculation that belong into one field."""
    return sum(detail.amount_cents for detail in details if detail.key in keys)
