import { fireEvent, screen } from "@testing-library/react-native";

import type { Answers } from "@/lib/api/types";
import { deleteAnswer, setAnswer } from "@/lib/interview/paths";

import { createSampleAnswers } from "../../../dev/testing/testServer";
import { pressButton, renderApp } from "../support/app";
import { setUpServer } from "../support/server";

const server = setUpServer();

type TestInstance = typeof screen.UNSAFE_root;

/** Opens the first unanswered page. Home stays mounted beneath it. */
async function openQuestion(answers: Answers) {
  const filer = await server.createFiler();
  await filer.createReturn(answers);
  await renderApp(server, { filer });
  await pressButton("Continue return");
}

/** Returns the elements of the whole app that the keystroke renders. React gives each of them a new props object. */
function listRenderedElements(input: TestInstance, text: string): TestInstance[] {
  const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));
  fireEvent.changeText(input, text);
  return screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props));
}

function isComponent({ type }: TestInstance, name: string): boolean {
  return typeof type === "function" && type.name === name;
}

function isWithin(element: TestInstance | null, componentName: string): boolean {
  return element !== null && (isComponent(element, componentName) || isWithin(element.parent, componentName));
}

function listFieldLabels(elements: TestInstance[]): string[] {
  return elements.filter((element) => isComponent(element, "TextField")).map(({ props }) => props.label);
}

it("renders only the edited one of a page's fields on a keystroke", async () => {
  await openQuestion(deleteAnswer(createSampleAnswers(), "address.street"));

  const elements = listRenderedElements(await screen.findByLabelText("Street"), "H");

  expect(screen.getByLabelText("House number")).toBeVisible();
  expect(listFieldLabels(elements)).toEqual(["Street"]);
});

it("renders nothing outside the field on a keystroke, neither the page nor the screens beneath it", async () => {
  await openQuestion(deleteAnswer(createSampleAnswers(), "taxpayer.employments.item1.printedGrossWageCents"));

  const elements = listRenderedElements(await screen.findByLabelText("Gross wage (line 3)"), "5");

  expect(listFieldLabels(elements)).toEqual(["Gross wage (line 3)"]);
  expect(elements.filter((element) => !isWithin(element, "QuestionInput")).length).toBe(0);
});

it("renders a hint that follows the typed value along with the field, and nothing else", async () => {
  await openQuestion(deleteAnswer(createSampleAnswers(), "taxpayer.commutes.commute1.distanceKm"));

  const elements = listRenderedElements(await screen.findByLabelText("Distance, one way"), "10");

  const hintElements = elements.filter((element) => isWithin(element, "DraftHint"));
  expect(hintElements.length).toBeGreaterThan(0);
  expect(elements.filter((element) => !isWithin(element, "QuestionInput")).length).toBe(hintElements.length);
});

it("renders only the search on a keystroke in the tax office's page", async () => {
  const answers = setAnswer(createSampleAnswers(), "taxOffice", { hasTaxNumber: false });
  await openQuestion(answers);

  const elements = listRenderedElements(await screen.findByLabelText("Tax office"), "Ham");

  expect(listFieldLabels(elements)).toEqual(["Tax office"]);
  expect(elements.filter((element) => !isWithin(element, "OfficeSearch")).length).toBe(0);
});
