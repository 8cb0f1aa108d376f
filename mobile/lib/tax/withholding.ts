// Taxes already paid for the year, § 36 (2) EStG.
import type { Person } from "@/lib/api/types";

import { adjustDetails, createDetail, dropZeroDetails } from "./explanation";
import { ceilToEuro, sumBy, sumCents } from "./money";
import { calculateShare, listPersons, type TaxUnit } from "./taxUnit";
import type { Details } from "./types";
import { sumWageStatementLines, type WageStatementAmount } from "./wageStatements";

function sumWithheldLines(persons: Person[], ...fieldNames: WageStatementAmount[]): number {
  return sumBy(persons, (person) => sumWageStatementLines(person, ...fieldNames));
}

export function sumWithheldChurchTax(persons: Person[]): number {
  return sumWithheldLines(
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
  const payments = unit.advanceTaxPayments;
  const wageTaxCents = sumWithheldLines(persons, "wageTaxCents", "severanceWageTaxCents");
  const capitalTaxCents = sumBy(persons, ({ capital }) => capital?.withheldTaxCents);
  const soliCents =
    sumWithheldLines(persons, "soliCents", "severanceSoliCents") +
    sumBy(persons, ({ capital }) => capital?.withheldSoliCents);
  const churchTaxCents =
    sumWithheldChurchTax(persons) + sumBy(persons, ({ capital }) => capital?.withheldChurchTaxCents);
  const advanceCents = sumCents(payments.incomeTaxCents, payments.soliCents, payments.churchTaxCents);
  const taxes = [createDetail("withheldWageTax", wageTaxCents), createDetail("withheldCapitalTax", capitalTaxCents)];
  return dropZeroDetails([
    ...adjustDetails(taxes, ceilToEuro(wageTaxCents) + ceilToEuro(capitalTaxCents), "rounding"),
    createDetail("withheldSoli", soliCents),
    createDetail("withheldChurchTax", churchTaxCents),
    createDetail("advancePayments", calculateShare(unit, advanceCents, unit.shares.advancePaymentPercent)),
  ]);
}
