import { test as baseTest, expect, type Page } from "@playwright/test";

import { startTestServer, type TestServer } from "../../dev/testing/testServer";

import { AppDriver } from "./AppDriver";

async function provideApp(
  page: Page,
  server: TestServer,
  locale: string | undefined,
  provide: (app: AppDriver) => Promise<void>,
): Promise<void> {
  const pageErrors: Error[] = [];
  page.on("pageerror", (error) => pageErrors.push(error));
  await page.addInitScript((url) => localStorage.setItem("apiUrl", url), server.url);
  await provide(new AppDriver(page, locale?.startsWith("de") ? "de" : "en"));
  expect(pageErrors).toEqual([]);
}

/** Each worker runs the real server on a PostgreSQL database of its own. A page error fails the test. */
export const test = baseTest.extend<{ app: AppDriver; secondApp: AppDriver }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer("temporary");
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  app: async ({ page, server, locale }, provide) => {
    await server.setSwitches({});
    await provideApp(page, server, locale, provide);
  },
  // Another user's phone.
  secondApp: async ({ browser, server, locale }, provide) => {
    const page = await browser.newPage();
    await provideApp(page, server, locale, provide);
    await page.close();
  },
});

export { expect };
