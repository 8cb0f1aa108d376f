import type { Deadline, TaxReturn } from "@/lib/api/types";
import { countDaysUntil, getTaxDate } from "@/lib/deadlines/dates";
import { createCalendarEvent } from "@/lib/deadlines/descriptions";
import { listReminders } from "@/lib/deadlines/reminders";
import {
  findCalendarDeadline,
  findMostUrgentDeadline,
  listSchedules,
  listUpcomingDeadlines,
} from "@/lib/deadlines/schedule";
import { createI18n } from "@/lib/i18n";
import type { ReturnView } from "@/lib/returns/view";

const TODAY = "2027-01-10";
const DEADLINES: Deadline[] = [
  { year: 2025, kind: "selfFiled", dueDate: "2026-07-31" },
  { year: 2025, kind: "advised", dueDate: "2027-03-01" },
  { year: 2025, kind: "voluntary", dueDate: "2029-12-31" },
  { year: 2026, kind: "selfFiled", dueDate: "2027-08-02" },
  { year: 2026, kind: "advised", dueDate: "2028-02-29" },
  { year: 2026, kind: "voluntary", dueDate: "2030-12-31" },
];
const COMPULSORY = { filingDutyReasons: ["business"] };

function createSchedules(year: number, returnFields: object = {}, viewFields: object = {}) {
  const serverCopy = { status: "ready", filingDutyReasons: [], notices: [], ...returnFields } as unknown as TaxReturn;
  const view = { year, serverCopy, pendingEdits: [], missingFields: [], blockReasons: [], ...viewFields };
  return listSchedules(DEADLINES, [view as unknown as ReturnView]);
}

describe("dates", () => {
  it("counts calendar days across a change of daylight saving time", () => {
    expect(countDaysUntil("2027-08-02", TODAY)).toBe(204);
  });

  it.each([
    ["2027-08-02T21:59:00Z", "2027-08-02"],
    ["2027-08-02T22:00:00Z", "2027-08-03"],
  ])("changes the day at midnight in Germany (%s)", (time, expectedDate) => {
    expect(getTaxDate(Date.parse(time))).toBe(expectedDate);
  });
});

describe("the date that applies", () => {
  it.each([
    ["a compulsory return", COMPULSORY, {}, "2027-08-02", false],
    ["a compulsory return with an advisor", { ...COMPULSORY, advisorReview: {} }, {}, "2028-02-29", false],
    ["complete answers without a duty", {}, {}, "2030-12-31", false],
    ["a voluntary return with an advisor", { advisorReview: {} }, {}, "2030-12-31", false],
    ["a rejected return", { ...COMPULSORY, status: "rejected" }, {}, "2027-08-02", false],
    ["open questions", {}, { missingFields: ["household.maritalStatus"] }, "2027-08-02", true],
    ["unsynced answers", {}, { pendingEdits: [{}] }, "2027-08-02", true],
    ["a blocked return", {}, { blockReasons: ["pension"] }, "2027-08-02", true],
  ])("is found for %s", (_name, returnFields, viewFields, dueDate, isConditional) => {
    const deadlines = listUpcomingDeadlines(createSchedules(2026, returnFields, viewFields), TODAY);
    expect(deadlines).toMatchObject([{ year: 2026, dueDate, isConditional }]);
  });

  it("stays through its last day", () => {
    expect(findMostUrgentDeadline(listSchedules(DEADLINES, []), "2026-07-31")?.year).toBe(2025);
  });

  it("ends with filing", () => {
    expect(listUpcomingDeadlines(createSchedules(2026, { status: "submitted" }), TODAY)).toEqual([]);
  });

  it("is the objection deadline after a tax notice", () => {
    const schedules = createSchedules(2025, { status: "closed", objectionDueDate: "2027-02-18" });
    expect(findMostUrgentDeadline(schedules, TODAY)).toMatchObject({ kind: "objection", dueDate: "2027-02-18" });
  });

  it("is most urgent for an overdue compulsory return", () => {
    expect(findMostUrgentDeadline(createSchedules(2025, COMPULSORY), TODAY)?.dueDate).toBe("2026-07-31");
  });

  it("is not overdue while the duty is unknown", () => {
    expect(findMostUrgentDeadline(listSchedules(DEADLINES, []), TODAY)?.dueDate).toBe("2027-08-02");
  });
});

describe("the date for the calendar", () => {
  it("has an event of its own for each spouse's notice", () => {
    const notices = [
      { role: "taxpayer", objectionDueDate: "2027-03-18" },
      { role: "spouse", objectionDueDate: "2027-02-18" },
    ];
    const eventKeys = notices.map(({ objectionDueDate }) => {
      const schedules = createSchedules(2025, { status: "closed", notices, objectionDueDate });
      return createCalendarEvent(listUpcomingDeadlines(schedules, TODAY)[0], createI18n("en").t).eventKey;
    });
    expect(eventKeys).toEqual(["objection.2025.taxpayer", "objection.2025.spouse"]);
  });

  it("is the voluntary one once the other has passed with an unknown duty", () => {
    expect(findCalendarDeadline(listSchedules(DEADLINES, [])[1], TODAY)?.dueDate).toBe("2029-12-31");
  });

  it("is absent for an overdue compulsory return", () => {
    expect(findCalendarDeadline(createSchedules(2025, COMPULSORY)[1], TODAY)).toBeUndefined();
  });
});

describe("reminders", () => {
  const { t } = createI18n("en");
  const listTimes = (dueDates: string[], now: Date) =>
    listReminders(dueDates, "user", now.getTime(), t).map(({ timeMs }) => new Date(timeMs));

  it("come at 9:00, 30 days, a week and a day before", () => {
    const expectedTimes = [new Date(2027, 6, 3, 9), new Date(2027, 6, 26, 9), new Date(2027, 7, 1, 9)];
    expect(listTimes(["2027-08-02"], new Date(2027, 0, 10))).toEqual(expectedTimes);
  });

  it("omit times that have passed", () => {
    expect(listTimes(["2027-08-02"], new Date(2027, 6, 26, 10))).toEqual([new Date(2027, 7, 1, 9)]);
  });

  it("come once for two deadlines on one day", () => {
    expect(listTimes(["2027-08-02", "2027-08-02"], new Date(2027, 0, 10))).toHaveLength(3);
  });
});
