import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { prependItemCreation } from "@/lib/interview/edits";
import { getAnswer, resolvePath } from "@/lib/interview/paths";
import { getPageText } from "@/lib/returns/descriptions";

import type { PageProps } from "./QuestionLayout";

/** A page's alternative answer, such as "I have no tax number yet". */
export function AlternativeButton({ view, navigation }: PageProps): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { step } = navigation;
  if (step.entry.type !== "page" || !step.entry.alternative) return null;
  const { alternative, conditions } = step.entry;
  const path = resolvePath(alternative.path, step.itemId);
  if (getAnswer(view.answers, path) === alternative.value) return null;

  function chooseAlternative(): void {
    sync.saveEdits(view.id, prependItemCreation(step, view.answers, [{ type: "set", path, value: alternative.value }]));
    const isPageRuledOut = conditions.some((condition) => condition.path === alternative.path);
    if (isPageRuledOut) navigation.goForward();
  }

  return (
    <TextButton
      icon="arrow-redo-outline"
      label={getPageText(step, "alternative", view, t)}
      onPress={chooseAlternative}
    />
  );
}
