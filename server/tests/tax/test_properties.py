"""Properties of whole returns, on documents that are generated from the JSON schema of the answers."""

from datetime import date

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from erstatto.tax.answers import Answers
from erstatto.tax.year_table import YEAR_TABLE
from tests.factories import calculate_document, create_items

SCHEMA = Answers.model_json_schema()
MAX_GENERATED_CENTS = 120_000_00
# The bookkeeping reads or derives these, and the engine gets only a business's two totals.
BOOKKEEPING_NAMES = {"assets", "statement", "vatSummary"}


def generate_value(schema, random):
    """Return a value that is valid for schema, or None for text, which no total depends on."""
    schema = schema.get("anyOf", [schema])[0]
    if "$ref" in schema:
        properties = SCHEMA["$defs"][schema["$ref"].rpartition("/")[2]]["properties"]
        names = [name for name in properties if name not in BOOKKEEPING_NAMES and random.random() < 0.7]
        return {name: generate_value(properties[name], random) for name in names}
    if "patternProperties" in schema:
        item_schema = next(iter(schema["patternProperties"].values()))
        return create_items(*(generate_value(item_schema, random) for _ in range(random.randint(0, 3))))
    if "enum" in schema:
        return random.choice(schema["enum"])
    if schema.get("format") == "date":
        year = random.choice([1950, 1960, 2000, 2005, 2007, 2011, 2022, 2024, 2025])
        return date(year, random.randint(1, 12), random.choice([1, 28])).isoformat()
    if schema["type"] == "array":
        return [generate_value(schema["items"], random)]
    if schema["type"] == "boolean":
        return random.random() < 0.5
    if schema["type"] == "integer":
        maximum = min(schema["maximum"], random.choice([500_00, 5_000_00, MAX_GENERATED_CENTS]))
        return random.randint(max(schema["minimum"], -maximum), maximum)
    return None


def generate_document(random):
    document = {name: generate_value(schema, random) for name, schema in SCHEMA["properties"].items()}
    if random.random() < 0.5:
        document["household"]["maritalStatus"] = "married"
    return document


def reverse_items(value):
    if not isinstance(value, dict):
        return value
    return {key: reverse_items(child) for key, child in reversed(value.items())}


def calculate_totals(document, year):
    return calculate_document(document, year).model_dump(exclude={"lines"})


DOCUMENTS = st.randoms(use_true_random=True).map(generate_document)
YEARS = st.sampled_from(list(YEAR_TABLE))
SETTINGS = settings(derandomize=True, deadline=None, max_examples=150, suppress_health_check=[HealthCheck.too_slow])


@SETTINGS
@given(DOCUMENTS, YEARS)
def test_order_of_items_changes_no_total(document, year):
    assert calculate_totals(reverse_items(document), year) == calculate_totals(document, year)


@SETTINGS
@given(DOCUMENTS, YEARS)
def test_taxes_and_loss_balances_are_never_negative(document, year):
    estimate = calculate_document(document, year)
    balances_cents = [cents for losses in estimate.remaining_losses.values() for cents in dict(losses).values()]
    assert min(estimate.income_tax_cents, estimate.soli_cents, estimate.church_tax_cents, *balances_cents) >= 0


@SETTINGS
@given(DOCUMENTS, YEARS)
def test_taxable_income_is_whole_euros(document, year):
    assert calculate_document(document, year).taxable_income_cents % 100 == 0
