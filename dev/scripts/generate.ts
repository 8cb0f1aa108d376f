// Writes server/openapi.json and mobile/lib/generated from the server's definitions.
import { execFileSync } from "node:child_process";
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { isDeepStrictEqual } from "node:util";

import createTypes, { astToString, type OpenAPI3 } from "openapi-typescript";
import { format, resolveConfig } from "prettier";

import { getPython, ROOT_DIRECTORY } from "./python";

async function writeFormatted(relativePath: string, content: string): Promise<void> {
  const path = join(ROOT_DIRECTORY, relativePath);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await format(content, { ...(await resolveConfig(path)), filepath: path }));
}

function writeModule(name: string, content: string): Promise<void> {
  return writeFormatted(`mobile/lib/generated/${name}.ts`, `// Written by npm run generate. Do not edit.\n${content}`);
}

function declareConstant(name: string, type: string, value: unknown): string {
  return `export const ${name}: ${type} = ${JSON.stringify(value)};\n\n`;
}

/** Each field spreads the defaults and lists only what differs, which makes the module a third of the size. */
function declareCatalog(catalog: object, fieldDefaults: Record<string, unknown>): string {
  function omitDefault(this: object, key: string, value: unknown): unknown {
    return "kind" in this && isDeepStrictEqual(value, fieldDefaults[key]) ? undefined : value;
  }
  const literal = JSON.stringify(catalog, omitDefault).replace(/{(?="path":"[^"]*","kind")/g, "{...FIELD_DEFAULTS,");
  return (
    `const FIELD_DEFAULTS = ${JSON.stringify(fieldDefaults)};\n\n` +
    `export const CATALOG: components["schemas"]["Catalog"] = ${literal};\n`
  );
}

function describeType(value: unknown): string {
  if (Array.isArray(value)) return `${describeType(value[0])}[]`;
  return typeof value === "object" ? `Record<string, ${describeType(Object.values(value!)[0])}>` : typeof value;
}

async function declareTypes(specification: OpenAPI3, defaultNonNullable: boolean): Promise<string> {
  return astToString(await createTypes(specification, { defaultNonNullable }));
}

async function generateFiles(): Promise<void> {
  const python = getPython();
  const definitions = JSON.parse(
    execFileSync(python.path, ["-m", "erstatto_dev.export_definitions"], { env: python.env, encoding: "utf8" }),
  );
  const dataTypesImport = 'import type { components } from "./dataTypes";\n\n';

  await writeFormatted("server/openapi.json", JSON.stringify(definitions.apiSpecification));
  await writeModule("apiTypes", await declareTypes(definitions.apiSpecification, false));
  await writeModule("dataTypes", await declareTypes(definitions.dataSpecification, true));
  await writeModule("catalog", dataTypesImport + declareCatalog(definitions.catalog, definitions.fieldDefaults));
  await writeModule(
    "yearTable",
    dataTypesImport +
      declareConstant("YEAR_TABLE", 'Record<number, components["schemas"]["YearParameters"]>', definitions.yearTable),
  );
  await writeModule(
    "statutoryValues",
    Object.entries(definitions.statutoryValues)
      .map(([name, value]) => declareConstant(name, describeType(value), value))
      .join(""),
  );
  await writeModule(
    "assetFields",
    dataTypesImport + declareConstant("ASSET_FIELDS", 'components["schemas"]["Field"][]', definitions.assetFields),
  );
  await writeModule(
    "bookkeeping",
    `export const CATEGORIES = ${JSON.stringify(definitions.categories)} as const;\n\n` +
      `export const TRANSACTION_LIMITS = ${JSON.stringify(definitions.transactionLimits)};\n\n` +
      declareConstant("TEN_DAY_RULE", "{ firstDecemberDay: number; lastJanuaryDay: number }", definitions.tenDayRule),
  );
  await writeModule(
    "limits",
    declareConstant("MAX_AMOUNT_CENTS", "number", definitions.maxAmountCents) +
      declareConstant("MAX_NOTE_LENGTH", "number", definitions.maxNoteLength) +
      declareConstant("MAX_REASON_LENGTH", "number", definitions.maxReasonLength) +
      declareConstant("MAX_ITEM_COUNT", "number", definitions.maxItemCount) +
      declareConstant(
        "LETTER_LIMITS",
        'Record<"textLength" | "addressLineCount" | "addressLineLength" | "taxNumberLength", number>',
        definitions.letterLimits,
      ) +
      declareConstant("MAX_MESSAGE_LENGTH", "number", definitions.maxMessageLength) +
      declareConstant("CODE_LENGTH", "number", definitions.codeLength) +
      declareConstant("CODE_LIFETIME_MINUTES", "number", definitions.codeLifetimeMinutes) +
      declareConstant("PROFILE_ANSWER_PATHS", "string[]", definitions.profileAnswerPaths) +
      declareConstant("MIN_PASSWORD_LENGTH", "number", definitions.minPasswordLength) +
      declareConstant("MAX_PASSWORD_LENGTH", "number", definitions.maxPasswordLength),
  );
}

void generateFiles();
