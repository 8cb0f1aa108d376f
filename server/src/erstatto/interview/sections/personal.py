from erstatto.interview.catalog_model import Page, Section, create_field, require_option

IS_CHURCH_MEMBER = require_option("taxpayer.religion", "catholic", "protestant", "otherTaxing")

PERSONAL_SECTION = Section(
    id="personal",
    entries=[
        Page(
            id="maritalStatus",
            fields=[create_field("household.maritalStatus", "choice", blocking_options=["married", "widowed"])],
        ),
        Page(id="federalState", fields=[create_field("household.federalState", "choice")]),
        Page(id="religion", fields=[create_field("taxpayer.religion", "choice")]),
        Page(
            id="circumstances",
            fields=[
                create_field(
                    "household.circumstances", "multiChoice", blocking_options=["children", "movedAcrossBorder"]
                )
            ],
        ),
    ],
)
