import { Redirect, useRouter } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";

import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { CheckboxRow, Footnote, Heading, List, Screen, Section, TextField, ValueRow } from "@/components/ui";
import { submitTaxReturn } from "@/lib/api/submissions";
import type { Person } from "@/lib/api/types";
import { useAccount } from "@/lib/hooks/useAccount";
import { useFilings } from "@/lib/hooks/useFilings";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { describeInputError, parseTaxId } from "@/lib/input/fields";
import { formatIban, formatTaxId } from "@/lib/input/identifiers";
import { getPersonName, getResultKind } from "@/lib/returns/descriptions";
import { getNextActionPath, getReturnPath, getCorrectionPath } from "@/lib/returns/routes";
import { isMarried } from "@/lib/returns/view";

import { FilingPreviews } from "./FilingPreviews";
import { PrivacyNotices } from "./PrivacyNotices";

function FilingDetails({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { estimate, visibleAnswers: answers } = view;
  const { address, bankAccount, household, spouse, taxOffice } = answers;
  const correctStep = (stepKey: string): void => router.push(getCorrectionPath(view.id, stepKey));
  const describePerson = (person: Person | null | undefined): string => `${person?.firstName} ${person?.lastName}`;
  const describeOrigin = (person: Person | null | undefined): string => t("submit.origin", { ...person });
  const city = [address?.postalCode ?? address?.foreignPostalCode, address?.city].join(" ");
  return (
    <List>
      <ValueRow
        label={t("submit.person")}
        value={describePerson(answers.taxpayer)}
        note={describeOrigin(answers.taxpayer)}
        onPress={() => correctStep("name")}
      />
      {isMarried(view) && (
        <ValueRow
          label={t("submit.spouse")}
          value={describePerson(spouse)}
          note={describeOrigin(spouse)}
          onPress={() => correctStep("spouse-name")}
        />
      )}
      {isMarried(view) && (
        <ValueRow
          label={t("pages.assessmentType.fields.assessmentType")}
          value={t(`submit.assessment.${household?.assessmentType}`)}
          onPress={() => correctStep("assessmentType")}
        />
      )}
      <ValueRow
        label={t("submit.address")}
        value={[`${address?.street} ${address?.houseNumber}`, city, address?.country].filter(Boolean).join(", ")}
        onPress={() => correctStep("address")}
      />
      <ValueRow
        label={t(taxOffice?.taxNumber ? "pages.taxNumber.fields.taxNumber" : "pages.officeNumber.fields.officeNumber")}
        value={taxOffice?.taxNumber ?? taxOffice?.officeNumber ?? ""}
        onPress={() => correctStep(taxOffice?.taxNumber ? "taxNumber" : "officeNumber")}
      />
      <ValueRow
        label={t("submit.iban")}
        value={bankAccount?.iban ? formatIban(bankAccount.iban) : t("submit.noAccount")}
        onPress={() => correctStep(bankAccount?.iban ? "iban" : "hasAccount")}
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
      <PrivacyNotices />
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
