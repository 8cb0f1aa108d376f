// Joins a thread's history and its outbox into the items that the chat draws.
import type { Message, User } from "@/lib/api/types";
import type { OutgoingMessage } from "@/lib/store/outboxStore";
import type { History } from "@/lib/store/threadStore";

import { getSide } from "./descriptions";

export interface ChatItem extends Pick<Message, "id" | "threadId" | "kind" | "body" | "answerPath" | "returnId"> {
  /** From the user's side of the thread, which for staff includes their colleagues. */
  isOwn: boolean;
  timeMs: number;
  /** Set where another staff member starts to write. */
  senderName: string | null;
  /** Set where a support thread turns to a return. */
  subjectYear: number | null;
  attachment: { name: string; sizeBytes: number } | null;
  notice?: Message["notice"];
  /** Set while the message is in the outbox. */
  outgoing?: OutgoingMessage;
  /** Set on the newest message that the server has, if it is an own one. */
  receipt?: "sent" | "read";
}

function convertMessage(message: Message, previous: Message | undefined, user: User): ChatItem {
  const isNamed = message.senderId !== user.id && message.senderId !== previous?.senderId;
  // An advisor thread has the id of its return, so it needs no label for it.
  const isNewSubject = message.returnId !== message.threadId && message.returnId !== previous?.returnId;
  return {
    ...message,
    isOwn: message.side === getSide(user.role),
    timeMs: Date.parse(message.sentAt),
    senderName: isNamed ? message.senderName : null,
    subjectYear: isNewSubject ? message.returnYear : null,
  };
}

function convertOutgoingMessage(outgoing: OutgoingMessage, minTimeMs: number): ChatItem {
  const { id, threadId, body, subject, attachment = null, createdAt } = outgoing;
  return {
    id,
    threadId,
    body,
    attachment,
    outgoing,
    kind: "text",
    answerPath: null,
    returnId: subject?.id ?? null,
    isOwn: true,
    timeMs: Math.max(Date.parse(createdAt), minTimeMs),
    senderName: null,
    subjectYear: subject?.year ?? null,
  };
}

/** Newest first. outbox holds this thread's messages, oldest first. */
export function listChatItems({ thread, messages }: History, outbox: OutgoingMessage[], user: User): ChatItem[] {
  const sentItems = messages.map((message, index): ChatItem => {
    const item = convertMessage(message, messages[index + 1], user);
    if (index > 0 || !item.isOwn) return item;
    return { ...item, receipt: message.sequenceNumber <= (thread?.partnerReadSequenceNumber ?? 0) ? "read" : "sent" };
  });
  // The history can hold a message before its response has arrived.
  const unsentMessages = outbox.filter(({ id }) => !messages.some((message) => message.id === id));
  const unsentItems = unsentMessages.map((message) => convertOutgoingMessage(message, sentItems[0]?.timeMs ?? 0));
  return [...unsentItems.reverse(), ...sentItems];
}
