from erstatto_dev.seed import load_sample_answers
from tests.factories import calculate_document, create_document, evaluate_document

WAGE = {"grossWageCents": 41_266_00}


def test_result_is_withheld_less_tax_due():
    # Wage tax 8,000.01 is credited as 8,001 (§ 36 (3) EStG), Soli to the cent, and the tariff on 40,000 is 7,320.
    document = create_document(WAGE | {"wageTaxCents": 8_000_01, "soliCents": 12_34})
    assert calculate_document(document).result_cents == 8_001_00 + 12_34 - 7_320_00


def test_payment_due_is_negative_result():
    assert calculate_document(create_document(WAGE | {"wageTaxCents": 7_000_00})).result_cents == -320_00


def test_taxes_withheld_on_severance_are_credited():
    lines = {"wageTaxCents": 7_000_00, "severanceWageTaxCents": 3_000_00, "severanceSoliCents": 55_00}
    assert calculate_document(create_document(WAGE | lines), 2024).withheld_cents == 10_055_00


def test_taxable_income_is_never_negative():
    document = create_document({"grossWageCents": 1_000_00}, homeOfficeDayCount=210)
    assert calculate_document(document).taxable_income_cents == 0


def test_sample_return_matches_statutory_calculation():
    # Work expenses: 28 km × 0.38 × 150 + 70 × 6 + 1,149 = 3,165. Provisions: 4,836 + 4,550 - 182 + 1,248 = 10,452.
    # Taxable income: 52,000 - 3,165 - 10,452 - 36 = 38,347. § 32a for 2026 with z = 2.0548 gives 6,691.
    assert evaluate_document(load_sample_answers(), 2026).estimate.result_cents == 7_290_00 - 6_691_00
