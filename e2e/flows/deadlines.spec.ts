import { createSampleAnswers } from "../../dev/testing/testServer";
import { expect, test } from "../support/fixtures";

test("the calendar event is remembered offline after a restart, until it is deleted", async ({ app, page, server }) => {
  await page.clock.setSystemTime("2027-01-10T12:00:00Z");
  const filer = await server.createFiler();
  await filer.createReturn(createSampleAnswers());
  await app.signIn(filer.session.user.email);
  await app.pressButton("deadlines.titles.voluntary", { year: 2026 });
  await app.pressButton("calendar.add");
  await app.expectText("calendar.added");
  expect(await page.evaluate(() => localStorage.getItem("calendarEvents"))).toContain('"date":"2030-12-31"');

  await server.setSwitches({ isOffline: true });
  await page.reload();
  await app.expectText("deadlines.duty.voluntaryTitle", { year: 2026 });
  await app.expectText("calendar.added");

  await page.evaluate(() => localStorage.removeItem("calendarEvents"));
  await page.reload();
  await app.pressButton("calendar.add");
  await app.expectText("calendar.added");
  expect(await page.evaluate(() => localStorage.getItem("calendarEvents"))).toContain('"date":"2030-12-31"');
});
