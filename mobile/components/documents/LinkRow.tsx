import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { List, ListRow } from "@/components/ui";
import { findLinkTarget, listLinkTargets } from "@/lib/documents/links";
import { useAccount } from "@/lib/hooks/useAccount";

import type { DocumentScreenProps } from "./DocumentRoute";
import { LinkSheet } from "./LinkSheet";

/** The answer that a document belongs to. Renders nothing while the return has no amount to link to. */
export function LinkRow({ view, document }: DocumentScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const { documents } = useAccount();
  const [isChoosing, setIsChoosing] = useState(false);
  const targets = listLinkTargets(view, t);
  const linkedTarget = findLinkTarget(targets, document.linkedAnswer);
  if (targets.size === 0) return null;

  function linkAnswer(linkedAnswer: string | null): void {
    if (linkedAnswer !== document.linkedAnswer) documents.changeDetails(document.id, { linkedAnswer });
  }

  return (
    <>
      <List>
        <ListRow
          icon="link-outline"
          title={linkedTarget?.label ?? t("documents.link.add")}
          description={linkedTarget ? t("documents.link.linked") : t("documents.link.optional")}
          onPress={() => setIsChoosing(true)}
        />
      </List>
      <LinkSheet
        isVisible={isChoosing}
        title={t("documents.link.title")}
        text={t("documents.link.text")}
        targets={[...targets.values()]}
        selectedPath={linkedTarget?.path}
        onSelect={linkAnswer}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
