"""The income tax return, E10."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.nodes import Block


def list_income_tax_forms(context: ReturnContext) -> list[Block]:
    forms: list[Block | None] = [
        # ESt1A, SA, AgB, HA_35a, Sonst, WA_ESt, ESt1A_U, Kind
        #
        # G, S, N, N_DHH, N_AUS, KAP, KAP_I, AUS, SO, V
        #
        # VOR, AV, Mob
    ]
    return [form for form in forms if form]
