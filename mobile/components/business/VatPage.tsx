import type { ReactElement } from "react";

import { QuestionLayout, type PageProps } from "@/components/interview/QuestionLayout";
import { Button, Callout, Footnote } from "@/components/ui";
import { hasVatToPay } from "@/lib/business/descriptions";
import { findOpenVatQuestion, listVatQuestions } from "@/lib/business/steps";
import { useText } from "@/lib/hooks/useText";

import { StaleStatementsNotice } from "./StaleStatementsNotice";
import { VatView } from "./VatView";

/** The interview's page with a person's VAT return, or with the reason why the small-business rule blocks it. */
export function VatPage(props: PageProps): ReactElement {
  const { t } = useText();
  const { view, navigation } = props;
  const role = navigation.step.entry.person ?? "taxpayer";
  const { vat, vatSummary } = view.visibleAnswers[role] ?? {};
  return (
    <QuestionLayout {...props} footer={<Button label={t("common.continue")} onPress={navigation.goForward} />}>
      <StaleStatementsNotice view={view} />
      {vatSummary?.vatReturn && findOpenVatQuestion(view, role) && (
        <Callout tone="accent" icon="time-outline" text={t("business.vat.incomplete")} />
      )}
      {vatSummary?.blockReason && (
        <Button
          variant="secondary"
          label={t("business.vat.checkAnswers")}
          onPress={() => navigation.openStep(listVatQuestions(view, role)[0].key)}
        />
      )}
      {vat && vatSummary && <VatView vat={vat} summary={vatSummary} year={view.year} />}
      {vatSummary && hasVatToPay(vatSummary) && <Footnote text={t("business.vat.paymentNote")} />}
    </QuestionLayout>
  );
}
