// Earlier answers that a later question most likely repeats.
import type { Answers } from "@/lib/api/types";

import { getAnswer, resolvePath } from "./paths";
import type { Field } from "./types";

/** By the path of a field, the paths to copy from, best first. In them, `*` stands for any item. */
const SOURCE_PATHS: Partial<Record<string, string[]>> = {
  "spouse.lastName": ["taxpayer.lastName"],
  "children.*.lastName": ["children.*.lastName", "taxpayer.lastName"],
  "children.*.benefitsOffice": ["children.*.benefitsOffice"],
  "children.*.otherParentName": ["children.*.otherParentName"],
};

function listValues(path: string, answers: Answers): unknown[] {
  if (!path.includes("*")) return [getAnswer(answers, path)];
  const itemIds = Object.keys(getAnswer(answers, path.split(".*")[0]) ?? {});
  return itemIds.map((itemId) => getAnswer(answers, resolvePath(path, itemId)));
}

/** Returns the text that an unanswered field starts with. */
export function findPrefill(field: Field, answers: Answers): string | undefined {
  const values = (SOURCE_PATHS[field.path] ?? []).flatMap((path) => listValues(path, answers));
  return values.find((value) => typeof value === "string");
}
