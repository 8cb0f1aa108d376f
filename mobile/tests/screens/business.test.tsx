import { screen, waitFor } from "@testing-library/react-native";

import { deleteAnswer } from "@/lib/interview/paths";

import { FREELANCER } from "../../../dev/testing/households";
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
  await pressButton(/^Assets/);
  await pressButton("Add asset");
  await typeText("What is it?", "Laptop");
  await selectOption("radio", "Computer");
  await typeText("Date of purchase", "3.11.2026");
  await typeText("Price without VAT", "1.000");
  await typeText("VAT on the invoice", "190");
  await pressButton("Save");
  await screen.findByText("These figures are from your last sync");

  await server.setSwitches({});

  expect(await screen.findByText("Fully written off")).toBeVisible();
  expect(screen.queryByText("These figures are from your last sync")).toBeNull();
});

it("shares the statement as a PDF", async () => {
  const shareFile = jest.fn();
  await openStatement(createDevice({ shareFile }));
  await pressButton("Share as PDF");
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [fileName, bytes] = shareFile.mock.calls[0];
  expect([fileName, Buffer.from(bytes).toString("latin1", 0, 4)]).toEqual(["EUER-2026.pdf", "%PDF"]);
});
