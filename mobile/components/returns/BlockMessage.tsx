import type { ReactElement } from "react";

import { Callout } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";

export function BlockMessage({ reasons }: { reasons: string[] }): ReactElement {
  const { t } = useText();
  const cases = [...new Set(reasons.map((reason) => t(`block.reasons.${reason}`)))].join(", ");
  return <Callout tone="error" icon="hand-left-outline" title={t("block.title")} text={t("block.text", { cases })} />;
}
