import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { listReminders } from "@/lib/deadlines/reminders";
import { listUpcomingDeadlines } from "@/lib/deadlines/schedule";
import { showToast } from "@/lib/feedback/showToast";
import { useAccountState, useReturnViews } from "@/lib/hooks/useAccount";
import { useActivationCount } from "@/lib/hooks/useActivationCount";
import { useSchedules, useToday } from "@/lib/hooks/useDeadlines";
import { useEnvironment } from "@/lib/hooks/useEnvironment";

/** dueDateList is separated by commas, so that an answer that moves no date schedules nothing. */
function ScheduledReminders({ userId, dueDateList }: { userId: string; dueDateList: string }): null {
  const { t } = useTranslation();
  const { reminders } = useEnvironment().services;
  // The permission or the time zone can change in the background.
  const activationCount = useActivationCount();
  useEffect(() => {
    const dueDates = dueDateList.split(",").filter(Boolean);
    reminders.replaceAll(listReminders(dueDates, userId, Date.now(), t)).catch(() => showToast(t("reminders.failed")));
  }, [reminders, userId, dueDateList, activationCount, t]);
  return null;
}

function UpcomingReminders({ userId }: { userId: string }): ReactElement {
  const deadlines = listUpcomingDeadlines(useSchedules(useReturnViews()), useToday());
  return <ScheduledReminders userId={userId} dueDateList={deadlines.map(({ dueDate }) => dueDate).join(",")} />;
}

/** Keeps the phone's reminders equal to the dates that apply. That also removes those of an earlier account. */
export function ReminderScheduler({ userId }: { userId: string }): ReactElement {
  const isEnabled = useAccountState((state) => state.areRemindersEnabled);
  return isEnabled ? <UpcomingReminders userId={userId} /> : <ScheduledReminders userId={userId} dueDateList="" />;
}
