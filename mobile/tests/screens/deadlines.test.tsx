import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { setAnswer } from "@/lib/interview/paths";

import { readCalendarEvents } from "../../../dev/preview/fakeCalendar";
import { readReminders } from "../../../dev/preview/fakeReminders";
import { selectPremiumPlan } from "../../../dev/testing/staff";
import { createSampleAnswers } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption } from "../support/app";
import { createDevice, type Device } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();
const COMPULSORY_ANSWERS = setAnswer(createSampleAnswers(), "household.filingDutyTriggers", ["capitalLetterS"]);

const listEventDates = ({ webStorage }: Device) => Object.values(readCalendarEvents(webStorage)).map((e) => e.date);
const listReminderYears = ({ webStorage }: Device) =>
  readReminders(webStorage).map(({ timeMs }) => new Date(timeMs).getFullYear());

async function openDeadlines(options: Parameters<typeof renderApp>[1]) {
  const device = await renderApp(server, options);
  await selectOption("tab", "Deadlines");
  return device;
}

async function addToCalendar() {
  await pressButton("Add to calendar");
  await screen.findByText("In your calendar");
}

// The phone's clock runs from the test server's date.
beforeAll(() => {
  const getRealTime = Date.now;
  const offsetMs = Date.parse("2027-01-10T12:00:00Z") - getRealTime();
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + offsetMs);
});

it("creates a calendar event with the due date", async () => {
  const device = await openDeadlines({ filer: await server.createFiler() });
  await addToCalendar();
  expect(Object.values(readCalendarEvents(device.webStorage))).toMatchObject([
    { title: "Tax return 2026 due", date: "2027-08-02" },
  ]);
});

it("adds one event for a double tap", async () => {
  const device = await openDeadlines({ filer: await server.createFiler() });
  const addEvent = jest.spyOn(device.services.calendar, "addEvent");
  fireEvent.press(await screen.findByRole("button", { name: "Add to calendar" }));
  fireEvent.press(screen.getByRole("button", { name: "Add to calendar" }));
  await screen.findByText("In your calendar");
  expect(addEvent).toHaveBeenCalledTimes(1);
});

it("shows the date to enter by hand when calendar access is denied", async () => {
  const device = createDevice({ copyText: jest.fn() });
  device.items.set("isCalendarDenied", "true");
  await openDeadlines({ filer: await server.createFiler(), device });
  await pressButton("Add to calendar");
  await pressButton("Copy date");
  expect(device.services.copyText).toHaveBeenCalledWith("2 August 2027");
});

it("replaces the event when an advisor plan moves the date", async () => {
  const filer = await server.createFiler();
  const taxReturn = await filer.createReturn(COMPULSORY_ANSWERS);
  const device = await openDeadlines({ filer });
  await addToCalendar();
  await selectPremiumPlan(filer, taxReturn);
  await addToCalendar();
  expect(listEventDates(device)).toEqual(["2028-02-29"]);
});

it("moves the reminders when filing turns out to be voluntary", async () => {
  const filer = await server.createFiler();
  const device = await openDeadlines({ filer });
  fireEvent.press(await screen.findByRole("switch", { name: /Remind me/ }));
  await waitFor(() => expect(listReminderYears(device)).toEqual([2027, 2027, 2027]));
  await filer.createReturn(createSampleAnswers());
  await waitFor(() => expect(listReminderYears(device)).toEqual([2030, 2030, 2030]));
});

it("cancels the reminders on filing", async () => {
  const filer = await server.createFiler();
  const taxReturn = await filer.createPlannedReturn(600_00);
  const device = await openDeadlines({ filer });
  fireEvent.press(await screen.findByRole("switch", { name: /Remind me/ }));
  await waitFor(() => expect(listReminderYears(device)).toEqual([2030, 2030, 2030]));
  await filer.submitReturn(taxReturn);
  await waitFor(() => expect(listReminderYears(device)).toEqual([]));
});

it("cancels the reminders on sign-out", async () => {
  const device = await openDeadlines({ filer: await server.createFiler() });
  fireEvent.press(await screen.findByRole("switch", { name: /Remind me/ }));
  await waitFor(() => expect(listReminderYears(device)).toHaveLength(3));
  await selectOption("tab", "Settings");
  await pressButton("Sign out");
  await waitFor(() => expect(listReminderYears(device)).toEqual([]));
});
