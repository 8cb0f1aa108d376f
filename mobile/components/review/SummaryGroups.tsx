import { Fragment, type ReactElement, type ReactNode } from "react";

import { List, Section, ValueRow } from "@/components/ui";
import type { SummaryGroup, SummaryRow } from "@/lib/returns/summary";

interface SummaryGroupsProps {
  groups: SummaryGroup[];
  /** Without this, the rows cannot be pressed. */
  onSelect?: (row: SummaryRow) => void;
  renderBelow?: (row: SummaryRow) => ReactNode;
}

export function SummaryGroups({ groups, onSelect, renderBelow }: SummaryGroupsProps): ReactElement[] {
  return groups.map(({ title, rows }, groupIndex) => (
    <Section key={groupIndex} title={title}>
      <List>
        {rows.map((row) => (
          <Fragment key={row.stepKey + row.label}>
            <ValueRow
              label={row.label}
              value={row.value}
              isError={row.isMissing}
              onPress={onSelect && (() => onSelect(row))}
            />
            {renderBelow?.(row)}
          </Fragment>
        ))}
      </List>
    </Section>
  ));
}
