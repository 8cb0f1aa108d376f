import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Button, List, ListRow, Section, Sheet } from "@/components/ui";
import type { LetterKind } from "@/lib/api/types";
import { getFirstName } from "@/lib/notice/descriptions";
import { isFiled, listNoticeRoles, type NoticeRole } from "@/lib/notice/notices";
import { getLetterPath } from "@/lib/notice/routes";

const ROWS = [
  { kind: "correction", icon: "create-outline" },
  { kind: "receipts", icon: "attach-outline" },
] as const;

/** The letters that need no notice. An objection starts from the notice's check. */
export function LetterRows({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const [pendingKind, setPendingKind] = useState<LetterKind | null>(null);
  if (!isFiled(view.serverCopy)) return null;
  const isIndividual = listNoticeRoles(view.serverCopy).length > 1;

  function openLetter(kind: LetterKind, role: NoticeRole): void {
    setPendingKind(null);
    router.push(getLetterPath(view.id, kind, role));
  }

  return (
    <Section title={t("letters.section")}>
      <List>
        {ROWS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`letters.${kind}.row`)}
            onPress={() => (isIndividual ? setPendingKind(kind) : openLetter(kind, null))}
          />
        ))}
      </List>
      <Sheet
        isVisible={pendingKind !== null}
        title={t("letters.whoseTitle")}
        text={t("letters.whoseText")}
        onClose={() => setPendingKind(null)}
      >
        {(["taxpayer", "spouse"] as const).map((role) => (
          <Button
            key={role}
            variant="secondary"
            label={getFirstName(role, view)}
            onPress={() => pendingKind && openLetter(pendingKind, role)}
          />
        ))}
      </Sheet>
    </Section>
  );
}
