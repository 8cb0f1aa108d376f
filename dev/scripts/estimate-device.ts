// Reads JSON Lines {"year", "answers"} and prints one Estimate per line, from the app's engine.
import { createInterface } from "node:readline";

import { Ajv2020 } from "ajv/dist/2020";

import type { Answers } from "@/lib/api/types";
import { calculateEstimate } from "@/lib/tax/estimate";

import specification from "../../server/openapi.json";

// The engine would ignore a field that it does not know, so the input is validated against the API's schema first.
const ajv = new Ajv2020({ strict: false, validateFormats: false });
const isAnswers = ajv.compile<Answers>({ $ref: "#/components/schemas/Answers", components: specification.components });

createInterface({ input: process.stdin }).on("line", (line) => {
  if (line.trim() === "") return;
  const { year, answers } = JSON.parse(line);
  if (!isAnswers(answers)) throw new Error(`answers do not match the schema: ${JSON.stringify(isAnswers.errors?.[0])}`);
  console.log(JSON.stringify(calculateEstimate(answers, year, new Date().toISOString())));
});
