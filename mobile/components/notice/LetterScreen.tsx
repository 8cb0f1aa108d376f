import { Redirect, useRouter } from "expo-router";
import { useFormik } from "formik";
import { useCallback, type ReactElement } from "react";

import { bindField, describeInvalidForm } from "@/components/app/formFields";
import { RequestFallback } from "@/components/app/RequestFallback";
import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Heading, ScreenBody, ScreenFrame } from "@/components/ui";
import { fetchLetterDefaults } from "@/lib/api/notices";
import { useDocumentRefresh, useDocuments } from "@/lib/hooks/useDocuments";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useDraftStorage, useLetterSubject, useStoredDraft } from "@/lib/hooks/useNotice";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { createLetterDraft, validateLetterDraft, type LetterDraft, type LetterSubject } from "@/lib/notice/letterDraft";
import { findNotice, hasAdvisor } from "@/lib/notice/notices";
import { getLetterPreviewPath } from "@/lib/notice/routes";
import { getReturnPath } from "@/lib/returns/routes";

import { DateField } from "./DateField";
import { AddressFields, CorrectionFields, EnclosureFields, ObjectionFields, OwnTextField } from "./LetterFields";

interface LetterProps extends ReturnScreenProps {
  subject: LetterSubject;
}

function LetterForm({ view, subject, initialDraft }: LetterProps & { initialDraft: LetterDraft }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { kind, role } = subject;
  const notice = findNotice(view.serverCopy, role);
  const documents = useDocuments(view.id).filter(({ uploadState }) => uploadState === "stored");
  useDocumentRefresh(view.id);

  function dropDeletedDocuments(draft: LetterDraft): LetterDraft {
    return { ...draft, documentIds: draft.documentIds.filter((id) => documents.some((each) => each.id === id)) };
  }

  const formik = useFormik({
    initialValues: initialDraft,
    validate: (draft) => validateLetterDraft(dropDeletedDocuments(draft), kind, t),
    async onSubmit(draft, { setValues }): Promise<void> {
      storeDraft(dropDeletedDocuments(draft));
      await setValues(dropDeletedDocuments(draft));
      router.push(getLetterPreviewPath(view.id, kind, role));
    },
  });
  const storeDraft = useDraftStorage(subject, formik.values);
  const errorMessage = describeInvalidForm(formik, t);
  const enclosures = <EnclosureFields view={view} formik={formik} documents={documents} />;

  return (
    <ScreenBody
      footer={
        <OnlineButton
          label={t("letters.preview")}
          action={{ isRunning: formik.isSubmitting, errorMessage }}
          onPress={formik.submitForm}
        />
      }
    >
      <Heading title={t(`letters.${kind}.title`)} text={t(`letters.${kind}.text`)} />
      {hasAdvisor(view.serverCopy) && <Callout tone="info" icon="person-outline" text={t("letters.advisor")} />}
      {kind === "objection" && notice && <ObjectionFields view={view} formik={formik} notice={notice} />}
      {kind === "correction" && <CorrectionFields view={view} formik={formik} notice={notice} />}
      {kind === "receipts" && enclosures}
      {kind === "receipts" && <DateField label={t("letters.receipts.date")} {...bindField(formik, "requestDate")} />}
      <OwnTextField formik={formik} kind={kind} />
      {kind !== "receipts" && enclosures}
      <AddressFields formik={formik} />
    </ScreenBody>
  );
}

function LetterEditor({ view, subject }: LetterProps): ReactElement {
  const { client } = useEnvironment();
  const { returnId, role } = subject;
  const storedDraft = useStoredDraft(subject);
  const defaults = useRequest(useCallback(() => fetchLetterDefaults(client, returnId, role), [client, returnId, role]));
  const initialDraft = storedDraft ?? (defaults.result && createLetterDraft(defaults.result));
  if (initialDraft) return <LetterForm view={view} subject={subject} initialDraft={initialDraft} />;
  return (
    <ScreenBody>
      <RequestFallback errorCode={defaults.errorCode} onRetry={defaults.retry} />
    </ScreenBody>
  );
}

export function LetterScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const subject = useLetterSubject(view);
  if (!subject) return <Redirect href={getReturnPath(view.id, "status")} />;
  return (
    <ScreenFrame title={t(`letters.${subject.kind}.header`, { year: view.year })} onBack={router.back}>
      <LetterEditor view={view} subject={subject} />
    </ScreenFrame>
  );
}
