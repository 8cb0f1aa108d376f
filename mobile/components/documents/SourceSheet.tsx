import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, List, ListRow, Sheet, type IconName } from "@/components/ui";
import type { FileSource } from "@/lib/device/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import type { FilePicker } from "@/lib/hooks/useFilePicker";

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: "camera-outline",
  library: "images-outline",
  files: "document-text-outline",
};

interface SourceSheetProps {
  picker: FilePicker;
  title: string;
  text?: string;
  sources?: FileSource[];
  /** Rendered below the sources. */
  children?: ReactNode;
}

/** Lets the user choose where a file comes from. After camera access was denied, it offers the other sources. */
export function SourceSheet({
  picker,
  title,
  text,
  sources = ["camera", "library", "files"],
  children,
}: SourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { services } = useEnvironment();
  const { isCameraDenied } = picker;
  return (
    <Sheet
      isVisible={picker.isSheetVisible}
      title={isCameraDenied ? t("documents.cameraDenied.title") : title}
      text={isCameraDenied ? t("documents.cameraDenied.text") : (text ?? t("documents.sources.text"))}
      onClose={picker.closeSheet}
      onDismiss={picker.onSheetDismiss}
    >
      <Column gap="lg">
        <List>
          {sources
            .filter((source) => source !== "camera" || !isCameraDenied)
            .map((source) => (
              <ListRow
                key={source}
                icon={SOURCE_ICONS[source]}
                title={t(`documents.sources.${source}.title`)}
                description={t(`documents.sources.${source}.description`)}
                onPress={() => picker.selectSource(source)}
              />
            ))}
        </List>
        {isCameraDenied ? (
          <Button
            variant="secondary"
            icon="settings-outline"
            label={t("documents.cameraDenied.openSettings")}
            onPress={() => {
              picker.closeSheet();
              void services.openSystemSettings();
            }}
          />
        ) : (
          children
        )}
      </Column>
    </Sheet>
  );
}
