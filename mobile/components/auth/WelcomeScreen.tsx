import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button, HeroIllustration, List, ListRow, Logo, Screen, Text } from "@/components/ui";
import { useEnvironment, useSession } from "@/lib/hooks/useEnvironment";

import { LanguageSwitch } from "./LanguageSwitch";
import { OperatorLinks } from "./OperatorLinks";
import { SignInScreen } from "./SignInScreen";

function Introduction(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hero = (
    <>
      <HeroIllustration />
      <Text variant="display" color="onHeader" role="heading">
        {t("welcome.claim")}
        {"\n"}
        <Text variant="display" color="accent">
          {t("welcome.claimAccent")}
        </Text>
      </Text>
    </>
  );
  const footer = (
    <>
      <Button label={t("welcome.signUp")} onPress={() => router.push("/sign-up")} />
      <Button variant="secondary" label={t("welcome.signIn")} onPress={() => router.push("/sign-in")} />
    </>
  );
  return (
    <Screen title={<Logo />} trailing={<LanguageSwitch />} hero={hero} footer={footer} hasConnectionBanner={false}>
      <List>
        <ListRow icon="chatbubble-ellipses-outline" title={t("welcome.questions")} description={t("welcome.noForms")} />
        <ListRow icon="calculator-outline" title={t("welcome.free")} description={t("welcome.explained")} />
        <ListRow icon="paper-plane-outline" title={t("welcome.filing")} description={t("welcome.advisor")} />
      </List>
      <OperatorLinks />
    </Screen>
  );
}

/** An expired session or a link from a mail means that the user has an account, and needs no introduction. */
export function WelcomeScreen(): ReactElement {
  const isExpired = useSession((state) => state.isExpired);
  const hasPendingLink = useStore(useEnvironment().linkStore, (state) => state.pendingLink !== null);
  return isExpired || hasPendingLink ? <SignInScreen /> : <Introduction />;
}
