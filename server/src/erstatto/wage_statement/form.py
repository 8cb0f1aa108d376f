"""The lines of the official form (§ 41b (1) EStG), in its order, with the wordings of all supported years."""

from dataclasses import dataclass

from erstatto.tax.year_table import YEAR_TABLE, YearParameters


@dataclass(frozen=True)
class FormLine:
    """A label has the keywords if it contains one of the "|"-separated alternatives of each."""

    key: str
    keywords: tuple[str, ...]
    wordings: tuple[str, ...]

    @property
    def number(self) -> str:
        return self.key.rstrip("abc")

    @property
    def letter(self) -> str:
        return self.key.removeprefix(self.number)


WAGE_TAX = "lohnsteuer|lst"
SOLI = "solidarität|solizuschlag|soli|solz"
CHURCH_TAX = "kirchenst|kist"
SPOUSE = "ehegatte|partner"
PENSION = "renten|rentenv|rv"
PROFESSIONAL_PENSION = "berufsst|versorgungs|bv"
HEALTH = "kranken|kv|gkv"
CARE = "pflege|pv"
TAX_OFFICE_KEY = "taxOffice"

# fmt: off
FORM_LINES = (
    FormLine("1", ("bescheinigungszeitraum|dienstverhältnis",), (
        "Bescheinigungszeitraum vom bis", "Dauer des Dienstverhältnisses")),
    FormLine("2", ("anspruch|großbuchstabe",), (
        "Zeiträume ohne Anspruch auf Arbeitslohn Anzahl U Großbuchstaben S M F FR",)),
    FormLine("3", ("brutto",), (
        "Bruttoarbeitslohn einschließlich Sachbezüge ohne und", "Bruttolohn inkl. Sachbezüge")),
    FormLine("4", (WAGE_TAX,), ("Einbehaltene Lohnsteuer von", "Lohnsteuer LSt")),
    FormLine("5", (SOLI,), ("Einbehaltener Solidaritätszuschlag von", "Solidaritätszuschlag Solizuschlag SolZ")),
    FormLine("6", (CHURCH_TAX,), ("Einbehaltene Kirchensteuer des Arbeitnehmers von", "Kirchensteuer KiSt AN")),
    FormLine("7", (CHURCH_TAX, SPOUSE), (
        "Einbehaltene Kirchensteuer des Ehegatten/Lebenspartners von (nur bei Konfessionsverschiedenheit)",
        "Kirchensteuer KiSt Ehepartner")),
    FormLine("8", ("versorgungsbez",), ("In enthaltene Versorgungsbezüge",)),
    FormLine("9", ("versorgungsbez", "mehrere|mehrj|ermäßigt"), (
        "Ermäßigt besteuerte Versorgungsbezüge für mehrere Kalenderjahre",
        "Versorgungsbezüge für mehrere Jahre (in enthalten)")),
    FormLine("10", ("arbeitslohn|entschädigung|abfindung",), (
        "Ermäßigt besteuerter Arbeitslohn für mehrere Kalenderjahre (ohne) und ermäßigt besteuerte Entschädigungen",
        "Arbeitslohn für mehrere Kalenderjahre, Entschädigungen, z. B. Abfindungen (in enthalten, ohne)")),
    FormLine("11", (WAGE_TAX,), ("Einbehaltene Lohnsteuer von und", "Lohnsteuer LSt", "unbesetzt")),
    FormLine("12", (SOLI,), (
        "Einbehaltener Solidaritätszuschlag von und", "Solidaritätszuschlag Solizuschlag SolZ", "unbesetzt")),
    FormLine("13", (CHURCH_TAX,), (
        "Einbehaltene Kirchensteuer des Arbeitnehmers von und", "Kirchensteuer KiSt AN", "unbesetzt")),
    FormLine("14", (CHURCH_TAX, SPOUSE), (
        "Einbehaltene Kirchensteuer des Ehegatten/Lebenspartners von und (nur bei Konfessionsverschiedenheit)",
        "Kirchensteuer KiSt Ehepartner", "unbesetzt")),
    FormLine("15", ("progression|kurzarbeit|mutterschaft|lohnersatz|kug",), (
        "(Saison-)Kurzarbeitergeld, Zuschuss zum Mutterschaftsgeld, Verdienstausfallentschädigung "
        "(Infektionsschutzgesetz), Aufstockungsbetrag und Altersteilzeitzuschlag, Qualifizierungsgeld",
        "Leistungen, die dem Progressionsvorbehalt unterliegen (z. B. Lohnersatzleistungen)")),
    FormLine("15a", ("kurzarbeit|kug", "enthalten|davon"), ("(Saison-)Kurzarbeitergeld in enthalten",)),
    FormLine("16a", ("doppelbest|dba",), ("Steuerfreier Arbeitslohn nach Doppelbesteuerungsabkommen (DBA)",)),
    FormLine("16b", ("ausland|ate",), ("Steuerfreier Arbeitslohn nach Auslandstätigkeitserlass (ATE)",)),
    FormLine("17", ("steuerfrei|stfr", "entfernung|fahrten"), (
        "Steuerfreie Arbeitgeberleistungen, die auf die Entfernungspauschale anzurechnen sind",
        "Steuerfreie AG-Leistungen für Fahrten zwischen Wohnung und erster Tätigkeitsstätte")),
    FormLine("18", ("pauschal|pausch", "besteuert|versteuert|fahrten"), (
        "Pauschal mit besteuerte Arbeitgeberleistungen für Fahrten zwischen Wohnung und erster Tätigkeitsstätte",
        "Pauschalbesteuerte AG-Leistungen Arbeitsstätte")),
    FormLine("19", ("entschädigung|entsch",), (
        "Steuerpflichtige Entschädigungen und Arbeitslohn für mehrere Kalenderjahre, die nicht ermäßigt besteuert "
        "wurden - in enthalten", "unbesetzt")),
    FormLine("20", ("verpflegung|auswärts",), ("Steuerfreie Verpflegungszuschüsse bei Auswärtstätigkeit",)),
    FormLine("21", ("haushalt|doppelter",), ("Steuerfreie Arbeitgeberleistungen bei doppelter Haushaltsführung AG",)),
    FormLine("22a", (PENSION,), (
        "Arbeitgeberanteil/-zuschuss zur gesetzlichen Rentenversicherung", "AG-Anteil RV")),
    FormLine("22b", (PROFESSIONAL_PENSION,), (
        "Arbeitgeberanteil/-zuschuss an berufsständische Versorgungseinrichtungen", "AG-Anteil Versorgungswerk")),
    FormLine("23a", (PENSION,), ("Arbeitnehmeranteil zur gesetzlichen Rentenversicherung", "AN-Anteil RV")),
    FormLine("23b", (PROFESSIONAL_PENSION,), (
        "Arbeitnehmeranteil an berufsständische Versorgungseinrichtungen", "AN-Anteil Versorgungswerk")),
    FormLine("24a", (HEALTH, "gesetzl|ges|gkv"), (
        "Steuerfreie Arbeitgeberzuschüsse zur gesetzlichen Krankenversicherung", "AG-Zuschuss KV")),
    FormLine("24b", ("privat|priv|pkv",), (
        "Steuerfreie Arbeitgeberzuschüsse zur privaten Krankenversicherung", "AG-Zuschuss KV PKV")),
    FormLine("24c", (CARE,), (
        "Steuerfreie Arbeitgeberzuschüsse zur gesetzlichen Pflegeversicherung", "AG-Zuschuss PV")),
    FormLine("25", (HEALTH,), ("Arbeitnehmerbeiträge zur gesetzlichen Krankenversicherung", "AN-Beitrag KV")),
    FormLine("26", (CARE,), ("Arbeitnehmerbeiträge zur sozialen Pflegeversicherung", "AN-Beitrag PV")),
    FormLine("27", ("arbeitslosen|av|alv",), (
        "Arbeitnehmerbeiträge zur gesetzlichen Arbeitslosenversicherung", "AN-Beitrag AV")),
    FormLine("28", ("privat|priv|mindestvorsorge|pkv",), (
        "Beiträge zur privaten Kranken- und Pflege-Pflichtversicherung oder Mindestvorsorgepauschale KV PV",
        "unbesetzt")),
    FormLine("29", ("bemessung",), ("Bemessungsgrundlage für den Versorgungsfreibetrag zu",)),
    FormLine("30", ("versorgungsbeginn",), ("Maßgebendes Kalenderjahr des Versorgungsbeginns zu und/oder",)),
    FormLine("31", ("unterjährig|monat",), (
        "Zu bei unterjähriger Zahlung: Erster und letzter Monat, für den Versorgungsbezüge gezahlt wurden",)),
    FormLine("32", ("sterbegeld",), (
        "Sterbegeld; Kapitalauszahlungen/Abfindungen und Nachzahlungen von Versorgungsbezügen - in und enthalten",)),
    FormLine("33", ("kindergeld",), ("Ausgezahltes Kindergeld", "unbesetzt")),
    FormLine("34", ("türkei",), ("Freibetrag DBA Türkei",)),
    FormLine(TAX_OFFICE_KEY, ("finanzamt",), (
        "Finanzamt, an das die Lohnsteuer abgeführt wurde (Name und vierstellige Nr.)",)),
)

