import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type { FigureKey, TimelineEvent } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";
import { createI18n, TRANSLATIONS } from "@/lib/i18n";
import { getFieldName } from "@/lib/interview/paths";
import type { Page } from "@/lib/interview/types";
import { getLineText } from "@/lib/notice/descriptions";
import { listMilestones } from "@/lib/returns/timeline";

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

function listPageKeys({ id, fields, alternative }: Page): string[] {
  const fieldKeys = fields.flatMap((field) => [
    `pages.${id}.fields.${getFieldName(field.path)}`,
    ...field.options.map((option) => `pages.${id}.options.${option}.label`),
    ...field.blockingOptions.map((option) => `block.reasons.${option}`),
    ...(field.unit ? [`interview.units.${field.unit}`] : []),
    ...(field.kind === "digits" ? [`validation.${getFieldName(field.path)}`] : []),
    ...(field.limitPath ? [`validation.limits.${getFieldName(field.limitPath)}`] : []),
  ]);
  return [`pages.${id}.title`, `pages.${id}.help`, ...(alternative ? [`pages.${id}.alternative`] : []), ...fieldKeys];
}

it("has the same keys and placeholders in German and English", () => {
  expect(listSignatures(TRANSLATIONS.de)).toEqual(listSignatures(TRANSLATIONS.en));
});

it("has the texts of every page", () => {
  const pages = ENTRIES.flatMap((entry) => (entry.type === "page" ? [entry] : entry.pages));
  expect(listUnknownKeys(pages.flatMap(listPageKeys))).toEqual([]);
});

it("has the texts of every collection", () => {
  const keys = ENTRIES.flatMap((entry) => {
    if (entry.type === "page" || !entry.hasList) return [];
    const questionNames = entry.itemConditions.length === 0 ? ["title"] : [];
    const names = [...questionNames, "listTitle", "help", "label", "itemName", "itemDescription", "add"];
    return names.map((name) => `pages.${entry.id}.${name}`);
  });
  expect(listUnknownKeys(keys)).toEqual([]);
});

it("names every answer that an estimate can wait for", () => {
  const keyChoices = CATALOG.sections.flatMap(({ id, entries }) =>
    entries
      .flatMap((entry) => (entry.type === "page" ? [entry] : entry.pages))
      .flatMap((page) => page.fields.filter((field) => field.isNeededForEstimate))
      .map((field) => [`estimateGaps.${getFieldName(field.path)}.long`, `estimateGaps.sections.${id}.long`]),
  );
  expect(keyChoices.filter((keys) => !i18n.exists(keys))).toEqual([]);
});

it("has a text for every code that the API sends", () => {
  const { ErrorResponse, FilingStatus, SummaryProblem, TaxReturnResponse } = specification.components.schemas;
  const { status, nextAction, prepayReasons, filingDutyReasons } = TaxReturnResponse.properties;
  const keys = [
    ...ErrorResponse.properties.code.enum.map((code) => `errors.${code}`),
    ...SummaryProblem.properties.code.enum.map((code) => `filingProblems.${code}`),
    ...FilingStatus.properties.form.enum.map((code) => `filings.forms.${code}`),
    ...FilingStatus.properties.state.enum.map((code) => `filings.states.${code}`),
    ...status.enum.map((code) => `statuses.${code}`),
    ...nextAction.enum.map((code) => `nextActions.${code}`),
    ...nextAction.enum.map((code) => `supportCase.nextActions.${code}.title`),
    ...prepayReasons.items.enum.map((code) => `plans.prepayReasons.${code}`),
    ...filingDutyReasons.items.enum.map((code) => `filingDuty.reasons.${code}`),
  ];
  expect(listUnknownKeys(keys)).toEqual([]);
});

it("has a text for every code of advisors, support and billing", () => {
  const { AccessLogEntry, FeeLine, SubmissionSummary, TimelineEventResponse } = specification.components.schemas;
  const events = TimelineEventResponse.properties.kind.enum.map((kind) => [{ kind } as TimelineEvent]);
  const keys = [
    ...AccessLogEntry.properties.action.enum.map((code) => `accessLog.actions.${code}`),
    ...FeeLine.properties.kind.enum.map((code) => `fee.lines.${code}`),
    ...SubmissionSummary.properties.form.enum.map((code) => `supportCase.forms.${code}`),
    ...events.flatMap(listMilestones).map(({ kind }) => `timeline.${kind}`),
  ];
  expect(listUnknownKeys(keys)).toEqual([]);
});

it("has the texts of every line of a tax notice", () => {
  const lineKeys = specification.components.schemas.FiledLine.properties.key.enum as FigureKey[];
  const texts = lineKeys.flatMap((key) =>
    (["label", "hint", "cause"] as const).map((name) => getLineText(key, name, i18n.t)),
  );
  expect(texts.filter((text) => text.startsWith("notice."))).toEqual([]);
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
