// Sums over Lohnsteuerbescheinigungen.
import type { Employment, Person } from "@/lib/api/types";

export type WageStatementAmount = keyof Employment & `${string}Cents`;

export function listEmployments(person: Person): Employment[] {
  return Object.values(person.employments ?? {});
}

/** The ordinary wage and the pay that falls under § 34 EStG. */
export function sumTotalWage(employment: Employment): number {
  return (employment.grossWageCents ?? 0) + (employment.severancePayCents ?? 0);
}

/** Adds the named amounts over all of the person's wage statements. */
export function sumWageStatementLines(person: Person, ...fieldNames: WageStatementAmount[]): number {
  let cents = 0;
  for (const itemId in person.employments) {
    const employment = person.employments[itemId];
    for (let index = 0; index < fieldNames.length; index++) cents += employment[fieldNames[index]] ?? 0;
  }
  return cents;
}
