import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { getBusinessPath } from "@/lib/business/routes";
import { deleteAnswer } from "@/lib/interview/paths";

import { FREELANCER } from "../../../dev/testing/households";
import {
  createBankFile,
  createTraderReturn,
  importBankFile,
  sortCounterparties,
} from "../../../dev/testing/transactions";
import { pressButton, pressReturnRow, renderApp, selectOption, typeText } from "../support/app";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();

async function openStatement(device = createDevice()) {
  const filer = await server.createFiler();
  await filer.createReturn(deleteAnswer(FREELANCER, "taxpayer.businesses.item1.assets"));
  await renderApp(server, { filer, device });
  await pressReturnRow(2026);
  await pressButton(/ profit$/);
  await screen.findByText("€10,290.00");
}

it("marks the statement as stale until an asset that was added offline has synced", async () => {
  await openStatement();
  await server.setSwitches({ isOffline: true });
  await pressButton(/^Equipment over €800/);
  await typeText("What is it?", "Laptop");
  await selectOption("radio", "Computer");
  await typeText("Date of purchase", "3.11.2026");
  await typeText("Price without VAT", "1.000");
  await typeText("VAT on the invoice", "190");
  await pressButton("Save");
  await screen.findByText("These figures are from your last sync");

  await server.setSwitches({});

  expect(await screen.findByText("€9,100.00")).toBeVisible();
  expect(screen.queryByText("These figures are from your last sync")).toBeNull();
});

it("adds an asset with the date and the net price of its transaction", async () => {
  const filer = await server.createFiler();
  const ids = await createTraderReturn(filer);
  await importBankFile(filer, ids, createBankFile(["14.04.2026;Technik Nord;Notebook;-1.785,00"]));
  await sortCounterparties(filer, ids, { "Technik Nord": { category: "assetPurchase", vatTreatment: "standard" } });
  await renderApp(server, { filer });
  await screen.findByText("Your returns");
  act(() => router.push(getBusinessPath(ids.returnId, ids.businessId, "assets")));

  await pressButton(/Technik Nord/);
  await typeText("What is it?", "Laptop");
  await selectOption("radio", "Computer");
  await pressButton("Save");

  expect(await screen.findByText("€1,500.00 on 14 April 2026")).toBeVisible();
});

it("shares the statement as a PDF", async () => {
  const shareFile = jest.fn();
  await openStatement(createDevice({ shareFile }));
  await pressButton("Share as PDF");
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [fileName, bytes] = shareFile.mock.calls[0];
  expect([fileName, Buffer.from(bytes).toString("latin1", 0, 4)]).toEqual(["EUER-2026.pdf", "%PDF"]);
});
