import { readFile } from "node:fs/promises";

import { getListPath } from "@/lib/transactions/routes";

import {
  createBankFile,
  createTraderReturn,
  getBankExport,
  importBankFile,
  listTransactions,
  sortCounterparties,
} from "../../dev/testing/transactions";
import { chooseFiles } from "../support/documents";
import { expect, test } from "../support/fixtures";

test("a trade owner imports a bank file, sorts it, attaches a receipt and exports it", async ({
  app,
  server,
  page,
}) => {
  const filer = await server.createFiler();
  const ids = await createTraderReturn(filer);
  await importBankFile(filer, ids, createBankFile(["02.01.2026;Nordlicht Verlag GmbH;RE-2025-090;1.190,00"]));
  await sortCounterparties(filer, ids, { "Nordlicht Verlag GmbH": { category: "sales", vatTreatment: "standard" } });
  await app.signIn(filer.session.user.email);
  await app.expectText("home.returns");
  await page.goto(getListPath(ids));

  await app.pressButton("transactions.menu.title");
  await app.pressButton("transactions.import.open");
  await chooseFiles(app, "transactions.import.choose", getBankExport("sparkasse-csv-camt.csv"));
  await app.expectText("transactions.reasons.pending.text");
  await app.pressButton("transactions.preview.confirm", { count: 7 });

  // The remembered client comes first, and then the name with the most rows.
  await app.expectText("business.categories.sales.description");
  await app.pressButton("transactions.sort.confirm", { count: 1 });
  await app.expectText("transactions.count", { count: 2 });
  await app.pressButton("business.categories.private.label");
  await app.expectText("transactions.count", { count: 1 });
  await app.pressButton("transactions.sort.undo");
  await app.expectText("transactions.count", { count: 2 });
  await app.selectOption("radio", "business.categories.supplies.label");
  await app.getInput("transactions.form.share").fill("50");
  await app.pressButton("transactions.sort.confirm", { count: 2 });
  await app.expectText("transactions.sort.skip");
  await app.pressButton("common.back");
  await app.expectText("transactions.progress", { sortedCount: 4, count: 8 });

  await app.getInput("transactions.search").fill("funkwelle");
  await expect(app.getText("Müßig")).toBeHidden();
  await app.getText("Funkwelle").click();
  await app.pressButton("transactions.form.chooseCategory");
  await app.selectOption("radio", "business.categories.phone.label");
  await app.pressButton("documents.attach.receipt");
  await chooseFiles(app, "documents.sources.files.title", "invoice.pdf");
  await app.expectText("transactions.form.removeReceipt");
  await app.pressButton("transactions.form.save");
  await app.expectText("transactions.progress", { sortedCount: 5, count: 8 });

  await app.pressButton("transactions.menu.title");
  const [download] = await Promise.all([page.waitForEvent("download"), app.pressButton("transactions.export")]);
  const csv = await readFile(await download.path(), "utf8");
  expect(csv).toMatch(/"Funkwelle Telefon AG".*"Telekommunikation".*"invoice"/);
  const shares = (await listTransactions(filer, ids))
    .filter(({ sorting }) => sorting?.category === "supplies")
    .map(({ sorting }) => sorting?.businessSharePercent);
  expect(shares).toEqual([50, 50]);
});
