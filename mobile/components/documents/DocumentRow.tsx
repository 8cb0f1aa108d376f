import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import {
  ActionRow,
  Badge,
  Column,
  Icon,
  IconButton,
  PageThumbnail,
  Row,
  TaskProgress,
  Text,
  TextButton,
} from "@/components/ui";
import { describeFileError, formatFileSize } from "@/lib/documents/descriptions";
import { getDocumentPath } from "@/lib/documents/routes";
import { useAccount } from "@/lib/hooks/useAccount";
import { useThumbnailUri, useUploadFraction } from "@/lib/hooks/useDocuments";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { useText } from "@/lib/hooks/useText";
import type { CachedDocument } from "@/lib/store/documentStore";

export function DocumentRow({ document, linkLabel }: { document: CachedDocument; linkLabel?: string }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { documents } = useAccount();
  const isNarrow = useIsNarrow();
  const thumbnailUri = useThumbnailUri(document);
  const fraction = useUploadFraction(document.id);
  const { id, name, type, sizeBytes, uploadState, errorCode = "" } = document;
  const isFailed = uploadState === "failed";
  const isUploading = uploadState === "local" && fraction !== null;

  function describeDocument(): string {
    if (isFailed) return describeFileError(errorCode, t);
    if (isUploading) return t("documents.states.uploading", { percent: Math.round(100 * fraction) });
    const detail = linkLabel && linkLabel !== name ? linkLabel : formatFileSize(sizeBytes, language);
    const typeName = t(`documents.types.${type}`);
    return name.startsWith(typeName) ? detail : `${typeName} · ${detail}`;
  }

  const retryProps = { label: t("documents.retry"), onPress: () => documents.retryUpload(id) };
  const localBadge = uploadState === "local" && !isUploading && (
    <Badge tone="accent" label={t("documents.states.local")} />
  );
  return (
    <ActionRow
      onPress={() => router.push(getDocumentPath(document))}
      action={
        isFailed &&
        (isNarrow ? <IconButton icon="refresh" color="accentText" {...retryProps} /> : <TextButton {...retryProps} />)
      }
    >
      <PageThumbnail uri={thumbnailUri} />
      <Column isFlexible gap={isUploading || (isNarrow && localBadge) ? "xs" : "none"}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color={isFailed ? "error" : "textSecondary"}>
          {describeDocument()}
        </Text>
        {isUploading && <TaskProgress fraction={fraction} label={name} />}
        {isNarrow && <Row>{localBadge}</Row>}
      </Column>
      {!isNarrow && localBadge}
      {!isNarrow && uploadState === "stored" && <Icon name="lock-closed" color="success" />}
    </ActionRow>
  );
}
