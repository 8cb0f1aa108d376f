import { Redirect, useRouter } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { FeeLaterNotice } from "@/components/billing/FeeLaterNotice";
import { TermsLink } from "@/components/billing/TermsLink";
import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, CheckboxRow, Column, Footnote, Heading, Screen, Section, TextField } from "@/components/ui";
import { submitTaxReturn } from "@/lib/api/submissions";
import { describePaidAmount } from "@/lib/filing/descriptions";
import { useAccount } from "@/lib/hooks/useAccount";
import { useFilings } from "@/lib/hooks/useFilings";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { describeInputError, parseTaxId } from "@/lib/input/fields";
import { formatTaxId } from "@/lib/input/identifiers";
import { getPersonName } from "@/lib/returns/descriptions";
import { getNextActionPath, getReturnPath } from "@/lib/returns/routes";
import { findLastAttempt } from "@/lib/returns/status";
import { isMarried } from "@/lib/returns/view";

import { FilingDetails } from "./FilingDetails";
import { FilingPreviews } from "./FilingPreviews";
import { PrivacyNotices } from "./PrivacyNotices";

/** Payment leads straight here, so this is its confirmation. */
function PaidNotice({ view: { serverCopy } }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const payment = findLastAttempt(serverCopy);
  if (payment?.state !== "paid" || serverCopy.rejectionText) return null;
  return (
    <Callout
      tone="success"
      icon="checkmark-circle-outline"
      title={t("payment.paidTitle")}
      text={describePaidAmount(payment, t)}
    />
  );
}

export function SubmitScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { sync } = useAccount();
  const { filingHash, nextAction, advisorReview } = view.serverCopy;
  // On an advisor plan, this screen takes the consent and the advisor sends.
  const textOptions = advisorReview ? { context: "advisor", advisor: advisorReview.advisorName } : {};
  const savedTaxId = view.answers.taxpayer?.taxId ?? "";
  // Null while the input shows the saved tax ID.
  const [typedTaxId, setTypedTaxId] = useState<string | null>(null);
  // Consent holds for the data that the screen showed, so a change of the hash withdraws it.
  const [consentedHash, setConsentedHash] = useState<string | null>(null);
  const [spouseConsentedHash, setSpouseConsentedHash] = useState<string | null>(null);
  const hasConsent = consentedHash === filingHash;
  const hasSpouseConsent = spouseConsentedHash === filingHash;
  const taxIdError = typedTaxId === null ? undefined : parseTaxId(typedTaxId).error;

  const filings = useFilings(view);
  const isPreviewCurrent = filings.result?.filingHash === filingHash;
  const isOutdated = filings.errorCode === "returnIncomplete" || (!!filings.result && !isPreviewCurrent);
  const canSend = isPreviewCurrent && !filings.result?.filings.some(({ isChanged }) => isChanged);
  // Fetching the filings brings the server's copy up to date with a new release.
  useEffect(() => {
    if (isOutdated) void sync.reloadReturn(view.id);
  }, [isOutdated, sync, view.id]);

  const submission = useReturnAction(
    (client) => submitTaxReturn(client, view.id, { filingHash, hasConsent: true, hasSpouseConsent }),
    (taxReturn) => {
      router.dismissTo("/");
      router.push(getNextActionPath(taxReturn));
    },
  );

  function changeTaxId(text: string): void {
    const { value } = parseTaxId(text);
    setTypedTaxId(value ? null : text);
    if (value && value !== savedTaxId) sync.saveEdits(view.id, [{ type: "set", path: "taxpayer.taxId", value }]);
  }

  if (view.status === "draft") return <Redirect href={getReturnPath(view.id, "review")} />;
  if (nextAction !== "submit" && !submission.isRunning) return <Redirect href={getNextActionPath(view.serverCopy)} />;

  const isConsentMissing = !hasConsent || (isMarried(view) && !hasSpouseConsent);
  const footer = (
    <>
      {canSend && isConsentMissing && <Footnote text={t("submit.consentMissing")} />}
      <OnlineButton
        label={t("submit.send", textOptions)}
        action={submission}
        isDisabled={!canSend || isConsentMissing || taxIdError !== undefined}
        hasPendingEdits={view.pendingEdits.length > 0}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Screen title={t("submit.header")} onBack={router.back} footer={footer}>
      <PaidNotice view={view} />
      <Heading title={t("submit.title", { year: view.year })} text={t("submit.text", textOptions)} />
      <FilingPreviews view={view} request={filings} />
      <Section title={t("submit.detailsTitle")}>
        <FilingDetails view={view} />
      </Section>
      <TextField
        label={t("pages.taxId.fields.taxId")}
        value={typedTaxId ?? formatTaxId(savedTaxId)}
        error={taxIdError && describeInputError(taxIdError, t)}
        onChangeText={changeTaxId}
        inputMode="numeric"
        enterKeyHint="done"
      />
      <FeeLaterNotice taxReturn={view.serverCopy} />
      <Column>
        <PrivacyNotices />
        <TermsLink />
      </Column>
      {filings.result && (
        <CheckboxRow
          label={t("submit.consent", textOptions)}
          isSelected={hasConsent}
          onPress={() => setConsentedHash(hasConsent ? null : filingHash)}
        />
      )}
      {filings.result && isMarried(view) && (
        <CheckboxRow
          label={t("submit.spouseConsent", { ...textOptions, name: getPersonName("spouse", view, t) })}
          isSelected={hasSpouseConsent}
          onPress={() => setSpouseConsentedHash(hasSpouseConsent ? null : filingHash)}
        />
      )}
    </Screen>
  );
}
