import type { ReactElement } from "react";

import { Button, Callout, ErrorCallout } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";
import { listSummaryGroups } from "@/lib/returns/summary";
import type { ReturnView } from "@/lib/returns/view";

export function BlockMessage({ reasons }: { reasons: string[] }): ReactElement {
  const { t } = useText();
  const cases = [...new Set(reasons.map((reason) => t(`block.reasons.${reason}`)))].join(", ");
  return <Callout tone="error" icon="hand-left-outline" title={t("block.title")} text={t("block.text", { cases })} />;
}

export function ExportButton({ year, lines }: { year: number; lines: string[] }): ReactElement {
  const { t } = useText();
  const { services } = useEnvironment();
  const content = [t("block.exportTitle", { year }), "", ...lines, ""].join("\n");
  const sharing = useAction(() => services.shareTextFile(`Erstatto-${year}.txt`, content));
  return (
    <>
      <ErrorCallout message={sharing.errorMessage} />
      <Button icon="share-outline" label={t("block.export")} isLoading={sharing.isRunning} onPress={sharing.run} />
    </>
  );
}

export function ReturnExportButton({ view }: { view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const lines = listSummaryGroups(view, language, t).flatMap(({ title, rows }) => {
    const answeredLines = rows.filter((row) => !row.isMissing).map((row) => `${row.label}: ${row.value}`);
    return answeredLines.length > 0 ? [title, ...answeredLines, ""] : [];
  });
  return <ExportButton year={view.year} lines={lines} />;
}
