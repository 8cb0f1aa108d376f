"""The captions and length limits of the fields, from one file per form in fields/."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Self

from pydantic import BaseModel, model_validator


class Caption(BaseModel, extra="forbid"):
    de: str
    en: str


class FieldDefinition(Caption):
    max_length: int | None = None
    # The captions of an enumeration's codes.
    options: dict[str, Caption] = {}
    # The identifier of a field of the same form whose options this one shares.
    options_source: str | None = None


class FormDefinition(BaseModel, extra="forbid"):
    title: Caption
    # Headings, by the path of their block below the form.
    headings: dict[str, Caption] = {}
    fields: dict[str, FieldDefinition]

    @model_validator(mode="after")
    def copy_shared_options(self) -> Self:
        for field in self.fields.values():
            if field.options_source:
                field.options = self.fields[field.options_source].options
        return self


@cache
def load_forms() -> dict[str, FormDefinition]:
    """Return the definitions by the name of the form's element."""
    return {
        file.name.removesuffix(".toml"): FormDefinition.model_validate(tomllib.loads(file.read_text("utf-8")))
        for file in files("erstatto.elster").joinpath("fields").iterdir()
    }


@cache
def load_fields() -> dict[str, FieldDefinition]:
    return {identifier: field for form in load_forms().values() for identifier, field in form.fields.items()}
