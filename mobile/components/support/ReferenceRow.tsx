import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Icon, RowFrame, Text } from "@/components/ui";
import { useCopyText } from "@/lib/hooks/useCopyText";

/** An id that the agent looks up in another system. A tap copies it. */
export function ReferenceRow({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  return (
    <RowFrame isCompact label={`${t("supportCase.copy", { label })}, ${value}`} onPress={() => copyText(value)}>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="code">{value}</Text>
      </Column>
      <Icon name="copy-outline" color="accentText" />
    </RowFrame>
  );
}
