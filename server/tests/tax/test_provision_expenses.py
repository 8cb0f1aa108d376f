"""Expected values follow from § 10 EStG by the arithmetic in each comment."""

from tests.factories import calculate_document, create_document


def calculate_provision_cents(insurance=None, **lines):
    document = create_document({"grossWageCents": 50_000_00, **lines}, insurance=insurance)
    return calculate_document(document).provision_expense_cents


def test_employer_pension_share_is_not_deducted():
    assert calculate_provision_cents(pensionEmployeeCents=4_650_00, pensionEmployerCents=4_650_00) == 4_650_00


def test_employer_pension_share_counts_against_maximum():
    # 29,344 - 8,000.
    lines = {"pensionEmployeeCents": 8_000_00, "pensionEmployerCents": 8_000_00}
    assert calculate_provision_cents({"basicPensionCents": 20_000_00}, **lines) == 21_344_00


def test_statutory_health_is_reduced_for_sick_pay():
    # 4,393.20 becomes 4,394, less 175.
    assert calculate_provision_cents(healthInsuranceCents=4_393_20) == 4_219_00


def test_subsidy_is_subtracted_before_sick_pay_reduction():
    # (10,000 - 5,000) × 96%.
    assert calculate_provision_cents(healthInsuranceCents=10_000_00, statutoryHealthSubsidyCents=5_000_00) == 4_800_00


def test_private_premiums_are_not_reduced_for_sick_pay():
    # 6,000 - 500 - 3,000 + 900 - 450.
    insurance = {"basicHealthCents": 6_000_00, "healthRefundCents": 500_00, "careCents": 900_00}
    assert calculate_provision_cents(insurance, privateHealthSubsidyCents=3_000_00, careSubsidyCents=450_00) == 2_950_00


def test_self_paid_statutory_health_is_reduced_for_sick_pay():
    # (10,000 - 5,000) × 96%.
    insurance = {"healthInsuranceType": "statutoryWithSickPay", "basicHealthCents": 10_000_00}
    assert calculate_provision_cents(insurance, statutoryHealthSubsidyCents=5_000_00) == 4_800_00


def test_other_insurance_fills_cap_of_1900():
    # Basic cover is 1,440 + 300. The other 60 + 200 + 400 exceed the remaining 160.
    lines = {"healthInsuranceCents": 1_500_00, "careInsuranceCents": 300_00, "unemploymentInsuranceCents": 200_00}
    assert calculate_provision_cents({"otherInsuranceCents": 400_00}, **lines) == 1_900_00
