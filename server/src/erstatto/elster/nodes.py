"""The tree of one filing. The XML, the preview, the PDF and the problems are all read from it."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from typing import Literal

from erstatto.elster.problems import FilingProblem

# An index entry says whose form or block this is, and is an error when it stands alone.
EntryKind = Literal["text", "money", "option", "index"]


@dataclass(frozen=True)
class Entry:
    """One field. answer_path names the answer, item or collection to open when the field is rejected."""

    identifier: str
    kind: EntryKind
    xml_text: str
    answer_path: str | None = None
    # A text as the user typed it, before transliteration.
    typed_text: str | None = None


@dataclass(frozen=True)
class Block:
    name: str
    children: tuple["Node", ...]
    answer_path: str | None = None


Node = Entry | Block | FilingProblem


def create_block(path: str, *children: Node | None, answer_path: str | None = None) -> Block | None:
    """Return None for a block without content. A path such as "Wk/EP" nests one block in the other."""
    present = tuple(filter(None, children))
    if not present or all(isinstance(child, Entry) and child.kind == "index" for child in present):
        return None
    *outer_names, name = path.split("/")
    block = Block(name, present, answer_path)
    for outer_name in reversed(outer_names):
        block = Block(outer_name, (block,), answer_path)
    return block


def walk_nodes(block: Block, parent_path: str = "") -> Iterator[tuple[str, Node]]:
    """Yield each node below block with its path as ERiC reports it, such as /N[1]/ArbL[1].

    A block or entry without answer_path gets that of its parent. A problem is yielded unchanged, at its block's path.
    """
    counts_by_name: dict[str, int] = {}
    for child in block.children:
        if isinstance(child, FilingProblem):
            yield parent_path, child
            continue
        name = child.name if isinstance(child, Block) else child.identifier
        counts_by_name[name] = counts_by_name.get(name, 0) + 1
        path = f"{parent_path}/{name}[{counts_by_name[name]}]"
        node = replace(child, answer_path=block.answer_path) if block.answer_path and not child.answer_path else child
        yield path, node
        if isinstance(node, Block):
            yield from walk_nodes(node, path)


def list_problems(block: Block) -> list[FilingProblem]:
    problems: list[FilingProblem] = []
    for child in block.children:
        if isinstance(child, Block):
            problems += list_problems(child)
        elif isinstance(child, FilingProblem):
            problems.append(child)
    return list(dict.fromkeys(problems))
