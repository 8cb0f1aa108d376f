import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LegalLinks } from "@/components/legal/LegalLinks";
import { Column, Footnote } from "@/components/ui";

import { SupportAddress } from "./SupportAddress";

/** The end of a screen for signed-out users. */
export function OperatorLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column isFlexible justify="flex-end">
      <Footnote text={t("common.notGovernment")} />
      <LegalLinks />
      <SupportAddress />
    </Column>
  );
}
