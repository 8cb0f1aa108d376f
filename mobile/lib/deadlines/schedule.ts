// Which of a year's dates applies to the user.
import type { Deadline } from "@/lib/api/types";
import type { NoticeRole } from "@/lib/notice/notices";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

export type FilingKind = Deadline["kind"];
export type FilingDuty = "compulsory" | "voluntary" | "unknown" | "filed";

export interface YearSchedule {
  year: number;
  view: ReturnView | undefined;
  duty: FilingDuty;
  dueDates: Record<FilingKind, string>;
  /** The date that applies. With an unknown duty, the one that applies if filing turns out to be compulsory. */
  ownKind: FilingKind;
}

export interface OwnDeadline {
  year: number;
  kind: FilingKind | "objection";
  dueDate: string;
  /** The date applies only if the answers turn out that way. */
  isConditional: boolean;
  /** For an objection with individual assessment, the spouse whose notice it is. */
  role?: NoticeRole;
}

/** The server finds the reasons, so their absence counts only once it has all answers. */
function getFilingDuty(view: ReturnView | undefined): FilingDuty {
  if (!view) return "unknown";
  if (isLocked(view.serverCopy)) return "filed";
  if (view.serverCopy.filingDutyReasons.length > 0) return "compulsory";
  const isSettled = [view.pendingEdits, view.missingFields, view.blockReasons].every((list) => list.length === 0);
  return isSettled ? "voluntary" : "unknown";
}

/** Newest year first. */
export function listSchedules(deadlines: Deadline[], views: ReturnView[]): YearSchedule[] {
  const years = [...new Set(deadlines.map(({ year }) => year))].sort((first, second) => second - first);
  return years.map((year) => {
    const entries = deadlines.filter((deadline) => deadline.year === year).map(({ kind, dueDate }) => [kind, dueDate]);
    const view = views.find((candidate) => candidate.year === year);
    const duty = getFilingDuty(view);
    const compulsoryKind = view?.serverCopy.advisorReview ? "advised" : "selfFiled";
    const ownKind = duty === "voluntary" ? "voluntary" : compulsoryKind;
    return { year, view, duty, dueDates: Object.fromEntries(entries), ownKind };
  });
}

/** After filing, only a tax notice sets a further date. */
export function getOwnDeadline({ year, view, duty, dueDates, ownKind }: YearSchedule): OwnDeadline | undefined {
  if (duty !== "filed") return { year, kind: ownKind, dueDate: dueDates[ownKind], isConditional: duty === "unknown" };
  const dueDate = view?.serverCopy.objectionDueDate;
  if (!dueDate) return undefined;
  const role = view.serverCopy.notices.find((notice) => notice.objectionDueDate === dueDate)?.role;
  return { year, kind: "objection", dueDate, isConditional: false, role };
}

/** Earliest first. A deadline is upcoming through its last day. */
export function listUpcomingDeadlines(schedules: YearSchedule[], today: string): OwnDeadline[] {
  return schedules
    .flatMap((schedule) => getOwnDeadline(schedule) ?? [])
    .filter(({ dueDate }) => dueDate >= today)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** The oldest compulsory return whose date has passed, or else the next date. */
export function findMostUrgentDeadline(schedules: YearSchedule[], today: string): OwnDeadline | undefined {
  const overdueSchedule = schedules.filter((schedule) => isLate(schedule, today)).at(-1);
  return overdueSchedule ? getOwnDeadline(overdueSchedule) : listUpcomingDeadlines(schedules, today)[0];
}

export function isLate({ duty, dueDates, ownKind }: YearSchedule, today: string): boolean {
  return duty === "compulsory" && dueDates[ownKind] < today;
}

/** The date that is worth a calendar event: the user's own, or the voluntary one if only that can still apply. */
export function findCalendarDeadline(schedule: YearSchedule, today: string): OwnDeadline | undefined {
  const deadline = getOwnDeadline(schedule);
  if (!deadline || deadline.dueDate >= today) return deadline;
  const dueDate = schedule.dueDates.voluntary;
  return deadline.isConditional && dueDate >= today ? { ...deadline, kind: "voluntary", dueDate } : undefined;
}
