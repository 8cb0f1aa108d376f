"""The ELSTER envelope around one return."""

from dataclasses import dataclass
from importlib.metadata import version

from lxml import etree
from lxml.builder import ElementMaker

from erstatto.elster.characters import transliterate_text
from erstatto.elster.nodes import Block, Entry

ENVELOPE_NAMESPACE = "http://www.elster.de/elsterxml/schema/v11"
PAYLOAD_NAMESPACE_PREFIX = "http://finkonsens.de/elster/elstererklaerung"
TEST_MARKER = "700000004"
PRODUCT_NAME = "Erstatto"
MAX_SUPPLIER_LENGTH = 256

DATA_TYPES: dict[str, str] = {"E10": "ESt", "E77": "EUER", "E50": "USt"}


@dataclass(frozen=True)
class Sender:
    """The operator, as registered with ELSTER."""

    manufacturer_id: str
    name: str
    # The tax administration discards a filing that is marked as a test.
    is_test: bool


@dataclass(frozen=True)
class Recipient:
    federal_state: str
    office_number: str


def append_children(element: etree._Element, block: Block, namespace: str) -> None:
    for child in block.children:
        if isinstance(child, Block):
            append_children(etree.SubElement(element, etree.QName(namespace, child.name)), child, namespace)
        elif isinstance(child, Entry):
            etree.SubElement(element, etree.QName(namespace, child.identifier)).text = child.xml_text
        else:
            raise ValueError(f"block={block.name} has the problem code={child.code}")


def create_payload_element(root: Block, year: int) -> etree._Element:
    namespace = f"{PAYLOAD_NAMESPACE_PREFIX}/{DATA_TYPES[root.name].lower()}/{root.name.lower()}/v{year}"
    element = etree.Element(etree.QName(namespace, root.name), version=str(year), nsmap={None: namespace})
    append_children(element, root, namespace)
    return element


def create_xml(root: Block, year: int, recipient: Recipient, sender: Sender, ticket: str) -> str:
    """root is named E10, E77 or E50 and has no problems. ticket has at most 32 characters."""
    make = ElementMaker(namespace=ENVELOPE_NAMESPACE, nsmap={None: ENVELOPE_NAMESPACE})
    transfer_header = make.TransferHeader(
        make.Verfahren("ElsterErklaerung"),
        make.DatenArt(DATA_TYPES[root.name]),
        make.Vorgang("send-Auth"),
        *([make.Testmerker(TEST_MARKER)] if sender.is_test else []),
        make.Empfaenger(make.Ziel(recipient.federal_state), id="L"),
        make.HerstellerID(sender.manufacturer_id),
        make.DatenLieferant(transliterate_text(sender.name)[:MAX_SUPPLIER_LENGTH]),
        make.Datei(make.Verschluesselung("CMSEncryptedData"), make.Kompression("GZIP"), make.TransportSchluessel()),
        version="11",
    )
    payload_header = make.NutzdatenHeader(
        make.NutzdatenTicket(ticket),
        make.Empfaenger(recipient.office_number, id="F"),
        make.Hersteller(make.ProduktName(PRODUCT_NAME), make.ProduktVersion(version("erstatto"))),
        version="11",
    )
    block = make.Nutzdatenblock(payload_header, make.Nutzdaten(create_payload_element(root, year)))
    document = make.Elster(transfer_header, make.DatenTeil(block))
    return etree.tostring(document, encoding="UTF-8", xml_declaration=True, pretty_print=True).decode()
