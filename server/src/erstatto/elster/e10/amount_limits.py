"""Some fields take only a few digits, which a missing decimal comma exceeds."""

from collections.abc import Iterator
from dataclasses import replace

from erstatto.elster.field_table import load_fields
from erstatto.elster.nodes import Block, Entry, Node
from erstatto.elster.problems import FilingProblem


def find_amount_problem(entry: Entry, answer_path: str | None) -> FilingProblem | None:
    """The max_length of an amount counts the digits of its euros."""
    digit_count = load_fields()[entry.identifier].max_length
    if digit_count is None or len(entry.xml_text.lstrip("-").partition(",")[0]) <= digit_count:
        return None
    return FilingProblem("amountTooLarge", answer_path, 10**digit_count - 1)


def iterate_amount_problems(node: Node, parent_answer_path: str | None) -> Iterator[FilingProblem | None]:
    answer_path = node.answer_path or parent_answer_path
    if isinstance(node, Block):
        for child in node.children:
            yield from iterate_amount_problems(child, answer_path)
    elif isinstance(node, Entry) and node.kind == "money":
        yield find_amount_problem(node, answer_path)


def add_amount_problems(form: Block) -> Block:
    return replace(form, children=(*form.children, *filter(None, iterate_amount_problems(form, None))))
