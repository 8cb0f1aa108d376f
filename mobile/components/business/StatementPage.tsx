import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { QuestionLayout, type PageProps } from "@/components/interview/QuestionLayout";
import { UnsortedNotice } from "@/components/transactions/UnsortedNotice";
import { Button, ListRow, TextButton } from "@/components/ui";
import { getBusinessPath } from "@/lib/business/routes";
import { findBusinessQuestion, findOpenQuestion, getStepBusiness } from "@/lib/business/steps";
import { useText } from "@/lib/hooks/useText";
import { useBusinessIds, useTransactionCounts } from "@/lib/hooks/useTransactions";
import { getImportPath, getSortPath } from "@/lib/transactions/routes";

import type { BusinessScreenProps } from "./BusinessRoute";
import { CarriedAssetsOffer } from "./CarriedAssetsOffer";
import { MissingStatement } from "./MissingStatement";
import { RecordRows } from "./RecordRows";
import { StaleStatementsNotice } from "./StaleStatementsNotice";
import { BusinessNotices } from "./StatementNotices";
import { StatementSummary } from "./StatementView";

/** Leads to the next step towards a first statement. */
function TransactionsButton({ view, entry }: BusinessScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const ids = useBusinessIds(view, entry.id);
  const count = useTransactionCounts(view, entry.id).result?.unsortedCount;
  return count ? (
    <Button label={t("transactions.sort.open", { count })} onPress={() => router.push(getSortPath(ids))} />
  ) : (
    <Button label={t("transactions.import.open")} onPress={() => router.push(getImportPath(ids))} />
  );
}

/** The interview's last page about a business: its result, and links to its transactions and assets. */
export function StatementPage(props: PageProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { view, navigation } = props;
  const entry = getStepBusiness(navigation.step, view);
  const { statement, recordKeeping } = entry.business;
  const openQuestion = findOpenQuestion(view, entry);

  function renderFooter(): ReactElement {
    if (!statement && recordKeeping === "transactions") return <TransactionsButton view={view} entry={entry} />;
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
          <UnsortedNotice view={view} entry={entry} />
          <BusinessNotices view={view} entry={entry} />
        </>
      ) : (
        <MissingStatement view={view} entry={entry}>
          {recordKeeping === "transactions" && (
            <TextButton
              isSmall
              label={t("business.statement.switchToTotals")}
              onPress={() => navigation.openStep(findBusinessQuestion(view, entry, "recordKeeping").key)}
            />
          )}
        </MissingStatement>
      )}
      {recordKeeping && (
        <>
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
