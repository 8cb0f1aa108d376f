import type { ReactElement } from "react";

import { ShareButton } from "@/components/app/ShareButton";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useText } from "@/lib/hooks/useText";
import { listSummaryGroups } from "@/lib/returns/summary";
import type { ReturnView } from "@/lib/returns/view";

export function ExportButton({ year, lines }: { year: number; lines: string[] }): ReactElement {
  const { t } = useText();
  const { services } = useEnvironment();
  const content = [t("block.exportTitle", { year }), "", ...lines, ""].join("\n");
  const sharing = useAction(() => services.shareTextFile(`Erstatto-${year}.txt`, content));
  return <ShareButton variant="primary" label={t("block.export")} action={sharing} />;
}

export function ReturnExportButton({ view }: { view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const lines = listSummaryGroups(view, language, t).flatMap(({ title, rows }) => {
    const answeredLines = rows.filter((row) => !row.isMissing).map((row) => `${row.label}: ${row.value}`);
    return answeredLines.length > 0 ? [title, ...answeredLines, ""] : [];
  });
  return <ExportButton year={view.year} lines={lines} />;
}
