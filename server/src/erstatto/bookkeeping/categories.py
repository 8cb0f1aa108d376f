"""What a transaction can be sorted into. Each revenue and expense category is one line of Anlage EÜR."""

from typing import Literal

from erstatto.tax.answers.business import TotalCategory
from erstatto.tax.camel_model import CamelModel

Category = Literal[
    "sales",
    "otherRevenue",
    "assetSale",
    "vatRefund",
    TotalCategory,
    "assetPurchase",
    "otherExpense",
    "vatPayment",
    "neutral",
    "private",
]
CategoryKind = Literal["revenue", "expense", "neither"]

# standard and reduced: the amount includes 19 % or 7 %. none: it includes no German VAT, so a sale is exempt.
# euBusiness and nonEuBusiness: a service to a business abroad, which is not taxable in Germany (§ 3a (2) UStG),
# or from one, on which the recipient owes the VAT (§ 13b UStG).
VatTreatment = Literal["standard", "reduced", "none", "euBusiness", "nonEuBusiness"]


class CategoryDefinition(CamelModel):
    kind: CategoryKind
    # The treatments that a transaction of the category may have. The first is the usual one.
    vat_treatments: list[VatTreatment]


NO_VAT: list[VatTreatment] = ["none"]
DOMESTIC: list[VatTreatment] = ["standard", "reduced", "none"]
USUALLY_STANDARD: list[VatTreatment] = [*DOMESTIC, "euBusiness", "nonEuBusiness"]
USUALLY_NONE: list[VatTreatment] = ["none", "standard", "reduced", "euBusiness", "nonEuBusiness"]
USUALLY_REDUCED: list[VatTreatment] = ["reduced", "standard", "none"]

CATEGORIES: dict[Category, CategoryDefinition] = {
    "sales": CategoryDefinition(kind="revenue", vat_treatments=USUALLY_STANDARD),
    "otherRevenue": CategoryDefinition(kind="revenue", vat_treatments=NO_VAT),
    "assetSale": CategoryDefinition(kind="revenue", vat_treatments=DOMESTIC),
    "vatRefund": CategoryDefinition(kind="revenue", vat_treatments=NO_VAT),
    "goods": CategoryDefinition(kind="expense", vat_treatments=DOMESTIC),
    "subcontractors": CategoryDefinition(kind="expense", vat_treatments=USUALLY_STANDARD),
    "wages": CategoryDefinition(kind="expense", vat_treatments=NO_VAT),
    "rent": CategoryDefinition(kind="expense", vat_treatments=DOMESTIC),
    "phone": CategoryDefinition(kind="expense", vat_treatments=USUALLY_STANDARD),
    "software": CategoryDefinition(kind="expense", vat_treatments=USUALLY_STANDARD),
    "supplies": CategoryDefinition(kind="expense", vat_treatments=DOMESTIC),
    "lowValueAssets": CategoryDefinition(kind="expense", vat_treatments=DOMESTIC),
    "transport": CategoryDefinition(kind="expense", vat_treatments=USUALLY_REDUCED),
    "accommodation": CategoryDefinition(kind="expense", vat_treatments=USUALLY_REDUCED),
    "meals": CategoryDefinition(kind="expense", vat_treatments=DOMESTIC),
    "gifts": CategoryDefinition(kind="expense", vat_treatments=DOMESTIC),
    "advertising": CategoryDefinition(kind="expense", vat_treatments=USUALLY_STANDARD),
    "training": CategoryDefinition(kind="expense", vat_treatments=USUALLY_STANDARD),
    "advice": CategoryDefinition(kind="expense", vat_treatments=USUALLY_STANDARD),
    "feesAndInsurance": CategoryDefinition(kind="expense", vat_treatments=USUALLY_NONE),
    "interest": CategoryDefinition(kind="expense", vat_treatments=NO_VAT),
    # Only its VAT is an expense. The price reaches the statement as depreciation from the asset register.
    "assetPurchase": CategoryDefinition(kind="expense", vat_treatments=DOMESTIC),
    "otherExpense": CategoryDefinition(kind="expense", vat_treatments=USUALLY_STANDARD),
    "vatPayment": CategoryDefinition(kind="expense", vat_treatments=NO_VAT),
    "neutral": CategoryDefinition(kind="neither", vat_treatments=NO_VAT),
    "private": CategoryDefinition(kind="neither", vat_treatments=NO_VAT),
}

BUSINESS_CATEGORIES = [category for category, definition in CATEGORIES.items() if definition.kind != "neither"]
