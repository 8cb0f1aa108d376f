// The package's newer API throws in Expo Go.
import dayjs from "dayjs";
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { DeviceCalendar } from "./types";

const DAY_MS = 86_400_000;
// Android's code and iOS's.
const NOT_FOUND_CODES = ["E_EVENT_NOT_FOUND", "ERR_EVENT_NOT_FOUND"];

/** Android stores an all-day event from one UTC midnight to the next. iOS takes the local days that it touches. */
function getDayRange(date: string): { startDate: Date; endDate: Date; timeZone?: string } {
  if (Platform.OS === "ios") return { startDate: dayjs(date).toDate(), endDate: dayjs(date).endOf("day").toDate() };
  const startDate = new Date(`${date}T00:00:00Z`);
  return { startDate, endDate: new Date(startDate.getTime() + DAY_MS), timeZone: "UTC" };
}

async function findTargetCalendar(): Promise<Calendar.Calendar | undefined> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  // isVisible and isPrimary exist on Android only.
  const writableCalendars = calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );
  if (writableCalendars.length === 0) return undefined;
  if (Platform.OS === "ios") return Calendar.getDefaultCalendarAsync();
  return writableCalendars.find((calendar) => calendar.isPrimary) ?? writableCalendars[0];
}

export const nativeCalendar: DeviceCalendar = {
  requestAccess: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
  deleteEvent: (id) => Calendar.deleteEventAsync(id),
  async hasEvent(id) {
    if (!(await Calendar.getCalendarPermissionsAsync()).granted) return false;
    try {
      await Calendar.getEventAsync(id);
      return true;
    } catch (error) {
      if (NOT_FOUND_CODES.includes((error as { code: string }).code)) return false;
      throw error;
    }
  },
  async addEvent({ title, notes, date }) {
    const calendar = await findTargetCalendar();
    if (!calendar) return null;
    const range = getDayRange(date);
    const eventsOfDay = await Calendar.getEventsAsync([calendar.id], range.startDate, range.endDate);
    return (
      eventsOfDay.find((event) => event.title === title)?.id ??
      Calendar.createEventAsync(calendar.id, {
        ...range,
        endTimeZone: range.timeZone,
        title,
        notes,
        allDay: true,
        availability: Calendar.Availability.FREE,
      })
    );
  },
};
