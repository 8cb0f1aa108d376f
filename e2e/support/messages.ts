import type { Locator } from "@playwright/test";

import type { TestFiler } from "../../dev/testing/testServer";

import type { AppDriver } from "./AppDriver";

export function getTab(app: AppDriver, key: string): Locator {
  return app.page.getByRole("tab", { name: app.t(key) });
}

export function getInboxRow(app: AppDriver, filer: TestFiler): Locator {
  return app.page.getByRole("button", { name: filer.session.user.email.replace("@", ", @") });
}

export async function openSupportThread(app: AppDriver): Promise<void> {
  await getTab(app, "messages.title").click();
  await app.pressButton("messages.partners.support");
}

export async function sendText(app: AppDriver, text: string): Promise<void> {
  await app.getInput("messages.input").fill(text);
  await app.page.getByRole("button", { name: app.t("messages.send"), exact: true }).click();
}
