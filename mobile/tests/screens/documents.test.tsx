import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Answers } from "@/lib/api/types";
import { deleteAnswer } from "@/lib/interview/paths";
import { getStepPath } from "@/lib/returns/routes";

import { getSampleFile, listStoredDocuments, uploadFile } from "../../../dev/testing/documents";
import { createSampleAnswers, type TestFiler } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { createDevice, type Device } from "../support/device";
import { createPickedFile, readDeviceFiles, setNextPick } from "../support/documents";
import { setUpServer } from "../support/server";

const server = setUpServer();
const LAPTOP_PATH = "taxpayer.workExpenses.laptop.amountCents";

let filer: TestFiler;
let returnId: string;
let device: Device;
let reportNetwork: (isConnected: boolean) => void;

async function createReturn(answers: Answers = createSampleAnswers()) {
  filer = await server.createFiler();
  returnId = (await filer.createReturn(answers)).id;
  device = createDevice({
    addNetworkListener(listener) {
      reportNetwork = listener;
      return () => undefined;
    },
  });
}

async function openHome() {
  await renderApp(server, { filer, device });
  await screen.findByText("Your returns");
}

async function openDocumentsTab() {
  await openHome();
  await selectOption("tab", /Documents/);
}

async function openQuestion(stepKey: string) {
  await openHome();
  act(() => router.push(getStepPath(returnId, stepKey)));
}

async function setConnected(isConnected: boolean) {
  await act(async () => {
    await server.setSwitches({ isOffline: !isConnected });
    reportNetwork(isConnected);
  });
}

async function captureReceipt() {
  setNextPick(device, [createPickedFile(getSampleFile("receipt.jpg"), { name: null })]);
  await pressButton("Take photo");
  await pressButton("Done");
}

async function chooseFile(sampleName: string) {
  setNextPick(device, [createPickedFile(getSampleFile(sampleName))]);
  await pressButton(/PDF or file/);
}

async function expectStored(expectedDocuments: object[]) {
  await waitFor(async () => expect(await listStoredDocuments(filer, returnId)).toMatchObject(expectedDocuments));
}

describe("Documents", () => {
  beforeEach(() => createReturn());

  it("keeps a receipt local while offline and stores it after reconnecting", async () => {
    await openDocumentsTab();
    await setConnected(false);
    await captureReceipt();
    expect(await screen.findByText("On this phone")).toBeVisible();

    await setConnected(true);

    expect(await screen.findByText("1 of 200")).toBeVisible();
    await expectStored([{ type: "receipt", mime: "image/jpeg" }]);
  });

  it("removes a deleted document from the list and the server", async () => {
    await uploadFile(filer, returnId, getSampleFile("invoice.pdf"), { name: "Desk chair" });
    await openDocumentsTab();

    await pressButton(/Desk chair/);
    await pressButton("Delete document");
    await pressButton("Delete for good");

    expect(await screen.findByText("No documents yet")).toBeVisible();
    await expectStored([]);
  });

  it("saves the name, the type and the link", async () => {
    await openDocumentsTab();
    await pressButton("Choose file");
    await chooseFile("invoice.pdf");

    await selectOption("radio", /Invoice/);
    await pressButton(/Link to an answer/);
    await selectOption("radio", /Laptop/);
    await typeText("Name", "New laptop");
    await pressButton("Done");

    await expectStored([{ name: "New laptop", type: "invoice", linkedAnswer: LAPTOP_PATH }]);
  });

  it("offers the file picker when camera access is denied", async () => {
    await openDocumentsTab();
    setNextPick(device, "cameraDenied");
    await pressButton("Take photo");
    await screen.findByText("Erstatto cannot use the camera");

    await chooseFile("invoice.pdf");

    await expectStored([{ name: "invoice" }]);
  });

  it("names the cause of a failed upload", async () => {
    await openDocumentsTab();
    await pressButton("Choose file");
    await chooseFile("password.pdf");
    expect(await screen.findByText(/This PDF has a password/)).toBeVisible();
  });

  it("replaces a file whose upload failed", async () => {
    await openDocumentsTab();
    await pressButton("Choose file");
    await chooseFile("password.pdf");

    await pressButton("Use another file");
    await chooseFile("invoice.pdf");

    await screen.findByDisplayValue("invoice");
    await pressButton("Done");
    await screen.findByText("1 of 200");
    expect(screen.queryByText("Not uploaded yet")).toBeNull();
  });

  it("shows each page of a PDF", async () => {
    await uploadFile(filer, returnId, getSampleFile("invoice.pdf"));
    await openDocumentsTab();
    await pressButton(/invoice/);
    await pressButton("View full size");

    await pressButton("Next page");

    expect(await screen.findByRole("img", { name: "Page 2 of 3" })).toBeVisible();
  });

  it("shares the stored file", async () => {
    const invoice = getSampleFile("invoice.pdf");
    await uploadFile(filer, returnId, invoice);
    const shareFile = jest.spyOn(device.services, "shareFile");
    await openDocumentsTab();
    await pressButton(/invoice/);

    await pressButton("Share or save the file");

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith("invoice.pdf", new Uint8Array(invoice.buffer), "application/pdf"),
    );
  });

  it("links a receipt that is attached at a question", async () => {
    await openQuestion("expenseAmount.laptop");
    await pressButton("Attach a receipt");
    await chooseFile("invoice.pdf");
    await expectStored([{ linkedAnswer: LAPTOP_PATH }]);
  });

  it("warns about an unsent document at sign-out, and then removes its file and key", async () => {
    await openDocumentsTab();
    await setConnected(false);
    await captureReceipt();
    await selectOption("tab", /Settings/);
    await pressButton("Sign out");
    await screen.findByText(/1 document, or a change to it/);

    await pressButton("Sign out and discard");

    await waitFor(async () => expect(await readDeviceFiles(device, filer.session.user.id)).toEqual([]));
    expect([...device.items.keys()].filter((key) => key.includes(filer.session.user.id))).toEqual([]);
  });
});

