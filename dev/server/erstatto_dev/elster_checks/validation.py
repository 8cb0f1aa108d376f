"""Checks a filing as ERiC does: first the schema, then the rules. The texts are German, like ERiC's."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from lxml import etree

from erstatto.core.gateways import FilingRejection
from erstatto_dev.elster_checks.rules import SumRule, load_patterns, load_rules

RULE_ERROR_CODE = "610001002"
PARSE_ERROR_CODE = "610301006"
SCHEMA_ERROR_CODE = "610301200"
NAMESPACES = {"e": "http://www.elster.de/elsterxml/schema/v11"}
PAYLOAD_TYPES = {"E10": ("ESt", "est/e10"), "E77": ("EUER", "euer/e77"), "E50": ("USt", "ust/e50")}
HEADER_PATTERNS = {
    "e:TransferHeader/e:Verfahren": "ElsterErklaerung",
    "e:TransferHeader/e:Vorgang": "send-Auth",
    "e:TransferHeader/e:HerstellerID": "[0-9]{5}",
    "e:TransferHeader/e:DatenLieferant": ".{1,256}",
    "e:DatenTeil/e:Nutzdatenblock/e:NutzdatenHeader/e:NutzdatenTicket": ".{1,32}",
    "e:DatenTeil/e:Nutzdatenblock/e:NutzdatenHeader/e:Empfaenger": "[0-9]{4}",
}


@dataclass(frozen=True)
class Violation:
    field_path: str
    text: str


def get_name(element: etree._Element) -> str:
    return etree.QName(element).localname


def walk_elements(parent: etree._Element, parent_path: str = "") -> Iterator[tuple[str, etree._Element]]:
    counts_by_name = Counter[str]()
    for element in parent:
        name = get_name(element)
        counts_by_name[name] += 1
        path = f"{parent_path}/{name}[{counts_by_name[name]}]"
        yield path, element
        yield from walk_elements(element, path)


def find_descendants(block: etree._Element, names: list[str]) -> list[etree._Element]:
    return [element for element in block.iterdescendants() if get_name(element) in names]


def has_valid_envelope(document: etree._Element, root: etree._Element) -> bool:
    if get_name(root) not in PAYLOAD_TYPES:
        return False
    data_type, namespace_part = PAYLOAD_TYPES[get_name(root)]
    namespace = f"http://finkonsens.de/elster/elstererklaerung/{namespace_part}/v{root.get('version')}"
    patterns = HEADER_PATTERNS | {"e:TransferHeader/e:DatenArt": data_type}
    return etree.QName(root).namespace == namespace and all(
        re.fullmatch(pattern, document.findtext(path, "", NAMESPACES)) for path, pattern in patterns.items()
    )


def check_format(path: str, element: etree._Element) -> Iterator[Violation]:
    name, pattern = get_name(element), load_patterns().get(get_name(element))
    if [get_name(child) for child in element] == ["Person"]:
        yield Violation(path, f"Der Abschnitt {name} nennt nur die Person.")
    elif len(element) == 0 and pattern is None:
        yield Violation(path, f"Das Feld {name} ist leer oder unbekannt.")
    elif pattern and not pattern.fullmatch(element.text or ""):
        yield Violation(path, f"Der Wert im Feld {name} hat ein unzulässiges Format.")


def check_companion_fields(path: str, block: etree._Element) -> Iterator[Violation]:
    names = {get_name(child) for child in block}
    for name in sorted(names):
        for companion in load_rules().companions.get(name, "").split():
            if companion not in names:
                yield Violation(f"{path}/{companion}[1]", f"Zum Feld {name} fehlt das Feld {companion}.")


def check_required_fields(path: str, block: etree._Element) -> Iterator[Violation]:
    plain_path = re.sub(r"\[\d+\]", "", path) or f"/{get_name(block)}"
    for path_suffix, requirements in load_rules().required.items():
        if plain_path.endswith(f"/{path_suffix}"):
            for names in (requirement.split("|") for requirement in requirements.split()):
                if not find_descendants(block, names):
                    yield Violation(f"{path}/{names[0]}[1]", f"Das Pflichtfeld {names[0]} wurde nicht angegeben.")


def sum_fields(fields: list[etree._Element]) -> Decimal:
    return sum((Decimal(str(field.text).replace(",", ".")) for field in fields), Decimal(0))


def check_sum(path: str, block: etree._Element, rule: SumRule) -> Iterator[Violation]:
    totals = find_descendants(block, [rule.total])
    added, subtracted = find_descendants(block, rule.added.split()), find_descendants(block, rule.subtracted.split())
    if not added and not subtracted:
        return
    if abs(sum_fields(totals) - sum_fields(added) + sum_fields(subtracted)) > rule.tolerance:
        total_path = next((p for p, element in walk_elements(block, path) if element in totals), path)
        yield Violation(total_path, f"Die Summe im Feld {rule.total} passt nicht zu den Einzelbeträgen.")


def list_violations(root: etree._Element) -> list[Violation]:
    elements = list(walk_elements(root))
    if format_violations := [violation for path, element in elements for violation in check_format(path, element)]:
        return format_violations
    violations: list[Violation] = []
    for path, block in [("", root), *((path, element) for path, element in elements if len(element))]:
        violations.extend(check_required_fields(path, block))
        violations.extend(check_companion_fields(path, block))
        for rule in load_rules().sums:
            if rule.block == get_name(block):
                violations.extend(check_sum(path, block, rule))
    return violations


def validate_filing(payload: str) -> FilingRejection | None:
    try:
        document = etree.fromstring(payload.encode())
    except etree.XMLSyntaxError:
        return FilingRejection("Die Daten sind kein wohlgeformtes XML.", PARSE_ERROR_CODE)
    root = document.find("e:DatenTeil/e:Nutzdatenblock/e:Nutzdaten/*", NAMESPACES)
    if root is None or not has_valid_envelope(document, root):
        return FilingRejection("Die Daten entsprechen nicht dem Schema.", SCHEMA_ERROR_CODE)
    if violations := list_violations(root):
        text = "\n".join(violation.text for violation in violations)
        return FilingRejection(text, RULE_ERROR_CODE, tuple(violation.field_path for violation in violations))
    return None
