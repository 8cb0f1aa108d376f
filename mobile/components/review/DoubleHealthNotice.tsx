import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, TextButton } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { findStepByPath } from "@/lib/interview/navigation";
import { getCorrectionPath } from "@/lib/returns/routes";
import { PERSON_ROLES } from "@/lib/tax/types";
import { sumWageStatementLines } from "@/lib/tax/wageStatements";

/** Both amounts are right for someone who changed insurance during the year, so this warns and does not block. */
export function DoubleHealthNotice({ view }: ReturnScreenProps): ReactElement[] {
  const { t } = useText();
  const router = useRouter();
  return PERSON_ROLES.flatMap((role) => {
    const person = view.visibleAnswers[role] ?? {};
    const values = {
      payrollCents: sumWageStatementLines(person, "healthInsuranceCents"),
      directCents: person.insurance?.basicHealthCents,
    };
    const step = findStepByPath(view.steps, `${role}.insurance`);
    if (!values.payrollCents || !values.directCents || !step) return [];
    return (
      <Callout
        key={role}
        tone="accent"
        icon="alert-circle-outline"
        title={t("review.doubleHealthTitle")}
        text={t("review.doubleHealthText", values)}
      >
        <TextButton
          isSmall
          label={t("review.checkAnswer")}
          onPress={() => router.push(getCorrectionPath(view.id, step.key))}
        />
      </Callout>
    );
  });
}
