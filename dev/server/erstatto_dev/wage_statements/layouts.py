"""Page designs for sample statements. Lengths are millimeters on A4."""

from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True)
class Layout:
    font: Literal["Helvetica", "Times", "Courier"]
    font_size: float
    table_left: float
    table_right: float
    row_padding: float
    # Beside the table, values stand in boxes under their labels. Above it, they follow their labels.
    identity_position: Literal["left", "right", "top"]
    amount_style: Literal["columns", "comma", "euroSign", "ungrouped"]
    # 0 aligns with the first text line of the label, 1 with its last.
    amount_alignment: float
    sub_line_style: Literal["nested", "repeated", "heading"]
    decoration: Literal["grid", "rules", "stripes", "leaders", "none"]
    number_alignment: float = 0
    number_format: str = "{}."
    empty_text: str = ""
    is_abbreviated: bool = False
    omits_empty_lines: bool = False
    has_roman_tax_class: bool = False
    has_bold_amounts: bool = False


LAYOUTS = {
    "official": Layout("Helvetica", 6.5, 92, 198, 1.5, "left", "columns", 1, "nested", "grid"),
    "monospace": Layout(
        "Courier", 8.5, 20, 175, 0.5, "top", "ungrouped", 0, "repeated", "leaders", is_abbreviated=True
    ),
    "compact": Layout(
        "Helvetica", 9, 22, 188, 3, "top", "euroSign", 0.5, "repeated", "stripes",
        number_format="{}", omits_empty_lines=True, has_roman_tax_class=True, has_bold_amounts=True,
    ),
    "twoPage": Layout("Times", 10, 25, 185, 2.2, "top", "comma", 0, "heading", "rules", empty_text="–"),
    "mirrored": Layout(
        "Times", 7.5, 14, 132, 1.0, "right", "comma", 0.5, "nested", "grid",
        number_alignment=0.5, empty_text="-----", has_bold_amounts=True,
    ),
}  # fmt: skip

# The recognizer is never adjusted to a failure on these, so their figures estimate an unseen payroll program.
HELD_OUT_LAYOUTS = {
    "ledger": Layout(
        "Courier", 7.5, 84, 200, 1.2, "left", "comma", 1, "repeated", "rules",
        number_format="{:>2}.", empty_text="--,--", omits_empty_lines=True,
    ),
    "unruled": Layout(
        "Helvetica", 8, 88, 196, 1.4, "left", "columns", 1, "heading", "none",
        number_format="{:0>2}", is_abbreviated=True, has_roman_tax_class=True,
    ),
}  # fmt: skip
