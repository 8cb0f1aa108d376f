import type { DeviceReminders, Reminder } from "@/lib/device/types";

type WebStorage = Pick<Storage, "getItem" | "setItem" | "removeItem">;

export function readReminders(webStorage: WebStorage): Reminder[] {
  return JSON.parse(webStorage.getItem("reminders") ?? "[]");
}

/** Keeps what is scheduled in the item reminders, and denies access while the item areRemindersDenied is set. */
export function createFakeReminders(webStorage: WebStorage): DeviceReminders {
  const hasAccess = async () => !webStorage.getItem("areRemindersDenied");
  return {
    hasAccess,
    requestAccess: hasAccess,
    async replaceAll(reminders) {
      if (reminders.length > 0) webStorage.setItem("reminders", JSON.stringify(reminders));
      else webStorage.removeItem("reminders");
    },
    addTapListener: () => () => undefined,
  };
}
