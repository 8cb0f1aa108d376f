"""Shortcuts from a business and its bookings to the fields of E77 and E50."""

from erstatto.elster.e50 import create_vat_forms
from erstatto.elster.e77 import create_statement_forms
from erstatto.elster.nodes import Block, Entry, list_problems, walk_nodes
from erstatto.tax.answers.household import Address
from tests.bookkeeping.factories import create_answers, derive_answers

ADDRESS = {"street": "Heidestraße", "houseNumber": "17 b", "postalCode": "20095", "city": "Hamburg"}


def derive_owner_answers(vat, bookings, year, address=ADDRESS, **business):
    business = {"label": "Fotografie", "recordKeeping": "transactions", **business}
    answers = create_answers(vat, business, firstName="Erika", lastName="Mustermann")
    return derive_answers(answers.model_copy(update={"address": Address.model_validate(address)}), bookings, year)


def create_statement_root(vat, *bookings, year=2025, **business):
    answers = derive_owner_answers(vat, bookings, year, **business)
    path = "taxpayer.businesses.item1"
    return Block(
        "E77", (*create_statement_forms(answers.taxpayer.businesses["item1"], path, "taxpayer", answers, year),)
    )


def create_vat_root(vat, *bookings, year=2025, **attributes):
    answers = derive_owner_answers(vat, bookings, year, **attributes)
    return Block("E50", (*create_vat_forms(answers.taxpayer, "taxpayer", answers, year),))


def select_texts(root, *identifiers):
    """Return the text of each identifier, and None for an absent one."""
    texts = {node.identifier: node.xml_text for _, node in walk_nodes(root) if isinstance(node, Entry)}
    return [texts.get(identifier) for identifier in identifiers]


def list_problem_codes(root):
    return [problem.code for problem in list_problems(root)]
