// Seeded random answers for every field of the catalog, including hidden and unanswered ones.
import { faker } from "@faker-js/faker/locale/en";

import type { Answers } from "@/lib/api/types";
import { CATALOG } from "@/lib/generated/catalog";
import { getAnswer, resolvePath, setAnswer } from "@/lib/interview/paths";
import type { Field, Page } from "@/lib/interview/types";

const AMOUNT_MAXIMUMS_CENTS = [0, 500_00, 2_000_00, 2_000_00, 20_000_00, 150_000_00];

function createAmount(field: Field, limitCents: unknown): number {
  if (faker.datatype.boolean(0.005)) return faker.number.int(field.maximum!);
  const maximumCents = field.statementLine === "3" ? 150_000_00 : faker.helpers.arrayElement(AMOUNT_MAXIMUMS_CENTS);
  return faker.number.int(Math.min(maximumCents, (limitCents as number) ?? maximumCents));
}

function createValue(field: Field, limitCents: unknown): unknown {
  const options = field.options.filter(
    (option) => !field.blockingOptions.includes(option) || faker.datatype.boolean(0.02),
  );
  switch (field.kind) {
    case "money":
      return createAmount(field, limitCents);
    case "integer":
    case "distance":
      return faker.number.int({ min: field.minimum!, max: faker.helpers.arrayElement([12, field.maximum!]) });
    case "choice":
      return faker.helpers.arrayElement(options);
    case "multiChoice":
      return options.filter(() => faker.datatype.boolean());
    case "boolean":
      return faker.datatype.boolean();
    case "date": {
      const year = faker.number.int({ min: faker.helpers.arrayElement([1930, 2018]), max: 2026 });
      return `${year}-${faker.helpers.arrayElement(["01-01", "01-02", "07-15", "12-31"])}`;
    }
    case "text":
      return faker.string.alpha(8);
    default:
      return { postalCode: "20095", taxId: "86095742719", iban: "DE89370400440532013000" }[field.kind];
  }
}

function answerPage(answers: Answers, page: Page, itemId: string | null): Answers {
  return page.fields.reduce((result, field) => {
    if (faker.datatype.boolean(field.isNeededForEstimate ? 0.01 : 0.1)) return result;
    const limitCents = field.limitPath ? getAnswer(result, resolvePath(field.limitPath, itemId)) : undefined;
    return setAnswer(result, resolvePath(field.path, itemId), createValue(field, limitCents));
  }, answers);
}

function createAnswers(): Answers {
  let answers: Answers = { incomeTypes: ["employment"] };
  for (const entry of CATALOG.sections.flatMap((section) => section.entries)) {
    if (entry.type === "page") {
      answers = answerPage(answers, entry, null);
      continue;
    }
    for (const itemId of ["c", "b", "a"].slice(0, faker.number.int({ min: entry.minItemCount, max: 3 }))) {
      answers = entry.pages.reduce((result, page) => answerPage(result, page, itemId), answers);
    }
  }
  return answers;
}

export function createRandomCases(caseCount: number, seed: number): { year: number; answers: Answers }[] {
  faker.seed(seed);
  return Array.from({ length: caseCount }, () => ({
    year: faker.number.int({ min: 2023, max: 2026 }),
    answers: createAnswers(),
  }));
}
