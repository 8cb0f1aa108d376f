import type { ReactElement } from "react";

import { Column, Text } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { formatSignedMoney } from "@/lib/i18n/format";

interface PaymentHeroProps {
  label: string;
  name: string;
  cents: number;
  caption: string;
}

export function PaymentHero({ label, name, cents, caption }: PaymentHeroProps): ReactElement {
  const { language } = useText();
  return (
    <Column gap="xs">
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text variant="header" color="onHeader" role="heading">
        {name}
      </Text>
      <Text variant="question" color={cents > 0 ? "onHeaderSuccess" : "onHeader"} isTabular>
        {formatSignedMoney(cents, language)}
      </Text>
      {!!caption && (
        <Text variant="caption" color="onHeaderSecondary">
          {caption}
        </Text>
      )}
    </Column>
  );
}
