// Copies the answers that stay the same from year to year into a new return.
import type { Answers } from "@/lib/api/types";
import { createAssetCopyEdits, listCarriedAssets } from "@/lib/business/assets";
import { listBusinessEntries } from "@/lib/business/businesses";
import { YEAR_TABLE } from "@/lib/generated/yearTable";
import { applyEdits, createSelectionEdits, type Edit } from "@/lib/interview/edits";
import { getAnswer, getFieldName, resolvePath } from "@/lib/interview/paths";
import { Expansion } from "@/lib/interview/steps";
import type { AnswerValue, Step } from "@/lib/interview/types";
import type { ReturnView } from "@/lib/returns/view";
import { PERSON_ROLES, type Losses, type PersonRole } from "@/lib/tax/types";

import { calculateCarriedLosses, findLossSource, LOSS_KINDS } from "./lossOutlook";

const STABLE_PAGE_IDS = {
  people: [
    ...["maritalStatus", "marriageDate", "widowedDate", "separationDate", "federalState", "religion", "spouseName"],
    ...["name", "taxId", "disabilityDegree", "disabilityMarks", "address", "taxNumber", "iban", "accountHolder"],
    ...["childName", "parentage", "otherParent", "childHousehold", "childDetails", "childRelationship"],
    ...["divorceDate", "taxingCommunity", "bic", "absenceReason"],
  ],
  employers: ["employerName", "civilServant", "taxClass"],
  commutes: ["commuteRoute", "transportMode", "workplace"],
  businesses: [
    "businessKind",
    "businessName",
    "accounting",
    "recordKeeping",
    "tradeTaxRate",
    "hasBusinessTaxNumber",
    "businessTaxNumber",
  ],
  properties: [
    "rentalAddress",
    "rentalFeatures",
    "rentalOwnership",
    "depreciationMethod",
    "building",
    "knownDepreciation",
  ],
};
const YEARLY_FIELD_NAMES = ["dayCount"];
const TOPIC_PATHS = { taxpayer: "household.topics", spouse: "household.spouseTopics" };

export type CarryOverGroupId = keyof typeof STABLE_PAGE_IDS | "losses";

export interface CarryOverGroup {
  id: CarryOverGroupId;
  edits: Edit[];
}

/** Answers of a later year can describe a marriage, a child or a purchase that the target year has not seen yet. */
function hasLaterDate(step: Step, source: ReturnView, year: number): boolean {
  return step.visibleFields.some((field) => {
    const value = getAnswer(source.answers, resolvePath(field.path, step.itemId));
    return field.kind === "date" && typeof value === "string" && value > `${year + field.latestYearOffset}-12-31`;
  });
}

function listApplicableSteps(source: ReturnView, year: number): Step[] {
  const laterSteps = source.steps.filter((step) => hasLaterDate(step, source, year));
  const isStatusLater = laterSteps.some(({ parent }) => !parent);
  return source.steps.filter((step) => {
    const isAboutStatus =
      step.entry.person === "spouse" || step.visibleFields[0]?.path.startsWith("household.maritalStatus");
    if (isStatusLater && isAboutStatus) return false;
    return !laterSteps.some(
      (later) => later.parent && later.parent.path === step.parent?.path && later.itemId === step.itemId,
    );
  });
}

function createCopyEdits(step: Step, source: ReturnView): Edit[] {
  const itemEdits: Edit[] = step.parent ? [{ type: "addItem", path: `${step.parent.path}.${step.itemId}` }] : [];
  const valueEdits = step.visibleFields
    .filter((field) => !YEARLY_FIELD_NAMES.includes(getFieldName(field.path)))
    .map((field) => resolvePath(field.path, step.itemId))
    .map((path): Edit => ({
      type: "set",
      path,
      value: (getAnswer(source.answers, path) ?? null) as AnswerValue | null,
    }))
    .filter((edit) => edit.type === "set" && edit.value !== null);
  return valueEdits.length > 0 ? [...itemEdits, ...valueEdits] : [];
}

/** Selects the options that make the copied answers visible. The user still passes those pages. */
function createGateEdits(answers: Answers): Edit[] {
  const topicEdits = PERSON_ROLES.flatMap((role) => {
    const person = answers[role];
    const topics = [
      ...(person?.disabilityDegree ? ["disability"] : []),
      ...(person?.carriedLosses ? ["carriedLosses"] : []),
    ];
    return createSelectionEdits(TOPIC_PATHS[role], topics, answers);
  });
  return [
    ...topicEdits,
    ...createSelectionEdits("household.circumstances", answers.children ? ["children"] : [], answers),
  ];
}

