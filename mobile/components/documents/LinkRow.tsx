import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { List, ListRow } from "@/components/ui";
import { findLinkTarget, listLinkTargets } from "@/lib/documents/links";
import { getScanPath } from "@/lib/documents/routes";
import { useAccount } from "@/lib/hooks/useAccount";
import { isLocked } from "@/lib/returns/status";

import type { DocumentScreenProps } from "./DocumentRoute";
import { LinkSheet } from "./LinkSheet";

/** The answer that a document belongs to and, for a wage statement, the action that fills that answer. */
export function LinkRows({ view, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { documents } = useAccount();
  const [isChoosingLink, setIsChoosingLink] = useState(false);
  const [isChoosingEmployer, setIsChoosingEmployer] = useState(false);
  const targets = listLinkTargets(view, t);
  const linkedTarget = findLinkTarget(targets, document.linkedAnswer);
  const statementTargets = [...targets.values()].filter(({ isStatement }) => isStatement);
  const canScan =
    document.type === "wageStatement" &&
    document.uploadState !== "failed" &&
    statementTargets.length > 0 &&
    !isLocked(view.serverCopy);

  function linkAnswer(linkedAnswer: string | null): void {
    if (linkedAnswer !== document.linkedAnswer) documents.changeDetails(document.id, { linkedAnswer });
  }

  function openScan(path: string | null): void {
    linkAnswer(path);
    // The scan can replace this document with another file, so it does not come back here.
    router.replace(getScanPath(document));
  }

  return (
    <>
      <List>
        <ListRow
          icon="link-outline"
          title={linkedTarget?.label ?? t("documents.link.add")}
          description={linkedTarget ? t("documents.link.linked") : t("documents.link.optional")}
          onPress={() => setIsChoosingLink(true)}
        />
        {canScan && (
          <ListRow
            icon="scan-outline"
            title={t("documents.scan.fromDocument")}
            description={t("documents.scan.offerText")}
            onPress={() => (linkedTarget?.isStatement ? openScan(linkedTarget.path) : setIsChoosingEmployer(true))}
          />
        )}
      </List>
      <LinkSheet
        isVisible={isChoosingLink}
        title={t("documents.link.title")}
        text={t("documents.link.text")}
        targets={[...targets.values()]}
        selectedPath={linkedTarget?.path}
        onSelect={linkAnswer}
        onClose={() => setIsChoosingLink(false)}
      />
      <LinkSheet
        isVisible={isChoosingEmployer}
        title={t("documents.scan.employerTitle")}
        text={t("documents.scan.employerText")}
        targets={statementTargets}
        selectedPath={undefined}
        onSelect={openScan}
        onClose={() => setIsChoosingEmployer(false)}
      />
    </>
  );
}
