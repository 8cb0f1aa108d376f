// Taxes already withheld from wages, § 36 (2) no. 2 EStG.
import type { Employment, EstimateDetail, Person } from "@/lib/api/types";

import { adjustDetails, createDetail, dropZeroDetails } from "./explanation";
import { ceilToEuro, sumBy, sumCents } from "./money";

function listEmployments(persons: Person[]): Employment[] {
  return persons.flatMap((person) => Object.values(person.employments ?? {}));
}

export function sumWithheldChurchTax(persons: Person[]): number {
  return sumBy(listEmployments(persons), (e) => sumCents(e.churchTaxCents, e.severanceChurchTaxCents));
}

/** § 36 (3) EStG rounds the summed wage tax up to whole euros. The surcharges are credited to the cent. */
export function itemizeWithholding(persons: Person[]): EstimateDetail[] {
  const employments = listEmployments(persons);
  const wageTaxCents = sumBy(employments, (e) => sumCents(e.wageTaxCents, e.severanceWageTaxCents));
  const soliCents = sumBy(employments, (e) => sumCents(e.soliCents, e.severanceSoliCents));
  const wageTax = createDetail("withheldWageTax", wageTaxCents);
  const surcharges = [
    createDetail("withheldSoli", soliCents),
    createDetail("withheldChurchTax", sumWithheldChurchTax(persons)),
  ];
  return [...adjustDetails([wageTax], ceilToEuro(wageTaxCents), "rounding"), ...dropZeroDetails(surcharges)];
}
