import type { Locator } from "@playwright/test";

import type { AppDriver } from "./AppDriver";

export function getTab(app: AppDriver, key: string): Locator {
  return app.page.getByRole("tab", { name: app.t(key) });
}

export async function openSupportThread(app: AppDriver): Promise<void> {
  await getTab(app, "messages.title").click();
  await app.pressButton("messages.partners.support");
}

export async function sendText(app: AppDriver, text: string): Promise<void> {
  await app.getInput("messages.input").fill(text);
  await app.page.getByRole("button", { name: app.t("messages.send"), exact: true }).click();
}
