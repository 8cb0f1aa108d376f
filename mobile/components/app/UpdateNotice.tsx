import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/ui";
import { useAccountState } from "@/lib/hooks/useAccount";

export function UpdateNotice(): ReactElement | null {
  const { t } = useTranslation();
  const needsUpdate = useAccountState((state) => state.needsUpdate);
  return needsUpdate ? <Callout tone="info" icon="download-outline" text={t("home.needsUpdate")} /> : null;
}
