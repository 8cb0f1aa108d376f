import { useEffect, useState, type Context, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmationSheet, ErrorCallout, Logo, Screen, Skeleton } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";

import { FailureState } from "./FailureState";

interface ResetProps {
  eraseData: () => Promise<void>;
  /** Says what a reset loses. */
  resetTextKey: string;
}

function StorageFailure({ eraseData, resetTextKey, onRetry }: ResetProps & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useAction(async () => {
    setIsConfirming(false);
    await eraseData();
    onRetry();
  });
  return (
    <>
      <FailureState errorCode="storage" onRetry={onRetry} />
      <ErrorCallout message={reset.errorMessage} />
      <Button variant="danger" label={t("storageReset.open")} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("storageReset.title")}
        text={t(resetTextKey)}
        confirmLabel={t("storageReset.confirm")}
        onConfirm={reset.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

interface StoredDataGateProps<Data> extends ResetProps {
  context: Context<Data | null>;
  /** Memoized. */
  openData: () => Promise<Data>;
  children: ReactNode;
}

/** Provides data from the device to children once it is open, and offers a reset if it cannot be read. */
export function StoredDataGate<Data extends { close: () => Promise<void> }>({
  context: DataContext,
  openData,
  children,
  ...resetProps
}: StoredDataGateProps<Data>): ReactElement {
  const [data, setData] = useState<Data>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const opening = openData();
    opening.then(setData, () => setHasFailed(true));
    return () => void opening.then(({ close }) => close()).catch(() => undefined);
  }, [openData, hasFailed]);

  if (data) return <DataContext value={data}>{children}</DataContext>;
  return (
    <Screen title={<Logo />}>
      {hasFailed ? <StorageFailure {...resetProps} onRetry={() => setHasFailed(false)} /> : <Skeleton />}
    </Screen>
  );
}
