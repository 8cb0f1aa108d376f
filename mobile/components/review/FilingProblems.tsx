import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { QuestionLink } from "@/components/filing/QuestionLink";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Column, Text } from "@/components/ui";
import { describeFilingProblem, listFilingProblems } from "@/lib/filing/problems";
import { useText } from "@/lib/hooks/useText";
import { getCorrectionPath } from "@/lib/returns/routes";

export function FilingProblems({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const router = useRouter();
  const problems = listFilingProblems(view);
  if (problems.length === 0) return null;
  return (
    <Callout tone="error" icon="alert-circle-outline" title={t("review.problemCount", { count: problems.length })}>
      {problems.map((problem, index) => (
        <Column key={index}>
          <Text variant="caption">{describeFilingProblem(problem, t)}</Text>
          {!view.isAdvisorView && (
            <QuestionLink
              view={view}
              answerPath={problem.answerPath}
              onOpen={(stepKey) => router.push(getCorrectionPath(view.id, stepKey))}
            />
          )}
        </Column>
      ))}
    </Callout>
  );
}