describe("Scan it instead", () => {
  const getEmployments = async () => (await filer.getReturn(returnId)).answers.taxpayer?.employments;

  async function scanFile(sampleName: string) {
    await createReturn(deleteAnswer(createSampleAnswers(), "taxpayer.employments"));
    await openQuestion("employerName.item1");
    await pressButton(/Scan it instead/);
    await chooseFile(sampleName);
  }

  async function scanStoredFile(sampleName: string) {
    await createReturn(deleteAnswer(createSampleAnswers(), "taxpayer.employments"));
    await uploadFile(filer, returnId, getSampleFile(sampleName), { name: "My statement", type: "wageStatement" });
    await openDocumentsTab();
    await pressButton(/My statement/);
    await pressButton("Fill in my answers");
  }

  it("reads a stored statement without asking when the only employment is empty", async () => {
    await scanStoredFile("statement-2026.pdf");
    expect(await screen.findByDisplayValue("52,000.00")).toBeVisible();
  });

  it("opens the employment's questions when a stored statement cannot be used", async () => {
    await scanStoredFile("statement-2025.pdf");
    await screen.findByText("This statement is for 2025");
    await pressButton("Type it in instead");
    expect(await screen.findByText("Who did you work for?")).toBeVisible();
  });

  it("saves nothing before the user confirms", async () => {
    await scanFile("statement-2026.pdf");
    await screen.findByDisplayValue("52,000.00");
    expect(await getEmployments()).toBeFalsy();
  });

  it("saves a value as the user corrected it", async () => {
    await scanFile("statement-2026.pdf");
    await typeText("Wage tax (line 4)", "7.300");

    await pressButton("Use these values");

    await screen.findByText("Are these all your employers in 2026?");
    await waitFor(async () =>
      expect((await getEmployments())?.item1).toMatchObject({
        printedGrossWageCents: 52_000_00,
        wageTaxCents: 7_300_00,
      }),
    );
  });

  it("fills the chosen employment from a statement that is already stored", async () => {
    await createReturn(createSampleAnswers(100_00));
    await uploadFile(filer, returnId, getSampleFile("statement-2026.pdf"), { type: "wageStatement" });
    await openDocumentsTab();
    await pressButton(/statement-2026/);
    await pressButton(/Fill in my answers/);
    await selectOption("radio", /Nordlicht/);
    await screen.findByText("Replaces your answer of €6,791.00");

    await pressButton("Use these values");

    await waitFor(async () => expect((await getEmployments())?.item1.wageTaxCents).toBe(7_290_00));
  });

  it("does not confirm an invalid correction", async () => {
    await scanFile("statement-2026.pdf");
    await typeText("Wage tax (line 4)", "72900");
    await pressButton("Use these values");
    expect(await screen.findByText(/more than the gross wage/)).toBeVisible();
  });

  it("asks before it discards a correction", async () => {
    await scanFile("statement-2026.pdf");
    await typeText("Wage tax (line 4)", "7300");
    await pressButton("Back");

    await pressButton("Discard");

    expect(await screen.findByText("Who did you work for?")).toBeVisible();
  });

  it("leaves an implausible value empty and asks for it next", async () => {
    await scanFile("unusual-statement-2026.pdf");
    expect(await screen.findByLabelText("Health insurance (line 25)")).toHaveDisplayValue("");

    await pressButton("Use these values");

    expect(await screen.findByText("What was withheld for social insurance?")).toBeVisible();
  });

  it("warns that church tax does not count for a filer who is in no church", async () => {
    await scanFile("unusual-statement-2026.pdf");
    expect(await screen.findByText("€656.10 in line 6 would not count")).toBeVisible();
  });

  it("refuses a statement of another year by name, and lets the user replace it", async () => {
    await scanFile("statement-2025.pdf");
    await screen.findByText("This statement is for 2025");

    await pressButton("Use another file");
    await chooseFile("statement-2026.pdf");

    await screen.findByText("Do these match?");
    await expectStored([{ name: "statement-2026" }]);
  });
});
