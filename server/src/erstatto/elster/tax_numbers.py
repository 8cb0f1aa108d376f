"""The Steuernummer. stdnum knows each state's printed format; the check digits follow ELSTER's specification.

The 13-digit form is the office number, a 0, the district, a serial number and the check digit.
"""

from stdnum.de import stnr
from stdnum.exceptions import ValidationError

from erstatto.tax.answers.household import FederalState

STATE_NAMES: dict[FederalState, str] = {
    "BW": "Baden-Württemberg",
    "BY": "Bayern",
    "BE": "Berlin",
    "BB": "Brandenburg",
    "HB": "Bremen",
    "HH": "Hamburg",
    "HE": "Hessen",
    "MV": "Mecklenburg-Vorpommern",
    "NI": "Niedersachsen",
    "NW": "Nordrhein-Westfalen",
    "RP": "Rheinland-Pfalz",
    "SL": "Saarland",
    "SN": "Sachsen",
    "ST": "Sachsen-Anhalt",
    "SH": "Schleswig-Holstein",
    "TH": "Thüringen",
}
STATES_BY_NAME = {name: state for state, name in STATE_NAMES.items()}

Weights = tuple[int, ...]
STANDARD_WEIGHTS = (0, 5, 4, 3, 0, 2, 7, 6, 5, 4, 3, 2)
CITY_STATE_WEIGHTS = (0, 0, 4, 3, 0, 2, 7, 6, 5, 4, 3, 2)
LOWER_SAXONY_WEIGHTS = (0, 0, 2, 9, 0, 8, 7, 6, 5, 4, 3, 2)
BERLIN_WEIGHTS = (0, 0, 0, 0, 0, 7, 6, 5, 8, 4, 3, 2)
WESTPHALIA_WEIGHTS = (0, 3, 2, 1, 0, 7, 6, 5, 4, 3, 2, 1)
PALATINATE_WEIGHTS = (0, 0, 1, 2, 0, 1, 2, 1, 2, 1, 2, 1)

# The Berlin districts that use LOWER_SAXONY_WEIGHTS, by office number.
DEFAULT_BERLIN_DISTRICTS = (range(201, 694),)
BERLIN_DISTRICTS: dict[int, tuple[range, ...]] = {
    **dict.fromkeys((1115, 1118, *range(1131, 1139)), (range(1000),)),
    **dict.fromkeys((1127, 1129, 1130), ()),
    1116: (range(1, 30), range(201, 694), range(875, 900)),
    1119: (range(201, 640), range(680, 685)),
}
RESERVED_DISTRICTS = (0, 998, 999)
STATES_WITH_DISTRICTS_FROM_100 = ("BY", "BB", "MV", "SL", "SN", "ST", "TH")


def get_district(number: str, state: FederalState) -> int:
    return int(number[5:9] if state == "NW" else number[5:8])


def multiply_digits(number: str, weights: Weights) -> list[int]:
    return [int(digit) * weight for digit, weight in zip(number[:12], weights, strict=True)]


def calculate_digital_root(value: int) -> int:
    return (value - 1) % 9 + 1 if value else 0


def select_weights(number: str, state: FederalState) -> Weights:
    if state == "BE":
        ranges = BERLIN_DISTRICTS.get(int(number[:4]), DEFAULT_BERLIN_DISTRICTS)
        is_listed = any(get_district(number, state) in districts for districts in ranges)
        return LOWER_SAXONY_WEIGHTS if is_listed else BERLIN_WEIGHTS
    if state in ("HB", "HH"):
        return CITY_STATE_WEIGHTS
    return LOWER_SAXONY_WEIGHTS if state == "NI" else STANDARD_WEIGHTS


def calculate_power_check_digit(digits: str) -> int:
    """The 2er-Verfahren over the nine digits of the office's last two, the district and the serial number."""
    products = [(int(digit) + exponent) % 10 * 2**exponent for exponent, digit in enumerate(reversed(digits), start=1)]
    return -sum(map(calculate_digital_root, products)) % 10


def calculate_check_digit(number: str, state: FederalState) -> int:
    """Return 10 for a serial number that is never issued."""
    if state in ("BW", "HE", "SH"):
        return calculate_power_check_digit(number[2:4] + number[5:12])
    if state == "RP":
        return -sum(map(calculate_digital_root, multiply_digits(number, PALATINATE_WEIGHTS))) % 10
    if state == "NW":
        return sum(multiply_digits(number, WESTPHALIA_WEIGHTS)) % 11
    return -sum(multiply_digits(number, select_weights(number, state))) % 11


def has_valid_digits(number: str, state: FederalState) -> bool:
    district = get_district(number, state)
    if district in RESERVED_DISTRICTS or (district < 100 and state in STATES_WITH_DISTRICTS_FROM_100):
        return False
    return calculate_check_digit(number, state) == int(number[12])


def parse_tax_number(text: str, state: FederalState) -> str | None:
    """Return the 13-digit form, or None if text is invalid.

    A printed number is read as one of state. A 13-digit one names its own state.
    """
    number = stnr.compact(text)
    try:
        if len(number) != 13:
            # Hessen prints a leading 0, which people leave out.
            number = stnr.to_country_number(number.zfill(11) if state == "HE" else number, STATE_NAMES[state])
        number = stnr.validate(number)
    except ValidationError:
        return None
    return number if has_valid_digits(number, STATES_BY_NAME[stnr.guess_regions(number)[0]]) else None


def format_tax_number(number: str) -> str:
    """Return the printed form of a 13-digit number, such as 133/8150/8159."""
    return stnr.format(stnr.to_regional_number(number), stnr.guess_regions(number)[0])
