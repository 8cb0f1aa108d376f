import { usePathname, useRouter } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button, Sheet } from "@/components/ui";
import type { User } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { getHomePath, LINK_ROUTE, type AppLink } from "@/lib/links/links";

/** Follows the pending link if it is user's. Another account's link waits until that account signs in. */
export function LinkOpener({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  const { linkStore } = useEnvironment();
  const pendingLink = useStore(linkStore, (state) => (pathname === LINK_ROUTE ? null : state.pendingLink));
  const [explainedLink, setExplainedLink] = useState<AppLink | null>(null);
  const ownPath = pendingLink?.accountId === user.id ? pendingLink.path : undefined;

  // Each step changes pathname and so triggers the next. A screen with unsaved changes can ask before it is left.
  useEffect(() => {
    if (!ownPath) return;
    if (pathname === getHomePath(user.role)) {
      linkStore.setState({ pendingLink: null });
      router.navigate(ownPath);
    } else if (router.canDismiss()) router.dismissAll();
    else router.navigate(getHomePath(user.role));
  }, [ownPath, pathname, user.role, linkStore, router]);

  const close = (): void => setExplainedLink(pendingLink);
  return (
    <Sheet
      isVisible={!!pendingLink && !ownPath && pendingLink !== explainedLink}
      title={t("links.otherAccountTitle")}
      text={t("links.otherAccountText", { email: user.email })}
      onClose={close}
    >
      <Button label={t("common.understood")} onPress={close} />
    </Sheet>
  );
}
