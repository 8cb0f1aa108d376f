import { useFocusEffect, useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import { EmptyState, ListRow, ScreenBody, ScreenFrame, SectionedList, Text } from "@/components/ui";
import { getRefusedRefundPath, getSupportCasePath } from "@/lib/advisor/routes";
import { fetchOpenCases } from "@/lib/api/supportConsole";
import type { Schemas } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";

const PROBLEM_ICONS = {
  unknownOutcome: "help-circle-outline",
  refundRefused: "arrow-undo-outline",
  noAdvisor: "hourglass-outline",
} as const;

function OpenCaseRow({ openCase }: { openCase: Schemas["OpenCaseList"][number] }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { id, problem, filerEmail } = openCase;
  const isRefund = problem === "refundRefused";
  return (
    <ListRow
      icon={PROBLEM_ICONS[problem]}
      title={filerEmail ?? t("openCases.erasedAccount")}
      description={t(isRefund ? "openCases.refundRow" : "openCases.row", { ...openCase })}
      onPress={() => router.push(isRefund ? getRefusedRefundPath(id) : getSupportCasePath(id))}
    />
  );
}

export function OpenCasesScreen(): ReactElement {
  const { t } = useText();
  const { client } = useEnvironment();
  const { result: cases, errorCode, retry, reload } = useRequest(useCallback(() => fetchOpenCases(client), [client]));
  useFocusEffect(reload);

  return (
    <ScreenFrame title={t("tabs.openCases")}>
      {cases ? (
        <SectionedList
          sections={Object.keys(PROBLEM_ICONS).map((key) => ({
            key,
            title: t(`openCases.problems.${key}`),
            data: cases.filter(({ problem }) => problem === key),
          }))}
          renderRow={(openCase) => <OpenCaseRow openCase={openCase} />}
          header={<Text color="textSecondary">{t("openCases.text")}</Text>}
          emptyState={
            <EmptyState illustration="check" title={t("openCases.emptyTitle")} text={t("openCases.emptyText")} />
          }
        />
      ) : (
        <ScreenBody>
          <RequestFallback errorCode={errorCode} onRetry={retry} />
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}
