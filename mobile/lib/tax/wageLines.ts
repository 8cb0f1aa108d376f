import type { Employment, Person } from "@/lib/api/types";

import { sumBy } from "./money";

export type StatementAmount = keyof Employment & `${string}Cents`;

export function listEmployments(person: Person): Employment[] {
  return Object.values(person.employments ?? {});
}

/** Adds the named amounts over all of the person's wage statements. */
export function sumStatementLines(person: Person, ...fieldNames: StatementAmount[]): number {
  return sumBy(listEmployments(person), (employment) => sumBy(fieldNames, (name) => employment[name]));
}
