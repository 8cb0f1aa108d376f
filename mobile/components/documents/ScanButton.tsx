import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { findLinkTarget, getStatementPath, listLinkTargets } from "@/lib/documents/links";
import { getScanPath } from "@/lib/documents/routes";
import { useAccount } from "@/lib/hooks/useAccount";
import { getAnswer } from "@/lib/interview/paths";
import { isLocked } from "@/lib/returns/status";

import type { DocumentScreenProps } from "./DocumentRoute";
import { LinkSheet } from "./LinkSheet";

export function canScanDocument({ view, document }: DocumentScreenProps): boolean {
  return document.type === "wageStatement" && view.steps.some(getStatementPath) && !isLocked(view.serverCopy);
}

/** Fills an employment from a stored wage statement. It asks which one, unless there is nothing to choose or replace. */
export function ScanButton({ view, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { documents } = useAccount();
  const [isChoosing, setIsChoosing] = useState(false);
  const targets = listLinkTargets(view, t);
  const statementTargets = [...targets.values()].filter(({ isStatement }) => isStatement);

  function findDefaultPath(): string | undefined {
    const linkedTarget = findLinkTarget(targets, document.linkedAnswer);
    if (linkedTarget?.isStatement) return linkedTarget.path;
    if (statementTargets.length !== 1) return undefined;
    const [{ path }] = statementTargets;
    return getAnswer(view.answers, `${path}.printedGrossWageCents`) === undefined ? path : undefined;
  }

  function openScan(linkedAnswer: string | null): void {
    if (linkedAnswer !== document.linkedAnswer) documents.changeDetails(document.id, { linkedAnswer });
    // The scan can replace this document with another file, so it does not return here.
    router.replace(`${getScanPath(document)}?origin=document`);
  }

  const defaultPath = findDefaultPath();
  return (
    <>
      <Button
        icon="scan-outline"
        label={t("documents.scan.fromDocument")}
        onPress={() => (defaultPath ? openScan(defaultPath) : setIsChoosing(true))}
      />
      <LinkSheet
        isVisible={isChoosing}
        title={t("documents.scan.employerTitle")}
        text={t("documents.scan.employerText")}
        targets={statementTargets}
        selectedPath={undefined}
        onSelect={openScan}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
