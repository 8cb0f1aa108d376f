import type { Sorting } from "@/lib/api/types";
import { getReturnPath } from "@/lib/returns/routes";
import { getImportPath, getListPath, getSortPath } from "@/lib/transactions/routes";

import { FREELANCER } from "../../dev/testing/households";
import {
  createBankFile,
  createCsvFile,
  createTraderReturn,
  getBankExport,
  importBankFile,
  sortCounterparties,
} from "../../dev/testing/transactions";
import { changeAnswers } from "../../dev/testing/views";
import { chooseFiles } from "../support/documents";
import { test } from "../support/fixtures";
import { describeVariants } from "../support/screenshots";

const ROWS = [
  ...["09", "10", "11", "12"].map((month) => `03.${month}.2026;Funkwelle Telefon AG;Mobilfunk, Kundennr. 4711;-44,90`),
  "14.10.2026;Nordlicht Verlag GmbH;RE-2026-031;23.800,00",
  "18.12.2026;Nordlicht Verlag GmbH;RE-2026-044 Einbauregal Empfang, Schlussrechnung;11.900,00",
  "23.12.2026;Holzgroßhandel Norddeutschland GmbH & Co. KG;Eiche massiv, Lieferschein 88213;-2.380,00",
  "12.12.2026;Supermarkt am Hafen;Kartenzahlung;-63,18",
  "09.12.2026;Stadtwerke Musterstadt;Abschlag Dezember;-84,00",
  "10.11.2026;Stadtwerke Musterstadt;Abschlag November;-84,00",
];
const SORTINGS: Record<string, Sorting> = {
  "Nordlicht Verlag GmbH": { category: "sales", vatTreatment: "standard" },
  "Funkwelle Telefon AG": { category: "phone", vatTreatment: "standard", businessSharePercent: 50 },
  "Supermarkt am Hafen": { category: "private", vatTreatment: "none" },
};

