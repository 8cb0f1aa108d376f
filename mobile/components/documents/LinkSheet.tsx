import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ChoiceCard, Column, Section, Sheet } from "@/components/ui";
import type { LinkTarget } from "@/lib/documents/links";

interface LinkSheetProps {
  isVisible: boolean;
  title: string;
  text: string;
  targets: LinkTarget[];
  selectedPath: string | undefined;
  /** Null removes the link. */
  onSelect: (path: string | null) => void;
  onClose: () => void;
}

export function LinkSheet({ targets, selectedPath, onSelect, ...sheetProps }: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const sectionIds = [...new Set(targets.map(({ sectionId }) => sectionId))];

  function selectPath(path: string | null): void {
    sheetProps.onClose();
    onSelect(path);
  }

  return (
    <Sheet {...sheetProps}>
      <Column gap="lg">
        {sectionIds.map((sectionId) => (
          <Section key={sectionId} title={t(`sections.${sectionId}`)}>
            {targets
              .filter((target) => target.sectionId === sectionId)
              .map(({ path, label }) => (
                <ChoiceCard
                  key={path}
                  role="radio"
                  label={label}
                  isSelected={path === selectedPath}
                  onPress={() => selectPath(path)}
                />
              ))}
          </Section>
        ))}
        {selectedPath ? (
          <Button variant="secondary" label={t("documents.link.remove")} onPress={() => selectPath(null)} />
        ) : (
          <Button variant="secondary" label={t("common.cancel")} onPress={sheetProps.onClose} />
        )}
      </Column>
    </Sheet>
  );
}
