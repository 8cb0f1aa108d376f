import { Redirect, useRouter } from "expo-router";
import { useCallback, useMemo, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Icon, List, ListRow, Screen, Section, Spinner, TextButton } from "@/components/ui";
import { downloadLetter, previewLetter } from "@/lib/api/notices";
import type { Letter, LetterKind } from "@/lib/api/types";
import { createFileName } from "@/lib/documents/descriptions";
import { showToast } from "@/lib/feedback/showToast";
import { useAccount } from "@/lib/hooks/useAccount";
import { useAction } from "@/lib/hooks/useAction";
import { useToday } from "@/lib/hooks/useDeadlines";
import { useDocuments } from "@/lib/hooks/useDocuments";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useLetterSubject, useStoredDraft } from "@/lib/hooks/useNotice";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { createLetterRequest, type LetterDraft, type LetterSubject } from "@/lib/notice/letterDraft";
import { findNotice } from "@/lib/notice/notices";
import { getLetterPath } from "@/lib/notice/routes";
import { getReturnPath } from "@/lib/returns/routes";
import type { CachedDocument } from "@/lib/store/documentStore";
import { loadContent } from "@/lib/sync/documentContent";

import { LetterPaper } from "./LetterPaper";

const FILE_NAMES: Record<LetterKind, string> = {
  objection: "Einspruch",
  correction: "Berichtigung",
  receipts: "Belege",
};

interface PreviewProps extends ReturnScreenProps {
  subject: LetterSubject;
}

function EnclosureRow({ document, number }: { document: CachedDocument; number: number }): ReactElement {
  const { t } = useText();
  const { documents } = useAccount();
  const { name, mime } = document;
  const share = useAction(async () =>
    documents.services.shareFile(
      createFileName(`${number} ${name}`, mime),
      await loadContent(documents, document),
      mime,
    ),
  );
  return (
    <ListRow
      title={`${number}. ${name}`}
      description={share.errorMessage ?? t("letters.shareDocument")}
      descriptionColor={share.errorMessage ? "error" : undefined}
      trailing={
        share.isRunning ? <Spinner label={t("common.loading")} /> : <Icon name="share-outline" color="accentText" />
      }
      onPress={share.run}
    />
  );
}

function Enclosures({ returnId, documentIds }: { returnId: string; documentIds: string[] }): ReactElement | null {
  const { t } = useText();
  const documents = useDocuments(returnId);
  if (documentIds.length === 0) return null;
  return (
    <Section title={t("letters.enclosures")}>
      <List>
        {documentIds
          .flatMap((documentId) => documents.find(({ id }) => id === documentId) ?? [])
          .map((document, index) => (
            <EnclosureRow key={document.id} document={document} number={index + 1} />
          ))}
      </List>
    </Section>
  );
}

function SendingSteps({ kind, letter }: { kind: LetterKind; letter: Letter }): ReactElement {
  const { t } = useText();
  const { services } = useEnvironment();
  const { subject, body, closing } = letter.german;
  const copy = useAction(async () => {
    await services.copyText([subject, body, closing, letter.signerNames.join("\n")].join("\n\n"));
    showToast(t("messages.copied"));
  });
  return (
    <Section title={t("letters.send.title")}>
      <List>
        <ListRow
          icon="print-outline"
          title={t("letters.send.post")}
          description={t("letters.send.postText", { count: letter.signerNames.length })}
        />
        <ListRow icon="globe-outline" title={t("letters.send.online")} description={t(`letters.${kind}.online`)} />
      </List>
      <TextButton icon="copy-outline" label={t("letters.copy")} onPress={copy.run} />
    </Section>
  );
}

function DraftPreview({ view, subject, draft }: PreviewProps & { draft: LetterDraft }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const today = useToday();
  const { client, services } = useEnvironment();
  const { returnId, kind, role } = subject;
  const request = useMemo(() => createLetterRequest(draft, { kind, role }), [draft, kind, role]);
  const preview = useRequest(useCallback(() => previewLetter(client, returnId, request), [client, returnId, request]));
  const share = useAction(async () => {
    const bytes = await downloadLetter(client, returnId, request);
    await services.shareFile(`${FILE_NAMES[kind]}-${view.year}.pdf`, bytes, "application/pdf");
  });
  const letter = preview.result;
  const dueDate = kind === "objection" ? findNotice(view.serverCopy, role)?.objectionDueDate : null;

  return (
    <Screen
      title={t(`letters.${kind}.header`, { year: view.year })}
      onBack={router.back}
      footer={letter && <OnlineButton label={t("letters.share")} action={share} onPress={share.run} />}
    >
      {!letter && <RequestFallback errorCode={preview.errorCode} onRetry={preview.retry} />}
      {letter && (
        <>
          <Callout
            tone="accent"
            icon="paper-plane-outline"
            title={t("letters.send.notice")}
            text={dueDate && dueDate >= today ? t("letters.send.deadline", { dueDate }) : t("letters.send.noticeText")}
          />
          <LetterPaper letter={letter} />
          <Enclosures returnId={returnId} documentIds={draft.documentIds} />
          <SendingSteps kind={kind} letter={letter} />
        </>
      )}
    </Screen>
  );
}

function StoredDraftPreview({ view, subject }: PreviewProps): ReactElement {
  const draft = useStoredDraft(subject);
  if (!draft) return <Redirect href={getLetterPath(view.id, subject.kind, subject.role)} />;
  return <DraftPreview view={view} subject={subject} draft={draft} />;
}

export function LetterPreviewScreen({ view }: ReturnScreenProps): ReactElement {
  const subject = useLetterSubject(view);
  if (!subject) return <Redirect href={getReturnPath(view.id, "status")} />;
  return <StoredDraftPreview view={view} subject={subject} />;
}
