import type { ReactElement } from "react";

import { INCOME_TYPE_ICONS } from "@/components/interview/optionIcons";
import type { PageProps } from "@/components/interview/QuestionLayout";
import { Column, Hint } from "@/components/ui";
import { findBusinessQuestion, getStepBusiness } from "@/lib/business/steps";
import { useText } from "@/lib/hooks/useText";

import { SelectionRow } from "./SelectionRow";

/** Shows the kind that the income types have implied, and leads to its question. */
export function BusinessKindRow({ view, navigation }: PageProps): ReactElement | null {
  const { t } = useText();
  const entry = getStepBusiness(navigation.step, view);
  const { kind } = entry.business;
  if (!kind) return null;
  return (
    <Column gap="xs">
      <SelectionRow
        icon={INCOME_TYPE_ICONS[kind]}
        title={t(`pages.businessKind.options.${kind}.label`)}
        onPress={() => navigation.openStep(findBusinessQuestion(view, entry, "businessKind").key)}
      />
      <Hint text={t(`business.kindHints.${kind}`)} />
    </Column>
  );
}
