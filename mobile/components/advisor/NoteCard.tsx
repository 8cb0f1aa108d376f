import type { ReactElement, ReactNode } from "react";

import { Badge, Card, Column, Icon, Inset, Row, Text, type IconName } from "@/components/ui";
import { findQuestion } from "@/lib/advisor/notes";
import type { AdvisorNote } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatRecentTime } from "@/lib/messages/descriptions";
import { describeAnswerPath, formatAnswer } from "@/lib/returns/descriptions";
import type { ReturnView } from "@/lib/returns/view";

import { EffectBadge, ValueChange } from "./ValueChange";

export const NOTE_ICONS: Record<AdvisorNote["kind"], IconName> = {
  comment: "chatbox-outline",
  documentRequest: "document-attach-outline",
  proposal: "swap-horizontal-outline",
};

export interface NoteProps {
  note: AdvisorNote;
  view: ReturnView;
  /** Beneath the row of its answer, which it then need not name. */
  isInline?: boolean;
}

/** children are the actions. */
export function NoteCard({ note, view, isInline, children }: NoteProps & { children?: ReactNode }): ReactElement {
  const { t, language } = useText();
  const { kind, state, proposal } = note;
  const question = findQuestion(view.steps, note.answerPath);
  const answerLabel = note.answerPath && describeAnswerPath(note.answerPath, view, t);
  const formatValue = (value: unknown): string | null =>
    question && value !== null ? formatAnswer(question.step, question.field, value, language, t) : null;

  const content = (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm">
          <Icon name={NOTE_ICONS[kind]} size="small" color="accentText" />
          <Text variant="label" color="accentText">
            {t(`notes.kinds.${kind}`)}
          </Text>
        </Row>
        {kind !== "comment" && state !== "open" && (
          <Badge tone={state === "done" ? "success" : "info"} label={t(`notes.states.${kind}.${state}`)} />
        )}
      </Row>
      {!!answerLabel && !isInline && <Text variant="strong">{answerLabel}</Text>}
      <Text selectable>{note.text}</Text>
      {proposal && question && (
        <ValueChange before={formatValue(proposal.previousValue)} after={formatValue(proposal.value)} />
      )}
      {proposal && question && state !== "declined" && <EffectBadge effectCents={proposal.effectCents} />}
      {proposal && !question && (
        <Text variant="caption" color="textSecondary">
          {t("notes.answerRemoved")}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {note.authorName} · {formatRecentTime(note.createdAt, language, t)}
      </Text>
      {children}
    </Column>
  );
  return isInline ? <Inset>{content}</Inset> : <Card isMarked={state === "open"}>{content}</Card>;
}
