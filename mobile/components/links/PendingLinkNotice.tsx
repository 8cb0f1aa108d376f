import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Callout } from "@/components/ui";
import { useEnvironment } from "@/lib/hooks/useEnvironment";

/** Tells a user whom a link has led to sign-in that it is not lost. */
export function PendingLinkNotice(): ReactElement | null {
  const { t } = useTranslation();
  const pendingLink = useStore(useEnvironment().linkStore, (state) => state.pendingLink);
  return pendingLink && <Callout tone="info" icon="link-outline" text={t("links.signInFirst")} />;
}
