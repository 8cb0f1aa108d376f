import { useRouter } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import {
  Button,
  Callout,
  ConfirmationSheet,
  ErrorCallout,
  Icon,
  List,
  ListRow,
  Screen,
  Section,
  Text,
  TextButton,
} from "@/components/ui";
import { fetchDevices, revokeDevice, revokeOtherDevices } from "@/lib/api/accounts";
import type { Device } from "@/lib/api/types";
import { showToast } from "@/lib/feedback/showToast";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut?: () => void }): ReactElement {
  const { t, language } = useText();
  const { name, signedInAt, lastUsedAt, isCurrent } = device;
  const lastUse = lastUsedAt && {
    day: formatDate(lastUsedAt, language, "dayMonth"),
    time: formatDate(lastUsedAt, language, "time"),
  };
  const lines = [
    isCurrent ? t("devices.activeNow") : lastUse && t("devices.lastUsed", lastUse),
    t("devices.signedInSince", { date: formatDate(signedInAt, language, "dayMonth") }),
  ];
  const texts = { name: name ?? t("devices.unnamed"), description: lines.filter(Boolean).join("\n") };
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={texts.name}
      description={texts.description}
      label={t("devices.signOutDevice", texts)}
      trailing={
        isCurrent ? <Icon name="checkmark-circle" color="success" /> : <Icon name="log-out-outline" color="error" />
      }
      onPress={onSignOut}
    />
  );
}

function DeviceList({ devices, onChange }: { devices: Device[]; onChange: (devices: Device[]) => void }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { client } = useEnvironment();
  // It outlasts isConfirming, so that the sheet keeps its text while it fades out.
  const [selection, setSelection] = useState<Device | "others">("others");
  const [isConfirming, setIsConfirming] = useState(false);
  const ownDevices = devices.filter(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);
  const isSingle = selection !== "others";

  const signOut = useAction(async () => {
    setIsConfirming(false);
    await (isSingle ? revokeDevice(client, selection.id) : revokeOtherDevices(client));
    onChange(isSingle ? devices.filter(({ id }) => id !== selection.id) : ownDevices);
    showToast(t(isSingle ? "devices.signedOut" : "devices.othersSignedOut"));
  });

  function openConfirmation(target: typeof selection): void {
    setSelection(target);
    setIsConfirming(true);
  }

  return (
    <>
      <Section title={t("devices.current")}>
        <List>
          {ownDevices.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </List>
      </Section>
      <ErrorCallout message={signOut.errorMessage} />
      <Section title={t("devices.others")}>
        {otherDevices.length === 0 ? (
          <Callout tone="success" icon="shield-checkmark-outline" text={t("devices.noOthers")} />
        ) : (
          <>
            <List>
              {otherDevices.map((device) => (
                <DeviceRow key={device.id} device={device} onSignOut={() => openConfirmation(device)} />
              ))}
            </List>
            <Button
              variant="danger"
              label={t("devices.signOutOthers")}
              isLoading={signOut.isRunning}
              onPress={() => openConfirmation("others")}
            />
          </>
        )}
      </Section>
      <Text variant="caption" color="textSecondary">
        {t("devices.hint")}
      </Text>
      <TextButton
        icon="key-outline"
        label={t("settings.password")}
        onPress={() => router.replace("/account/password")}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={
          isSingle
            ? t("devices.confirmTitle", { name: selection.name ?? t("devices.unnamed") })
            : t("devices.confirmOthersTitle")
        }
        text={t("devices.confirmText")}
        confirmLabel={t("devices.confirm")}
        onConfirm={signOut.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { client } = useEnvironment();
  const { result, errorCode, retry, replaceResult } = useRequest(useCallback(() => fetchDevices(client), [client]));
  const fallback = <RequestFallback errorCode={errorCode} onRetry={retry} />;
  return (
    <Screen title={t("devices.header")} onBack={router.back}>
      {result ? <DeviceList devices={result} onChange={replaceResult} /> : fallback}
    </Screen>
  );
}