AMOUNT_KEYS = (
    "3", "4", "5", "6", "7", "8", "9", "10", "11", "12", "13", "14", "15", "16a", "16b", "17", "18", "19", "20", "21",
    "22a", "22b", "23a", "23b", "24a", "24b", "24c", "25", "26", "27",
)
# fmt: on

INDEX_BY_KEY = {line.key: index for index, line in enumerate(FORM_LINES)}
REDUCED_RATE_KEYS = ("11", "12", "13", "14", "19")

# Unnumbered lines that employers may add, and identity data that carries an amount.
ADDITIONAL_LINE_KEYWORD = (
    "arbeitstage|fahrtkostenersatz|winterbesch|zusatzversorgung|kammer|sammelbeförderung|nachrichtlich|"
    "jahresbetrag|hinzurechnung|kinderfreib|vbl|zvk"
)


def get_nearest_year_parameters(year: int | None) -> YearParameters:
    """A statement of an unsupported or unknown year is still read, so that the caller can name its year."""
    return YEAR_TABLE[max(YEAR_TABLE) if year is None else min(YEAR_TABLE, key=lambda known: abs(known - year))]


def list_amount_keys(year: int | None) -> list[str]:
    """Lines 11 to 14 and 19 ended with the reduced rate in payroll. An unknown year has all lines."""
    has_reduced_rate = year is None or not get_nearest_year_parameters(year).is_severance_in_gross_wage_line
    return [key for key in AMOUNT_KEYS if has_reduced_rate or key not in REDUCED_RATE_KEYS]
