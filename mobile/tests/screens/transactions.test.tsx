import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { SectionList } from "react-native";

import type { BusinessIds } from "@/lib/api/transactions";
import { getReturnPath } from "@/lib/returns/routes";
import { getImportPath, getListPath, getSortPath } from "@/lib/transactions/routes";

import { getSampleFile, type SampleFile } from "../../../dev/testing/documents";
import type { TestFiler } from "../../../dev/testing/testServer";
import {
  createBankFile,
  createCsvFile,
  createTraderReturn,
  importBankFile,
  listTransactions,
  sortCounterparties,
} from "../../../dev/testing/transactions";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import type { Device } from "../support/device";
import { createPickedFile, setNextPick } from "../support/documents";
import { setUpServer } from "../support/server";

const server = setUpServer();

let filer: TestFiler;
let ids: BusinessIds;
let device: Device;

beforeEach(async () => {
  filer = await server.createFiler();
  ids = await createTraderReturn(filer);
});

async function openScreen(path: string) {
  device = await renderApp(server, { filer });
  await screen.findByText("Your returns");
  act(() => router.push(path));
}

async function chooseFile(file: SampleFile) {
  jest.spyOn(device.services.picker, "pickBankFile").mockResolvedValueOnce(createPickedFile(file));
  await pressButton("Choose a file");
}

it("imports an unknown layout after the amount column is chosen", async () => {
  await openScreen(getImportPath(ids));
  await chooseFile(createCsvFile(["Boekdag;Naam;Bedrag;Saldo", "02.03.2026;Bakkerij Jansen;-5,50;94,50"]));
  await pressButton(/Choose a column/);
  await selectOption("radio", /Bedrag/);
  await pressButton("Show preview");
  await pressButton("Import 1 transaction");
  await screen.findByText("Later");
  expect(await listTransactions(filer, ids)).toMatchObject([{ counterparty: "Bakkerij Jansen", grossCents: -5_50 }]);
});

it("names the line and the value of an unreadable amount", async () => {
  await openScreen(getImportPath(ids));
  await chooseFile(createBankFile(["02.03.2026;Shop;;zwölf"]));
  expect(await screen.findByText("Line 2: “zwölf” is not an amount.")).toBeOnTheScreen();
});

it("keeps a typed transaction through a failed save", async () => {
  await openScreen(getListPath(ids));
  await pressButton("Add a transaction by hand");
  await typeText("Amount including VAT", "1.234,5");
  await typeText("Date of payment", "2.3.2026");
  await server.setSwitches({ forcedStatusCode: 500 });
  await pressButton("Save");
  await screen.findByText("Our server has a problem. Please try again in a moment.");
  await server.setSwitches({});
  await pressButton("Save");
  expect(await screen.findByText("−€1,234.50")).toBeOnTheScreen();
});

it("disables Save while the receipt is being prepared", async () => {
  await openScreen(getListPath(ids));
  await pressButton("Add a transaction by hand");
  setNextPick(device, [createPickedFile(getSampleFile("receipt.jpg"), { encodeJpeg: () => new Promise(() => {}) })]);

  await pressButton(/Attach a receipt/);
  await pressButton(/PDF or file/);

  expect(await screen.findByRole("button", { name: "Uploading the receipt" })).toBeDisabled();
});

it("loads the next page at the end of the list", async () => {
  await importBankFile(filer, ids, createBankFile(Array(130).fill("02.03.2026;Shop;;-1,00")));
  await openScreen(getListPath(ids));
  const countRows = () => screen.UNSAFE_getByType(SectionList).props.sections[0]?.data.length;
  await waitFor(() => expect(countRows()).toBe(100));
  fireEvent(screen.UNSAFE_getByType(SectionList), "endReached");
  await waitFor(() => expect(countRows()).toBe(130));
});

it("leaves the tax office out of the suggestions that are confirmed at once", async () => {
  const names = ["Finanzamt Altona", "Funkwelle AG", "Supermarkt"];
  const createFile = (date: string) => createBankFile(names.map((name) => `${date};${name};;-10,00`));
  await importBankFile(filer, ids, createFile("02.03.2026"));
  await sortCounterparties(filer, ids, {
    "Finanzamt Altona": { category: "vatPayment", vatTreatment: "none" },
    "Funkwelle AG": { category: "phone", vatTreatment: "standard" },
    Supermarkt: { category: "private", vatTreatment: "none" },
  });
  await importBankFile(filer, ids, createFile("10.06.2026"));
  await openScreen(getSortPath(ids));

  await pressButton("Confirm 2 transactions");

  expect(await screen.findByText("Which tax was it?")).toBeOnTheScreen();
});

it("flags unsorted transactions in Review", async () => {
  await importBankFile(filer, ids, createBankFile(["02.03.2026;Shop;;-1,00"]));
  await openScreen(getReturnPath(ids.returnId, "review"));
  expect(await screen.findByText("1 transaction is not sorted")).toBeOnTheScreen();
});
