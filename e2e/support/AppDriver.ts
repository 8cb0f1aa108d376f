import { expect, type Locator, type Page } from "@playwright/test";

import { createI18n } from "@/lib/i18n";
import type { Language } from "@/lib/i18n/format";

import { getStaffLogin } from "../../dev/testing/staff";
import { createEmail, TEST_PASSWORD } from "../../dev/testing/testServer";

export const RECEIPT_PATTERN = /^et008[0-9a-z]{27}$/;

/** Uses the app through its visible texts, which it looks up by translation key so that a flow runs in any language. */
export class AppDriver {
  readonly t: ReturnType<typeof createI18n>["t"];

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = createI18n(language).t;
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(key: string, values?: object): Locator {
    return this.page.getByRole("button", { name: this.t(key, { ...values }) }).first();
  }

  getInput(key: string, values?: object): Locator {
    return this.page.getByLabel(this.t(key, { ...values }), { exact: true }).filter({ visible: true });
  }

  async expectText(key: string, values?: object): Promise<void> {
    await expect(this.getText(this.t(key, { ...values }))).toBeVisible();
  }

  async pressButton(key: string, values?: object): Promise<void> {
    await this.getButton(key, values).click();
  }

  async selectOption(role: "radio" | "checkbox", key: string, values?: object): Promise<void> {
    await this.page
      .getByRole(role)
      .filter({ has: this.page.getByText(this.t(key, { ...values }), { exact: true }) })
      .click();
  }

  /** Unlike page.goto, this does not restart the app. */
  async replaceRoute(path: string): Promise<void> {
    await this.page.evaluate(`router.replace(${JSON.stringify(path)})`);
  }

  async scrollTo(text: string | RegExp, block: ScrollLogicalPosition = "start"): Promise<void> {
    await this.getText(text).evaluate((element, block) => element.scrollIntoView({ block }), block);
  }

  async signIn(email: string, password = TEST_PASSWORD): Promise<void> {
    await this.page.goto("/");
    await this.pressButton("welcome.signIn");
    await this.getInput("welcome.email").fill(email);
    await this.getInput("welcome.password").fill(password);
    await this.pressButton("welcome.signIn");
    await expect(this.getInput("welcome.email")).toBeHidden();
  }

  async signInStaff(role: "advisor" | "agent"): Promise<void> {
    const { email, password } = getStaffLogin(role);
    await this.signIn(email, password);
  }

  async signUp(email = createEmail()): Promise<void> {
    await this.page.goto("/");
    await this.pressButton("welcome.signUp");
    await this.getInput("welcome.email").fill(email);
    await this.getInput("welcome.newPassword", { minLength: 8 }).fill(TEST_PASSWORD);
    await this.pressButton("welcome.signUp");
    await expect(this.getInput("welcome.email")).toBeHidden();
  }

  async expectQuestion(pageId: string, year = 2026): Promise<void> {
    await this.expectText(`pages.${pageId}.title`, { year, previousYear: year - 1 });
  }

  async answerChoice(pageId: string, option: string): Promise<void> {
    await this.expectQuestion(pageId);
    await this.selectOption("radio", `pages.${pageId}.options.${option}.label`);
  }

  async answerMultiChoice(pageId: string, options: string[] = []): Promise<void> {
    await this.expectQuestion(pageId);
    for (const option of options) await this.selectOption("checkbox", `pages.${pageId}.options.${option}.label`);
    await this.pressButton(options.length > 0 ? "common.continue" : "interview.none");
  }

  async fillInputs(pageId: string, textsByField: Record<string, string>): Promise<void> {
    await this.expectQuestion(pageId);
    for (const [name, text] of Object.entries(textsByField))
      await this.getInput(`pages.${pageId}.fields.${name}`).fill(text);
  }

  async answerInputs(pageId: string, textsByField: Record<string, string> = {}): Promise<void> {
    await this.fillInputs(pageId, textsByField);
    await this.pressButton("common.continue");
  }

  async answerCollection(collectionId: string, hasItem: boolean): Promise<void> {
    await this.expectQuestion(collectionId);
    await this.selectOption("radio", hasItem ? "common.yes" : "common.no");
  }

  async confirmList(collectionId: string): Promise<void> {
    await this.expectText(`pages.${collectionId}.listTitle`, { year: 2026 });
    await this.pressButton("common.continue");
  }

  async fillCard(): Promise<void> {
    await this.getInput("payment.fields.cardNumber").fill("4242424242424242");
    await this.getInput("payment.fields.expiry").fill(`12/${(new Date().getFullYear() + 3) % 100}`);
    await this.getInput("payment.fields.securityCode").fill("123");
  }

  async submitReturn(spouseName?: string): Promise<void> {
    await this.selectOption("checkbox", "submit.consent");
    if (spouseName) await this.selectOption("checkbox", "submit.spouseConsent", { name: spouseName });
    await this.pressButton("submit.send");
  }
}
