import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ErrorCallout, List, ListRow, Section, Skeleton, TextButton } from "@/components/ui";
import type { FilingPreview, Schemas } from "@/lib/api/types";
import { getFilingId, getFilingTitle } from "@/lib/filing/descriptions";
import type { Request } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { getFilingPath } from "@/lib/returns/routes";
import type { ReturnView } from "@/lib/returns/view";

import { ChangedFilingNotice } from "./ChangedFilingNotice";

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
