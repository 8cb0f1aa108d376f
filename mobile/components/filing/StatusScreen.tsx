import { Redirect, useRouter } from "expo-router";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AdvisorLink } from "@/components/advisor/AdvisorLink";
import { FeeNotice } from "@/components/billing/FeeNotice";
import { RefusedRefundNotice } from "@/components/billing/RefusedRefundNotice";
import { BusinessRows } from "@/components/business/BusinessRows";
import { LetterRows } from "@/components/notice/LetterRows";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { RejectedEditsNotice } from "@/components/returns/ReturnNotices";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { ServiceLinks } from "@/components/returns/ServiceLinks";
import { Button, Callout, HeroHeading, List, ListRow, Screen, Text } from "@/components/ui";
import { checkFiling } from "@/lib/api/submissions";
import { showToast } from "@/lib/feedback/showToast";
import { getFiledResultKind } from "@/lib/filing/descriptions";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useReturnPolling } from "@/lib/hooks/useReturnPolling";
import { isAdverse } from "@/lib/notice/notices";
import { getPersonName } from "@/lib/returns/descriptions";
import { getNextActionPath, getReturnPath } from "@/lib/returns/routes";
import { hasAcceptedFiling, isLocked } from "@/lib/returns/status";

import { AssessmentResult } from "./AssessmentResult";
import { PartialFilingNotice, RejectionNotices } from "./FilingNotices";
import { FilingOutcomes } from "./FilingOutcomes";
import { FilingOutlook } from "./FilingOutlook";
import { ReceiptPanel } from "./ReceiptPanel";
import { StatusTimeline } from "./StatusTimeline";

export function StatusScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { services } = useEnvironment();
  const { id, serverCopy, estimate } = view;
  const { status, filingReceipt, spouseFilingReceipt, balanceCents } = serverCopy;
  const isIndividual = view.visibleAnswers.household?.assessmentType === "individual";
  const check = useReturnAction(
    (client) => checkFiling(client, id),
    () => showToast(t("status.checking")),
  );
  useReturnPolling(id, status === "submitting");

  const initialStatusRef = useRef(status);
  useEffect(() => {
    if (status === "submitted" && initialStatusRef.current === "submitting") services.triggerHaptic("success");
  }, [services, status]);

  if (!isLocked(serverCopy) && status !== "rejected") return <Redirect href={getReturnPath(id, "overview")} />;

  const openReview = (): void => router.replace(getReturnPath(id, "review"));

  function renderFooter(): ReactNode {
    const openNextAction = (): void => router.push(getNextActionPath(serverCopy));
    switch (serverCopy.nextAction) {
      case "fixRejection":
        return <Button label={t("status.edit")} onPress={openReview} />;
      case "awaitFiling":
        return <OnlineButton label={t("status.checkAgain")} action={check} onPress={check.run} />;
      case "awaitNotice":
        return <Button label={t("status.enterNotice")} onPress={() => router.push(getReturnPath(id, "notice"))} />;
      case "pay":
        return <Button label={t("status.pay", { balanceCents })} onPress={openNextAction} />;
      case "answerAdvisor":
        return <Button label={t("advisor.actions.answerAdvisor")} onPress={openNextAction} />;
      default:
        return null;
    }
  }

  // "All done" would be wrong while an objection may be needed.
  const hasAdverseNotice = status === "closed" && serverCopy.notices.some(isAdverse);
  // The notice's result then matters more, and FilingOutcomes has the receipts.
  const isAssessed = serverCopy.assessedRefundCents !== null;
  const context = status === "rejected" && hasAcceptedFiling(serverCopy) ? "partial" : undefined;
  const hero = (
    <>
      <HeroHeading
        label={t(`statuses.${status}`)}
        title={t(`status.headlines.${hasAdverseNotice ? "assessed" : status}`, { context })}
      />
      {status === "rejected" && <Text color="onHeaderSecondary">{t("status.rejectedText", { context })}</Text>}
      {!isAssessed && !!filingReceipt && (
        <ReceiptPanel label={t(isIndividual ? "status.ownReceipt" : "status.receipt")} receiptNumber={filingReceipt} />
      )}
      {!isAssessed && !!spouseFilingReceipt && (
        <ReceiptPanel
          label={t("status.spouseReceipt", { name: getPersonName("spouse", view, t) })}
          receiptNumber={spouseFilingReceipt}
        />
      )}
    </>
  );
  // The key resets the scroll position, because a new status is shown at the top.
  return (
    <Screen
      key={status}
      title={t("returns.title", { year: view.year })}
      onBack={() => router.dismissTo("/")}
      hero={hero}
      footer={renderFooter()}
    >
      <RejectionNotices view={view} onCorrect={openReview} />
      <PartialFilingNotice view={view} />
      <RejectedEditsNotice view={view} />
      {status === "submitting" && (
        <Callout
          tone="info"
          icon="time-outline"
          text={t(serverCopy.submissionState === "unknown" ? "status.unknownText" : "status.sendingText")}
        />
      )}
      <AssessmentResult view={view} />
      <RefusedRefundNotice taxReturn={serverCopy} />
      <FeeNotice taxReturn={serverCopy} />
      <StatusTimeline view={view} />
      <FilingOutlook view={view} />
      <FilingOutcomes view={view} />
      <AdvisorLink view={view} />
      <List>
        {estimate && (
          <ListRow
            icon="calculator-outline"
            title={t("overview.estimate")}
            description={t(`status.result.${getFiledResultKind(estimate.resultCents)}`, {
              amountCents: Math.abs(estimate.resultCents),
            })}
            onPress={() => router.push(getReturnPath(id, "estimate"))}
          />
        )}
        {status === "submitted" && serverCopy.nextAction !== "awaitNotice" && (
          <ListRow
            icon="mail-open-outline"
            title={t("status.enterNotice")}
            onPress={() => router.push(getReturnPath(id, "notice"))}
          />
        )}
      </List>
      <LetterRows view={view} />
      <BusinessRows view={view} />
      <ServiceLinks view={view} />
    </Screen>
  );
}
