import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { ScreenFrame } from "@/components/ui";

import { DocumentList } from "./DocumentList";

export function ReturnDocumentsScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("documents.titleWithYear", { year: view.year })} onBack={useRouter().back}>
      <DocumentList view={view} />
    </ScreenFrame>
  );
}