function createBalanceEdits(role: PersonRole, losses: Losses): Edit[] {
  return LOSS_KINDS.map((kind) => ({ type: "set", path: `${role}.carriedLosses.${kind}`, value: losses[kind] ?? 0 }));
}

function createLossEdits(view: ReturnView, views: ReturnView[]): Edit[] {
  const source = findLossSource(view, views);
  if (!source) return [];
  const losses = calculateCarriedLosses(source, views);
  return PERSON_ROLES.filter((role) => LOSS_KINDS.some((kind) => losses[role][kind])).flatMap((role) =>
    createBalanceEdits(role, losses[role]),
  );
}

/** Sets one person's carried losses to what the previous return leaves. */
export function createLossCorrectionEdits(role: PersonRole, view: ReturnView, views: ReturnView[]): Edit[] {
  const source = findLossSource(view, views);
  return source
    ? [
        ...createBalanceEdits(role, calculateCarriedLosses(source, views)[role]),
        ...createSelectionEdits(TOPIC_PATHS[role], ["carriedLosses"], view.answers),
      ]
    : [];
}

/** The turnover that source has calculated answers the next year's question about it. */
function createTurnoverEdits(role: PersonRole, view: ReturnView, source: ReturnView): Edit[] {
  const summary = source.visibleAnswers[role]?.vatSummary;
  if (source.year !== view.year - 1 || !summary || summary.blockReason) return [];
  // Turnover included VAT until 2024, so the figure of an owner who charged it does not fit 2025.
  const [wasGross, isGross] = [source, view].map(({ year }) => YEAR_TABLE[year].smallBusinessRule.isTurnoverGross);
  if (wasGross !== isGross && source.visibleAnswers[role]?.vat?.status === "regular") return [];
  return [
    { type: "set", path: `${role}.vat.isFirstYear`, value: false },
    { type: "set", path: `${role}.vat.previousTurnoverCents`, value: Math.max(0, summary.turnoverCents ?? 0) },
  ];
}

/** businessEdits create the businesses that these edits add to. */
function createBookkeepingEdits(businessEdits: Edit[], view: ReturnView, source: ReturnView): Edit[] {
  const entries = listBusinessEntries(source.visibleAnswers).filter((entry) =>
    businessEdits.some(({ path }) => path === entry.path),
  );
  const roles = PERSON_ROLES.filter((role) => entries.some((entry) => entry.role === role));
  return [
    ...entries.flatMap(({ path, business }) => createAssetCopyEdits(path, listCarriedAssets(business, view.year))),
    ...roles.flatMap((role) => createTurnoverEdits(role, view, source)),
  ];
}

/** Returns the groups that source has answers for. Items of an income type that view lacks are left out. */
export function listCarryOverGroups(view: ReturnView, source: ReturnView, views: ReturnView[]): CarryOverGroup[] {
  const { isExcludedByPath } = new Expansion(view.answers, view.year);
  const steps = listApplicableSteps(source, view.year).filter(
    ({ parent }) => parent?.person !== "taxpayer" || !isExcludedByPath.get(parent.path),
  );
  const groups = Object.entries(STABLE_PAGE_IDS).map(([id, pageIds]) => {
    const edits = steps.filter(({ entry }) => pageIds.includes(entry.id)).flatMap((s) => createCopyEdits(s, source));
    const bookkeepingEdits = id === "businesses" ? createBookkeepingEdits(edits, view, source) : [];
    return { id: id as CarryOverGroupId, edits: [...edits, ...bookkeepingEdits] };
  });
  return [...groups, { id: "losses" as const, edits: createLossEdits(view, views) }].filter(
    ({ edits }) => edits.length > 0,
  );
}

/** Never replaces an answer that the user has given. */
export function createCarryOverEdits(groups: CarryOverGroup[], answers: Answers): Edit[] {
  const edits = groups.flatMap((group) => group.edits).filter(({ path }) => getAnswer(answers, path) === undefined);
  return [...edits, ...createGateEdits(applyEdits(answers, edits).answers)];
}
