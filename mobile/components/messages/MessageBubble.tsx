import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { NoticeSummary } from "@/components/notice/NoticeSummary";
import { Bubble, Column, Icon, Row, Text, type IconName } from "@/components/ui";
import { describeFileError } from "@/lib/documents/descriptions";
import { useConnection } from "@/lib/hooks/useEnvironment";
import { useMessages, useUser } from "@/lib/hooks/useMessages";
import type { ChatItem } from "@/lib/messages/chatItems";
import { TONES, type ColorName, type Tone } from "@/lib/theme/tokens";

import { AttachmentSummary } from "./AttachmentSummary";

type NoteKind = Exclude<ChatItem["kind"], "text">;

const NOTE_STYLES: Record<NoteKind, { icon: IconName; tone: Tone }> = {
  comment: { icon: "chatbox-ellipses-outline", tone: "info" },
  documentRequest: { icon: "document-attach-outline", tone: "accent" },
  proposal: { icon: "swap-horizontal-outline", tone: "accent" },
  approval: { icon: "checkmark-circle-outline", tone: "success" },
  decline: { icon: "close-circle-outline", tone: "error" },
  notice: { icon: "mail-open-outline", tone: "accent" },
};

interface StatusLineProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

function StatusLine({ icon, text, color = "textSecondary" }: StatusLineProps): ReactElement {
  return (
    <Row gap="xs" align="flex-start" padding="xs" maxWidth="100%">
      <Icon name={icon} size="small" color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

function DeliveryStatus({ item: { id, outgoing, receipt } }: { item: ChatItem }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useConnection((state) => state.isOnline);
  const fraction = useStore(useMessages().uploadStore, ({ upload }) => (upload?.id === id ? upload.fraction : null));

  if (outgoing?.errorCode) {
    const text = t("messages.delivery.failed", { reason: describeFileError(outgoing.errorCode, t) });
    return <StatusLine icon="alert-circle" color="error" text={text} />;
  }
  if (fraction !== null) {
    const text = t("documents.states.uploading", { percent: Math.round(100 * fraction) });
    return <StatusLine icon="cloud-upload-outline" text={text} />;
  }
  if (outgoing)
    return <StatusLine icon="time-outline" text={t(`messages.delivery.${isOnline ? "sending" : "offline"}`)} />;
  if (!receipt) return null;
  return (
    <StatusLine icon={receipt === "read" ? "checkmark-done" : "checkmark"} text={t(`messages.delivery.${receipt}`)} />
  );
}

interface MessageBubbleProps {
  item: ChatItem;
  /** Names the answer that an advisor's note is about. */
  answerLabel?: string;
  onPress?: () => void;
  onLongPress: () => void;
}

function NoteCard({ item, kind, answerLabel, ...handlers }: MessageBubbleProps & { kind: NoteKind }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = NOTE_STYLES[kind];
  const isFiler = useUser().role === "filer";
  const text = item.body || (isFiler && t(`messages.noteTexts.${kind}`, { defaultValue: "" }));
  return (
    <Bubble variant={tone} {...handlers}>
      <Row gap="sm">
        <Icon name={icon} size="small" color={TONES[tone].color} />
        <Text variant="label" color={TONES[tone].color}>
          {t(`messages.kinds.${kind}`)}
        </Text>
      </Row>
      {!!answerLabel && <Text variant="strong">{answerLabel}</Text>}
      {!!text && <Text>{text}</Text>}
      {item.notice && <NoticeSummary notice={item.notice} />}
      <Row gap="xs">
        <Text variant="captionStrong" color="accentText">
          {t(isFiler ? `messages.noteActions.${kind}` : "messages.openCase")}
        </Text>
        <Icon name="chevron-forward" size="small" color="accentText" />
      </Row>
    </Bubble>
  );
}

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { item, onPress, onLongPress } = props;
  const { id, kind, body, attachment, isOwn, senderName, subjectYear } = item;
  const caption = [senderName, subjectYear && t("messages.subject", { year: subjectYear })].filter(Boolean).join(" · ");
  return (
    <Column gap="xs" align={isOwn ? "flex-end" : "flex-start"}>
      {!!caption && (
        <Text variant="captionStrong" color="textSecondary">
          {caption}
        </Text>
      )}
      {kind === "text" ? (
        <Bubble variant={isOwn ? "own" : "other"} onPress={onPress} onLongPress={onLongPress}>
          {attachment && <AttachmentSummary {...attachment} id={id} isSent={!item.outgoing} isOnOwnBubble={isOwn} />}
          {!!body && (
            <Text
              color={isOwn ? "onHeader" : "text"}
              aria-label={isOwn ? t("messages.fromYou", { text: body }) : undefined}
            >
              {body}
            </Text>
          )}
        </Bubble>
      ) : (
        <NoteCard {...props} kind={kind} />
      )}
      <DeliveryStatus item={item} />
    </Column>
  );
}
