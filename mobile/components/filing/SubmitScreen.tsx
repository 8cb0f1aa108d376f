import { Redirect, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { CheckboxRow, Heading, List, Screen, TextField, ValueRow } from "@/components/ui";
import { submitTaxReturn } from "@/lib/api/submissions";
import { useAccount } from "@/lib/hooks/useAccount";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { formatDate, formatMoney } from "@/lib/i18n/format";
import { parseTaxId } from "@/lib/input/fields";
import { formatIban, formatTaxId } from "@/lib/input/identifiers";
import { getResultKind } from "@/lib/returns/descriptions";
import { getNextActionPath, getReturnPath, getCorrectionPath } from "@/lib/returns/routes";

function FilingDetails({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { taxpayer, address, bankAccount } = view.answers;
  const { estimate } = view;
  const correctStep = (stepKey: string): void => router.push(getCorrectionPath(view.id, stepKey));
  return (
    <List>
      <ValueRow
        label={t("submit.person")}
        value={`${taxpayer?.firstName} ${taxpayer?.lastName}, ${formatDate(taxpayer?.birthDate ?? "", language)}`}
        onPress={() => correctStep("name")}
      />
      <ValueRow
        label={t("submit.address")}
        value={`${address?.street} ${address?.houseNumber}, ${address?.postalCode} ${address?.city}`}
        onPress={() => correctStep("address")}
      />
      <ValueRow
        label={t("submit.iban")}
        value={formatIban(bankAccount?.iban ?? "")}
        onPress={() => correctStep("iban")}
      />
      {estimate && (
        <ValueRow
          label={t(`submit.result.${getResultKind(estimate)}`)}
          value={formatMoney(Math.abs(estimate.resultCents), language)}
          onPress={() => router.push(getReturnPath(view.id, "estimate"))}
        />
      )}
    </List>
  );
}

export function SubmitScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { sync } = useAccount();
  const { filingHash, nextAction } = view.serverCopy;
  const savedTaxId = view.answers.taxpayer?.taxId ?? "";
  // Null while the input shows the saved tax ID.
  const [typedTaxId, setTypedTaxId] = useState<string | null>(null);
  // Consent holds for the data that the screen showed, so a change of the hash withdraws it.
  const [consentedHash, setConsentedHash] = useState<string | null>(null);
  const hasConsent = consentedHash === filingHash;
  const taxIdError = typedTaxId === null ? undefined : parseTaxId(typedTaxId).error;

  const submission = useReturnAction(
    (client) => submitTaxReturn(client, view.id, { filingHash, hasConsent: true }),
    () => {
      router.dismissTo("/");
      router.push(getReturnPath(view.id, "status"));
    },
  );

  function changeTaxId(text: string): void {
    const { value } = parseTaxId(text);
    setTypedTaxId(value ? null : text);
    if (value && value !== savedTaxId) sync.saveEdits(view.id, [{ type: "set", path: "taxpayer.taxId", value }]);
  }

  if (view.status === "draft") return <Redirect href={getReturnPath(view.id, "review")} />;
  if (nextAction !== "submit" && !submission.isRunning) return <Redirect href={getNextActionPath(view.serverCopy)} />;

  const footer = (
    <OnlineButton
      label={t("submit.send")}
      action={submission}
      isDisabled={!hasConsent || taxIdError !== undefined}
      hasPendingEdits={view.pendingEdits.length > 0}
      onPress={submission.run}
    />
  );
  return (
    <Screen title={t("submit.header")} onBack={router.back} footer={footer}>
      <Heading title={t("submit.title", { year: view.year })} text={t("submit.text")} />
      <FilingDetails view={view} />
      <TextField
        label={t("pages.taxId.fields.taxId")}
        value={typedTaxId ?? formatTaxId(savedTaxId)}
        error={taxIdError && t(`validation.${taxIdError.key}`)}
        onChangeText={changeTaxId}
        inputMode="numeric"
        enterKeyHint="done"
      />
      <CheckboxRow
        label={t("submit.consent")}
        isSelected={hasConsent}
        onPress={() => setConsentedHash(hasConsent ? null : filingHash)}
      />
    </Screen>
  );
}
