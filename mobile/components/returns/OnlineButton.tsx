import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button, ErrorCallout, Icon, Row, Text } from "@/components/ui";
import { useConnection } from "@/lib/hooks/useEnvironment";

interface OnlineButtonProps {
  label: string;
  action: { isRunning: boolean; errorMessage: string | undefined };
  onPress: () => void;
  variant?: "primary" | "danger";
  isDisabled?: boolean;
  /** The button waits until the device has no pending edits. */
  hasPendingEdits?: boolean;
}

/** The primary button of an action that needs the server, with the reason why it is unavailable or has failed. */
export function OnlineButton({
  action,
  onPress,
  isDisabled,
  hasPendingEdits,
  ...buttonProps
}: OnlineButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useConnection((state) => state.isOnline);
  const isWaiting = !isOnline || hasPendingEdits;

  // The keyboard would cover the inputs that turn out to be invalid.
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <>
      {isWaiting ? (
        <Row justify="center" gap="sm">
          <Icon name={isOnline ? "sync-outline" : "cloud-offline-outline"} size="small" color="textSecondary" />
          <Text variant="captionStrong" color="textSecondary">
            {t(isOnline ? "connection.saving" : "connection.required")}
          </Text>
        </Row>
      ) : (
        <ErrorCallout message={action.errorMessage} />
      )}
      <Button
        {...buttonProps}
        onPress={handlePress}
        isLoading={action.isRunning}
        isDisabled={isDisabled || isWaiting}
      />
    </>
  );
}
