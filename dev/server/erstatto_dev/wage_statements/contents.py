"""Invented contents of wage statements, for the kinds of employee whose figures differ in structure."""

from dataclasses import dataclass
from random import Random

from erstatto.tax.tariff import calculate_basic_tax_euro
from erstatto.tax.year_table import YEAR_TABLE
from erstatto.wage_statement.models import TaxClass

PROFILES = ("employee", "civilServant", "midiJob", "partYear", "severance", "voluntary", "private", "professional")
TAX_CLASSES: tuple[TaxClass, ...] = ("I", "II", "III", "IV", "V", "VI")
EMPLOYER_NAMES = (
    "Nordlicht GmbH",
    "Musterwerke Süd GmbH & Co. KG",
    "Beispiel Logistik AG",
    "Stadtverwaltung Musterstadt",
    "Bäckerei am Markt e.K.",
    "Klinikum Beispieltal gGmbH",
)
WAGE_RANGES_EURO = {
    "midiJob": (7_500, 22_000),
    "partYear": (900, 20_000),
    "voluntary": (78_000, 160_000),
    "private": (80_000, 240_000),
}


@dataclass(frozen=True)
class StatementContent:
    """amounts_cents holds the filled lines only."""

    year: int
    employer_name: str
    tax_class: TaxClass
    amounts_cents: dict[str, int]


def create_contributions(profile: str, wage_cents: int, year: int, random: Random) -> dict[str, float]:
    if profile == "civilServant":
        return {}
    rates = YEAR_TABLE[year].contribution_rates
    employee_share = random.uniform(0.3, 0.95) if profile == "midiJob" else 1
    pension_base = min(wage_cents, rates.pension_ceiling_cents)
    health = min(wage_cents, rates.health_ceiling_cents) * random.uniform(0.078, 0.092) * employee_share
    care = min(wage_cents, rates.health_ceiling_cents) * random.uniform(0.012, 0.024) * employee_share
    scheme = "b" if profile == "professional" else "a"
    amounts = {
        f"22{scheme}": pension_base * 0.093 * (1.1 if profile == "midiJob" else 1),
        f"23{scheme}": pension_base * 0.093 * employee_share,
        "27": pension_base * 0.013 * employee_share,
    }
    if profile == "voluntary":
        return amounts | {"24a": health, "24c": 0.8 * care, "25": 2 * health, "26": 1.8 * care}
    if profile == "private":
        return amounts | {"24b": 0.8 * health, "24c": 0.4 * care}
    return amounts | {"25": health, "26": care}


def create_random_content(year: int, profile: str, random: Random) -> StatementContent:
    parameters = YEAR_TABLE[year]
    wage_cents = round(100 * random.uniform(*WAGE_RANGES_EURO.get(profile, (24_000, 75_000))))
    tax_cents = 100 * calculate_basic_tax_euro(wage_cents * 8 // 1000, parameters.tariff) * random.uniform(0.9, 1.1)
    church_rate = random.choice((0, 0.08, 0.09))
    amounts = {"3": wage_cents, "4": tax_cents, "6": church_rate * tax_cents}
    amounts["5"] = min(0.055 * tax_cents, max(0, 0.119 * (tax_cents - parameters.soli_threshold_cents)))
    amounts |= create_contributions(profile, wage_cents, year, random)
    if random.random() < 0.15:
        amounts["6"] = amounts["7"] = amounts["6"] / 2
    for key in ("15", "16a", "16b", "17", "18", "20", "21"):
        if random.random() < 0.15:
            amounts[key] = random.uniform(8_00, 2_500_00)
    if profile == "severance":
        amounts["10"] = severance_cents = random.uniform(3_000_00, 60_000_00)
        if parameters.is_severance_in_gross_wage_line:
            amounts["3"] += severance_cents
            amounts["4"] += 0.38 * severance_cents
        else:
            amounts["11"] = 0.3 * severance_cents
            amounts["13"] = church_rate * amounts["11"]
            amounts["19"] = random.choice((0, 0.05 * wage_cents))
    amounts_cents = {key: round(amount) for key, amount in amounts.items() if round(amount) > 0}
    return StatementContent(year, random.choice(EMPLOYER_NAMES), random.choice(TAX_CLASSES), amounts_cents)
