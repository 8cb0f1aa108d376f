import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet, TextButton } from "@/components/ui";

/** The notices that the tax administration requires before an electronic filing. */
export function PrivacyNotices(): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <TextButton icon="shield-checkmark-outline" label={t("submit.noticesTitle")} onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        title={t("submit.noticesTitle")}
        text={t("submit.noticesText")}
        onClose={() => setIsVisible(false)}
      >
        <Button label={t("common.understood")} onPress={() => setIsVisible(false)} />
      </Sheet>
    </>
  );
}
