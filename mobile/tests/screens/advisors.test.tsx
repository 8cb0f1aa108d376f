import { screen, within } from "@testing-library/react-native";

import { getSampleFile, uploadFile } from "../../../dev/testing/documents";
import { FREELANCER } from "../../../dev/testing/households";
import { postMessage } from "../../../dev/testing/messages";
import {
  addCrypto,
  createPremiumReturn,
  fileThroughAdvisor,
  payFee,
  selectPremiumPlan,
  TestAdvisor,
  WAGE_TAX_PATH,
  waitForNextAction,
} from "../../../dev/testing/staff";
import { createSampleAnswers } from "../../../dev/testing/testServer";
import { changeAnswers } from "../../../dev/testing/views";
import { pressButton, pressReturnRow, renderApp, selectOption, typeText } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

const COMMENT = "Line 4 matches your statement.";

async function createCase(lastName?: string) {
  const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
  return { filer, advisor, taxReturn: await createPremiumReturn(filer, 600_00, lastName) };
}

async function renderCommentedReturn() {
  const { filer, advisor, taxReturn } = await createCase();
  await advisor.createNote(taxReturn, { kind: "comment", text: COMMENT, answerPath: WAGE_TAX_PATH });
  await renderApp(server, { filer });
}

it("shows the advisor's comment in Review", async () => {
  await renderCommentedReturn();
  await pressButton("Show status");
  await pressButton(/^Your answers/);
  await screen.findByText("Is everything right?");
  expect(screen.getByText(COMMENT)).toBeVisible();
});

it("tells the filer on Home that the advisor has declined", async () => {
  const { filer, advisor, taxReturn } = await createCase();
  await advisor.declineReturn(taxReturn, "No capacity");
  await renderApp(server, { filer });
  expect(await screen.findByText("Your advisor has declined the Premium order")).toBeVisible();
});

it("shows the advisor's comment in Messages", async () => {
  await renderCommentedReturn();
  await selectOption("tab", /^Messages/);
  await pressButton(/Martina Musterfrau/);
  expect(await screen.findByText(COMMENT)).toBeVisible();
});

it.each([
  ["300", "€99.00"],
  ["2.000", "€380.00"],
])("bills an assessed refund of %s with %s", async (typedAmount, expectedFee) => {
  const { filer, advisor, taxReturn } = await createCase();
  await fileThroughAdvisor(filer, advisor, taxReturn);
  await renderApp(server, { filer });
  await pressButton("Show status");
  await pressButton("I got my tax notice");
  await typeText("Amount on the notice", typedAmount);
  await pressButton("Save the result");
  await screen.findByText(/^Your estimate was/);
  await pressButton("Back");
  expect(await screen.findByRole("button", { name: `Pay the fee of ${expectedFee}` })).toBeVisible();
});

it("shows the advisor which answer changed after approval", async () => {
  const { filer, advisor, taxReturn } = await createCase("Changed");
  await advisor.approveReturn(taxReturn);
  const answers = createSampleAnswers(700_00);
  await filer.saveAnswers(taxReturn.id, { ...answers, taxpayer: { ...answers.taxpayer, lastName: "Changed" } });
  await renderApp(server, { filer: advisor.user });
  await pressButton(/Erika Changed/);
  await screen.findByText("Changed since your approval");
  expect(screen.getAllByLabelText(/^(Before|After): /).map(({ props }) => props.children)).toEqual([
    "€7,291.00",
    "€7,391.00",
  ]);
});

it("tells the advisor about a change that no answer shows", async () => {
  const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
  const answers = changeAnswers(FREELANCER, { "taxpayer.lastName": "Renamed" });
  const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(answers));
  await advisor.approveReturn(taxReturn);
  await filer.saveAnswers(
    taxReturn.id,
    changeAnswers(answers, { "taxpayer.businesses.item1.assets.camera.label": "Drone" }),
  );
  await renderApp(server, { filer: advisor.user });
  await pressButton(/ Renamed/);
  expect(await screen.findByText(/^The bookkeeping has changed/)).toBeVisible();
});

it("leads the advisor from the case to an unread message", async () => {
  const { filer, advisor, taxReturn } = await createCase("Unread");
  await postMessage(filer, taxReturn.id, "Can I deduct my move?");
  await renderApp(server, { filer: advisor.user });
  await pressButton(/Erika Unread/);
  await screen.findByText("Your turn: review");
  await pressButton("1 unread message");
  expect(await screen.findByText("Can I deduct my move?")).toBeOnTheScreen();
});

it("shows the advisor an upload on its request", async () => {
  const { filer, advisor, taxReturn } = await createCase("Uploaded");
  const request = await advisor.createNote(taxReturn, { kind: "documentRequest", text: "The invoice, please." });
  await uploadFile(filer, taxReturn.id, getSampleFile("invoice.pdf", "Monitor.pdf"), { requestId: request.id });
  await renderApp(server, { filer: advisor.user });
  await pressButton(/Erika Uploaded/);
  expect(await screen.findByRole("button", { name: /Monitor/ })).toBeVisible();
});

it("queues a closed return with a worse notice as a notice to check", async () => {
  const { filer, advisor, taxReturn } = await createCase("Closed");
  await fileThroughAdvisor(filer, advisor, taxReturn);
  await filer.http.put(`/returns/${taxReturn.id}/assessment`, { assessedRefundCents: 300_00 });
  await payFee(filer, taxReturn.id);
  await renderApp(server, { filer: advisor.user });
  const row = await screen.findByRole("button", { name: /Erika Closed/ });
  expect(within(row).getByText("Check the notice")).toBeVisible();
});

it("names the rest that a raised quote leaves to pay", async () => {
  const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
  const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(FREELANCER));
  await advisor.approveReturn(taxReturn);
  await payFee(filer, taxReturn.id);
  await filer.saveAnswers(taxReturn.id, addCrypto(FREELANCER));
  await renderApp(server, { filer });
  await pressButton("Continue return");
  expect(await screen.findByText("The remaining €40.00 is due before submission.")).toBeVisible();
});

it("keeps the check of the notice as the current step while the advisor asks for it", async () => {
  const [filer, advisor] = [await server.createFiler(), await TestAdvisor.signIn(server)];
  const taxReturn = await selectPremiumPlan(filer, await filer.createReturn(addCrypto(createSampleAnswers(1_000_00))));
  await fileThroughAdvisor(filer, advisor, taxReturn);
  await filer.http.put(`/returns/${taxReturn.id}/assessment`, { assessedRefundCents: 600_00 });
  await advisor.createNote(taxReturn, { kind: "documentRequest", text: "Please upload the notice." });
  await renderApp(server, { filer });
  await pressReturnRow(2026);
  expect(await screen.findByText("Check of your notice")).toBeVisible();
});

it("shows the rejection beside the advisor's correction", async () => {
  const { filer, advisor, taxReturn } = await createCase();
  await advisor.approveReturn(taxReturn);
  await filer.submitReturn(taxReturn);
  await server.setSwitches({ filingOutcome: "rejected" });
  await advisor.fileReturn(taxReturn);
  await waitForNextAction(filer, taxReturn.id, ["fixRejection"]);
  await advisor.createNote(taxReturn, { kind: "proposal", text: COMMENT, answerPath: WAGE_TAX_PATH, value: 7_000_00 });
  await renderApp(server, { filer });
  await pressButton("Continue return");
  expect(await screen.findByText("The tax office says")).toBeVisible();
});

it("shows the support address on Welcome", async () => {
  await renderApp(server);
  expect(await screen.findByRole("button", { name: /support@example\.org/ })).toBeVisible();
});
