// The source questions of each line of the estimate.
import type { Step } from "@/lib/interview/types";
import type { LineKey } from "@/lib/tax/types";

const SEVERANCE = ["separateSeverance", "severance"];
const CAPITAL = ["certificates", "brokerIncome", "brokerSales", "funds", "carriedLosses"];
const CHILDREN = ["childName", "parentage", "otherParent", "adultChild", "adultChildMonths"];
const EDUCATION = ["educationStage", "educationCosts", "educationDays"];

/** The ids of pages, or of collections for all of their pages. */
const ENTRY_IDS_BY_LINE: Partial<Record<LineKey, string[]>> = {
  grossIncome: ["grossWage", ...SEVERANCE],
  workExpenses: [
    ...["commutes", "commuteSubsidy", "homeOffice", "workExpenses", "tripCosts", "tripDays", "tripMeals"],
    ...["travelSubsidy", "mainHousehold", "secondHome", "tripsHome", "workMove", "moveDwelling", ...EDUCATION],
  ],
  businessIncome: ["businesses"],
  rentalIncome: ["rentals"],
  cryptoIncome: ["cryptoSales", "cryptoReport", "carriedLosses"],
  sideIncome: ["services", "staking", "instructor", "volunteer"],
  capitalIncome: CAPITAL,
  oldAgeRelief: ["name"],
  singleParentRelief: ["singleParent", "singleParentBeforeMarriage", "singleParentMonths", "childHousehold"],
  lossTransfer: ["lossCarryBack"],
  lossDeduction: ["carriedLosses"],
  provisionExpenses: [
    ...["pensionContributions", "civilServant", "professionalPension", "pensionPlan", "healthContributions"],
    ...["healthSubsidy", "healthInsuranceType", "healthPremiums", "childHealth", "otherInsurance"],
  ],
  riester: ["riesterEligibility", "riester"],
  specialExpenses: ["topics", "churchTaxSettlement", "childcare", "schoolFees", "donations", ...EDUCATION],
  extraordinaryBurdens: [
    ...["medical", "disabilityDegree", "disabilityMarks", "adultChild", "childDisability", "childHelpless"],
    ...["caredPersons", "carer", "supportedPersons"],
  ],
  excessRefund: ["churchTaxSettlement", "healthPremiums"],
  childAllowances: CHILDREN,
  hardshipAdjustment: [
    "businessStatement",
    "rent",
    "cryptoAmounts",
    "cryptoReport",
    "services",
    "staking",
    "instructor",
    "volunteer",
  ],
  incomeTax: [
    ...["maritalStatus", "widowedDate", "assessmentType", "wageReplacement", "employerWageReplacement"],
    ...["exemptForeignWage", "exemptWage", "nonResidentIncome", ...SEVERANCE, "severanceConcentration"],
  ],
  taxCredits: ["householdServices", "donations", "businessStatement", "tradeTaxRate", "bankForeignTax", "brokerIncome"],
  capitalTax: CAPITAL,
  benefitOffset: [...CHILDREN, "riester"],
  churchTax: ["federalState", "religion", "churchTaxSettlement"],
  withheld: ["withheldTaxes", "spouseChurchTax", "separateSeverance", "bankTaxes", "advanceTaxPayments"],
  mobilityPremium: ["commuteRoute", "tripsHome", "educationDays"],
};

export function listSourceSteps(lineKey: LineKey, steps: Step[]): Step[] {
  const entryIds = ENTRY_IDS_BY_LINE[lineKey] ?? [];
  return steps.filter(
    ({ entry, parent }) => entryIds.includes(entry.id) || (parent?.hasList && entryIds.includes(parent.id)),
  );
}
