import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { List, ListRow, Row, Section, TextButton, type IconName } from "@/components/ui";
import { useOperator } from "@/lib/hooks/useOperator";

export const LEGAL_PAGES = ["privacy", "terms", "imprint"] as const;

export type LegalPage = (typeof LEGAL_PAGES)[number];

const ICONS: Record<LegalPage, IconName> = {
  privacy: "lock-closed-outline",
  terms: "document-text-outline",
  imprint: "business-outline",
};

/** For a signed-out user. */
export function LegalLinks({ isProminent }: { isProminent?: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row isWrapping justify={isProminent ? "flex-start" : "center"} gap="xl">
      {LEGAL_PAGES.map((page) => (
        <TextButton
          key={page}
          isSmall
          isCentered
          color={isProminent ? "accentText" : "textSecondary"}
          label={t(`legal.${page}.link`)}
          onPress={() => router.push(`/legal/${page}`)}
        />
      ))}
    </Row>
  );
}

/** For Settings. */
export function LegalSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  useOperator(); // Stores the details, so that the pages are complete offline.
  return (
    <Section title={t("legal.title")}>
      <List>
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            icon={ICONS[page]}
            title={t(`legal.${page}.title`)}
            onPress={() => router.push(`/account/legal/${page}`)}
          />
        ))}
      </List>
    </Section>
  );
}
