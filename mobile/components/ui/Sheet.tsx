import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { createStyles } from "@/lib/theme/theme";
import { SPACING } from "@/lib/theme/tokens";

import { Button } from "./Button";
import { Column } from "./Layout";
import { Text } from "./Text";

interface SheetProps {
  isVisible: boolean;
  title: string;
  text: string;
  onClose: () => void;
  /** iOS only: called when the sheet has left the screen. */
  onDismiss?: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** Not Paper's Modal, which leaves the page behind it open to screen readers. */
export function Sheet({ isVisible, title, text, onClose, onDismiss, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);
  // A screen reader starts at the scrim.
  useAnnouncement(isVisible ? title : undefined);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View aria-modal onAccessibilityEscape={onClose} style={styles.container}>
        <Pressable role="button" aria-label={t("common.close")} onPress={onClose} style={styles.scrim} />
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom }]}
          alwaysBounceVertical={false}
        >
          <Column gap="sm">
            <Text variant="figure" role="heading">
              {title}
            </Text>
            <Text>{text}</Text>
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

interface ConfirmationSheetProps extends Omit<SheetProps, "children"> {
  confirmLabel: string;
  confirmVariant?: "primary" | "danger";
  onConfirm: () => void;
}

export function ConfirmationSheet({
  confirmLabel,
  confirmVariant = "danger",
  onConfirm,
  ...props
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...props}>
      <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={t("common.cancel")} onPress={props.onClose} />
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  container: { flex: 1 },
  scrim: { flex: 1, backgroundColor: palette.scrim },
  sheet: {
    flexGrow: 0,
    maxHeight: "85%",
    backgroundColor: palette.surface,
    borderTopWidth: SPACING.xs,
    borderTopColor: palette.accent,
  },
  content: { padding: SPACING.lg, paddingTop: SPACING.xl, gap: SPACING.xl },
}));
