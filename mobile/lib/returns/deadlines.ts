import dayjs from "dayjs";

import type { Deadline, TaxReturn } from "@/lib/api/types";

import { isLocked } from "./status";

export function countDaysUntil(dueDate: string, today: dayjs.Dayjs): number {
  return dayjs(dueDate).diff(today.startOf("day"), "day");
}

/** Returns the earliest date that has not passed and whose year is not filed. */
export function findNextDeadline(
  deadlines: Deadline[],
  taxReturns: TaxReturn[],
  today: dayjs.Dayjs,
): Deadline | undefined {
  const filedYears = taxReturns.filter(isLocked).map((taxReturn) => taxReturn.year);
  return deadlines
    .filter((deadline) => !filedYears.includes(deadline.year))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
    .find((deadline) => countDaysUntil(deadline.dueDate, today) >= 0);
}
