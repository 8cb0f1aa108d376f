// User-facing texts for threads and messages.
import dayjs from "dayjs";
import type { TFunction } from "i18next";

import type { Message, Role, SupportState, Thread } from "@/lib/api/types";
import { formatDate, type Language } from "@/lib/i18n/format";

export const SUPPORT_STATES: SupportState[] = ["open", "waiting", "resolved"];

export function getSide(role: Role): Message["side"] {
  return role === "filer" ? "filer" : "staff";
}

/** An email address is split at its @, because it has no space to wrap at. */
export function getThreadHeading(thread: Thread, role: Role, t: TFunction): { title: string; subtitle?: string } {
  const { kind, partnerName, returnYear: year } = thread;
  const title = partnerName ?? t(`messages.partners.${kind}`);
  if (kind === "advisor") {
    const isNamedAdvisor = role === "filer" && partnerName !== null;
    return { title, subtitle: t(isNamedAdvisor ? "messages.advisorSubtitle" : "returns.title", { year }) };
  }
  const index = title.lastIndexOf("@");
  return index > 0 ? { title: title.slice(0, index), subtitle: title.slice(index) } : { title };
}

export function describeLastMessage({ kind, lastMessage }: Thread, role: Role, t: TFunction): string {
  if (!lastMessage) return t(role === "filer" ? `messages.invitations.${kind}` : "messages.invitations.staff");
  const { side, excerpt, hasAttachment } = lastMessage;
  if (lastMessage.kind !== "text") return [t(`messages.kinds.${lastMessage.kind}`), excerpt].filter(Boolean).join(": ");
  const text = excerpt || (hasAttachment ? t("messages.attachment.label") : "");
  if (side !== getSide(role)) return text;
  return t(role === "agent" ? "messages.fromSupport" : "messages.fromYou", { text });
}

function formatDay(isoText: string, language: Language, t: TFunction): string {
  const time = dayjs(isoText);
  if (time.isSame(dayjs(), "day")) return t("messages.today");
  if (time.isSame(dayjs().subtract(1, "day"), "day")) return t("messages.yesterday");
  return formatDate(isoText, language, time.isSame(dayjs(), "year") ? "dayMonth" : "shortDate");
}

/** The time of day for today, and otherwise the day. */
export function formatRecentTime(isoText: string, language: Language, t: TFunction): string {
  return dayjs(isoText).isSame(dayjs(), "day")
    ? formatDate(isoText, language, "time")
    : formatDay(isoText, language, t);
}

export function formatDayAndTime(isoText: string, language: Language, t: TFunction): string {
  return `${formatDay(isoText, language, t)}, ${formatDate(isoText, language, "time")}`;
}
