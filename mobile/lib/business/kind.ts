// The kind of the first business follows from the income types, so the interview does not ask for it again.
import { createChoiceEdits, type Edit } from "@/lib/interview/edits";
import { isStepOpen } from "@/lib/interview/navigation";
import { getAnswer } from "@/lib/interview/paths";
import type { Step } from "@/lib/interview/types";
import type { ReturnView } from "@/lib/returns/view";

/** Returns the edits that go with an answer to step. The VAT status is the first question about the businesses. */
export function createBusinessKindEdits(step: Step, { steps, answers }: ReturnView): Edit[] {
  if (step.entry.id !== "vatStatus") return [];
  const kindSteps = steps.filter(({ entry }) => entry.id === "businessKind" && entry.person === step.entry.person);
  // Each of the two income types requires one business.
  if (kindSteps.length !== 1 || !isStepOpen(kindSteps[0], answers)) return [];

  const [{ parent, visibleFields }] = kindSteps;
  const [field] = visibleFields;
  const incomeTypes = (getAnswer(answers, parent!.itemConditions[0].path) ?? []) as string[];
  const kind = field.options.find((option) => incomeTypes.includes(option));
  return kind ? createChoiceEdits(kindSteps[0], field, kind, answers) : [];
}
