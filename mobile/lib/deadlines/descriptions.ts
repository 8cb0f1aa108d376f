import type { TFunction } from "i18next";

import type { CalendarEvent } from "@/lib/device/types";

import { countDaysUntil } from "./dates";
import type { OwnDeadline } from "./schedule";

export function describeRemainingTime(dueDate: string, today: string, t: TFunction): string {
  const dayCount = countDaysUntil(dueDate, today);
  return t(dayCount < 0 ? "deadlines.elapsed" : "deadlines.remaining", { count: Math.abs(dayCount) });
}

export function describeDeadline({ kind, year, dueDate }: OwnDeadline, today: string, t: TFunction): string {
  return t(dueDate < today ? "deadlines.overdueTitle" : `deadlines.titles.${kind}`, { year });
}

/** The days left, and whether the date is certain. */
export function describeUrgency({ kind, dueDate, isConditional }: OwnDeadline, today: string, t: TFunction): string {
  const remainingTime = describeRemainingTime(dueDate, today, t);
  return t(`deadlines.urgency.${isConditional ? "conditional" : kind}`, { remainingTime });
}

export function createCalendarEvent(
  { kind, year, dueDate, role }: OwnDeadline,
  t: TFunction,
): CalendarEvent & { eventKey: string } {
  return {
    // A year's filing dates replace one another. Each spouse's notice has its own event.
    eventKey: [kind === "objection" ? "objection" : "filing", year, role].filter(Boolean).join("."),
    title: t(`deadlines.eventTitles.${kind}`, { year }),
    notes: t(`deadlines.kinds.${kind}.explanation`),
    date: dueDate,
  };
}
