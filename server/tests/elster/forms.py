"""Builds the forms of an answers document, and reads their values."""

import re

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.income_tax import list_income_tax_forms
from erstatto.elster.nodes import Block, Entry, list_problems, walk_nodes
from erstatto.tax.answers import Answers
from erstatto.tax.tax_unit import list_tax_units
from erstatto.tax.year_table import YEAR_TABLE


def list_forms(name, document, year=2024, return_index=0):
    """document holds normalized answers. return_index 1 selects the spouse's individual return."""
    answers = Answers.model_validate(document)
    unit = list_tax_units(answers, YEAR_TABLE[year])[return_index]
    return [form for form in list_income_tax_forms(ReturnContext(answers, unit)) if form.name == name]


def read_values(form):
    """Return the XML texts by path, such as "Allg/A/E0100201". Only a repeated element keeps its index."""
    return {re.sub(r"^/|\[1\]", "", path): node.xml_text for path, node in walk_nodes(form) if isinstance(node, Entry)}


def read_form(name, document, year=2024, return_index=0):
    """Return the values of a form that occurs at most once, and an empty dict if it is absent."""
    forms = list_forms(name, document, year, return_index)
    assert len(forms) <= 1
    return read_values(forms[0]) if forms else {}


def read_block(name, path, document, year=2024, return_index=0):
    """Return the values below one block of a form, by their paths below it."""
    values, prefix = read_form(name, document, year, return_index), f"{path}/"
    return {key.removeprefix(prefix): value for key, value in values.items() if key.startswith(prefix)}


def list_form_problems(name, document, year=2024, return_index=0):
    """Return the code and answer_path of each problem."""
    root = Block("E10", tuple(list_forms(name, document, year, return_index)))
    return [(problem.code, problem.answer_path) for problem in list_problems(root)]
