"""Prints, as one JSON object, everything that the app's generated modules are made from."""

import json
from typing import Any

from pydantic.json_schema import models_json_schema

from erstatto.app import create_app
from erstatto.bookkeeping import timing
from erstatto.bookkeeping.bank_files.texts import MAX_COUNTERPARTY_LENGTH, MAX_PURPOSE_LENGTH
from erstatto.bookkeeping.categories import CATEGORIES
from erstatto.interview.catalog import CATALOG
from erstatto.interview.catalog_model import Catalog, Field
from erstatto.interview.sections.assets import ASSET_FIELDS
from erstatto.models.transactions import MAX_GIFT_RECIPIENT_COUNT
from erstatto.routes.openapi import create_specification
from erstatto.schemas import letters
from erstatto.schemas.accounts import CODE_LENGTH, SignupRequest
from erstatto.schemas.advisor_notes import MAX_NOTE_LENGTH
from erstatto.schemas.messages import MAX_MESSAGE_LENGTH
from erstatto.schemas.support_console import MAX_REASON_LENGTH
from erstatto.schemas.transactions import MAX_PAGE_SIZE, MAX_SEARCH_LENGTH
from erstatto.services.profiles import PROFILE_ANSWER_PATHS
from erstatto.services.verification_codes import CODE_LIFETIME_MINUTES
from erstatto.tax import statutory_values, year_table
from erstatto.tax.answers.value_types import MAX_AMOUNT_CENTS, MAX_ITEM_COUNT
from erstatto_dev.fake_gateways import FakeFilingGateway, FakePaymentGateway
from erstatto_dev.settings import create_dev_settings


def create_data_specification() -> dict[str, Any]:
    """Wrap the schemas of the catalog and the year table as OpenAPI, the input format of openapi-typescript."""
    _, schema = models_json_schema(
        [(Catalog, "serialization"), (year_table.YearParameters, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    return {"openapi": "3.1.0", "info": {"title": "Data", "version": "1"}, "components": {"schemas": schema["$defs"]}}


def print_definitions() -> None:
    app = create_app(create_dev_settings("sqlite://"), FakePaymentGateway(), FakeFilingGateway())
    password_schema = SignupRequest.model_json_schema()["properties"]["password"]
    definitions = {
        "apiSpecification": create_specification(app),
        "dataSpecification": create_data_specification(),
        "catalog": CATALOG.model_dump(),
        "fieldDefaults": Field(path="", kind="text").model_dump(exclude={"path", "kind"}),
        "assetFields": [field.model_dump() for field in ASSET_FIELDS],
        "yearTable": {year: parameters.model_dump() for year, parameters in year_table.YEAR_TABLE.items()},
        "statutoryValues": {name: value for name, value in vars(statutory_values).items() if name.isupper()},
        "categories": {category: definition.model_dump() for category, definition in CATEGORIES.items()},
        "transactionLimits": {
            "counterpartyLength": MAX_COUNTERPARTY_LENGTH,
            "purposeLength": MAX_PURPOSE_LENGTH,
            "giftRecipientCount": MAX_GIFT_RECIPIENT_COUNT,
            "searchLength": MAX_SEARCH_LENGTH,
            "pageSize": MAX_PAGE_SIZE,
        },
        "letterLimits": {
            "textLength": letters.MAX_LETTER_TEXT_LENGTH,
            "addressLineCount": letters.MAX_ADDRESS_LINE_COUNT,
            "addressLineLength": letters.MAX_ADDRESS_LINE_LENGTH,
            "taxNumberLength": letters.MAX_TAX_NUMBER_LENGTH,
        },
        "tenDayRule": {"firstDecemberDay": timing.FIRST_DECEMBER_DAY, "lastJanuaryDay": timing.LAST_JANUARY_DAY},
        "maxAmountCents": MAX_AMOUNT_CENTS,
        "maxNoteLength": MAX_NOTE_LENGTH,
        "maxReasonLength": MAX_REASON_LENGTH,
        "maxItemCount": MAX_ITEM_COUNT,
        "maxMessageLength": MAX_MESSAGE_LENGTH,
        "codeLength": CODE_LENGTH,
        "codeLifetimeMinutes": CODE_LIFETIME_MINUTES,
        "profileAnswerPaths": list(PROFILE_ANSWER_PATHS.values()),
        "minPasswordLength": password_schema["minLength"],
        "maxPasswordLength": password_schema["maxLength"],
    }
    print(json.dumps(definitions))


if __name__ == "__main__":
    print_definitions()
