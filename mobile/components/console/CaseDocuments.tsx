import { useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import { Badge, Button, Column, EmptyState, Icon, List, PageThumbnail, Row, RowFrame, Text } from "@/components/ui";
import { getCasePath, getNotePath } from "@/lib/advisor/routes";
import { downloadThumbnail } from "@/lib/api/documents";
import type { StoredDocument } from "@/lib/api/types";
import { useCaseDocuments } from "@/lib/hooks/useCaseDocuments";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { describeAnswerPath } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";
import { createDataUri } from "@/lib/sync/documentContent";

interface CaseDocumentRowProps {
  document: StoredDocument;
  view: ReturnView;
  hasRequestBadge?: boolean;
}

function CaseDocumentRow({ document, view, hasRequestBadge }: CaseDocumentRowProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { client } = useEnvironment();
  const { id, name, type, linkedAnswer, createdAt } = document;
  const thumbnail = useRequest(
    useCallback(async () => createDataUri(await downloadThumbnail(client, id)), [client, id]),
  );
  const subject =
    (linkedAnswer && describeAnswerPath(linkedAnswer, view, t)) || formatDate(createdAt, language, "shortDate");
  return (
    <RowFrame onPress={() => router.push(`${getCasePath(view.id)}/documents/${id}`)}>
      <PageThumbnail uri={thumbnail.result} />
      <Column isFlexible gap="xs">
        <Column>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`documents.types.${type}`)} · {subject}
          </Text>
        </Column>
        {hasRequestBadge && (
          <Row>
            <Badge tone="success" label={t("case.requested")} />
          </Row>
        )}
      </Column>
      <Icon name="chevron-forward" color="textSecondary" />
    </RowFrame>
  );
}

/** The files that the client has uploaded for one request. */
export function RequestedDocuments({ requestId }: { requestId: string }): ReactElement | null {
  const { view } = useAdvisorCase();
  const documents = useCaseDocuments().result?.filter((document) => document.requestId === requestId);
  if (!documents?.length) return null;
  return (
    <List>
      {documents.map((document) => (
        <CaseDocumentRow key={document.id} document={document} view={view} />
      ))}
    </List>
  );
}

export function CaseDocuments(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { view } = useAdvisorCase();
  const { result: documents, errorCode, retry } = useCaseDocuments();
  if (!documents) return <RequestFallback errorCode={errorCode} onRetry={retry} rowCount={2} />;
  return (
    <>
      {documents.length === 0 ? (
        <EmptyState illustration="clock" title={t("case.noDocumentsTitle")} text={t("case.noDocumentsText")} />
      ) : (
        <List>
          {documents.map((document) => (
            <CaseDocumentRow key={document.id} document={document} view={view} hasRequestBadge={!!document.requestId} />
          ))}
        </List>
      )}
      <Button
        variant="secondary"
        icon="document-attach-outline"
        label={t("case.add.documentRequest")}
        onPress={() => router.push(getNotePath(view.id, "documentRequest"))}
      />
    </>
  );
}
