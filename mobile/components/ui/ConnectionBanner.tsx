import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useConnection, useSession } from "@/lib/hooks/useEnvironment";
import type { ConnectionState } from "@/lib/store/connectionStore";
import { createStyles } from "@/lib/theme/theme";
import { SPACING } from "@/lib/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

// The banner does not scroll, and has to leave room for a form above the keyboard.
const MAX_BANNER_FONT_SCALE = 1.3;
const ICONS = { storageError: "warning-outline", offline: "cloud-offline-outline", syncError: "sync-outline" } as const;

function selectProblem({ unsavedItemNames, isOnline, hasSyncError }: ConnectionState): keyof typeof ICONS | null {
  if (unsavedItemNames.length > 0) return "storageError";
  if (!isOnline) return "offline";
  return hasSyncError ? "syncError" : null;
}

function useProblem(): { icon: IconName; text: string } | null {
  const { t } = useTranslation();
  const problem = useConnection(selectProblem);
  const isStaff = useSession(({ session }) => !!session && session.user.role !== "filer");
  const context = isStaff ? "staff" : undefined;
  return problem && { icon: ICONS[problem], text: t(`connection.${problem}`, { context }) };
}

/** Mount it once. Each screen of a stack has a banner of its own, and would repeat the announcement. */
export function ConnectionAnnouncer(): null {
  const problem = useProblem();
  const isSignedIn = useSession(({ session }) => session !== null);
  useAnnouncement(isSignedIn ? problem?.text : undefined);
  return null;
}

export function ConnectionBanner(): ReactElement | null {
  const styles = useStyles();
  const problem = useProblem();
  if (!problem) return null;
  return (
    <View style={styles.banner}>
      <Icon name={problem.icon} color="accentText" />
      <Text variant="caption" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE} isFlexible>
        {problem.text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.accentContainer,
  },
}));
