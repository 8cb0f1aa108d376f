// Reads JSON Lines {"year", "answers"} and prints one Estimate per line, from the app's engine.
import { readFileSync } from "node:fs";
import { createInterface } from "node:readline";

import { Ajv2020 } from "ajv/dist/2020.js";

import type { Answers } from "@/lib/api/types";
import { calculateEstimate } from "@/lib/tax/estimate";

// The engine would ignore a field that it does not know, so the input is held to the API's schema first.
const { components } = JSON.parse(readFileSync(new URL("../../server/openapi.json", import.meta.url), "utf8"));
const ajv = new Ajv2020({ strict: false, validateFormats: false });
const isAnswers = ajv.compile<Answers>({ $ref: "#/components/schemas/Answers", components });

for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() === "") continue;
  const { year, answers } = JSON.parse(line);
  if (!isAnswers(answers)) throw new Error(`answers do not match the schema: ${JSON.stringify(isAnswers.errors?.[0])}`);
  console.log(JSON.stringify(calculateEstimate(answers, year, new Date().toISOString())));
}
