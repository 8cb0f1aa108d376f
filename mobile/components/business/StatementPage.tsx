import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { QuestionLayout, type PageProps } from "@/components/interview/QuestionLayout";
import { UnsortedNotice } from "@/components/transactions/UnsortedNotice";
import { Button, ListRow } from "@/components/ui";
import { createBusinessEntry } from "@/lib/business/businesses";
import { getBusinessPath } from "@/lib/business/routes";
import { findOpenQuestion } from "@/lib/business/steps";
import { useText } from "@/lib/hooks/useText";

import { CarriedAssetsOffer } from "./CarriedAssetsOffer";
import { MissingStatement } from "./MissingStatement";
import { RecordRows } from "./RecordRows";
import { StaleStatementsNotice } from "./StaleStatementsNotice";
import { BusinessNotices } from "./StatementNotices";
import { StatementSummary } from "./StatementView";

/** The interview's last page about a business: its result, and links to its transactions and assets. */
export function StatementPage(props: PageProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { view, navigation } = props;
  const { step } = navigation;
  const entry = createBusinessEntry(step.entry.person ?? "taxpayer", step.itemId ?? "", view.visibleAnswers);
  const { statement, recordKeeping } = entry.business;
  const openQuestion = findOpenQuestion(view, entry);

  function renderFooter(): ReactElement {
    if (!statement && recordKeeping === "transactions") {
      const path = getBusinessPath(view.id, entry.id, "transactions");
      return <Button label={t("business.statement.addTransactions")} onPress={() => router.push(path)} />;
    }
    if (!statement && openQuestion) {
      return (
        <Button label={t("business.statement.answerOpen")} onPress={() => navigation.openStep(openQuestion.key)} />
      );
    }
    return <Button label={t("common.continue")} onPress={navigation.goForward} />;
  }

  return (
    <QuestionLayout {...props} footer={renderFooter()}>
      {statement ? (
        <>
          <StaleStatementsNotice view={view} />
          <StatementSummary statement={statement} />
          <BusinessNotices view={view} entry={entry} />
        </>
      ) : (
        <MissingStatement view={view} entry={entry} />
      )}
      {recordKeeping && (
        <>
          <UnsortedNotice view={view} />
          <CarriedAssetsOffer view={view} entry={entry} />
          <RecordRows view={view} entry={entry}>
            {statement && (
              <ListRow
                icon="bar-chart-outline"
                title={t("business.statement.open")}
                description={t("business.statement.openDescription")}
                onPress={() => router.push(getBusinessPath(view.id, entry.id, "statement"))}
              />
            )}
          </RecordRows>
        </>
      )}
    </QuestionLayout>
  );
}
