import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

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
  /** The buttons. */
  children: ReactNode;
}

export function Sheet({ isVisible, title, text, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.close")}
        style={styles.modal}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          <Column gap="sm">
            <Text variant="figure" role="heading">
              {title}
            </Text>
            <Text>{text}</Text>
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

interface ConfirmationSheetProps extends Omit<SheetProps, "children"> {
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmationSheet({ confirmLabel, onConfirm, ...props }: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...props}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={t("common.cancel")} onPress={props.onClose} />
    </Sheet>
  );
}

const useStyles = createStyles((palette) => ({
  modal: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: {
    maxHeight: "90%",
    backgroundColor: palette.surface,
    borderTopWidth: SPACING.xs,
    borderTopColor: palette.accent,
  },
  content: { padding: SPACING.lg, paddingTop: SPACING.xl, gap: SPACING.xl },
}));
