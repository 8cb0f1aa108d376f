import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, IconButton } from "@/components/ui";

interface RemoveItemButtonProps {
  collectionId: string;
  name: string;
  onConfirm: () => void;
}

export function RemoveItemButton({ collectionId, name, onConfirm }: RemoveItemButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t("interview.removeItem", { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("interview.removeTitle", { name })}
        text={t([`pages.${collectionId}.removeText`, "interview.removeText"])}
        confirmLabel={t("interview.remove")}
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
