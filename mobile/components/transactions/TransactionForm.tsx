import { useRouter } from "expo-router";
import { useFormik } from "formik";
import { useRef, useState, type ReactElement, type ReactNode } from "react";

import { DiscardGuard } from "@/components/app/DiscardGuard";
import { describeInvalidForm } from "@/components/app/formFields";
import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { ConfirmationSheet, IconButton, Screen, Section } from "@/components/ui";
import { createTransaction, deleteTransaction, updateTransaction } from "@/lib/api/transactions";
import type { Transaction, TransactionFields } from "@/lib/api/types";
import { listBusinessEntries } from "@/lib/business/businesses";
import { useAccount } from "@/lib/hooks/useAccount";
import { useDocumentState } from "@/lib/hooks/useDocuments";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { createTransactionInputs, parseTransactionInputs, validateTransactionInputs } from "@/lib/transactions/form";
import { isOwnerChargingVat } from "@/lib/transactions/sorting";

import { BusinessField } from "./BusinessField";
import { CategoryInputs } from "./CategoryInputs";
import { PaymentInputs } from "./PaymentInputs";
import { ReceiptField } from "./ReceiptField";

interface TransactionFormProps extends BusinessScreenProps {
  /** Both are missing for a new transaction. */
  transaction?: Transaction;
  hero?: ReactNode;
}

export function TransactionForm({ view, entry, transaction, hero }: TransactionFormProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { services } = useEnvironment();
  const { sync } = useAccount();
  // Made once, so that saving again after a lost response adds no second row.
  const [id] = useState(() => transaction?.id ?? services.createId());
  const [isDeleting, setIsDeleting] = useState(false);
  const isSavedRef = useRef(false);

  function closeForm(): void {
    isSavedRef.current = true;
    router.back();
  }

  const save = useReturnAction(async (client, fields: TransactionFields) => {
    await sync.flushEdits(view.id);
    return (await (transaction ? updateTransaction : createTransaction)(client, view.id, id, fields)).taxReturn;
  }, closeForm);
  const removal = useReturnAction((client) => deleteTransaction(client, view.id, id), closeForm);
  const formik = useFormik({
    initialValues: createTransactionInputs(transaction, entry.id, language),
    validate: (inputs) => validateTransactionInputs(inputs, view.year, t),
    onSubmit: (inputs) => save.run(parseTransactionInputs(inputs)),
  });
  const { values, setFieldValue } = formik;
  // During a pick, the receipt has no id yet, and saving would leave it unlinked.
  const isUploading = useDocumentState(
    ({ pendingDraft, documentsById }) =>
      pendingDraft !== null || documentsById[values.receiptId ?? ""]?.uploadState === "local",
  );

  const paymentInputs = <PaymentInputs formik={formik} />;
  const footer = (
    <OnlineButton
      label={t(isUploading ? "transactions.form.uploading" : "transactions.form.save")}
      isDisabled={isUploading}
      action={{
        isRunning: save.isRunning || removal.isRunning,
        errorMessage: describeInvalidForm(formik, t) ?? save.errorMessage ?? removal.errorMessage,
      }}
      onPress={formik.submitForm}
    />
  );
  const deleteButton = transaction && (
    <IconButton
      icon="trash-outline"
      color="onHeader"
      label={t("transactions.delete.open")}
      onPress={() => setIsDeleting(true)}
    />
  );
  return (
    <Screen
      title={t(transaction ? "transactions.form.title" : "transactions.form.newTitle")}
      onBack={router.back}
      trailing={deleteButton}
      hero={hero}
      footer={footer}
    >
      {!transaction && paymentInputs}
      <CategoryInputs formik={formik} chargesVat={isOwnerChargingVat(view, entry)} />
      <BusinessField
        entries={listBusinessEntries(view.visibleAnswers)}
        value={values.businessId}
        onChange={(businessId) => setFieldValue("businessId", businessId)}
      />
      <ReceiptField
        returnId={view.id}
        counterparty={values.counterparty}
        receiptId={values.receiptId}
        onChange={(receiptId) => setFieldValue("receiptId", receiptId)}
      />
      {transaction && <Section title={t("transactions.form.payment")}>{paymentInputs}</Section>}
      <ConfirmationSheet
        isVisible={isDeleting}
        title={t("transactions.delete.title")}
        text={t(transaction?.isImported ? "transactions.delete.importedText" : "transactions.delete.text")}
        confirmLabel={t("transactions.delete.confirm")}
        onConfirm={() => {
          setIsDeleting(false);
          void removal.run();
        }}
        onClose={() => setIsDeleting(false)}
      />
      <DiscardGuard hasChanges={formik.dirty} isSavedRef={isSavedRef} textKey="transactions.form" />
    </Screen>
  );
}
