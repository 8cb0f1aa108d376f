"""A filing as a person reads it. It is stored with the payload, so that nothing later depends on the code of today."""

import re
from decimal import Decimal

from erstatto.elster.field_table import Caption, FormDefinition, load_fields, load_forms
from erstatto.elster.filings import Filing
from erstatto.elster.nodes import Block, Entry, walk_nodes
from erstatto.elster.tax_numbers import format_tax_number
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import Person
from erstatto.tax.camel_model import CamelModel

INDEX_PATTERN = re.compile(r"\[\d+\]")
YES = Caption(de="Ja", en="Yes")
# The formats X, J and Y, whose fields list no options.
YES_NO_OPTIONS = {"X": YES, "1": YES, "2": Caption(de="Nein", en="No")}


class ContentField(CamelModel):
    """text is what the XML holds. A money field has amount_cents too, and a code has its option."""

    path: str
    caption: Caption
    text: str
    amount_cents: int | None = None
    option: Caption | None = None
    # Set where transliteration has changed the text.
    typed_text: str | None = None
    answer_path: str | None = None


class ContentSection(CamelModel):
    heading: Caption | None = None
    person_name: str | None = None
    fields: list[ContentField]


class ContentForm(CamelModel):
    name: str
    title: Caption
    # In a joint return, the spouse whose form this is.
    person_name: str | None = None
    sections: list[ContentSection]


class FilingContents(CamelModel):
    person_names: list[str]
    office_name: str
    office_number: str
    # As printed on a tax notice.
    tax_number: str | None = None
    forms: list[ContentForm]

    def list_fields(self) -> list[ContentField]:
        return [field for form in self.forms for section in form.sections for field in section.fields]


def list_ancestor_paths(path: str) -> list[str]:
    """Return the paths of the blocks around path, the innermost first."""
    segments = path.split("/")
    return ["/".join(segments[:length]) for length in range(len(segments) - 1, 1, -1)]


def create_field(path: str, entry: Entry) -> ContentField:
    definition = load_fields()[entry.identifier]
    return ContentField(
        path=path,
        caption=Caption(de=definition.de, en=definition.en),
        text=entry.xml_text,
        amount_cents=int(Decimal(entry.xml_text.replace(",", ".")) * 100) if entry.kind == "money" else None,
        option=(definition.options or YES_NO_OPTIONS).get(entry.xml_text) if entry.kind == "option" else None,
        typed_text=entry.typed_text if entry.typed_text != entry.xml_text else None,
        answer_path=entry.answer_path,
    )


def find_heading(definition: FormDefinition, block_path: str) -> Caption | None:
    """block_path starts with the form."""
    return definition.headings.get("/".join(INDEX_PATTERN.sub("", block_path).split("/")[2:]))


def create_form(form_path: str, form: Block, names_by_index: dict[str, str]) -> ContentForm:
    """A section starts at each block that has a heading or belongs to one spouse."""
    definition = load_forms()[form.name]
    names_by_block_path: dict[str, str] = {}
    sections: list[ContentSection] = []
    previous_key = None
    for path, node in walk_nodes(form, form_path):
        if not isinstance(node, Entry):
            continue
        ancestors = list_ancestor_paths(path)
        if node.kind == "index":
            if node.xml_text in names_by_index:
                names_by_block_path[ancestors[0]] = names_by_index[node.xml_text]
            continue
        heading_path = next((ancestor for ancestor in ancestors if find_heading(definition, ancestor)), form_path)
        name = next(
            (names_by_block_path[ancestor] for ancestor in ancestors[:-1] if ancestor in names_by_block_path), None
        )
        if (heading_path, name) != previous_key:
            sections.append(ContentSection(heading=find_heading(definition, heading_path), person_name=name, fields=[]))
            previous_key = heading_path, name
        sections[-1].fields.append(create_field(path, node))
    return ContentForm(
        name=form.name, title=definition.title, person_name=names_by_block_path.get(form_path), sections=sections
    )


def create_contents(filing: Filing, answers: Answers) -> FilingContents:
    """filing has no problems."""
    persons = [getattr(answers, role) or Person() for role in filing.roles]
    names = [f"{person.first_name} {person.last_name}" for person in persons]
    names_by_index = dict(zip(("PersonA", "PersonB"), names, strict=True)) if len(names) == 2 else {}
    account = filing.get_account()
    return FilingContents(
        person_names=names,
        office_name=account.office.name,
        office_number=account.office.number,
        tax_number=account.tax_number and format_tax_number(account.tax_number),
        forms=[
            create_form(path, node, names_by_index)
            for path, node in walk_nodes(filing.root)
            if isinstance(node, Block) and not list_ancestor_paths(path)
        ],
    )


def find_answer_path(contents: FilingContents, field_path: str) -> str | None:
    """Return the answer behind a path that ERiC reports. For an absent field, it is the first of the nearest block."""
    segments = [segment if segment.endswith("]") else f"{segment}[1]" for segment in field_path.strip("/").split("/")]
    if re.fullmatch(r"E\d\d\[1\]", segments[0]):
        del segments[0]
    path = "/" + "/".join(segments)
    fields = [field for field in contents.list_fields() if field.answer_path]
    for prefix in (path, *list_ancestor_paths(path)):
        if answer_path := next((field.answer_path for field in fields if field.path.startswith(prefix)), None):
            return answer_path
    return None
