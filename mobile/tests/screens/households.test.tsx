import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Answers } from "@/lib/api/types";
import { deleteAnswer } from "@/lib/interview/paths";

import { FAMILY, INVESTOR, STUDENT } from "../../../dev/testing/households";
import { createSampleAnswers } from "../../../dev/testing/testServer";
import { changeAnswers } from "../../../dev/testing/views";
import { answerInput, pressButton, renderApp, selectOption, typeText } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

async function continueReturn(answers: Answers) {
  const filer = await server.createFiler();
  const { id } = await filer.createReturn(answers);
  await renderApp(server, { filer });
  await pressButton("Continue return");
  return () => filer.getReturn(id);
}

it("adds crypto to the prepayment reasons of a refund of €1,000", async () => {
  const getReturn = await continueReturn(createSampleAnswers(1_000_00));
  await pressButton("Sources of income");
  await selectOption("checkbox", "Crypto");
  await pressButton("Continue");
  await selectOption("checkbox", /^Staking/);
  await pressButton("Continue");
  await answerInput("Staking and lending rewards", "100");

  await waitFor(async () => expect(await getReturn()).toMatchObject({ status: "ready", prepayReasons: ["crypto"] }));
});

it("asks about the spouse by name", async () => {
  await continueReturn(deleteAnswer(FAMILY, "spouse.employments.item1.printedGrossWageCents"));
  expect(await screen.findByText("How much did Max earn there before tax?")).toBeVisible();
});

it("stores a sibling's child benefit office when the parent just continues", async () => {
  const getReturn = await continueReturn(deleteAnswer(FAMILY, "children.item2.benefitsOffice"));
  await screen.findByDisplayValue("Nordrhein-Westfalen West");
  await pressButton("Continue");
  await waitFor(async () => expect((await getReturn()).answers).toEqual(FAMILY));
});

it("prefills the first child's last name with the filer's", async () => {
  await continueReturn(deleteAnswer(deleteAnswer(FAMILY, "children.item1.lastName"), "children.item2.lastName"));
  expect(await screen.findByLabelText("Last name")).toHaveDisplayValue("Mustermann");
});

it("prefills the spouse's last name with the filer's", async () => {
  await continueReturn(deleteAnswer(FAMILY, "spouse.lastName"));
  expect(await screen.findByLabelText("Last name")).toHaveDisplayValue("Mustermann");
});

describe("a period of months", () => {
  const answers = changeAnswers(FAMILY, {
    "children.item1.birthDate": "2005-03-10",
    "children.item1.adultStatus": "training",
  });

  it("is the whole year when the user just continues", async () => {
    const getReturn = await continueReturn(answers);
    await screen.findByText("First month");
    await pressButton("Continue");
    await waitFor(async () =>
      expect((await getReturn()).answers.children?.item1).toMatchObject({ statusStartMonth: 1, statusEndMonth: 12 }),
    );
  });

  it("never starts after its last month", async () => {
    const getReturn = await continueReturn(answers);
    await selectOption("radio", "First month: August");
    await selectOption("radio", "Last month: March");
    await waitFor(async () =>
      expect((await getReturn()).answers.children?.item1).toMatchObject({ statusStartMonth: 3, statusEndMonth: 3 }),
    );
  });
});

it("stores the recommended assessment type when the couple keeps the default", async () => {
  const getReturn = await continueReturn(deleteAnswer(FAMILY, "household.assessmentType"));
  await screen.findByText("Recommended");
  await pressButton("Continue");
  await waitFor(async () => expect((await getReturn()).answers.household?.assessmentType).toBe("joint"));
});

it("marks the estimate as provisional while the figures come from a payslip", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(), "taxpayer.employments.item1.employerName"));
  await pressButton("I don't have the wage statement yet");
  await pressButton(/^Estimated refund/);
  expect(await screen.findByText("This estimate is provisional")).toBeVisible();
});

it("shows the loss as the headline of a loss year", async () => {
  await continueReturn(STUDENT);
  await pressButton("Estimated loss €2,748.00");
  expect(await screen.findByText("Your loss for other years")).toBeVisible();
});

