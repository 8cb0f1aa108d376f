import { useRouter } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconButton, Row, Sheet } from "@/components/ui";
import type { BusinessIds } from "@/lib/api/transactions";
import { getImportPath } from "@/lib/transactions/routes";

import { TransactionExportButton } from "./TransactionExportButton";

interface ListMenuProps {
  ids: BusinessIds;
  isEditable: boolean;
  /** Further buttons of the header. */
  children: ReactNode;
}

export function ListMenu({ ids, isEditable, children }: ListMenuProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(isEditable ? "transactions.menu.title" : "transactions.menu.lockedTitle");

  function openImport(): void {
    setIsOpen(false);
    router.push(getImportPath(ids));
  }

  return (
    <Row gap="xs">
      {children}
      <IconButton icon="ellipsis-horizontal" color="onHeader" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={title} text={t("transactions.menu.text")} onClose={() => setIsOpen(false)}>
        {isEditable && (
          <Button
            variant="secondary"
            icon="download-outline"
            label={t("transactions.import.open")}
            onPress={openImport}
          />
        )}
        <TransactionExportButton {...ids} />
      </Sheet>
    </Row>
  );
}
