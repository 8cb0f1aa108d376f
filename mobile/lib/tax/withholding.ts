// Taxes already paid for the year, § 36 (2) EStG.
import type { Person } from "@/lib/api/types";

import { adjustDetails, createDetail, dropZeroDetails } from "./explanation";
import { ceilToEuro, sumBy, sumCents } from "./money";
import { calculateShare, listPersons, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";
import { sumStatementLines, type StatementAmount } from "./wageLines";

function sumWithheld(persons: Person[], ...fieldNames: StatementAmount[]): number {
  return sumBy(persons, (person) => sumStatementLines(person, ...fieldNames));
}

export function sumWithheldChurchTax(persons: Person[]): number {
  return sumWithheld(
    persons,
    "churchTaxCents",
    "spouseChurchTaxCents",
    "severanceChurchTaxCents",
    "severanceSpouseChurchTaxCents",
  );
}

/** § 36 (3) EStG rounds the sums of wage tax and of capital gains tax up. Surcharges are credited to the cent. */
export function itemizeWithholding(unit: TaxUnit): Details {
  const persons = listPersons(unit);
  const advance = unit.advancePayments;
  const wageTaxCents = sumWithheld(persons, "wageTaxCents", "severanceWageTaxCents");
  const capitalTaxCents = sumBy(persons, ({ capital }) => capital?.withheldTaxCents);
  const soliCents =
    sumWithheld(persons, "soliCents", "severanceSoliCents") +
    sumBy(persons, ({ capital }) => capital?.withheldSoliCents);
  const churchTaxCents =
    sumWithheldChurchTax(persons) + sumBy(persons, ({ capital }) => capital?.withheldChurchTaxCents);
  const advanceCents = sumCents(advance.incomeTaxCents, advance.soliCents, advance.churchTaxCents);
  const taxes = [createDetail("withheldWageTax", wageTaxCents), createDetail("withheldCapitalTax", capitalTaxCents)];
  return dropZeroDetails([
    ...adjustDetails(taxes, ceilToEuro(wageTaxCents) + ceilToEuro(capitalTaxCents), "rounding"),
    createDetail("withheldSoli", soliCents),
    createDetail("withheldChurchTax", churchTaxCents),
    createDetail("advancePayments", calculateShare(unit, advanceCents, unit.shares.advancePaymentPercent)),
  ]);
}
