import type { CalendarEvent, DeviceCalendar } from "@/lib/device/types";

type WebStorage = Pick<Storage, "getItem" | "setItem">;

export function readCalendarEvents(webStorage: WebStorage): Record<string, CalendarEvent> {
  return JSON.parse(webStorage.getItem("calendarEvents") ?? "{}");
}

/** Keeps its events in the item calendarEvents, and denies access while the item isCalendarDenied is set. */
export function createFakeCalendar(webStorage: WebStorage): DeviceCalendar {
  const isGranted = () => !webStorage.getItem("isCalendarDenied");
  const writeEvent = (id: string, event: CalendarEvent | undefined) =>
    webStorage.setItem("calendarEvents", JSON.stringify({ ...readCalendarEvents(webStorage), [id]: event }));
  return {
    requestAccess: async () => isGranted(),
    hasEvent: async (id) => isGranted() && id in readCalendarEvents(webStorage),
    deleteEvent: async (id) => writeEvent(id, undefined),
    async addEvent(event) {
      const id = `${event.date} ${event.title}`;
      writeEvent(id, event);
      return id;
    },
  };
}
