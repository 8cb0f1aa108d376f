import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Answers } from "@/lib/api/types";
import { deleteAnswer, setAnswer } from "@/lib/interview/paths";

import { createSampleAnswers } from "../../../dev/testing/testServer";
import { answerInput, pressButton, renderApp, selectOption, typeText } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

const GROSS_WAGE_PATH = "taxpayer.employments.item1.printedGrossWageCents";
const GROSS_WAGE_LABEL = "Gross wage (line 3)";

async function continueReturn(answers?: Answers) {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn(answers);
  const device = await renderApp(server, { filer });
  await pressButton("Continue return");
  return { device, getReturn: () => filer.getReturn(id) };
}

function openGrossWagePage() {
  return continueReturn(deleteAnswer(createSampleAnswers(), GROSS_WAGE_PATH));
}

it("shows a free estimate after seven questions and requests no payment", async () => {
  const filer = await server.createFiler();
  await renderApp(server, { filer });
  await pressButton("Start return");
  await selectOption("checkbox", "A job");
  await pressButton("Start 2026 return");
  await selectOption("radio", "Single");
  await selectOption("radio", "Hamburg");
  await selectOption("radio", "No");
  await pressButton("None of these");
  await answerInput("Employer", "Nordlicht GmbH");
  await answerInput(GROSS_WAGE_LABEL, "52,000");
  await answerInput("Wage tax (line 4)", "8000");

  // 52,000 - 1,230 - 10,452 in assumed contributions - 36 = 40,282, on which the 2026 tariff is 7,299.
  await pressButton("Estimated refund €701.00");

  expect(await screen.findByText("You get back about")).toBeVisible();
  expect((await filer.listReturns())[0].payments).toEqual([]);
});

it("says that a payment due does not include the expenses yet", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(-250_00), "household.topics"));
  await pressButton(/^Estimated payment due/);
  expect(await screen.findByText("This is not the final figure")).toBeVisible();
});

it("names the missing amount instead of showing a figure", async () => {
  await continueReturn(setAnswer(createSampleAnswers(), "household.circumstances", ["wageReplacement"]));
  expect(await screen.findByText("Needs benefits")).toBeVisible();
});

it("blocks a company pension on the page that reveals it", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(), "taxpayer.employments.item1.furtherLines"));
  await selectOption("checkbox", /^Line 8 or 9/);
  expect(await screen.findByText("Erstatto cannot prepare this return")).toBeVisible();
});

it("shows an inline error for text that is not an amount", async () => {
  await openGrossWagePage();
  await answerInput(GROSS_WAGE_LABEL, "52.0oo");
  expect(await screen.findByText("Enter an amount like 1,234.56.")).toBeVisible();
});

it("keeps invalid text when the user leaves the page and returns", async () => {
  await openGrossWagePage();
  await typeText(GROSS_WAGE_LABEL, "52.0oo");
  await pressButton("Back");
  await screen.findByLabelText("Employer");
  await pressButton("Continue");
  expect(await screen.findByLabelText(GROSS_WAGE_LABEL)).toHaveDisplayValue("52.0oo");
});

it("saves a typed amount when the user goes back", async () => {
  const { getReturn } = await openGrossWagePage();
  await typeText(GROSS_WAGE_LABEL, "1.234,56");
  await pressButton("Back");
  await waitFor(async () => expect((await getReturn()).answers).toHaveProperty(GROSS_WAGE_PATH, 1_234_56));
});

it("stores the default of an input that is left empty", async () => {
  const { getReturn } = await continueReturn(deleteAnswer(createSampleAnswers(), "taxpayer.homeOfficeDayCount"));
  await pressButton("Continue");
  await screen.findByText("Is that everything you spent on your job?");
  await waitFor(async () => expect((await getReturn()).answers.taxpayer?.homeOfficeDayCount).toBe(0));
});

it("refuses wage tax above the gross wage", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(), "taxpayer.employments.item1.wageTaxCents"));
  await answerInput("Wage tax (line 4)", "729000");
  expect(await screen.findByText(/more than the gross wage of €52,000.00/)).toBeVisible();
});

