"""Personal details that only the filing needs. They come last, after the user has seen the estimate."""

from erstatto.interview.catalog_model import Page, Section, create_field

IDENTITY_SECTION = Section(
    id="identity",
    entries=[
        Page(
            id="name",
            fields=[
                create_field("taxpayer.firstName", "text"),
                create_field("taxpayer.lastName", "text"),
                create_field("taxpayer.birthDate", "date"),
            ],
        ),
        Page(
            id="address",
            fields=[
                create_field("address.street", "text"),
                create_field("address.houseNumber", "text"),
                create_field("address.postalCode", "postalCode"),
                create_field("address.city", "text"),
            ],
        ),
        Page(id="taxId", fields=[create_field("taxpayer.taxId", "taxId")]),
        Page(id="iban", fields=[create_field("bankAccount.iban", "iban")]),
    ],
)
