import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, ErrorCallout, Text, TextButton } from "@/components/ui";
import { showToast } from "@/lib/feedback/showToast";
import { useAction } from "@/lib/hooks/useAction";

// A new code invalidates the earlier one, which needs time to arrive.
const RESEND_DELAY_MS = 30_000;

export function ResendButton({ requestCode }: { requestCode: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const [isWaiting, setIsWaiting] = useState(true);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsWaiting(false), RESEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  const resending = useAction(async () => {
    await requestCode();
    setIsWaiting(true);
    showToast(t("code.resent"));
  });

  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary">
        {t(isWaiting ? "code.missingWaiting" : "code.missing")}
      </Text>
      {!isWaiting && <TextButton icon="refresh" label={t("code.resend")} onPress={resending.run} />}
      <ErrorCallout message={resending.errorMessage} />
    </Column>
  );
}
