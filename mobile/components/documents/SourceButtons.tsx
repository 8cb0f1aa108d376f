import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, Row } from "@/components/ui";
import type { FilePicker } from "@/lib/hooks/useFilePicker";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";

export function SourceButtons({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const Layout = isNarrow ? Column : Row;
  return (
    <Layout gap="sm" align="stretch">
      <Column isFlexible={!isNarrow}>
        <Button icon="camera-outline" label={t("documents.takePhoto")} onPress={() => picker.pickFiles("camera")} />
      </Column>
      <Column isFlexible={!isNarrow}>
        <Button
          variant="secondary"
          icon="documents-outline"
          label={t("documents.chooseFile")}
          onPress={picker.openSheet}
        />
      </Column>
    </Layout>
  );
}
