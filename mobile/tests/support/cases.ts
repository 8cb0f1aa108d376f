import { readFileSync } from "node:fs";
import { join } from "node:path";

export function loadCases(fileName: string) {
  const text = readFileSync(join(__dirname, "../../../dev/tax-cases", fileName), "utf8");
  return text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
}
