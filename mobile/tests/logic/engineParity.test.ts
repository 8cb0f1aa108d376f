import { execFileSync } from "node:child_process";

import type { Estimate } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";
import { createI18n } from "@/lib/i18n";
import { evaluateAnswers } from "@/lib/interview/evaluation";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import { listSourceSteps } from "@/lib/returns/lineSources";
import { calculateEstimate } from "@/lib/tax/estimate";
import { sumDetails } from "@/lib/tax/explanation";
import { sumBy } from "@/lib/tax/money";

import { getPython } from "../../../dev/scripts/python";
import { createRandomCases, isAlwaysBlocking } from "../support/randomAnswers";

const BATCH_SIZE = 1_000;
const CASES = createRandomCases(11_000, 20_270_110);
const EVALUATIONS = CASES.map(({ answers, year }) => ({ year, ...evaluateAnswers(answers, year, "") }));
const ESTIMATED = EVALUATIONS.filter(({ estimate }) => estimate);
const ESTIMATES = ESTIMATED.map(({ estimate }) => estimate!);

function runServerEvaluation(cases: object[]) {
  const python = getPython();
  const input = cases.map((row) => JSON.stringify(row)).join("\n");
  const output = execFileSync(python.path, ["-m", "erstatto_dev.estimate", "--evaluate"], {
    env: python.env,
    input,
    maxBuffer: 2 ** 28,
  });
  return output
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line.replace(/(?<="computedAt": ")[^"]*/, "")));
}

function sumLinesBetween({ lines }: Estimate, startKey: string | null, endKey: string): number {
  const findIndex = (lineKey: string | null) => lines.findIndex(({ key }) => key === lineKey);
  return sumBy(lines.slice(findIndex(startKey) + 1, findIndex(endKey)), (line) => line.amountCents);
}

/** Reverses every collection. Only their keys are single letters. */
function reverseItems(_key: string, value: unknown) {
  const isCollection = value && typeof value === "object" && "c" in value;
  return isCollection ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it("has an estimate for at least 10,000 of the random households", () => {
  expect(ESTIMATES.length).toBeGreaterThanOrEqual(10_000);
});

it("reaches and answers every field of every page in the households with an estimate", () => {
  const usedFields = new Set(
    ESTIMATED.flatMap(({ steps, visibleAnswers }) =>
      steps.flatMap(({ visibleFields, itemId }) =>
        visibleFields.filter((field) => getAnswer(visibleAnswers, resolvePath(field.path, itemId)) !== undefined),
      ),
    ),
  );
  const pages = CATALOG.sections.flatMap(({ entries }) => entries.flatMap((e) => (e.type === "page" ? [e] : e.pages)));
  const estimableFields = pages.flatMap(({ fields }) => fields).filter((field) => !isAlwaysBlocking(field));
  expect(estimableFields.filter((field) => !usedFields.has(field))).toEqual([]);
});

it.each(Array.from({ length: CASES.length / BATCH_SIZE }, (_, index) => index * BATCH_SIZE))(
  "evaluates the households from index %d exactly as the server does",
  (startIndex) => {
    runServerEvaluation(CASES.slice(startIndex, startIndex + BATCH_SIZE)).forEach((expected, offset) => {
      const { missingFields, blockReasons, estimate } = EVALUATIONS[startIndex + offset];
      const actual = { missingFields, blockReasons, estimate };
      // toEqual is slow, so it runs only to describe a difference.
      if (JSON.stringify(actual) !== JSON.stringify(expected)) expect(actual).toEqual(expected);
    });
  },
);

it("gives the same result whatever the order of the items is", () => {
  const changed = ESTIMATED.slice(0, 2_000).filter(({ normalizedAnswers, year, estimate }) => {
    const reversedAnswers = JSON.parse(JSON.stringify(normalizedAnswers, reverseItems));
    return calculateEstimate(reversedAnswers, year, "").resultCents !== estimate?.resultCents;
  });
  expect(changed).toEqual([]);
});

it("explains the taxable income with the lines above it", () => {
  expect(ESTIMATES.filter((e) => sumLinesBetween(e, null, "taxableIncome") !== e.taxableIncomeCents)).toEqual([]);
});

it("explains the result with the taxes due and paid", () => {
  const sumTaxLines = (e: Estimate) =>
    sumLinesBetween(e, "taxDue", "result") - sumLinesBetween(e, "taxableIncome", "taxDue");
  expect(ESTIMATES.filter((estimate) => sumTaxLines(estimate) !== estimate.resultCents)).toEqual([]);
});

it("explains each line with details that add up to it", () => {
  const lines = ESTIMATES.flatMap((estimate) => estimate.lines).filter(({ statute }) => statute);
  expect(lines.filter((line) => Math.abs(sumDetails(line.details)) !== Math.abs(line.amountCents))).toEqual([]);
});

it("has a text for every line and detail that the engine produces", () => {
  const keys = ESTIMATES.flatMap(({ lines }) => lines).flatMap((line) => [
    ...(line.statute ? ["summary", "explanation"] : ["label"]).map((name) => `estimate.lines.${line.key}.${name}`),
    ...line.details.map(({ key }) => `estimate.details.${key}`),
  ]);
  const i18n = createI18n("en");
  expect([...new Set(keys)].filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

it("has answers behind every line that is not derived from other lines alone", () => {
  const keys = ESTIMATED.slice(0, 2_000).flatMap(({ estimate, steps }) =>
    estimate!.lines
      .filter(({ key, statute }) => statute && listSourceSteps(key, steps).length === 0)
      .map(({ key }) => key),
  );
  expect(new Set(keys)).toEqual(new Set(["lossTransfer", "unusedDeductions", "soli"]));
});
