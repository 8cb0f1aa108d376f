import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, Row } from "@/components/ui";
import type { FilePicker } from "@/lib/hooks/useFilePicker";
import { useHasLargeText } from "@/lib/hooks/useHasLargeText";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";

/** Side by side, which on a small phone leaves no room for icons. Large text stacks them. */
export function SourceButtons({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  const hasIcons = !useIsNarrow();
  const isStacked = useHasLargeText();
  const Layout = isStacked ? Column : Row;
  return (
    <Layout gap="sm" align="stretch">
      <Column isFlexible={!isStacked}>
        <Button
          icon={hasIcons ? "camera-outline" : undefined}
          label={t("documents.takePhoto")}
          onPress={() => picker.pickFiles("camera")}
        />
      </Column>
      <Column isFlexible={!isStacked}>
        <Button
          variant="secondary"
          icon={hasIcons ? "documents-outline" : undefined}
          label={t("documents.chooseFile")}
          onPress={picker.openSheet}
        />
      </Column>
    </Layout>
  );
}
