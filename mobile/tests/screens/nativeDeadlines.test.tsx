// The adapters for the phone's calendar, notifications and app switcher, with the Expo modules mocked.
import * as Calendar from "expo-calendar/legacy";
import * as Notifications from "expo-notifications";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { nativeCalendar } from "@/lib/device/nativeCalendar";
import { hideFromAppSwitcher } from "@/lib/device/nativePrivacy";
import { nativeReminders } from "@/lib/device/nativeReminders";

jest.mock("expo-calendar/legacy");
jest.mock("expo-screen-capture");
// Importing the module, as an automatic mock does, throws under the Android preset.
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const EVENT = { title: "Tax return 2026 due", notes: "", date: "2027-08-02" };
const OWN_CALENDAR = { id: "own", allowsModifications: true, isPrimary: true };
const LINK = { account: "user", path: "/deadlines" };

beforeEach(() => {
  jest.resetAllMocks();
  (Calendar.getCalendarPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (Calendar.getCalendarsAsync as jest.Mock).mockResolvedValue([
    { id: "shared", allowsModifications: true },
    OWN_CALENDAR,
  ]);
  (Calendar.getDefaultCalendarAsync as jest.Mock).mockResolvedValue(OWN_CALENDAR);
  (Calendar.getEventsAsync as jest.Mock).mockResolvedValue([]);
});

it("creates an all-day event on the local day on iOS and on the UTC day on Android", async () => {
  await nativeCalendar.addEvent(EVENT);
  const expectedRange = Platform.select({
    ios: { startDate: new Date(2027, 7, 2), endDate: new Date(2027, 7, 2, 23, 59, 59, 999) },
    default: { startDate: new Date(Date.UTC(2027, 7, 2)), endDate: new Date(Date.UTC(2027, 7, 3)), timeZone: "UTC" },
  } as Record<"ios" | "default", object>);
  const expectedDetails = expect.objectContaining({ ...expectedRange, allDay: true });
  expect(Calendar.createEventAsync).toHaveBeenCalledWith("own", expectedDetails);
});

it("reuses the event that an earlier installation added", async () => {
  (Calendar.getEventsAsync as jest.Mock).mockResolvedValue([{ id: "7", title: EVENT.title }]);
  expect(await nativeCalendar.addEvent(EVENT)).toBe("7");
});

it("adds nothing without a writable calendar", async () => {
  (Calendar.getCalendarsAsync as jest.Mock).mockResolvedValue([{ id: "holidays", allowsModifications: false }]);
  expect(await nativeCalendar.addEvent(EVENT)).toBeNull();
});

it("reports a deleted event as absent", async () => {
  const code = Platform.OS === "ios" ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND";
  (Calendar.getEventAsync as jest.Mock).mockRejectedValue({ code });
  expect(await nativeCalendar.hasEvent("7")).toBe(false);
});

it("cancels reminders that were still being scheduled", async () => {
  const calls: string[] = [];
  (Notifications.scheduleNotificationAsync as jest.Mock).mockImplementation(() => calls.push("schedule"));
  (Notifications.cancelAllScheduledNotificationsAsync as jest.Mock).mockImplementation(() => calls.push("cancel"));
  const reminder = { timeMs: 1, title: "", body: "", link: LINK };
  await Promise.all([nativeReminders.replaceAll([reminder]), nativeReminders.replaceAll([])]);
  expect(calls).toEqual(["cancel", "schedule", "cancel"]);
});

it("reports the tap that started the app, and clears it", () => {
  const response = { notification: { request: { content: { data: LINK } } } };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue(response);
  const listener = jest.fn();
  nativeReminders.addTapListener(listener);
  expect(listener).toHaveBeenCalledWith(LINK);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("hides the app in the app switcher by the platform's means", () => {
  hideFromAppSwitcher();
  const { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } = ScreenCapture;
  expect(Platform.OS === "ios" ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
});
