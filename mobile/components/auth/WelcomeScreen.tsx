import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LegalLinks } from "@/components/legal/LegalLinks";
import { PendingLinkNotice } from "@/components/links/PendingLinkNotice";
import { Callout, CheckList, Column, Footnote, Logo, Screen, Text } from "@/components/ui";
import { useSession } from "@/lib/hooks/useEnvironment";

import { CredentialsForm } from "./CredentialsForm";
import { SupportAddress } from "./SupportAddress";

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isExpired = useSession((state) => state.isExpired);

  const hero = (
    <Column gap="xl" padding="sm">
      <Logo isLarge />
      <Text variant="display" color="onHeader" role="heading">
        {t("welcome.claim")}
        {"\n"}
        <Text variant="display" color="accent">
          {t("welcome.claimAccent")}
        </Text>
      </Text>
      <CheckList isOnHeader items={[t("welcome.free"), t("welcome.explained"), t("welcome.private")]} />
    </Column>
  );

  return (
    <Screen hero={hero} hasConnectionBanner={false}>
      <Column gap="sm" padding="sm">
        {isExpired && <Callout tone="info" icon="time-outline" text={t("welcome.sessionExpired")} />}
        <PendingLinkNotice />
        <CredentialsForm />
      </Column>
      <Column isFlexible />
      <Column>
        <SupportAddress />
        <LegalLinks />
        <Footnote text={t("common.notGovernment")} />
      </Column>
    </Screen>
  );
}
