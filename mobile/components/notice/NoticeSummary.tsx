import type { ReactElement } from "react";

import { Column, FigureRow, Text } from "@/components/ui";
import type { TaxNotice } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatSignedMoney } from "@/lib/i18n/format";
import { describeVerdict, getLineLabel } from "@/lib/notice/descriptions";

/** A notice as it was when it was reported to the advisor's thread. */
export function NoticeSummary({ notice }: { notice: TaxNotice }): ReactElement {
  const { t, language } = useText();
  const { differences, unexplainedCents } = notice.comparison;
  const rows = differences.map(({ key, taxEffectCents }) => ({
    label: getLineLabel(key, notice, undefined, t),
    cents: taxEffectCents,
  }));
  if (rows.length > 0 && unexplainedCents !== 0)
    rows.push({ label: t("notice.check.unexplained"), cents: unexplainedCents });
  return (
    <Column gap="xs">
      <Text variant="strong">
        {notice.role === "spouse" && `${t("interview.spouse")}: `}
        {describeVerdict(notice, t)}
      </Text>
      {rows.map(({ label, cents }) => (
        <FigureRow
          key={label}
          figure={
            cents !== 0 && (
              <Text variant="captionStrong" isTabular>
                {formatSignedMoney(cents, language)}
              </Text>
            )
          }
        >
          <Text variant="caption">{label}</Text>
        </FigureRow>
      ))}
      {!!notice.objectionDueDate && (
        <Text variant="caption" color="textSecondary">
          {t("notice.deadline.open", { dueDate: notice.objectionDueDate })}
        </Text>
      )}
    </Column>
  );
}
