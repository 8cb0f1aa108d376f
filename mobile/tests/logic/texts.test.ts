import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { CATALOG } from "@/lib/generated/catalog";
import { createI18n, TRANSLATIONS } from "@/lib/i18n";
import { getFieldName } from "@/lib/interview/paths";
import type { Page } from "@/lib/interview/types";

import specification from "../../../server/openapi.json";

const i18n = createI18n("en");
const ENTRIES = CATALOG.sections.flatMap(({ entries }) => entries);

function listUnknownKeys(keys: string[]): string[] {
  return keys.filter((key) => !i18n.exists(key, { count: 2 }));
}

/** Returns each key with the placeholders of its text. */
function listSignatures(node: object, prefix = ""): string[] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [`${prefix}${key} ${value.match(/{{.*?}}/g)?.sort()}`]
      : listSignatures(value, `${prefix}${key}.`),
  );
}

function listPageKeys({ id, fields }: Page): string[] {
  const fieldKeys = fields.flatMap((field) => {
    const name = getFieldName(field.path);
    return [
      `pages.${id}.fields.${name}`,
      ...(field.kind === "boolean" ? ["true", "false"] : field.options).map(
        (option) => `pages.${id}.options.${option}.label`,
      ),
      ...field.blockingOptions.map((option) => `block.reasons.${option}`),
      ...(field.kind === "integer" || field.kind === "distance" ? [`units.${name}`] : []),
      ...(field.isNeededForEstimate ? [`estimateGaps.${name}.short`, `estimateGaps.${name}.long`] : []),
      ...(field.limitPath ? [`validation.limits.${getFieldName(field.limitPath)}`] : []),
    ];
  });
  return [`pages.${id}.title`, `pages.${id}.help`, ...fieldKeys];
}

it("has the same keys and placeholders in German and English", () => {
  expect(listSignatures(TRANSLATIONS.de)).toEqual(listSignatures(TRANSLATIONS.en));
});

it("has the texts of every page", () => {
  const pages = ENTRIES.flatMap((entry) => (entry.type === "page" ? [entry] : entry.pages));
  expect(listUnknownKeys(pages.flatMap(listPageKeys))).toEqual([]);
});

it("has the texts of every collection", () => {
  const names = ["title", "listTitle", "help", "label", "itemName", "itemDescription", "add"];
  const collections = ENTRIES.filter(({ type }) => type === "collection");
  expect(listUnknownKeys(collections.flatMap(({ id }) => names.map((name) => `pages.${id}.${name}`)))).toEqual([]);
});

it("has a text for every code that the API sends", () => {
  const { ErrorResponse, TaxReturnResponse } = specification.components.schemas;
  const { status, nextAction, prepayReasons, filingDutyReasons } = TaxReturnResponse.properties;
  const keys = [
    ...ErrorResponse.properties.code.enum.map((code) => `errors.${code}`),
    ...status.enum.map((code) => `statuses.${code}`),
    ...nextAction.enum.map((code) => `nextActions.${code}`),
    ...prepayReasons.items.enum.map((code) => `plans.prepayReasons.${code}`),
    ...filingDutyReasons.items.enum.map((code) => `filingDuty.reasons.${code}`),
  ];
  expect(listUnknownKeys(keys)).toEqual([]);
});

it("has every key that a component names", () => {
  const directory = join(__dirname, "../../components");
  const fileNames = readdirSync(directory, { recursive: true, encoding: "utf8" }).filter((name) =>
    name.endsWith(".tsx"),
  );
  const source = fileNames.map((name) => readFileSync(join(directory, name), "utf8")).join("");
  const keyPattern = new RegExp(`(?<=")(?:${Object.keys(TRANSLATIONS.en).join("|")})\\.[\\w.]+(?=")`, "g");
  expect(listUnknownKeys(source.match(keyPattern) ?? [])).toEqual([]);
});
