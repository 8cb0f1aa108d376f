import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { RejectionNotices } from "@/components/filing/FilingNotices";
import { CaseNotices } from "@/components/notice/CaseNotices";
import { Callout, Column, HeaderTitle, HeroHeading, IconButton, Screen, SegmentedControl, Text } from "@/components/ui";
import { getAdvisorStage } from "@/lib/advisor/stages";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getAdvisorThreadPath } from "@/lib/messages/routes";
import { getAssessedResult, getHeadline } from "@/lib/returns/descriptions";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

import { CaseAnswers } from "./CaseAnswers";
import { CaseCalculation } from "./CaseCalculation";
import { CaseChanges } from "./CaseChanges";
import { CaseDecision, DECISION_STAGES } from "./CaseDecision";
import { CaseDocuments } from "./CaseDocuments";
import { CaseFilings } from "./CaseFilings";

const PANELS = { answers: CaseAnswers, documents: CaseDocuments, calculation: CaseCalculation };

type PanelName = keyof typeof PANELS;

function CaseHero({ view }: { view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const { serverCopy, estimate, year } = view;
  const assessed = getAssessedResult(serverCopy);
  const result = assessed ?? (estimate && getHeadline(estimate));
  const duty = serverCopy.filingDutyReasons.length > 0 ? "compulsory" : "voluntary";
  return (
    <Column gap="sm">
      {result ? (
        <HeroHeading
          isFigure
          isNegative={result.kind === "payment"}
          label={t(`home.${assessed ? "assessedHero" : "hero"}.${result.kind}`, { year })}
          title={formatMoney(result.amountCents, language)}
        />
      ) : (
        <HeroHeading label={t("returns.title", { year })} title={t("case.noEstimate")} />
      )}
      <Text variant="caption" color="onHeaderSecondary" selectable>
        {isLocked(serverCopy)
          ? [serverCopy.filingReceipt, serverCopy.spouseFilingReceipt]
              .filter(Boolean)
              .map((receipt) => `${t("status.receipt")}: ${receipt}`)
              .join("\n")
          : t(`case.duty.${duty}`, { dueDate: serverCopy.advisorReview?.dueDate })}
      </Text>
    </Column>
  );
}

export function CaseScreen(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { view } = useAdvisorCase();
  const [panelName, setPanelName] = useState<PanelName>("answers");
  const { id, serverCopy, answers } = view;
  const stage = getAdvisorStage(serverCopy);
  const hasDecision = DECISION_STAGES.includes(stage);
  const isOwnTurn = hasDecision || stage === "objection";
  const name = [answers.taxpayer?.firstName, answers.taxpayer?.lastName].join(" ").trim() || t("case.header");
  const Panel = PANELS[panelName];

  return (
    <Screen
      title={
        <HeaderTitle
          title={name}
          subtitle={`${t(`plans.${serverCopy.planId}.name`)} · ${t(`statuses.${view.status}`)}`}
        />
      }
      onBack={router.back}
      trailing={
        <IconButton
          icon="chatbubbles-outline"
          color="accent"
          label={t("case.openThread")}
          onPress={() => router.push(getAdvisorThreadPath(id, "advisor"))}
        />
      }
      hero={<CaseHero view={view} />}
      footer={hasDecision && <CaseDecision stage={stage} />}
    >
      <Callout
        tone={isOwnTurn ? "accent" : "info"}
        icon={isOwnTurn ? "hand-right-outline" : "time-outline"}
        title={t(`case.stages.${stage}.title`)}
        text={t(`case.stages.${stage}.text`, { amountCents: Math.abs(serverCopy.balanceCents) })}
      />
      <RejectionNotices view={view} />
      <CaseNotices view={view} />
      <CaseChanges />
      <CaseFilings view={view} />
      <SegmentedControl
        label={t("case.header")}
        options={(Object.keys(PANELS) as PanelName[]).map((value) => ({ value, label: t(`case.panels.${value}`) }))}
        value={panelName}
        onChange={setPanelName}
      />
      <Panel />
    </Screen>
  );
}
