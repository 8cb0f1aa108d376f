import { useFocusEffect, useRouter } from "expo-router";
import type { ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import { EmptyState, ListRow, ScreenBody, ScreenFrame, SectionedList, Text } from "@/components/ui";
import { getRefusedRefundPath, getSupportCasePath } from "@/lib/advisor/routes";
import type { Schemas } from "@/lib/api/types";
import { useOpenCases } from "@/lib/hooks/useOpenCases";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { splitEmail } from "@/lib/messages/descriptions";

type OpenCase = Schemas["OpenCaseList"][number];

// The order of the sections.
const PROBLEMS: OpenCase["problem"][] = ["unknownOutcome", "filingDelayed", "refundRefused", "noAdvisor"];

function OpenCaseRow({ openCase }: { openCase: OpenCase }): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { id, problem, filerEmail } = openCase;
  const isRefund = problem === "refundRefused";
  const name = filerEmail ?? t("openCases.erasedAccount");
  const { title, subtitle } = splitEmail(name);
  const date = formatDate(openCase.since, language, "shortDate");
  const summary = t(isRefund ? "openCases.refundRow" : "openCases.row", { ...openCase, date });
  return (
    <ListRow
      title={title}
      description={[subtitle, summary].filter(Boolean).join("\n")}
      label={`${name}, ${summary}`}
      onPress={() => router.push(isRefund ? getRefusedRefundPath(id) : getSupportCasePath(id))}
    />
  );
}

export function OpenCasesScreen(): ReactElement {
  const { t } = useText();
  const { result: cases, errorCode, retry, reload } = useOpenCases();
  useFocusEffect(reload);

  return (
    <ScreenFrame title={t("tabs.openCases")}>
      {cases ? (
        <SectionedList
          sections={PROBLEMS.map((key) => ({
            key,
            title: t(`openCases.problems.${key}`),
            data: cases.filter(({ problem }) => problem === key),
          }))}
          renderRow={(openCase) => <OpenCaseRow openCase={openCase} />}
          header={cases.length > 0 ? <Text color="textSecondary">{t("openCases.text")}</Text> : undefined}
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
