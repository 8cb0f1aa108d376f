// Finds the businesses in the answers, and tells whether their statements are up to date.
import type { Answers, Business } from "@/lib/api/types";
import { PERSON_ROLES, type PersonRole } from "@/lib/tax/types";

const STATEMENT_INPUT_PATTERN =
  /^\w+\.(vat\.(?!(exemption|sendsOwnReturn)$)|businesses\.(?![^.]+\.(label|kind|accounting|tradeTaxRatePercent|investmentInterestCents)$))/;

export interface BusinessEntry {
  /** The id in routes. An item id is unique per spouse only. */
  id: string;
  role: PersonRole;
  itemId: string;
  path: string;
  business: Business;
}

export function createBusinessEntry(role: PersonRole, itemId: string, answers: Answers): BusinessEntry {
  const business = answers[role]?.businesses?.[itemId] ?? {};
  return { id: `${role}-${itemId}`, role, itemId, path: `${role}.businesses.${itemId}`, business };
}

export function listBusinessEntries(answers: Answers): BusinessEntry[] {
  return PERSON_ROLES.flatMap((role) =>
    Object.keys(answers[role]?.businesses ?? {}).map((itemId) => createBusinessEntry(role, itemId, answers)),
  );
}

export function isStatementInput(path: string, visibleAnswers: Answers): boolean {
  return (
    STATEMENT_INPUT_PATTERN.test(path) &&
    listBusinessEntries(visibleAnswers).some(({ business }) => business.recordKeeping)
  );
}

/** Until the server has derived a first statement, the engine would see only two of the typed totals. */
export function listUnsyncedStatementPaths(visibleAnswers: Answers): string[] {
  return listBusinessEntries(visibleAnswers)
    .filter(({ business }) => business.recordKeeping && !business.statement)
    .map(({ path }) => `${path}.statement.profitCents`);
}
