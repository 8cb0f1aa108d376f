"""Some fields take only a few digits, which a missing decimal comma exceeds."""

from dataclasses import replace

from erstatto.elster.field_table import load_fields
from erstatto.elster.nodes import Block, Entry, walk_nodes
from erstatto.elster.problems import FilingProblem


def find_amount_problem(entry: Entry) -> FilingProblem | None:
    """The max_length of an amount counts the digits of its euros."""
    digit_count = load_fields()[entry.identifier].max_length
    if digit_count is None or len(entry.xml_text.lstrip("-").partition(",")[0]) <= digit_count:
        return None
    return FilingProblem("amountTooLarge", entry.answer_path, 10**digit_count - 1)


def add_amount_problems(form: Block) -> Block:
    amounts = [node for _, node in walk_nodes(form) if isinstance(node, Entry) and node.kind == "money"]
    return replace(form, children=(*form.children, *filter(None, map(find_amount_problem, amounts))))
