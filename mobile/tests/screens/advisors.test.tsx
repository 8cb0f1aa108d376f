import { screen } from "@testing-library/react-native";

import { createPremiumReturn, fileThroughAdvisor, TestAdvisor, WAGE_TAX_PATH } from "../../../dev/testing/staff";
import { createSampleAnswers } from "../../../dev/testing/testServer";
import { pressButton, renderApp, selectOption, typeText } from "../support/app";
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

it("shows the support address on Welcome", async () => {
  await renderApp(server);
  expect(await screen.findByRole("button", { name: /support@example\.org/ })).toBeVisible();
});
