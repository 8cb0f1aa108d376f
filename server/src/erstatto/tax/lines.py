"""The order, sign and legal basis of the lines of an estimate."""

from erstatto.tax.explanation import DetailsByLine, EstimateLine, LineKey, sum_details

# (key, sign, statute)
LineDefinition = tuple[LineKey, int, str]

TOTAL_INCOME_LINES: list[LineDefinition] = [
    ("grossIncome", 1, "§ 19 EStG"),
    ("workExpenses", -1, "§§ 9, 9a EStG"),
    ("businessIncome", 1, "§§ 4, 15, 18 EStG"),
    ("rentalIncome", 1, "§ 21 EStG"),
    ("cryptoIncome", 1, "§ 23 EStG"),
    ("sideIncome", 1, "§§ 3, 22 Nr. 3 EStG"),
    ("capitalIncome", 1, "§§ 20, 32d Abs. 6 EStG"),
    ("oldAgeRelief", -1, "§ 24a EStG"),
    ("singleParentRelief", -1, "§ 24b EStG"),
]
TAXABLE_INCOME_LINES: list[LineDefinition] = [
    *TOTAL_INCOME_LINES,
    ("lossTransfer", 1, "§ 10d EStG"),
    ("lossDeduction", -1, "§ 10d EStG"),
    ("provisionExpenses", -1, "§ 10 EStG"),
    ("riester", -1, "§ 10a EStG"),
    ("specialExpenses", -1, "§§ 10, 10b, 10c EStG"),
    ("extraordinaryBurdens", -1, "§§ 33, 33a, 33b EStG"),
    ("excessRefund", 1, "§ 10 Abs. 4b EStG"),
    ("childAllowances", -1, "§§ 31, 32 EStG"),
    ("hardshipAdjustment", -1, "§ 46 Abs. 3 EStG, § 70 EStDV"),
    ("unusedDeductions", 1, "§ 2 EStG"),
]
INCOME_TAX_LINES: list[LineDefinition] = [
    ("incomeTax", 1, "§ 32a EStG"),
    ("taxCredits", -1, "§§ 34g, 35, 35a EStG"),
    ("capitalTax", 1, "§§ 20, 32d EStG"),
    ("benefitOffset", 1, "§§ 10a, 31 EStG"),
]
TAX_DUE_LINES: list[LineDefinition] = [*INCOME_TAX_LINES, ("soli", 1, "§§ 3, 4 SolzG"), ("churchTax", 1, "§ 51a EStG")]
CREDITED_LINES: list[LineDefinition] = [("withheld", 1, "§ 36 EStG"), ("mobilityPremium", 1, "§ 101 EStG")]


def sum_lines(details: DetailsByLine, definitions: list[LineDefinition]) -> int:
    total_cents = 0
    for key, sign, _ in definitions:
        for detail in details.get(key, ()):
            total_cents += sign * detail.amount_cents
    return total_cents


def calculate_result(details: DetailsByLine) -> int:
    return sum_lines(details, CREDITED_LINES) - sum_lines(details, TAX_DUE_LINES)


def create_lines(details: DetailsByLine, definitions: list[LineDefinition]) -> list[EstimateLine]:
    return [
        EstimateLine(key=key, amount_cents=sign * sum_details(details[key]), statute=statute, details=details[key])
        for key, sign, statute in definitions
        if details.get(key)
    ]


def create_total(key: LineKey, amount_cents: int) -> EstimateLine:
    return EstimateLine(key=key, amount_cents=amount_cents, statute=None, details=[])


def list_lines(details: DetailsByLine) -> list[EstimateLine]:
    return [
        *create_lines(details, TAXABLE_INCOME_LINES),
        create_total("taxableIncome", sum_lines(details, TAXABLE_INCOME_LINES)),
        *create_lines(details, TAX_DUE_LINES),
        create_total("taxDue", sum_lines(details, TAX_DUE_LINES)),
        *create_lines(details, CREDITED_LINES),
        create_total("result", calculate_result(details)),
    ]