describeVariants((captureScreen) => {
  test("importing transactions", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const ids = await createTraderReturn(filer);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(getListPath(ids));
    await app.expectText("transactions.empty.title");
    await captureScreen(app, "transactions-empty");
    await app.pressButton("transactions.import.open");
    await captureScreen(app, "import-start");
    await chooseFiles(app, "transactions.import.choose", "invoice.pdf");
    await app.expectText("errors.bankFileIsPdf");
    await captureScreen(app, "import-refused");

    const unknownFile = createCsvFile(["Boekdag;Naam;Bedrag;Saldo", "03/02/2026;Bakkerij Jansen;-5,50;94,50"]);
    await chooseFiles(app, "transactions.import.choose", unknownFile);
    await app.expectText("transactions.mapping.heading");
    await captureScreen(app, "import-mapping");
    await app.pressButton("transactions.mapping.required");
    await captureScreen(app, "import-mapping-columns");

    await importBankFile(filer, ids, createBankFile(ROWS));
    await page.goto(getImportPath(ids));
    await app.expectText("transactions.undo.history");
    await app.scrollTo(app.t("transactions.undo.history"), "center");
    await captureScreen(app, "import-history");
    await app.pressButton("transactions.sort.undo");
    await captureScreen(app, "import-undo");
    await app.pressButton("common.cancel");
    await chooseFiles(app, "transactions.import.choose", getBankExport("paypal.csv"));
    await app.expectText("transactions.preview.file");
    await captureScreen(app, "import-preview");
    await app.pressButton("common.back");
    const skippedRows = ["12.12.2026;SUPERMARKT HAFEN 17;;-63,18", "08.01.2027;Finanzamt;USt 12/2026;-1.520,00"];
    await chooseFiles(app, "transactions.import.choose", createBankFile([ROWS[0], ...skippedRows]));
    await app.expectText("transactions.preview.nothingNew");
    await captureScreen(app, "import-preview-skipped");
  });

  test("sorting transactions", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const earlierIds = await createTraderReturn(filer, 2025);
    await importBankFile(filer, earlierIds, createBankFile(ROWS.map((row) => row.replace(".2026", ".2025"))));
    await sortCounterparties(filer, earlierIds, SORTINGS);
    const ids = await createTraderReturn(filer);
    await importBankFile(filer, ids, createBankFile(ROWS));
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(getReturnPath(ids.returnId, "review"));
    await app.expectText("transactions.notice.action");
    await captureScreen(app, "review-unsorted");
    await page.goto(getSortPath(ids));
    await app.expectText("transactions.sort.suggestionsTitle");
    await captureScreen(app, "sort-suggestions");
    await app.pressButton("transactions.sort.confirm", { count: 7 });
    await app.expectText("transactions.sort.skip");
    await captureScreen(app, "sort-categories");
    await app.pressButton("business.categories.private.label");
    await app.expectText("transactions.count", { count: 1 });
    await app.selectOption("radio", "business.categories.goods.label");
    await captureScreen(app, "sort-details");
    await app.pressButton("transactions.sort.confirm", { count: 1 });
    await app.expectText("transactions.sort.doneTitle");
    await captureScreen(app, "sort-done");
  });

  test("sorting as a small business", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const answers = changeAnswers(FREELANCER, { "taxpayer.businesses.item1.recordKeeping": "transactions" });
    const ids = { returnId: (await filer.createReturn(answers)).id, businessId: "taxpayer-item1" };
    const rows = [
      "10.03.2026;Finanzamt Hamburg-Altona;ESt-Vorauszahlung 1. Vj. 2026;-400,00",
      "10.04.2026;Finanzamt Hamburg-Altona;USt 1. Vj. 2026;-22,80",
      "02.05.2026;Pixelwerk Software;Jahresabo;-143,88",
    ];
    await importBankFile(filer, ids, createBankFile(rows));
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(`/returns/${ids.returnId}/interview?step=businessStatement.item1`);
    await app.pressButton("transactions.sort.open", { count: 3 });
    await app.expectText("transactions.taxOffice.title");
    await captureScreen(app, "sort-tax-office");
    await app.pressButton("transactions.sort.skip");
    await app.expectText("transactions.count", { count: 1 });
    await app.selectOption("radio", "business.categories.software.label");
    await captureScreen(app, "sort-details-small-business");
    await app.pressButton("transactions.sort.confirm", { count: 1 });
    await app.expectText("transactions.sort.skippedText");
    await captureScreen(app, "sort-skipped");
  });

  test("the list and one transaction", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const ids = await createTraderReturn(filer);
    await importBankFile(filer, ids, createBankFile(ROWS));
    await sortCounterparties(filer, ids, SORTINGS);
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    const listPattern = `${server.url}/returns/*/businesses/*/transactions?*`;
    await page.route(listPattern, () => undefined);
    await page.goto(getListPath(ids));
    await app.expectText("transactions.filters.all");
    await captureScreen(app, "transactions-loading");
    await page.route(listPattern, (route) => route.fulfill({ status: 500 }));
    await page.reload();
    await app.expectText("errors.title");
    await captureScreen(app, "transactions-error");
    await page.unrouteAll();
    await app.pressButton("common.retry");
    await captureScreen(app, "transactions-list");
    await app.pressButton("transactions.menu.title");
    await captureScreen(app, "transactions-menu");
    await app.pressButton("common.close");
    await app.getInput("transactions.search").fill("Zeppelin");
    await app.expectText("transactions.noMatch.title");
    await captureScreen(app, "transactions-no-match");
    await app.getInput("transactions.search").fill("funk");

    await app.getText("Funkwelle").click();
    await app.expectText("transactions.form.vat");
    await captureScreen(app, "transaction");
    await app.pressButton("business.categories.phone.description");
    await captureScreen(app, "transaction-categories");
    await app.pressButton("common.close");
    await app.pressButton("common.back");
    await app.pressButton("transactions.add");
    await app.getInput("transactions.form.date").fill("28.12.2026");
    await app.pressButton("transactions.form.save");
    await captureScreen(app, "transaction-new");

    await server.setSwitches({ isOffline: true });
    await page.goto(getListPath(ids));
    await app.expectText("connection.required");
    await captureScreen(app, "transactions-offline");
  });

  test("transactions of a filed return", async ({ app, server, page }) => {
    const filer = await server.createFiler();
    const ids = await createTraderReturn(filer);
    await importBankFile(filer, ids, createBankFile(ROWS));
    await sortCounterparties(filer, ids, SORTINGS);
    const filedReturn = { ...(await filer.getReturn(ids.returnId)), status: "submitted" };
    const headers = { "Access-Control-Allow-Origin": "*" };
    await page.route(`${server.url}/returns`, (route) => route.fulfill({ json: [filedReturn], headers }));
    await app.signIn(filer.session.user.email);
    await app.expectText("home.returns");
    await page.goto(getListPath(ids));
    await app.expectText("transactions.lockedText");
    await captureScreen(app, "transactions-filed");
    await app.getText("Nordlicht").click();
    await captureScreen(app, "transaction-filed");
  });
});
