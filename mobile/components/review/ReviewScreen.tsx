import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { LossMismatchNotice } from "@/components/advice/LossMismatchNotice";
import { LossOutlook } from "@/components/advice/LossOutlook";
import { Suggestions } from "@/components/advice/Suggestions";
import { FilerNote, FilerNotes } from "@/components/advisor/FilerNotes";
import { StaleStatementsNotice } from "@/components/business/StaleStatementsNotice";
import { BusinessNotices } from "@/components/business/StatementNotices";
import { EstimateChip } from "@/components/estimate/EstimateChip";
import { ReturnExportButton } from "@/components/returns/ExportButton";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { ReturnNotices } from "@/components/returns/ReturnNotices";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { UnsortedNotice } from "@/components/transactions/UnsortedNotice";
import { Button, Callout, Heading, Screen } from "@/components/ui";
import { listNotesAt, listShownNotes, listUnplacedNotes } from "@/lib/advisor/notes";
import { confirmReview } from "@/lib/api/taxReturns";
import { findNearestQuestion, listFilingProblems } from "@/lib/filing/problems";
import { useAccount } from "@/lib/hooks/useAccount";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { isStepOpen } from "@/lib/interview/navigation";
import { getNextActionPath, getCorrectionPath } from "@/lib/returns/routes";
import { listSummaryGroups } from "@/lib/returns/summary";

import { DoubleHealthNotice } from "./DoubleHealthNotice";
import { FilingProblems } from "./FilingProblems";
import { OwnNumberOffer } from "./OwnNumberOffer";
import { SummaryGroups } from "./SummaryGroups";

export function ReviewScreen({ view }: ReturnScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { sync } = useAccount();
  const confirmation = useReturnAction(
    async (client) => {
      await sync.flushEdits(view.id);
      return confirmReview(client, view.id);
    },
    (taxReturn) => router.navigate(getNextActionPath(taxReturn)),
  );
  const openSteps = view.steps.filter((step) => isStepOpen(step, view.answers));
  const groups = listSummaryGroups(view, language, t);
  const notes = listShownNotes(view.serverCopy);
  const unplacedNotes = listUnplacedNotes(notes, groups);
  const isBlocked = view.blockReasons.length > 0;
  const problems = listFilingProblems(view);
  const problemStep = problems.map(({ answerPath }) => findNearestQuestion(view.steps, answerPath)).find(Boolean)?.step;
  const correctStep = (stepKey: string): void => router.push(getCorrectionPath(view.id, stepKey));

  function renderFooter(): ReactElement {
    if (isBlocked) return <ReturnExportButton view={view} />;
    if (openSteps.length > 0)
      return <Button label={t("review.answerMissing")} onPress={() => correctStep(openSteps[0].key)} />;
    if (problemStep) return <Button label={t("review.solveProblem")} onPress={() => correctStep(problemStep.key)} />;
    if (problems.length > 0) return <ReturnExportButton view={view} />;
    return <OnlineButton label={t("review.confirm")} action={confirmation} onPress={confirmation.run} />;
  }

  return (
    <Screen
      title={t("review.header")}
      onBack={router.back}
      trailing={<EstimateChip view={view} />}
      footer={renderFooter()}
    >
      <Heading title={t("review.title")} text={t("review.text")} />
      <ReturnNotices view={view} />
      {!isBlocked && openSteps.length > 0 && (
        <Callout
          tone="accent"
          icon="alert-circle-outline"
          title={t("overview.openCount", { count: openSteps.length })}
          text={t("review.missingText")}
        />
      )}
      <FilingProblems view={view} />
      <UnsortedNotice view={view} />
      <DoubleHealthNotice view={view} />
      <StaleStatementsNotice view={view} />
      <BusinessNotices view={view} />
      <LossMismatchNotice view={view} />
      <LossOutlook view={view} />
      <FilerNotes view={view} notes={unplacedNotes} />
      {openSteps.length === 0 && <Suggestions view={view} />}
      {notes.length > unplacedNotes.length && (
        <Callout
          tone="accent"
          icon="chatbox-outline"
          text={t("notes.below", { count: notes.length - unplacedNotes.length })}
        />
      )}
      <SummaryGroups
        groups={groups}
        onSelect={({ stepKey }) => correctStep(stepKey)}
        renderBelow={({ path }) =>
          listNotesAt(notes, path).map((note) => <FilerNote key={note.id} note={note} view={view} isInline />)
        }
      />
      <OwnNumberOffer view={view} />
    </Screen>
  );
}
