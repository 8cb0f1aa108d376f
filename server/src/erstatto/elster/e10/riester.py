"""Anlage AV. The providers report the contributions, so the form holds only what decides the subsidy."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import create_count, create_euros, create_option, create_yes
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.person import Person, Riester
from erstatto.tax.money import floor_to_euro
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.riester import calculate_riester_claim, get_indirect_contract
from erstatto.tax.wage_statements import list_employments

INDIRECT_CODE = "2"
# Each row has a block's name and its identifiers for the children of persons A and B.
MARRIED_PARENT_ROWS = (("Geb_v_2008", "E2002204", "E2002103"), ("Geb_n_2007", "E2002205", "E2002104"))
OTHER_PARENT_ROWS = (("Geb_v_2008", "E2005101", "E2005201"), ("Geb_n_2007", "E2005102", "E2005202"))


def get_subsidized_contract(context: ReturnContext, income: PersonIncome) -> Riester | None:
    """Return the person's contract if it counts in their own claim or in that of their spouse."""
    if income.riester.deduction_cents:
        return income.person.riester
    spouse = (context.answers.spouse if income.role == "taxpayer" else context.answers.taxpayer) or Person()
    has_direct_spouse = calculate_riester_claim(spouse, income.person).deduction_cents > 0
    return get_indirect_contract(income.person) if has_direct_spouse else None


def create_eligibility_block(context: ReturnContext, income: PersonIncome, contract: Riester | None) -> Block | None:
    if contract is None:
        return None
    if contract.eligibility == "indirect":
        block = create_block("Begue_mitt", create_option("E2004901", INDIRECT_CODE))
    else:
        is_civil_servant = any(employment.is_civil_servant for employment in list_employments(income.person))
        pay_cents = floor_to_euro(contract.previous_pay_cents or 0)
        block = create_block(
            "Begue_unmitt",
            create_yes("E2003901", True),
            create_euros("E2004101" if is_civil_servant else "E2004001", pay_cents, keeps_zero=True),
            answer_path=f"{income.role}.riester.previousPayCents",
        )
    return create_block(
        "Ber_Grundl", context.create_person_index(income.role), block, answer_path=f"{income.role}.riester.eligibility"
    )


def create_children_block(context: ReturnContext, contracts: list[Riester | None]) -> Node | None:
    """contracts are those of persons A and B. The block for married parents lists person B first."""
    contract_a, contract_b, *_ = [contract or Riester() for contract in (*contracts, None)]
    older_counts = (contract_a.older_child_count or 0, contract_b.older_child_count or 0)
    younger_counts = (contract_a.younger_child_count or 0, contract_b.younger_child_count or 0)
    role = context.incomes[0 if older_counts[0] or younger_counts[0] else -1].role
    path = f"{role}.riester.youngerChildCount"
    claims = context.unit.child_claims
    if context.unit.individual_role is None and sum(older_counts + younger_counts) > len(claims):
        return FilingProblem("tooManyRiesterChildren", path)
    has_married_parents = any(claim.child.parentage == "both" for claim in claims)
    rows = MARRIED_PARENT_ROWS if has_married_parents else OTHER_PARENT_ROWS
    blocks = []
    for (name, *identifiers), counts in zip(rows, (older_counts, younger_counts), strict=True):
        entries = list(map(create_count, identifiers, counts))
        blocks.append(create_block(name, *(reversed(entries) if has_married_parents else entries)))
    group_name = "Elt_Verh" if has_married_parents else "And_KiG_Berecht"
    return create_block(f"Ang_Kinder/{group_name}", *blocks, answer_path=path)


def create_riester_form(context: ReturnContext) -> Block | None:
    incomes = context.incomes
    contracts = [get_subsidized_contract(context, income) for income in incomes]
    return create_block(
        "AV",
        *(create_eligibility_block(context, *pair) for pair in zip(incomes, contracts, strict=True)),
        create_children_block(context, contracts),
    )
