import { defineConfig } from "@playwright/test";
import which from "which";

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8790";

function findChromium(): string {
  const names = ["chromium", "chromium-browser", "google-chrome"];
  const path = process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return path;
}

export default defineConfig({
  outputDir: "../test-results",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  forbidOnly: !!process.env.CI,
  projects: [
    { name: "flows", testDir: "flows" },
    { name: "screenshots", testDir: "screenshots", timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-background-networking"] },
  },
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT} ../dev/preview/dist`,
    env: { NO_UPDATE_CHECK: "1" },
    url: `http://127.0.0.1:${PREVIEW_PORT}`,
  },
});