it("says that filing is needless before it asks for the filer's name", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(0), "taxpayer.lastName"));
  await screen.findByLabelText("Last name");
  expect(screen.getByText("You probably do not need to file")).toBeVisible();
});

it("keeps saying that filing is needless while the typed name is not synced", async () => {
  await continueReturn(deleteAnswer(createSampleAnswers(0), "taxpayer.lastName"));
  await typeText("Last name", "Mustermann");
  fireEvent(screen.getByLabelText("Last name"), "blur");
  expect(screen.getByText("You probably do not need to file")).toBeVisible();
});

it("says why a payment is due", async () => {
  await continueReturn(INVESTOR);
  await pressButton(/^Estimated payment due/);
  expect(await screen.findByText(/Your foreign broker withheld no German tax/)).toBeVisible();
});

it("says by when a compulsory return is due", async () => {
  await continueReturn(INVESTOR);
  await pressButton(/^Estimated payment due/);
  expect(await screen.findByText("You have to file by 2 August 2027")).toBeVisible();
});

it("shows the flat tax as a quarter of the taxable capital income", async () => {
  await continueReturn(changeAnswers(INVESTOR, { incomeTypes: ["employment", "capital"] }));
  await pressButton(/^Estimated/);
  await pressButton(/^Flat tax on capital income/);
  expect(screen.getByText("25% of €2,800")).toBeVisible();
  expect(screen.getByText("700.00")).toBeVisible();
});

it("says why a line is zero", async () => {
  await continueReturn(FAMILY);
  await pressButton(/^Estimated refund/);
  expect(await screen.findByText("Child benefit is worth more to you")).toBeVisible();
});

it("says why an expense below the allowance changed nothing", async () => {
  await continueReturn(changeAnswers(createSampleAnswers(), { "taxpayer.commutes": {}, "taxpayer.workExpenses": {} }));
  await pressButton(/^Estimated/);
  await pressButton(/^Work expenses/);
  expect(screen.getByText("Topped up to the flat allowance of €1,230")).toBeVisible();
});

it("leads from a suggestion past the spouse's topics to its amount", async () => {
  await continueReturn(changeAnswers(FAMILY, { "household.topics": [], deductions: {} }));
  await pressButton(/^Your service charges/);
  await selectOption("checkbox", /^Craftsmen or help at home/);
  await pressButton("Continue");
  expect(await screen.findByText("What did you pay for work in your home?")).toBeVisible();
});

it("withdraws an income type that was selected by mistake from its first page", async () => {
  const getReturn = await continueReturn(
    changeAnswers(createSampleAnswers(), { incomeTypes: ["employment", "trade"] }),
  );
  await pressButton("Delete Business 1");
  await pressButton(/^Delete$/);
  await waitFor(async () => expect((await getReturn()).answers.incomeTypes).toEqual(["employment"]));
});

it("returns to Review when a correction deletes the last item of a list", async () => {
  await continueReturn(INVESTOR);
  await pressButton(/^Properties/);
  await pressButton("Delete Ringstraße 4");
  await pressButton(/^Delete$/);
  expect(await screen.findByText("Is everything right?")).toBeVisible();
});

it("warns in Review about health insurance from both payroll and own account", async () => {
  const insurance = { healthInsuranceType: "private", basicHealthCents: 3_400_00, careCents: 0, healthRefundCents: 0 };
  await continueReturn(changeAnswers(createSampleAnswers(), { "taxpayer.insurance": insurance }));
  expect(await screen.findByText("Health insurance counts twice")).toBeVisible();
});

it("offers to carry over the answers of another year", async () => {
  const filer = await server.createFiler();
  await filer.createReturn(createSampleAnswers(), 2025);
  await renderApp(server, { filer });
  await pressButton("Start return");
  await selectOption("checkbox", "A job");
  await pressButton("Start 2026 return");

  await pressButton("Copy answers");

  expect(await screen.findByRole("radio", { name: "Single" })).toBeChecked();
});
