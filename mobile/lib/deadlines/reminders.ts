import dayjs from "dayjs";
import type { TFunction } from "i18next";

import type { Reminder } from "@/lib/device/types";

import { getDeadlinesPath } from "./routes";

const LEAD_DAY_COUNTS = [30, 7, 1];
const LOCAL_HOUR = 9;

/** A reminder can be read on the lock screen, so it names neither a year nor a kind of deadline nor an amount. */
export function listReminders(dueDates: string[], userId: string, nowMs: number, t: TFunction): Reminder[] {
  return [...new Set(dueDates)]
    .flatMap((dueDate) =>
      LEAD_DAY_COUNTS.map((count) => ({
        timeMs: dayjs(dueDate).subtract(count, "day").hour(LOCAL_HOUR).valueOf(),
        title: t("reminders.title", { count }),
        body: t("reminders.body"),
        link: { account: userId, path: getDeadlinesPath() },
      })),
    )
    .filter(({ timeMs }) => timeMs > nowMs);
}
