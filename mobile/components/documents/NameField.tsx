import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui";
import { normalizeName } from "@/lib/documents/descriptions";
import { MAX_NAME_LENGTH } from "@/lib/documents/limits";
import { useAccount } from "@/lib/hooks/useAccount";
import type { CachedDocument } from "@/lib/store/documentStore";

/** Saves when it loses focus and when its screen closes. Left empty, it keeps the earlier name. */
export function NameField({ document }: { document: CachedDocument }): ReactElement {
  const { t } = useTranslation();
  const { documents } = useAccount();
  const [typedText, setTypedText] = useState<string | null>(null);

  function saveName(): void {
    const name = normalizeName(typedText ?? "");
    if (name && name !== document.name) documents.changeDetails(document.id, { name });
  }

  const saveLatestName = useEffectEvent(saveName);
  useEffect(() => () => saveLatestName(), []);

  return (
    <TextField
      label={t("documents.details.name")}
      value={typedText ?? document.name}
      maxLength={MAX_NAME_LENGTH}
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={setTypedText}
      onBlur={() => {
        saveName();
        setTypedText(null);
      }}
    />
  );
}
