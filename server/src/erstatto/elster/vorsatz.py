"""The last block of every payload: the kind of return, the tax number and the sender."""

from erstatto.elster.entries import create_description, create_option, create_text, create_yes_no
from erstatto.elster.envelope import PRODUCT_NAME
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.elster.tax_offices import TaxAccount
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Address
from erstatto.tax.answers.person import Person, PersonRole

ASSESSMENT_PROCEDURE = "01"


def list_tax_id_entries(answers: Answers, roles: list[PersonRole]) -> list[Node | None]:
    return [
        create_text(identifier, (getattr(answers, role) or Person()).tax_id, f"{role}.taxId")
        for identifier, role in zip(("ID", "IDEhefrau"), roles, strict=False)
    ]


def list_sender_entries(answers: Answers, role: PersonRole) -> list[Node | None]:
    """The forms carry the name and the address in full, so these short fields may cut them off."""
    person, address = getattr(answers, role) or Person(), answers.address or Address()
    return [
        create_description("AbsName", f"{person.first_name} {person.last_name}", f"{role}.lastName"),
        create_description("AbsStr", f"{address.street} {address.house_number}", "address.street"),
        create_text("AbsPlz", address.postal_code, "address.postalCode"),
        create_description("AbsOrt", address.city, "address.city"),
    ]


def create_vorsatz(
    root_name: str, answers: Answers, roles: list[PersonRole], account: TaxAccount | FilingProblem, year: int
) -> Block | None:
    """roles are the persons A and B of the filing."""
    if isinstance(account, FilingProblem):
        return create_block("Vorsatz", account)
    return create_block(
        "Vorsatz",
        create_option("Unterfallart", root_name.removeprefix("E")),
        create_option("Vorgang", ASSESSMENT_PROCEDURE),
        create_text("StNr", account.tax_number, account.answer_path),
        *(list_tax_id_entries(answers, roles) if root_name == "E10" else []),
        create_text("Zeitraum", str(year)),
        *list_sender_entries(answers, roles[0]),
        create_text("Copyright", PRODUCT_NAME),
        create_option("OrdNrArt", "S" if account.tax_number else "O"),
        create_block("Rueckuebermittlung", create_yes_no("Bescheid", is_yes=False)),
        answer_path=account.answer_path,
    )
