import dayjs from "dayjs";

import type { Deadline, TaxReturn } from "@/lib/api/types";
import { countDaysUntil, findNextDeadline } from "@/lib/returns/deadlines";

const DEADLINES: Deadline[] = [
  { year: 2025, kind: "selfFiled", dueDate: "2026-07-31" },
  { year: 2026, kind: "selfFiled", dueDate: "2027-08-02" },
];

it("counts calendar days, whatever the time of day", () => {
  expect(countDaysUntil("2027-08-02", dayjs("2027-01-10T23:30"))).toBe(204);
});

it("keeps a deadline through its last day", () => {
  expect(findNextDeadline(DEADLINES, [], dayjs("2026-07-31T22:00"))?.year).toBe(2025);
});

it("omits the deadline of a filed year", () => {
  const filedReturn = { year: 2026, status: "submitted" } as TaxReturn;
  expect(findNextDeadline(DEADLINES, [filedReturn], dayjs("2027-01-10"))).toBeUndefined();
});
