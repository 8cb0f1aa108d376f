from erstatto.elster.nodes import create_block, list_problems
from erstatto.elster.problems import FilingProblem


def test_problem_without_answer_path_takes_that_of_enclosing_block():
    root = create_block("Kind", create_block("Allg", FilingProblem("textTooLong", None, 25)), answer_path="children.a")
    assert list_problems(root) == [FilingProblem("textTooLong", "children.a", 25)]


def test_problem_keeps_its_own_answer_path():
    root = create_block("Kind", FilingProblem("duplicateTaxId", "children.a.taxId"), answer_path="children.a")
    assert list_problems(root) == [FilingProblem("duplicateTaxId", "children.a.taxId")]
