import re
from pathlib import Path

from erstatto.settings import GatewaySettings, Settings

EXAMPLE_PATH = Path(__file__).parents[2] / ".env.example"
FIELDS = Settings.model_fields | GatewaySettings.model_fields


def list_field_names(line_prefix):
    names = re.findall(rf"^{line_prefix}([A-Z_]+)=", EXAMPLE_PATH.read_text(encoding="utf-8"), re.MULTILINE)
    return {name.lower() for name in names}


def test_example_sets_every_required_variable():
    assert list_field_names("") == {name for name, field in FIELDS.items() if field.is_required()}


def test_example_lists_every_optional_variable_as_comment():
    assert list_field_names("# ") == {name for name, field in FIELDS.items() if not field.is_required()}
