// Seeded random answers for every field of the catalog, including hidden and unanswered ones.
import { faker } from "@faker-js/faker/locale/en";

import type { Answers } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { testValue } from "@/lib/interview/conditions";
import { getAnswer, getFieldName, resolvePath, setAnswer } from "@/lib/interview/paths";
import type { Condition, Field, Page } from "@/lib/interview/types";

const AMOUNT_MAXIMUMS_CENTS = [0, 500_00, 2_000_00, 2_000_00, 20_000_00, 150_000_00];
const FIXED_VALUES: Record<string, string> = {
  postalCode: "20095",
  taxNumber: "4181508154",
  spouseTaxNumber: "4181508154",
  officeNumber: "2241",
  taxId: "86095742719",
};

function createAmount(field: Field, limitCents: unknown): number {
  if (faker.datatype.boolean(0.002)) return faker.number.int(field.maximum ?? 10_000_000_00);
  const maximumCents = field.statementLine === "3" ? 150_000_00 : faker.helpers.arrayElement(AMOUNT_MAXIMUMS_CENTS);
  return faker.number.int(Math.min(maximumCents, (limitCents as number) ?? maximumCents));
}

function createDate(field: Field, year: number): string {
  const yearCount = field.earliestYearOffset === null ? faker.helpers.arrayElement([1, 3, 27, 95]) : 0;
  const minYearCount = field.limitPath ? Math.min(1, yearCount) : 0;
  const dateYear = year + field.latestYearOffset - faker.number.int({ min: minYearCount, max: yearCount });
  return `${dateYear}-${faker.helpers.arrayElement(["01-01", "01-02", "03-01", "07-15", "12-31"])}`;
}

function createValue(field: Field, limit: unknown, year: number): unknown {
  const options = field.options.filter(
    (option) => !field.blockingOptions.includes(option) || faker.datatype.boolean(0.002),
  );
  switch (field.kind) {
    case "money":
      return createAmount(field, limit);
    case "integer":
    case "distance":
      if (field.path.endsWith("completionYear")) return faker.number.int({ min: 1900, max: year + 1 });
      return faker.number.int({
        min: field.minimum!,
        max: Math.min(field.maximum!, field.minimum! + faker.helpers.arrayElement([12, 120, 1e6])),
      });
    case "choice":
      return options.includes("married") && faker.datatype.boolean() ? "married" : faker.helpers.arrayElement(options);
    case "multiChoice":
      return options.filter(() => faker.datatype.boolean(0.4));
    case "boolean":
      return faker.datatype.boolean();
    case "date":
      return createDate(field, year);
    case "text":
      return faker.string.alpha(4);
    case "iban":
      return faker.helpers.arrayElement(["DE89370400440532013000", "CH5604835012345678009"]);
    default:
      return FIXED_VALUES[getFieldName(field.path)];
  }
}

/** Most ruled-out pages stay unanswered, which keeps the documents small. */
function isAnswered(conditions: Condition[], itemId: string | null, answers: Answers, year: number): boolean {
  const isMet = conditions.every((condition) => {
    const value = getAnswer(answers, resolvePath(condition.path, itemId));
    return value === undefined ? condition.operator === "isNoneOf" : testValue(condition, value, year);
  });
  return isMet || faker.datatype.boolean(0.02);
}

export function isAlwaysBlocking({ options, blockingOptions }: Field): boolean {
  return options.length > 0 && options.length === blockingOptions.length;
}

function answerPage(answers: Answers, page: Page, itemId: string | null, year: number): Answers {
  if (!isAnswered(page.conditions, itemId, answers, year)) return answers;
  return page.fields.reduce((result, field) => {
    if (isAlwaysBlocking(field)) {
      return faker.datatype.boolean(0.002) ? setAnswer(result, field.path, field.options[0]) : result;
    }
    if (faker.datatype.boolean(field.isNeededForEstimate ? 0.001 : 0.03)) return result;
    const limit = field.limitPath ? getAnswer(result, resolvePath(field.limitPath, itemId)) : undefined;
    return setAnswer(result, resolvePath(field.path, itemId), createValue(field, limit, year));
  }, answers);
}

/** The engine reads this part of a statement, although no page shows it. Two businesses stay within the maximum. */
function addHomeOfficeDays(answers: Answers, statementPath: string): Answers {
  if (!getAnswer(answers, statementPath)) return answers;
  return setAnswer(answers, `${statementPath}.homeOfficeDayCount`, faker.helpers.arrayElement([0, 40, 105]));
}

function createAnswers(year: number): Answers {
  let answers: Answers = {};
  for (const entry of CATALOG.sections.flatMap((section) => section.entries)) {
    if (entry.type === "page") {
      answers = answerPage(answers, entry, null, year);
    } else if (isAnswered(entry.conditions, null, answers, year)) {
      const newIds = ["c", "b", "a"].slice(0, faker.number.int({ min: entry.itemConditions.length, max: 2 }));
      for (const itemId of entry.hasList ? newIds : Object.keys(getAnswer(answers, entry.path) ?? {})) {
        answers = entry.pages.reduce((result, page) => answerPage(result, page, itemId, year), answers);
        if (entry.id === "businesses") answers = addHomeOfficeDays(answers, `${entry.path}.${itemId}.statement`);
      }
    }
  }
  return answers;
}

export function createRandomCases(caseCount: number, seed: number): { year: number; answers: Answers }[] {
  faker.seed(seed);
  return Array.from({ length: caseCount }, () => {
    const year = Number(faker.helpers.objectKey(YEAR_TABLE));
    return { year, answers: createAnswers(year) };
  });
}
