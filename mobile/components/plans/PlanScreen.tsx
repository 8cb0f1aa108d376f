import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NeedlessFilingNotice } from "@/components/advice/FilingNotices";
import { LossOutlook } from "@/components/advice/LossOutlook";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { PastDeadlineNotice, PlanNotice } from "@/components/returns/ReturnNotices";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Footnote, Heading, ScreenBody } from "@/components/ui";
import { selectPlan } from "@/lib/api/plans";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { getNextActionPath, getReturnPath } from "@/lib/returns/routes";

import { PaymentTimingNotice } from "./PaymentTimingNotice";
import { PlanCard } from "./PlanCard";
import { PlansFrame, type PlanScreenProps } from "./PlansFrame";

function PlanChoice({ view, plans }: PlanScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { serverCopy } = view;
  const [selectedId, setSelectedId] = useState(serverCopy.planId);
  const { id: planId, hasAdvisor, feeCents } = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const isCurrent = planId === serverCopy.planId;
  const selection = useReturnAction(
    (client) => selectPlan(client, view.id, { planId, expectedFeeCents: feeCents, hasPowerOfAttorney: false }),
    (taxReturn) => router.push(getNextActionPath(taxReturn)),
  );
  const isQuoteRaised = serverCopy.nextAction === "acceptQuote";
  const resultCents = serverCopy.estimate?.resultCents ?? 0;
  const label = t(isQuoteRaised && isCurrent ? "plans.acceptQuote" : "plans.continueWith", {
    name: t(`plans.${planId}.name`),
    feeCents,
  });
  const openPowerOfAttorney = (): void => router.push(getReturnPath(view.id, "power-of-attorney"));

  return (
    <ScreenBody
      footer={
        <OnlineButton
          label={label}
          action={selection}
          hasPendingEdits={view.pendingEdits.length > 0}
          onPress={hasAdvisor && !isCurrent ? openPowerOfAttorney : selection.run}
        />
      }
    >
      <PlanNotice view={view} />
      <PastDeadlineNotice view={view} />
      {isQuoteRaised && (
        <Callout
          tone="accent"
          icon="trending-up-outline"
          title={t("plans.quoteRaisedTitle")}
          text={t("plans.quoteRaisedText")}
        />
      )}
      <NeedlessFilingNotice view={view} />
      <LossOutlook view={view} />
      <Heading title={t("plans.title")} />
      <PaymentTimingNotice taxReturn={serverCopy} feeCents={feeCents} />
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          resultCents={resultCents}
          isSelected={plan.id === planId}
          onPress={() => setSelectedId(plan.id)}
        />
      ))}
      {serverCopy.advisorReview && !isCurrent && (
        <Callout tone="accent" icon="alert-circle-outline" text={t("plans.leavesAdvisor")} />
      )}
      <Footnote text={t("plans.vat")} />
    </ScreenBody>
  );
}

export function PlanScreen({ view }: ReturnScreenProps): ReactElement {
  return <PlansFrame view={view} title={useTranslation().t("plans.header")} body={PlanChoice} />;
}
