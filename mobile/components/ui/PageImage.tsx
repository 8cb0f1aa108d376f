// A page of a document, at three sizes.
import { useState, type ReactElement, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";

import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const PLACEHOLDER_LINE_WIDTHS = ["100%", "75%", "100%", "55%", "85%"] as const;
const PREVIEW_HEIGHT = 200;
const NARROW_PREVIEW_HEIGHT = 104;
const MAX_ZOOM_SCALE = 5;

/** Without uri, it shows a drawing of a page. */
export function PageThumbnail({ uri }: { uri?: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.thumbnail}>
      {uri ? (
        <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : (
        PLACEHOLDER_LINE_WIDTHS.map((width, index) => <View key={index} style={[styles.line, { width }]} />)
      )}
    </View>
  );
}

interface PagePreviewProps {
  uri?: string | null;
  label: string;
  onPress: () => void;
  /** Shown without uri. */
  children: ReactNode;
}

export function PagePreview({ uri, label, onPress, children }: PagePreviewProps): ReactElement {
  const styles = useStyles();
  const height = useIsNarrow() ? NARROW_PREVIEW_HEIGHT : PREVIEW_HEIGHT;
  if (!uri)
    return (
      <View style={[styles.preview, styles.emptyPreview, { minHeight: height + 2 * SPACING.md }]}>{children}</View>
    );
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.preview}>
      <Image source={{ uri }} resizeMode="contain" style={{ width: "100%", height }} />
      <View style={styles.expandMark}>
        <Icon name="expand-outline" color="onHeader" />
      </View>
    </Touchable>
  );
}

/** Fills its parent. A pinch or a double tap zooms. */
export function ZoomablePage({ uri, label }: { uri: string; label: string }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      style={styles.zoomArea}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
        <Image accessible role="img" aria-label={label} source={{ uri }} resizeMode="contain" style={size} />
      </ResumableZoom>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  thumbnail: {
    width: SIZES.iconTile,
    height: SIZES.control,
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs + 2,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  line: { height: 3, backgroundColor: palette.inputBorder, opacity: 0.45 },
  preview: { padding: SPACING.md, backgroundColor: palette.divider },
  emptyPreview: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
  expandMark: { position: "absolute", right: 0, bottom: 0, padding: SPACING.md, backgroundColor: palette.header },
  zoomArea: { flex: 1, overflow: "hidden", backgroundColor: palette.divider },
}));
