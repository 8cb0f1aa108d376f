import { useCallback, type ReactElement } from "react";

import { Column, PageThumbnail, Row, Text } from "@/components/ui";
import { formatFileSize } from "@/lib/documents/descriptions";
import { useMessages } from "@/lib/hooks/useMessages";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { loadAttachmentThumbnailUri } from "@/lib/sync/attachments";

interface AttachmentSummaryProps {
  id: string;
  name: string;
  sizeBytes: number;
  isSent: boolean;
  isOnOwnBubble?: boolean;
}

export function AttachmentSummary({
  id,
  name,
  sizeBytes,
  isSent,
  isOnOwnBubble,
}: AttachmentSummaryProps): ReactElement {
  const { language } = useText();
  const messages = useMessages();
  const thumbnail = useRequest(
    useCallback(() => loadAttachmentThumbnailUri(messages, id, isSent), [messages, id, isSent]),
  );
  return (
    <Row>
      <PageThumbnail uri={thumbnail.result} />
      <Column isShrinking>
        <Text variant="strong" color={isOnOwnBubble ? "onHeader" : "text"}>
          {name}
        </Text>
        <Text variant="caption" color={isOnOwnBubble ? "onHeaderSecondary" : "textSecondary"}>
          {formatFileSize(sizeBytes, language)}
        </Text>
      </Column>
    </Row>
  );
}
