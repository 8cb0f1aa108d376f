"""A joint return in which the user's spouse is person A."""

import pytest

from erstatto.elster.filings import list_filings
from tests.elster.forms import read_values
from tests.elster.samples import SAMPLES, evaluate_with_statements

ROLE_SWAPS = {"taxpayer": "spouse", "spouse": "taxpayer"}
JOINT_SAMPLES = {
    name: sample
    for name, sample in SAMPLES.items()
    if sample.document["household"]["maritalStatus"] == "married"
    and sample.document["household"]["assessmentType"] == "joint"
}


def swap_roles(value):
    """Exchange the two spouses in every key and option of normalized answers."""
    if isinstance(value, dict):
        return {swap_roles(key): swap_roles(child) for key, child in value.items()}
    return ROLE_SWAPS.get(value, value) if isinstance(value, str) else value


def read_income_tax_return(answers, year):
    return read_values(list_filings(answers, year)[0].root)


@pytest.mark.parametrize("name", JOINT_SAMPLES)
def test_return_is_the_same_whichever_spouse_is_the_user(name):
    sample = JOINT_SAMPLES[name]
    answers = evaluate_with_statements(sample.document, sample.year).normalized_answers
    swapped_answers = answers.model_validate(swap_roles(answers.model_dump(mode="json", exclude_none=True)))
    assert read_income_tax_return(swapped_answers, sample.year) == read_income_tax_return(answers, sample.year)
