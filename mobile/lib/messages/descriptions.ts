// User-facing texts for threads and messages.
import dayjs from "dayjs";
import type { TFunction } from "i18next";

import type { Message, Role, Schemas, SupportState, Thread } from "@/lib/api/types";
import { formatDate, type Language } from "@/lib/i18n/format";

export const SUPPORT_STATES: SupportState[] = ["open", "waiting", "resolved"];

export function getSide(role: Role): Message["side"] {
  return role === "filer" ? "filer" : "staff";
}

interface Heading {
  title: string;
  subtitle?: string;
}

/** An email address has no space to wrap at, so its domain becomes the subtitle. Any other name stays whole. */
export function splitEmail(name: string): Heading {
  const index = name.lastIndexOf("@");
  return index > 0 ? { title: name.slice(0, index), subtitle: name.slice(index) } : { title: name };
}

export function getThreadHeading(thread: Thread, role: Role, t: TFunction): Heading {
  const { kind, partnerName, returnYear: year } = thread;
  const title = partnerName ?? t(`messages.partners.${kind}`);
  if (kind === "advisor") {
    const isNamedAdvisor = role === "filer" && partnerName !== null;
    return { title, subtitle: t(isNamedAdvisor ? "messages.advisorSubtitle" : "returns.title", { year }) };
  }
  return splitEmail(title);
}

function describeContent({ kind, excerpt, hasAttachment }: Schemas["MessagePreview"], t: TFunction): string {
  if (kind !== "text") return [t(`messages.kinds.${kind}`), excerpt].filter(Boolean).join(" · ");
  return excerpt || (hasAttachment ? t("messages.attachment.label") : "");
}

export function describeLastMessage({ kind, lastMessage }: Thread, role: Role, t: TFunction): string {
  if (!lastMessage) return t(role === "filer" ? `messages.invitations.${kind}` : "messages.invitations.staff");
  const text = describeContent(lastMessage, t);
  if (lastMessage.side !== getSide(role)) return text;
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
