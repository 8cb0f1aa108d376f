import type { SummaryGroup } from "@/lib/returns/summary";

/** before is null for a new answer, and after for a removed one. */
export interface AnswerChange {
  path: string;
  label: string;
  before: string | null;
  after: string | null;
}

function indexRows(groups: SummaryGroup[]): Map<string, { label: string; value: string }> {
  return new Map(
    groups.flatMap(({ title, rows }) =>
      rows.map(({ path, label, value }) => [path, { label: `${title} · ${label}`, value }]),
    ),
  );
}

export function listAnswerChanges(earlierGroups: SummaryGroup[], currentGroups: SummaryGroup[]): AnswerChange[] {
  const [earlierRows, currentRows] = [indexRows(earlierGroups), indexRows(currentGroups)];
  return [...new Map([...earlierRows, ...currentRows])]
    .map(([path, { label }]) => ({
      path,
      label,
      before: earlierRows.get(path)?.value ?? null,
      after: currentRows.get(path)?.value ?? null,
    }))
    .filter(({ before, after }) => before !== after);
}
