import type { ReactElement } from "react";

import { Badge, Column, Row, Text, TextButton } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import type { Tone } from "@/lib/theme/tokens";

type Submission = Schemas["SubmissionSummary"];

const STATE_TONES: Record<Submission["state"], Tone> = {
  queued: "info",
  sending: "info",
  accepted: "success",
  rejected: "error",
  unknown: "accent",
};

export function SubmissionRow({
  submission,
  onResolve,
}: {
  submission: Submission;
  onResolve?: () => void;
}): ReactElement {
  const { t, language } = useText();
  const { form, state, rejectionCode, sentAt, isReplaceable } = submission;
  return (
    <Column padding="lg" gap="xs">
      <Row justify="space-between" isWrapping>
        <Text variant="strong">{t(`supportCase.forms.${form}`)}</Text>
        <Badge tone={STATE_TONES[state]} label={t(`supportCase.submissionStates.${state}`)} />
      </Row>
      {!!sentAt && (
        <Text variant="caption" color="textSecondary">
          {formatDate(sentAt, language, "dateTime")}
        </Text>
      )}
      {!!rejectionCode && (
        <Text variant="caption" selectable>
          {t("supportCase.rejectionCode", { rejectionCode })}
        </Text>
      )}
      {isReplaceable && <Text variant="caption">{t("supportCase.correction.allowed")}</Text>}
      {onResolve && (
        <TextButton isSmall icon="create-outline" label={t("supportCase.outcome.header")} onPress={onResolve} />
      )}
    </Column>
  );
}
