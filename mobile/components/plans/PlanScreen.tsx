import { Redirect, useRouter } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NeedlessFilingNotice } from "@/components/advice/FilingNotices";
import { LossOutlook } from "@/components/advice/LossOutlook";
import { FailureState } from "@/components/app/FailureState";
import { ReturnExportButton } from "@/components/returns/BlockMessage";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { PastDeadlineNotice } from "@/components/returns/ReturnNotices";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, EmptyState, Footnote, Heading, ScreenBody, ScreenFrame, Skeleton } from "@/components/ui";
import { fetchPlans, selectPlan } from "@/lib/api/plans";
import type { Plan, TaxReturn } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { getNextActionPath, getReturnPath } from "@/lib/returns/routes";
import { hasPayment } from "@/lib/returns/status";

import { PlanCard } from "./PlanCard";

function PaymentTimingNotice({ taxReturn }: { taxReturn: TaxReturn }): ReactElement {
  const { t } = useTranslation();
  if (hasPayment(taxReturn))
    return <Callout tone="success" icon="card-outline" title={t("plans.paidTitle")} text={t("plans.paidText")} />;
  if (!taxReturn.prepayRequired) {
    return (
      <Callout tone="success" icon="card-outline" title={t("plans.payAfterTitle")} text={t("plans.payAfterText")} />
    );
  }
  const context = (taxReturn.estimate?.resultCents ?? 0) > 0 ? undefined : "none";
  const reasons = taxReturn.prepayReasons.map((reason) => t(`plans.prepayReasons.${reason}`, { context })).join(", ");
  return (
    <Callout tone="info" icon="card-outline" title={t("plans.prepayTitle")} text={t("plans.prepayText", { reasons })} />
  );
}

function PlanChoice({ view, plans }: ReturnScreenProps & { plans: Plan[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { serverCopy } = view;
  const [planId, setPlanId] = useState(serverCopy.planId ?? plans[0].id);
  const selection = useReturnAction(
    (client) => selectPlan(client, view.id, { planId }),
    (taxReturn) => router.push(getNextActionPath(taxReturn)),
  );
  const resultCents = serverCopy.estimate?.resultCents ?? 0;
  const label = t("plans.continueWith", { name: t(`plans.${planId}.name`) });

  return (
    <ScreenBody
      footer={
        <OnlineButton
          label={label}
          action={selection}
          hasPendingEdits={view.pendingEdits.length > 0}
          onPress={selection.run}
        />
      }
    >
      <NeedlessFilingNotice view={view} />
      <LossOutlook view={view} />
      <Heading title={t("plans.title")} />
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          resultCents={resultCents}
          isSelected={plan.id === planId}
          onPress={() => setPlanId(plan.id)}
        />
      ))}
      <PaymentTimingNotice taxReturn={serverCopy} />
      <Footnote text={t("plans.vat")} />
    </ScreenBody>
  );
}

export function PlanScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const {
    result: plans,
    errorCode,
    retry,
  } = useRequest(useCallback(() => fetchPlans(client, view.id), [client, view.id]));
  if (view.status === "draft") return <Redirect href={getReturnPath(view.id, "review")} />;

  function renderBody(): ReactElement {
    if (!plans)
      return (
        <ScreenBody>
          {errorCode ? <FailureState errorCode={errorCode} onRetry={retry} /> : <Skeleton rowCount={2} />}
        </ScreenBody>
      );
    if (plans.length > 0) return <PlanChoice view={view} plans={plans} />;
    return (
      <ScreenBody footer={<ReturnExportButton view={view} />}>
        <PastDeadlineNotice view={view} />
        {hasPayment(view.serverCopy) && <PaymentTimingNotice taxReturn={view.serverCopy} />}
        <EmptyState illustration="clock" title={t("plans.emptyTitle")} text={t("plans.emptyText")} />
      </ScreenBody>
    );
  }

  return (
    <ScreenFrame title={t("plans.header")} onBack={router.back}>
      {renderBody()}
    </ScreenFrame>
  );
}
