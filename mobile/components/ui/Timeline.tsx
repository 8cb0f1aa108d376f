import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SPACING } from "@/lib/theme/tokens";

import { TextButton } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

const MARKERS = {
  done: { name: "checkmark-circle", color: "success" },
  failed: { name: "close-circle", color: "error" },
  upcoming: { name: "ellipse-outline", color: "inputBorder" },
  current: { name: "time", color: "accentText" },
} as const;

// Earlier steps are collapsed, so that the current one stays in view.
const SHOWN_PAST_COUNT = 3;

export interface TimelineEntry {
  title: string;
  description: string;
  state: keyof typeof MARKERS;
}

export function Timeline({ entries: allEntries }: { entries: TimelineEntry[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsibleCount =
    allEntries.filter(({ state }) => state === "done" || state === "failed").length - SHOWN_PAST_COUNT;
  const collapsedCount = isExpanded || collapsibleCount < 2 ? 0 : collapsibleCount;
  const entries = allEntries.slice(collapsedCount);
  return (
    <Card>
      {collapsedCount > 0 && (
        <View style={styles.expander}>
          <TextButton
            isSmall
            icon="chevron-down"
            label={t("timeline.showEarlier", { count: collapsedCount })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
      <View>
        {entries.map(({ title, description, state }, index) => {
          const isLast = index === entries.length - 1;
          return (
            <View key={index} accessible style={styles.entry}>
              <View style={styles.track}>
                <Icon {...MARKERS[state]} size="large" />
                {!isLast && <View style={[styles.connector, state !== "done" && styles.openConnector]} />}
              </View>
              <View style={[styles.texts, !isLast && styles.spaced]}>
                <Text variant="strong" color={state === "upcoming" ? "textSecondary" : "text"}>
                  {title}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  // The touch target is taller than its label, and takes the place of the card's padding.
  expander: { marginTop: -SPACING.md, marginBottom: -SPACING.sm },
  entry: { flexDirection: "row", gap: SPACING.md },
  track: { alignItems: "center" },
  connector: { flex: 1, width: 2, backgroundColor: palette.success },
  openConnector: { backgroundColor: palette.divider },
  texts: { flex: 1 },
  spaced: { paddingBottom: SPACING.lg },
}));
