import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { NOTE_ICONS, NoteCard, type NoteProps } from "@/components/advisor/NoteCard";
import { SummaryGroups } from "@/components/review/SummaryGroups";
import { ErrorCallout, Footnote, List, ListRow, Row, Section, TextButton } from "@/components/ui";
import { isOpenTask, listNotesAt, listShownNotes, listUnplacedNotes } from "@/lib/advisor/notes";
import { getCasePath, getNotePath } from "@/lib/advisor/routes";
import { withdrawNote } from "@/lib/api/advisorConsole";
import { useAdvisorCase, useCaseAction } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";
import { listSummaryGroups } from "@/lib/returns/summary";

import { RequestedDocuments } from "./CaseDocuments";

function OwnNote(props: NoteProps): ReactElement {
  const { t } = useText();
  const { note, view } = props;
  const withdrawal = useCaseAction(useAdvisorCase(), (client) => withdrawNote(client, view.id, note.id));
  return (
    <NoteCard {...props}>
      {note.kind === "documentRequest" && note.state === "done" && <RequestedDocuments requestId={note.id} />}
      <ErrorCallout message={withdrawal.errorMessage} />
      {isOpenTask(note) && (
        <TextButton isSmall icon="arrow-undo-outline" label={t("case.withdraw")} onPress={withdrawal.run} />
      )}
    </NoteCard>
  );
}

export function CaseAnswers(): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { view } = useAdvisorCase();
  const { id, serverCopy } = view;
  const groups = listSummaryGroups(view, language, t);
  const notes = listShownNotes(serverCopy);
  const unplacedNotes = listUnplacedNotes(notes, groups);
  // A filer's refusal is easy to miss far down among the answers, so every task is listed first.
  const leadingNotes = notes.filter((note) => note.kind !== "comment" || unplacedNotes.includes(note));
  const inlineNotes = notes.filter((note) => !leadingNotes.includes(note));

  return (
    <>
      <List>
        {(["comment", "documentRequest"] as const).map((kind) => (
          <ListRow
            key={kind}
            icon={NOTE_ICONS[kind]}
            title={t(`case.add.${kind}`)}
            onPress={() => router.push(getNotePath(id, kind))}
          />
        ))}
      </List>
      {leadingNotes.length > 0 && (
        <Section title={t("case.notes")}>
          {leadingNotes.map((note) => (
            <OwnNote key={note.id} note={note} view={view} />
          ))}
        </Section>
      )}
      <Footnote text={t(isLocked(serverCopy) ? "case.filedAnswersHint" : "case.answersHint")} />
      <SummaryGroups
        groups={groups}
        onSelect={({ path }) => router.push(getNotePath(id, "comment", path))}
        renderBelow={({ path }) =>
          listNotesAt(inlineNotes, path).map((note) => <OwnNote key={note.id} note={note} view={view} isInline />)
        }
      />
      {!isLocked(serverCopy) && (
        <Row justify="center">
          <TextButton
            color="error"
            label={t("case.decline.header")}
            onPress={() => router.push(`${getCasePath(id)}/decline`)}
          />
        </Row>
      )}
    </>
  );
}
