"""Prints a statement as a PDF with a text layer, using only the PDF core fonts."""

from datetime import UTC, datetime

from fpdf import FPDF

from erstatto_dev.wage_statements.contents import TAX_CLASSES, StatementContent
from erstatto_dev.wage_statements.layouts import Layout
from erstatto_dev.wage_statements.wordings import get_labels

PAGE_TOP = 26
PAGE_BOTTOM = 284
AMOUNT_WIDTH = 27
CENT_WIDTH = 7
HEADING_WIDTH = 21
IDENTITY_WIDTH = 58
ADDRESS = ("Frau", "Erika Mustermann", "Heidestraße 17", "20095 Hamburg")
EMPLOYER_LABEL = "Anschrift und Steuernummer des Arbeitgebers:"


def format_amount(amount_cents: int, layout: Layout) -> str:
    euro, cent = divmod(abs(amount_cents), 100)
    euro_text = str(euro) if layout.amount_style == "ungrouped" else f"{euro:,}".replace(",", ".")
    return f"{'-' if amount_cents < 0 else ''}{euro_text},{cent:02}{' €' if layout.amount_style == 'euroSign' else ''}"


class StatementPrinter:
    def __init__(self, content: StatementContent, layout: Layout) -> None:
        self.content = content
        self.layout = layout
        self.line_height = layout.font_size * 0.42
        self.label_left = layout.table_left + layout.font_size * (1.4 if layout.sub_line_style == "repeated" else 0.8)
        self.amount_left = layout.table_right - AMOUNT_WIDTH
        self.top: float = PAGE_TOP
        self.row_count = 0
        self.pdf = FPDF()
        self.pdf.core_fonts_encoding = "windows-1252"
        self.pdf.set_creation_date(datetime(content.year + 1, 2, 14, tzinfo=UTC))
        self.pdf.set_fill_color(232)
        self.pdf.set_line_width(0.15)
        self.pdf.set_font(layout.font, size=layout.font_size)

    def print_lines(self, left: float, top: float, lines: list[str]) -> None:
        for index, line in enumerate(lines):
            self.pdf.text(left, top + (index + 0.78) * self.line_height, line)

    def print_right_aligned(self, right: float, top: float, text: str) -> None:
        self.print_lines(right - self.pdf.get_string_width(text), top, [text])

    def wrap_text(self, text: str, width: float) -> list[str]:
        lines: list[str] = []
        for word in text.split():
            if lines and self.pdf.get_string_width(f"{lines[-1]} {word}") <= width:
                lines[-1] += f" {word}"
            else:
                lines.append(word)
        return lines

    def print_title(self) -> None:
        with self.pdf.local_context(font_style="B", font_size_pt=12):
            self.pdf.text(18, 15, f"Ausdruck der elektronischen Lohnsteuerbescheinigung für {self.content.year}")
        self.pdf.text(18, 20, "Nachstehende Daten wurden maschinell an die Finanzverwaltung übertragen.")

    def print_identity(self) -> None:
        tax_class = self.content.tax_class
        fields = {
            "Datum:": f"14.02.{self.content.year + 1}",
            "Identifikationsnummer:": "86095742719",
            "Personalnummer:": "00417",
            "Geburtsdatum:": "01.02.1990",
            "Steuerklasse/Faktor": tax_class if self.layout.has_roman_tax_class else TAX_CLASSES.index(tax_class) + 1,
            "Zahl der Kinderfreibeträge": "1,0",
            "Steuerfreier Jahresbetrag": "1.200,00",
            "Kirchensteuermerkmale": "ev" if "6" in self.content.amounts_cents else "--",
        }
        employer = [EMPLOYER_LABEL, self.content.employer_name, "Hafenweg 4", "20457 Hamburg", "22/815/08154"]
        if self.layout.identity_position == "top":
            self.print_lines(self.layout.table_left, PAGE_TOP, [*ADDRESS, "", *employer])
            self.print_lines(112, PAGE_TOP, list(fields))
            self.print_lines(165, PAGE_TOP, [str(value) for value in fields.values()])
            self.top += 11.5 * self.line_height
            return
        left = 18 if self.layout.identity_position == "left" else self.layout.table_right + 7
        self.print_lines(left, 50, list(ADDRESS))
        for index, (label, value) in enumerate(fields.items()):
            top = 95 + 13.3 * index
            self.print_lines(left, top, [label])
            self.print_lines(left + 3, top + 1.5 * self.line_height, [str(value)])
            if self.layout.decoration == "grid":
                self.pdf.rect(left - 1, top - 1, IDENTITY_WIDTH, 9.5)
        self.print_lines(left, 215, employer)

    def print_decoration(self, height: float, rule_left: float) -> None:
        layout, bottom = self.layout, self.top + height
        if layout.decoration == "stripes" and self.row_count % 2:
            self.pdf.rect(layout.table_left - 1, self.top, layout.table_right - layout.table_left + 1, height, "F")
        if layout.decoration in ("grid", "rules"):
            self.pdf.line(rule_left, self.top, layout.table_right, self.top)
        if layout.decoration == "grid":
            for x in (layout.table_left - 1, self.amount_left, layout.table_right):
                self.pdf.line(x, self.top, x, bottom)

    def print_value(self, top: float, height: float, value: int | str) -> None:
        right = self.layout.table_right - 1.5
        text = value if isinstance(value, str) else format_amount(value, self.layout)
        with self.pdf.local_context(font_style="B" if self.layout.has_bold_amounts else ""):
            if self.layout.amount_style != "columns" or "-" in text[1:]:
                self.print_right_aligned(right, top, text)
                return
            euro_text, _, cent_text = text.partition(",")
            self.print_right_aligned(right - CENT_WIDTH + 0.5, top, euro_text)
            self.print_right_aligned(right, top, cent_text)
        if self.layout.decoration == "grid":
            x = self.layout.table_right - CENT_WIDTH
            self.pdf.line(x, self.top, x, self.top + height)

    def print_row(self, number: str, label: str, value: int | str, indent: float = 0) -> None:
        layout, left = self.layout, self.label_left + indent
        lines = self.wrap_text(label, self.amount_left - left - 2) or [""]
        height = len(lines) * self.line_height + layout.row_padding
        if self.top + height > PAGE_BOTTOM:
            self.pdf.add_page()
            self.print_title()
            self.top = PAGE_TOP
        self.print_decoration(height, left - 1 if indent and not label.startswith("a)") else layout.table_left - 1)
        if layout.decoration == "leaders":
            free_width = self.amount_left - left - self.pdf.get_string_width(lines[-1])
            lines[-1] += " " + "." * int(free_width / self.pdf.get_string_width("."))
        text_top, wrap_height = self.top + layout.row_padding / 2, (len(lines) - 1) * self.line_height
        self.print_lines(layout.table_left, text_top + layout.number_alignment * wrap_height, [number])
        self.print_lines(left, text_top, lines)
        self.print_value(text_top + layout.amount_alignment * wrap_height, height, value)
        self.top += height
        self.row_count += 1

    def print_form_line(self, key: str, label: str, value: int | str) -> None:
        digits = key.rstrip("abc")
        letter, number = key.removeprefix(digits), self.layout.number_format.format(digits)
        heading, _, sub_label = label.rpartition("|")
        joined_heading = heading.replace("- ", "").replace("/ ", "/")
        if not heading:
            self.print_row(self.layout.number_format.format(key), label, value)
        elif self.layout.sub_line_style == "repeated":
            self.print_row(f"{number}{letter})", f"{joined_heading} {sub_label}", value)
        elif self.layout.sub_line_style == "heading":
            if letter == "a":
                self.print_row(number, joined_heading, "")
            self.print_row("", f"{letter}) {sub_label}", value, indent=2)
        else:
            if letter == "a":
                heading_lines = self.wrap_text(heading, HEADING_WIDTH - 1)
                self.print_lines(self.label_left, self.top + self.layout.row_padding / 2, heading_lines)
            self.print_row(number if letter == "a" else "", f"{letter}) {sub_label}", value, indent=HEADING_WIDTH)

    def print_table(self) -> None:
        amounts_cents = self.content.amounts_cents
        values: dict[str, int | str] = {"1": "01.01.-31.12.", "4": "---", "5": "---", "6": "---", **amounts_cents}
        if "25" not in amounts_cents and self.content.year < 2026:
            values["28"] = 1_900_00
        if "15" in amounts_cents:
            values["15a"] = amounts_cents["15"] // 2
        for key, label in get_labels(self.content.year, self.layout.is_abbreviated).items():
            if key == "3" and self.layout.amount_style == "columns":
                self.print_row("", "", "EUR,Ct")
            if key in values or not self.layout.omits_empty_lines:
                self.print_form_line(key, label, values.get(key, self.layout.empty_text))
        self.print_row("", "Arbeitnehmerbeitrag zur Zusatzversorgung", 312_48)
        self.print_row("", "Anzahl der Arbeitstage", "218")
        self.print_row("", "Finanzamt, an das die Lohnsteuer abgeführt wurde: Hamburg-Mitte (2248)", "")


def print_statement(content: StatementContent, layout: Layout) -> bytes:
    printer = StatementPrinter(content, layout)
    printer.pdf.add_page()
    printer.print_title()
    printer.print_identity()
    printer.print_table()
    return bytes(printer.pdf.output())
