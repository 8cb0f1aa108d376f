import { useLocalSearchParams, useRouter } from "expo-router";
import { useFormik } from "formik";
import type { ReactElement } from "react";

import { FailureState } from "@/components/app/FailureState";
import { bindField } from "@/components/app/formFields";
import { FormScreen, useFormExit } from "@/components/app/FormScreen";
import { ThreadLink } from "@/components/messages/ThreadLink";
import { Callout, EmptyState, Heading, List, Screen, Skeleton, TextField, ValueRow } from "@/components/ui";
import { recordTransfer } from "@/lib/api/supportConsole";
import type { Schemas } from "@/lib/api/types";
import { showToast } from "@/lib/feedback/showToast";
import { MAX_REASON_LENGTH } from "@/lib/generated/limits";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useOpenCases } from "@/lib/hooks/useOpenCases";
import { useText } from "@/lib/hooks/useText";
import { dropValidFields, validateRequiredText } from "@/lib/input/requiredText";

import { ReferenceRow } from "./ReferenceRow";

function TransferForm({ refund }: { refund: Schemas["RefusedRefund"] }): ReactElement {
  const { t } = useText();
  const { client } = useEnvironment();
  const { id, amountCents, filerId, filerEmail, chargeRef } = refund;
  const exit = useFormExit();
  const recording = useAction(async (reference: string) => {
    await recordTransfer(client, id, { reference });
    showToast(t("transfer.done"));
    exit.finish();
  });
  const formik = useFormik({
    initialValues: { reference: "" },
    validate: ({ reference }) => dropValidFields({ reference: validateRequiredText(reference, MAX_REASON_LENGTH, t) }),
    onSubmit: ({ reference }) => recording.run(reference),
  });
  return (
    <FormScreen
      title={t("transfer.header")}
      submitLabel={t("transfer.confirm")}
      action={recording}
      form={formik}
      exit={exit}
    >
      <Heading title={t("transfer.title", { amountCents })} text={t("transfer.text")} />
      <List>
        <ValueRow label={t("transfer.client")} value={filerEmail ?? t("openCases.erasedAccount")} />
        <ReferenceRow label={t("transfer.chargeRef")} value={chargeRef} />
        {!!filerId && <ThreadLink threadId={filerId} title={t("supportCase.writeMessage")} />}
      </List>
      <TextField {...bindField(formik, "reference")} label={t("transfer.reference")} autoCorrect={false} />
      <Callout tone="info" icon="information-circle-outline" text={t("transfer.hint")} />
    </FormScreen>
  );
}

/** Ends a refund that the payment provider has refused. Its return may be deleted, so it belongs to no case. */
export function TransferScreen(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { result: cases, errorCode, retry } = useOpenCases();
  const openCase = cases?.find((candidate) => candidate.id === id);

  if (openCase?.problem === "refundRefused") return <TransferForm refund={openCase} />;
  return (
    <Screen title={t("transfer.header")} onBack={router.back}>
      {errorCode ? (
        <FailureState errorCode={errorCode} onRetry={retry} />
      ) : cases ? (
        <EmptyState illustration="check" title={t("transfer.closedTitle")} text={t("errors.refundNotOpen")} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
