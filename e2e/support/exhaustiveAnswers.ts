// Answers that make as many pages visible as one return can, for the screenshots.
import type { Answers } from "@/lib/api/types";
import { evaluateAnswers } from "@/lib/interview/evaluation";
import { getAnswer, getFieldName, resolvePath, setAnswer } from "@/lib/interview/paths";
import type { Field } from "@/lib/interview/types";

const VALUES_BY_KIND = { money: 1_200_00, distance: 40, date: "2026-03-02", boolean: true, taxId: "86095742719" };
const VALUES_BY_NAME: Record<string, unknown> = {
  firstName: "Max",
  lastName: "Berger",
  birthCity: "Kiel",
  nationality: "deutsch",
  street: "Heidestraße",
  houseNumber: "17",
  city: "Hamburg",
  workCity: "München",
  mainCity: "Hamburg",
  country: "Dänemark",
  serviceLabel: "Vermittlung einer Wohnung",
  childcareProvider: "Kita Elbkinder, Deichweg 2, Hamburg",
  schoolName: "Freie Schule Altona",
  address: "Lindenallee 3, 20259 Hamburg",
  awayAddress: "Mühlenweg 8, 24103 Kiel",
  campusAddress: "Mittelweg 177, 20148 Hamburg",
  workplaceAddress: "Hafenstraße 1, 21079 Hamburg",
  bic: "UBSWCHZH80A",
  furtherPersonCount: 2,
  excludedSalesCents: 15_000_00,
  birthDate: "2006-05-14",
  employerName: "Nordlicht GmbH",
  printedGrossWageCents: 52_000_00,
  pensionEmployerCents: 0,
  revenueCents: 60_000_00,
  isFirstYear: false,
  profitCents: 30_000_00,
  parentage: "taxpayer",
  transportMode: "parkAndRide",
  equipmentKind: "other",
  healthInsuranceType: "private",
  residence: "germany",
  assessmentType: "individual",
  kind: "trade",
  completionYear: 1998,
  tradeTaxRatePercent: 470,
  olderChildCount: 1,
  youngerChildCount: 1,
  householdSize: 2,
  reason: "Neue Stelle",
  activity: "Montage von Windrädern",
  industry: "Anlagenbau",
  project: "Windpark",
  postcode: "20095",
  benefitsOffice: "Familienkasse Nord",
  otherParentName: "Sabine Krüger",
  occupation: "Rentner, verwitwet",
  otherSupporter: "Anna Berger, Deichweg 2, Kiel",
  postalCode: "20095",
  taxNumber: "4181508154",
  officeNumber: "2241",
  iban: "DE89370400440532013000",
};
const VALUES_BY_PATH: Record<string, unknown> = { "spouse.firstName": "Jonas" };
const LABELS_BY_PARENT_NAME: Record<string, string> = {
  workExpenses: "Messgerät",
  education: "Informatik, Uni Hamburg",
  caredPersons: "Helga Berger",
  supportedPersons: "Karl Berger",
  businesses: "Fahrradwerkstatt",
  certificates: "Hausbank",
  funds: "Welt-ETF",
  sales: "Bitcoin",
};

function createValue(field: Field): unknown {
  if (getFieldName(field.path) === "label")
    return LABELS_BY_PARENT_NAME[field.path.replace(".*", "").split(".").at(-2)!] ?? "Muster";
  const options = field.options.filter((option) => !field.blockingOptions.includes(option));
  if (field.kind === "multiChoice") return options;
  if (field.kind === "integer") return field.defaultValue || Math.min(field.maximum ?? 0, 20);
  return VALUES_BY_KIND[field.kind as keyof typeof VALUES_BY_KIND] ?? options[0] ?? "Muster";
}

/** Answers every open question until none is left, starting from fixedAnswers. */
export function createExhaustiveAnswers(fixedAnswers: Answers, year = 2026): Answers {
  const openFields = evaluateAnswers(fixedAnswers, year, "").steps.flatMap(({ visibleFields, itemId }) =>
    visibleFields
      .map((field) => ({ field, path: resolvePath(field.path, itemId) }))
      .filter(({ path }) => getAnswer(fixedAnswers, path) === undefined),
  );
  if (openFields.length === 0) return fixedAnswers;
  const answers = openFields.reduce(
    (result, { field, path }) =>
      setAnswer(result, path, VALUES_BY_PATH[path] ?? VALUES_BY_NAME[getFieldName(path)] ?? createValue(field)),
    fixedAnswers,
  );
  return createExhaustiveAnswers(answers, year);
}
