import { useRouter } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";

import { RejectionNotices } from "@/components/filing/FilingNotices";
import { ThreadLink } from "@/components/messages/ThreadLink";
import { CaseNotices } from "@/components/notice/CaseNotices";
import { FilingProblems } from "@/components/review/FilingProblems";
import {
  Button,
  Column,
  HeaderTitle,
  HeroHeading,
  IconButton,
  List,
  Screen,
  SegmentedControl,
  Text,
} from "@/components/ui";
import { describeResult } from "@/lib/advisor/descriptions";
import { getAdvisorStage } from "@/lib/advisor/stages";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { useUnreadCount } from "@/lib/hooks/useThreads";
import { getAdvisorThreadPath } from "@/lib/messages/routes";
import { hasAcceptedFiling, isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

import { CaseAnswers } from "./CaseAnswers";
import { CaseCalculation } from "./CaseCalculation";
import { CaseChanges } from "./CaseChanges";
import { CaseDecision, DECISION_STAGES } from "./CaseDecision";
import { CaseDocuments } from "./CaseDocuments";
import { CaseStage } from "./CaseStage";

const PANELS = { answers: CaseAnswers, documents: CaseDocuments, calculation: CaseCalculation };

type PanelName = keyof typeof PANELS;

/** The forms come first when they are about to be sent, or when the tax office has accepted only some of them. */
function getInitialPanelName({ serverCopy }: ReturnView): PanelName {
  const isPartlyAccepted = !isLocked(serverCopy) && hasAcceptedFiling(serverCopy);
  return isPartlyAccepted || getAdvisorStage(serverCopy) === "readyToFile" ? "calculation" : "answers";
}

function CaseHero({ view }: { view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const { serverCopy, year } = view;
  const result = describeResult(view, language, t);
  const duty = serverCopy.filingDutyReasons.length > 0 ? "compulsory" : "voluntary";
  const receiptNumbers = [serverCopy.filingReceipt, serverCopy.spouseFilingReceipt].filter(Boolean);
  return (
    <Column gap="sm">
      {result ? (
        <HeroHeading isFigure isNegative={result.isPayment} label={result.label} title={result.amountText} />
      ) : (
        <HeroHeading label={t("returns.title", { year })} title={t("case.noEstimate")} />
      )}
      {!isLocked(serverCopy) && (
        <Text variant="caption" color="onHeaderSecondary">
          {t(`case.duty.${duty}`, { dueDate: serverCopy.advisorReview?.dueDate })}
        </Text>
      )}
      {isLocked(serverCopy) && receiptNumbers.length > 0 && (
        <Column>
          <Text variant="caption" color="onHeaderSecondary">
            {t("status.receipt")}
          </Text>
          <Text variant="code" color="onHeaderSecondary" selectable>
            {receiptNumbers.join("\n")}
          </Text>
        </Column>
      )}
    </Column>
  );
}

export function CaseScreen(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { view } = useAdvisorCase();
  const [panelName, setPanelName] = useState(getInitialPanelName(view));
  const { id, year, serverCopy, answers } = view;
  const unreadCount = useUnreadCount(id);
  const stage = getAdvisorStage(serverCopy);
  const name = [answers.taxpayer?.firstName, answers.taxpayer?.lastName].join(" ").trim() || t("case.header");
  const openThread = (): void => router.push(getAdvisorThreadPath(id, "advisor"));
  const Panel = PANELS[panelName];

  function renderFooter(): ReactNode {
    if (DECISION_STAGES.includes(stage)) return <CaseDecision stage={stage} />;
    const needsMessage = stage === "objection" || stage === "rejected";
    return needsMessage && <Button label={t("case.writeMessage")} onPress={openThread} />;
  }

  return (
    <Screen
      title={<HeaderTitle title={name} subtitle={`${year} · ${t(`plans.${serverCopy.planId}.name`)}`} />}
      onBack={router.back}
      trailing={
        <IconButton icon="chatbubbles-outline" color="accent" label={t("case.openThread")} onPress={openThread} />
      }
      hero={<CaseHero view={view} />}
      footer={renderFooter()}
    >
      <CaseStage stage={stage} />
      {unreadCount > 0 && (
        <List>
          <ThreadLink threadId={id} title={t("case.openThread")} />
        </List>
      )}
      <RejectionNotices view={view} />
      <CaseNotices view={view} />
      <CaseChanges />
      {view.status === "draft" && <FilingProblems view={view} />}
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
