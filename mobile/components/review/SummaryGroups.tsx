import type { ReactElement } from "react";

import { List, Section, ValueRow } from "@/components/ui";
import type { SummaryGroup } from "@/lib/returns/summary";

interface SummaryGroupsProps {
  groups: SummaryGroup[];
  /** Without this, the rows cannot be pressed. */
  onCorrect?: (stepKey: string) => void;
}

export function SummaryGroups({ groups, onCorrect }: SummaryGroupsProps): ReactElement[] {
  return groups.map(({ title, rows }, groupIndex) => (
    <Section key={groupIndex} title={title}>
      <List>
        {rows.map(({ stepKey, label, value, isMissing }) => (
          <ValueRow
            key={stepKey + label}
            label={label}
            value={value}
            isError={isMissing}
            onPress={onCorrect && (() => onCorrect(stepKey))}
          />
        ))}
      </List>
    </Section>
  ));
}
