// The value that an advisor proposes for an answer.
import type { Language } from "@/lib/i18n/format";
import { formatFieldInput, parseFieldInput, type ParsedInput } from "@/lib/input/fields";
import { evaluateAnswers } from "@/lib/interview/evaluation";
import { getAnswer, resolvePath, setAnswer } from "@/lib/interview/paths";
import type { AnswerValue, Field } from "@/lib/interview/types";
import type { ReturnView } from "@/lib/returns/view";

import type { Question } from "./notes";

/** The selected options of a choice, and the typed text of any other field. */
export interface ProposalInput {
  options: string[];
  typedValue: string;
}

export function isChoice({ kind }: Field): boolean {
  return kind === "choice" || kind === "boolean" || kind === "multiChoice";
}

function getCurrentAnswer({ step, field }: Question, view: ReturnView): unknown {
  return getAnswer(view.answers, resolvePath(field.path, step.itemId));
}

export function isCurrentAnswer(value: unknown, question: Question, view: ReturnView): boolean {
  return JSON.stringify(value) === JSON.stringify(getCurrentAnswer(question, view));
}

export function createProposalInput(
  question: Question | undefined,
  view: ReturnView,
  language: Language,
): ProposalInput {
  const answer = question && getCurrentAnswer(question, view);
  if (!question || answer === undefined) return { options: [], typedValue: "" };
  return isChoice(question.field)
    ? { options: [answer].flat().map(String), typedValue: "" }
    : { options: [], typedValue: formatFieldInput(answer, question.field, language) };
}

export function parseProposalInput({ options, typedValue }: ProposalInput, field: Field, year: number): ParsedInput {
  if (!isChoice(field)) return parseFieldInput(typedValue, field, year);
  if (field.kind === "multiChoice") return { value: options };
  if (options.length === 0) return { value: null };
  return { value: field.kind === "boolean" ? options[0] === "true" : options[0] };
}

/** Returns undefined in the section of businesses, whose totals only the server derives. */
export function previewEffect(
  { step, field }: Question,
  value: AnswerValue,
  view: ReturnView,
): number | null | undefined {
  if (step.sectionId === "selfEmployment") return undefined;
  const answers = setAnswer(view.answers, resolvePath(field.path, step.itemId), value);
  const { estimate, missingFields } = evaluateAnswers(answers, view.year, new Date().toISOString());
  const effectCents = estimate && view.estimate && estimate.resultCents - view.estimate.resultCents;
  const opensQuestions = missingFields.some((path) => !view.missingFields.includes(path));
  return opensQuestions && effectCents === 0 ? null : effectCents;
}
