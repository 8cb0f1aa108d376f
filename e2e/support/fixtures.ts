import { test as baseTest, expect } from "@playwright/test";

import { startTestServer, type TestServer } from "../../dev/testing/testServer";

import { AppDriver } from "./AppDriver";

/** Each worker runs the real server on a PostgreSQL database of its own. A page error fails the test. */
export const test = baseTest.extend<{ app: AppDriver }, { server: TestServer }>({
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
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await server.setSwitches({});
    await page.addInitScript((url) => localStorage.setItem("apiUrl", url), server.url);
    await provide(new AppDriver(page, locale?.startsWith("de") ? "de" : "en"));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
