import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, TextButton } from "@/components/ui";
import type { RecognizedStatement } from "@/lib/api/types";
import { listIgnoredAmounts } from "@/lib/documents/statementEdits";
import { isUnclear, type StatementFields } from "@/lib/documents/statementFields";
import { findStepByPath } from "@/lib/interview/navigation";
import { getFieldName } from "@/lib/interview/paths";
import { getCorrectionPath } from "@/lib/returns/routes";
import type { ReturnView } from "@/lib/returns/view";

interface StatementNoticesProps {
  statement: RecognizedStatement;
  fields: StatementFields;
  editedView: ReturnView;
}

/** What needs the user's attention before the values are confirmed. */
export function StatementNotices({ statement, fields, editedView }: StatementNoticesProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, year, steps } = editedView;
  const unclearNumbers = fields.lines.filter(isUnclear).map(({ number }) => number);
  return (
    <>
      {statement.year === null && (
        <Callout tone="accent" icon="calendar-outline" text={t("documents.check.yearUnknown", { year })} />
      )}
      {unclearNumbers.length > 0 && (
        <Callout
          tone="accent"
          icon="warning"
          title={t("documents.check.unclearTitle", {
            count: unclearNumbers.length,
            numbers: unclearNumbers.join(", "),
          })}
          text={t("documents.check.unclearText")}
        />
      )}
      {listIgnoredAmounts(fields, editedView).map(({ line: { number }, amountCents, causePath = "" }) => {
        const causeStep = findStepByPath(steps, causePath);
        const isChurchTax = getFieldName(causePath) === "religion";
        return (
          <Callout
            key={number}
            tone="error"
            icon="alert-circle-outline"
            title={t("documents.check.ignoredTitle", { number, amountCents })}
            text={t(isChurchTax ? "documents.check.ignoredChurchTax" : "documents.check.ignoredText")}
          >
            {causeStep && (
              <TextButton
                isSmall
                label={t("documents.check.changeAnswer")}
                onPress={() => router.push(getCorrectionPath(id, causeStep.key))}
              />
            )}
          </Callout>
        );
      })}
    </>
  );
}
