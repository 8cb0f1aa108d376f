import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Callout, List, ListRow, ValueRow } from "@/components/ui";
import type { ContentField, FilingPreview } from "@/lib/api/types";
import { formatContentValue, getFilingTitle } from "@/lib/filing/descriptions";
import { findNearestQuestion } from "@/lib/filing/problems";
import { useText } from "@/lib/hooks/useText";
import { getSupportThreadPath } from "@/lib/messages/routes";
import { getCorrectionPath } from "@/lib/returns/routes";
import type { ReturnView } from "@/lib/returns/view";

/** An accepted filing whose answers have changed since, and the two ways to go on. */
export function ChangedFilingNotice({ view, filing }: { view: ReturnView; filing: FilingPreview }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const changes = filing.changes ?? [];
  // One changed answer changes its sums too. The first field shows the cause.
  const change = changes.at(0);
  const answerPath = changes.map(({ accepted, current }) => (current ?? accepted)?.answerPath).find(Boolean);
  const step = findNearestQuestion(view.steps, answerPath ?? null)?.step;
  const formatField = (field: ContentField | null | undefined): string =>
    field ? formatContentValue(field, language) : t("filings.emptyValue");
  return (
    <>
      <Callout
        tone="error"
        icon="alert-circle-outline"
        title={t("filings.changed.title")}
        text={t("filings.changed.text", { title: getFilingTitle(filing, view, t) })}
      />
      {(change || !view.isAdvisorView) && (
        <List>
          {change && (
            <ValueRow
              label={(change.accepted ?? change.current)?.caption[language] ?? ""}
              value={formatField(change.current)}
              note={t("filings.changed.accepted", { value: formatField(change.accepted) })}
            />
          )}
          {!view.isAdvisorView && step && (
            <ListRow
              icon="arrow-undo-outline"
              title={t("filings.changed.undo")}
              description={t("filings.changed.undoText")}
              onPress={() => router.push(getCorrectionPath(view.id, step.key))}
            />
          )}
          {!view.isAdvisorView && (
            <ListRow
              icon="chatbubbles-outline"
              title={t("service.support")}
              description={t("filings.changed.supportText")}
              onPress={() => router.push(getSupportThreadPath(view.id))}
            />
          )}
        </List>
      )}
    </>
  );
}
