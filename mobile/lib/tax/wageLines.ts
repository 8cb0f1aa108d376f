import type { Employment, Person } from "@/lib/api/types";

export type StatementAmount = keyof Employment & `${string}Cents`;

export function listEmployments(person: Person): Employment[] {
  return Object.values(person.employments ?? {});
}

/** Adds the named amounts over all of the person's wage statements. */
export function sumStatementLines(person: Person, ...fieldNames: StatementAmount[]): number {
  let cents = 0;
  for (const itemId in person.employments) {
    const employment = person.employments[itemId];
    for (let index = 0; index < fieldNames.length; index++) cents += employment[fieldNames[index]] ?? 0;
  }
  return cents;
}