it("lists a postponed question in Review", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(), "bankAccount"));
  await pressButton("Answer later");
  expect(await screen.findByRole("button", { name: "Missing" })).toBeVisible();
});

it("asks for a second employer when the user has declared one", async () => {
  await continueReturn(setAnswer(createSampleAnswers(), "household.circumstances", ["furtherEmployers"]));
  expect(await screen.findByText("Employer 2")).toBeVisible();
});

it("does not ask again for further employers after the only one is entered", async () => {
  const sample = deleteAnswer(createSampleAnswers(), "taxpayer.employments.item1.employerName");
  await continueReturn(sample);
  await answerInput("Employer", "Nordlicht GmbH");
  for (const label of [GROSS_WAGE_LABEL, "Wage tax (line 4)", /line 22a\)/, "Health insurance (line 25)"]) {
    await screen.findByLabelText(label);
    await pressButton("Continue");
  }
  await selectOption("radio", "Class 1");

  await pressButton("None of these");

  expect(await screen.findByText("Did you pay health insurance from your own account?")).toBeVisible();
});

it("stops repeating that the deadline has passed once the user has read it", async () => {
  const filer = await server.createFiler();
  const answers = setAnswer(createSampleAnswers(), "household.filingDutyTriggers", ["capitalLetterS"]);
  await filer.createReturn(deleteAnswer(answers, "address"), 2025);
  await renderApp(server, { filer });
  await pressButton("Continue return");

  await pressButton("Got it");

  expect(screen.queryByText(/A tax advisor can still file/)).toBeNull();
});

it("leaves the question unanswered when the user cancels an added item", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(), "taxpayer.commutes"));
  await selectOption("radio", "Yes");
  await screen.findByText("Commute 1");
  await pressButton("Back");
  expect(await screen.findByRole("radio", { name: "No" })).not.toBeChecked();
});

it("resumes with the unsynced answers after an offline restart", async () => {
  const { device } = await continueReturn();
  await server.setSwitches({ isOffline: true });
  await selectOption("radio", "Single");
  await screen.findByText("Which state do you live in?");
  await screen.findByText(/You are offline/);
  screen.unmount();

  await renderApp(server, { device });
  await pressButton("Continue return");

  expect(await screen.findByText("Which state do you live in?")).toBeVisible();
});

it("opens an estimate line to its arithmetic", async () => {
  await continueReturn(createSampleAnswers());
  await pressButton("Estimated refund €599.00");
  await pressButton(/^Work expenses/);
  expect(screen.getByText("Commute, 28 km × 150 days")).toBeVisible();
});

it("flags an invalid correction in Review instead of keeping the old answer", async () => {
  await continueReturn(createSampleAnswers());
  await pressButton("Postcode");
  await typeText("Postcode", "8033");
  await pressButton("Back");
  expect(await screen.findByText("“8033” is not valid")).toBeVisible();
  expect(screen.getByRole("button", { name: "Answer open questions" })).toBeVisible();
});

it("ignores the second tap of a double tap on the next page", async () => {
  const { getReturn } = await continueReturn(deleteAnswer(createSampleAnswers(), "taxpayer.workExpenses"));
  await selectOption("radio", "Yes");

  fireEvent.press(screen.getByRole("radio", { name: "Work equipment" }));

  await waitFor(async () =>
    expect(Object.values((await getReturn()).answers.taxpayer?.workExpenses ?? {})).toEqual([{}]),
  );
});

it("deletes an item from Review", async () => {
  const { getReturn } = await continueReturn(createSampleAnswers());
  await pressButton("Equipment and other work expenses");
  await pressButton("Delete Laptop");
  await pressButton(/^Delete$/);
  await waitFor(async () => expect((await getReturn()).answers.taxpayer?.workExpenses).toEqual({}));
});

it("shows no figure while the question about further income is postponed", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(), "household.circumstances"));
  expect(await screen.findByText("Needs an answer")).toBeVisible();
});

it("warns against entering the contributions of line 25 again", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(), "taxpayer.insurance"));
  expect(await screen.findByText("€4,550.00 from line 25 already counts")).toBeOnTheScreen();
});
