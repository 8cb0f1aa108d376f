import { screen } from "@testing-library/react-native";

import { fileReturn, saveNotice } from "../../../dev/testing/notices";
import { createPremiumReturn, fileThroughAdvisor, TestAdvisor } from "../../../dev/testing/staff";
import { pressButton, pressReturnRow, renderApp, typeText } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

const CORRECTION_LABEL = "What is wrong, and what is right?";
const CORRECTION = "Die Spende betrug 300 €.";

async function openFiledReturn() {
  const filer = await server.createFiler();
  await fileReturn(filer);
  await renderApp(server, { filer });
  await pressButton("Show status");
}

it("returns to the status screen after a notice that matches", async () => {
  await openFiledReturn();
  await pressButton("I got my tax notice");
  await typeText("Amount on the notice", "600");
  await pressButton("Save the result");
  expect(await screen.findByRole("button", { name: "Pay the fee of €39.99" })).toBeVisible();
});

it("does not call a result of zero a refund", async () => {
  await openFiledReturn();
  await pressButton("I got my tax notice");
  await typeText("Amount on the notice", "0");
  await pressButton("Save the result");
  expect(await screen.findByText("Result on your notice")).toBeVisible();
});

it("says why a date before the filing is refused", async () => {
  await openFiledReturn();
  await pressButton("I got my tax notice");
  await typeText("Amount on the notice", "600");
  await typeText("Date of the notice (for your deadline)", "12.01.2026");
  await pressButton("Save the result");
  expect(await screen.findByText(/^The notice cannot be older than your filing/)).toBeVisible();
});

it("keeps a letter's text after going back", async () => {
  await openFiledReturn();
  await pressButton("I need to correct something");
  await typeText(CORRECTION_LABEL, CORRECTION);
  await pressButton("Back");
  await pressButton("I need to correct something");
  expect(await screen.findByLabelText(CORRECTION_LABEL)).toHaveDisplayValue(CORRECTION);
});

it("shows the letter on a retry after a failed request", async () => {
  await openFiledReturn();
  await pressButton("I need to correct something");
  await typeText(CORRECTION_LABEL, CORRECTION);
  await server.setSwitches({ forcedStatusCode: 500 });
  await pressButton("Show the letter");
  await screen.findByRole("button", { name: "Try again" });
  await server.setSwitches({});
  await pressButton("Try again");
  expect(await screen.findByText(new RegExp(CORRECTION))).toBeVisible();
});

it("tells the filer that the advisor handles the objection", async () => {
  const filer = await server.createFiler();
  const taxReturn = await createPremiumReturn(filer, 600_00);
  await fileThroughAdvisor(filer, await TestAdvisor.signIn(server), taxReturn);
  await saveNotice(filer, taxReturn);
  await renderApp(server, { filer });
  await pressReturnRow(2026);
  expect(await screen.findByText("Martina Musterfrau handles the objection")).toBeVisible();
});
