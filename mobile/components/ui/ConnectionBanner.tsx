import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useConnection, useSession } from "@/lib/hooks/useEnvironment";
import type { ConnectionState } from "@/lib/store/connectionStore";
import { createStyles } from "@/lib/theme/theme";
import { SPACING } from "@/lib/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";

const ICONS = { storageError: "warning-outline", offline: "cloud-offline-outline", syncError: "sync-outline" } as const;

function selectProblem({ unsavedItemNames, isOnline, hasSyncError }: ConnectionState): keyof typeof ICONS | null {
  if (unsavedItemNames.length > 0) return "storageError";
  if (!isOnline) return "offline";
  return hasSyncError ? "syncError" : null;
}

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const problem = useConnection(selectProblem);
  const isStaff = useSession(({ session }) => !!session && session.user.role !== "filer");
  const text = problem ? t(`connection.${problem}`, { context: isStaff ? "staff" : undefined }) : undefined;
  useAnnouncement(text);
  if (!problem) return null;
  return (
    <View style={styles.banner}>
      <Icon name={ICONS[problem]} color="accentText" />
      <Text variant="caption" isFlexible>
        {text}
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
