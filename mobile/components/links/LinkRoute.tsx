import { useFocusEffect, useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { Logo, Screen, Skeleton } from "@/components/ui";
import { useEnvironment, useSession } from "@/lib/hooks/useEnvironment";
import { getHomePath, parseLink } from "@/lib/links/links";

import { UnknownLinkScreen } from "./UnknownLinkScreen";

/** Records the link and leaves. LinkOpener follows it once its account is signed in. */
export function LinkRoute(): ReactElement {
  const router = useRouter();
  const { linkStore } = useEnvironment();
  const role = useSession((state) => state.session?.user.role);
  const { account, path } = useLocalSearchParams();

  useFocusEffect(
    useCallback(() => {
      const pendingLink = parseLink({ account, path });
      if (!pendingLink) return;
      linkStore.setState({ pendingLink });
      if (router.canGoBack()) router.back();
      else router.replace(getHomePath(role));
    }, [account, path, linkStore, router, role]),
  );

  if (!parseLink({ account, path })) return <UnknownLinkScreen />;
  return (
    <Screen title={<Logo />}>
      <Skeleton />
    </Screen>
  );
}
