import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Callout, ErrorCallout, List, ListRow, Section, Skeleton, Text, TextButton } from "@/components/ui";
import type { FilingPreview, Schemas } from "@/lib/api/types";
import { formatContentValue, getFilingId, getFilingTitle } from "@/lib/filing/descriptions";
import type { Request } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { getSupportThreadPath } from "@/lib/messages/routes";
import { getCorrectionPath, getFilingPath } from "@/lib/returns/routes";
import type { ReturnView } from "@/lib/returns/view";

import { QuestionLink } from "./QuestionLink";

// One changed answer changes its sums too. The first fields show the cause.
const MAX_CHANGE_COUNT = 3;

function ChangedFilingNotice({ view, filing }: { view: ReturnView; filing: FilingPreview }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const changes = (filing.changes ?? []).slice(0, MAX_CHANGE_COUNT);
  const answerPath = changes.map(({ accepted, current }) => (current ?? accepted)?.answerPath).find(Boolean);
  return (
    <Callout
      tone="error"
      icon="alert-circle-outline"
      title={getFilingTitle(filing, view, t)}
      text={t("filings.changedText")}
    >
      {changes.map(({ accepted, current }, index) => (
        <Text key={index} variant="caption">
          {t("filings.change", {
            caption: (accepted ?? current)?.caption[language],
            accepted: accepted ? formatContentValue(accepted, language) : t("filings.emptyValue"),
            current: current ? formatContentValue(current, language) : t("filings.emptyValue"),
          })}
        </Text>
      ))}
      {!view.isAdvisorView && (
        <>
          <QuestionLink
            view={view}
            answerPath={answerPath ?? null}
            onOpen={(stepKey) => router.push(getCorrectionPath(view.id, stepKey))}
          />
          <TextButton
            isSmall
            icon="chatbubbles-outline"
            label={t("service.support")}
            onPress={() => router.push(getSupportThreadPath(view.id))}
          />
        </>
      )}
    </Callout>
  );
}

interface FilingPreviewsProps {
  view: ReturnView;
  request: Request<Schemas["FilingPreviewList"]>;
}

/** The filings that the next attempt sends. Each leads to its fields. */
export function FilingPreviews({ view, request: { result, errorCode, retry } }: FilingPreviewsProps): ReactElement {
  const { t } = useText();
  const router = useRouter();

  function describeFiling({ isAccepted, contents }: FilingPreview): string {
    if (isAccepted || !contents) return t("filings.notSentAgain");
    const fieldCount = contents.forms.flatMap(({ sections }) => sections.flatMap(({ fields }) => fields)).length;
    return `${t("offices.name", { name: contents.officeName })}\n${t("filings.showFields", { fieldCount })}`;
  }

  return (
    <Section title={t("filings.previewTitle")}>
      {errorCode ? (
        <>
          <ErrorCallout message={t(`errors.${errorCode}`)} />
          <TextButton icon="refresh" label={t("common.retry")} onPress={retry} />
        </>
      ) : result ? (
        <>
          {result.filings
            .filter(({ isChanged }) => isChanged)
            .map((filing) => (
              <ChangedFilingNotice key={getFilingId(filing)} view={view} filing={filing} />
            ))}
          <List>
            {result.filings.map((filing) => (
              <ListRow
                key={getFilingId(filing)}
                icon={filing.isAccepted ? "checkmark-done-outline" : "document-text-outline"}
                title={getFilingTitle(filing, view, t)}
                description={describeFiling(filing)}
                onPress={() => router.push(getFilingPath(view, getFilingId(filing)))}
              />
            ))}
          </List>
        </>
      ) : (
        <Skeleton rowCount={1} />
      )}
    </Section>
  );
}
