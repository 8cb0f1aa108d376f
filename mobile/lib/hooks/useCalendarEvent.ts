import { useEffect, useState } from "react";

import type { CalendarEvent } from "@/lib/device/types";

import { useAccount, useAccountState } from "./useAccount";
import { useAction, type Action } from "./useAction";
import { useActivationCount } from "./useActivationCount";
import { useEnvironment } from "./useEnvironment";

export type CalendarRefusal = "denied" | "noCalendar";

interface CalendarEventState {
  isAdded: boolean;
  refusal: CalendarRefusal | undefined;
  add: Action<[]>;
}

/** Keeps at most one event per eventKey in the device's calendar. */
export function useCalendarEvent(eventKey: string, event: CalendarEvent): CalendarEventState {
  const { calendar, triggerHaptic } = useEnvironment().services;
  const { store } = useAccount();
  const entry = useAccountState((state) => state.calendarEntriesByKey[eventKey]);
  const [existingId, setExistingId] = useState<string>();
  const [refusal, setRefusal] = useState<CalendarRefusal>();

  // The user can delete the event or change the permission while the app is in the background.
  const activationCount = useActivationCount();
  useEffect(() => {
    if (!entry) return;
    calendar.hasEvent(entry.eventId).then(
      (exists) => setExistingId(exists ? entry.eventId : undefined),
      () => setExistingId(undefined),
    );
  }, [calendar, entry, activationCount]);

  const add = useAction(async () => {
    if (!(await calendar.requestAccess())) return setRefusal("denied");
    const previousEntry = entry && (await calendar.hasEvent(entry.eventId)) ? entry : undefined;
    const eventId = previousEntry?.date === event.date ? previousEntry.eventId : await calendar.addEvent(event);
    if (!eventId) return setRefusal("noCalendar");
    if (previousEntry && previousEntry.eventId !== eventId) await calendar.deleteEvent(previousEntry.eventId);

    store.setState(({ calendarEntriesByKey }) => ({
      calendarEntriesByKey: { ...calendarEntriesByKey, [eventKey]: { eventId, date: event.date } },
    }));
    setExistingId(eventId);
    setRefusal(undefined);
    triggerHaptic("success");
  });

  return { isAdded: entry?.date === event.date && entry.eventId === existingId, refusal, add };
}
