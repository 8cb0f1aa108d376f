import type { ReactElement } from "react";

import { Badge, Icon, Row, Text } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";

/** null stands for no answer. */
export function ValueChange({ before, after }: { before: string | null; after: string | null }): ReactElement {
  const { t } = useText();
  return (
    <Row gap="sm" isWrapping>
      <Text color="textSecondary" aria-label={t("notes.before", { value: before ?? t("notes.noAnswer") })}>
        {before ?? t("notes.noAnswer")}
      </Text>
      <Icon name="arrow-forward" size="small" color="textSecondary" />
      <Text variant="strong" aria-label={t("notes.after", { value: after ?? t("notes.noAnswer") })}>
        {after ?? t("notes.noAnswer")}
      </Text>
    </Row>
  );
}

/** What a change does to the result. effectCents is null if the change needs further answers first. */
export function EffectBadge({ effectCents }: { effectCents: number | null }): ReactElement {
  const { t } = useText();
  const direction =
    effectCents === null ? "unknown" : effectCents === 0 ? "none" : effectCents > 0 ? "better" : "worse";
  const tone = ({ unknown: "info", none: "info", better: "success", worse: "error" } as const)[direction];
  return (
    <Row>
      <Badge tone={tone} label={t(`notes.effects.${direction}`, { amountCents: Math.abs(effectCents ?? 0) })} />
    </Row>
  );
}
