import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { List } from "./Card";
import { Column, Row } from "./Layout";

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")}>
      <List>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} padding="lg">
            <View style={styles.tile} />
            <Column isFlexible gap="sm">
              <View style={[styles.line, { width: "45%" }]} />
              <View style={[styles.line, { width: "75%" }]} />
            </Column>
          </Row>
        ))}
      </List>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tile: { width: SIZES.iconTile, height: SIZES.iconTile, backgroundColor: palette.divider },
  line: { height: SPACING.md, backgroundColor: palette.divider },
}));
