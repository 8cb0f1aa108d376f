import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnlineButton } from "@/components/returns/OnlineButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Card, CheckboxRow, CheckList, Footnote, Heading, List, ListRow, ScreenBody, Section } from "@/components/ui";
import { selectPlan } from "@/lib/api/plans";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { getPersonName } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";
import { isMarried } from "@/lib/returns/view";

import { PlansFrame, type PlanScreenProps } from "./PlansFrame";

function PowerOfAttorneyForm({ view, plans }: PlanScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [isGranted, setIsGranted] = useState(false);
  const plan = plans.find(({ hasAdvisor }) => hasAdvisor)!;
  const selection = useReturnAction(
    (client) =>
      selectPlan(client, view.id, { planId: plan.id, expectedFeeCents: plan.feeCents, hasPowerOfAttorney: true }),
    () => {
      router.dismissTo("/");
      router.push(getReturnPath(view.id, "advisor"));
    },
  );
  const footer = (
    <>
      {!isGranted && <Footnote text={t("attorney.missing")} />}
      <OnlineButton
        label={t("attorney.confirm")}
        action={selection}
        isDisabled={!isGranted}
        hasPendingEdits={view.pendingEdits.length > 0}
        onPress={selection.run}
      />
    </>
  );
  return (
    <ScreenBody footer={footer}>
      <Heading title={t("attorney.title")} text={t("attorney.text", { year: view.year })} />
      <Section title={t("attorney.scopeTitle")}>
        <Card>
          <CheckList items={Object.values(t("attorney.scope", { returnObjects: true }))} />
        </Card>
      </Section>
      <List>
        <ListRow icon="hand-left-outline" title={t("attorney.controlTitle")} description={t("attorney.controlText")} />
        <ListRow
          icon="card-outline"
          title={t(`attorney.fee.${plan.feeModel}`, { ...plan })}
          description={t(view.serverCopy.prepayRequired ? "attorney.feeBefore" : "attorney.feeAfter")}
        />
      </List>
      <CheckboxRow
        label={t("attorney.declaration", {
          context: isMarried(view) ? "couple" : undefined,
          year: view.year,
          name: getPersonName("spouse", view, t),
        })}
        isSelected={isGranted}
        onPress={() => setIsGranted(!isGranted)}
      />
    </ScreenBody>
  );
}

export function PowerOfAttorneyScreen({ view }: ReturnScreenProps): ReactElement {
  return <PlansFrame view={view} title={useTranslation().t("attorney.header")} body={PowerOfAttorneyForm} />;
}
