import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addCrypto } from "../../../dev/testing/staff";
import { createSampleAnswers, type Switches } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
import { createDevice } from "../support/device";
import { setUpServer } from "../support/server";

const server = setUpServer();

const SUBMIT_LABEL = "Submit to the tax office";
const CONSENT_LABEL = /^My answers are complete/;

/** Opens Payment for a refund below €522, and Submit otherwise. */
async function continuePlannedReturn(refundCents: number, switches: Switches = {}) {
  const filer = await server.createFiler();
  const { id } = await filer.createPlannedReturn(refundCents);
  let notifyNetworkChange: (isConnected: boolean) => void = () => undefined;
  const device = createDevice({
    addNetworkListener(listener) {
      notifyNetworkChange = listener;
      return () => undefined;
    },
  });
  await server.setSwitches(switches);
  await renderApp(server, { filer, device });
  await pressButton("Continue return");
  return { getReturn: () => filer.getReturn(id), disconnect: () => act(() => notifyNetworkChange(false)) };
}

async function openPlanChoice(refundCents: number) {
  const filer = await server.createFiler();
  await filer.createReturn(createSampleAnswers(refundCents));
  await renderApp(server, { filer });
  await pressButton("Continue return");
  await pressButton("Everything is right");
}

async function fillCard() {
  await typeText("Card number", "4242 4242 4242 4242");
  await typeText("Expiry date", `12/${(new Date().getFullYear() + 3) % 100}`);
  await typeText("Security code", "123");
}

it("requires payment before submission for a refund of €400", async () => {
  await openPlanChoice(400_00);
  expect(await screen.findByText("Payment before submission")).toBeVisible();
  expect(screen.getByText(/refund below €522/)).toBeVisible();
});

it("joins two reasons for paying first into one sentence", async () => {
  const filer = await server.createFiler();
  await filer.createReturn(addCrypto(createSampleAnswers(400_00)));
  await renderApp(server, { filer });
  await pressButton("Continue return");
  await pressButton("Everything is right");
  expect(await screen.findByText("Reasons: crypto income and refund below €522.")).toBeVisible();
});

it("says that a voluntary return without a refund need not be filed", async () => {
  await openPlanChoice(-100_00);
  expect(await screen.findByText("You probably do not need to file")).toBeVisible();
});

it("pays once for a double tap", async () => {
  const { getReturn } = await continuePlannedReturn(400_00);
  await fillCard();
  const button = screen.getByRole("button", { name: "Order and pay" });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("Payment received");
  expect((await getReturn()).payments).toHaveLength(1);
});

it("leads from a payment straight to Submit", async () => {
  await continuePlannedReturn(400_00);
  await fillCard();
  await pressButton("Order and pay");
  expect(await screen.findByRole("button", { name: SUBMIT_LABEL })).toBeVisible();
});

it("asks for a card number that is missing", async () => {
  await continuePlannedReturn(400_00);
  await pressButton("Order and pay");
  expect(await screen.findByText("Enter your card number.")).toBeVisible();
});

it("names the fee on Submit if it is due after the refund", async () => {
  await continuePlannedReturn(600_00);
  expect(await screen.findByText(/^The fee of €39.99 is due only after/)).toBeVisible();
});

it("shows the tax number as a tax notice prints it", async () => {
  await continuePlannedReturn(600_00);
  expect(await screen.findByText("41/815/08154")).toBeVisible();
});

it("keeps the card number after a failed payment", async () => {
  await continuePlannedReturn(400_00, { paymentOutcome: "failed" });
  await fillCard();
  await pressButton("Order and pay");
  await screen.findByText("The payment did not go through");
  expect(screen.getByLabelText("Card number")).toHaveDisplayValue("4242 4242 4242 4242");
});

it.each([
  ["Payment", 400_00, "Order and pay"],
  ["Submit", 600_00, SUBMIT_LABEL],
])("disables %s without a connection", async (_, refundCents, buttonLabel) => {
  const { disconnect } = await continuePlannedReturn(refundCents);
  await screen.findByRole("button", { name: buttonLabel });
  await server.setSwitches({ isOffline: true });

  disconnect();

  expect(screen.getByText("Needs a connection")).toBeVisible();
  expect(screen.getByRole("button", { name: buttonLabel })).toBeDisabled();
});

it("shows an inline error and keeps Submit disabled for a 10-digit tax ID", async () => {
  await continuePlannedReturn(600_00);
  await selectOption("checkbox", CONSENT_LABEL);
  expect(screen.getByRole("button", { name: SUBMIT_LABEL })).toBeEnabled();

  await typeText("Tax ID", "8609574271");

  expect(screen.getByText("A tax ID has 11 digits.")).toBeVisible();
  expect(screen.getByRole("button", { name: SUBMIT_LABEL })).toBeDisabled();
});

it("withdraws consent when the tax ID changes", async () => {
  await continuePlannedReturn(600_00);
  await selectOption("checkbox", CONSENT_LABEL);
  await typeText("Tax ID", "65929970489");
  expect(await screen.findByRole("checkbox", { name: CONSENT_LABEL, checked: false })).toBeVisible();
});

it("shows the receipt number of an accepted filing", async () => {
  await continuePlannedReturn(600_00);
  await selectOption("checkbox", CONSENT_LABEL);
  await pressButton(SUBMIT_LABEL);
  expect(await screen.findByText(/^et008/)).toBeVisible();
});

it("shows the gateway's text for a rejected filing and lets the user edit the return", async () => {
  const { getReturn } = await continuePlannedReturn(600_00, { filingOutcome: "rejected" });
  await selectOption("checkbox", CONSENT_LABEL);
  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText(/Identifikationsnummer passt nicht/)).toBeVisible();
  expect((await getReturn()).status).toBe("rejected");

  await pressButton("Correct my return");
  await pressButton(/^Date of birth/);
  await typeText("Date of birth", "2.1.1990");
  await pressButton("Continue");
  await waitFor(async () => expect((await getReturn()).status).toBe("draft"));
});

it("opens the question that a rejection names", async () => {
  await continuePlannedReturn(600_00, { filingOutcome: "rejected" });
  await selectOption("checkbox", CONSENT_LABEL);
  await pressButton(SUBMIT_LABEL);

  await pressButton("Tax ID");

  expect(await screen.findByText("What is your tax ID?")).toBeVisible();
});

it("leads from Submit to the fields that will be sent", async () => {
  await continuePlannedReturn(600_00);
  await pressButton(/^Income tax return/);
  expect(await screen.findByText("Main form")).toBeVisible();
});

it("keeps a tax number with a wrong check digit on its page", async () => {
  await continuePlannedReturn(600_00);
  await pressButton(/^Tax number/);

  await typeText("Tax number", "41/815/08155");
  await pressButton("Continue");

  expect(await screen.findByText(/not a valid tax number/)).toBeVisible();
  expect(screen.getByText("What is your tax number?")).toBeVisible();
});
