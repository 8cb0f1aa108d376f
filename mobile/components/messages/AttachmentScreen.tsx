import { Redirect, useLocalSearchParams } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PageViewer } from "@/components/documents/PageViewer";
import { ErrorCallout, IconButton, Spinner } from "@/components/ui";
import { downloadAttachment, downloadAttachmentPage } from "@/lib/api/messages";
import { createFileName } from "@/lib/documents/descriptions";
import { useAction } from "@/lib/hooks/useAction";
import { useMessages, useThreadState } from "@/lib/hooks/useMessages";
import { getThreadPath } from "@/lib/messages/routes";
import { createDataUri } from "@/lib/sync/documentContent";

export function AttachmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { client, services, user } = useMessages();
  const { id: threadId, messageId } = useLocalSearchParams<{ id: string; messageId: string }>();
  const attachment = useThreadState(
    (state) => state.historiesById[threadId]?.messages.find(({ id }) => id === messageId)?.attachment,
  );
  const loadPageUri = useCallback(
    async (pageNumber: number) => createDataUri(await downloadAttachmentPage(client, messageId, pageNumber)),
    [client, messageId],
  );
  const share = useAction(async (name: string, mime: string) =>
    services.shareFile(createFileName(name, mime), await downloadAttachment(client, messageId), mime),
  );

  if (!attachment) return <Redirect href={getThreadPath(threadId, user.role)} />;
  const { name, mime, pageCount } = attachment;
  return (
    <PageViewer
      name={name}
      pageCount={pageCount}
      loadPageUri={loadPageUri}
      notice={<ErrorCallout message={share.errorMessage} />}
      action={
        share.isRunning ? (
          <Spinner label={t("common.loading")} color="accent" />
        ) : (
          <IconButton
            icon="share-outline"
            color="accent"
            label={t("documents.details.share")}
            onPress={() => share.run(name, mime)}
          />
        )
      }
    />
  );
}
