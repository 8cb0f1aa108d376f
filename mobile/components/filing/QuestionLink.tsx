import type { ReactElement } from "react";

import { TextButton } from "@/components/ui";
import { findNearestQuestion } from "@/lib/filing/problems";
import { useText } from "@/lib/hooks/useText";
import { describeAnswerPath, getPageText } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

interface QuestionLinkProps {
  view: ReturnView;
  answerPath: string | null;
  onOpen: (stepKey: string) => void;
}

/** Links to the source question of a field. Renders nothing if there is none. */
export function QuestionLink({ view, answerPath, onOpen }: QuestionLinkProps): ReactElement | null {
  const { t } = useText();
  const question = findNearestQuestion(view.steps, answerPath);
  if (!question) return null;
  const label = describeAnswerPath(question.path, view, t) || getPageText(question.step, "title", view, t);
  return <TextButton isSmall icon="create-outline" label={label} onPress={() => onOpen(question.step.key)} />;
}
