import { getSampleFile, type SampleFile } from "../../dev/testing/documents";

import type { AppDriver } from "./AppDriver";

/** Presses the button with the text of key, and answers the file dialog that it opens. A string names a sample. */
export async function chooseFiles(app: AppDriver, key: string, ...files: (SampleFile | string)[]): Promise<void> {
  const payloads = files.map((file) => (typeof file === "string" ? getSampleFile(file) : file));
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.pressButton(key)]);
  await chooser.setFiles(payloads);
}

export async function openDocumentsTab(app: AppDriver): Promise<void> {
  await app.page.getByRole("tab", { name: app.t("documents.title") }).click();
}

export async function scanStatement(app: AppDriver, sampleName: string): Promise<void> {
  await app.pressButton("documents.scan.offer");
  await chooseFiles(app, "documents.sources.files.title", sampleName);
}
