import type { AppDriver } from "./AppDriver";

/** From the queue. */
export async function openCase(app: AppDriver, lastName: string): Promise<void> {
  await app.getInput("queue.search").fill(lastName);
  await app.page.getByRole("button", { name: lastName }).click();
}

export async function confirmDecision(app: AppDriver, stage: "review" | "readyToFile" | "noticeCheck"): Promise<void> {
  await app.pressButton(`case.decisions.${stage}.label`);
  await app.pressButton(`case.decisions.${stage}.confirm`);
}

/** From Home, for complete answers. */
export async function openPowerOfAttorney(app: AppDriver): Promise<void> {
  await app.pressButton("home.continueReturn");
  await app.pressButton("review.confirm");
  await app.selectOption("radio", "plans.premium.name");
  await app.pressButton("plans.continueWith", { name: "Premium" });
}

export async function grantPowerOfAttorney(app: AppDriver): Promise<void> {
  await app.selectOption("checkbox", "attorney.declaration", { year: 2026 });
  await app.pressButton("attorney.confirm");
}

export async function giveConsent(app: AppDriver): Promise<void> {
  await app.selectOption("checkbox", "submit.consent_advisor");
  await app.pressButton("submit.send_advisor");
}

export async function enterNotice(app: AppDriver, amountText: string, dateText = ""): Promise<void> {
  await app.pressButton("status.enterNotice");
  await app.getInput("notice.amount").fill(amountText);
  await app.getInput("notice.date").fill(dateText);
  await app.pressButton("notice.save");
}

/** A notice that differs from the estimate opens its check. This goes on to the status screen. */
export async function enterDifferingNotice(app: AppDriver, amountText: string): Promise<void> {
  await enterNotice(app, amountText);
  await app.expectText("notice.correct");
  await app.pressButton("common.back");
}
