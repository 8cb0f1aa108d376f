// Enters a complete answers document through the question pages, the way a user would.
import { expect } from "@playwright/test";

import type { Answers } from "@/lib/api/types";
import { formatFieldInput } from "@/lib/input/fields";
import { isRedundantList } from "@/lib/interview/navigation";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import type { Collection, Step } from "@/lib/interview/types";
import { getFieldLabel, getOptionLabel, getPageText } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

import { createView } from "../../dev/testing/views";

import type { AppDriver } from "./AppDriver";

async function expectHeading(app: AppDriver, text: string): Promise<void> {
  await expect(app.page.getByRole("heading", { name: text, exact: true })).toBeVisible();
}

async function selectLabel(app: AppDriver, role: "radio" | "checkbox", label: string): Promise<void> {
  const option = app.page.getByRole(role).filter({ has: app.page.getByText(label, { exact: true }) });
  if (role === "radio" || !(await option.isChecked())) await option.click();
}

async function answerPage(app: AppDriver, step: Step, view: ReturnView): Promise<void> {
  const [firstField] = step.visibleFields;
  const getValue = (path: string): unknown => getAnswer(view.answers, resolvePath(path, step.itemId));
  await expectHeading(app, getPageText(step, "title", view, app.t));
  if (firstField.kind === "choice" || firstField.kind === "boolean") {
    await selectLabel(app, "radio", getOptionLabel(step, String(getValue(firstField.path)), app.t));
    if (step.entry.id === "assessmentType") await app.pressButton("common.continue");
  } else if (firstField.kind === "multiChoice") {
    const options = getValue(firstField.path) as string[];
    for (const option of options) await selectLabel(app, "checkbox", getOptionLabel(step, option, app.t));
    await app.pressButton(options.length > 0 ? "common.continue" : "interview.none");
  } else {
    for (const field of step.visibleFields.filter(({ path, defaultValue }) => getValue(path) !== defaultValue)) {
      const input = app.page.getByLabel(getFieldLabel(step, field, app.t), { exact: true }).filter({ visible: true });
      await input.fill(formatFieldInput(getValue(field.path), field, app.language));
    }
    await app.pressButton("common.continue");
  }
}

/** The first required item opens by itself. Any other item starts from its collection's page. */
async function startItem(app: AppDriver, step: Step, collection: Collection, view: ReturnView): Promise<void> {
  const listStep = view.steps.find(({ entry }) => entry === collection)!;
  if (step.itemId !== step.itemIds[0]) {
    await app.pressButton(`pages.${collection.id}.add`);
  } else if (collection.itemConditions.length === 0) {
    await expectHeading(app, getPageText(listStep, "title", view, app.t));
    await selectLabel(app, "radio", app.t("common.yes"));
  }
}

async function confirmCollection(app: AppDriver, step: Step, view: ReturnView): Promise<void> {
  const hasItems = step.itemIds.length > 0;
  await expectHeading(app, getPageText(step, hasItems ? "listTitle" : "title", view, app.t));
  await (hasItems ? app.pressButton("common.continue") : selectLabel(app, "radio", app.t("common.no")));
}

/** Goes from Eligibility to Review. */
export async function answerHousehold(app: AppDriver, answers: Answers): Promise<void> {
  for (const situation of answers.incomeTypes ?? []) {
    await app.selectOption("checkbox", `situations.${situation}`);
  }
  await app.pressButton("eligibility.start", { year: 2026 });

  const view = createView(answers);
  for (const step of view.steps.slice(1)) {
    const { entry, parent } = step;
    if (parent?.hasList && entry === parent.pages[0]) await startItem(app, step, parent, view);
    if (isRedundantList(step, answers)) continue;
    if (entry.type === "collection") await confirmCollection(app, step, view);
    else if (entry.id === "hasTaxNumber") await app.pressButton("pages.taxNumber.alternative");
    else await answerPage(app, step, view);
  }
}
