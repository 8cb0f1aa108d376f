"""No answer is dropped silently: changing it changes a filing, or coverage_data gives the reason why not.

A key of UNMAPPED_REASONS is the path of a field, or of a group of fields.
"""

from functools import cache

import pytest

from erstatto.elster.field_table import load_fields
from erstatto.elster.nodes import Entry, list_problems, walk_nodes
from tests.elster.answer_variations import iterate_variations, list_leaf_schemas
from tests.elster.coverage_data import business, household, income
from tests.elster.samples import SAMPLES, evaluate_with_statements, list_sample_filings, read_filings

UNMAPPED_REASONS = household.UNMAPPED_REASONS | income.UNMAPPED_REASONS | business.UNMAPPED_REASONS
LEAF_SCHEMAS = list_leaf_schemas()


def is_within(field_path, group_path):
    return f"{field_path}.".startswith(f"{group_path}.")


MAPPED_PATHS = [path for path in LEAF_SCHEMAS if not any(is_within(path, group) for group in UNMAPPED_REASONS)]


@cache
def read_sample_filings(name):
    return read_filings(SAMPLES[name].document, SAMPLES[name].year)


def list_sample_roots(name):
    return [filing.root for filing in list_sample_filings(name)]


@pytest.mark.parametrize("name", SAMPLES)
def test_sample_is_complete(name):
    evaluation = evaluate_with_statements(SAMPLES[name].document, SAMPLES[name].year)
    assert evaluation.missing_fields + evaluation.block_reasons == []


@pytest.mark.parametrize("name", SAMPLES)
def test_sample_has_no_filing_problem(name):
    assert [problem for root in list_sample_roots(name) for problem in list_problems(root)] == []


@pytest.mark.parametrize("name", SAMPLES)
def test_sample_has_a_caption_for_each_entry(name):
    entries = [node for root in list_sample_roots(name) for _, node in walk_nodes(root) if isinstance(node, Entry)]
    identifiers = {entry.identifier for entry in entries if entry.identifier.removeprefix("E").isdigit()}
    assert identifiers - set(load_fields()) == set()


@pytest.mark.parametrize("field_path", MAPPED_PATHS)
def test_changing_the_answer_changes_a_filing(field_path):
    assert any(
        read_filings(variation, sample.year) not in (None, read_sample_filings(sample.name))
        for sample in SAMPLES.values()
        for variation in iterate_variations(field_path, LEAF_SCHEMAS[field_path], sample.document)
    ), f"map field_path={field_path} and answer it in a sample, or add it to UNMAPPED_REASONS"


def test_each_reason_names_an_existing_field():
    assert [group for group in UNMAPPED_REASONS if not any(is_within(path, group) for path in LEAF_SCHEMAS)] == []
