"""The part of Anlage Kind about a child from the 18th birthday."""

from erstatto.elster.e10.child.context import ChildContext
from erstatto.elster.e10.periods import Period
from erstatto.elster.entries import create_count, create_date_range, create_period, create_text, create_yes_no
from erstatto.elster.nodes import Block, create_block

# The block and the identifier of the period, by adult_status.
STATUS_FIELDS = {
    "training": ("Ausb", "E0501610"),
    "trainingAway": ("Ausb", "E0501610"),
    "jobSeeking": ("Arb_los", "E0501802"),
    "disabled": ("Behind", "E0501905"),
}


def get_adult_period(context: ChildContext) -> Period | None:
    """The months in which adult_status makes the child count. They are the last ones of the claim."""
    claim = context.claim
    if claim.adult_month_count == 0 or context.child.adult_status not in STATUS_FIELDS:
        return None
    return context.get_period(claim.months[-claim.adult_month_count :])


def create_job_block(context: ChildContext, period: Period) -> Block | None:
    stage = context.child.training_stage
    if stage == "furtherWithMiniJob":
        return create_block(
            "Ki_erw_t/Minijob",
            create_yes_no("E0502501", True),
            create_block("Einz", create_period("E0502502", *period)),
        )
    if stage == "furtherWithJob":
        hours = create_count("E0502713", context.child.weekly_work_hour_count, f"{context.path}.weeklyWorkHourCount")
        return create_block(
            "Ki_erw_t/And_ErwT",
            create_yes_no("E0502616", True),
            create_block("Einz", create_period("E0502617", *period), hours),
        )
    return None


def create_training_stage_block(context: ChildContext, period: Period) -> Block | None:
    """§ 32 (4) sentence 2 EStG: a job matters only after a first training."""
    stage = context.child.training_stage
    if stage is None:
        return None
    job_block = create_job_block(context, period)
    return create_block(
        "Ang_Erw_Taet_vj_K",
        create_yes_no("E0502204", stage != "first"),
        None if stage == "first" else create_yes_no("E0502401", job_block is not None),
        job_block,
        answer_path=f"{context.path}.trainingStage",
    )


def list_status_blocks(context: ChildContext) -> list[Block | None]:
    period = get_adult_period(context)
    if period is None:
        return []
    name, identifier = STATUS_FIELDS[str(context.child.adult_status)]
    return [
        create_block(
            f"Ang_vollj_Ki/{name}", create_date_range(identifier, *period), answer_path=f"{context.path}.adultStatus"
        ),
        create_training_stage_block(context, period),
    ]


def create_education_allowance_block(context: ChildContext) -> Block | None:
    period = get_adult_period(context)
    if period is None or context.child.adult_status != "trainingAway":
        return None
    return create_block(
        "FB_Abgelt_Sbed_BA_vj_Ki/Einz",
        create_period("E0504806", *period),
        create_text("E0504805", context.child.away_address),
        answer_path=f"{context.path}.awayAddress",
    )
