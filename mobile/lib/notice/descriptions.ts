// User-facing texts for a notice and its comparison.
import type { TFunction } from "i18next";

import type { FigureKey, TaxNotice } from "@/lib/api/types";
import { getFiledResultKind } from "@/lib/filing/descriptions";
import type { ReturnView } from "@/lib/returns/view";
import type { PersonRole } from "@/lib/tax/types";

const OWN_KEYS: FigureKey[] = ["grossWage", "workExpenses"];
const SPOUSE_KEYS: Partial<Record<FigureKey, FigureKey>> = {
  spouseGrossWage: "grossWage",
  spouseWorkExpenses: "workExpenses",
};

export function getFirstName(role: PersonRole, view: ReturnView): string {
  return view.answers[role]?.firstName ?? "";
}

/** A spouse's line has the texts of the taxpayer's. */
export function getLineText(key: FigureKey, name: "label" | "hint" | "cause", t: TFunction): string {
  return t(`notice.lines.${SPOUSE_KEYS[key] ?? key}.${name}`);
}

/** A joint notice has a column for each spouse's wage. Without a view, only the spouse's is marked. */
export function getLineLabel(key: FigureKey, notice: TaxNotice, view: ReturnView | undefined, t: TFunction): string {
  const label = getLineText(key, "label", t);
  if (key in SPOUSE_KEYS) return `${label} · ${view ? getFirstName("spouse", view) : t("interview.spouse")}`;
  const isJoint = notice.role === null && view?.visibleAnswers.household?.maritalStatus === "married";
  return isJoint && OWN_KEYS.includes(key) ? `${label} · ${getFirstName("taxpayer", view)}` : label;
}

export function describeResultChange(changeCents: number, t: TFunction): string {
  if (changeCents === 0) return t("notice.asEstimated");
  const key = changeCents > 0 ? "notice.betterThanEstimate" : "notice.worseThanEstimate";
  return t(key, { amountCents: Math.abs(changeCents) });
}

export function describeVerdict({ refundCents, comparison }: TaxNotice, t: TFunction): string {
  const { verdict, differences, filedRefundCents } = comparison;
  if (verdict === "lossUnchecked") return t("notice.lossUnchecked");
  if (verdict !== "lossReduced") return describeResultChange(refundCents - filedRefundCents, t);
  const lossChangeCents = differences.reduce((sum, { lossEffectCents }) => sum + lossEffectCents, 0);
  return t("notice.lossReduced", { amountCents: -lossChangeCents });
}

export function describeResultLabel(refundCents: number, name: string | null, t: TFunction): string {
  const key = `notice.results.${getFiledResultKind(refundCents)}`;
  return t(key, { name, context: name ? "named" : undefined });
}
