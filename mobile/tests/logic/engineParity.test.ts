import { execFileSync } from "node:child_process";

import { createI18n } from "@/lib/i18n";
import { evaluateAnswers } from "@/lib/interview/evaluation";
import { calculateEstimate } from "@/lib/tax/estimate";
import { sumDetails } from "@/lib/tax/explanation";
import { sumBy } from "@/lib/tax/money";

import { getPython } from "../../../dev/scripts/python";
import { createRandomCases } from "../support/randomAnswers";

const CASES = createRandomCases(2_000, 20_270_110);
const EVALUATIONS = CASES.map(({ answers, year }) => evaluateAnswers(answers, year, ""));
const ESTIMATES = EVALUATIONS.flatMap(({ estimate }) => estimate ?? []);

function runServerEngine(cases: object[], flags: string[] = []) {
  const python = getPython();
  const input = cases.map((row) => JSON.stringify(row)).join("\n");
  const output = execFileSync(python.path, ["-m", "erstatto_dev.estimate", ...flags], {
    env: python.env,
    input,
    maxBuffer: 2 ** 28,
  });
  const clearTime = (key: string, value: unknown) => (key === "computedAt" ? "" : value);
  return output
    .toString()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line, clearTime));
}

it("has an estimate for most of the random cases", () => {
  expect(ESTIMATES.length).toBeGreaterThan(CASES.length / 2);
});

it("evaluates the interview exactly as the server does", () => {
  const serverEvaluations = runServerEngine(CASES, ["--evaluate"]);
  EVALUATIONS.forEach(({ missingFields, blockReasons, estimate }, index) => {
    expect({ missingFields, blockReasons, estimate }).toEqual(serverEvaluations[index]);
  });
});

it("assesses couples exactly as the server does", () => {
  const couples = EVALUATIONS.slice(0, 500).map(({ normalizedAnswers }, index) => ({
    year: CASES[index].year,
    answers: {
      household: { ...normalizedAnswers.household, maritalStatus: "married" as const },
      taxpayer: normalizedAnswers.taxpayer,
      spouse: EVALUATIONS[index + 500].normalizedAnswers.taxpayer,
    },
  }));
  const serverEstimates = runServerEngine(couples);
  couples.forEach(({ answers, year }, index) =>
    expect(calculateEstimate(answers, year, "")).toEqual(serverEstimates[index]),
  );
});

it("explains the taxable income with the lines above it", () => {
  for (const { lines, taxableIncomeCents } of ESTIMATES) {
    const incomeLines = lines.slice(
      0,
      lines.findIndex(({ key }) => key === "taxableIncome"),
    );
    expect(sumBy(incomeLines, (line) => line.amountCents)).toBe(taxableIncomeCents);
  }
});

it("explains each line with details that add up to it", () => {
  for (const line of ESTIMATES.flatMap(({ lines }) => lines).filter(({ statute }) => statute)) {
    expect(sumDetails(line.details)).toBe(Math.abs(line.amountCents));
  }
});

it("has a text for every line and detail that the engine produces", () => {
  const keys = ESTIMATES.flatMap(({ lines }) => lines).flatMap((line) => [
    `estimate.lines.${line.key}.${line.statute ? "explanation" : "label"}`,
    ...line.details.map(({ key }) => `estimate.details.${key}`),
  ]);
  const i18n = createI18n("en");
  expect([...new Set(keys)].filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
